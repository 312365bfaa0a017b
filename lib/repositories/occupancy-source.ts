import type { SqlDriver, SqlValue } from '@/lib/database/sql-driver';
import type { OccupancySource, TenancyTerms } from '@/lib/domain/occupancy';
import type { IsoDate } from '@/types/common';
import type { TableName } from '@/types/notebook';
import type { RentChange } from '@/types/tenancy';

import { TABLE_COLUMNS } from './table-columns';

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
  const tenanciesByBuilding = await selectRowsByBuilding<TenancyTerms>(
    driver,
    'tenancies',
    ['id', 'startDate', 'endDate', 'rent', 'commonFee'],
    `JOIN units ON units.id = unitId
     WHERE ${scopeCondition} AND (endDate IS NULL OR endDate >= ?) AND +startDate <= ?`,
    [...scopeParameters, startDate, endDate],
  );
  const rentChangesByBuilding = await selectRowsByBuilding<RentChange>(
    driver,
    'rentChanges',
    TABLE_COLUMNS.rentChanges,
    `JOIN tenancies ON tenancies.id = tenancyId JOIN units ON units.id = unitId
     WHERE ${scopeCondition} AND effectiveDate > ? AND +startDate <= ?`,
    [...scopeParameters, startDate, endDate],
  );

  const unitCountByBuilding = new Map(unitCounts.map((row) => [row.buildingId, row.unitCount]));
  return (id) => ({
    unitCount: unitCountByBuilding.get(id) ?? 0,
    tenancies: tenanciesByBuilding.get(id) ?? [],
    rentChanges: rentChangesByBuilding.get(id) ?? [],
  });
}

/** Reads one JSON array per building, because the driver converts thousands of rows much more slowly. */
async function selectRowsByBuilding<Row>(
  driver: SqlDriver,
  table: TableName,
  columns: readonly (keyof Row & string)[],
  clauses: string,
  parameters: SqlValue[],
): Promise<Map<string, Row[]>> {
  const properties = columns.map((column) => `'${column}', ${table}.${column}`).join(', ');
  // The unary plus keeps GROUP BY from changing which index the query uses.
  const groups = await driver.selectRows<InBuilding & { rowsJson: string }>(
    `SELECT buildingId, json_group_array(json_object(${properties})) AS rowsJson
     FROM ${table} ${clauses} GROUP BY +buildingId`,
    parameters,
  );
  return new Map(groups.map(({ buildingId, rowsJson }) => [buildingId, JSON.parse(rowsJson)]));
}
