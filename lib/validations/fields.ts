import { z } from 'zod';

import { MAX_MONEY, MAX_NAME_LENGTH, MAX_NOTES_LENGTH, MIN_DATE, MIN_YEAR } from '@/lib/constants/limits';
import { PreciseDecimal } from '@/lib/domain/decimal';
import { formatNumber } from '@/lib/utils/format-number';

// Messages are displayed to the user. No schema depends on the current date, so every exported backup
// validates on any device clock; the repositories apply the date-dependent rules.

/** Accepts null or an absent key, and outputs null for both. */
export function allowNull<Output>(schema: z.ZodType<Output>): z.ZodType<Output | null> {
  return schema.nullable().default(null);
}

/** Trims, then limits the length to `maxLength` code points. */
function createTextSchema(maxLength: number, typeMessage: string): z.ZodString {
  return (
    z
      .string(typeMessage)
      .trim()
      .refine(
        (text) => text.length <= maxLength || [...text].length <= maxLength,
        `Use ${formatNumber(maxLength)} characters or fewer.`,
      )
      // SQLite's C interface truncates text at U+0000.
      .refine((text) => !text.includes('\u0000'), 'Remove the hidden control character from this text.')
  );
}

export function createNameSchema(requiredMessage: string): z.ZodType<string> {
  return createTextSchema(MAX_NAME_LENGTH, requiredMessage).min(1, requiredMessage);
}

/** Outputs null for blank text. */
export function createOptionalTextSchema(maxLength: number): z.ZodType<string | null> {
  return allowNull(
    createTextSchema(maxLength, 'Enter text.').transform((text) => (text === '' ? null : text)),
  );
}

export function createIntegerSchema(min: number, max: number): z.ZodType<number> {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
}

export function createDecimalSchema(max: number, maxFractionDigits: number): z.ZodType<number> {
  const message = `Enter a number from 0 to ${max}, with up to ${maxFractionDigits} decimals and no thousands separator.`;
  return z
    .number(message)
    .min(0, message)
    .max(max, message)
    .refine((value) => new PreciseDecimal(value).decimalPlaces() <= maxFractionDigits, message);
}

export function createIdSchema(requiredMessage: string): z.ZodType<string> {
  return z.string(requiredMessage).regex(/^[\w-]{1,80}$/, requiredMessage);
}

export const idSchema = createIdSchema('An id of letters, digits and hyphens is required.');
export const timestampSchema = z.iso.datetime({ offset: true, error: 'A date and time is required.' });
export const optionalNameSchema = createOptionalTextSchema(MAX_NAME_LENGTH);
export const notesSchema = createOptionalTextSchema(MAX_NOTES_LENGTH);
export const floorCountSchema = createIntegerSchema(1, 200);
export const percentageSchema = createDecimalSchema(100, 3);

const MONEY_RANGE_MESSAGE = `Enter an amount from 0 to ${formatNumber(MAX_MONEY)}.`;
export const moneySchema = z
  .int('Enter a whole amount, such as 62,000.')
  .min(0, MONEY_RANGE_MESSAGE)
  .max(MAX_MONEY, MONEY_RANGE_MESSAGE);

export const dateSchema = z.iso
  .date({ error: 'Enter a real date with the year first, such as 2026-04-01.', abort: true })
  .refine((date) => date >= MIN_DATE, `Enter a date in ${MIN_YEAR} or later.`);
