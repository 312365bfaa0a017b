import { Decimal } from 'decimal.js';

/** The constructor for all financial arithmetic: 40 significant digits, ties away from zero. */
export const PreciseDecimal = Decimal.clone({ precision: 40, rounding: Decimal.ROUND_HALF_UP });

/** Rounds ties away from zero and never returns -0. */
export function roundDecimal(value: Decimal, fractionDigits: number): number {
  const rounded = value.toDecimalPlaces(fractionDigits);
  return rounded.isZero() ? 0 : rounded.toNumber();
}

/** Like `roundDecimal`, but returns null for the result of a division by zero or of a NaN operand. */
export function roundIfFinite(value: Decimal, fractionDigits: number): number | null {
  return value.isFinite() ? roundDecimal(value, fractionDigits) : null;
}

/** Returns `part / whole × 100` rounded to two decimals, or null if that is not finite. */
export function calculatePercentage(part: Decimal.Value, whole: Decimal.Value): number | null {
  return roundIfFinite(new PreciseDecimal(part).times(100).dividedBy(whole), 2);
}

/** Returns `first - second` without binary floating-point error, or null if either is null. */
export function calculateDifference(first: number | null, second: number | null): number | null {
  return first === null || second === null ? null : new PreciseDecimal(first).minus(second).toNumber();
}
