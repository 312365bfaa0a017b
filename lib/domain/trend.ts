import { addMonthsToDate, listMonthEnds } from '@/lib/utils/dates';
import type { IsoDate } from '@/types/common';
import type { TrendRange } from '@/types/occupancy';

/** Returns the month ends that a trend samples. The last one is always that of the current month. */
export function listTrendDates(
  range: TrendRange,
  firstTenancyDate: IsoDate | null,
  today: IsoDate,
): IsoDate[] {
  if (range !== 'all') return listMonthEnds(addMonthsToDate(today, 1 - range), today);
  return listMonthEnds(
    firstTenancyDate !== null && firstTenancyDate < today ? firstTenancyDate : today,
    today,
  );
}
