import type {Page} from '@playwright/test';

import {TEST_ADDRESS, TEST_PASSCODE} from '@dev/test-credentials';

import {captureScreen} from '../support/capture-screen';
import {test} from '../support/fixtures';
import {
  applyScenario,
  openPreview,
  openUnlockedPreview,
  pressButton,
  pressKeys,
  selectTab,
} from '../support/open-preview';

async function openAsset(page: Page, symbol: string) {
  await page
    .getByRole('button', {name: new RegExp(`^.?\\s*${symbol}`)})
    .click();
  await page.getByRole('heading', {name: symbol}).waitFor();
}

function setPriceStatus(page: Page, status: 'failing' | 'stalled') {
  return page.evaluate(value => {
    window.preview.environment.priceSource.status = value;
  }, status);
}

test('TRX', async ({page}) => {
  await openUnlockedPreview(page, 'demo');
  await openAsset(page, 'TRX');
  await page.getByRole('radio', {name: '7D'}).click();
  await captureScreen(page, 'asset-trx');

  await page.getByRole('img', {name: /Price over 7 days/}).hover();
  await page.mouse.down();
  await page.mouse.move(140, 280, {steps: 5});
  await captureScreen(page, 'asset-chart-selection');
  await page.mouse.up();

  await applyScenario(page, 'offline');
  await page.getByRole('radio', {name: '1Y'}).click();
  await captureScreen(page, 'asset-offline');
});

test('a verified token', async ({page}) => {
  await openUnlockedPreview(page, 'demo');
  await openAsset(page, 'USDT');
  await captureScreen(page, 'asset-usdt');
  await pressButton(page, 'Token details');
  await captureScreen(page, 'asset-details');
});

test('an unverified token', async ({page}) => {
  await openUnlockedPreview(page, 'demo');
  await openAsset(page, 'GRDN');
  await captureScreen(page, 'asset-unverified');
});

test('changed permissions', async ({page}) => {
  await openUnlockedPreview(page, 'permission-changed');
  await openAsset(page, 'USDT');
  await captureScreen(page, 'asset-permission-changed');
});

test('hidden balances', async ({page}) => {
  await openUnlockedPreview(page, 'demo');
  await pressButton(page, 'Hide balances');
  await openAsset(page, 'JST');
  await captureScreen(page, 'asset-hidden-balances');
});

test('loading', async ({page}) => {
  await openUnlockedPreview(page, 'demo');
  await page.getByRole('button', {name: /^USDT/}).waitFor();
  await setPriceStatus(page, 'stalled');
  await applyScenario(page, 'stalled');
  await openAsset(page, 'USDT');
  await captureScreen(page, 'asset-loading');
});

test('failed requests', async ({page}) => {
  await openUnlockedPreview(page, 'demo');
  await page.getByRole('button', {name: /^USDT/}).waitFor();
  await setPriceStatus(page, 'failing');
  await applyScenario(page, 'node-error');
  await openAsset(page, 'USDT');
  await page.getByText('Unavailable').waitFor();
  await captureScreen(page, 'asset-error');
});

test('hard content', async ({page}) => {
  await openUnlockedPreview(page, 'hard-content');
  await openAsset(page, 'JST');
  await captureScreen(page, 'asset-large-balance');
  await pressButton(page, 'Back');
  await openAsset(page, 'VERYLONG');
  await captureScreen(page, 'asset-long-name');
});

test('a converted balance and its history', async ({page}) => {
  await openUnlockedPreview(page, 'demo');
  await selectTab(page, 'Settings');
  await page.getByRole('button', {name: /^Currency/}).click();
  await page.getByRole('radio', {name: /JPY/}).click();
  await selectTab(page, 'Home');
  await openAsset(page, 'TRX');
  await page.getByText('Unfreezing', {exact: true}).hover();
  await page.mouse.wheel(0, 300);
  await captureScreen(page, 'asset-converted-history');
});

test('no price', async ({page}) => {
  await openPreview(page, 'funded-wallet');
  await page.getByRole('button', {name: '1', exact: true}).waitFor();
  await page.evaluate(() =>
    window.preview.environment.priceSource.removePrice('USDT'),
  );
  await pressKeys(page, TEST_PASSCODE);
  await openAsset(page, 'USDT');
  await captureScreen(page, 'asset-no-price');
});

test('the testnet', async ({page}) => {
  await openUnlockedPreview(page, 'funded-wallet');
  await page.evaluate(address => {
    window.preview.environment.nileNode.fundTrx(address, 2_000_000_000n);
  }, TEST_ADDRESS);
  await selectTab(page, 'Settings');
  await page.getByRole('button', {name: /^Network/}).click();
  await page.getByRole('radio', {name: /Nile/}).click();
  await pressKeys(page, TEST_PASSCODE);
  await pressButton(page, 'Back');
  await selectTab(page, 'Home');
  await openAsset(page, 'TRX');
  await captureScreen(page, 'asset-testnet');
});

test('a failing index', async ({page}) => {
  await openUnlockedPreview(page, 'funded-wallet', 'index-down');
  await page.getByText('Tokens not loaded').first().waitFor();
  await captureScreen(page, 'home-index-down');
  await openAsset(page, 'TRX');
  await captureScreen(page, 'asset-index-down');
});
