import {USDT} from '@dev/node/default-tokens';
import {DEMO_ADDRESSES} from '@dev/scenarios/demo-addresses';
import {UNVERIFIED_TOKEN} from '@dev/scenarios/demo-tokens';
import {SECOND_TEST_MNEMONIC, TEST_ADDRESS} from '@dev/test-credentials';

import {captureScreen, captureScreenWithText} from '../support/capture-screen';
import {test} from '../support/fixtures';
import {
  applyScenario,
  openUnlockedPreview,
  pressButton,
  pressKeys,
} from '../support/open-preview';
import {enterRecipient, fillRecipient, startSend} from '../support/send-steps';

const {landlord, stranger} = DEMO_ADDRESSES;

test('asset and recipient', async ({page}) => {
  await openUnlockedPreview(page, 'demo');
  await pressButton(page, 'Send');
  await captureScreen(page, 'send-asset');
  await pressButton(page, /^USDT/);
  await captureScreen(page, 'send-recipient');
  await fillRecipient(page, 'sa');
  await captureScreen(page, 'send-recipient-search');
  await fillRecipient(page, `0x${'ab'.repeat(20)}`);
  await captureScreen(page, 'send-recipient-invalid');
  await fillRecipient(page, SECOND_TEST_MNEMONIC);
  await captureScreen(page, 'send-recipient-phrase');
  await fillRecipient(page, TEST_ADDRESS);
  await captureScreen(page, 'send-recipient-sender');
  await fillRecipient(page, landlord);
  await captureScreen(page, 'send-recipient-contact');
  await fillRecipient(page, `tron:${stranger}?amount=100.00&memo=Order+4471`);
  await captureScreen(page, 'send-recipient-request');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'send-asset-sheet');
});

test('nothing to send', async ({page}) => {
  await openUnlockedPreview(page, 'empty-wallet');
  await pressButton(page, 'Send');
  await captureScreen(page, 'send-asset-empty');
});

test('scanner', async ({page}) => {
  await openUnlockedPreview(page, 'funded-wallet');
  await startSend(page, 'USDT');
  await captureScreen(page, 'send-recipient-empty');
  await pressButton(page, 'Scan QR code');
  await captureScreen(page, 'scanner');
  await page.evaluate(() =>
    window.preview.environment.device.qrPayload.setValue('https://example.com'),
  );
  await captureScreen(page, 'scanner-rejected');
  for (const permission of ['denied', 'unavailable'] as const) {
    await pressButton(page, 'Close');
    await page.evaluate(value => {
      window.preview.environment.device.cameraPermission = value;
    }, permission);
    await pressButton(page, 'Scan QR code');
    await captureScreen(page, `scanner-${permission}`);
  }
});

test('token amount', async ({page}) => {
  await openUnlockedPreview(page, 'demo');
  await startSend(page, 'USDT');
  await enterRecipient(page, landlord);
  await captureScreen(page, 'send-amount-empty');
  await pressKeys(page, '250');
  await page.getByText('No fee').waitFor();
  await captureScreen(page, 'send-amount');
  await pressKeys(page, '00');
  await captureScreen(page, 'send-amount-above-balance');
  await page.evaluate(() => {
    window.preview.environment.device.clipboardText = '1,234';
  });
  await pressButton(page, 'Paste amount');
  await captureScreen(page, 'send-amount-ambiguous');
  await applyScenario(page, 'unreachable');
  await pressButton(page, /^1234/);
  await page.getByRole('button', {name: 'Retry'}).waitFor();
  await captureScreen(page, 'send-amount-error');
  await applyScenario(page, 'offline');
  await captureScreen(page, 'send-amount-offline');
});

test('TRX amount with a memo', async ({page}) => {
  await openUnlockedPreview(page, 'funded-wallet');
  await startSend(page, 'TRX');
  await enterRecipient(page, stranger);
  await pressButton(page, 'Max');
  await pressButton(page, 'Add memo');
  const memoField = page.getByRole('textbox', {name: 'Memo'});
  await memoField.fill('Rent '.repeat(60));
  await captureScreen(page, 'send-memo-too-long');
  await memoField.fill('Rent for January');
  await captureScreen(page, 'send-memo');
  await pressButton(page, 'Done');
  await captureScreen(page, 'send-amount-fee');
});

test('missing TRX and a blocked transfer', async ({page}) => {
  await openUnlockedPreview(page, 'no-trx');
  await startSend(page, 'USDT');
  await enterRecipient(page, stranger);
  await pressButton(page, 'Max');
  await page.getByText('Add TRX').waitFor();
  await captureScreen(page, 'send-amount-no-trx');
  await pressButton(page, 'Change recipient');
  await enterRecipient(page, USDT.id);
  await page.getByText('own contract').waitFor();
  await captureScreen(page, 'send-amount-blocked');
});

test('hard content', async ({page}) => {
  await openUnlockedPreview(page, 'hard-content');
  await pressButton(page, 'Send');
  await captureScreen(page, 'send-asset-hard');
  await pressButton(page, /^JST/);
  await captureScreen(page, 'send-recipient-hard');
  await pressButton(page, /^WWW/);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Max');
  await captureScreenWithText(page, 'No fee', 'send-amount-hard');
});

test('asset list loading and error', async ({page}) => {
  await openUnlockedPreview(page, 'demo', 'stalled');
  await pressButton(page, 'Send');
  await captureScreen(page, 'send-asset-skeleton');
  await applyScenario(page, 'offline');
  await captureScreen(page, 'send-asset-error');
});

test('token loading and error', async ({page}) => {
  await openUnlockedPreview(page, 'demo');
  await startSend(page, UNVERIFIED_TOKEN.symbol);
  await applyScenario(page, 'stalled');
  await enterRecipient(page, landlord);
  await captureScreen(page, 'send-token-skeleton');
  await applyScenario(page, 'offline');
  await captureScreenWithText(
    page,
    'Couldn’t load this token',
    'send-token-error',
  );
});
