import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';
import { waitUntilIdle } from './page-utilities';
import { SCREEN_STATES } from './states';

async function listAxeViolations(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await waitUntilIdle(page);
  // The legacy mode runs in the page itself; the default mode opens a second page to support frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${colorScheme} ${id}: ${html.slice(0, 160)}`));
}

function listUndersizedControls(page: Page) {
  // A switch's touch area is enlarged by hitSlop, which has no DOM representation.
  const controls = page.locator(
    '[role="button"], [role="radio"], [role="checkbox"], [role="tab"], input:not([role="switch"]), textarea',
  );
  return controls
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 48)
        .map(({ ariaLabel }) => `under 48 dp: ${ariaLabel}`),
    );
}

for (const { name, query, enterState } of SCREEN_STATES) {
  test(`${name} has no accessibility violation`, async ({ app, page }) => {
    await app.loadPreview(query);
    await enterState(app);

    const violations = [
      ...(await listAxeViolations(page, 'light')),
      ...(await listAxeViolations(page, 'dark')),
      ...(await listUndersizedControls(page)),
    ];

    expect(violations).toEqual([]);
  });
}
