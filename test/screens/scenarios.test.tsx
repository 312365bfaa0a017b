import { screen } from '@testing-library/react-native';

import { buildBuilding, buildEquipment, buildEvent, buildScenario } from '../builders';
import { OCCUPIED_NOTEBOOK, VACANT_NOTEBOOK } from '../notebooks';
import { renderApp } from '../render-app';
import {
  fillFields,
  getControl,
  getField,
  getMetric,
  getScreenTitle,
  listControlLabels,
  pressButtons,
  submitForm,
  toggleSwitch,
} from '../user-actions';

const NEW_SCENARIO_PATH = '/scenario/new?buildingId=building-1';
const renderEditor = (data = {}) =>
  renderApp(
    { ...VACANT_NOTEBOOK, scenarios: [buildScenario()], ...data },
    '/analysis',
    '/scenario/scenario-1',
  );

test('the empty list leads to the building form if there is no building', async () => {
  await renderApp({}, '/analysis');

  await pressButtons('Add building');

  expect(getScreenTitle()).toBe('Add building');
});

describe('a new scenario', () => {
  test('is prefilled from the building and its rent roll', async () => {
    const buildings = [buildBuilding({ purchasePrice: 18_000_000, acquisitionCosts: 900_000 })];
    const { repository } = await renderApp({ ...OCCUPIED_NOTEBOOK, buildings }, NEW_SCENARIO_PATH);

    await submitForm();

    expect(await repository.listScenarios()).toMatchObject([
      { annualRentFull: 1_440_000, price: 18_000_000, costs: 900_000 },
    ]);
  });

  test('has a name that no other scenario of the building has', async () => {
    await renderApp(
      { ...VACANT_NOTEBOOK, scenarios: [buildScenario({ name: 'Scenario 2' })] },
      NEW_SCENARIO_PATH,
    );

    expect(getField('Name')).toHaveDisplayValue('Scenario 3');
  });

  test("offers last year's spending as its operating expenses", async () => {
    const events = [
      buildEvent({ date: '2026-05-01', cost: 250_000 }),
      buildEvent({ id: 'event-2', cost: 9000 }),
    ];
    await renderApp({ ...VACANT_NOTEBOOK, events }, NEW_SCENARIO_PATH);

    await pressButtons(/^Use last year’s spending/);

    expect(getField('Annual operating expenses')).toHaveDisplayValue('250,000');
  });
});

describe('the editor', () => {
  test('displays a dash only for the results that depend on an invalid input', async () => {
    await renderEditor();

    await fillFields({ Term: '0' });

    expect(getMetric('Annual cash flow').getByText('—')).toBeVisible();
    expect(getMetric('Net yield').getByText('6.40%')).toBeVisible();
  });

  test('includes a loss in the text of the rent bar', async () => {
    await renderEditor();

    await fillFields({ Term: '10' });

    expect(listControlLabels(/^Where the rent goes/, 'img')).toEqual([
      'Where the rent goes: Vacancy ¥200,000, Expenses ¥600,000, Loan ¥4,000,000, Loss ¥800,000',
    ]);
  });

  test('updates the list on save', async () => {
    await renderEditor();

    await submitForm({ Interest: '2' });

    expect(listControlLabels(/^Base case/)).toEqual([
      'Base case · Cash flow ¥771,760 · Net yield 6.40% · DSCR 1.32',
    ]);
  });

  test('duplicates unsaved edits into a copy and opens it', async () => {
    const { repository } = await renderEditor();
    await fillFields({ Interest: '2' });

    await pressButtons('Duplicate scenario');

    expect(getScreenTitle()).toBe('Base case (copy)');
    expect(await repository.listScenarios()).toMatchObject([{ interestPct: 0 }, { interestPct: 2 }]);
  });

  test('deletes the scenario', async () => {
    await renderEditor();

    await pressButtons('Delete scenario', 'Delete');

    expect(screen.getByText('No scenarios yet')).toBeVisible();
  });

  test('displays the error instead of opening a view with invalid input', async () => {
    await renderEditor();
    await fillFields({ Term: '51' });

    await pressButtons('What if');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 1 to 50.');
  });
});

describe('year by year', () => {
  test('names the first year that the repair forecast makes negative', async () => {
    await renderEditor({
      equipment: [
        buildEquipment({ installedDate: '2014-06-01', expectedLifeYears: 15, replacementCost: 2_000_000 }),
      ],
    });
    await pressButtons('Year by year');
    expect(screen.getByText('No year runs short')).toBeVisible();

    await toggleSwitch('Subtract the repair forecast');

    expect(screen.getByText('2029 (year 3) is the first to run short, by ¥800,000')).toBeVisible();
  });

  describe('with a rent decline', () => {
    async function enterRentDecline() {
      const environment = await renderEditor();
      await pressButtons('Year by year');
      await fillFields({ 'Yearly rent decline': '1' });
      return environment;
    }

    test('reduces the income from year 2', async () => {
      await enterRentDecline();

      expect(getControl(/^2028 · Cash flow ¥1,162,000 · Income ¥3,762,000/, 'group')).toBeVisible();
    });

    test("leaves the editor's results unchanged", async () => {
      await enterRentDecline();

      await pressButtons('Back');

      expect(getMetric('Annual cash flow').getByText('¥1,200,000')).toBeVisible();
    });

    test('stores the decline when the editor saves', async () => {
      const { repository } = await enterRentDecline();

      await pressButtons('Back', 'Save');

      expect((await repository.getScenario('scenario-1')).annualRentDeclinePct).toBe(1);
    });
  });
});

test('what if lists the higher interest and vacancy cases', async () => {
  await renderEditor();

  await pressButtons('What if');

  expect(listControlLabels(/ higher /, 'group')).toEqual([
    'Interest 1% · 1 point higher · DSCR 1.45 · Cash flow ¥992,507',
    'Interest 2% · 2 points higher · DSCR 1.32 · Cash flow ¥771,760',
    'Vacancy 15% · 10 points higher · DSCR 1.40 · Cash flow ¥800,000',
  ]);
});

test('compare states the yearly saving and the additional interest', async () => {
  const loanAmount = 30_000_000;
  await renderEditor({
    scenarios: [
      buildScenario({ loanAmount, interestPct: 2.3 }),
      buildScenario({ id: 'scenario-2', loanAmount, interestPct: 2.8, termYears: 12 }),
    ],
  });

  await pressButtons('Compare');

  expect(getMetric('This one pays').getByText('¥1,073,595 less')).toBeVisible();
  expect(getMetric('Over the whole term').getByText('¥2,099,014 more')).toBeVisible();
});
