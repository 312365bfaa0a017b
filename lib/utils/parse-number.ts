import { PreciseDecimal } from '@/lib/domain/decimal';

// The backslash is the yen sign of Shift_JIS.
const CURRENCY_PREFIX_PATTERN = /^(?:[¥\\$€£]|JPY) ?/i;
// The trailing hyphen is the terminator that Japanese invoices print: ¥62,000-.
const CURRENCY_SUFFIX_PATTERN = / ?(?:[円¥$€£]|yen|JPY|\.?-)$/i;
const MAGNITUDE_PATTERN = /^(?:([^億万千]+)億)?(?:([^億万千]+)(千?)万)?(?:([^億万千]+)千)?([^億万千]+)?$/;
const NUMBER_PATTERN = /^(?:\d+|[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d{0,2}(?: \d{3})+)(?:\.\d+)?$/;
// 62.000 has a thousands separator in some locales, and 6万2 and 1億2000 omit a magnitude colloquially.
const AMBIGUOUS_AMOUNT_PATTERN = /\.\d{3}$|[万千] ?\d$|万 ?\d{2}$|億[^万]+$/;
const MAX_NUMBER_TEXT_LENGTH = 64;

/** Returns the non-negative integer amount in `text`, or null if `text` is invalid or ambiguous. */
export function parseMoney(text: string): number | null {
  return parseScaledMoney(text, 1);
}

/** Like `parseMoney` for an amount in units of `scale`: 6.2 with a scale of 10,000 is 62,000. */
export function parseScaledMoney(text: string, scale: number): number | null {
  const amountText = text
    .normalize('NFKC')
    .trim()
    .replace(CURRENCY_PREFIX_PATTERN, '')
    .replace(CURRENCY_SUFFIX_PATTERN, '');
  if (amountText === '' || amountText.length > MAX_NUMBER_TEXT_LENGTH) return null;
  const match = MAGNITUDE_PATTERN.exec(amountText);
  if (match === null || AMBIGUOUS_AMOUNT_PATTERN.test(amountText)) return null;

  const [, hundredMillions, tenThousands, thousandPrefix, thousands, ones] = match;
  const terms: [string | undefined, number][] = [
    [hundredMillions, 100_000_000],
    [tenThousands, thousandPrefix ? 10_000_000 : 10_000],
    [thousands, 1000],
    [ones, 1],
  ];
  let amount = new PreciseDecimal(0);
  for (const [coefficient, multiplier] of terms) {
    if (coefficient === undefined) continue;
    if (!NUMBER_PATTERN.test(coefficient.trim())) return null;
    amount = amount.plus(new PreciseDecimal(coefficient.replace(/[,\s]/g, '')).times(multiplier));
  }
  amount = amount.times(scale);
  return amount.isInteger() && amount.lte(Number.MAX_SAFE_INTEGER) ? amount.toNumber() : null;
}

/** Returns the non-negative number in `text`, whose decimal separator is a point or a comma. */
export function parseDecimal(text: string, maxFractionDigits: number): number | null {
  const numberText = text.normalize('NFKC').trim();
  if (numberText.length > MAX_NUMBER_TEXT_LENGTH || !/\d/.test(numberText)) return null;
  const match = /^(\d*)(?:[.,](\d*))?$/.exec(numberText);
  if (match === null) return null;
  const [, integerDigits, fractionDigits = ''] = match;
  return fractionDigits.length > maxFractionDigits ? null : Number(`${integerDigits}.${fractionDigits}`);
}
