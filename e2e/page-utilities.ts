import type { Page } from '@playwright/test';

/** Resolves once the DOM has had no mutation for `durationMs`. The default exceeds every animation. */
export function waitUntilIdle(page: Page, durationMs = 300): Promise<void> {
  return page.evaluate(
    (idleDurationMs) =>
      new Promise<void>((resolve) => {
        let timeoutId = setTimeout(resolve, idleDurationMs);
        new MutationObserver(() => {
          clearTimeout(timeoutId);
          timeoutId = setTimeout(resolve, idleDurationMs);
        }).observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });
      }),
    durationMs,
  );
}

/**
 * Emulates the system text size, which react-native-web ignores, by scaling its style sheet rules.
 * Tab labels are capped, as on a phone.
 */
export function scaleText(page: Page, scale: number): Promise<void> {
  return page.evaluate((textScale) => {
    const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
    for (const { style } of rules.filter((rule) => rule instanceof CSSStyleRule)) {
      for (const property of ['font-size', 'line-height']) {
        const value = style.getPropertyValue(property);
        if (value.endsWith('px')) style.setProperty(property, `${parseFloat(value) * textScale}px`);
      }
    }
    const tabLabelRule =
      '[role="tab"] > :last-child { font-size: 13.8px !important; line-height: 18px !important }';
    document.styleSheets[0].insertRule(tabLabelRule);
  }, scale);
}

/** Returns the height of the content that the tallest visible scroll container hides. */
export function measureScrollOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    const root = [...document.querySelectorAll('[role="dialog"]')].at(-1) ?? document.body;
    const scrollContainers = [...root.querySelectorAll('div')].filter(
      (element) =>
        getComputedStyle(element).overflowY === 'auto' &&
        element.checkVisibility({ visibilityProperty: true }),
    );
    return Math.max(0, ...scrollContainers.map((element) => element.scrollHeight - element.clientHeight));
  });
}
