import { COST_CATEGORY_METADATA } from '@/lib/constants/event-metadata';
import { canBeReplacement, validateEvent } from '@/lib/domain/event-rules';
import { RuleViolationError } from '@/lib/domain/rule-violation';
import { groupByKey } from '@/lib/utils/collections';
import type { Building } from '@/types/building';
import type { IsoDate } from '@/types/common';
import type { CsvRowError, EventCsvRow } from '@/types/csv';
import type { EventImportRequest, ImportPlan, PlannedEvent } from '@/types/csv-import';
import type { Equipment } from '@/types/equipment';
import type { EventInput } from '@/types/event';
import type { NotebookData } from '@/types/notebook';
import type { Unit } from '@/types/unit';

import { assignBuildings } from './assign-buildings';
import { CSV_FORMATS, getFieldLabel } from './csv-formats';
import { appendToNotes, readNoteValue } from './event-notes';
import {
  createNameLookup,
  createUnitLookup,
  getUniqueMatch,
  type NameLookup,
  normalizeUnitName,
} from './name-lookup';

/** The properties that make a row the duplicate of a stored event. */
export type EventIdentity = Pick<EventInput, 'buildingId' | 'unitId' | 'date' | 'title' | 'cost' | 'notes'>;

type ResolvedRows = Pick<ImportPlan, 'errors' | 'buildingAssignments'> & { plannedEvents: PlannedEvent[] };
type BuildingScope = {
  building: Building;
  findUnits: NameLookup<Unit>;
  findEquipment: NameLookup<Equipment>;
};
type NamedEntities = Pick<NotebookData, 'buildings' | 'units' | 'equipment'>;

/** Replaces the names in each row with ids, and applies the rules of the event form. */
export function resolveEventRows(
  request: EventImportRequest,
  entities: NamedEntities,
  today: IsoDate,
): ResolvedRows {
  const { buildingByName, buildingAssignments, describeMismatch } = assignBuildings(
    request,
    entities.buildings,
  );
  const scopes = buildScopes(entities);
  const plannedEvents: PlannedEvent[] = [];
  const errors: CsvRowError[] = [];
  for (const row of request.rows) {
    const building = buildingByName.get(row.buildingName);
    const scope = building && scopes.get(building.id);
    try {
      if (scope) plannedEvents.push(resolveRow(row, scope, today));
      else errors.push(buildRowError(row, 'buildingName', describeMismatch(row.buildingName)));
    } catch (error) {
      if (!(error instanceof RuleViolationError)) throw error;
      errors.push(buildRowError(row, error.field, error.userMessage));
    }
  }
  return { plannedEvents, errors, buildingAssignments };
}

/** Each stored event cancels one row only, so two identical rows against one stored event add one. */
export function separateDuplicates(
  plannedEvents: readonly PlannedEvent[],
  storedEvents: readonly EventIdentity[],
): Pick<ImportPlan<PlannedEvent>, 'newRows' | 'duplicateRows'> {
  const unmatchedEvents = groupByKey(storedEvents, buildIdentityKey);
  const newRows: PlannedEvent[] = [];
  const duplicateRows: PlannedEvent[] = [];
  for (const row of plannedEvents) {
    const storedEvent =
      unmatchedEvents.get(buildIdentityKey(row.event))?.pop() ?? takeEventWithUnitNote(row, unmatchedEvents);
    (storedEvent ? duplicateRows : newRows).push(row);
  }
  return { newRows, duplicateRows };
}

/** Removes and returns the event that the same row created in an import before its unit existed. */
function takeEventWithUnitNote(
  { event, unitLabel }: PlannedEvent,
  unmatchedEvents: Map<string, EventIdentity[]>,
): EventIdentity | undefined {
  if (unitLabel === null) return undefined;
  const candidates = unmatchedEvents.get(buildIdentityKey({ ...event, unitId: null })) ?? [];
  const index = candidates.findIndex(
    ({ notes }) => normalizeUnitName(readNoteValue(notes, 'Unit')) === normalizeUnitName(unitLabel),
  );
  return index === -1 ? undefined : candidates.splice(index, 1)[0];
}

function buildIdentityKey({ buildingId, unitId, date, title, cost }: EventIdentity): string {
  return JSON.stringify([buildingId, unitId, date, title, cost]);
}

function buildScopes({ buildings, units, equipment }: NamedEntities): Map<string, BuildingScope> {
  const unitsByBuilding = groupByKey(units, ({ buildingId }) => buildingId);
  const equipmentByBuilding = groupByKey(equipment, ({ buildingId }) => buildingId);
  return new Map(
    buildings.map((building) => [
      building.id,
      {
        building,
        findUnits: createUnitLookup(unitsByBuilding.get(building.id) ?? []),
        findEquipment: createNameLookup(equipmentByBuilding.get(building.id) ?? [], ({ name }) => name),
      },
    ]),
  );
}

function resolveRow(
  row: EventCsvRow,
  { building, findUnits, findEquipment }: BuildingScope,
  today: IsoDate,
): PlannedEvent {
  const unit = getUniqueMatch(findUnits(row.unitLabel));
  const unitId = unit?.id ?? null;
  // Equipment names repeat across units, such as one "Water heater" in each.
  const candidates = findEquipment(row.equipmentName);
  const equipment =
    getUniqueMatch(candidates) ?? getUniqueMatch(candidates.filter((item) => item.unitId === unitId));
  const input = { ...row, buildingId: building.id, unitId, equipmentId: equipment?.id ?? null };

  const categoryLabel = row.costCategory && COST_CATEGORY_METADATA[row.costCategory].label;
  const notes = appendToNotes(row.notes, [
    { label: 'Unit', value: unit ? null : row.unitLabel },
    { label: 'Equipment', value: equipment ? null : row.equipmentName },
    { label: 'Replacement', value: row.isReplacement && !canBeReplacement(input) ? 'Yes' : null },
    { label: 'Category', value: row.cost === null ? categoryLabel : null },
  ]);
  return {
    rowNumber: row.rowNumber,
    event: validateEvent({ ...input, notes }, null, today),
    buildingName: building.name,
    unitLabel: unit?.label ?? null,
  };
}

function buildRowError(row: EventCsvRow, field: string, message: string): CsvRowError {
  const valueByField: Record<string, unknown> = row;
  return {
    code: 'invalidRow',
    rowNumber: row.rowNumber,
    column: getFieldLabel(CSV_FORMATS.events, field),
    value: String(valueByField[field] ?? ''),
    message,
  };
}
