import { readFile } from 'node:fs/promises';

import type { AppDriver } from './app-driver';
import { buildJapaneseRepairLog, RENT_ROLL_CSV } from './csv-files';
import { expect, test } from './fixtures';

/** Takes the longest route: the notebook has three buildings and the file names none. */
async function previewRepairLog(app: AppDriver) {
  await app.openTab('Records');
  await app.pressButtons('More actions', 'Import records');
  await app.pickFile('Choose file', '修繕履歴.csv', buildJapaneseRepairLog(600));
  await app.chooseOption(/^Japanese Excel/);
  await app.chooseOption(/^Maple Court/);
}

test('a 600-row log saved by Japanese Excel imports in at most 8 taps', async ({ app }) => {
  await app.loadPreview('?sample=demo');

  await previewRepairLog(app);
  await app.pressButtons('Import 600 records');

  expect(app.tapCount).toBeLessThanOrEqual(8);
  await app.fillFields({ 'Search records': '給湯器交換 山田設備' });
  await expect(app.getText('200 records')).toBeVisible();
  await expect(app.getText(/¥12,400,000/)).toBeVisible();
});

test('importing the same log again adds nothing', async ({ app }) => {
  await app.loadPreview('?sample=demo');
  await previewRepairLog(app);
  await app.pressButtons('Import 600 records');

  await previewRepairLog(app);

  await expect(app.getControl('Duplicates 600', 'radio')).toBeChecked();
  await expect(app.getControl('Close, nothing to add')).toBeVisible();
});

test('an imported rent roll is shared with its values', async ({ app }) => {
  await app.loadPreview();
  await app.pressButtons('Add building');
  await app.submitForm({ Name: 'Maple Court' });
  await app.pressButtons(/^Maple Court/, 'More actions', 'Import rent roll');
  await app.pickFile('Choose file', 'rent-roll.csv', RENT_ROLL_CSV);
  await app.pressButtons('Import 4 units', 'More actions');

  const text = await readFile(await app.shareFile('Share as CSV'), 'utf8');

  expect(text).toContain(
    'Maple Court,301,1LDK,40.2,Aoba Design LLC,2023-10-01,,84000,4000,84000,84000,Occupied\r\n',
  );
});
