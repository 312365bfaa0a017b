import type { z } from 'zod';

import { truncateText } from '@/lib/utils/format-text';

import type { BackupError } from './backup-error';

const MAX_QUOTED_LENGTH = 30;

type ErrorFactory = (predicate: string, userPredicate: string) => BackupError;

/** Returns the output of `schema`, or throws an error that names the first invalid field and its value. */
export function parseValue<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  createError: ErrorFactory,
): Output {
  const result = schema.safeParse(input, { reportInput: true, error: describeExpectedValue });
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  if (!issue || issue.path.length === 0) throw createError('is not an object', 'is empty or damaged.');
  const field = issue.path.join('.');
  if (issue.input === undefined || issue.input === null) {
    throw createError(`is missing required field ${field}`, `has no value for “${field}”.`);
  }
  const value = quoteValue(issue.input);
  throw createError(
    `has invalid ${field} ${value} (${issue.code})`,
    `can't have ${value} as its “${field}”. ${issue.message}`,
  );
}

/** Supplies the message of an issue whose schema defines none. */
function describeExpectedValue(issue: z.core.$ZodRawIssue): string {
  return issue.code === 'invalid_value'
    ? `Use one of: ${issue.values.join(', ')}.`
    : 'That is the wrong kind of value.';
}

function quoteValue(value: unknown): string {
  if (typeof value === 'object') return Array.isArray(value) ? '[…]' : '{…}';
  return typeof value === 'string' ? `“${truncateText(value, MAX_QUOTED_LENGTH)}”` : String(value);
}
