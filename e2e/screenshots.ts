import { test } from './fixtures';
import { measureScrollOverflow, scaleText, waitUntilIdle } from './page-utilities';
import { SCREEN_STATES } from './states';

const VIEWPORT_HEIGHT = 844;
const MAX_IMAGE_HEIGHT = 2600;

test.use({ deviceScaleFactor: 2 });

for (const { name, query, enter } of SCREEN_STATES) {
  test(name, async ({ app, page }) => {
    async function captureVariant(variant: string) {
      await waitUntilIdle(page);
      await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
    }

    async function captureFullHeight(variant: string, width: number) {
      await page.setViewportSize({ width, height: VIEWPORT_HEIGHT });
      await waitUntilIdle(page);
      const height = Math.min(VIEWPORT_HEIGHT + (await measureScrollOverflow(page)), MAX_IMAGE_HEIGHT);
      await page.setViewportSize({ width, height });
      await captureVariant(variant);
    }

    await app.launch(query);
    await enter(app);
    await captureVariant('light-390');
    await page.emulateMedia({ colorScheme: 'dark' });
    await captureVariant('dark-390');
    await captureFullHeight('dark-320', 320);
    await page.emulateMedia({ colorScheme: 'light' });
    await captureFullHeight('light-390-full', 390);
    await scaleText(page, 2);
    await captureFullHeight('light-320-text-200', 320);
  });
}
