import type { z } from 'zod';

import { RuleViolationError } from '@/lib/domain/rule-violation';

/** Returns the output of `schema`, or throws its first issue as a `RuleViolationError`. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new RuleViolationError({
    rule: 'schema',
    field: issue?.path.join('.') ?? '',
    value: issue?.input,
    userMessage: issue?.message ?? result.error.message,
  });
}
