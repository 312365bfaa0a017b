import { type EventIdentity, resolveEventRows, separateDuplicates } from '@/lib/csv/plan-event-import';
import { buildRentRollEntities, planRentRollImport } from '@/lib/csv/plan-rent-roll-import';
import type { SqlDriver } from '@/lib/database/sql-driver';
import type { RentRollCsvRow } from '@/types/csv';
import type {
  CsvImportRequest,
  EventImportRequest,
  ImportPlan,
  PlannedEvent,
  RentRollImportRequest,
} from '@/types/csv-import';

import { requireEntity, selectEntities } from './entity-reads';
import { upsertEntities, upsertNotebookData } from './entity-writes';
import { syncLastInspectedDate } from './inspection-sync';
import type { RepositoryContext } from './repository-context';

export type CsvRepository = {
  /** Returns what `importCsvRows` would do now, without writing. */
  planCsvImport(request: CsvImportRequest): Promise<ImportPlan>;
  /** Plans again inside its transaction, adds the new rows and returns their count. */
  importCsvRows(request: CsvImportRequest): Promise<number>;
};

// The parameter is a JSON array of [buildingId, date] pairs, each of which is one index lookup.
const SAME_DAY_EVENTS_SQL = `SELECT buildingId, unitId, date, title, cost, notes
  FROM (SELECT DISTINCT value ->> 0 AS rowBuildingId, value ->> 1 AS rowDate FROM json_each(?))
  CROSS JOIN events ON buildingId = rowBuildingId AND date = rowDate`;

export function createCsvRepository({
  database,
  writeNotebook,
  createId,
  getToday,
}: RepositoryContext): CsvRepository {
  async function planEvents(
    driver: SqlDriver,
    request: EventImportRequest,
  ): Promise<ImportPlan<PlannedEvent>> {
    const entities = {
      buildings: await selectEntities(driver, 'buildings'),
      units: await selectEntities(driver, 'units'),
      equipment: await selectEntities(driver, 'equipment'),
    };
    const { plannedEvents, ...resolution } = resolveEventRows(request, entities, getToday());
    const storedEvents = await driver.selectRows<EventIdentity>(SAME_DAY_EVENTS_SQL, [
      JSON.stringify(plannedEvents.map(({ event }) => [event.buildingId, event.date])),
    ]);
    return { ...resolution, ...separateDuplicates(plannedEvents, storedEvents), violation: null };
  }

  async function importEvents(driver: SqlDriver, request: EventImportRequest): Promise<number> {
    const { newRows } = await planEvents(driver, request);
    const events = newRows.map(({ event }) => ({ ...event, id: createId(), linkedId: null }));
    await upsertEntities(driver, 'events', events);
    const inspections = events.filter(({ type }) => type === 'inspection');
    for (const equipmentId of new Set(inspections.map((event) => event.equipmentId))) {
      await syncLastInspectedDate(driver, equipmentId);
    }
    return events.length;
  }

  async function importRentRoll(driver: SqlDriver, request: RentRollImportRequest): Promise<number> {
    const { newRows, violation } = await planRentRoll(driver, request);
    if (violation) throw violation;
    await upsertNotebookData(driver, buildRentRollEntities(newRows, request.buildingId, createId));
    return newRows.length;
  }

  return {
    planCsvImport: (request) =>
      database.runExclusive<ImportPlan>((driver) =>
        request.kind === 'events' ? planEvents(driver, request) : planRentRoll(driver, request),
      ),

    importCsvRows: (request) =>
      writeNotebook((driver) =>
        request.kind === 'events' ? importEvents(driver, request) : importRentRoll(driver, request),
      ),
  };
}

async function planRentRoll(
  driver: SqlDriver,
  { rows, buildingId }: RentRollImportRequest,
): Promise<ImportPlan<RentRollCsvRow>> {
  const building = await requireEntity(driver, 'buildings', buildingId);
  const units = await selectEntities(driver, 'units', 'WHERE buildingId = ?', [buildingId]);
  return planRentRollImport(rows, building, units);
}
