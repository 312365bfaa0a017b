import type { SqlDriver } from '@/lib/database/sql-driver';

/** One row for each event that a tenancy or a rent change implies. */
const LINK_SOURCES_SQL = `SELECT type, linkedId, date, unitId, buildingId FROM (
  SELECT 'move_in' AS type, id AS linkedId, startDate AS date, unitId FROM tenancies
  UNION ALL SELECT 'move_out', id, endDate, unitId FROM tenancies WHERE endDate IS NOT NULL
  UNION ALL SELECT 'rent_change', rentChanges.id, effectiveDate, unitId
    FROM rentChanges JOIN tenancies ON tenancies.id = tenancyId
) JOIN units ON units.id = unitId`;

const LINKED_EVENTS_SQL =
  'SELECT type, linkedId, date, unitId, buildingId FROM events WHERE linkedId IS NOT NULL';

/** Each query selects the rows that violate one invariant, independently of the production rules. */
const VIOLATION_QUERIES = {
  orphanedRow: 'PRAGMA foreign_key_check',
  crossBuildingReference: `
    SELECT 1 FROM events JOIN units ON units.id = unitId WHERE units.buildingId != events.buildingId
    UNION SELECT 1 FROM equipment JOIN units ON units.id = unitId WHERE units.buildingId != equipment.buildingId
    UNION SELECT 1 FROM events JOIN equipment ON equipment.id = equipmentId
      WHERE equipment.buildingId != events.buildingId`,
  overlappingTenancies: `SELECT 1 FROM tenancies AS earlier JOIN tenancies AS later USING (unitId)
    WHERE earlier.id != later.id
      AND later.startDate BETWEEN earlier.startDate AND IFNULL(earlier.endDate, '9999-12-31')`,
  linkedEventWithoutSource: `${LINKED_EVENTS_SQL} EXCEPT ${LINK_SOURCES_SQL}`,
  duplicateLinkedEvent: `${LINKED_EVENTS_SQL} GROUP BY type, linkedId HAVING COUNT(*) > 1`,
  rentChangeOutsideTenancy: `SELECT 1 FROM rentChanges JOIN tenancies ON tenancies.id = tenancyId
    WHERE effectiveDate < startDate OR effectiveDate > endDate`,
  staleTenancyRent: `SELECT 1 FROM tenancies WHERE rent !=
    (SELECT newRent FROM rentChanges WHERE tenancyId = tenancies.id ORDER BY effectiveDate DESC)`,
  staleOldRent: `SELECT 1 FROM (
    SELECT oldRent, LAG(newRent) OVER (PARTITION BY tenancyId ORDER BY effectiveDate) AS previousRent
    FROM rentChanges) WHERE oldRent != previousRent`,
  staleLastInspectedDate: `SELECT 1 FROM equipment WHERE IFNULL(lastInspectedDate, '') != MAX(
    IFNULL(manualInspectedDate, ''),
    (SELECT IFNULL(MAX(date), '') FROM events
      WHERE equipmentId = equipment.id AND type = 'inspection' AND status = 'done'))`,
};

export async function listViolatedInvariants(driver: SqlDriver): Promise<string[]> {
  const violatedNames: string[] = [];
  for (const [name, sql] of Object.entries(VIOLATION_QUERIES)) {
    if ((await driver.selectRows(sql)).length > 0) violatedNames.push(name);
  }
  return violatedNames;
}

/** The app always writes the linked events, but an imported file may omit them. */
export function listMissingLinkedEvents(driver: SqlDriver) {
  return driver.selectRows(`${LINK_SOURCES_SQL} EXCEPT ${LINKED_EVENTS_SQL}`);
}
