import { buildEventTable, buildRentRollTable } from '@/lib/csv/export-tables';
import { writeCsv } from '@/lib/csv/write-csv';
import type { BuildingEvent } from '@/types/event';
import type { NotebookData } from '@/types/notebook';

import {
  buildBuilding,
  buildEquipment,
  buildEvent,
  buildRentChange,
  buildTenancy,
  buildUnit,
} from '../builders';
import { createInMemoryRepository } from '../in-memory-repository';
import { OCCUPIED_NOTEBOOK, VACANT_NOTEBOOK } from '../notebooks';
import { parseEvents, parseRentRoll, TODAY } from './csv-text';

const NOTEBOOK = { ...VACANT_NOTEBOOK, equipment: [buildEquipment()] };

async function exportEvents(data: Partial<NotebookData>) {
  const { repository } = await createInMemoryRepository(data);
  return writeCsv(await buildEventTable((limit, cursor) => repository.listEvents({}, limit, cursor))).join(
    '',
  );
}

/** Exports `events`, imports the file into a notebook without events, and lists the result. */
async function roundTripEvents(events: BuildingEvent[]) {
  const { rows } = parseEvents(await exportEvents({ ...NOTEBOOK, events }));
  const { repository } = await createInMemoryRepository(NOTEBOOK);
  await repository.importCsvRows({ kind: 'events', rows });
  return repository.listEvents({}, 10);
}

/** Exports the rent roll of `data`, imports the file into an empty building, and lists its units. */
async function roundTripRentRoll(data: Partial<NotebookData>) {
  const buildings = [buildBuilding()];
  const source = await createInMemoryRepository({ buildings, ...data });
  const overview = await source.repository.getBuildingOverview('building-1', TODAY);
  const { rows } = parseRentRoll(writeCsv(overview ? buildRentRollTable(overview) : []).join(''));
  const { repository } = await createInMemoryRepository({ buildings });
  await repository.importCsvRows({ kind: 'rentRoll', rows, buildingId: 'building-1' });
  return (await repository.getBuildingOverview('building-1', TODAY))?.units;
}

describe('records', () => {
  test.each<Partial<BuildingEvent>>([
    { type: 'contact', status: 'open', unitId: 'unit-2', counterpart: 'Pine, Inc.' },
    { type: 'other', cost: 128_000, costCategory: 'taxes' },
    { equipmentId: 'equipment-1', isReplacement: true, notes: null },
    { notes: '- 3/4" valve\n- 配管' },
    { cost: 0 },
    { cost: null },
    { cost: 500, counterpart: '007' },
    { title: '=1+1' },
    { title: "'=1+1" },
    { title: "'90s boiler" },
    { title: 'Total' },
  ])('%j imports again unchanged', async (values) => {
    expect(await roundTripEvents([buildEvent(values)])).toMatchObject([values]);
  });

  test('same-day records keep their order', async () => {
    const events = ['B', 'C', 'A'].map((title) => buildEvent({ id: title, title }));

    expect((await roundTripEvents(events)).map(({ title }) => title)).toEqual(['A', 'C', 'B']);
  });

  test('an exported move-in is reported on import', async () => {
    expect(parseEvents(await exportEvents(OCCUPIED_NOTEBOOK)).errors).toMatchObject([
      { column: 'Type', value: 'Move-in' },
    ]);
  });

  test('an export includes the records after its first page', async () => {
    const events = Array.from({ length: 2001 }, (_value, index) => buildEvent({ id: `event-${index}` }));

    expect((await exportEvents({ ...NOTEBOOK, events })).match(/Pump pressure switch/g)).toHaveLength(2001);
  });
});

describe('rent roll', () => {
  test('a vacant unit keeps its standard rent', async () => {
    const unit = { label: '101', layout: '1K', areaM2: 25.5, standardRent: 61_000 };

    expect(await roundTripRentRoll({ units: [buildUnit(unit)] })).toMatchObject([
      { ...unit, status: 'vacant' },
    ]);
  });

  test('a tenancy keeps its terms', async () => {
    const terms = {
      startDate: '2025-04-01',
      endDate: '2027-02-28',
      rent: 58_000,
      commonFee: 3000,
      deposit: 116_000,
      tenantName: '青葉商店',
    };

    const units = await roundTripRentRoll({ units: [buildUnit()], tenancies: [buildTenancy(terms)] });

    expect(units).toMatchObject([{ standardRent: 60_000, currentTenancy: terms }]);
  });

  test("the rent is today's and not a scheduled one", async () => {
    const units = await roundTripRentRoll({
      units: [buildUnit()],
      tenancies: [buildTenancy({ rent: 62_000 })],
      rentChanges: [buildRentChange({ effectiveDate: '2027-04-01' })],
    });

    expect(units).toMatchObject([{ currentRent: 60_000 }]);
  });
});
