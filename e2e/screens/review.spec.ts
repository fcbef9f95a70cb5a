import {DEMO_ADDRESSES} from '@dev/scenarios/demo-addresses';

import {captureScreen} from '../support/capture-screen';
import {test} from '../support/fixtures';
import {
  applyScenario,
  openUnlockedPreview,
  pressButton,
  pressKeys,
} from '../support/open-preview';
import {
  confirmWithPasscode,
  enterRecipient,
  reviewUsdtPayment,
  startSend,
} from '../support/send-steps';

const {landlord, stranger} = DEMO_ADDRESSES;

test('covered, offline and duplicate', async ({page}) => {
  await openUnlockedPreview(page, 'demo');
  await reviewUsdtPayment(page, landlord, '250');
  await captureScreen(page, 'review');
  await applyScenario(page, 'offline');
  await captureScreen(page, 'review-offline');
  await applyScenario(page, 'online');
  await confirmWithPasscode(page);
  await page.getByText('Pending', {exact: true}).waitFor();
  await pressButton(page, 'Close');
  await reviewUsdtPayment(page, landlord, '250');
  await pressButton(page, 'Confirm');
  await captureScreen(page, 'review-duplicate');
});

test('missing TRX', async ({page}) => {
  await openUnlockedPreview(page, 'no-trx');
  await reviewUsdtPayment(page, stranger, '10');
  await captureScreen(page, 'review-no-trx');
});

test('activation and memo', async ({page}) => {
  await openUnlockedPreview(page, 'funded-wallet');
  await startSend(page, 'TRX');
  await enterRecipient(page, stranger);
  await pressKeys(page, '125');
  await pressButton(page, 'Add memo');
  await page.getByRole('textbox', {name: 'Memo'}).fill('Rent for January');
  await pressButton(page, 'Done');
  await pressButton(page, 'Review');
  await captureScreen(page, 'review-activation');
});

test('fee rise, refusal and sending', async ({page}) => {
  await openUnlockedPreview(page, 'funded-wallet');
  await reviewUsdtPayment(page, stranger, '40');
  await page.getByText('130,285').waitFor();
  await page.evaluate(() =>
    window.preview.environment.node.setParameters({getEnergyFee: 210n}),
  );
  await confirmWithPasscode(page);
  await page.getByText('The network fee went up').waitFor();
  await captureScreen(page, 'review-fee-rose');
  await applyScenario(page, 'refusing');
  await confirmWithPasscode(page);
  await page.getByText('Server busy').waitFor();
  await captureScreen(page, 'review-refused');
  await applyScenario(page, 'stalled');
  await confirmWithPasscode(page);
  await captureScreen(page, 'review-sending');
});

test('loading and error', async ({page}) => {
  await openUnlockedPreview(page, 'funded-wallet');
  await startSend(page, 'USDT');
  await enterRecipient(page, stranger);
  await applyScenario(page, 'stalled');
  await pressKeys(page, '40');
  await pressButton(page, 'Review');
  await captureScreen(page, 'review-loading');
  await applyScenario(page, 'healthy');
  await applyScenario(page, 'unreachable');
  await page.getByRole('button', {name: 'Retry'}).waitFor({timeout: 25_000});
  await captureScreen(page, 'review-error');
});

test('hard content', async ({page}) => {
  await openUnlockedPreview(page, 'hard-content');
  await pressButton(page, 'Send');
  await pressButton(page, /^JST/);
  await pressButton(page, /^WWW/);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Max');
  await pressButton(page, 'Review');
  await captureScreen(page, 'review-hard');
});
