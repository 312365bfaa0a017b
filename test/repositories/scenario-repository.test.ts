import { buildBuilding, buildScenario } from '../builders';
import { createInMemoryRepository } from '../in-memory-repository';
import { SECOND_BUILDING } from '../notebooks';

const NOTEBOOK = {
  buildings: [buildBuilding(), SECOND_BUILDING],
  scenarios: [buildScenario({ id: 'sakura', buildingId: 'building-2' }), buildScenario({ id: 'maple' })],
};

test.each([
  [undefined, ['maple', 'sakura']],
  ['building-2', ['sakura']],
])('listScenarios(%p) returns %j', async (buildingId, expectedIds) => {
  const { repository } = await createInMemoryRepository(NOTEBOOK);

  expect((await repository.listScenarios(buildingId)).map(({ id }) => id)).toEqual(expectedIds);
});

test.each([
  ['termYears', 0],
  ['termYears', 51],
  ['vacancyRatePct', 100.001],
  ['interestPct', 1.9755],
])('createScenario rejects %s %p', async (field, value) => {
  const { repository } = await createInMemoryRepository(NOTEBOOK);

  await expect(
    repository.createScenario('building-1', buildScenario({ [field]: value })),
  ).rejects.toMatchObject({ field });
});
