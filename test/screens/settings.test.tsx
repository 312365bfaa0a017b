import { screen } from '@testing-library/react-native';

import { OCCUPIED_NOTEBOOK } from '../notebooks';
import { createTestEnvironment, launchApp, renderApp } from '../render-app';
import { chooseOption, getControl, getScreenTitle, pressButtons, submitForm } from '../user-actions';

describe('the Settings button', () => {
  test.each([
    ['empty', {}],
    ['populated', OCCUPIED_NOTEBOOK],
  ])('opens Settings when the notebook is %s', async (_state, data) => {
    await renderApp(data);

    await pressButtons('Settings');

    expect(getScreenTitle()).toBe('Settings');
  });

  test.each([
    ['is pending', () => new Promise<never>(() => undefined)],
    ['has failed', () => Promise.reject(new Error('injected fault'))],
  ])('opens Settings when the read of the buildings %s', async (_state, readBuildings) => {
    const { driver, services } = await createTestEnvironment();
    const { selectRows } = driver;
    driver.selectRows = (sql, parameters) =>
      sql.includes('buildings') ? readBuildings() : selectRows(sql, parameters);
    await launchApp(services);

    await pressButtons('Settings');

    expect(getScreenTitle()).toBe('Settings');
  });
});

test('a currency changes the symbol and not the amount', async () => {
  await renderApp(OCCUPIED_NOTEBOOK, '/settings');

  await pressButtons(/^Currency display/);
  await chooseOption(/^Dollar/);
  await pressButtons('Back');

  expect(getControl(/^Maple Court/)).toHaveTextContent(/\$60,000/);
});

describe('the due-soon window', () => {
  test('displays a saved value', async () => {
    await renderApp({}, '/settings');

    await pressButtons(/^Due-soon window/);
    await submitForm({ 'Days of notice': '0' });

    expect(screen.getByText('0 days')).toBeVisible();
  });

  test.each(['366', ''])('rejects "%s"', async (text) => {
    await renderApp({}, '/settings');

    await pressButtons(/^Due-soon window/);
    await submitForm({ 'Days of notice': text });

    expect(screen.getByText('Enter a whole number from 0 to 365.')).toBeOnTheScreen();
  });
});

describe('the theme', () => {
  test('applies to the screen', async () => {
    await renderApp({}, '/settings');

    await chooseOption('Dark');

    expect(screen.getByText('Theme')).toHaveStyle({ color: '#FAFAFA' });
  });

  test('applies to native controls at launch and on change', async () => {
    const { services } = await createTestEnvironment();
    const setNativeThemeMode = jest.fn();
    await launchApp({ ...services, setNativeThemeMode });

    await pressButtons('Settings');
    await chooseOption('Dark');

    expect(setNativeThemeMode.mock.calls).toEqual([['system'], ['dark']]);
  });

  test('stays unchanged when it cannot be saved', async () => {
    const { driver } = await renderApp({}, '/settings');
    await driver.executeScript('PRAGMA query_only = ON');

    await chooseOption('Dark');

    expect(screen.getByText("Couldn't save; try again")).toBeOnTheScreen();
    expect(getControl('System', 'radio')).toBeChecked();
  });
});

test.each([
  ['the version', /^Version \d+\.\d+\.\d+$/],
  ['that nothing is collected', /no account, advertising, analytics or crash reports/],
  ['how to exclude the notebook from an iPhone backup', /includes this notebook.*switch off Munafuda/],
  ['how to move to a new phone', 'Import on the new phone'],
])('About states %s', async (_topic, text) => {
  await renderApp({}, '/settings');

  await pressButtons(/^About Munafuda/);

  expect(screen.getByText(text)).toBeVisible();
});
