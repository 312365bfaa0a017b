import { test as base, expect } from '@playwright/test';

import { AppDriver } from './app-driver';

/** Fails a test on a page error or a request to another origin. */
export const test = base.extend<{ app: AppDriver }>({
  async app({ page, baseURL }, runTest) {
    const violations: string[] = [];
    page.on('pageerror', (error) => violations.push(`page error: ${error.message}`));
    page.context().on('request', (request) => {
      const url = new URL(request.url());
      if (url.protocol !== 'data:' && url.origin !== baseURL) violations.push(`request to ${url}`);
    });
    await runTest(new AppDriver(page));
    expect(violations).toEqual([]);
  },
});

export { expect };
