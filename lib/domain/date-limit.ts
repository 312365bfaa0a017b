import { addMonthsToDate } from '@/lib/utils/dates';
import { formatDate } from '@/lib/utils/format-date';
import type { IsoDate } from '@/types/common';

import { RuleViolationError } from './rule-violation';

/** Returns the latest date that can be entered, inclusive. */
export function getMaxEntryDate(today: IsoDate): IsoDate {
  return addMonthsToDate(today, 12);
}

type DateFields<Field extends string> = Record<Field, IsoDate | null>;

/**
 * Throws if one of `fields` is more than a year after `today` and differs from its value in `stored`.
 * Unchanged dates are exempt, so an entity stays editable after the device clock is set back.
 */
export function assertDatesWithinLimit<Field extends string>(
  fields: readonly Field[],
  input: DateFields<NoInfer<Field>>,
  stored: DateFields<NoInfer<Field>> | null,
  today: IsoDate,
): void {
  const maxDate = getMaxEntryDate(today);
  for (const field of fields) {
    const date = input[field];
    if (date !== null && date > maxDate && date !== stored?.[field]) {
      throw new RuleViolationError({
        rule: 'maxEntryDate',
        field,
        value: date,
        userMessage: `Enter a date no later than ${formatDate(maxDate)}, one year from today.`,
      });
    }
  }
}
