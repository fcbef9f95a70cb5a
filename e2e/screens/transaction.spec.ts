import type {Page} from '@playwright/test';

import {MINUTE_MS} from '@dev/node/time-units';
import {DEMO_ADDRESSES} from '@dev/scenarios/demo-addresses';
import {TEST_PASSCODE} from '@dev/test-credentials';

import {captureScreen} from '../support/capture-screen';
import {test} from '../support/fixtures';
import {
  applyScenario,
  openUnlockedPreview,
  pressButton,
  pressKeys,
} from '../support/open-preview';

async function sendUsdt(page: Page) {
  await pressButton(page, 'Send');
  await pressButton(page, /^USDT/);
  await page
    .getByRole('textbox', {name: 'Recipient'})
    .fill(DEMO_ADDRESSES.landlord);
  await pressButton(page, 'Continue');
  await pressKeys(page, '5');
  await pressButton(page, 'Review');
  await pressButton(page, 'Confirm');
  await pressKeys(page, TEST_PASSCODE);
}

test('pending, overdue and expired', async ({page}) => {
  await page.clock.install();
  await openUnlockedPreview(page, 'demo', 'dropping');
  await sendUsdt(page);
  await page.getByText('Waiting for confirmation').waitFor();
  await captureScreen(page, 'transaction-pending');

  await applyScenario(page, 'node-error');
  await page.clock.fastForward(3 * MINUTE_MS);
  await page.getByText('This is taking longer than usual').waitFor();
  await captureScreen(page, 'transaction-overdue');

  await applyScenario(page, 'healthy');
  await pressButton(page, 'Check again');
  await page.getByText('Not sent. No funds moved').waitFor();
  await captureScreen(page, 'transaction-expired');
});
