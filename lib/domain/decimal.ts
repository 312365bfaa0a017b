import { Decimal } from 'decimal.js';

/** The constructor for all financial arithmetic: 40 significant digits, ties away from zero. */
export const PreciseDecimal = Decimal.clone({ precision: 40, rounding: Decimal.ROUND_HALF_UP });

/** Rounds ties away from zero and never returns -0. */
export function roundDecimal(value: Decimal, fractionDigits: number): number {
  const rounded = value.toDecimalPlaces(fractionDigits);
  return rounded.isZero() ? 0 : rounded.toNumber();
}

/** Returns `part / whole × 100` rounded to two decimals, or null if `whole` is 0. */
export function calculatePercentage(part: Decimal.Value, whole: Decimal.Value): number | null {
  const divisor = new PreciseDecimal(whole);
  return divisor.isZero() ? null : roundDecimal(new PreciseDecimal(part).times(100).dividedBy(divisor), 2);
}
