import { buildEquipment, buildEvent, buildUnit } from '../builders';
import { createInMemoryRepository } from '../in-memory-repository';
import { SECOND_BUILDING, VACANT_NOTEBOOK } from '../notebooks';
import { createTenancyFixture } from './tenancy-fixture';

const buildUnits = (labels) => labels.map((label) => buildUnit({ id: `unit-${label}`, label }));
const listLabels = async (repository, buildingId = 'building-1') =>
  (await repository.listUnits(buildingId)).map(({ label }) => label);

test('listUnits sorts labels in natural order', async () => {
  const { repository } = await createInMemoryRepository({
    ...VACANT_NOTEBOOK,
    units: buildUnits(['1001', '201', '101']),
  });

  expect(await listLabels(repository)).toEqual(['101', '201', '1001']);
});

test('createUnits rejects a label that equals another after NFKC', async () => {
  const { repository } = await createInMemoryRepository(VACANT_NOTEBOOK);

  await expect(repository.createUnits('building-1', buildUnits(['１０１']))).rejects.toMatchObject({
    rule: 'uniqueUnitLabel',
  });
});

test('createUnits accepts a label that another building has', async () => {
  const { repository } = await createInMemoryRepository({
    ...VACANT_NOTEBOOK,
    buildings: [...VACANT_NOTEBOOK.buildings, SECOND_BUILDING],
  });

  await repository.createUnits('building-2', buildUnits(['101']));

  expect(await listLabels(repository, 'building-2')).toEqual(['101']);
});

test("updateUnit rejects another unit's label", async () => {
  const { repository } = await createInMemoryRepository(VACANT_NOTEBOOK);

  await expect(repository.updateUnit('unit-1', buildUnit({ label: '102' }))).rejects.toMatchObject({
    rule: 'uniqueUnitLabel',
  });
});

describe('a building with 498 units', () => {
  const notebook = {
    ...VACANT_NOTEBOOK,
    units: buildUnits(Array.from({ length: 498 }, (_unit, index) => String(index))),
  };

  test('accepts two more', async () => {
    const { repository } = await createInMemoryRepository(notebook);

    await repository.createUnits('building-1', buildUnits(['A', 'B']));

    expect(await listLabels(repository)).toHaveLength(500);
  });

  test('rejects a batch of three as a whole', async () => {
    const { repository } = await createInMemoryRepository(notebook);

    await expect(repository.createUnits('building-1', buildUnits(['A', 'B', 'C']))).rejects.toMatchObject({
      rule: 'maxUnitsPerBuilding',
    });
    expect(await listLabels(repository)).toHaveLength(498);
  });
});

describe('deleteUnit', () => {
  async function deleteUnitWithHistory() {
    const fixture = await createTenancyFixture({ endDate: '2026-11-30' });
    await fixture.repository.createEvent(buildEvent({ unitId: 'unit-1' }));
    await fixture.repository.createEquipment('building-1', buildEquipment({ unitId: 'unit-1' }));
    await fixture.repository.deleteUnit('unit-1');
    return fixture;
  }

  test('deletes its tenancies', async () => {
    const { driver } = await deleteUnitWithHistory();

    expect(await driver.selectRows('SELECT id FROM tenancies')).toEqual([]);
  });

  test('keeps its events, with unitId and linkedId null', async () => {
    const { listEvents } = await deleteUnitWithHistory();

    expect(await listEvents()).toMatchObject(
      ['repair', 'move_out', 'move_in'].map((type) => ({ type, unitId: null, linkedId: null })),
    );
  });

  test('keeps its equipment, with unitId null', async () => {
    const { driver } = await deleteUnitWithHistory();

    expect(await driver.selectRows('SELECT unitId FROM equipment')).toEqual([{ unitId: null }]);
  });
});
