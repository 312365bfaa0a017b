import { screen } from '@testing-library/react-native';

import { buildBuilding, buildEvent } from '../builders';
import { OCCUPIED_NOTEBOOK, OVERDUE_PUMP, SECOND_BUILDING, VACANT_NOTEBOOK } from '../notebooks';
import { renderApp } from '../render-app';
import {
  chooseOption,
  fillFields,
  getControl,
  getField,
  getScreenTitle,
  listControlLabels,
  openTab,
  pressButtons,
  pressControl,
  submitForm,
} from '../user-actions';

const NOTEBOOK = {
  ...VACANT_NOTEBOOK,
  buildings: [buildBuilding(), SECOND_BUILDING],
  equipment: [OVERDUE_PUMP],
  events: [
    buildEvent({
      id: 'a',
      title: 'Pump seal',
      date: '2025-03-01',
      cost: 12_000,
      counterpart: 'Midori Plumbing',
    }),
    buildEvent({ id: 'b', title: 'Roof leak', date: '2026-06-01', cost: 50_000, status: 'open' }),
    buildEvent({
      id: 'c',
      title: 'Noise',
      type: 'contact',
      buildingId: 'building-2',
      notes: 'It comes from the lift shaft.',
    }),
  ],
};

const NEW_EVENT_PATH = '/forms/event/new';
const listTitles = () =>
  listControlLabels(/ · (Repair|Contact) · /)
    .map((label) => label.split(' · ')[0])
    .sort();

describe('the list', () => {
  test('displays the count and the done costs', async () => {
    await renderApp(NOTEBOOK, '/records');

    expect(screen.getByText('3 records')).toBeVisible();
    expect(screen.getByText('Spent ¥12,000')).toBeVisible();
  });

  test('has no search box while it is empty', async () => {
    await renderApp(VACANT_NOTEBOOK, '/records');

    expect(screen.queryByLabelText('Search records')).toBeNull();
  });

  test.each([
    [/^Building:/, 'Sakura Heights', ['Noise']],
    [/^Type:/, 'Repair', ['Pump seal', 'Roof leak']],
    [/^Dates:/, 'This year', ['Noise']],
    [/^Dates:/, 'Last year', ['Roof leak']],
  ])('is filtered by %s %s', async (chipLabel, optionLabel, expectedTitles) => {
    await renderApp(NOTEBOOK, '/records');

    await pressButtons(chipLabel);
    await chooseOption(optionLabel);

    expect(listTitles()).toEqual(expectedTitles);
  });

  test('is filtered by a typed date range', async () => {
    await renderApp(NOTEBOOK, '/records');

    await pressButtons(/^Dates:/);
    await chooseOption('Choose dates…');
    await submitForm({ To: '2025/3/1' }, 'Show records');

    expect(listTitles()).toEqual(['Pump seal']);
  });

  test('is filtered by open status', async () => {
    await renderApp(NOTEBOOK, '/records');

    await pressControl('Open', 'checkbox');

    expect(listTitles()).toEqual(['Roof leak']);
  });

  test.each([
    ['comes', 'It comes from the lift shaft.'],
    ['midori', 'Midori Plumbing'],
  ])('displays an excerpt for %s, which is not in the title', async (searchQuery, expectedExcerpt) => {
    await renderApp(NOTEBOOK, '/records');

    await fillFields({ 'Search records': searchQuery });

    expect(screen.getByText(expectedExcerpt)).toBeVisible();
  });

  test('is restored by "Clear filters" after a search without matches', async () => {
    await renderApp(NOTEBOOK, '/records');
    await fillFields({ 'Search records': 'boiler' });

    await pressButtons('Clear filters');

    expect(listTitles()).toEqual(['Noise', 'Pump seal', 'Roof leak']);
  });

  test('drops the filter of a deleted building', async () => {
    await renderApp(NOTEBOOK, '/records');
    await pressButtons(/^Building:/);
    await chooseOption('Sakura Heights');

    await openTab('Buildings');
    await pressButtons(/^Sakura Heights/, 'More actions', 'Delete building', 'Delete');
    await openTab('Records');

    expect(listTitles()).toEqual(['Pump seal', 'Roof leak']);
  });
});

describe('the form', () => {
  test('suggests a counterpart that was used before', async () => {
    await renderApp(NOTEBOOK, NEW_EVENT_PATH);

    await fillFields({ Counterpart: 'plum' });
    await pressButtons('Use Midori Plumbing');

    expect(getField('Counterpart')).toHaveDisplayValue('Midori Plumbing');
  });

  test('clears the unit and equipment when the building changes', async () => {
    await renderApp(
      NOTEBOOK,
      `${NEW_EVENT_PATH}?buildingId=building-1&unitId=unit-1&equipmentId=equipment-1`,
    );

    await pressButtons('Building: Maple Court');
    await chooseOption('Sakura Heights');

    expect(listControlLabels(/^(Unit|Equipment):/)).toEqual(['Unit: Whole building', 'Equipment: None']);
  });

  test('displays the cost category only once there is a cost', async () => {
    await renderApp(NOTEBOOK, NEW_EVENT_PATH);
    expect(listControlLabels(/^Cost category/)).toEqual([]);

    await fillFields({ Cost: '0' });
    expect(listControlLabels(/^Cost category/)).toEqual(['Cost category: Repairs']);
  });

  test('selects Open for a future date', async () => {
    await renderApp(NOTEBOOK, NEW_EVENT_PATH);

    await fillFields({ Date: '2027-06-01' });

    expect(getControl('Open', 'radio')).toBeChecked();
  });

  test('keeps a status that the user selected for a future date', async () => {
    await renderApp(NOTEBOOK, NEW_EVENT_PATH);
    await fillFields({ Date: '2027-06-01' });

    await chooseOption('Done');

    expect(getControl('Done', 'radio')).toBeChecked();
  });

  test('keeps only the building and type after "Save and add another"', async () => {
    await renderApp(NOTEBOOK, `${NEW_EVENT_PATH}?buildingId=building-2`);
    await chooseOption('Contact');

    await submitForm({ Title: 'Monthly report' }, 'Save and add another');

    expect(getControl('Building: Sakura Heights')).toBeVisible();
    expect(getControl('Contact', 'radio')).toBeChecked();
    expect(getField('Title')).toHaveDisplayValue('');
  });

  test.each(['Move-in', 'Move-out', 'Rent change'])(
    'asks for the unit of a %s and opens its form',
    async (typeLabel) => {
      await renderApp(OCCUPIED_NOTEBOOK, NEW_EVENT_PATH);

      await chooseOption(typeLabel);
      await chooseOption(/^Unit 101/);

      expect(getScreenTitle()).toBe(typeLabel);
    },
  );

  test('keeps the unit that it was opened for after "Save and add another"', async () => {
    await renderApp(NOTEBOOK, `${NEW_EVENT_PATH}?buildingId=building-1&unitId=unit-1`);

    await submitForm({ Title: 'Wallpaper' }, 'Save and add another');

    expect(getControl('Unit: 101')).toBeVisible();
  });

  test('does not ask for the unit of a move-in when one is selected', async () => {
    await renderApp(VACANT_NOTEBOOK, `${NEW_EVENT_PATH}?buildingId=building-1&unitId=unit-2`);

    await chooseOption('Move-in');

    expect(screen.getByText('Maple Court · Unit 102')).toBeVisible();
  });

  test('displays a date hint when an open record becomes done', async () => {
    await renderApp(NOTEBOOK, '/forms/event/b');

    await chooseOption('Done');

    expect(screen.getByText('Check that the date above is the day it was done.')).toBeVisible();
  });

  test('explains that a move-out needs a tenant', async () => {
    await renderApp(VACANT_NOTEBOOK, NEW_EVENT_PATH);

    await chooseOption('Move-out');

    expect(screen.getByText('Maple Court has no tenants. Record a move-in first.')).toBeVisible();
  });

  test('opens for the move-in of a deleted unit', async () => {
    await renderApp(
      { ...VACANT_NOTEBOOK, events: [buildEvent({ type: 'move_in', title: 'Move-in' })] },
      '/records',
    );

    await pressButtons(/^Move-in/);

    expect(getScreenTitle()).toBe('Edit record');
  });
});
