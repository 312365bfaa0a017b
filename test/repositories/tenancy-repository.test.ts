import { buildMoveIn, createTenancyFixture } from './tenancy-fixture';

const CLOSED_PERIOD = { startDate: '2020-04-01', endDate: '2022-03-31' };

describe('overlap', () => {
  test.each([
    ['2019-01-01', null],
    ['2019-01-01', '2020-04-01'],
    ['2019-01-01', '2023-01-01'],
    ['2021-01-01', '2021-06-30'],
    ['2022-03-31', null],
  ])('rejects a move-in from %s to %p', async (startDate, endDate) => {
    const { repository } = await createTenancyFixture(CLOSED_PERIOD);

    await expect(
      repository.recordMoveIn('unit-1', buildMoveIn({ startDate, endDate })),
    ).rejects.toMatchObject({
      userMessage: expect.stringContaining('overlaps the tenancy from 1 Apr 2020 to 31 Mar 2022'),
    });
  });

  test.each([
    ['2019-01-01', '2020-03-31'],
    ['2022-04-01', null],
  ])('accepts an adjacent move-in from %s to %p', async (startDate, endDate) => {
    const { repository } = await createTenancyFixture(CLOSED_PERIOD);

    await expect(
      repository.recordMoveIn('unit-1', buildMoveIn({ startDate, endDate })),
    ).resolves.toMatchObject({ startDate, endDate });
  });

  test('ignores the tenancies of other units', async () => {
    const { repository } = await createTenancyFixture();

    await expect(repository.recordMoveIn('unit-2', buildMoveIn())).resolves.toMatchObject({
      unitId: 'unit-2',
    });
  });

  test('rejects an edit that extends into the next tenancy', async () => {
    const { repository, tenancyId } = await createTenancyFixture(CLOSED_PERIOD);
    await repository.recordMoveIn('unit-1', buildMoveIn({ startDate: '2022-04-01' }));

    await expect(
      repository.recordMoveOut(tenancyId, { endDate: '2022-04-01', moveOutReason: null }),
    ).rejects.toMatchObject({ rule: 'tenancyOverlap', field: 'endDate' });
  });

  test('rejects deleting a move-out that precedes another tenancy', async () => {
    const { repository, tenancyId } = await createTenancyFixture(CLOSED_PERIOD);
    await repository.recordMoveIn('unit-1', buildMoveIn());

    await expect(repository.deleteMoveOut(tenancyId)).rejects.toMatchObject({ rule: 'tenancyOverlap' });
  });
});

describe('move-in', () => {
  test('a past tenancy entered after the current one has two events', async () => {
    const { repository, listEvents } = await createTenancyFixture({ startDate: '2020-04-01' });

    const { id } = await repository.recordMoveIn(
      'unit-1',
      buildMoveIn({ startDate: '2009-04-01', endDate: '2013-03-31' }),
    );

    expect(await listEvents({ endDate: '2019-12-31' })).toMatchObject([
      { type: 'move_out', date: '2013-03-31', linkedId: id },
      { type: 'move_in', date: '2009-04-01', linkedId: id },
    ]);
  });

  test('an edit of startDate moves the existing event', async () => {
    const { repository, tenancyId, listEvents } = await createTenancyFixture();
    const [{ id }] = await listEvents();

    await repository.updateMoveIn(tenancyId, buildMoveIn({ startDate: '2025-04-15' }));

    expect(await listEvents()).toMatchObject([{ id, date: '2025-04-15' }]);
  });

  test('the event is found by the tenant name and has the note', async () => {
    const { listEvents } = await createTenancyFixture({ tenantName: 'Sato', notes: 'Two keys' });

    expect(await listEvents({ searchQuery: 'sato' })).toMatchObject([
      { counterpart: 'Sato', notes: 'Two keys' },
    ]);
  });

  test('rejects a startDate more than a year ahead', async () => {
    await expect(createTenancyFixture({ startDate: '2028-01-09' })).rejects.toMatchObject({
      rule: 'maxEntryDate',
    });
  });

  test('deleteTenancy deletes every linked event', async () => {
    const { repository, tenancyId, changeRent, listEvents } = await createTenancyFixture({
      endDate: '2026-11-30',
    });
    await changeRent('2026-04-01', 62_000);

    await repository.deleteTenancy(tenancyId);

    expect(await listEvents()).toEqual([]);
  });
});

describe('move-out', () => {
  const MOVE_OUT = { endDate: '2027-02-28', moveOutReason: 'Job transfer' };

  test('adds an event and keeps the move-in note', async () => {
    const { repository, tenancyId, listEvents } = await createTenancyFixture({ notes: 'Two keys' });

    await repository.recordMoveOut(tenancyId, MOVE_OUT);

    expect(await listEvents()).toMatchObject([
      { type: 'move_out', date: '2027-02-28', notes: 'Job transfer' },
      { type: 'move_in', notes: 'Two keys' },
    ]);
  });

  test('accepts an endDate equal to startDate', async () => {
    const { repository, tenancyId, getDetail } = await createTenancyFixture();

    await repository.recordMoveOut(tenancyId, { ...MOVE_OUT, endDate: '2025-04-01' });

    expect((await getDetail()).tenancy.endDate).toBe('2025-04-01');
  });

  test('rejects an endDate before startDate', async () => {
    const { repository, tenancyId } = await createTenancyFixture();

    await expect(
      repository.recordMoveOut(tenancyId, { ...MOVE_OUT, endDate: '2025-03-31' }),
    ).rejects.toMatchObject({ field: 'endDate' });
  });

  test('rejects an unconfirmed endDate before a rent change', async () => {
    const { repository, tenancyId, changeRent } = await createTenancyFixture();
    await changeRent('2027-04-01', 65_000);

    await expect(repository.recordMoveOut(tenancyId, MOVE_OUT)).rejects.toMatchObject({
      rule: 'tenancyCoversRentChanges',
    });
  });

  test('a confirmed endDate deletes only the later rent changes', async () => {
    const { repository, tenancyId, changeRent, getDetail } = await createTenancyFixture();
    await changeRent('2027-02-28', 61_000);
    await changeRent('2027-04-01', 65_000);

    await repository.recordMoveOut(tenancyId, MOVE_OUT, { shouldDeleteLaterRentChanges: true });

    expect(await getDetail()).toMatchObject({
      tenancy: { rent: 61_000 },
      rentChanges: [{ effectiveDate: '2027-02-28' }],
    });
  });

  test('deleteMoveOut reopens the tenancy', async () => {
    const { repository, tenancyId, getDetail } = await createTenancyFixture(MOVE_OUT);

    await repository.deleteMoveOut(tenancyId);

    expect((await getDetail()).tenancy).toMatchObject({ endDate: null, moveOutReason: null });
  });

  test('deleteMoveOut deletes the move_out event', async () => {
    const { repository, tenancyId, listEvents } = await createTenancyFixture(MOVE_OUT);

    await repository.deleteMoveOut(tenancyId);

    expect(await listEvents()).toMatchObject([{ type: 'move_in' }]);
  });
});
