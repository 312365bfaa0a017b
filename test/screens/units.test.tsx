import { screen } from '@testing-library/react-native';

import { buildBuilding } from '../builders';
import { OCCUPIED_NOTEBOOK, VACANT_NOTEBOOK } from '../notebooks';
import { renderApp } from '../render-app';
import {
  chooseOption,
  fillFields,
  getScreenTitle,
  listControlLabels,
  pressButtons,
  pressControl,
  submitForm,
} from '../user-actions';

const BATCH_FORM_PATH = '/forms/unit/batch?buildingId=building-1';
const listLabels = async (repository) => (await repository.listUnits('building-1')).map(({ label }) => label);

describe('the batch form', () => {
  test('creates every unit that was not excluded in the preview', async () => {
    const { repository } = await renderApp({ buildings: [buildBuilding({ floors: 2 })] }, BATCH_FORM_PATH);

    await fillFields({ 'Units per floor': '4', 'Standard rent': '60000' });
    await pressControl('Unit 104', 'checkbox');
    await submitForm();

    expect(await listLabels(repository)).toEqual(['101', '102', '103', '201', '202', '203', '204']);
  });

  test('skips the labels that exist', async () => {
    const { repository } = await renderApp(VACANT_NOTEBOOK, BATCH_FORM_PATH);

    await submitForm({ Floors: '1', 'Units per floor': '3', 'Standard rent': '60000' });

    expect(await listLabels(repository)).toEqual(['101', '102', '103']);
  });

  test('reports a batch that exceeds the unit limit', async () => {
    await renderApp(VACANT_NOTEBOOK, BATCH_FORM_PATH);

    await submitForm({ Floors: '20', 'Units per floor': '50', 'Standard rent': '60000' });

    expect(screen.getByText('A building can have up to 500 units. This would make 1000.')).toBeOnTheScreen();
  });
});

test('the list can be filtered by status', async () => {
  await renderApp(OCCUPIED_NOTEBOOK, '/buildings/building-1/units');

  await chooseOption('Vacant 1');

  expect(listControlLabels(/^Unit /)).toEqual(['Unit 102 · Vacant']);
});

test('an edited label appears on the detail', async () => {
  await renderApp(VACANT_NOTEBOOK, '/buildings/unit/unit-1');

  await pressButtons('Edit unit');
  await submitForm({ 'Unit label': 'Shop' });

  expect(getScreenTitle()).toBe('Unit Shop');
});

test('deleting a unit returns to the building, which no longer lists it', async () => {
  await renderApp(OCCUPIED_NOTEBOOK);

  await pressButtons(/^Maple Court/, /^Unit 101/, 'Edit unit', 'Delete unit', 'Delete');

  expect(listControlLabels(/^Unit /)).toEqual(['Unit 102 · Vacant']);
});

test('deleting a unit removes its detail from the stack', async () => {
  await renderApp(OCCUPIED_NOTEBOOK);

  await pressButtons(/^Maple Court/, /^Unit 101/, 'Edit unit', 'Delete unit', 'Delete', 'Back');

  expect(getScreenTitle()).toBe('Buildings');
});
