import { Dimensions } from 'react-native';

import { buildScenario, buildTenancy } from '../builders';
import { OCCUPIED_NOTEBOOK, OVERDUE_PUMP } from '../notebooks';
import { renderApp } from '../render-app';
import { chooseOption, getMetric, getScreenTitle, pressButtons, submitForm } from '../user-actions';

const NOTEBOOK = {
  ...OCCUPIED_NOTEBOOK,
  equipment: [OVERDUE_PUMP],
  scenarios: [buildScenario(), buildScenario({ id: 'scenario-2', name: 'No loan', loanAmount: 0 })],
};

beforeAll(() => Dimensions.set({ window: { width: 320, height: 844, scale: 2, fontScale: 2 } }));

test.each([
  ['/buildings/building-1', 'Maple Court'],
  ['/buildings/building-1/trends', 'Trends'],
  ['/buildings/building-1/health', 'Health check'],
  ['/buildings/unit/unit-1', 'Unit 101'],
  ['/buildings/summary', 'Yearly summary'],
  ['/records', 'Records'],
  ['/glossary', 'Glossary'],
  ['/settings', 'Settings'],
])('%s renders in the stacked layout', async (path, expectedTitle) => {
  await renderApp(NOTEBOOK, path);

  expect(getScreenTitle()).toBe(expectedTitle);
});

test('the type of a record is chosen in a picker', async () => {
  const { repository } = await renderApp(NOTEBOOK, '/forms/event/new');

  await pressButtons('Repair');
  await chooseOption('Contact');
  await submitForm({ Title: 'Monthly report' });

  expect(await repository.listEvents({}, 1)).toMatchObject([{ type: 'contact' }]);
});

test('a move-in chosen in the picker asks for its unit', async () => {
  await renderApp(NOTEBOOK, '/forms/event/new');

  await pressButtons('Repair');
  await chooseOption('Move-in');

  expect(getScreenTitle()).toBe('Which unit?');
});

test('a comparison names the scenario of each value', async () => {
  await renderApp(NOTEBOOK, '/scenario/scenario-1');

  await pressButtons('Compare');

  expect(getMetric('Annual cash flow').getByText('No loan')).toBeVisible();
});

test.each([
  [60_000, '¥60,000', 18],
  [100_000_000_000, '¥100,000,000,000', 13],
])('a rent of %i is displayed as %s at font size %i, which fits one line', async (rent, text, fontSize) => {
  await renderApp({ ...NOTEBOOK, tenancies: [buildTenancy({ rent })] }, '/buildings/unit/unit-1');

  expect(getMetric('Rent').getByText(text)).toHaveStyle({ fontSize });
});
