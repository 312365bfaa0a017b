import { readFileSync } from 'node:fs';

import type { AppDriver } from './app-driver';
import { expect, test } from './fixtures';
import { addMapleCourt, addRepair } from './setup-steps';

test.beforeEach(async ({ app, context }) => {
  await app.loadPreview();
  await app.getControl('Add building').waitFor();
  await context.setOffline(true);
});

async function addOccupiedUnit(app: AppDriver) {
  await addMapleCourt(app, ['101', '102']);
  await app.pressButtons(/^Unit 101/, 'Move-in');
  await app.submitForm({ 'Monthly rent': '60,000' });
}

async function addOverduePump(app: AppDriver) {
  await addMapleCourt(app);
  await app.pressControl('Add equipment');
  await app.submitForm({ Name: 'Water pump', 'Inspection cycle': '12', 'Last inspected': '2025-11-08' });
  await app.pressControl(/^Health check/);
}

test('1: a fresh install has no buildings and a populated glossary', async ({ app }) => {
  await expect(app.getText('Add your first building')).toBeVisible();

  await app.openTab('Glossary');
  await expect(app.getControl(/^Acquisition costs/)).toBeVisible();
});

test('2: a new building with two units is listed at 0% occupancy', async ({ app }) => {
  await addMapleCourt(app, ['101', '102']);

  await app.pressControl('Back');

  await expect(app.getControl(/^Maple Court/)).toHaveText(/2 units.*Occupancy0% · 0 of 2/);
});

test('3: a move-in updates occupancy and the rent roll', async ({ app }) => {
  await addOccupiedUnit(app);

  await app.pressControl('Back');

  await expect(app.getMetric('Occupancy')).toContainText('50%');
  await expect(app.getMetric('Monthly rent roll')).toContainText('¥60,000');
});

test('4: an overlapping move-in is rejected', async ({ app, page }) => {
  await addOccupiedUnit(app);

  await app.pressButtons('Move-in', 'Save');

  await expect(page.getByRole('alert')).toContainText('overlaps the tenancy from 8 Jan 2027');
});

test('5: a rent change updates the rent roll and the timeline', async ({ app }) => {
  await addOccupiedUnit(app);

  await app.pressControl('Change rent');
  await app.submitForm({ 'New rent': '62,000' });

  await app.pressControl('Back');
  await expect(app.getMetric('Monthly rent roll')).toContainText('¥62,000');
  await app.openTab('Records');
  await expect(app.getControl('Rent change to 62,000 · 8 Jan 2027 · Maple Court · 101')).toBeVisible();
});

test('6: an item past its inspection date is overdue, and so is its building', async ({ app }) => {
  await addOverduePump(app);
  await expect(app.getControl('Water pump · Overdue · inspection 2 months overdue')).toBeVisible();

  await app.pressButtons('Back', 'Back');
  await expect(app.getControl(/^Maple Court/).getByText('Overdue')).toHaveCSS('color', 'rgb(185, 28, 28)');
});

test('7: a done inspection dated today makes an overdue item ok', async ({ app }) => {
  await addOverduePump(app);

  await app.pressButtons(/^Water pump · Overdue · inspection/, 'Save');

  await expect(app.getControl('Water pump · OK · next inspection 8 Jan 2028')).toBeVisible();
});

test('8: a scenario displays its yield, debt service and cash flow', async ({ app }) => {
  await addMapleCourt(app);

  await app.pressControl('Add scenario');
  await app.fillFields({
    Price: '50,000,000',
    'Annual rent when full': '4,000,000',
    'Vacancy rate': '5',
    'Annual operating expenses': '600,000',
    'Loan amount': '40,000,000',
    Interest: '0',
    Term: '20',
  });

  await expect(app.getMetric('Gross yield')).toContainText('8.00%');
  await expect(app.getMetric('Annual debt service')).toContainText('¥2,000,000');
  await expect(app.getMetric('Annual cash flow')).toContainText('¥1,200,000');
});

test('9: a search filters the records until it is cleared', async ({ app }) => {
  await addMapleCourt(app);
  await app.openTab('Records');
  for (const title of ['Pump seal', 'Roof leak', 'New water pump']) await addRepair(app, title);
  const rows = app.getControl(/ · Repair · /);

  await app.fillFields({ 'Search records': 'pump' });
  await expect(rows).toHaveText([/pump/i, /pump/i]);

  await app.pressControl('Clear search');
  await expect(rows).toHaveCount(3);
});

test('10: an event can be created, edited and deleted offline', async ({ app }) => {
  await addMapleCourt(app);
  await app.openTab('Records');

  await addRepair(app, 'Pump seal');
  await app.pressControl(/^Pump seal.*¥18,000/);
  await app.submitForm({ Cost: '19000' });
  await app.pressButtons(/^Pump seal.*¥19,000/, 'Delete record', 'Delete');

  await expect(app.getControl('No records yet', 'heading')).toBeVisible();
});

test('11: an export restores the buildings and records after an erase', async ({ app }) => {
  await addMapleCourt(app, ['101']);
  await addRepair(app, 'Pump seal');
  await app.pressButtons('Back', 'Settings');

  const backupPath = await app.shareFile('Export all data');
  await app.pressButtons('Erase all data', 'Erase everything', 'Back');
  await expect(app.getText('Add your first building')).toBeVisible();

  await app.pressControl('Settings');
  await app.pickFile('Import from a file', 'backup.json', readFileSync(backupPath));
  await app.pressButtons('Import', 'Back', /^Maple Court · 1 unit/);
  await expect(app.getControl(/^Pump seal.*¥18,000/)).toBeVisible();
});

test('12: a glossary entry displays its formula and worked example', async ({ app }) => {
  await app.openTab('Glossary');
  await app.fillFields({ 'Search terms': 'gross' });
  await app.pressControl(/^Gross yield/);

  await expect(app.getText('Gross yield = annual rent when full ÷ price × 100')).toBeVisible();
  await expect(app.getText(/¥4,000,000 ÷ ¥50,000,000 × 100 = 8.00%/)).toBeVisible();
});
