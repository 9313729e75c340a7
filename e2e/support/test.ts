import { expect, test as baseTest } from '@playwright/test';

/** Fails any test in which the page throws, or sends a request outside the preview's origin. */
export const test = baseTest.extend({
  // A profile on disk stores the database about four times as fast as an incognito context.
  context: async ({ playwright }, runTest) => {
    const context = await playwright.chromium.launchPersistentContext('');
    await runTest(context);
    await context.close();
  },
  page: async ({ page, context, baseURL }, runTest) => {
    const pageErrors = [];
    const foreignUrls = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    context.on('request', (request) => {
      const url = new URL(request.url());
      if (url.protocol !== 'data:' && url.origin !== baseURL) foreignUrls.push(url.href);
    });

    await runTest(page);

    expect(pageErrors).toEqual([]);
    expect(foreignUrls).toEqual([]);
  },
});
