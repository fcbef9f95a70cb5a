import type {Page} from '@playwright/test';

import {TEST_PASSCODE} from '@dev/test-credentials';

import {captureScreen} from '../support/capture-screen';
import {expect, test} from '../support/fixtures';
import {
  applyScenario,
  openUnlockedPreview,
  pressButton,
  pressKeys,
  restartApp,
} from '../support/open-preview';

async function restartAndUnlock(page: Page) {
  await restartApp(page);
  await pressKeys(page, TEST_PASSCODE);
}

test('loaded, paged and hidden', async ({page}) => {
  await openUnlockedPreview(page, 'demo');
  await page.getByText('3 hidden').waitFor();
  await captureScreen(page, 'home-loaded');

  await pressButton(page, 'Next address');
  await page.getByText('11,000.00', {exact: true}).waitFor();
  await captureScreen(page, 'home-second-address');

  await pressButton(page, 'Hide balances');
  await captureScreen(page, 'home-hidden');

  await pressButton(page, 'Next address');
  await pressButton(page, 'Next address');
  await expect(page.getByRole('button', {name: 'Next address'})).toBeDisabled();
  await captureScreen(page, 'home-add-address');
});

test('offline and stale', async ({page}) => {
  await openUnlockedPreview(page, 'demo');
  await page.getByText('3 hidden').waitFor();
  await applyScenario(page, 'offline');
  await captureScreen(page, 'home-offline');

  await applyScenario(page, 'unreachable');
  await applyScenario(page, 'online');
  await restartAndUnlock(page);
  await expect(page.getByText(/Can’t reach.*Updated/)).toBeVisible();
  await captureScreen(page, 'home-stale');
});

/** Replaces a stored record, as the Settings screens do, and restarts the app. */
async function restartWithRecord(page: Page, key: string, data: object) {
  await page.evaluate(
    item =>
      window.preview.environment.device.storage.setItem(item.key, item.text),
    {key, text: JSON.stringify({schemaVersion: 1, data})},
  );
  await restartAndUnlock(page);
}

test('converted total and testnet', async ({page}) => {
  await openUnlockedPreview(page, 'demo');
  await restartWithRecord(page, 'user/settings', {
    currency: 'JPY',
    appearance: 'system',
    autoLockSeconds: 60,
    areBalancesHidden: false,
  });
  await page.getByText('3 hidden').waitFor();
  await captureScreen(page, 'home-converted');

  await restartWithRecord(page, 'user/network', {
    selection: 'nile',
    customNode: null,
  });
  await page.getByText('No prices available').first().waitFor();
  await captureScreen(page, 'home-testnet');
});

const STATES = [
  {name: 'pending', scenarios: ['demo', 'pending-transfer'], text: '3 hidden'},
  {name: 'empty', scenarios: ['empty-wallet'], text: 'Your wallet is ready'},
  {name: 'skeleton', scenarios: ['demo', 'stalled'], text: 'Assets'},
  {
    name: 'error',
    scenarios: ['demo', 'unreachable'],
    text: 'Couldn’t load your balances',
  },
  {
    name: 'offline-no-cache',
    scenarios: ['demo', 'offline'],
    text: 'Couldn’t load your balances',
  },
  {
    name: 'unactivated',
    scenarios: ['unactivated'],
    text: 'Sending needs an activated address',
  },
  {name: 'hard-content', scenarios: ['hard-content'], text: 'USDT'},
  {name: 'large', scenarios: ['large'], text: '1 of 20'},
];

for (const {name, scenarios, text} of STATES) {
  test(name, async ({page}) => {
    await openUnlockedPreview(page, ...scenarios);
    await page.getByText(text).first().waitFor();
    await captureScreen(page, `home-${name}`);
  });
}
