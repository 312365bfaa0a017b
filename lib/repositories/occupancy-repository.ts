import type { SqlDriver } from '@/lib/database/sql-driver';
import { calculateAnnualRentFull } from '@/lib/domain/gross-yield';
import { calculateOccupancy, calculateOccupancySeries } from '@/lib/domain/occupancy';
import { listTrendDates } from '@/lib/domain/trend';
import { summarizeUnit } from '@/lib/domain/unit-summary';
import { groupByKey, sortByLabel } from '@/lib/utils/collections';
import type { Building } from '@/types/building';
import type { IsoDate } from '@/types/common';
import type { BuildingOverview, BuildingSummary, OccupancyTrend, TrendRange } from '@/types/occupancy';

import { findEntity, selectEntities, selectSingleRow } from './entity-reads';
import { loadOccupancySources } from './occupancy-source';
import type { RepositoryContext } from './repository-context';
import { buildSelectList } from './table-columns';

/** No read loads a tenancy that ended before its dates, so old history does not slow it down. */
export type OccupancyRepository = {
  /** Returns all buildings in natural order of name. */
  listBuildingSummaries(today: IsoDate): Promise<BuildingSummary[]>;
  getBuildingOverview(buildingId: string, today: IsoDate): Promise<BuildingOverview | null>;
  getOccupancyTrend(buildingId: string, range: TrendRange, today: IsoDate): Promise<OccupancyTrend | null>;
};

const BUILDING_ROWS_SQL = `SELECT ${buildSelectList('buildings')},
  (SELECT MAX(date) FROM events WHERE buildingId = buildings.id AND date <= ?) AS lastEventDate
  FROM buildings`;

const UNENDED_TENANCY_CLAUSES =
  'JOIN units ON units.id = unitId WHERE buildingId = ? AND (endDate IS NULL OR endDate >= ?)';

const FIRST_TENANCY_DATE_SQL =
  'SELECT MIN(startDate) AS firstDate FROM tenancies JOIN units ON units.id = unitId WHERE buildingId = ?';

export function createOccupancyRepository({ database }: RepositoryContext): OccupancyRepository {
  return {
    listBuildingSummaries: (today) =>
      database.runExclusive(async (driver) => {
        const rows = await driver.selectRows<Building & { lastEventDate: IsoDate | null }>(
          BUILDING_ROWS_SQL,
          [today],
        );
        const getSource = await loadOccupancySources(driver, { startDate: today, endDate: today });
        return sortByLabel(rows, ({ name }) => name).map(({ lastEventDate, ...building }) => ({
          building,
          lastEventDate,
          occupancy: calculateOccupancy(getSource(building.id), today),
        }));
      }),

    getBuildingOverview: (buildingId, today) =>
      database.runExclusive(async (driver) => {
        const building = await findEntity(driver, 'buildings', buildingId);
        if (building === null) return null;
        const storedUnits = await selectEntities(driver, 'units', 'WHERE buildingId = ?', [buildingId]);
        const tenancies = await selectEntities(driver, 'tenancies', UNENDED_TENANCY_CLAUSES, [
          buildingId,
          today,
        ]);
        const rentChanges = await selectEntities(driver, 'rentChanges', 'WHERE effectiveDate > ?', [today]);

        const tenanciesByUnit = groupByKey(tenancies, ({ unitId }) => unitId);
        const units = sortByLabel(storedUnits, ({ label }) => label).map((unit) =>
          summarizeUnit(unit, tenanciesByUnit.get(unit.id) ?? [], rentChanges, today),
        );
        const occupancy = calculateOccupancy({ unitCount: units.length, tenancies, rentChanges }, today);
        const equipment = await driver.selectRows('SELECT id FROM equipment WHERE buildingId = ? LIMIT 1', [
          buildingId,
        ]);
        return {
          building,
          units,
          occupancy,
          annualRentFull: calculateAnnualRentFull(occupancy.rentRoll, units),
          hasTenancies: tenancies.length > 0 || (await selectFirstTenancyDate(driver, buildingId)) !== null,
          hasEquipment: equipment.length > 0,
        };
      }),

    getOccupancyTrend: (buildingId, range, today) =>
      database.runExclusive(async (driver) => {
        const building = await findEntity(driver, 'buildings', buildingId);
        if (building === null) return null;
        const firstTenancyDate = range === 'all' ? await selectFirstTenancyDate(driver, buildingId) : null;
        const endDate = building.soldDate !== null && building.soldDate < today ? building.soldDate : today;
        const dates = listTrendDates(range, firstTenancyDate, endDate);
        const dateRange = { startDate: dates[0] ?? today, endDate: dates.at(-1) ?? today };
        const getSource = await loadOccupancySources(driver, dateRange, buildingId);
        return { building, points: calculateOccupancySeries(getSource(buildingId), dates) };
      }),
  };
}

async function selectFirstTenancyDate(driver: SqlDriver, buildingId: string): Promise<IsoDate | null> {
  const row = await selectSingleRow<{ firstDate: IsoDate | null }>(driver, FIRST_TENANCY_DATE_SQL, [
    buildingId,
  ]);
  return row.firstDate;
}
