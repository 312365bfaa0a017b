import { buildMoveIn, createTenancyFixture } from './tenancy-fixture';

async function createTwoChangeFixture() {
  const fixture = await createTenancyFixture();
  await fixture.changeRent('2026-10-01', 64_000);
  await fixture.changeRent('2026-04-01', 62_000);
  const [aprilChange, octoberChange] = (await fixture.getDetail()).rentChanges;
  return { ...fixture, aprilChange, octoberChange };
}

test('a change entered out of order leaves the latest rent current', async () => {
  const { getCurrentRent } = await createTwoChangeFixture();

  expect(await getCurrentRent()).toBe(64_000);
});

test('a change entered out of order rebuilds the oldRent sequence', async () => {
  const { aprilChange, octoberChange } = await createTwoChangeFixture();

  expect([aprilChange.oldRent, octoberChange.oldRent]).toEqual([60_000, 62_000]);
});

test('Tenancy.rent is that of the latest-dated change, even a future one', async () => {
  const { changeRent, getDetail } = await createTenancyFixture();

  await changeRent('2027-04-01', 65_000);

  expect((await getDetail()).tenancy.rent).toBe(65_000);
});

test('deleting every change restores the initial rent', async () => {
  const { repository, aprilChange, octoberChange, getCurrentRent } = await createTwoChangeFixture();

  await repository.deleteRentChange(aprilChange.id);
  await repository.deleteRentChange(octoberChange.id);

  expect(await getCurrentRent()).toBe(60_000);
});

test('deleting a change deletes its event', async () => {
  const { repository, aprilChange, listEvents } = await createTwoChangeFixture();

  await repository.deleteRentChange(aprilChange.id);

  expect(await listEvents({ type: 'rent_change' })).toMatchObject([{ date: '2026-10-01' }]);
});

test('a second change on the same date replaces the first and its event', async () => {
  const { changeRent, getDetail, listEvents } = await createTenancyFixture();

  await changeRent('2026-04-01', 620_000);
  await changeRent('2026-04-01', 62_000);

  expect((await getDetail()).rentChanges).toMatchObject([{ oldRent: 60_000, newRent: 62_000 }]);
  expect(await listEvents({ type: 'rent_change' })).toMatchObject([{ title: 'Rent change to 62,000' }]);
});

test("moving a change to another change's date replaces that change", async () => {
  const { repository, aprilChange, listEvents } = await createTwoChangeFixture();

  await repository.updateRentChange(aprilChange.id, { effectiveDate: '2026-10-01', newRent: 63_000 });

  expect(await listEvents({ type: 'rent_change' })).toMatchObject([
    { linkedId: aprilChange.id, date: '2026-10-01', title: 'Rent change to 63,000' },
  ]);
});

test("editing the move-in's rent changes only the initial rent", async () => {
  const { repository, tenancyId, getDetail } = await createTwoChangeFixture();

  await repository.updateMoveIn(tenancyId, buildMoveIn({ rent: 59_000 }));

  expect(await getDetail()).toMatchObject({
    tenancy: { rent: 64_000 },
    rentChanges: [{ oldRent: 59_000 }, { oldRent: 62_000 }],
  });
});

test('a startDate after an existing change is rejected', async () => {
  const { repository, tenancyId } = await createTwoChangeFixture();

  await expect(
    repository.updateMoveIn(tenancyId, buildMoveIn({ startDate: '2026-04-02' })),
  ).rejects.toMatchObject({ rule: 'tenancyCoversRentChanges', field: 'startDate' });
});

test.each(['2025-04-01', '2026-11-30'])(
  'a change on the boundary date %s is accepted',
  async (effectiveDate) => {
    const { changeRent, getDetail } = await createTenancyFixture({ endDate: '2026-11-30' });

    await changeRent(effectiveDate, 62_000);

    expect((await getDetail()).rentChanges).toMatchObject([{ effectiveDate }]);
  },
);

test.each(['2025-03-31', '2026-12-01'])(
  'a change on %s, outside the tenancy, is rejected',
  async (effectiveDate) => {
    const { changeRent } = await createTenancyFixture({ endDate: '2026-11-30' });

    await expect(changeRent(effectiveDate, 62_000)).rejects.toMatchObject({ rule: 'effectiveDateInTenancy' });
  },
);

test('a change more than a year ahead is rejected', async () => {
  const { changeRent } = await createTenancyFixture();

  await expect(changeRent('2028-01-09', 62_000)).rejects.toMatchObject({ rule: 'maxEntryDate' });
});
