export type RuleViolation = {
  /** A camelCase identifier of the rule, such as `tenancyOverlap`. */
  rule: string;
  /** The input property at fault. A form displays `userMessage` under the field of this name. */
  field: string;
  value: unknown;
  /** States the cause and the correction in the user's vocabulary. */
  userMessage: string;
};

/** Input that a rule rejects. Every other error thrown by a write is a storage failure. */
export class RuleViolationError extends Error {
  readonly rule: string;
  readonly field: string;
  readonly userMessage: string;

  constructor({ rule, field, value, userMessage }: RuleViolation) {
    super(`${field} ${JSON.stringify(value)} violates rule ${rule}`);
    this.name = 'RuleViolationError';
    this.rule = rule;
    this.field = field;
    this.userMessage = userMessage;
  }
}
