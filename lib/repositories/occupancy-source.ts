import type { SqlDriver } from '@/lib/database/sql-driver';
import type { OccupancySource, TenancyTerms } from '@/lib/domain/occupancy';
import { groupByKey } from '@/lib/utils/collections';
import type { IsoDate } from '@/types/common';
import type { RentChange } from '@/types/tenancy';

import { buildSelectList } from './table-columns';

type InBuilding = { buildingId: string };

/**
 * Loads the rows that determine occupancy and rent in a date range, for one building or for all
 * if `buildingId` is undefined, and returns a lookup by building id. Earlier rent changes are not
 * needed: the rent before the first loaded change is its `oldRent`, and without one it is `Tenancy.rent`.
 */
export async function loadOccupancySources(
  driver: SqlDriver,
  { startDate, endDate }: { startDate: IsoDate; endDate: IsoDate },
  buildingId?: string,
): Promise<(buildingId: string) => OccupancySource> {
  const scopeCondition = buildingId === undefined ? 'TRUE' : 'buildingId = ?';
  const scopeParameters = buildingId === undefined ? [] : [buildingId];

  const unitCounts = await driver.selectRows<InBuilding & { unitCount: number }>(
    `SELECT buildingId, COUNT(*) AS unitCount FROM units WHERE ${scopeCondition} GROUP BY buildingId`,
    scopeParameters,
  );
  // The unary plus excludes the startDate index, whose range would span the whole history.
  const tenancies = await driver.selectRows<InBuilding & TenancyTerms>(
    `SELECT tenancies.id, startDate, endDate, rent, commonFee, buildingId
      FROM tenancies JOIN units ON units.id = unitId
      WHERE ${scopeCondition} AND (endDate IS NULL OR endDate >= ?) AND +startDate <= ?`,
    [...scopeParameters, startDate, endDate],
  );
  const rentChanges = await driver.selectRows<InBuilding & RentChange>(
    `SELECT ${buildSelectList('rentChanges')}, buildingId
      FROM rentChanges JOIN tenancies ON tenancies.id = tenancyId JOIN units ON units.id = unitId
      WHERE ${scopeCondition} AND effectiveDate > ? AND +startDate <= ?`,
    [...scopeParameters, startDate, endDate],
  );

  const unitCountByBuilding = new Map(unitCounts.map((row) => [row.buildingId, row.unitCount]));
  const tenanciesByBuilding = groupByKey(tenancies, (row) => row.buildingId);
  const rentChangesByBuilding = groupByKey(rentChanges, (row) => row.buildingId);
  return (id) => ({
    unitCount: unitCountByBuilding.get(id) ?? 0,
    tenancies: tenanciesByBuilding.get(id) ?? [],
    rentChanges: rentChangesByBuilding.get(id) ?? [],
  });
}
