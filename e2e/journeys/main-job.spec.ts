import type {Page} from '@playwright/test';

import {USDT} from '@dev/node/default-tokens';
import {DEMO_ADDRESSES} from '@dev/scenarios/demo-addresses';
import {TEST_ADDRESS, TEST_PASSCODE} from '@dev/test-credentials';

import {expect, test} from '../support/fixtures';
import {restoreWallet} from '../support/onboarding-steps';
import {openPreview, pressButton, pressKeys} from '../support/open-preview';
import {enterRecipient, startSend} from '../support/send-steps';

const {stranger} = DEMO_ADDRESSES;

/** A transfer to a new USDT holder burns 130,285 energy at 100 sun. Free bandwidth covers its size. */
const EXPECTED_FEE_SUN = 13_028_500n;
const EXPECTED_FEE_TEXT = '13.0285 TRX';
const SOLIDIFICATION_TIME_MS = 63_000;

async function completeOnboarding(page: Page) {
  await restoreWallet(page);
  await pressButton(page, 'Not now');
  await page
    .getByRole('dialog', {name: 'Look for more addresses?'})
    .getByRole('button', {name: 'Not now'})
    .click();
}

/** The row that holds `label`, on the screen in front. */
function getDetailRow(page: Page, label: string) {
  return page
    .getByText(label, {exact: true})
    .filter({visible: true})
    .locator('..');
}

test('a new user restores a wallet, sends USDT and pays the fee that was shown', async ({
  page,
}) => {
  await openPreview(page, 'funded');
  await completeOnboarding(page);
  await expect(
    page.getByRole('button', {name: /^TRX.*1,000\.00/}),
  ).toBeVisible();
  await expect(
    page.getByRole('button', {name: /^USDT.*500\.00/}),
  ).toBeVisible();

  await startSend(page, 'USDT');
  await enterRecipient(page, stranger);
  await pressKeys(page, '250');
  await expect(
    page.getByText(`Network fee ${EXPECTED_FEE_TEXT}`),
  ).toBeVisible();

  await pressButton(page, 'Review');
  await expect(getDetailRow(page, 'TRX burned')).toContainText(
    EXPECTED_FEE_TEXT,
  );
  await pressButton(page, 'Confirm');
  await pressKeys(page, TEST_PASSCODE);
  await expect(getDetailRow(page, 'Status')).toContainText('Pending');

  await page.evaluate(
    durationMs =>
      window.preview.environment.device.clock.advanceTime(durationMs),
    SOLIDIFICATION_TIME_MS,
  );
  await expect(getDetailRow(page, 'Status')).toContainText('Confirmed');
  await expect(getDetailRow(page, 'Fee')).toContainText(EXPECTED_FEE_TEXT);

  const balances = await page.evaluate(
    ({senderAddress, recipientAddress, contractAddress}) => {
      const {node} = window.preview.environment;
      return {
        senderSun: node.getBalanceSun(senderAddress),
        recipientBaseUnits: node.getTokenBalance(
          recipientAddress,
          contractAddress,
        ),
      };
    },
    {
      senderAddress: TEST_ADDRESS,
      recipientAddress: stranger,
      contractAddress: USDT.id,
    },
  );
  expect(balances).toEqual({
    senderSun: 1_000_000_000n - EXPECTED_FEE_SUN,
    recipientBaseUnits: 250_000_000n,
  });
});
