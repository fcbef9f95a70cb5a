import {test as baseTest, expect} from '@playwright/test';

/** Fails any test whose page logs an error or a warning, or requests another origin. */
export const test = baseTest.extend({
  page: async ({page, baseURL}, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', error => problems.push(`exception: ${error.stack}`));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        problems.push(`${message.type()}: ${message.text()}`);
      }
    });
    await page.route(
      url => url.origin !== baseURL,
      route => {
        problems.push(`request: ${route.request().url()}`);
        return route.abort();
      },
    );

    await runTest(page);

    expect(problems).toEqual([]);
  },
});

export {expect};
