import type { SqlDriver } from '@/lib/database/sql-driver';
import type { Repository } from '@/lib/repositories/repository';

import { buildBackup, buildEvents } from '../backup/backup-builders';
import {
  buildBuilding,
  buildEquipment,
  buildEvent,
  buildRentChange,
  buildScenario,
  buildTenancy,
  buildUnit,
} from '../builders';
import { createInMemoryRepository } from '../in-memory-repository';
import { OCCUPIED_NOTEBOOK } from '../notebooks';

const INSPECTION = buildEvent({ type: 'inspection', equipmentId: 'equipment-1', status: 'open' });
const MOVE_IN = { ...buildTenancy({ startDate: '2025-04-15' }), notes: 'Two keys' };
const CSV_ROW = { rowNumber: 2, buildingName: 'Maple Court' };

const NOTEBOOK = {
  ...OCCUPIED_NOTEBOOK,
  tenancies: [buildTenancy({ endDate: '2027-03-31', rent: 62_000 })],
  rentChanges: [buildRentChange()],
  equipment: [buildEquipment({ unitId: 'unit-1' })],
  events: [...OCCUPIED_NOTEBOOK.events, INSPECTION],
  scenarios: [buildScenario()],
};

/** Arguments with which each write method changes `NOTEBOOK`. */
const WRITE_CASES: { [Method in keyof Repository]?: Parameters<Repository[Method]> } = {
  createBuilding: [buildBuilding()],
  updateBuilding: ['building-1', buildBuilding({ name: 'Sakura Heights' })],
  deleteBuilding: ['building-1'],
  createUnits: ['building-1', [buildUnit({ label: '201' }), buildUnit({ label: '202' })]],
  updateUnit: ['unit-1', buildUnit({ label: '201' })],
  deleteUnit: ['unit-1'],
  recordMoveIn: ['unit-2', MOVE_IN],
  updateMoveIn: ['tenancy-1', MOVE_IN],
  recordMoveOut: [
    'tenancy-1',
    { endDate: '2026-03-31', moveOutReason: null },
    { shouldDeleteLaterRentChanges: true },
  ],
  deleteMoveOut: ['tenancy-1'],
  deleteTenancy: ['tenancy-1'],
  recordRentChange: ['tenancy-1', { effectiveDate: '2026-04-01', newRent: 63_000 }],
  updateRentChange: ['rent-change-1', { effectiveDate: '2026-05-01', newRent: 63_000 }],
  deleteRentChange: ['rent-change-1'],
  createEquipment: ['building-1', buildEquipment({ manualInspectedDate: '2025-11-08' })],
  updateEquipment: ['equipment-1', buildEquipment({ manualInspectedDate: '2025-11-08' })],
  deleteEquipment: ['equipment-1'],
  createEvent: [{ ...INSPECTION, status: 'done' }],
  updateEvent: ['event-1', buildEvent()],
  markEventDone: ['event-1', { date: '2027-01-08', cost: null }],
  deleteEvent: ['event-1'],
  createScenario: ['building-1', buildScenario()],
  updateScenario: ['scenario-1', buildScenario({ termYears: 30 })],
  deleteScenario: ['scenario-1'],
  updatePreferences: [{ currency: 'USD' }],
  recordExport: [],
  replaceAllData: [buildBackup({ buildings: [buildBuilding()], events: buildEvents(501) })],
  eraseAllData: [],
  importCsvRows: [
    { kind: 'events', rows: [{ ...CSV_ROW, ...INSPECTION, unitLabel: '101', equipmentName: 'Water pump' }] },
  ],
};

const RENT_ROLL_IMPORT_CASE: [string, Parameters<Repository['importCsvRows']>] = [
  'importCsvRows',
  [
    {
      kind: 'rentRoll',
      buildingId: 'building-1',
      rows: [{ ...CSV_ROW, unit: buildUnit({ label: '201' }), moveIn: MOVE_IN }],
    },
  ],
];

// compactDatabase changes no row.
const READ_METHOD_PATTERN = /^((get|list|count|plan)[A-Z]|compactDatabase$)/;

/** Makes the statement with the 1-based `failingIndex` reject, and returns a count of statements. */
function interceptStatements(driver: SqlDriver, failingIndex?: number) {
  const counter = { statementCount: 0 };
  for (const method of ['executeScript', 'runStatement', 'selectRows']) {
    const executeStatement = driver[method];
    driver[method] = async (...statement) => {
      counter.statementCount += 1;
      if (counter.statementCount === failingIndex) throw new Error('injected fault');
      return executeStatement(...statement);
    };
  }
  return counter;
}

async function dumpTables(driver: SqlDriver) {
  const tables = await driver.selectRows<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  return Promise.all(tables.map(({ name }) => driver.selectRows(`SELECT * FROM ${name}`)));
}

async function countStatements(method: string, methodArguments: unknown[]) {
  const { repository, driver } = await createInMemoryRepository(NOTEBOOK);
  const counter = interceptStatements(driver);
  await repository[method](...methodArguments);
  return counter.statementCount;
}

test('every repository method that is not a read has a write case', async () => {
  const { repository } = await createInMemoryRepository();

  const writeMethods = Object.keys(repository).filter((method) => !READ_METHOD_PATTERN.test(method));

  expect(Object.keys(WRITE_CASES).sort()).toEqual(writeMethods.sort());
});

test.each([...Object.entries(WRITE_CASES), RENT_ROLL_IMPORT_CASE])(
  '%s changes nothing when any one statement fails, and succeeds on retry (case %#)',
  async (method, methodArguments) => {
    const statementCount = await countStatements(method, methodArguments);
    expect(statementCount).toBeGreaterThanOrEqual(3);

    for (let failingIndex = 1; failingIndex <= statementCount; failingIndex += 1) {
      const { repository, driver } = await createInMemoryRepository(NOTEBOOK);
      const initialTables = await dumpTables(driver);
      interceptStatements(driver, failingIndex);

      await expect(repository[method](...methodArguments)).rejects.toThrow('injected fault');
      expect(await dumpTables(driver)).toEqual(initialTables);

      await repository[method](...methodArguments);
      expect(await dumpTables(driver)).not.toEqual(initialTables);
      await driver.closeConnection();
    }
  },
);
