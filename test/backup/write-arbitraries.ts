import * as fc from 'fast-check';

import type { Repository } from '@/lib/repositories/repository';
import { addMonthsToDate } from '@/lib/utils/dates';
import type { NotebookData } from '@/types/notebook';

import {
  buildBuilding,
  buildEquipment,
  buildEvent,
  buildScenario,
  buildTenancy,
  buildUnit,
} from '../builders';

const textArbitrary = fc.string({
  unit: fc.constantFrom('a', '1', '𠮷', '鍵', '\n', '\r\n', '"', "'", '\\', '\ufffd', '\u2028'),
  minLength: 2,
  maxLength: 6,
});
const moneyArbitrary = fc.constantFrom(0, 1, 60_000, 62_000, 100_000_000_000);
// Few distinct dates make overlaps and same-day changes frequent.
const dateArbitrary = fc.noBias(fc.nat(23)).map((monthCount) => addMonthsToDate('2025-01-01', monthCount));

/** The values from which any one write builds its input. */
const valuesArbitrary = fc.record({
  rowIndex: fc.nat(20),
  text: textArbitrary,
  optionalText: fc.option(textArbitrary, { freq: 3 }),
  money: moneyArbitrary,
  optionalMoney: fc.constantFrom(null, 0, 18_000),
  decimal: fc.constantFrom(0, 0.1, 25.55),
  date: dateArbitrary,
  optionalDate: fc.option(dateArbitrary, { freq: 3 }),
  type: fc.constantFrom('repair', 'inspection', 'contact'),
  status: fc.constantFrom('done', 'open'),
  hasReferences: fc.boolean(),
});

/** Returns the target rows and the inputs of a write. A missing row has the id `missing`. */
function buildArguments(data: NotebookData, values) {
  const {
    rowIndex,
    text,
    optionalText: notes,
    money,
    optionalMoney,
    decimal,
    date,
    optionalDate,
    type,
    status,
  } = values;
  const selectId = (rows) => rows[rowIndex % rows.length]?.id ?? 'missing';
  const buildingId = selectId(data.buildings);
  const selectReference = (rows) =>
    values.hasReferences ? (rows.find((row) => row.buildingId === buildingId)?.id ?? null) : null;
  const references = { unitId: selectReference(data.units), equipmentId: selectReference(data.equipment) };
  return {
    buildingId,
    unitId: selectId(data.units),
    tenancyId: selectId(data.tenancies),
    rentChangeId: selectId(data.rentChanges),
    equipmentId: selectId(data.equipment),
    eventId: selectId(data.events.filter(({ linkedId }) => linkedId === null)),
    scenarioId: selectId(data.scenarios),
    completion: { date, cost: optionalMoney },
    building: buildBuilding({ name: text, notes, purchasePrice: optionalMoney, purchaseDate: optionalDate }),
    unit: buildUnit({ label: text, layout: notes, standardRent: money, areaM2: decimal }),
    units: [buildUnit({ label: text, standardRent: money })],
    moveIn: {
      ...buildTenancy({ startDate: date, endDate: optionalDate, rent: money, tenantName: text }),
      notes,
    },
    moveOut: { endDate: date, moveOutReason: notes },
    moveOutOptions: { shouldDeleteLaterRentChanges: true },
    rentChange: { effectiveDate: date, newRent: money },
    equipment: buildEquipment({
      unitId: references.unitId,
      name: text,
      manualInspectedDate: optionalDate,
      replacementCost: optionalMoney,
    }),
    event: buildEvent({
      ...references,
      buildingId,
      type,
      status,
      date,
      title: text,
      notes,
      cost: optionalMoney,
      isReplacement: true,
    }),
    scenario: buildScenario({ name: text, price: money, interestPct: decimal }),
    preferences: { currency: 'EUR', dueSoonDays: rowIndex, theme: 'dark' },
  };
}

const ARGUMENT_NAMES_BY_METHOD = {
  createBuilding: ['building'],
  updateBuilding: ['buildingId', 'building'],
  deleteBuilding: ['buildingId'],
  createUnits: ['buildingId', 'units'],
  updateUnit: ['unitId', 'unit'],
  deleteUnit: ['unitId'],
  recordMoveIn: ['unitId', 'moveIn'],
  updateMoveIn: ['tenancyId', 'moveIn', 'moveOutOptions'],
  recordMoveOut: ['tenancyId', 'moveOut', 'moveOutOptions'],
  deleteMoveOut: ['tenancyId'],
  deleteTenancy: ['tenancyId'],
  recordRentChange: ['tenancyId', 'rentChange'],
  updateRentChange: ['rentChangeId', 'rentChange'],
  deleteRentChange: ['rentChangeId'],
  createEquipment: ['buildingId', 'equipment'],
  updateEquipment: ['equipmentId', 'equipment'],
  deleteEquipment: ['equipmentId'],
  createEvent: ['event'],
  updateEvent: ['eventId', 'event'],
  markEventDone: ['eventId', 'completion'],
  deleteEvent: ['eventId'],
  createScenario: ['buildingId', 'scenario'],
  updateScenario: ['scenarioId', 'scenario'],
  deleteScenario: ['scenarioId'],
  updatePreferences: ['preferences'],
};

// Deletes are less frequent than other writes, so that a notebook grows.
const methodArbitrary = fc.oneof(
  ...Object.keys(ARGUMENT_NAMES_BY_METHOD).map((method) => ({
    arbitrary: fc.constant(method),
    weight: method.startsWith('delete') ? 1 : 4,
  })),
);

export const writeArbitrary = fc.record({ method: methodArbitrary, values: valuesArbitrary });

/** Applies a generated write. One that violates a rule is skipped; any other error propagates. */
export async function applyWrite(repository: Repository, { method, values }) {
  const argumentsByName = buildArguments(await repository.getSnapshot(), values);
  try {
    await repository[method](...ARGUMENT_NAMES_BY_METHOD[method].map((name) => argumentsByName[name]));
  } catch (error) {
    if (error.name !== 'RuleViolationError') throw error;
  }
}
