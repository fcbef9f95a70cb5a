import type {Page} from '@playwright/test';

import {expect, test} from '../support/fixtures';
import {
  openLockedPreview,
  openPreview,
  openUnlockedPreview,
  pressButton,
} from '../support/open-preview';

test.use({viewport: {width: 1280, height: 900}});

function countKeystoreItems(page: Page) {
  return page.evaluate(
    () => window.preview.environment.device.keystore.items.size,
  );
}

test('the panel funds the selected address', async ({page}) => {
  await openUnlockedPreview(page, 'empty-wallet');
  await page.getByText('Your wallet is ready').waitFor();

  await pressButton(page, 'Fund address');

  await expect(page.getByText('1,000.00', {exact: true})).toBeVisible();
});

test('the panel replaces one node fault with the next', async ({page}) => {
  await openPreview(page, 'slow');
  await pressButton(page, 'Unreachable');

  expect(
    await page.evaluate(() => window.preview.environment.node.faults),
  ).toMatchObject({latencyMs: 0, outage: 'unreachable'});
});

test('a restart keeps the wallet', async ({page}) => {
  await openLockedPreview(page, 'empty-wallet');

  await pressButton(page, 'Restart app');

  expect(await countKeystoreItems(page)).toBeGreaterThan(0);
});

test('a reset removes the wallet', async ({page}) => {
  await openLockedPreview(page, 'empty-wallet');

  await pressButton(page, 'Reset');

  expect(await countKeystoreItems(page)).toBe(0);
});

test('the panel denies the camera', async ({page}) => {
  await openUnlockedPreview(page, 'funded-wallet');

  await page.getByRole('switch', {name: 'Camera denied'}).check();
  await pressButton(page, /^Scan/);

  await expect(page.getByText('Camera access is off')).toBeVisible();
});

test("the scanner reads the panel's QR code", async ({page}) => {
  await openUnlockedPreview(page, 'funded-wallet');

  await pressButton(page, /^Scan/);
  await pressButton(page, 'Show to camera');
  await pressButton(page, 'Continue');

  await expect(page.getByLabel('Amount: 25 USDT')).toBeVisible();
});
