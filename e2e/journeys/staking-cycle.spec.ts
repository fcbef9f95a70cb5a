import type {Page} from '@playwright/test';
import Decimal from 'decimal.js';

import {DAY_MS} from '@dev/node/time-units';
import {DEMO_ADDRESSES} from '@dev/scenarios/demo-addresses';
import {TEST_ADDRESS, TEST_PASSCODE} from '@dev/test-credentials';

import {expect, test} from '../support/fixtures';
import {
  openUnlockedPreview,
  pressButton,
  pressKeys,
  selectTab,
} from '../support/open-preview';
import {enterRecipient} from '../support/send-steps';

async function confirmReview(page: Page) {
  await pressButton(page, 'Confirm');
  await page.getByText('Confirm this transaction').waitFor();
  await pressKeys(page, TEST_PASSCODE);
  await page.getByRole('heading', {name: 'Transaction'}).waitFor();
}

async function submitAmount(page: Page, amountText: string) {
  await pressKeys(page, amountText);
  await pressButton(page, 'Review');
  await confirmReview(page);
}

/** The app is closed while the days pass. */
async function advanceDays(page: Page, dayCount: number) {
  await page.evaluate(durationMs => {
    window.preview.environment.device.clock.advanceTime(durationMs);
    window.preview.restartApp();
  }, dayCount * DAY_MS);
  await pressKeys(page, TEST_PASSCODE);
  await selectTab(page, 'Staking');
}

/** Checks the tab's figures, and the node's balance to the sun. Amounts are in TRX. */
async function expectBalances(
  page: Page,
  expected: {available: Decimal; staked: number; unfreezing: number},
) {
  const availableText = expected.available
    .toFixed(2, Decimal.ROUND_DOWN)
    .replace(/\.00$/, '');
  const getFigure = (label: string) =>
    page.getByText(label, {exact: true}).first().locator('..');

  await expect(getFigure('Staked')).toHaveText(`Staked${expected.staked} TRX`);
  await expect(getFigure('Unfreezing')).toHaveText(
    `Unfreezing${expected.unfreezing}`,
  );
  await expect(getFigure('Available')).toHaveText(`Available${availableText}`);
  const balanceSun = await page.evaluate(
    address =>
      window.preview.environment.node.getBalanceSun(address).toString(),
    TEST_ADDRESS,
  );
  expect(balanceSun).toBe(expected.available.times(1e6).toFixed());
}

// The 600 free bandwidth pays for two transactions a day. Later ones burn 0.001 TRX a byte.
test('stake, vote, claim, delegate, undelegate, unstake and withdraw add up', async ({
  page,
}) => {
  test.slow();
  await openUnlockedPreview(page, 'funded', 'empty-wallet');
  await selectTab(page, 'Staking');
  let available = new Decimal(1000);

  await test.step('stake 200 TRX, and vote from the result', async () => {
    await pressButton(page, 'Stake TRX');
    await submitAmount(page, '200');
    await pressButton(page, 'Vote to earn rewards');
    await pressButton(page, 'Add cedar-node.example');
    await pressButton(page, 'Review votes');
    await confirmReview(page);
    await pressButton(page, 'Close');
    available = available.minus(200);
    await expectBalances(page, {available, staked: 200, unfreezing: 0});
    await expect(page.getByText(/^200 cast/)).toBeVisible();
  });

  await test.step('claim the reward of 10 days', async () => {
    await advanceDays(page, 10);
    await pressButton(page, 'Claim');
    await page.getByText('TRX burned').waitFor();
    const rewardText = await page
      .getByText(/^0\.\d+\sTRX$/)
      .filter({visible: true})
      .first()
      .innerText();
    const reward = new Decimal(rewardText.replace(/\sTRX$/, ''));
    // 200 TRX at about 3% a year
    expect(reward.toNumber()).toBeCloseTo(0.16, 1);
    await confirmReview(page);
    await pressButton(page, 'Close');
    available = available.plus(reward);
    await expectBalances(page, {available, staked: 200, unfreezing: 0});
  });

  await test.step('delegate 100 TRX', async () => {
    await pressButton(page, 'Delegate');
    await enterRecipient(page, DEMO_ADDRESSES.savings);
    await submitAmount(page, '100');
    await pressButton(page, 'Close');
    await expect(page.getByText('100 TRX out · 0 TRX in')).toBeVisible();
    await expectBalances(page, {available, staked: 200, unfreezing: 0});
  });

  await test.step('undelegate it, burning 280 bytes', async () => {
    await pressButton(page, /^Delegations/);
    await pressButton(page, /^Undelegate energy/);
    await submitAmount(page, '100');
    await pressButton(page, 'Close');
    available = available.minus('0.28');
    await expectBalances(page, {available, staked: 200, unfreezing: 0});
  });

  await test.step('unstake 150 TRX, burning 255 bytes', async () => {
    await pressButton(page, 'Unstake');
    await submitAmount(page, '150');
    await pressButton(page, 'Close');
    available = available.minus('0.255');
    await expectBalances(page, {available, staked: 50, unfreezing: 150});
    await expect(page.getByText(/^50 cast/)).toBeVisible();
    await expect(page.getByRole('button', {name: 'Withdraw'})).toBeDisabled();
  });

  await test.step('withdraw after 14 days', async () => {
    await advanceDays(page, 14);
    await pressButton(page, 'Withdraw');
    await confirmReview(page);
    await pressButton(page, 'Close');
    available = available.plus(150);
    await expectBalances(page, {available, staked: 50, unfreezing: 0});
  });
});
