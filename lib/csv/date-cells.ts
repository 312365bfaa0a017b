import { addDaysToDate } from '@/lib/utils/dates';
import { formatDate } from '@/lib/utils/format-date';
import { parseDate, parseYearLastDate } from '@/lib/utils/parse-date';
import type { IsoDate } from '@/types/common';
import type { CsvFileError, DateOrder } from '@/types/csv';

// Day 0 of spreadsheet serial numbers. The fraction of a serial number is the time of day.
const SERIAL_EPOCH = '1899-12-30';
const SERIAL_PATTERN = /^(\d{5})(?:\.\d+)?$/;

/** Accepts what `parseDate` does, a five-digit serial number, and a year-last date in `dateOrder`. */
export function parseDateCell(cell: string, dateOrder: DateOrder): IsoDate | null {
  const serialMatch = SERIAL_PATTERN.exec(cell.normalize('NFKC'));
  if (serialMatch) return addDaysToDate(SERIAL_EPOCH, Number(serialMatch[1]));
  return parseDate(cell) ?? parseYearLastDate(cell)[dateOrder];
}

/** Returns the order that the year-last dates in `cells` prove, or an error if it matters and is unknown. */
export function inferDateOrder(cells: readonly string[]): DateOrder | CsvFileError {
  const readings = cells.map((cell) => ({ cell, ...parseYearLastDate(cell) }));
  const dayFirstOnly = readings.find(({ dayFirst, monthFirst }) => dayFirst && !monthFirst);
  const monthFirstOnly = readings.find(({ dayFirst, monthFirst }) => monthFirst && !dayFirst);
  if (dayFirstOnly && monthFirstOnly) {
    return {
      code: 'ambiguousDateOrder',
      message: `The dates disagree: ${dayFirstOnly.cell} has the day first, and ${monthFirstOnly.cell} has the month first.`,
    };
  }
  if (dayFirstOnly) return 'dayFirst';
  if (monthFirstOnly) return 'monthFirst';

  for (const { cell, dayFirst, monthFirst } of readings) {
    if (dayFirst && monthFirst && dayFirst !== monthFirst) {
      return {
        code: 'ambiguousDateOrder',
        message: `The order of day and month is unclear: the date ${cell} could be ${formatDate(dayFirst)} or ${formatDate(monthFirst)}.`,
      };
    }
  }
  // Both orders read every cell identically.
  return 'dayFirst';
}
