import { buildBuilding, buildEquipment, buildEvent, buildTenancy, buildUnit } from '../builders';
import { createInMemoryRepository } from '../in-memory-repository';
import { OVERDUE_PUMP } from '../notebooks';

const OPTIONS = { today: '2027-01-08', dueSoonDays: 60 };

async function createRepository(buildingFields = {}) {
  const { repository } = await createInMemoryRepository({
    buildings: [buildBuilding(buildingFields)],
    units: [buildUnit(), buildUnit({ id: 'unit-2', label: '102' })],
    tenancies: [
      buildTenancy({ id: 'arriving', startDate: '2027-03-10' }),
      buildTenancy({ id: 'leaving', endDate: '2027-01-08' }),
      buildTenancy({ id: 'ended', unitId: 'unit-2', endDate: '2027-01-07' }),
      buildTenancy({ id: 'arrived', unitId: 'unit-2', startDate: '2027-01-08' }),
    ],
    equipment: [OVERDUE_PUMP, buildEquipment({ id: 'equipment-2', installedDate: '2026-01-01' })],
    events: [buildEvent({ id: 'open', status: 'open' }), buildEvent({ id: 'done' })],
  });
  return repository;
}

test('listAttentionItems returns failing equipment, open events and scheduled moves', async () => {
  const repository = await createRepository();

  expect(await repository.listAttentionItems(OPTIONS)).toMatchObject({
    equipment: [{ id: 'equipment-1' }],
    openEvents: [{ id: 'open' }],
    moves: [
      { type: 'move_out', date: '2027-01-08' },
      { type: 'move_in', date: '2027-03-10' },
    ],
  });
});

test('getAttentionSummary counts the same items', async () => {
  const repository = await createRepository();

  expect(await repository.getAttentionSummary(OPTIONS)).toEqual({
    statusByBuildingId: { 'building-1': 'overdue' },
    countByStatus: { overdue: 1, due_soon: 0, unknown: 0, ok: 1 },
    openEventCount: 1,
    moveCount: 2,
  });
});

describe.each([{ ownershipStatus: 'prospective' }, { ownershipStatus: 'sold', soldDate: '2026-10-10' }])(
  'a $ownershipStatus building',
  (buildingFields) => {
    test('has no attention items', async () => {
      const repository = await createRepository(buildingFields);

      expect(await repository.listAttentionItems(OPTIONS)).toEqual({
        equipment: [],
        openEvents: [],
        moves: [],
      });
    });

    test('is excluded from the counts', async () => {
      const repository = await createRepository(buildingFields);

      expect(await repository.getAttentionSummary(OPTIONS)).toMatchObject({
        countByStatus: { overdue: 0 },
        openEventCount: 0,
        moveCount: 0,
      });
    });
  },
);
