import type {Page} from '@playwright/test';

import type {ScenarioName} from '@dev/scenarios/scenarios';

import {captureScreen} from '../support/capture-screen';
import {test} from '../support/fixtures';
import {restoreWallet} from '../support/onboarding-steps';
import {
  applyScenario,
  openPreview,
  openUnlockedPreview,
  pressButton,
} from '../support/open-preview';
import {waitUntilSettled} from '../support/wait-until-settled';

async function openWallets(page: Page, ...scenarios: ScenarioName[]) {
  await openUnlockedPreview(page, ...scenarios);
  await pressButton(page, /switch wallet/);
}

test('the list and its sheets', async ({page}) => {
  await openWallets(page, 'demo');
  await page.getByRole('radio', {name: /Savings/}).click();
  await waitUntilSettled(page);
  await pressButton(page, /switch wallet/);
  await page.getByRole('radio', {name: /Savings.*\$/}).waitFor();
  await captureScreen(page, 'wallets-list');
  await page.getByRole('button', {name: 'Add a wallet'}).first().click();
  await captureScreen(page, 'wallets-add');
  await page.getByRole('dialog').getByRole('button', {name: 'Close'}).click();
  await pressButton(page, 'Options for Main wallet');
  await captureScreen(page, 'wallets-menu');
  await pressButton(page, 'Delete wallet');
  await captureScreen(page, 'wallets-delete');
});

test('renaming', async ({page}) => {
  await openWallets(page, 'demo');
  await pressButton(page, 'Rename Savings');
  await captureScreen(page, 'wallets-rename');
  await page.getByRole('textbox', {name: 'Name'}).fill('x'.repeat(41));
  await captureScreen(page, 'wallets-rename-too-long');
});

test('hard content', async ({page}) => {
  await openWallets(page, 'hard-content');
  await captureScreen(page, 'wallets-hard-content');
  await pressButton(page, /^Options for Wolfe/);
  await pressButton(page, 'Delete wallet');
  await captureScreen(page, 'wallets-hard-content-delete');
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Delete wallet');
  await captureScreen(page, 'wallets-hard-content-prompt');
});

test('50 wallets', async ({page}) => {
  await openWallets(page, 'many-wallets');
  await captureScreen(page, 'wallets-many');
  await page.getByLabel('Search wallets').fill('no such name');
  await captureScreen(page, 'wallets-no-match');
});

test('the scan', async ({page}) => {
  await openWallets(page, 'funded', 'empty-wallet');
  await page.evaluate(() => {
    window.preview.environment.node.faults.latencyMs = 1000;
  });
  await pressButton(page, /Find active/);
  await page.getByText('Address 3', {exact: true}).last().waitFor();
  await captureScreen(page, 'wallets-scan-running');
  await pressButton(page, 'Cancel');
  await captureScreen(page, 'wallets-scan-cancelled');
  await applyScenario(page, 'healthy');
  await applyScenario(page, 'unreachable');
  await pressButton(page, 'Keep searching');
  await page.getByText('The search didn’t finish').waitFor();
  await captureScreen(page, 'wallets-scan-failed');
  await applyScenario(page, 'healthy');
  await pressButton(page, 'Retry');
  await captureScreen(page, 'wallets-scan-finished');
});

test('the offer to scan after a restore', async ({page}) => {
  await openPreview(page, 'funded', 'no-biometrics');
  await restoreWallet(page);
  await page.getByText('Look for more addresses?').waitFor();
  await captureScreen(page, 'wallets-scan-offer');
});
