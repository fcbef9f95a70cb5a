import {test as baseTest, expect} from '@playwright/test';

interface Options {
  /** Part of a console message that the test provokes on purpose. */
  expectedLogText: string | null;
}

/** Fails any test whose page logs an error or a warning, or requests another origin. */
export const test = baseTest.extend<Options>({
  expectedLogText: [null, {option: true}],
  page: async ({page, baseURL, expectedLogText}, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', error => problems.push(`exception: ${error.stack}`));
    page.on('console', message => {
      const isExpected =
        expectedLogText !== null && message.text().includes(expectedLogText);
      if (['error', 'warning'].includes(message.type()) && !isExpected) {
        problems.push(`${message.type()}: ${message.text()}`);
      }
    });
    await page.route(
      url => url.origin !== new URL(baseURL!).origin,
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
