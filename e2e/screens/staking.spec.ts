import type {Page} from '@playwright/test';

import {DAY_MS} from '@dev/node/time-units';
import {TEST_ADDRESS, TEST_PASSCODE} from '@dev/test-credentials';

import {captureScreenWithText} from '../support/capture-screen';
import {test} from '../support/fixtures';
import {
  applyScenario,
  openUnlockedPreview,
  pressButton,
  pressKeys,
  selectTab,
} from '../support/open-preview';

async function openStaking(page: Page, ...scenarios: string[]) {
  await openUnlockedPreview(page, ...scenarios);
  await selectTab(page, 'Staking');
}

function captureState(page: Page, text: string | RegExp, name: string) {
  return captureScreenWithText(page, text, `staking-${name}`);
}

test('overview, history and offline', async ({page}) => {
  await openUnlockedPreview(page, 'demo');
  await captureState(page, '2 free USDT transfers', 'home-meters');
  await selectTab(page, 'Staking');
  await captureState(page, /% a year/, 'loaded');
  await pressButton(page, 'Staking history');
  await captureState(page, 'Unstaked', 'history');
  await pressButton(page, 'Back');
  await applyScenario(page, 'offline');
  await captureState(page, /offline/, 'offline');
});

test('hidden balances', async ({page}) => {
  await openUnlockedPreview(page, 'demo');
  await pressButton(page, 'Hide balances');
  await selectTab(page, 'Staking');
  await captureState(page, /% a year/, 'hidden');
  await pressButton(page, 'Vote');
  await captureState(page, 'Pays nothing', 'hidden-vote');
  await pressButton(page, /^1 cedar/);
  await captureState(page, 'Commission', 'hidden-vote-sheet');
});

test('all stake delegated', async ({page}) => {
  await openUnlockedPreview(page, 'demo');
  await page.evaluate(address => {
    const {node} = window.preview.environment;
    node.setStake(address, 'energy', 0n);
    node.setStake(address, 'bandwidth', 0n);
    window.preview.restartApp();
  }, TEST_ADDRESS);
  await pressKeys(page, TEST_PASSCODE);
  await selectTab(page, 'Staking');
  await pressButton(page, 'Unstake');
  await captureState(page, 'Undelegate it', 'unstake-delegated');
  await applyScenario(page, 'offline');
  await captureState(page, /offline/, 'unstake-offline');
});

test('a representative with a long name', async ({page}) => {
  await openUnlockedPreview(page, 'demo');
  await page.evaluate(() => {
    const {representatives} = window.preview.environment.node.state;
    representatives[1]!.url = `https://${'community'.repeat(6)}.example`;
  });
  await selectTab(page, 'Staking');
  await pressButton(page, 'Vote');
  await pressButton(page, /^Add community/);
  await captureState(page, 'Split evenly to share', 'vote-long-name');
  await pressButton(page, 'Split evenly');
  await pressButton(page, 'Review votes');
  await page.getByText('TRX burned').scrollIntoViewIfNeeded();
  await captureState(page, 'TRX burned', 'review-vote-long-name');
});

test('notices and a matured unstake', async ({page}) => {
  await openUnlockedPreview(page, 'demo');
  await page.evaluate(
    ({address, unlockTimeMs}) => {
      const {node} = window.preview.environment;
      const nonPaying = node.state.representatives[5]!;
      node.setVotes(address, [{address: nonPaying.address, count: 15_000n}]);
      node.setUsage(address, 'energy', 120_000n);
      node.state.activateAccount(address).unstakes.push({
        resource: 'bandwidth',
        amountSun: 250_000_000n,
        unlockTimeMs,
      });
      window.preview.restartApp();
    },
    {address: TEST_ADDRESS, unlockTimeMs: Date.now() - DAY_MS},
  );
  await pressKeys(page, TEST_PASSCODE);
  await selectTab(page, 'Staking');
  await captureState(page, /pays nothing/, 'notices');
  await pressButton(page, 'Withdraw');
  await captureState(page, 'TRX burned', 'review-withdraw');
  await pressButton(page, 'Back');
  await pressButton(page, 'Cancel unstakes');
  await captureState(page, 'TRX burned', 'review-cancel');
  await pressButton(page, 'Back');
  await pressButton(page, 'Claim');
  await captureState(page, 'TRX burned', 'review-claim');
});

const STATES = [
  {name: 'introduction', scenarios: ['funded-wallet'], text: /worth/},
  {name: 'introduction-empty', scenarios: ['empty-wallet'], text: /worth/},
  {name: 'skeleton', scenarios: ['demo', 'stalled'], text: 'Staking'},
  {name: 'error', scenarios: ['demo', 'unreachable'], text: /load your stake/},
];

for (const {name, scenarios, text} of STATES) {
  test(name, async ({page}) => {
    await openStaking(page, ...scenarios);
    await captureState(page, text, name);
  });
}

test('large stake', async ({page}) => {
  await openStaking(page, 'funded-wallet', 'large-stake');
  await page.getByText('Show all 32').scrollIntoViewIfNeeded();
  await captureState(page, 'Show all 32', 'large');
  await pressButton(page, 'Unstake');
  await captureState(page, /Too many unstakes/, 'unstake-limit');
  await pressButton(page, 'Close');
  await pressButton(page, /^Delegations/);
  await captureState(page, '501 TRX', 'delegations-large');
});

test('offline with nothing cached', async ({page}) => {
  await openStaking(page, 'demo', 'offline');
  await captureState(page, /load your stake/, 'offline-empty');
});

test('hard content', async ({page}) => {
  await openStaking(page, 'hard-content');
  await captureState(page, /Unused votes/, 'hard');
  await pressButton(page, 'Stake');
  await pressButton(page, 'Max');
  await captureState(page, /Max leaves/, 'hard-stake');
  await pressButton(page, 'Review');
  await captureState(page, 'TRX burned', 'hard-review-stake');
  await pressButton(page, 'Back');
  await pressButton(page, 'Close');
  await pressButton(page, 'Vote');
  await page.getByRole('radio', {name: 'My votes'}).click();
  await captureState(page, 'No votes yet', 'vote-none');
  await page.getByRole('radio', {name: 'Rank'}).click();
  await pressButton(page, 'Add cedar-node.example');
  await captureState(page, 'All votes given', 'hard-vote');
  await pressButton(page, 'Review votes');
  await captureState(page, 'TRX burned', 'hard-review-vote');
});

test('planner and stake', async ({page}) => {
  await openStaking(page, 'demo');
  await pressButton(page, /^Stake planner/);
  await captureState(page, /covered/, 'planner-covered');
  await page.getByLabel('USDT transfers a day').fill('');
  await captureState(page, /whole number/, 'planner-invalid');
  await page.getByLabel('USDT transfers a day').fill('8');
  await captureState(page, 'Fees saved', 'planner');
  await pressButton(page, /for energy$/);
  await captureState(page, 'Not enough TRX', 'stake-above-balance');
  await pressButton(page, 'Max');
  await captureState(page, /Max leaves/, 'stake');
  await pressButton(page, 'Review');
  await captureState(page, 'TRX burned', 'review-stake');
  await pressButton(page, 'Confirm');
  await page.getByText('Confirm this transaction').waitFor();
  await pressKeys(page, TEST_PASSCODE);
  await captureState(page, 'Vote to earn rewards', 'stake-result');
});

test('unstake', async ({page}) => {
  await openStaking(page, 'demo');
  await pressButton(page, 'Unstake');
  await captureState(page, /Ready to withdraw/, 'unstake-empty');
  await pressKeys(page, '1500');
  await captureState(page, /a day/, 'unstake');
  await pressButton(page, 'Review');
  await captureState(page, 'TRX burned', 'review-unstake');
});

test('delegations', async ({page}) => {
  await openStaking(page, 'demo');
  await pressButton(page, /^Delegations/);
  await captureState(page, /Locked until/, 'delegations');
  await pressButton(page, 'Undelegate energy from Shop');
  await pressButton(page, 'Max');
  await captureState(page, /a day/, 'undelegate');
  await pressButton(page, 'Review');
  await captureState(page, 'TRX burned', 'review-undelegate');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await page.getByRole('radio', {name: /Incoming/}).click();
  await captureState(page, 'Savings', 'delegations-incoming');
});

test('delegate', async ({page}) => {
  await openStaking(page, 'demo');
  await pressButton(page, 'Delegate');
  await pressButton(page, /Maria/);
  await pressButton(page, 'Continue');
  await pressButton(page, /Switch unit/);
  await pressKeys(page, '65000');
  await captureState(page, 'TRX of stake', 'delegate');
  await pressButton(page, /^Lock/);
  await captureState(page, 'Lock the delegation', 'delegate-lock');
  await page.getByRole('radio', {name: '7 days'}).click();
  await pressButton(page, 'Review');
  await captureState(page, 'TRX burned', 'review-delegate');
});

test('vote', async ({page}) => {
  await openStaking(page, 'demo');
  await pressButton(page, 'Vote');
  await captureState(page, 'Pays nothing', 'vote');
  await pressButton(page, /^2 harbor/);
  await page.getByRole('textbox', {name: 'Your votes'}).fill('2500');
  await captureState(page, 'Commission', 'vote-sheet');
  await pressButton(page, 'Save');
  await captureState(page, /too many/, 'vote-excess');
  await pressButton(page, 'Split evenly');
  await page.getByRole('radio', {name: 'Highest APR'}).click();
  await captureState(page, 'All votes given', 'vote-apr');
  await page.getByRole('searchbox').fill('zzz');
  await captureState(page, 'No representative found', 'vote-no-match');
  await pressButton(page, 'Review votes');
  await captureState(page, 'TRX burned', 'review-vote');
  await pressButton(page, 'Back');
  await pressButton(page, 'Close');
  await captureState(page, 'Discard your changes?', 'vote-discard');
});

test('empty lists', async ({page}) => {
  await openUnlockedPreview(page, 'funded-wallet');
  await page.evaluate(address => {
    const {node} = window.preview.environment;
    node.updateAccount(address, {allowanceSun: 1_000_000n});
  }, TEST_ADDRESS);
  await selectTab(page, 'Staking');
  await pressButton(page, /^Delegations/);
  await captureState(page, 'Nothing delegated', 'delegations-empty');
  await pressButton(page, 'Close');
  await pressButton(page, /^Your votes/);
  await captureState(page, 'No votes to give', 'vote-no-power');
});

test('flows that cannot load', async ({page}) => {
  await openUnlockedPreview(page, 'demo');
  await page.getByText('2 free USDT transfers').waitFor();
  await applyScenario(page, 'unreachable');
  await selectTab(page, 'Staking');
  await pressButton(page, /^Your votes/);
  await captureState(page, /load the representatives/, 'vote-error');
  await pressButton(page, 'Close');
  await pressButton(page, /^Delegations/);
  await captureState(page, /load your delegations/, 'delegations-error');
  await pressButton(page, 'Close');
  await pressButton(page, /^Stake planner/);
  await captureState(page, /work out a plan/, 'planner-error');
});
