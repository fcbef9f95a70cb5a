import type {Page} from '@playwright/test';

const PHONE = {width: 390, height: 844};
const SMALL_PHONE = {width: 320, height: 568};

/** Light is last, which leaves the page as the test expects it. */
const VARIANTS = [
  {variantName: 'small', colorScheme: 'light', viewport: SMALL_PHONE},
  {variantName: 'dark', colorScheme: 'dark', viewport: PHONE},
  {variantName: 'light', colorScheme: 'light', viewport: PHONE},
] as const;

/** Longer than the app's 300 ms transitions. */
const SETTLE_TIME_MS = 450;

/** Writes the current screen to `screenshots/<variant>/<name>.png`, for each variant. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const {variantName, colorScheme, viewport} of VARIANTS) {
    await page.emulateMedia({colorScheme});
    await page.setViewportSize(viewport);
    await page.waitForTimeout(SETTLE_TIME_MS);
    await page.screenshot({path: `screenshots/${variantName}/${name}.png`});
  }
}
