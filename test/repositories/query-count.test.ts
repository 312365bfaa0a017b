import { generateSample } from '@/dev/samples/generate-sample';

import { createInMemoryRepository } from '../in-memory-repository';

const today = '2027-01-08';
const healthOptions = { today, dueSoonDays: 60 };
const sample = generateSample('demo', today, 1);
const buildingId = sample.buildings[2].id;

test.each([
  ['listBuildingSummaries', [today]],
  ['getAttentionSummary', [healthOptions]],
  ['listAttentionItems', [healthOptions]],
  ['getBuildingOverview', [buildingId, today]],
  ['getBuildingEquipment', [buildingId, healthOptions]],
  ['getOccupancyTrend', [buildingId, 'all', today]],
  ['getUnitDetail', [sample.units[0].id, today]],
  ['getYearlySummary', [2026, undefined, today]],
  ['listEvents', [{}, 200]],
  ['listScenarios', []],
])('%s runs no query per row', async (methodName, parameters) => {
  const { repository, driver } = await createInMemoryRepository(sample);
  const selectRows = jest.spyOn(driver, 'selectRows');

  await repository[methodName](...parameters);

  expect(selectRows.mock.calls.length).toBeLessThanOrEqual(5);
});
