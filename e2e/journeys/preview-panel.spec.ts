import {TEST_ADDRESS} from '@dev/test-credentials';

import {expect, test} from '../support/fixtures';
import {
  openPreview,
  openUnlockedPreview,
  pressButton,
} from '../support/open-preview';

test.use({viewport: {width: 1280, height: 900}});

test('the panel funds the selected address', async ({page}) => {
  await openPreview(page, 'empty-wallet');
  await pressButton(page, 'Fund address');
  await page.getByText('Sent 1,000 TRX').waitFor();

  expect(
    await page.evaluate(
      address => window.preview.environment.node.getBalanceSun(address),
      TEST_ADDRESS,
    ),
  ).toBe(1_000_000_000n);
});

test('the panel replaces one node fault with the next', async ({page}) => {
  await openPreview(page, 'slow');
  await pressButton(page, 'Unreachable');

  expect(
    await page.evaluate(() => window.preview.environment.node.faults),
  ).toMatchObject({latencyMs: 0, outage: 'unreachable'});
});

test('a restart keeps the wallet and a reset removes it', async ({page}) => {
  const countKeystoreItems = () =>
    page.evaluate(() => window.preview.environment.device.keystore.items.size);
  await openPreview(page, 'empty-wallet');

  await pressButton(page, 'Restart app');
  expect(await countKeystoreItems()).toBeGreaterThan(0);
  await pressButton(page, 'Reset');
  expect(await countKeystoreItems()).toBe(0);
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
