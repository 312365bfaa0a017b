import { test as base, expect } from '@playwright/test';

import { AppDriver } from './app-driver';

const MAX_HEAP_MEGABYTES = 250;

/** Fails a test on a page error, a console error or a request to another origin. */
export const test = base.extend<{ app: AppDriver }>({
  async app({ page, baseURL }, runTest) {
    const violations: string[] = [];
    page.on('pageerror', (error) => violations.push(`page error: ${error.message}`));
    // React only logs an error that a boundary catches. The browser's own messages have no arguments.
    page.on('console', (message) => {
      if (message.type() === 'error' && message.args().length > 0)
        violations.push(`console error: ${message.text()}`);
    });
    page.context().on('request', (request) => {
      const url = new URL(request.url());
      if (url.protocol !== 'data:' && url.origin !== baseURL) violations.push(`request to ${url}`);
    });
    await runTest(new AppDriver(page));
    expect(violations).toEqual([]);
  },
});

export const largeNotebookTest = test.extend({
  // A persistent context, unlike the default one, stores the database on disk. '' is a temporary profile.
  async context({ playwright, launchOptions }, runTest) {
    const context = await playwright.chromium.launchPersistentContext('', {
      ...launchOptions,
      // The page crashes, and the test fails, if its JavaScript heap would exceed the limit.
      args: [`--js-flags=--max-heap-size=${MAX_HEAP_MEGABYTES}`],
    });
    await runTest(context);
    await context.close();
  },
});

export { expect };
