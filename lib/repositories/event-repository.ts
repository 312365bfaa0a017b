import type { SqlDriver } from '@/lib/database/sql-driver';
import { validateEvent } from '@/lib/domain/event-rules';
import { RuleViolationError } from '@/lib/domain/rule-violation';
import type { BuildingEvent, EventCompletion, EventInput } from '@/types/event';

import { assertBelongsToBuilding, findEntity, requireEntity } from './entity-reads';
import { deleteEntity, upsertEntities } from './entity-writes';
import { syncLastInspectedDate } from './inspection-sync';
import type { RepositoryContext } from './repository-context';

/** The writes accept unlinked events only. A linked event changes with its tenancy or rent change. */
export type EventRepository = {
  getEvent(eventId: string): Promise<BuildingEvent | null>;
  createEvent(input: EventInput): Promise<BuildingEvent>;
  updateEvent(eventId: string, input: EventInput): Promise<void>;
  markEventDone(eventId: string, completion: EventCompletion): Promise<void>;
  deleteEvent(eventId: string): Promise<void>;
};

export function createEventRepository({
  database,
  writeNotebook,
  createId,
  getToday,
}: RepositoryContext): EventRepository {
  function updateEvent(eventId: string, changes: Partial<EventInput>): Promise<void> {
    return writeNotebook(async (driver) => {
      const stored = await requireUnlinkedEvent(driver, eventId);
      const event = { ...stored, ...validateEvent({ ...stored, ...changes }, stored, getToday()) };
      await saveEvent(driver, event);
      if (stored.equipmentId !== event.equipmentId) await syncLastInspectedDate(driver, stored.equipmentId);
    });
  }

  return {
    getEvent: (eventId) => database.runExclusive((driver) => findEntity(driver, 'events', eventId)),

    createEvent: (input) =>
      writeNotebook(async (driver) => {
        const event = { ...validateEvent(input, null, getToday()), id: createId(), linkedId: null };
        await saveEvent(driver, event);
        return event;
      }),

    updateEvent,

    markEventDone: (eventId, completion) => updateEvent(eventId, { ...completion, status: 'done' }),

    deleteEvent: (eventId) =>
      writeNotebook(async (driver) => {
        const { equipmentId } = await requireUnlinkedEvent(driver, eventId);
        await deleteEntity(driver, 'events', eventId);
        await syncLastInspectedDate(driver, equipmentId);
      }),
  };
}

async function saveEvent(driver: SqlDriver, event: BuildingEvent): Promise<void> {
  await requireEntity(driver, 'buildings', event.buildingId);
  await assertBelongsToBuilding(driver, 'units', event.unitId, event.buildingId);
  await assertBelongsToBuilding(driver, 'equipment', event.equipmentId, event.buildingId);
  await upsertEntities(driver, 'events', [event]);
  await syncLastInspectedDate(driver, event.equipmentId);
}

async function requireUnlinkedEvent(driver: SqlDriver, eventId: string): Promise<BuildingEvent> {
  const event = await requireEntity(driver, 'events', eventId);
  if (event.linkedId === null) return event;
  throw new RuleViolationError({
    rule: 'linkedEventIsDerived',
    field: 'linkedId',
    value: event.linkedId,
    userMessage: 'This record belongs to a tenancy. Change it on its unit.',
  });
}
