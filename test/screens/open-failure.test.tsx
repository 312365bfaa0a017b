import { screen } from '@testing-library/react-native';

import { VACANT_NOTEBOOK } from '../notebooks';
import { createTestEnvironment, launchApp } from '../render-app';
import { getControl, getScreenTitle, pressButtons } from '../user-actions';

async function launchWithOpenFailure() {
  const { services } = await createTestEnvironment(VACANT_NOTEBOOK);
  services.openSqlDriver.mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
  await launchApp(services);
}

test('a database that cannot be opened is reported instead of an empty notebook', async () => {
  await launchWithOpenFailure();

  expect(getScreenTitle()).toBe("Couldn't open your notebook");
});

test('Try again opens the notebook once the failure has cleared', async () => {
  await launchWithOpenFailure();

  await pressButtons('Try again');

  expect(getControl(/^Maple Court/)).toBeVisible();
});

test('a database from a newer version asks for an update', async () => {
  const { driver, services } = await createTestEnvironment();
  await driver.runStatement('UPDATE settings SET schemaVersion = 99');

  await launchApp(services);

  expect(screen.getByText(/saved by a newer Munafuda\. Update the app/)).toBeVisible();
});
