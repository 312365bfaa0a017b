import type { SqlDriver } from '@/lib/database/sql-driver';
import { calculateAnnualRentFull } from '@/lib/domain/gross-yield';
import { calculateOccupancy, type TenancyTerms } from '@/lib/domain/occupancy';
import { summarizeUnit } from '@/lib/domain/unit-summary';
import { groupByKey, sortByLabel } from '@/lib/utils/collections';
import type { Building } from '@/types/building';
import type { IsoDate } from '@/types/common';
import type { BuildingOverview, BuildingSummary } from '@/types/occupancy';
import type { RentChange } from '@/types/tenancy';

import { findEntity, selectEntities } from './entity-reads';
import type { RepositoryContext } from './repository-context';
import { buildSelectList } from './table-columns';

/** Neither read loads ended tenancies, so their cost does not depend on the length of the history. */
export type OccupancyRepository = {
  /** Returns all buildings in natural order of name. */
  listBuildingSummaries(today: IsoDate): Promise<BuildingSummary[]>;
  getBuildingOverview(buildingId: string, today: IsoDate): Promise<BuildingOverview | null>;
};

type BuildingRow = Building & { unitCount: number; lastEventDate: IsoDate | null };

const BUILDING_ROWS_SQL = `SELECT ${buildSelectList('buildings')},
  (SELECT COUNT(*) FROM units WHERE buildingId = buildings.id) AS unitCount,
  (SELECT MAX(date) FROM events WHERE buildingId = buildings.id AND date <= ?) AS lastEventDate
  FROM buildings`;

const UNENDED_TENANCY_CLAUSES = 'JOIN units ON units.id = unitId WHERE (endDate IS NULL OR endDate >= ?)';

const UNENDED_TENANCY_TERMS_SQL = `SELECT tenancies.id, startDate, endDate, rent, commonFee, buildingId
  FROM tenancies ${UNENDED_TENANCY_CLAUSES}`;

export function createOccupancyRepository({ database }: RepositoryContext): OccupancyRepository {
  return {
    listBuildingSummaries: (today) =>
      database.runExclusive(async (driver) => {
        const rows = await driver.selectRows<BuildingRow>(BUILDING_ROWS_SQL, [today]);
        const allTenancies = await driver.selectRows<TenancyTerms & { buildingId: string }>(
          UNENDED_TENANCY_TERMS_SQL,
          [today],
        );
        const rentChanges = await selectScheduledRentChanges(driver, today);
        const tenanciesByBuilding = groupByKey(allTenancies, ({ buildingId }) => buildingId);
        return sortByLabel(rows, ({ name }) => name).map(({ unitCount, lastEventDate, ...building }) => {
          const tenancies = tenanciesByBuilding.get(building.id) ?? [];
          return {
            building,
            lastEventDate,
            occupancy: calculateOccupancy({ unitCount, tenancies, rentChanges }, today),
          };
        });
      }),

    getBuildingOverview: (buildingId, today) =>
      database.runExclusive(async (driver) => {
        const building = await findEntity(driver, 'buildings', buildingId);
        if (building === null) return null;
        const storedUnits = await selectEntities(driver, 'units', 'WHERE buildingId = ?', [buildingId]);
        const tenancies = await selectEntities(
          driver,
          'tenancies',
          `${UNENDED_TENANCY_CLAUSES} AND buildingId = ?`,
          [today, buildingId],
        );
        const rentChanges = await selectScheduledRentChanges(driver, today);

        const tenanciesByUnit = groupByKey(tenancies, ({ unitId }) => unitId);
        const units = sortByLabel(storedUnits, ({ label }) => label).map((unit) =>
          summarizeUnit(unit, tenanciesByUnit.get(unit.id) ?? [], rentChanges, today),
        );
        const occupancy = calculateOccupancy({ unitCount: units.length, tenancies, rentChanges }, today);
        return {
          building,
          units,
          occupancy,
          annualRentFull: calculateAnnualRentFull(occupancy.rentRoll, units),
        };
      }),
  };
}

/** Today's rent needs no past change: it is the first scheduled change's `oldRent`, else `Tenancy.rent`. */
function selectScheduledRentChanges(driver: SqlDriver, today: IsoDate): Promise<RentChange[]> {
  return selectEntities(driver, 'rentChanges', 'WHERE effectiveDate > ?', [today]);
}
