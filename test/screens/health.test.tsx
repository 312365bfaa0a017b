import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildEquipment, buildEvent } from '../builders';
import { OVERDUE_PUMP, VACANT_NOTEBOOK } from '../notebooks';
import { renderApp } from '../render-app';
import {
  advanceTime,
  chooseOption,
  getControl,
  getField,
  getMetric,
  getScreenTitle,
  listControlLabels,
  pressButtons,
  runAction,
  submitForm,
  toggleSwitch,
} from '../user-actions';

const HEALTH_PATH = '/buildings/building-1/health';
const OLD_HEATER = buildEquipment({
  name: 'Water heater',
  installedDate: '2012-03-01',
  expectedLifeYears: 7,
  replacementCost: 90_000,
});
const renderEquipment = (item, ...paths) => renderApp({ ...VACANT_NOTEBOOK, equipment: [item] }, ...paths);

describe('equipment', () => {
  const FORM_PATH = '/forms/equipment/new?buildingId=building-1';

  test('a preset fills in the name, category, cycle and life, but no price', async () => {
    const { driver } = await renderApp(VACANT_NOTEBOOK, FORM_PATH);

    await pressButtons('More presets', 'Elevator', 'Save');

    expect(await driver.selectRows('SELECT * FROM equipment')).toMatchObject([
      {
        name: 'Elevator',
        category: 'elevator',
        inspectionCycleMonths: 12,
        expectedLifeYears: 30,
        replacementCost: null,
      },
    ]);
  });

  test('"Save and add another" keeps only the category', async () => {
    await renderApp(VACANT_NOTEBOOK, FORM_PATH);

    await pressButtons('Water pump', 'Save and add another');

    expect(getField('Name')).toHaveDisplayValue('');
    expect(getControl('Category: Water')).toBeVisible();
  });

  test('the detail totals the costs of its done records', async () => {
    const events = [
      buildEvent({ equipmentId: 'equipment-1', cost: 18_000 }),
      buildEvent({ id: 'event-2', cost: 5000 }),
    ];

    await renderApp(
      { ...VACANT_NOTEBOOK, equipment: [OVERDUE_PUMP], events },
      '/buildings/equipment/equipment-1',
    );

    expect(getMetric('Cost so far').getByText('¥18,000')).toBeVisible();
  });

  test('deleting an item returns to its building', async () => {
    await renderEquipment(OVERDUE_PUMP);

    await pressButtons(/^Maple Court/, /^Water pump/, 'Edit equipment', 'Delete equipment', 'Delete');

    expect(getControl(/^Health check · No equipment · Score —/)).toBeVisible();
  });
});

describe('health check', () => {
  test('an item that is overdue by age opens a repair', async () => {
    await renderEquipment(OLD_HEATER, HEALTH_PATH);

    await pressButtons(/^Water heater/);

    expect(getControl('Repair', 'radio')).toBeChecked();
  });

  test('a replacement makes an old item ok', async () => {
    await renderEquipment(OLD_HEATER, HEALTH_PATH);

    await pressButtons(/^Water heater/);
    await toggleSwitch('Replaced with a new one');
    await submitForm();

    expect(listControlLabels(/^Water heater/)).toEqual(['Water heater · OK · 0 of 7 years used']);
  });

  test('an unknown item links to its form', async () => {
    await renderEquipment(buildEquipment(), HEALTH_PATH);

    await pressButtons('Add dates to Water pump');

    expect(getScreenTitle()).toBe('Edit equipment');
  });
});

describe('an item that is due today', () => {
  const DUE_TODAY = buildEquipment({ installedDate: '2026-01-08', inspectionCycleMonths: 12 });

  test('becomes overdue after midnight while the app is open', async () => {
    const { clock } = await renderEquipment(DUE_TODAY);

    clock.currentTime = new Date(2027, 0, 9);
    await advanceTime(10_000);

    expect(await screen.findByText('Overdue')).toBeVisible();
  });

  test('becomes overdue when the app returns from the background a day later', async () => {
    jest.mocked(AppState.addEventListener).mockClear();
    const { clock } = await renderEquipment(DUE_TODAY);

    clock.currentTime = new Date(2027, 0, 9);
    await runAction(() =>
      jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active')),
    );

    expect(screen.getByText('Overdue')).toBeVisible();
  });
});

describe('needs attention', () => {
  test('has no row while nothing needs attention', async () => {
    await renderApp(VACANT_NOTEBOOK);

    expect(listControlLabels(/attention/)).toEqual([]);
  });

  test('records an overdue inspection in three taps from launch', async () => {
    await renderEquipment(OVERDUE_PUMP);

    await pressButtons(/^1 thing needs attention/, /^Water pump/, 'Save');

    expect(screen.getByText('Nothing needs attention')).toBeVisible();
  });

  test('"Mark done" dates a planned record today by default', async () => {
    const events = [buildEvent({ type: 'inspection', status: 'open', date: '2027-06-01' })];
    const { repository } = await renderApp({ ...VACANT_NOTEBOOK, events }, '/buildings/attention');

    await pressButtons(/^Mark done: /, 'Mark done');

    expect(await repository.getEvent('event-1')).toMatchObject({ status: 'done', date: '2027-01-08' });
  });

  test.each([
    ['keeps the quoted cost', {}, 50_000],
    ['stores the final cost', { Cost: '48,000' }, 48_000],
  ])('"Mark done" %s', async (_description, fields, expectedCost) => {
    const events = [buildEvent({ status: 'open', cost: 50_000 })];
    const { repository } = await renderApp({ ...VACANT_NOTEBOOK, events }, '/buildings/attention');

    await pressButtons(/^Mark done: /);
    await submitForm(fields, 'Mark done');

    expect((await repository.getEvent('event-1')).cost).toBe(expectedCost);
  });
});

describe('repair forecast', () => {
  const FORECAST_PATH = '/buildings/building-1/forecast';

  test.each([
    ['10 years', '¥1,500'],
    ['30 years', '¥1,250'],
  ])('over %s has a monthly reserve of %s', async (periodLabel, expected) => {
    await renderEquipment(OLD_HEATER, FORECAST_PATH);

    await chooseOption(periodLabel);

    expect(getMetric('Set aside monthly').getByText(expected)).toBeVisible();
  });

  test('includes an excluded item once its missing cost is entered', async () => {
    await renderEquipment({ ...OLD_HEATER, replacementCost: null }, FORECAST_PATH);

    await pressButtons('Water heater · Add its replacement cost');
    await submitForm({ 'Replacement cost': '90000' });

    expect(getMetric('Next 10 years').getByText('¥180,000')).toBeVisible();
  });
});
