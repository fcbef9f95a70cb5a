import type {Page} from '@playwright/test';

import {captureScreen} from '../support/capture-screen';
import {test} from '../support/fixtures';
import {openUnlockedPreview, pressButton} from '../support/open-preview';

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

  await page.evaluate(() => window.preview.applyScenarios('offline'));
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
  await page.evaluate(() => window.preview.applyScenarios('stalled'));
  await openAsset(page, 'USDT');
  await captureScreen(page, 'asset-loading');
});

test('failed requests', async ({page}) => {
  await openUnlockedPreview(page, 'demo');
  await page.getByRole('button', {name: /^USDT/}).waitFor();
  await setPriceStatus(page, 'failing');
  await page.evaluate(() => window.preview.applyScenarios('node-error'));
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
