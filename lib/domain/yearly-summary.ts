import { groupByKey, sumValues } from '@/lib/utils/collections';
import { getYear, listMonthEndsOfYear } from '@/lib/utils/dates';
import type { Building } from '@/types/building';
import type { IsoDate } from '@/types/common';
import type { CostCategory } from '@/types/event';
import type { YearFigures } from '@/types/report';

import { calculateOccupancySeries, type OccupancySource, sumOccupancies } from './occupancy';

type Ownership = Pick<Building, 'ownershipStatus' | 'purchaseDate' | 'soldDate'>;

/** The done costs of one month (`yyyy-mm`) and category. */
export type MonthlySpending = { month: string; costCategory: CostCategory; amount: number };

export type SummarySource = {
  buildings: readonly (OccupancySource & Ownership)[];
  spending: readonly MonthlySpending[];
};

export function summarizeYear(
  { buildings, spending }: SummarySource,
  year: number,
  today: IsoDate,
): YearFigures {
  const monthEnds = listMonthEndsOfYear(year);
  const pastMonthEnds = monthEnds.filter((date) => date < today);
  const monthEndTotals = sumOccupancies(
    buildings.flatMap((building) =>
      calculateOccupancySeries(
        building,
        pastMonthEnds.filter((date) => isOwnedOnDate(building, date)),
      ),
    ),
  );
  const countMoves = (field: 'startDate' | 'endDate'): number =>
    sumValues(buildings, (building) => {
      const dates = building.tenancies.map((tenancy) => tenancy[field]);
      return dates.filter(
        (date) => date !== null && getYear(date) === year && date <= today && isOwnedOnDate(building, date),
      ).length;
    });

  const yearSpending = spending.filter(({ month }) => getYear(month) === year);
  const spendingByCategory = [...groupByKey(yearSpending, ({ costCategory }) => costCategory)];
  return {
    year,
    endedMonthCount: pastMonthEnds.length,
    rentUnderContract: monthEndTotals.rentRoll,
    averageOccupancyPct: monthEndTotals.occupancyRatePct,
    moveInCount: countMoves('startDate'),
    moveOutCount: countMoves('endDate'),
    totalSpent: sumAmounts(yearSpending),
    spentByCategory: Object.fromEntries(
      spendingByCategory.map(([category, rows]) => [category, sumAmounts(rows)]),
    ),
    spentByMonth: monthEnds.map((date) =>
      sumAmounts(yearSpending.filter(({ month }) => date.startsWith(month))),
    ),
  };
}

function isOwnedOnDate({ ownershipStatus, purchaseDate, soldDate }: Ownership, date: IsoDate): boolean {
  return ownershipStatus !== 'prospective' && (purchaseDate ?? date) <= date && date <= (soldDate ?? date);
}

function sumAmounts(rows: readonly MonthlySpending[]): number {
  return sumValues(rows, ({ amount }) => amount);
}
