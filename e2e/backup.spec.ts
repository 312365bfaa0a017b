import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';

import { compareStrings } from '@/lib/utils/collections';

import { AppDriver } from './app-driver';
import { createSampleBackup } from './backup-files';
import { expect, largeNotebookTest as test } from './fixtures';

const LARGE_OPERATION_TIMEOUT_MS = 180_000;

test.describe.configure({ timeout: 3 * LARGE_OPERATION_TIMEOUT_MS });

async function pickBackup(app: AppDriver, text: string) {
  const filePath = test.info().outputPath('backup.json');
  await writeFile(filePath, text);
  await app.answerFileChooser('Import from a file', filePath);
  await app.getText('Import this file?').waitFor({ timeout: LARGE_OPERATION_TIMEOUT_MS });
}

/** Returns a digest that ignores `exportedAt` and key order, so that a mismatch does not print megabytes. */
function hashBackup(text: string) {
  const sortKeys = (_key: string, value: unknown) =>
    value?.constructor === Object
      ? Object.entries(value).sort(([first], [second]) => compareStrings(first, second))
      : value;
  const canonicalText = JSON.stringify({ ...JSON.parse(text), exportedAt: null }, sortKeys);
  return createHash('sha256').update(canonicalText).digest('hex');
}

async function exportAndHash(app: AppDriver) {
  return hashBackup(await readFile(await app.shareFile('Export all data'), 'utf8'));
}

test('the large notebook imports and exports unchanged within the heap limit', async ({ app }) => {
  const text = await createSampleBackup('large');
  await app.loadPreview();
  await app.pressControl('Settings');

  await pickBackup(app, text);
  await app.pressControl('Import');
  await app.getText('Notebook imported').waitFor({ timeout: LARGE_OPERATION_TIMEOUT_MS });

  expect(await exportAndHash(app)).toBe(hashBackup(text));
});

test('closing the page during an import leaves the previous notebook intact', async ({
  app,
  page,
  context,
}) => {
  await app.loadPreview('?sample=demo');
  await app.pressControl('Settings');
  const expectedHash = await exportAndHash(app);
  await pickBackup(app, await createSampleBackup('large'));

  await app.pressControl('Replace data');
  // By 70% the transaction has outgrown SQLite's page cache and written to the file.
  await app.getText(/^[78]\d%$/).waitFor({ timeout: LARGE_OPERATION_TIMEOUT_MS });
  await page.close();

  const reopenedApp = new AppDriver(await context.newPage());
  await reopenedApp.loadPreview();
  await reopenedApp.pressControl('Settings');
  expect(await exportAndHash(reopenedApp)).toBe(expectedHash);
});
