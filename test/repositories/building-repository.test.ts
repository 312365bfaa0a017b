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

const ONE_ROW_PER_TABLE = {
  buildings: [buildBuilding()],
  units: [buildUnit()],
  tenancies: [buildTenancy()],
  rentChanges: [buildRentChange()],
  equipment: [buildEquipment()],
  events: [buildEvent()],
  scenarios: [buildScenario()],
};

describe('createBuilding', () => {
  test.each([
    ['name', '𠮷'.repeat(80)],
    ['name', "'); DROP TABLE buildings; --"],
    ['notes', 'a'.repeat(10_000)],
    ['floors', 1],
    ['floors', 200],
    ['yearBuilt', 1900],
    ['yearBuilt', 2028],
    ['purchaseDate', '1900-01-01'],
    ['purchaseDate', '2028-01-08'],
    ['purchasePrice', 0],
    ['purchasePrice', 100_000_000_000],
  ])('stores a valid %s (case %#)', async (field, value) => {
    const { repository } = await createInMemoryRepository();

    const { id } = await repository.createBuilding(buildBuilding({ [field]: value }));

    expect(await repository.getBuilding(id)).toMatchObject({ [field]: value });
  });

  test.each([
    ['name', '\u3000'],
    ['name', '𠮷'.repeat(81)],
    ['notes', 'a'.repeat(10_001)],
    ['floors', 0],
    ['floors', 201],
    ['yearBuilt', 1899],
    ['yearBuilt', 2029],
    ['purchaseDate', '1899-12-31'],
    ['purchaseDate', '2028-01-09'],
    ['purchasePrice', -1],
    ['purchasePrice', 100_000_000_001],
  ])('rejects a %s outside its limits (case %#)', async (field, value) => {
    const { repository } = await createInMemoryRepository();

    await expect(repository.createBuilding(buildBuilding({ [field]: value }))).rejects.toMatchObject({
      field,
    });
  });

  test('rejects a sold building without soldDate', async () => {
    const { repository } = await createInMemoryRepository();

    await expect(repository.createBuilding(buildBuilding({ ownershipStatus: 'sold' }))).rejects.toMatchObject(
      { userMessage: 'Enter the date you sold it.' },
    );
  });

  test('rejects a soldDate before purchaseDate', async () => {
    const { repository } = await createInMemoryRepository();
    const input = buildBuilding({
      ownershipStatus: 'sold',
      purchaseDate: '2020-04-01',
      soldDate: '2020-03-31',
    });

    await expect(repository.createBuilding(input)).rejects.toMatchObject({
      userMessage: 'Enter a date on or after the purchase date.',
    });
  });
});

describe('updateBuilding', () => {
  test('accepts an unchanged date that is more than a year ahead', async () => {
    const building = buildBuilding({ purchaseDate: '2030-01-01', yearBuilt: 2030 });
    const { repository } = await createInMemoryRepository({ buildings: [building] });

    const updated = await repository.updateBuilding('building-1', { ...building, name: 'Elm Court' });

    expect(updated.name).toBe('Elm Court');
  });

  test('keeps the dependent rows', async () => {
    const { repository } = await createInMemoryRepository(ONE_ROW_PER_TABLE);

    await repository.updateBuilding('building-1', buildBuilding({ name: 'Elm Court' }));

    expect(await repository.countBuildingDependents('building-1')).toEqual({
      units: 1,
      tenancies: 1,
      equipment: 1,
      events: 1,
      scenarios: 1,
    });
  });
});

test.each(Object.keys(ONE_ROW_PER_TABLE))('deleteBuilding cascades to %s', async (table) => {
  const { repository, driver } = await createInMemoryRepository(ONE_ROW_PER_TABLE);

  await repository.deleteBuilding('building-1');

  expect(await driver.selectRows(`SELECT id FROM ${table}`)).toEqual([]);
});

test('listBuildings sorts names in natural order', async () => {
  const buildings = ['Court 10', 'court 9', 'Ash House'].map((name, index) =>
    buildBuilding({ id: `building-${index}`, name }),
  );
  const { repository } = await createInMemoryRepository({ buildings });

  const names = (await repository.listBuildings()).map(({ name }) => name);

  expect(names).toEqual(['Ash House', 'court 9', 'Court 10']);
});
