import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { formatISO } from 'date-fns/formatISO';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';

import type { IsoDate } from '@/types/common';

/** Returns the calendar date of `date` in the device's time zone. */
export function toIsoDate(date: Date): IsoDate {
  return formatISO(date, { representation: 'date' });
}

/** Returns local midnight. `new Date(isoDate)` returns UTC midnight, the previous day west of UTC. */
export function toLocalDate(date: IsoDate): Date {
  return new Date(getYear(date), Number(date.slice(5, 7)) - 1, Number(date.slice(8, 10)));
}

export function getYear(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

export function getYearRange(year: number): { startDate: IsoDate; endDate: IsoDate } {
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

export function addDaysToDate(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(addDays(toLocalDate(date), dayCount));
}

/** Clamps to the last day of the resulting month: 2026-08-31 + 6 months is 2027-02-28. */
export function addMonthsToDate(date: IsoDate, monthCount: number): IsoDate {
  return toIsoDate(addMonths(toLocalDate(date), monthCount));
}

export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return differenceInCalendarDays(toLocalDate(endDate), toLocalDate(startDate));
}

/**
 * Returns the largest n for which `addMonthsToDate(startDate, n) <= endDate`.
 * date-fns `differenceInMonths` does not clamp month ends: it returns 1 for 07-31 to 09-30.
 */
export function countMonthsBetween(startDate: IsoDate, endDate: IsoDate): number {
  const monthCount = differenceInCalendarMonths(toLocalDate(endDate), toLocalDate(startDate));
  return addMonthsToDate(startDate, monthCount) <= endDate ? monthCount : monthCount - 1;
}

/** Returns the last day of each month from that of `startDate` to that of `endDate`. */
export function listMonthEnds(startDate: IsoDate, endDate: IsoDate): IsoDate[] {
  const months = eachMonthOfInterval({ start: toLocalDate(startDate), end: toLocalDate(endDate) });
  return months.map((month) => toIsoDate(lastDayOfMonth(month)));
}

export function listMonthEndsOfYear(year: number): IsoDate[] {
  const { startDate, endDate } = getYearRange(year);
  return listMonthEnds(startDate, endDate);
}

export function getMonthStart(date: IsoDate): IsoDate {
  return `${date.slice(0, 7)}-01`;
}
