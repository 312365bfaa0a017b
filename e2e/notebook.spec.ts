import type { Page } from '@playwright/test';

import { expect, largeNotebookTest as test } from './fixtures';
import { waitUntilIdle } from './page-utilities';
import { addMapleCourt, addRepair } from './setup-steps';

test('data persists across a restart', async ({ app }) => {
  await app.loadPreview();
  await addMapleCourt(app);
  await addRepair(app, '給水ポンプ交換 𠮷');

  await app.loadPreview();
  await app.openTab('Records');

  await expect(app.getControl(/^給水ポンプ交換 𠮷.*¥18,000/)).toBeVisible();
});

test('an amount at the limit persists exactly', async ({ app }) => {
  await app.loadPreview();
  await addMapleCourt(app);

  await app.pressControl('Add record');
  await app.submitForm({ Title: 'Rebuild', Cost: '99,999,999,999' });

  await expect(app.getText('¥99,999,999,999')).toBeVisible();
});

/** Scrolls the record list to its end, and returns its offset and the rows that were mounted before. */
function scrollRecordsToEnd(page: Page) {
  return page.getByLabel('Search records').evaluate((searchInput) => {
    let list = searchInput.parentElement;
    while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
    const rowBounds = [...list.querySelectorAll('[role="button"][aria-label*=" · "]')].map((row) =>
      row.getBoundingClientRect(),
    );
    const visibleRowCount = rowBounds.filter(({ top, bottom }) => bottom > 0 && top < innerHeight).length;
    list.scrollTop = list.scrollHeight;
    return { offset: list.scrollTop, mountedRowCount: rowBounds.length, visibleRowCount };
  });
}

test('scrolling through 5,000 records mounts a bounded number of rows and leaves none blank', async ({
  app,
  page,
}) => {
  const MAX_ROW_HEIGHT = 80;
  test.slow();
  await app.loadPreview('?sample=large');
  await app.openTab('Records');
  await app.getText('100,000 records').waitFor();

  const samples = [await scrollRecordsToEnd(page)];
  while (samples.at(-1).offset < 5000 * MAX_ROW_HEIGHT) {
    await waitUntilIdle(page, 100);
    samples.push(await scrollRecordsToEnd(page));
  }

  expect(Math.max(...samples.map(({ mountedRowCount }) => mountedRowCount))).toBeLessThan(40);
  expect(Math.min(...samples.map(({ visibleRowCount }) => visibleRowCount))).toBeGreaterThan(6);
});
