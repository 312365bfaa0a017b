import { buildBuilding, buildEquipment, buildEvent, buildUnit } from '../builders';
import { createInMemoryRepository } from '../in-memory-repository';
import { SECOND_BUILDING } from '../notebooks';

/** Seeds one event per element of `eventFields`, whose id is its index. */
async function createRepository(eventFields) {
  const { repository } = await createInMemoryRepository({
    buildings: [buildBuilding(), SECOND_BUILDING],
    units: [buildUnit()],
    equipment: [buildEquipment()],
    events: eventFields.map((fields, index) =>
      buildEvent({ id: String(index), title: 'Roof leak', ...fields }),
    ),
  });
  return repository;
}

async function listMatchingIndexes(eventFields, filter) {
  const repository = await createRepository(eventFields);
  return (await repository.listEvents(filter, 100)).map(({ id }) => Number(id));
}

describe('search', () => {
  test.each([
    ['ＰＵＭＰ', { title: 'pump' }],
    ['ぽんぷ', { title: 'ﾎﾟﾝﾌﾟ交換' }],
    ['鍵', { title: '鍵交換' }],
    ['%', { title: '5% discount' }],
    ['_', { title: 'file_name' }],
    ["tenant's", { title: 'Tenant’s key' }],
    ['pump', { notes: 'The pump is loud' }],
    ['midori', { counterpart: 'Midori Plumbing' }],
    ['leak　midori', { counterpart: 'Midori Plumbing' }],
  ])('%s matches only %j', async (searchQuery, fields) => {
    expect(await listMatchingIndexes([fields, {}], { searchQuery })).toEqual([0]);
  });

  test('a term does not match across two fields', async () => {
    expect(await listMatchingIndexes([{ title: 'pu', counterpart: 'mp' }], { searchQuery: 'pump' })).toEqual(
      [],
    );
  });

  test('an edit replaces the searchable text', async () => {
    const repository = await createRepository([{}]);

    await repository.updateEvent('0', buildEvent({ title: 'Gutter' }));

    expect(await repository.listEvents({ searchQuery: 'roof' }, 10)).toEqual([]);
  });
});

describe('filters', () => {
  test.each([
    { buildingId: 'building-2' },
    { unitId: 'unit-1' },
    { equipmentId: 'equipment-1' },
    { type: 'contact' },
    { status: 'open' },
  ])('%j matches only equal values', async (filter) => {
    expect(await listMatchingIndexes([filter, {}], filter)).toEqual([0]);
  });

  test('a date range includes both bounds', async () => {
    const events = ['2026-03-31', '2026-04-01', '2026-04-30', '2026-05-01'].map((date) => ({ date }));

    expect(await listMatchingIndexes(events, { startDate: '2026-04-01', endDate: '2026-04-30' })).toEqual([
      2, 1,
    ]);
  });

  test.each([
    ['repairs', [0]],
    ['other', [1]],
    ['any', [2, 1, 0]],
  ])(
    'costCategory %s applies the default category of an event without one',
    async (costCategory, expected) => {
      const events = [
        { cost: 1 },
        { cost: 1, type: 'contact' },
        { cost: 1, costCategory: 'taxes' },
        { cost: null },
      ];

      expect(await listMatchingIndexes(events, { costCategory })).toEqual(expected);
    },
  );
});

describe('order', () => {
  test('events are in descending order of date, then of insertion', async () => {
    expect(await listMatchingIndexes([{}, {}, { date: '2020-01-01' }, {}], {})).toEqual([3, 1, 0, 2]);
  });

  test('an edit keeps the insertion order', async () => {
    const repository = await createRepository([{}, {}]);

    await repository.updateEvent('0', buildEvent({ title: 'Gutter' }));

    expect(await repository.listEvents({}, 10)).toMatchObject([{ id: '1' }, { id: '0' }]);
  });

  test('a cursor continues within one date', async () => {
    const repository = await createRepository([{}, {}, { date: '2020-01-01' }, {}]);
    const firstPage = await repository.listEvents({}, 2);

    expect(await repository.listEvents({}, 2, firstPage.at(-1))).toMatchObject([{ id: '0' }, { id: '2' }]);
  });
});

test('getEventTotals counts every event and sums the done costs', async () => {
  const repository = await createRepository([
    { cost: 12_000 },
    { cost: null },
    { cost: 0 },
    { cost: 50_000, status: 'open' },
  ]);

  expect(await repository.getEventTotals({})).toEqual({ eventCount: 4, totalSpent: 12_000 });
});

test('listCounterparts returns distinct names, most recently used first', async () => {
  const repository = await createRepository([
    { counterpart: 'Hikari Electric', date: '2025-01-01' },
    { counterpart: 'Midori Plumbing', date: '2020-01-01' },
    { counterpart: 'Midori Plumbing', date: '2026-01-01' },
  ]);

  expect(await repository.listCounterparts()).toEqual(['Midori Plumbing', 'Hikari Electric']);
});

test('listCounterparts excludes tenants', async () => {
  const repository = await createRepository([{ counterpart: 'Sato', type: 'move_in' }]);

  expect(await repository.listCounterparts()).toEqual([]);
});
