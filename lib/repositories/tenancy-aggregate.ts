import type { SqlDriver } from '@/lib/database/sql-driver';
import { getInitialRent } from '@/lib/domain/rent';
import { buildLinkedEvents } from '@/lib/domain/tenancy-events';
import { assertNoOverlap, assertTenancyCoversRentChanges } from '@/lib/domain/tenancy-rules';
import type { BuildingEvent } from '@/types/event';
import type { TenancyDetail } from '@/types/occupancy';
import type { RentChange, TenancyHistory } from '@/types/tenancy';

import { requireEntity, selectEntities } from './entity-reads';
import { deleteEntity, upsertNotebookData } from './entity-writes';

/** Everything from which a tenancy's rows and linked events are derived. */
type TenancyAggregate = TenancyHistory & { moveInNotes: string | null };

export type StoredTenancy = TenancyAggregate & { initialRent: number };

/** Selects the events linked to the tenancy `?1` or to one of its rent changes. */
export const LINKED_EVENTS_CONDITION =
  'linkedId IN (SELECT ?1 UNION SELECT id FROM rentChanges WHERE tenancyId = ?1)';

export async function loadTenancy(driver: SqlDriver, tenancyId: string): Promise<StoredTenancy> {
  const tenancy = await requireEntity(driver, 'tenancies', tenancyId);
  const rentChanges = await selectRentChanges(driver, tenancyId);
  const moveInEvent = (await selectLinkedEvents(driver, tenancyId)).find(({ type }) => type === 'move_in');
  return {
    tenancy,
    rentChanges,
    initialRent: getInitialRent(tenancy, rentChanges),
    moveInNotes: moveInEvent?.notes ?? null,
  };
}

export async function loadTenancyDetail(driver: SqlDriver, tenancyId: string): Promise<TenancyDetail> {
  const stored = await loadTenancy(driver, tenancyId);
  const unit = await requireEntity(driver, 'units', stored.tenancy.unitId);
  return { ...stored, unit, building: await requireEntity(driver, 'buildings', unit.buildingId) };
}

/** Validates `aggregate`, then makes the stored tenancy, rent changes and linked events equal to it. */
export async function saveTenancy(
  driver: SqlDriver,
  aggregate: TenancyAggregate,
  createId: () => string,
): Promise<void> {
  const { tenancy, rentChanges } = aggregate;
  const { buildingId } = await requireEntity(driver, 'units', tenancy.unitId);
  assertNoOverlap(
    tenancy,
    await selectEntities(driver, 'tenancies', 'WHERE unitId = ? ORDER BY startDate', [tenancy.unitId]),
  );
  assertTenancyCoversRentChanges(aggregate);

  const storedEvents = await selectLinkedEvents(driver, tenancy.id);
  const events = buildLinkedEvents({ ...aggregate, buildingId }, storedEvents, createId);
  await deleteObsoleteRows(driver, 'events', storedEvents, events);
  await deleteObsoleteRows(driver, 'rentChanges', await selectRentChanges(driver, tenancy.id), rentChanges);
  await upsertNotebookData(driver, { tenancies: [tenancy], rentChanges, events });
}

function selectRentChanges(driver: SqlDriver, tenancyId: string): Promise<RentChange[]> {
  return selectEntities(driver, 'rentChanges', 'WHERE tenancyId = ? ORDER BY effectiveDate', [tenancyId]);
}

function selectLinkedEvents(driver: SqlDriver, tenancyId: string): Promise<BuildingEvent[]> {
  return selectEntities(driver, 'events', `WHERE ${LINKED_EVENTS_CONDITION}`, [tenancyId]);
}

async function deleteObsoleteRows(
  driver: SqlDriver,
  table: 'events' | 'rentChanges',
  storedRows: readonly { id: string }[],
  currentRows: readonly { id: string }[],
): Promise<void> {
  const currentIds = new Set(currentRows.map(({ id }) => id));
  for (const { id } of storedRows) {
    if (!currentIds.has(id)) await deleteEntity(driver, table, id);
  }
}
