import { screen } from '@testing-library/react-native';

import { buildEvent } from '../builders';
import { OCCUPIED_NOTEBOOK } from '../notebooks';
import { renderApp } from '../render-app';
import { getMetric, getTab, pressButtons } from '../user-actions';

const NOTEBOOK = {
  ...OCCUPIED_NOTEBOOK,
  events: [
    buildEvent({ id: 'repair', date: '2026-02-01', cost: 12_000 }),
    buildEvent({ id: 'tax', date: '2026-03-01', cost: 90_000, costCategory: 'taxes' }),
    buildEvent({ id: 'estimate', date: '2026-03-02', cost: 50_000, status: 'open' }),
    buildEvent({ id: 'no-cost', date: '2026-03-03' }),
  ],
};

async function renderSummary(path = '/buildings/building-1') {
  const environment = await renderApp(NOTEBOOK, path);
  await pressButtons('More actions', 'Yearly summary');
  return environment;
}

test('opens on the previous year in January, beside the year before', async () => {
  await renderSummary();

  expect(getMetric('Rent under contract').getByText('¥720,000')).toBeVisible();
  expect(getMetric('Rent under contract').getByText('2025: ¥540,000')).toBeVisible();
});

test('the stepper changes the year', async () => {
  await renderSummary();

  await pressButtons('Previous year');

  expect(getMetric('Rent under contract').getByText('¥540,000')).toBeVisible();
});

test.each([
  [/^Total spent/, '2 records', 'Spent ¥102,000'],
  [/^Repairs/, '1 record', 'Spent ¥12,000'],
  [/^March 2026/, '1 record', 'Spent ¥90,000'],
])('%s opens the records that it totals', async (rowLabel, expectedCount, expectedTotal) => {
  await renderSummary();

  await pressButtons(rowLabel);

  expect(screen.getByText(expectedCount)).toBeVisible();
  expect(screen.getByText(expectedTotal)).toBeVisible();
});

test('the records of a summary opened from Records stay in that tab', async () => {
  await renderSummary('/records');

  await pressButtons(/^Total spent/);

  expect(screen.getByText('2 records')).toBeVisible();
  expect(getTab('Records')).toBeSelected();
});

test('is shared as CSV with one column per year', async () => {
  const { services } = await renderSummary();

  await pressButtons('Share as CSV');

  const lines = services.files.shareFile.mock.calls[0][0].textChunks.join('').split('\r\n');
  expect(lines).toEqual(
    expect.arrayContaining([
      '\ufeffMaple Court,2026,2025',
      'Rent under contract,720000,540000',
      'Spent: Taxes,90000,0',
      'Spent in Feb,12000,0',
    ]),
  );
});
