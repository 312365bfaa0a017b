import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { buildEvent } from '../builders';
import { OCCUPIED_NOTEBOOK, OVERDUE_PUMP, VACANT_NOTEBOOK } from '../notebooks';
import { renderApp } from '../render-app';
import {
  fillFields,
  getControl,
  getMetric,
  listControlLabels,
  openTab,
  pressButtons,
  submitForm,
} from '../user-actions';

test('1: a fresh install has no buildings and a populated glossary', async () => {
  await renderApp();
  expect(screen.getByText('Add your first building')).toBeVisible();

  await openTab('Glossary');
  expect(getControl(/^Acquisition costs/)).toBeVisible();
});

test('2: a new building with two units is listed at 0% occupancy', async () => {
  await renderApp();

  await pressButtons('Add building');
  await submitForm({ Name: 'Maple Court' });
  await pressButtons(/^Maple Court/, 'Add unit');
  await submitForm({ 'Unit label': '101', 'Standard rent': '60,000' });
  await pressButtons('Add unit');
  await submitForm({ 'Unit label': '102', 'Standard rent': '60,000' });
  await pressButtons('Back');

  expect(getControl(/^Maple Court/)).toHaveTextContent(/2 units.*Occupancy0% · 0 of 2/);
});

test('3: a move-in updates occupancy and the rent roll', async () => {
  await renderApp(VACANT_NOTEBOOK);

  await pressButtons(/^Maple Court/, /^Unit 101/, 'Move-in');
  await submitForm({ 'Monthly rent': '60,000' });
  await pressButtons('Back');

  expect(getMetric('Occupancy').getByText('50%')).toBeVisible();
  expect(getMetric('Monthly rent roll').getByText('¥60,000')).toBeVisible();
});

test('4: an overlapping move-in is rejected', async () => {
  const { driver } = await renderApp(OCCUPIED_NOTEBOOK);

  await pressButtons(/^Maple Court/, /^Unit 101/, 'Move-in', 'Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/overlaps the tenancy from 1 Apr 2025/);
  expect(await driver.selectRows('SELECT id FROM tenancies')).toEqual([{ id: 'tenancy-1' }]);
});

test('5: a rent change updates the rent roll and the timeline', async () => {
  await renderApp(OCCUPIED_NOTEBOOK);

  await pressButtons(/^Maple Court/, /^Unit 101/, 'Change rent');
  await submitForm({ 'New rent': '62,000' });

  await pressButtons('Back');
  expect(getMetric('Monthly rent roll').getByText('¥62,000')).toBeVisible();
  await openTab('Records');
  expect(screen.getByText('Rent change to 62,000')).toBeVisible();
});

test('6: an item past its inspection date is overdue, and so is its building', async () => {
  await renderApp(VACANT_NOTEBOOK);

  await pressButtons(/^Maple Court/, 'Add equipment');
  await submitForm({ Name: 'Water pump', 'Inspection cycle': '12', 'Last inspected': '2025-11-08' });

  await pressButtons(/^Health check/);
  expect(getControl(/^Water pump · Overdue/)).toHaveTextContent(/Inspection 2 months overdue/);
  await pressButtons('Back', 'Back');
  expect(screen.getByText('Overdue')).toHaveStyle({ color: '#B91C1C' });
});

test('7: a done inspection dated today makes an overdue item ok', async () => {
  await renderApp({ ...VACANT_NOTEBOOK, equipment: [OVERDUE_PUMP] });

  await pressButtons(/^Maple Court/, /^Health check/, /^Water pump/, 'Save');

  expect(listControlLabels(/^Water pump/)).toEqual(['Water pump · OK · next inspection 8 Jan 2028']);
});

test('8: a scenario displays its yield, debt service and cash flow', async () => {
  await renderApp(VACANT_NOTEBOOK);

  await openTab('Analysis');
  await pressButtons('Add scenario');
  await fillFields({
    Price: '50,000,000',
    'Annual rent when full': '4,000,000',
    'Vacancy rate': '5',
    'Annual operating expenses': '600,000',
    'Loan amount': '40,000,000',
    Interest: '0',
    Term: '20',
  });

  expect(getMetric('Gross yield').getByText('8.00%')).toBeVisible();
  expect(getMetric('Annual debt service').getByText('¥2,000,000')).toBeVisible();
  expect(getMetric('Annual cash flow').getByText('¥1,200,000')).toBeVisible();
});

test('9: a search filters the records until it is cleared', async () => {
  const events = ['Pump seal', 'Roof leak', 'New water pump'].map((title, index) =>
    buildEvent({ id: `event-${index}`, title }),
  );
  await renderApp({ ...VACANT_NOTEBOOK, events });
  await openTab('Records');
  const listTitles = () =>
    listControlLabels(/ · Repair · /)
      .map((label) => label.split(' · ')[0])
      .sort();

  await fillFields({ 'Search records': 'pump' });
  expect(listTitles()).toEqual(['New water pump', 'Pump seal']);

  await pressButtons('Clear search');
  expect(listTitles()).toEqual(['New water pump', 'Pump seal', 'Roof leak']);
});

describe('with the network offline', () => {
  beforeAll(() => onlineManager.setOnline(false));
  afterAll(() => onlineManager.setOnline(true));

  test('10: an event can be created, edited and deleted', async () => {
    await renderApp(VACANT_NOTEBOOK);
    await openTab('Records');

    await pressButtons('Add record');
    await submitForm({ Title: 'Pump seal', Cost: '18000' });
    await pressButtons(/^Pump seal.*¥18,000/);
    await submitForm({ Cost: '19000' });
    await pressButtons(/^Pump seal.*¥19,000/, 'Delete record', 'Delete');

    expect(screen.getByText('No records yet')).toBeVisible();
  });
});

test('11: an export restores the buildings and records after an erase', async () => {
  const { services } = await renderApp({ ...VACANT_NOTEBOOK, events: [buildEvent()] });

  await pressButtons('Settings', 'Export all data', 'Erase all data', 'Erase everything', 'Back');
  expect(screen.getByText('Add your first building')).toBeVisible();

  const bytes = Buffer.from(services.files.shareFile.mock.calls[0][0].textChunks.join(''));
  services.files.pickFile.mockResolvedValue({
    name: 'backup.json',
    byteCount: bytes.length,
    readBytes: async () => bytes,
  });
  await pressButtons('Settings', 'Import from a file', 'Import', 'Back');
  expect(getControl(/^Maple Court · 2 units/)).toBeVisible();
  await openTab('Records');
  expect(getControl(/^Pump pressure switch/)).toBeVisible();
});

test('12: a glossary entry displays its formula and worked example', async () => {
  await renderApp();

  await openTab('Glossary');
  await fillFields({ 'Search terms': 'gross' });
  await pressButtons(/^Gross yield/);

  expect(screen.getByText('Gross yield = annual rent when full ÷ price × 100')).toBeVisible();
  expect(screen.getByText(/¥4,000,000 ÷ ¥50,000,000 × 100 = 8.00%/)).toBeVisible();
});
