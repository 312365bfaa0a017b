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
