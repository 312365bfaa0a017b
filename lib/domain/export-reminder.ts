import { countDaysBetween, toIsoDate } from '@/lib/utils/dates';
import type { IsoDate, IsoTimestamp } from '@/types/common';

const REMINDER_DELAY_DAYS = 30;

/** Returns whether the oldest unexported change is at least `REMINDER_DELAY_DAYS` calendar days old. */
export function isExportReminderDue(firstUnexportedChangeAt: IsoTimestamp, today: IsoDate): boolean {
  return countDaysBetween(toIsoDate(new Date(firstUnexportedChangeAt)), today) >= REMINDER_DELAY_DAYS;
}
