import type {Page} from '@playwright/test';

import {TEST_PASSCODE} from '@dev/test-credentials';

import {captureScreen, captureScreenWithText} from '../support/capture-screen';
import {test} from '../support/fixtures';
import {
  openUnlockedPreview,
  pressButton,
  pressKeys,
  selectTab,
} from '../support/open-preview';

async function openSettings(page: Page) {
  await openUnlockedPreview(page, 'demo');
  await selectTab(page, 'Settings');
}

test('settings and their choices', async ({page}) => {
  await openSettings(page);
  await captureScreen(page, 'settings-list');
  for (const title of ['Auto-lock', 'Currency', 'Appearance']) {
    await pressButton(page, new RegExp(`^${title}`));
    await captureScreen(page, `settings-${title.toLowerCase()}`);
    await pressButton(page, 'Close');
  }
});

test('about and licences', async ({page}) => {
  await openSettings(page);
  await pressButton(page, 'About');
  await captureScreen(page, 'settings-about');
  await pressButton(page, 'Licences');
  await captureScreen(page, 'settings-licenses');
  await pressButton(page, /^Inter/);
  await captureScreen(page, 'settings-license-text');
});

test('the Nile testnet', async ({page}) => {
  await openSettings(page);
  await pressButton(page, /^Network/);
  await captureScreen(page, 'network-mainnet');
  await page.getByRole('radio', {name: /Nile/}).click();
  await pressKeys(page, TEST_PASSCODE);
  await captureScreen(page, 'network-nile');
  await pressButton(page, 'Back');
  await selectTab(page, 'Home');
  await page.getByText('No prices available').first().waitFor();
  await captureScreenWithText(
    page,
    'Your wallet is ready',
    'network-nile-home',
  );
  await page.getByRole('button', {name: 'Receive'}).first().click();
  await captureScreenWithText(page, 'needs activation', 'network-nile-receive');
});

test('an own node', async ({page}) => {
  await openSettings(page);
  await pressButton(page, /^Network/);
  await pressButton(page, 'Use your own node');
  await captureScreen(page, 'node-empty');
  await page.getByLabel('Node URL').fill('http://node.example');
  await page.getByLabel('API key').fill('two words');
  await pressButton(page, 'Test connection');
  await captureScreen(page, 'node-invalid');

  await page.getByLabel('Node URL').fill('https://node.example');
  await page.getByLabel('Index URL').fill('https://nile.trongrid.io');
  await page.getByLabel('API key').fill('example-key');
  await pressButton(page, 'Test connection');
  await captureScreen(page, 'node-test-failed');
  await pressButton(page, 'Keep editing');
  await page.getByLabel('Index URL').fill('https://index.example');
  await pressButton(page, 'Test connection');
  await captureScreen(page, 'node-test-passed');
  await pressButton(page, 'Save and use');
  await pressKeys(page, TEST_PASSCODE);
  await captureScreen(page, 'network-own-node');

  await pressButton(page, 'Edit your node');
  await captureScreen(page, 'node-saved');
  await pressButton(page, 'Remove node');
  await captureScreen(page, 'node-remove');
});
