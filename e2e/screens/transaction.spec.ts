import {MINUTE_MS} from '@dev/node/time-units';
import {DEMO_ADDRESSES} from '@dev/scenarios/demo-addresses';
import {TEST_ADDRESS} from '@dev/test-credentials';

import {captureScreen} from '../support/capture-screen';
import {test} from '../support/fixtures';
import {
  applyScenario,
  openUnlockedPreview,
  pressButton,
  selectTab,
} from '../support/open-preview';
import {confirmWithPasscode, reviewUsdtPayment} from '../support/send-steps';

test('pending, overdue and expired', async ({page}) => {
  await page.clock.install();
  await openUnlockedPreview(page, 'demo', 'dropping');
  await reviewUsdtPayment(page, DEMO_ADDRESSES.landlord, '5');
  await confirmWithPasscode(page);
  await page.getByText('Waiting for confirmation').waitFor();
  await captureScreen(page, 'transaction-pending');

  await applyScenario(page, 'node-error');
  await page.clock.fastForward(3 * MINUTE_MS);
  await page.getByText('This is taking longer than usual').waitFor();
  await captureScreen(page, 'transaction-overdue');

  await applyScenario(page, 'healthy');
  await pressButton(page, 'Check again');
  await page.getByText('Not sent. No funds moved').waitFor();
  await captureScreen(page, 'transaction-expired');
});

test('not found after the index drops a pending transfer', async ({page}) => {
  await page.clock.install();
  await openUnlockedPreview(page, 'empty-wallet');
  await page.evaluate(address => {
    const {node} = window.preview.environment;
    node.fundTrx(address, 5_000_000n, {timeMs: Date.now()});
  }, TEST_ADDRESS);
  await selectTab(page, 'History');
  await pressButton(page, /Pending/);

  await page.evaluate(() =>
    window.preview.environment.node.state.index.transactionRows.clear(),
  );
  await page.clock.fastForward(MINUTE_MS);
  await page.getByText('Transaction not found').waitFor();
  await captureScreen(page, 'transaction-not-found');
});
