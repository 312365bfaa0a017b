import { buildBuilding, buildEquipment, buildEvent, buildUnit } from '../builders';
import { createInMemoryRepository } from '../in-memory-repository';
import { OVERDUE_PUMP, SECOND_BUILDING } from '../notebooks';

const buildInspection = (overrides = {}) =>
  buildEvent({ type: 'inspection', equipmentId: 'equipment-1', date: '2027-01-08', ...overrides });

async function createFixture(equipment = [OVERDUE_PUMP]) {
  const { repository } = await createInMemoryRepository({
    buildings: [buildBuilding(), SECOND_BUILDING],
    units: [buildUnit()],
    equipment,
  });
  const listItems = async () =>
    (await repository.getBuildingEquipment('building-1', { today: '2027-01-08', dueSoonDays: 60 })).items;
  const getPump = async () => (await listItems()).find(({ id }) => id === 'equipment-1');
  return { repository, listItems, getPump };
}

describe('lastInspectedDate', () => {
  test('a done inspection sets it', async () => {
    const { repository, getPump } = await createFixture();

    await repository.createEvent(buildInspection());

    expect(await getPump()).toMatchObject({ lastInspectedDate: '2027-01-08', status: 'ok' });
  });

  test.each([
    ['an earlier inspection', { date: '2019-05-10' }],
    ['an open inspection', { status: 'open', date: '2027-06-01' }],
    ['a repair', { type: 'repair' }],
  ])('%s does not change it', async (_description, fields) => {
    const { repository, getPump } = await createFixture();

    await repository.createEvent(buildInspection(fields));

    expect(await getPump()).toMatchObject({ lastInspectedDate: '2025-11-08', status: 'overdue' });
  });

  test('deleting the inspection restores manualInspectedDate', async () => {
    const { repository, getPump } = await createFixture();
    const { id } = await repository.createEvent(buildInspection());

    await repository.deleteEvent(id);

    expect((await getPump()).lastInspectedDate).toBe('2025-11-08');
  });

  test('moving the inspection to another item updates both items', async () => {
    const { repository, listItems } = await createFixture([
      OVERDUE_PUMP,
      buildEquipment({ id: 'equipment-2' }),
    ]);
    const { id } = await repository.createEvent(buildInspection());

    await repository.updateEvent(id, buildInspection({ equipmentId: 'equipment-2' }));

    expect((await listItems()).map(({ lastInspectedDate }) => lastInspectedDate)).toEqual([
      '2025-11-08',
      '2027-01-08',
    ]);
  });

  test('marking a planned inspection done sets it to the confirmed date', async () => {
    const { repository, getPump } = await createFixture();
    const { id } = await repository.createEvent(buildInspection({ status: 'open', date: '2027-06-01' }));

    await repository.markEventDone(id, { date: '2027-01-08', cost: null });

    expect(await getPump()).toMatchObject({ lastInspectedDate: '2027-01-08', status: 'ok' });
  });

  test.each([
    [null, '2026-06-01'],
    ['2027-01-08', '2027-01-08'],
  ])(
    'editing manualInspectedDate to %p after an inspection on 2026-06-01 gives %s',
    async (manualInspectedDate, expected) => {
      const { repository, getPump } = await createFixture();
      await repository.createEvent(buildInspection({ date: '2026-06-01' }));

      await repository.updateEquipment('equipment-1', { ...OVERDUE_PUMP, manualInspectedDate });

      expect((await getPump()).lastInspectedDate).toBe(expected);
    },
  );
});

test.each([
  [{ isReplacement: true, status: 'done' }, 'ok'],
  [{ isReplacement: true, status: 'open' }, 'overdue'],
  [{ isReplacement: false, status: 'done' }, 'overdue'],
])('a repair with %j leaves an item past its life %s', async (fields, expectedStatus) => {
  const { repository, getPump } = await createFixture([
    { ...OVERDUE_PUMP, installedDate: '2012-01-01', expectedLifeYears: 10 },
  ]);

  await repository.createEvent(buildEvent({ equipmentId: 'equipment-1', ...fields }));

  expect((await getPump()).status).toBe(expectedStatus);
});

test.each([
  ['building-1', { manualInspectedDate: '2027-01-09' }, 'futureMaintenanceIsOpen'],
  ['building-1', { installedDate: '2028-01-09' }, 'maxEntryDate'],
  ['building-2', { unitId: 'unit-1' }, 'sameBuilding'],
])('createEquipment in %s rejects %j', async (buildingId, fields, rule) => {
  const { repository } = await createFixture([]);

  await expect(repository.createEquipment(buildingId, buildEquipment(fields))).rejects.toMatchObject({
    rule,
  });
});

test('deleteEquipment keeps its events', async () => {
  const { repository } = await createFixture();
  const { id } = await repository.createEvent(buildInspection());

  await repository.deleteEquipment('equipment-1');

  expect(await repository.getEvent(id)).toMatchObject({ type: 'inspection', equipmentId: null });
});

test('items are listed in descending order of severity', async () => {
  const { listItems } = await createFixture([
    buildEquipment({ id: 'a', name: 'A', installedDate: '2026-01-01' }),
    buildEquipment({ id: 'b', name: 'B' }),
    buildEquipment({ id: 'c', name: 'C', installedDate: '2026-02-01', inspectionCycleMonths: 12 }),
    OVERDUE_PUMP,
  ]);

  expect((await listItems()).map(({ status }) => status)).toEqual(['overdue', 'due_soon', 'unknown', 'ok']);
});

describe.each([
  ['inspectionCycleMonths', 600],
  ['expectedLifeYears', 100],
])('%s', (field, max) => {
  test.each([1, max])('accepts %i', async (value) => {
    const { repository, listItems } = await createFixture([]);

    await repository.createEquipment('building-1', buildEquipment({ [field]: value }));

    expect(await listItems()).toMatchObject([{ [field]: value }]);
  });

  test.each([0, max + 1])('rejects %i', async (value) => {
    const { repository } = await createFixture([]);

    await expect(
      repository.createEquipment('building-1', buildEquipment({ [field]: value })),
    ).rejects.toMatchObject({ field });
  });
});
