import { addMonthsToDate, listMonthEnds } from '@/lib/utils/dates';
import type { IsoDate } from '@/types/common';
import type { TrendRange } from '@/types/occupancy';

/** Returns the month ends that a trend samples. The last one is that of the month of `endDate`. */
export function listTrendDates(
  range: TrendRange,
  firstTenancyDate: IsoDate | null,
  endDate: IsoDate,
): IsoDate[] {
  if (range !== 'all') return listMonthEnds(addMonthsToDate(endDate, 1 - range), endDate);
  return listMonthEnds(
    firstTenancyDate !== null && firstTenancyDate < endDate ? firstTenancyDate : endDate,
    endDate,
  );
}
