import { buildEvent, buildRentChange, buildTenancy } from '../builders';
import { createInMemoryRepository } from '../in-memory-repository';
import { OCCUPIED_NOTEBOOK, VACANT_NOTEBOOK } from '../notebooks';

const TODAY = '2027-01-08';

async function createRepository(data) {
  return (await createInMemoryRepository({ ...VACANT_NOTEBOOK, ...data })).repository;
}

describe.each([
  [
    'listBuildingSummaries',
    async (repository, date) => (await repository.listBuildingSummaries(date))[0].occupancy,
  ],
  [
    'getBuildingOverview',
    async (repository, date) => (await repository.getBuildingOverview('building-1', date)).occupancy,
  ],
])('%s', (_methodName, getOccupancy) => {
  test.each([
    [TODAY, 60_000],
    ['2027-02-28', 60_000],
    ['2027-03-05', 0],
    ['2027-03-10', 65_000],
  ])('counts only the tenancy that covers %s', async (date, expectedRentRoll) => {
    const repository = await createRepository({
      tenancies: [
        buildTenancy({ endDate: '2027-02-28' }),
        buildTenancy({ id: 'tenancy-2', startDate: '2027-03-10', rent: 65_000 }),
      ],
    });

    expect((await getOccupancy(repository, date)).rentRoll).toBe(expectedRentRoll);
  });

  test.each([
    [TODAY, 63_000],
    ['2027-04-01', 68_000],
  ])('uses the rent in effect on %s', async (date, expectedRentRoll) => {
    const repository = await createRepository({
      tenancies: [buildTenancy({ rent: 65_000, commonFee: 3000 })],
      rentChanges: [
        buildRentChange({ oldRent: 58_000, newRent: 60_000 }),
        buildRentChange({
          id: 'rent-change-2',
          effectiveDate: '2027-04-01',
          oldRent: 60_000,
          newRent: 65_000,
        }),
      ],
    });

    expect((await getOccupancy(repository, date)).rentRoll).toBe(expectedRentRoll);
  });
});

test('lastEventDate ignores future events', async () => {
  const repository = await createRepository({
    events: [buildEvent({ date: '2027-01-05' }), buildEvent({ id: 'event-2', date: '2027-03-10' })],
  });

  expect((await repository.listBuildingSummaries(TODAY))[0].lastEventDate).toBe('2027-01-05');
});

test('lastEventDate includes today', async () => {
  const repository = await createRepository({ events: [buildEvent({ date: TODAY })] });

  expect((await repository.listBuildingSummaries(TODAY))[0].lastEventDate).toBe('2027-01-08');
});

test('annualRentFull includes the standard rent of vacant units', async () => {
  const repository = await createRepository(OCCUPIED_NOTEBOOK);

  expect((await repository.getBuildingOverview('building-1', TODAY)).annualRentFull).toBe(1_440_000);
});

test.each([
  ['2025-04-01', null, 'occupied'],
  ['2025-04-01', TODAY, 'leaving'],
  ['2027-01-09', null, 'reserved'],
  ['2025-04-01', '2027-01-07', 'vacant'],
])('a unit with a tenancy from %s to %p is %s', async (startDate, endDate, expectedStatus) => {
  const repository = await createRepository({ tenancies: [buildTenancy({ startDate, endDate })] });

  expect((await repository.getBuildingOverview('building-1', TODAY)).units[0].status).toBe(expectedStatus);
});

describe('getOccupancyTrend', () => {
  async function listPoints(data, range) {
    const repository = await createRepository(data);
    return (await repository.getOccupancyTrend('building-1', range, TODAY)).points;
  }

  test.each([
    [12, '2026-02-28', 12],
    [36, '2024-02-29', 36],
    ['all', '2025-04-30', 22],
  ])('range %p spans %s to the end of this month', async (range, expectedFirstDate, expectedLength) => {
    const points = await listPoints(OCCUPIED_NOTEBOOK, range);

    expect([points[0].date, points.at(-1).date, points.length]).toEqual([
      expectedFirstDate,
      '2027-01-31',
      expectedLength,
    ]);
  });

  test.each([[[]], [[buildTenancy({ startDate: '2027-06-01' })]]])(
    'range all has one point without a past tenancy (case %#)',
    async (tenancies) => {
      expect(await listPoints({ tenancies }, 'all')).toMatchObject([
        { date: '2027-01-31', occupancyRatePct: 0 },
      ]);
    },
  );

  test('this month reflects a move-out scheduled before its last day', async () => {
    const points = await listPoints({ tenancies: [buildTenancy({ endDate: '2027-01-20' })] }, 12);

    expect(points.slice(-2).map(({ occupancyRatePct }) => occupancyRatePct)).toEqual([50, 0]);
  });

  test('a rent change does not alter earlier months', async () => {
    const points = await listPoints(
      { tenancies: [buildTenancy({ rent: 62_000 })], rentChanges: [buildRentChange()] },
      12,
    );

    expect(points.slice(0, 3).map(({ rentRoll }) => rentRoll)).toEqual([60_000, 60_000, 62_000]);
  });
});
