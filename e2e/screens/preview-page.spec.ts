import {expect, test} from '../support/fixtures';
import {openPreview} from '../support/open-preview';

test.use({viewport: {width: 1280, height: 900}});

test('the phone frame and the panel', async ({page}) => {
  await openPreview(page, 'demo');
  await expect(page.getByRole('complementary')).toBeVisible();
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({colorScheme});
    await page.evaluate(() => document.fonts.ready);
    await page.screenshot({path: `screenshots/desktop/${colorScheme}.png`});
  }
});
