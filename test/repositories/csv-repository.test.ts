import type { EventImportRequest, RentRollImportRequest } from '@/types/csv-import';

import { buildBuilding, buildEquipment, buildEvent, buildUnit } from '../builders';
import { parseEvents, parseRentRoll } from '../csv/csv-text';
import { createInMemoryRepository } from '../in-memory-repository';
import { SECOND_BUILDING, VACANT_NOTEBOOK } from '../notebooks';

const TWO_BUILDINGS = { buildings: [buildBuilding(), SECOND_BUILDING] };

function buildEventRequest(text: string): EventImportRequest {
  return { kind: 'events', rows: parseEvents(text).rows, defaultBuildingId: 'building-1' };
}

function buildRentRollRequest(text: string): RentRollImportRequest {
  return { kind: 'rentRoll', rows: parseRentRoll(text).rows, buildingId: 'building-1' };
}

describe('importing records', () => {
  test('each stored event cancels one identical row', async () => {
    const events = [buildEvent({ date: '2026-04-01', title: 'Pump' })];
    const { repository } = await createInMemoryRepository({ ...VACANT_NOTEBOOK, events });

    expect(
      await repository.importCsvRows(buildEventRequest('Date,Title\n2026-04-01,Pump\n2026-04-01,Pump')),
    ).toBe(1);
  });

  test.each([
    ['Cost', '0'],
    ['Unit', '101'],
    ['Building', 'Sakura Heights'],
  ])('a row with another %s is not a duplicate', async (column, value) => {
    const events = [buildEvent({ date: '2026-04-01', title: 'Pump' })];
    const { repository } = await createInMemoryRepository({ ...VACANT_NOTEBOOK, ...TWO_BUILDINGS, events });

    expect(
      await repository.importCsvRows(buildEventRequest(`Date,Title,${column}\n2026-04-01,Pump,${value}`)),
    ).toBe(1);
  });

  test('a row that was imported before its unit existed is a duplicate', async () => {
    const { repository } = await createInMemoryRepository({ buildings: [buildBuilding()] });
    const request = buildEventRequest('Date,Title,Unit\n2026-04-01,Tap,101号室');
    await repository.importCsvRows(request);
    await repository.createUnits('building-1', [buildUnit()]);

    expect(await repository.importCsvRows(request)).toBe(0);
  });

  test('two concurrent imports of one file add its rows once', async () => {
    const { repository } = await createInMemoryRepository(VACANT_NOTEBOOK);
    const request = buildEventRequest('Date,Title\n2026-04-01,Pump');

    expect(await Promise.all([repository.importCsvRows(request), repository.importCsvRows(request)])).toEqual(
      [1, 0],
    );
  });

  test('a failure in the second batch rolls back the first', async () => {
    const { repository, driver } = await createInMemoryRepository(VACANT_NOTEBOOK);
    const { runStatement } = driver;
    jest
      .spyOn(driver, 'runStatement')
      .mockImplementationOnce(runStatement)
      .mockRejectedValueOnce(new Error('disk full'));
    const request = buildEventRequest(`Date,Title\n${'2026-04-01,Pump\n'.repeat(500)}2026-04-01,Last`);

    await expect(repository.importCsvRows(request)).rejects.toThrow('disk full');

    expect(await repository.listEvents({}, 1)).toEqual([]);
  });

  test.each([
    ['Unit', '１０１号室', { unitId: 'unit-1', notes: null }],
    ['Unit', '共用部', { unitId: null, notes: 'Unit: 共用部' }],
    ['Equipment', 'Boiler', { equipmentId: null, notes: 'Equipment: Boiler' }],
    ['Replacement', 'Yes', { isReplacement: false, notes: 'Replacement: Yes' }],
    ['Category', 'Taxes', { costCategory: null, notes: 'Category: Taxes' }],
    ['Building', 'sakura heights', { buildingId: 'building-2' }],
  ])('stores the %s %j as %j', async (column, value, expected) => {
    const { repository } = await createInMemoryRepository({ ...VACANT_NOTEBOOK, ...TWO_BUILDINGS });

    await repository.importCsvRows(buildEventRequest(`Date,Title,${column}\n2026-04-01,Pump,${value}`));

    expect(await repository.listEvents({}, 1)).toMatchObject([expected]);
  });

  test('the unit selects between equipment of one name', async () => {
    const equipment = [
      buildEquipment({ unitId: 'unit-1' }),
      buildEquipment({ id: 'equipment-2', unitId: 'unit-2' }),
    ];
    const { repository } = await createInMemoryRepository({ ...VACANT_NOTEBOOK, equipment });

    await repository.importCsvRows(
      buildEventRequest('Date,Title,Unit,Equipment\n2026-04-01,Leak,102,Water pump'),
    );

    expect(await repository.listEvents({}, 1)).toMatchObject([{ equipmentId: 'equipment-2' }]);
  });

  test('sets lastInspectedDate to the latest imported inspection', async () => {
    const { repository, driver } = await createInMemoryRepository({
      ...VACANT_NOTEBOOK,
      equipment: [buildEquipment()],
    });

    await repository.importCsvRows(
      buildEventRequest(
        'Date,Title,Type,Equipment\n2026-04-01,Check,Inspection,Water pump\n2019-05-10,Check,Inspection,Water pump',
      ),
    );

    expect(await driver.selectRows('SELECT lastInspectedDate FROM equipment')).toEqual([
      { lastInspectedDate: '2026-04-01' },
    ]);
  });

  test('reports a done inspection in the future', async () => {
    const { repository } = await createInMemoryRepository(VACANT_NOTEBOOK);

    const { errors } = await repository.planCsvImport(
      buildEventRequest('Date,Title,Type\n2027-06-01,Check,Inspection'),
    );

    expect(errors).toMatchObject([{ rowNumber: 2, column: 'Date', value: '2027-06-01' }]);
  });

  test.each([
    ['an unknown building', 'Oak House', /None of your buildings/],
    ['a name that two buildings have', 'Maple Court', /Several of your buildings/],
    ['an empty building cell below another building', '', /names no building/],
  ])('reports %s', async (_cause, value, messagePattern) => {
    const buildings = [...TWO_BUILDINGS.buildings, buildBuilding({ id: 'building-3' })];
    const { repository } = await createInMemoryRepository({ buildings });

    const { errors } = await repository.planCsvImport(
      buildEventRequest(`Date,Title,Building\n2026-04-01,Keys,Sakura Heights\n2026-04-01,Pump,${value}`),
    );

    expect(errors).toMatchObject([{ rowNumber: 3, value, message: expect.stringMatching(messagePattern) }]);
  });
});

describe('importing a rent roll', () => {
  test('creates the move-in event of a tenancy', async () => {
    const { repository } = await createInMemoryRepository(VACANT_NOTEBOOK);

    await repository.importCsvRows(
      buildRentRollRequest('Unit,Rent,Tenant,Move-in\n201,60000,Aoba,2024-04-01'),
    );

    expect(await repository.listEvents({}, 10)).toMatchObject([
      {
        type: 'move_in',
        date: '2024-04-01',
        unitLabel: '201',
        counterpart: 'Aoba',
        linkedId: expect.any(String),
      },
    ]);
  });

  test('a row whose unit exists is a duplicate', async () => {
    const { repository } = await createInMemoryRepository(VACANT_NOTEBOOK);

    expect(
      await repository.importCsvRows(buildRentRollRequest('Unit,Rent\n１０１,70000\n102号室,70000')),
    ).toBe(0);
  });

  test.each([
    ['a repeated unit', 'Unit,Rent\n201,60000\n２０１,61000', 'Unit'],
    [
      'a row of another building',
      'Building,Unit,Rent\nMaple Court,201,60000\nOak House,202,60000',
      'Building',
    ],
  ])('reports %s', async (_cause, text, column) => {
    const { repository } = await createInMemoryRepository(VACANT_NOTEBOOK);

    expect((await repository.planCsvImport(buildRentRollRequest(text))).errors).toMatchObject([
      { rowNumber: 3, column },
    ]);
  });

  test('rejects 3 units for a building of 498', async () => {
    const units = Array.from({ length: 498 }, (_value, index) =>
      buildUnit({ id: `unit-${index}`, label: `${index}` }),
    );
    const { repository } = await createInMemoryRepository({ ...VACANT_NOTEBOOK, units });

    await expect(
      repository.importCsvRows(buildRentRollRequest('Unit,Rent\nA,1\nB,1\nC,1')),
    ).rejects.toMatchObject({ rule: 'maxUnitsPerBuilding' });
  });
});
