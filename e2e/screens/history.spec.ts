import type {Page} from '@playwright/test';

import {JST} from '@dev/node/default-tokens';
import {TEST_ADDRESS} from '@dev/test-credentials';

import {captureScreen} from '../support/capture-screen';
import {test} from '../support/fixtures';
import {
  applyScenario,
  openUnlockedPreview,
  pressButton,
  selectTab,
} from '../support/open-preview';

async function openHistory(page: Page, ...scenarios: string[]) {
  await openUnlockedPreview(page, ...scenarios);
  await selectTab(page, 'History');
}

/** The list mounts only the rows near the screen. */
async function scrollToRow(page: Page, name: RegExp) {
  const row = page.getByRole('button', {name}).first();
  await page.mouse.move(195, 420);
  while ((await row.count()) === 0) {
    await page.mouse.wheel(0, 300);
    await page.waitForTimeout(100);
  }
  await row.scrollIntoViewIfNeeded();
  return row;
}

async function captureDetail(page: Page, name: RegExp, stateName: string) {
  await (await scrollToRow(page, name)).click();
  await captureScreen(page, `transaction-${stateName}`);
  await pressButton(page, 'Close');
}

test('loaded, expanded, filtered and offline', async ({page}) => {
  await openHistory(page, 'demo');
  await page.getByText('Today').waitFor();
  await captureScreen(page, 'history-loaded');

  await page.getByRole('button', {name: 'Show', exact: true}).first().click();
  await captureScreen(page, 'history-suspicious');

  await scrollToRow(page, /^Rewards/);
  await captureScreen(page, 'history-older');

  await page.getByRole('radio', {name: 'TRX'}).click();
  await applyScenario(page, 'offline');
  await captureScreen(page, 'history-filtered-offline');
});

test('details of payments', async ({page}) => {
  await openHistory(page, 'demo');
  await captureDetail(page, /^Sent.*Landlord/, 'confirmed');
  await page.getByRole('button', {name: 'Show', exact: true}).first().click();
  await captureDetail(page, /^Suspicious.*850/, 'forged');
  await captureDetail(page, /^Sent.*300\.00 TRX/, 'memo');
  await captureDetail(page, /^Not sent/, 'failed');
  await captureDetail(page, /^Received.*75\.00/, 'received');
});

test('details of other operations', async ({page}) => {
  await openHistory(page, 'demo');
  await captureDetail(page, /^Approved/, 'approval');
  await captureDetail(page, /^Rewards/, 'claim');
  await captureDetail(page, /^Undelegated/, 'undelegation');
  await captureDetail(page, /^Voted/, 'vote');
});

test('hard content', async ({page}) => {
  await openHistory(page, 'hard-content');
  await page.getByText('Today').waitFor();
  await captureScreen(page, 'history-hard-content');
  await captureDetail(page, /^Sent/, 'hard-memo');
  await captureDetail(page, /^Received.*JST/, 'hard-amount');
});

test('hidden balances', async ({page}) => {
  await openUnlockedPreview(page, 'demo');
  await pressButton(page, 'Hide balances');
  await selectTab(page, 'History');
  await page.getByText('Today').waitFor();
  await captureScreen(page, 'history-hidden');
});

test('paging failure', async ({page}) => {
  await openHistory(page, 'long-history');
  await page.getByText('Today').waitFor();
  await applyScenario(page, 'unreachable');
  await scrollToRow(page, /^Retry/);
  await captureScreen(page, 'history-paging-failed');
});

test('empty', async ({page}) => {
  await openHistory(page, 'empty-wallet');
  await page.getByText('No transactions yet').waitFor();
  await captureScreen(page, 'history-empty');
});

test('skeleton', async ({page}) => {
  await openHistory(page, 'demo', 'stalled');
  await captureScreen(page, 'history-skeleton');
});

test('error', async ({page}) => {
  await openHistory(page, 'demo', 'unreachable');
  await page.getByText('Couldn’t load your history').waitFor();
  await captureScreen(page, 'history-error');
});

test('paused search', async ({page}) => {
  await openUnlockedPreview(page, 'long-history');
  await page.evaluate(
    ({address, contractAddress}) =>
      window.preview.environment.node.fundToken(
        address,
        contractAddress,
        10n ** 20n,
      ),
    {address: TEST_ADDRESS, contractAddress: JST.id},
  );
  await selectTab(page, 'History');
  await page.getByRole('radio', {name: 'JST'}).click();
  await page.getByRole('button', {name: 'Search older'}).waitFor();
  await captureScreen(page, 'history-search-paused');
});
