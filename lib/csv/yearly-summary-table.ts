import { COST_CATEGORY_METADATA } from '@/lib/constants/event-metadata';
import { listMonthEndsOfYear } from '@/lib/utils/dates';
import { formatDate } from '@/lib/utils/format-date';
import type { CsvTable } from '@/types/csv';
import { COST_CATEGORIES } from '@/types/event';
import type { YearFigures, YearlySummary } from '@/types/report';

export function buildYearlySummaryTable({ selectedBuilding, current, previous }: YearlySummary): CsvTable {
  const buildRow = (label: string, getValue: (figures: YearFigures) => number | null): CsvTable[number] => [
    label,
    getValue(current),
    getValue(previous),
  ];
  return [
    buildRow(selectedBuilding?.name ?? 'All buildings', ({ year }) => year),
    buildRow('Rent under contract', ({ rentUnderContract }) => rentUnderContract),
    buildRow('Months ended', ({ endedMonthCount }) => endedMonthCount),
    buildRow('Average occupancy (%)', ({ averageOccupancyPct }) => averageOccupancyPct),
    buildRow('Move-ins', ({ moveInCount }) => moveInCount),
    buildRow('Move-outs', ({ moveOutCount }) => moveOutCount),
    buildRow('Total spent', ({ totalSpent }) => totalSpent),
    ...COST_CATEGORIES.map((category) =>
      buildRow(
        `Spent: ${COST_CATEGORY_METADATA[category].label}`,
        ({ spentByCategory }) => spentByCategory[category] ?? 0,
      ),
    ),
    ...listMonthEndsOfYear(current.year).map((date, index) =>
      buildRow(`Spent in ${formatDate(date, 'month')}`, ({ spentByMonth }) => spentByMonth[index] ?? 0),
    ),
  ];
}
