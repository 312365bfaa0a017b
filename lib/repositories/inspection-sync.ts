import type { SqlDriver } from '@/lib/database/sql-driver';

const SYNC_SQL = `UPDATE equipment SET lastInspectedDate = (
  SELECT MAX(date) FROM (
    SELECT date FROM events WHERE equipmentId = ?1 AND type = 'inspection' AND status = 'done'
    UNION ALL SELECT manualInspectedDate FROM equipment WHERE id = ?1
  )
) WHERE id = ?1`;

/** Sets `lastInspectedDate` to the maximum of `manualInspectedDate` and the done inspections' dates. */
export async function syncLastInspectedDate(driver: SqlDriver, equipmentId: string | null): Promise<void> {
  if (equipmentId !== null) await driver.runStatement(SYNC_SQL, [equipmentId]);
}
