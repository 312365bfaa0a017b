import { screen } from '@testing-library/react-native';

import { MINIMAL_NOTEBOOK } from '../backup/backup-builders';
import { OCCUPIED_NOTEBOOK } from '../notebooks';
import { renderApp } from '../render-app';
import { chooseOption, getControl, getScreenTitle, pressButtons } from '../user-actions';

const eraseAllData = () => pressButtons('Erase all data', 'Erase everything');

test('the confirmation counts what is deleted', async () => {
  await renderApp(OCCUPIED_NOTEBOOK, '/settings');

  await pressButtons('Erase all data');

  expect(screen.getByText(/^This deletes 1 building, 2 units, 1 tenancy and 1 record /)).toBeOnTheScreen();
});

test('Cancel keeps the notebook', async () => {
  const { repository } = await renderApp(OCCUPIED_NOTEBOOK, '/settings');

  await pressButtons('Erase all data', 'Cancel');

  expect((await repository.countRows()).buildings).toBe(1);
});

test.each([
  ['/buildings', 'Add your first building'],
  ['/buildings/building-1', 'This building is no longer in your notebook'],
  ['/buildings/unit/unit-1', 'This unit is no longer in your notebook'],
  ['/records', 'No records yet'],
])('the screen %s, left open during an erase, then reads "%s"', async (path, expected) => {
  await renderApp(MINIMAL_NOTEBOOK, path, '/settings');

  await eraseAllData();
  await pressButtons('Back');

  expect(screen.getByText(expected)).toBeVisible();
});

test('a screen displays no erased row while it reloads', async () => {
  const { driver } = await renderApp(MINIMAL_NOTEBOOK, '/settings');
  await eraseAllData();
  driver.selectRows = () => new Promise(() => undefined);

  await pressButtons('Back');

  expect(screen.queryByText('Maple Court')).toBeNull();
});

test('the settings return to their defaults', async () => {
  await renderApp({}, '/settings');
  await chooseOption('Dark');

  await eraseAllData();

  expect(getControl('System', 'radio')).toBeChecked();
});

test('cached files are deleted and the database is compacted', async () => {
  const { driver, services } = await renderApp(OCCUPIED_NOTEBOOK, '/settings');
  const executeScript = jest.spyOn(driver, 'executeScript');

  await eraseAllData();

  expect(services.files.deleteCachedFiles).toHaveBeenCalledTimes(1);
  expect(executeScript).toHaveBeenLastCalledWith('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)');
});

test('a failed erase is reported', async () => {
  const { driver } = await renderApp(OCCUPIED_NOTEBOOK, '/settings');
  await driver.executeScript('PRAGMA query_only = ON');

  await eraseAllData();

  expect(getScreenTitle()).toBe("Couldn't erase");
});

test('a cached file that cannot be deleted is reported as an incomplete erase', async () => {
  const { services } = await renderApp(OCCUPIED_NOTEBOOK, '/settings');
  services.files.deleteCachedFiles.mockRejectedValue(new Error('EIO'));

  await eraseAllData();

  expect(getScreenTitle()).toBe("Couldn't finish erasing");
});
