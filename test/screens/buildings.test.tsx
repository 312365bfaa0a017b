import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildBuilding, buildUnit } from '../builders';
import { OCCUPIED_NOTEBOOK, OVERDUE_PUMP, SECOND_BUILDING, VACANT_NOTEBOOK } from '../notebooks';
import { renderApp } from '../render-app';
import {
  chooseOption,
  fillFields,
  getMetric,
  getScreenTitle,
  listControlLabels,
  pressButtons,
  submitForm,
} from '../user-actions';

const TWO_BUILDING_NOTEBOOK = {
  ...OCCUPIED_NOTEBOOK,
  buildings: [buildBuilding(), SECOND_BUILDING],
  units: [...OCCUPIED_NOTEBOOK.units, buildUnit({ id: 'unit-3', buildingId: 'building-2' })],
};

test('the list of two buildings displays their total occupancy', async () => {
  await renderApp(TWO_BUILDING_NOTEBOOK);

  expect(getMetric('Occupancy').getByText('33.33%')).toBeVisible();
});

test('the list of one building displays no totals', async () => {
  await renderApp(OCCUPIED_NOTEBOOK);

  expect(screen.queryByText('Monthly rent roll')).toBeNull();
});

test('a sold building is listed under its own heading and excluded from the totals', async () => {
  await renderApp(TWO_BUILDING_NOTEBOOK, '/forms/building/building-2');

  await chooseOption('Sold');
  await submitForm({ 'Date sold': '2026-10-10' });

  expect(screen.getByRole('heading', { name: 'Sold' })).toBeVisible();
  expect(screen.getByText('1 building · 2 units')).toBeVisible();
});

test('changing the ownership from sold clears soldDate', async () => {
  const { repository } = await renderApp(VACANT_NOTEBOOK, '/forms/building/building-1');
  await chooseOption('Sold');
  await fillFields({ 'Date sold': '2026-10-10' });

  await chooseOption('Considering');
  await submitForm();

  expect(await repository.getBuilding('building-1')).toMatchObject({
    ownershipStatus: 'prospective',
    soldDate: null,
  });
});

test('the detail displays the gross yield at full occupancy', async () => {
  await renderApp(
    { ...OCCUPIED_NOTEBOOK, buildings: [buildBuilding({ purchasePrice: 18_000_000 })] },
    '/buildings/building-1',
  );

  expect(getMetric('Gross yield').getByText('8.00%')).toBeVisible();
});

test('the detail of a building without units displays no gross yield', async () => {
  await renderApp({ buildings: [buildBuilding({ purchasePrice: 18_000_000 })] }, '/buildings/building-1');

  expect(getMetric('Gross yield').getByText('—')).toBeVisible();
});

test('the detail of a sold building displays no current rent roll', async () => {
  const buildings = [buildBuilding({ ownershipStatus: 'sold', soldDate: '2026-10-10' })];
  await renderApp({ ...OCCUPIED_NOTEBOOK, buildings }, '/buildings/building-1');

  expect(screen.getByText('Occupancy and rent until the sale on 10 Oct 2026')).toBeVisible();
  expect(screen.queryByText('Monthly rent roll')).toBeNull();
});

test.each([
  [['Next: add the units'], { buildings: [buildBuilding()] }],
  [['Next: add the tenants'], VACANT_NOTEBOOK],
  [['Next: add the equipment'], OCCUPIED_NOTEBOOK],
  [[], { ...OCCUPIED_NOTEBOOK, equipment: [OVERDUE_PUMP] }],
])('the detail offers the setup steps %j', async (expected, notebook) => {
  await renderApp(notebook, '/buildings/building-1');

  expect(listControlLabels(/^Next: /).map((label) => label.split(' · ')[0])).toEqual(expected);
});

describe('deletion', () => {
  test('the confirmation counts the dependent rows', async () => {
    await renderApp(OCCUPIED_NOTEBOOK, '/forms/building/building-1');

    await pressButtons('Delete building');

    expect(screen.getByText(/deletes its 2 units, 1 tenancy and 1 record\./)).toBeVisible();
  });

  test('cancelling keeps the building', async () => {
    const { repository } = await renderApp(VACANT_NOTEBOOK, '/forms/building/building-1');

    await pressButtons('Delete building', 'Cancel');

    expect(await repository.listBuildings()).toHaveLength(1);
  });

  test.each(['Edit building', 'More actions'])(
    'deleting through "%s" returns to the root of the stack',
    async (buttonLabel) => {
      await renderApp(VACANT_NOTEBOOK);

      await pressButtons(/^Maple Court/, buttonLabel, 'Delete building', 'Delete');

      expect([getScreenTitle(), router.canGoBack()]).toEqual(['Buildings', false]);
    },
  );
});
