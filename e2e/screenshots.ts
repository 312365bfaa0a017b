import type { Page } from '@playwright/test';

import { test } from './fixtures';
import { measureScrollOverflow, scaleText, waitUntilIdle } from './page-utilities';
import { SCREEN_STATES } from './states';

const VIEWPORT_WIDTHS = [390, 320];
const VIEWPORT_HEIGHT = 844;
const MAX_EXTENSION_COUNT = 3;

test.use({ deviceScaleFactor: 2 });

async function captureBothThemes(page: Page, variant: string, stateName: string) {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitUntilIdle(page);
    await page.screenshot({ path: `screenshots/${colorScheme}-${variant}/${stateName}.png` });
  }
}

/** Extends the viewport to the height of its scroll content. */
async function fitViewportToContent(page: Page, width: number) {
  let height = VIEWPORT_HEIGHT;
  await page.setViewportSize({ width, height });
  // The height of a virtualized list is an estimate until its rows are mounted, so it grows in steps.
  for (let step = 0; step < MAX_EXTENSION_COUNT; step += 1) {
    await waitUntilIdle(page);
    const overflow = await measureScrollOverflow(page);
    if (overflow === 0) return;
    height += Math.min(overflow, VIEWPORT_HEIGHT);
    await page.setViewportSize({ width, height });
  }
}

for (const { name, query, enterState } of SCREEN_STATES) {
  test(name, async ({ app, page }) => {
    await app.loadPreview(query);
    await enterState(app);
    await captureBothThemes(page, 'viewport', name);

    for (const textScale of [1, 2]) {
      if (textScale > 1) await scaleText(page, textScale);
      for (const width of VIEWPORT_WIDTHS) {
        await fitViewportToContent(page, width);
        await captureBothThemes(page, `${width}-text-${textScale * 100}`, name);
      }
    }
  });
}
