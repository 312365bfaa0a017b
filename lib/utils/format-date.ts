import { format } from 'date-fns/format';

import type { IsoDate } from '@/types/common';

import { toLocalDate } from './dates';

const DATE_PATTERNS = {
  full: 'd MMM yyyy',
  dayMonth: 'd MMM',
  month: 'MMM',
  monthYear: 'MMM yyyy',
  longMonthYear: 'MMMM yyyy',
};

/** Uses date-fns because `Intl.DateTimeFormat` follows the device calendar, which may be Japanese. */
export function formatDate(date: IsoDate, style: keyof typeof DATE_PATTERNS = 'full'): string {
  return format(toLocalDate(date), DATE_PATTERNS[style]);
}

/** Formats a number of whole months as "2 yr 9 mo", or as an empty string if it is 0. */
export function formatDuration(monthCount: number): string {
  const yearCount = Math.floor(monthCount / 12);
  const parts = [yearCount > 0 && `${yearCount} yr`, monthCount % 12 > 0 && `${monthCount % 12} mo`];
  return parts.filter(Boolean).join(' ');
}
