import {type Page, expect} from '@playwright/test';

import {
  findAccessibilityViolations,
  findContrastViolations,
} from './accessibility';
import {setFontScale} from './font-scale';
import {waitUntilSettled} from './wait-until-settled';

interface Variant {
  colorScheme: 'light' | 'dark';
  viewport: {width: number; height: number};
  fontScale: number;
  findViolations?: (page: Page) => Promise<string[]>;
}

const DEFAULT_VARIANT: Variant = {
  colorScheme: 'light',
  viewport: {width: 390, height: 844},
  fontScale: 1,
};

const VARIANTS: Record<string, Variant> = {
  light: {...DEFAULT_VARIANT, findViolations: findAccessibilityViolations},
  dark: {
    ...DEFAULT_VARIANT,
    colorScheme: 'dark',
    findViolations: findContrastViolations,
  },
  'large-text': {...DEFAULT_VARIANT, fontScale: 2},
  small: {...DEFAULT_VARIANT, viewport: {width: 320, height: 568}},
};

/** Enough for a layout event to cause a second render. */
const RELAYOUT_FRAME_COUNT = 4;

const variantNames =
  process.env.SCREEN_VARIANTS?.split(',') ?? Object.keys(VARIANTS);

async function applyVariant(page: Page, variant: Variant): Promise<void> {
  await page.emulateMedia({colorScheme: variant.colorScheme});
  await page.setViewportSize(variant.viewport);
  await setFontScale(page, variant.fontScale);
  await waitUntilSettled(page, RELAYOUT_FRAME_COUNT);
}

/**
 * Writes the current screen to `screenshots/<variant>/<name>.png` and checks
 * its accessibility. `SCREEN_VARIANTS=light,small` selects variants.
 * `showTransientState` runs in each variant, for a toast that would not last through all of them.
 */
export async function captureScreen(
  page: Page,
  name: string,
  showTransientState?: () => Promise<void>,
): Promise<void> {
  await waitUntilSettled(page);
  for (const variantName of variantNames) {
    const variant = VARIANTS[variantName];
    if (variant === undefined) {
      throw new Error(
        `SCREEN_VARIANTS has "${variantName}", expected one of: ${Object.keys(VARIANTS).join(', ')}`,
      );
    }
    await applyVariant(page, variant);
    if (showTransientState) {
      await showTransientState();
      await waitUntilSettled(page);
    }
    await page.screenshot({path: `screenshots/${variantName}/${name}.png`});
    const violations = (await variant.findViolations?.(page)) ?? [];
    expect.soft(violations, `${variantName}/${name}`).toEqual([]);
  }
  await applyVariant(page, DEFAULT_VARIANT);
}

/** Captures the screen once it shows `text`. */
export async function captureScreenWithText(
  page: Page,
  text: string | RegExp,
  name: string,
): Promise<void> {
  await page.getByText(text).filter({visible: true}).first().waitFor();
  await captureScreen(page, name);
}
