import { generateSample } from '@/dev/samples/generate-sample';

import { createInMemoryRepository } from './in-memory-repository';

const TODAY = '2027-01-08';

test.each([
  ['demo', 3, 44, 1200],
  ['typical', 5, 60, 5000],
  ['large', 50, 2000, 100_000],
])('the %s sample has %i buildings, %i units and %i events', (name, ...expectedCounts) => {
  const { buildings, units, events } = generateSample(name, TODAY, 7);

  expect([buildings.length, units.length, events.length]).toEqual(expectedCounts);
});

test('equal seeds give equal samples', () => {
  expect(generateSample('demo', TODAY, 7)).toEqual(generateSample('demo', TODAY, 7));
});

describe('the demo sample', () => {
  const sample = generateSample('demo', TODAY, 7);

  test('has every unit status', async () => {
    const { repository } = await createInMemoryRepository(sample);
    const overviews = await Promise.all(
      sample.buildings.map(({ id }) => repository.getBuildingOverview(id, TODAY)),
    );

    expect(new Set(overviews.flatMap(({ units }) => units.map(({ status }) => status)))).toEqual(
      new Set(['occupied', 'leaving', 'reserved', 'vacant']),
    );
  });

  test('has every equipment status', async () => {
    const { repository } = await createInMemoryRepository(sample);

    expect((await repository.getAttentionSummary({ today: TODAY, dueSoonDays: 60 })).countByStatus).toEqual({
      overdue: 1,
      due_soon: 2,
      unknown: 1,
      ok: 29,
    });
  });
});
