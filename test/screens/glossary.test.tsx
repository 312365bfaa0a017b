import { screen } from '@testing-library/react-native';

import { VACANT_NOTEBOOK } from '../notebooks';
import { renderApp } from '../render-app';
import { chooseOption, fillFields, getScreenTitle, listControlLabels, pressButtons } from '../user-actions';

test('a topic narrows the search results', async () => {
  await renderApp({}, '/glossary');

  await fillFields({ 'Search terms': 'yield' });
  await chooseOption('Leasing 1');

  expect(listControlLabels(/（/)).toEqual(['Standard rent · 募集賃料（ぼしゅうちんりょう）']);
});

test('a related term is pushed on the stack', async () => {
  await renderApp({}, '/glossary', '/glossary/gross-yield');

  await pressButtons('Net yield');
  expect(getScreenTitle()).toBe('Net yield');

  await pressButtons('Back');
  expect(getScreenTitle()).toBe('Gross yield');
});

test("a figure's help button opens its entry in a sheet", async () => {
  await renderApp(VACANT_NOTEBOOK, '/buildings/building-1');

  await pressButtons('Explain Occupancy');

  expect(screen.getByText('Occupancy = occupied units ÷ total units × 100')).toBeVisible();
});
