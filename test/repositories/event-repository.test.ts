import { buildBuilding, buildEquipment, buildEvent } from '../builders';
import { createInMemoryRepository } from '../in-memory-repository';
import { OCCUPIED_NOTEBOOK, SECOND_BUILDING } from '../notebooks';

async function createRepository(events = OCCUPIED_NOTEBOOK.events) {
  const data = {
    ...OCCUPIED_NOTEBOOK,
    buildings: [buildBuilding(), SECOND_BUILDING],
    equipment: [buildEquipment()],
    events,
  };
  return (await createInMemoryRepository(data)).repository;
}

test.each([
  [{ buildingId: 'building-2', unitId: 'unit-1' }, 'sameBuilding'],
  [{ buildingId: 'building-2', equipmentId: 'equipment-1' }, 'sameBuilding'],
  [{ buildingId: 'building-3' }, 'entityExists'],
  [{ type: 'move_in' }, 'tenancyEventRequiresTenancy'],
  [{ date: '2028-01-09' }, 'maxEntryDate'],
  [{ type: 'inspection', date: '2027-01-09' }, 'futureMaintenanceIsOpen'],
  [{ equipmentId: 'equipment-1', isReplacement: true, date: '2027-01-09' }, 'futureMaintenanceIsOpen'],
])('createEvent rejects %j by rule %s', async (fields, rule) => {
  const repository = await createRepository();

  await expect(repository.createEvent(buildEvent(fields))).rejects.toMatchObject({ rule });
});

test.each([
  [{ cost: 0 }, { cost: 0, costCategory: 'repairs' }],
  [
    { cost: null, costCategory: 'taxes' },
    { cost: null, costCategory: null },
  ],
  [{ cost: 1, type: 'inspection' }, { costCategory: 'repairs' }],
  [{ cost: 1, type: 'other' }, { costCategory: 'other' }],
  [{ isReplacement: true, equipmentId: 'equipment-1' }, { isReplacement: true }],
  [{ isReplacement: true, equipmentId: null }, { isReplacement: false }],
  [{ isReplacement: true, equipmentId: 'equipment-1', type: 'contact' }, { isReplacement: false }],
])('createEvent stores %j as %j', async (fields, expected) => {
  const repository = await createRepository();

  const { id } = await repository.createEvent(buildEvent(fields));

  expect(await repository.getEvent(id)).toMatchObject(expected);
});

test('updateEvent accepts an unchanged done inspection that is ahead of the clock', async () => {
  const inspection = buildEvent({ type: 'inspection', date: '2030-01-01' });
  const repository = await createRepository([inspection]);

  await repository.updateEvent('event-1', { ...inspection, cost: 9000 });

  expect((await repository.getEvent('event-1')).cost).toBe(9000);
});

test('updateEvent accepts an unlinked event that keeps its tenancy type', async () => {
  const moveIn = buildEvent({ type: 'move_in' });
  const repository = await createRepository([moveIn]);

  await repository.updateEvent('event-1', { ...moveIn, notes: 'Former unit 101' });

  expect((await repository.getEvent('event-1')).notes).toBe('Former unit 101');
});

test.each(['updateEvent', 'deleteEvent'])('%s rejects a linked event', async (methodName) => {
  const repository = await createRepository();

  await expect(repository[methodName]('move-in-1', buildEvent())).rejects.toMatchObject({
    rule: 'linkedEventIsDerived',
  });
});

test('markEventDone rejects the future date of a planned inspection', async () => {
  const repository = await createRepository([
    buildEvent({ type: 'inspection', status: 'open', date: '2027-06-01' }),
  ]);

  await expect(repository.markEventDone('event-1', { date: '2027-06-01', cost: null })).rejects.toMatchObject(
    {
      rule: 'futureMaintenanceIsOpen',
    },
  );
});
