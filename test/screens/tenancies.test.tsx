import { screen } from '@testing-library/react-native';

import { buildRentChange, buildTenancy, buildUnit } from '../builders';
import { OCCUPIED_NOTEBOOK, VACANT_NOTEBOOK } from '../notebooks';
import { renderApp } from '../render-app';
import { advanceTime, fillFields, getField, getMetric, pressButtons, submitForm } from '../user-actions';

const UNIT_PATH = '/buildings/unit/unit-1';

function buildRentChangeNotebook(effectiveDate) {
  return {
    ...OCCUPIED_NOTEBOOK,
    tenancies: [buildTenancy({ rent: 62_000 })],
    rentChanges: [buildRentChange({ effectiveDate })],
  };
}

test('the unit displays a scheduled move-out and move-in', async () => {
  const tenancies = [
    buildTenancy({ endDate: '2027-02-28' }),
    buildTenancy({ id: 'tenancy-2', startDate: '2027-03-10' }),
  ];

  await renderApp({ ...VACANT_NOTEBOOK, tenancies }, UNIT_PATH);

  expect(screen.getByText('Leaving 28 Feb')).toBeVisible();
  expect(screen.getByText('Next tenant 10 Mar')).toBeVisible();
});

describe('move-in', () => {
  test('defaults to today, the standard rent and no fees', async () => {
    const { driver } = await renderApp(VACANT_NOTEBOOK, UNIT_PATH);

    await pressButtons('Move-in', 'Save');

    expect(await driver.selectRows('SELECT startDate, rent, commonFee, deposit FROM tenancies')).toEqual([
      { startDate: '2027-01-08', rent: 60_000, commonFee: 0, deposit: 0 },
    ]);
  });

  test.each(['Save and next unit', 'Skip unit'])('"%s" opens the next vacant unit', async (buttonLabel) => {
    const units = [...VACANT_NOTEBOOK.units, buildUnit({ id: 'unit-3', label: '103', standardRent: 70_000 })];
    await renderApp(
      { ...VACANT_NOTEBOOK, units, tenancies: [buildTenancy({ unitId: 'unit-2' })] },
      UNIT_PATH,
    );

    await pressButtons('Move-in', buttonLabel);

    expect(screen.getByText('Maple Court · Unit 103')).toBeVisible();
    expect(getField('Monthly rent')).toHaveDisplayValue('70,000');
  });

  describe('an immediate second press of "Save and next unit"', () => {
    async function saveFirstUnit() {
      const units = [...VACANT_NOTEBOOK.units, buildUnit({ id: 'unit-3', label: '103' })];
      const { repository } = await renderApp({ ...VACANT_NOTEBOOK, units }, UNIT_PATH);
      await advanceTime(1000);
      await pressButtons('Move-in', 'Save and next unit');
      return repository;
    }

    test('does not save an unedited form', async () => {
      const repository = await saveFirstUnit();

      await pressButtons('Save and next unit');

      expect((await repository.countRows()).tenancies).toBe(1);
    });

    test('saves an edited form', async () => {
      const repository = await saveFirstUnit();

      await submitForm({ Deposit: '60000' }, 'Save and next unit');

      expect((await repository.countRows()).tenancies).toBe(2);
    });
  });

  test('is listed with its tenant among the records of the unit', async () => {
    await renderApp(VACANT_NOTEBOOK, UNIT_PATH);

    await pressButtons('Move-in');
    await submitForm({ 'Tenant name': 'Aoba Design' });

    expect(screen.getByText('8 Jan 2027 · 101 · Aoba Design')).toBeVisible();
  });

  test('is edited with the initial rent, not the changed one', async () => {
    await renderApp(buildRentChangeNotebook('2026-04-01'), UNIT_PATH);

    await pressButtons(/^Apr 2025 – now/);

    expect(getField('Monthly rent')).toHaveDisplayValue('60,000');
  });

  test('can be corrected through its record', async () => {
    await renderApp(OCCUPIED_NOTEBOOK, UNIT_PATH);

    await pressButtons(/^Move-in · 1 Apr 2025/);
    await submitForm({ 'Move-in date': '2025-04-15' });

    expect(screen.getByText('Since 15 Apr 2025 · 1 yr 8 mo')).toBeVisible();
  });

  test('can be deleted', async () => {
    await renderApp(OCCUPIED_NOTEBOOK, UNIT_PATH);

    await pressButtons(/^Current tenancy/, 'Delete tenancy', 'Delete');

    expect(screen.getByText('No current tenancy')).toBeVisible();
  });
});

describe('move-out', () => {
  test('makes the unit vacant from the next day', async () => {
    await renderApp(OCCUPIED_NOTEBOOK, UNIT_PATH);

    await pressButtons('Move-out');
    await submitForm({ 'Move-out date': '2026-11-30' });

    expect(screen.getByText('Since 1 Dec 2026 · 1 mo')).toBeVisible();
  });

  test.each([
    ['Remove and save', '2027-02-28', 0],
    ['Cancel', null, 1],
  ])(
    'before a scheduled rent change asks, and applies "%s"',
    async (buttonLabel, endDate, rentChangeCount) => {
      const { repository } = await renderApp(
        buildRentChangeNotebook('2027-04-01'),
        '/forms/move-out/tenancy-1',
      );

      await submitForm({ 'Move-out date': '2027-02-28' });
      await pressButtons(buttonLabel);

      expect(await repository.getTenancyDetail('tenancy-1')).toMatchObject({
        tenancy: { endDate },
        rentChanges: { length: rentChangeCount },
      });
    },
  );

  test('can be deleted', async () => {
    await renderApp({ ...VACANT_NOTEBOOK, tenancies: [buildTenancy({ endDate: '2027-02-28' })] }, UNIT_PATH);

    await pressButtons(/^Leaving 28 Feb/, 'Delete move-out', 'Delete');

    expect(screen.getByText('Apr 2025 – now')).toBeVisible();
  });
});

describe('rent change', () => {
  test('states that it replaces a change on the same date', async () => {
    await renderApp(buildRentChangeNotebook('2026-04-01'), UNIT_PATH);

    await pressButtons('Change rent');
    await fillFields({ 'Effective date': '2026/4/1' });

    expect(screen.getByText('Saving replaces the change to ¥62,000 on this date.')).toBeVisible();
  });

  test('can be corrected', async () => {
    await renderApp(buildRentChangeNotebook('2026-04-01'), UNIT_PATH);

    await pressButtons(/^¥60,000 → ¥62,000/);
    await submitForm({ 'New rent': '63000' });

    expect(getMetric('Rent').getByText('¥63,000')).toBeVisible();
  });

  test('can be deleted', async () => {
    await renderApp(buildRentChangeNotebook('2026-04-01'), UNIT_PATH);

    await pressButtons(/^¥60,000 → ¥62,000/, 'Delete rent change', 'Delete');

    expect(getMetric('Rent').getByText('¥60,000')).toBeVisible();
  });
});
