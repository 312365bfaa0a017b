import { screen } from '@testing-library/react-native';

import { buildBackup, buildPickedFile } from '../backup/backup-builders';
import { OCCUPIED_NOTEBOOK, SECOND_BUILDING } from '../notebooks';
import { renderApp } from '../render-app';
import { getControl, getScreenTitle, openTab, pressButtons } from '../user-actions';

const BACKUP_TEXT = JSON.stringify(buildBackup({ buildings: [SECOND_BUILDING] }));

/** Opens Settings on Maple Court's notebook and picks `file`, by default a backup of Sakura Heights. */
async function pickBackup(file = buildPickedFile(BACKUP_TEXT)) {
  const { repository, driver, services } = await renderApp(OCCUPIED_NOTEBOOK, '/settings');
  services.files.pickFile.mockResolvedValue(file);
  await pressButtons('Import from a file');
  const listBuildingNames = async () => (await repository.listBuildings()).map(({ name }) => name);
  return { driver, services, listBuildingNames };
}

describe('the confirmation', () => {
  test("displays the file's date", async () => {
    await pickBackup();

    expect(screen.getByText('Exported 20 Dec 2026')).toBeOnTheScreen();
  });

  test("displays the file's counts beside the phone's", async () => {
    await pickBackup();

    expect(screen.getAllByLabelText(/This phone/).map(({ props }) => props['aria-label'])).toEqual([
      'Buildings · File 1 · This phone 1',
      'Units · File 0 · This phone 2',
      'Tenancies · File 0 · This phone 1',
      'Rent changes · File 0 · This phone 0',
      'Equipment · File 0 · This phone 0',
      'Records · File 0 · This phone 1',
      'Scenarios · File 0 · This phone 0',
    ]);
  });

  test('Replace data replaces the notebook', async () => {
    const { listBuildingNames } = await pickBackup();

    await pressButtons('Replace data');

    expect(await listBuildingNames()).toEqual(['Sakura Heights']);
  });

  test('Cancel changes nothing', async () => {
    const { listBuildingNames } = await pickBackup();

    await pressButtons('Cancel');

    expect(await listBuildingNames()).toEqual(['Maple Court']);
  });

  test('Export first shares the stored notebook and returns to the confirmation', async () => {
    const { services } = await pickBackup();

    await pressButtons('Export first');

    expect(services.files.shareFile.mock.lastCall[0].textChunks.join('')).toContain('Maple Court');
    expect(getScreenTitle()).toBe('Import this file?');
  });
});

test('a cancelled picker opens no dialog', async () => {
  await pickBackup(null);

  expect(getScreenTitle()).toBe('Settings');
});

test.each([
  ['truncated', buildPickedFile(BACKUP_TEXT.slice(0, -1)), /not valid JSON/],
  ['newer', buildPickedFile(JSON.stringify(buildBackup({ schemaVersion: 2 }))), /newer Munafuda/],
  [
    'inconsistent',
    buildPickedFile(JSON.stringify(buildBackup({ units: OCCUPIED_NOTEBOOK.units }))),
    /^Unit “101”/,
  ],
  ['oversized', { ...buildPickedFile(''), byteCount: 200_000_000 }, /larger than 100 MB/],
  [
    'unreadable',
    { ...buildPickedFile(''), readBytes: () => Promise.reject(new Error('EIO')) },
    /could not be opened/,
  ],
])('a file that is %s is rejected with its cause and changes nothing', async (_fault, file, expected) => {
  const { listBuildingNames } = await pickBackup(file);

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
  expect(await listBuildingNames()).toEqual(['Maple Court']);
});

test('a progress bar is displayed while rows are written', async () => {
  const { driver } = await pickBackup();
  driver.runStatement = () => new Promise(() => undefined);

  await pressButtons('Replace data');

  expect(getControl('Importing', 'progressbar')).toHaveAccessibilityValue({ now: 0, max: 100 });
});

test('a failed import can be retried without picking the file again', async () => {
  const { driver, listBuildingNames } = await pickBackup();
  await driver.executeScript('PRAGMA query_only = ON');
  await pressButtons('Replace data');
  expect(getScreenTitle()).toBe("Couldn't save; try again");
  await driver.executeScript('PRAGMA query_only = OFF');

  await pressButtons('Close', 'Replace data');

  expect(await listBuildingNames()).toEqual(['Sakura Heights']);
});

test('an empty notebook can be restored from the Buildings screen', async () => {
  const { services } = await renderApp();
  services.files.pickFile.mockResolvedValue(buildPickedFile(BACKUP_TEXT));

  await pressButtons('New phone? Restore from a file', 'Import');

  expect(getControl(/^Sakura Heights/)).toBeVisible();
});

test('a tab that was opened before an import displays the new notebook', async () => {
  const { services } = await renderApp(OCCUPIED_NOTEBOOK, '/records', '/buildings', '/settings');
  services.files.pickFile.mockResolvedValue(buildPickedFile(BACKUP_TEXT));

  await pressButtons('Import from a file', 'Replace data', 'Back');
  await openTab('Records');

  expect(screen.getByText('No records yet')).toBeVisible();
});
