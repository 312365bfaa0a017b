import { buildBuilding, buildEvent, buildRentChange, buildTenancy, buildUnit } from '../builders';
import { createInMemoryRepository } from '../in-memory-repository';
import { SECOND_BUILDING, VACANT_NOTEBOOK } from '../notebooks';

const APRIL_TENANCY = buildTenancy({ startDate: '2026-04-15', commonFee: 3000 });

async function getSummary(data, { year = 2026, buildingId = undefined, today = '2027-01-08' } = {}) {
  const { repository } = await createInMemoryRepository({ ...VACANT_NOTEBOOK, ...data });
  return repository.getYearlySummary(year, buildingId, today);
}

describe('rentUnderContract', () => {
  test.each([
    [{}, 567_000],
    [{ ownershipStatus: 'sold', soldDate: '2026-10-10' }, 378_000],
    [{ ownershipStatus: 'sold', soldDate: '2026-10-31' }, 441_000],
    [{ purchaseDate: '2026-11-30' }, 126_000],
    [{ ownershipStatus: 'prospective' }, 0],
  ])('of a building with %j is %i', async (buildingFields, expected) => {
    const { current } = await getSummary({
      buildings: [buildBuilding(buildingFields)],
      tenancies: [APRIL_TENANCY],
    });

    expect(current.rentUnderContract).toBe(expected);
  });

  test.each([
    ['2027-01-31', 0],
    ['2027-02-01', 63_000],
  ])('on %s includes only the months that have ended', async (today, expected) => {
    const { current } = await getSummary({ tenancies: [APRIL_TENANCY] }, { year: 2027, today });

    expect(current.rentUnderContract).toBe(expected);
  });

  test('applies a rent change from its effective date in both years', async () => {
    const { current, previous } = await getSummary({
      tenancies: [buildTenancy({ rent: 62_000 })],
      rentChanges: [buildRentChange()],
    });

    expect([previous.rentUnderContract, current.rentUnderContract]).toEqual([540_000, 738_000]);
  });
});

test('averageOccupancyPct weights each building by its unit count', async () => {
  const { current } = await getSummary({
    buildings: [buildBuilding(), SECOND_BUILDING],
    units: [...VACANT_NOTEBOOK.units, buildUnit({ id: 'unit-3', buildingId: 'building-2' })],
    tenancies: [buildTenancy({ unitId: 'unit-3' })],
  });

  expect(current.averageOccupancyPct).toBe(33.33);
});

test('moves are counted in the year in which they occurred', async () => {
  const summary = await getSummary({
    tenancies: [buildTenancy({ startDate: '2025-12-31', endDate: '2026-01-01' })],
  });

  expect(summary).toMatchObject({
    previous: { moveInCount: 1, moveOutCount: 0 },
    current: { moveInCount: 0, moveOutCount: 1 },
  });
});

test('a scheduled move is not counted', async () => {
  const { current } = await getSummary(
    { tenancies: [buildTenancy({ endDate: '2027-02-28' })] },
    { year: 2027 },
  );

  expect(current.moveOutCount).toBe(0);
});

test('a move before purchaseDate is not counted', async () => {
  const { current } = await getSummary({
    buildings: [buildBuilding({ purchaseDate: '2026-05-01' })],
    tenancies: [APRIL_TENANCY],
  });

  expect(current.moveInCount).toBe(0);
});

describe('spending', () => {
  const data = {
    buildings: [buildBuilding(), SECOND_BUILDING],
    events: [
      { date: '2025-12-31', cost: 1 },
      { date: '2026-01-01', cost: 20 },
      { date: '2026-12-31', cost: 300, costCategory: 'taxes' },
      { date: '2026-12-01', cost: 4000, buildingId: 'building-2' },
      { date: '2026-06-01', cost: 50_000, status: 'open' },
    ].map((fields, index) => buildEvent({ id: `event-${index}`, ...fields })),
  };

  test('totals the done costs of each year', async () => {
    const { current, previous } = await getSummary(data);

    expect([previous.totalSpent, current.totalSpent]).toEqual([1, 4320]);
  });

  test('is grouped by category', async () => {
    expect((await getSummary(data)).current.spentByCategory).toEqual({ repairs: 4020, taxes: 300 });
  });

  test('is grouped by month', async () => {
    expect((await getSummary(data)).current.spentByMonth).toEqual([20, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 4300]);
  });

  test('is limited to the selected building', async () => {
    expect((await getSummary(data, { buildingId: 'building-1' })).current.totalSpent).toBe(320);
  });
});
