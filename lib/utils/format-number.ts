import { CURRENCY_METADATA } from '@/lib/constants/currency-metadata';
import type { Currency } from '@/types/settings';

/** The display text of a value that cannot be calculated. */
export const NULL_VALUE_TEXT = '—';

const groupedFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 3 });
const twoDecimalFormat = new Intl.NumberFormat('en-US', {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

/** Formats with digit grouping and no trailing zeros: 62,000 or 87.5. */
export function formatNumber(value: number | null): string {
  return value === null ? NULL_VALUE_TEXT : groupedFormat.format(value);
}

/** Formats with exactly two decimals: 1.60. */
export function formatRatio(value: number | null): string {
  return value === null ? NULL_VALUE_TEXT : twoDecimalFormat.format(value);
}

/** Formats without trailing zeros: 87.5%. */
export function formatPercent(valuePct: number | null): string {
  return valuePct === null ? NULL_VALUE_TEXT : `${formatNumber(valuePct)}%`;
}

/** Formats with exactly two decimals: 8.00%. */
export function formatYield(valuePct: number | null): string {
  return valuePct === null ? NULL_VALUE_TEXT : `${formatRatio(valuePct)}%`;
}

/** `currency` selects the symbol only; `amount` is not converted. */
export function formatMoney(amount: number | null, currency: Currency): string {
  if (amount === null) return NULL_VALUE_TEXT;
  const sign = amount < 0 ? '-' : '';
  return `${sign}${CURRENCY_METADATA[currency].symbol}${formatNumber(Math.abs(amount))}`;
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Formats a difference with an explicit sign: +3.33% or -¥2,000. */
export function formatSigned(
  difference: number | null,
  formatValue: (value: number | null) => string,
): string {
  return `${difference !== null && difference > 0 ? '+' : ''}${formatValue(difference)}`;
}

const COMPACT_UNITS = [
  { divisor: 1e12, suffix: 'T' },
  { divisor: 1e9, suffix: 'B' },
  { divisor: 1e6, suffix: 'M' },
  { divisor: 1e3, suffix: 'k' },
];

/** Formats a chart axis tick: 600k or 1.5M. Hermes on iOS lacks Intl's compact notation. */
export function formatCompactNumber(value: number): string {
  const unit = COMPACT_UNITS.find(({ divisor }) => Math.abs(value) >= divisor);
  // Adding 0 converts -0 to 0.
  return unit ? `${formatNumber(value / unit.divisor)}${unit.suffix}` : formatNumber(value + 0);
}
