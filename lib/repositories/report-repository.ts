import { type MonthlySpending, summarizeYear } from '@/lib/domain/yearly-summary';
import { getYearRange } from '@/lib/utils/dates';
import type { IsoDate } from '@/types/common';
import type { YearlySummary } from '@/types/report';

import { selectBuildings } from './building-repository';
import { buildEventCondition } from './event-sql';
import { loadOccupancySources } from './occupancy-source';
import type { RepositoryContext } from './repository-context';

export type ReportRepository = {
  /** Summarizes `year` and the year before, for all buildings unless `buildingId` identifies one. */
  getYearlySummary(year: number, buildingId: string | undefined, today: IsoDate): Promise<YearlySummary>;
};

export function createReportRepository({ database }: RepositoryContext): ReportRepository {
  return {
    getYearlySummary: (year, buildingId, today) =>
      database.runExclusive(async (driver) => {
        const buildings = await selectBuildings(driver);
        const selectedBuilding = buildings.find(({ id }) => id === buildingId) ?? null;
        const { startDate } = getYearRange(year - 1);
        const { endDate } = getYearRange(year);

        const getOccupancySource = await loadOccupancySources(
          driver,
          { startDate, endDate },
          selectedBuilding?.id,
        );
        const condition = buildEventCondition({
          buildingId: selectedBuilding?.id,
          startDate,
          endDate,
          status: 'done',
          costCategory: 'any',
        });
        const spending = await driver.selectRows<MonthlySpending>(
          `SELECT substr(date, 1, 7) AS month, resolvedCostCategory AS costCategory, TOTAL(cost) AS amount
            FROM events WHERE ${condition.sql} GROUP BY month, resolvedCostCategory`,
          condition.parameters,
        );

        const includedBuildings = selectedBuilding ? [selectedBuilding] : buildings;
        const source = {
          spending,
          buildings: includedBuildings.map((building) => ({
            ...building,
            ...getOccupancySource(building.id),
          })),
        };
        return {
          buildings,
          selectedBuilding,
          current: summarizeYear(source, year, today),
          previous: summarizeYear(source, year - 1, today),
        };
      }),
  };
}
