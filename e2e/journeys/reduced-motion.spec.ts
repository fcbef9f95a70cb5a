import {expect, test} from '../support/fixtures';
import {openUnlockedPreview, pressButton} from '../support/open-preview';

test.use({
  contextOptions: {reducedMotion: 'reduce'},
  // Reanimated's development build logs a warning whenever Reduce Motion is on.
  baseURL: ({baseURL}, runTest) => runTest(`${baseURL}/production/`),
});

test('with Reduce Motion, skeletons do not shimmer', async ({page}) => {
  await openUnlockedPreview(page, 'demo', 'stalled');
  await page.getByText('Assets').waitFor();

  expect(await page.evaluate(() => document.getAnimations().length)).toBe(0);
});

test('with Reduce Motion, paging the cards still selects the next address', async ({
  page,
}) => {
  await openUnlockedPreview(page, 'demo');

  await pressButton(page, 'Next address');

  await expect(page.getByText('11,000.00', {exact: true})).toBeVisible();
});
