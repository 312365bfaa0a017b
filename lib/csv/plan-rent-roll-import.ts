import { RuleViolationError } from '@/lib/domain/rule-violation';
import { buildLinkedEvents } from '@/lib/domain/tenancy-events';
import { assertValidUnitSet } from '@/lib/domain/unit-rules';
import type { Building } from '@/types/building';
import type { CsvRowError, RentRollCsvRow } from '@/types/csv';
import type { ImportPlan } from '@/types/csv-import';
import type { NotebookData } from '@/types/notebook';
import type { Unit, UnitInput } from '@/types/unit';

import { createUnitLookup, normalizeName, normalizeUnitName } from './name-lookup';

export function planRentRollImport(
  rows: readonly RentRollCsvRow[],
  building: Building,
  storedUnits: readonly Unit[],
): ImportPlan<RentRollCsvRow> {
  const findStoredUnits = createUnitLookup(storedUnits);
  // A file of one building is imported under any name, since the user has chosen its destination.
  const buildingNames = new Set(rows.flatMap(({ buildingName }) => buildingName ?? []).map(normalizeName));
  const rowNumberByLabel = new Map<string, number>();
  const newRows: RentRollCsvRow[] = [];
  const duplicateRows: RentRollCsvRow[] = [];
  const errors: CsvRowError[] = [];

  for (const row of rows) {
    const { rowNumber, unit } = row;
    const buildingName = row.buildingName ?? '';
    const earlierRowNumber = rowNumberByLabel.get(normalizeUnitName(unit.label));
    if (buildingNames.size > 1 && normalizeName(buildingName) !== normalizeName(building.name)) {
      const message = `This file lists several buildings. Only the rows of ${building.name} are imported here.`;
      errors.push({ code: 'invalidRow', rowNumber, column: 'Building', value: buildingName, message });
    } else if (earlierRowNumber !== undefined) {
      const message = `Row ${earlierRowNumber} has the same unit. Keep one row for each unit.`;
      errors.push({ code: 'invalidRow', rowNumber, column: 'Unit', value: unit.label, message });
    } else {
      rowNumberByLabel.set(normalizeUnitName(unit.label), rowNumber);
      (findStoredUnits(unit.label).length > 0 ? duplicateRows : newRows).push(row);
    }
  }
  const violation = findUnitSetViolation([...storedUnits, ...newRows.map(({ unit }) => unit)]);
  return { newRows, duplicateRows, errors, buildingAssignments: [], violation };
}

type RentRollEntities = Pick<NotebookData, 'units' | 'tenancies' | 'events'>;

/** Returns the entities that the unit and move-in forms would store for `rows`. */
export function buildRentRollEntities(
  rows: readonly RentRollCsvRow[],
  buildingId: string,
  createId: () => string,
): RentRollEntities {
  const entities: RentRollEntities = { units: [], tenancies: [], events: [] };
  for (const { unit, moveIn } of rows) {
    const unitId = createId();
    entities.units.push({ ...unit, id: unitId, buildingId });
    if (moveIn === null) continue;
    const { notes: moveInNotes, ...terms } = moveIn;
    const tenancy = { ...terms, id: createId(), unitId };
    entities.tenancies.push(tenancy);
    entities.events.push(
      ...buildLinkedEvents({ tenancy, rentChanges: [], buildingId, moveInNotes }, [], createId),
    );
  }
  return entities;
}

function findUnitSetViolation(units: readonly UnitInput[]): RuleViolationError | null {
  try {
    assertValidUnitSet(units);
    return null;
  } catch (error) {
    if (error instanceof RuleViolationError) return error;
    throw error;
  }
}
