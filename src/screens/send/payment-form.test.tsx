import {act, screen} from '@testing-library/react-native';

import {DEMO_ADDRESSES} from '@dev/scenarios/demo-addresses';
import type {ScenarioName} from '@dev/scenarios/scenarios';
import {SECOND_TEST_MNEMONIC} from '@dev/test-credentials';
import {
  advanceTime,
  fillField,
  getButton,
  pressButton,
  pressKeys,
  renderScenarios,
} from '@test/support/render-app';
import {startPayment, startSend} from '@test/support/send-steps';

/** The address has no account and no USDT. */
const {stranger} = DEMO_ADDRESSES;
const SETTLE_TIME_MS = 3000;

async function openAmount(
  symbol: string,
  scenario: ScenarioName = 'funded-wallet',
) {
  const environment = await renderScenarios(scenario);
  await startPayment(symbol, stranger);
  await advanceTime(SETTLE_TIME_MS);
  return environment;
}

function expectAmount(text: string) {
  expect(screen.getByLabelText(`Amount: ${text}`)).toBeVisible();
}

test('Max for TRX leaves the 1.1 TRX that activates the recipient', async () => {
  await openAmount('TRX');

  await pressButton('Max');

  expectAmount('998.9 TRX');
});

test('Max for TRX also leaves the fee of a memo that is added later', async () => {
  await openAmount('TRX');
  await pressButton('Max');

  await pressButton('Add memo');
  await fillField('Memo (optional)', 'Rent');
  await pressButton('Done');

  expectAmount('997.9 TRX');
});

test('Max for a token is its whole balance', async () => {
  await openAmount('USDT');

  await pressButton('Max');

  expectAmount('500 USDT');
});

test('fault 13: a node error keeps the cached balance and disables Max', async () => {
  const {node} = await renderScenarios('funded-wallet');
  await startSend('TRX');
  node.faults.outage = 'errorReply';

  await fillField('Recipient', stranger);
  await pressButton('Continue');
  await screen.findByText(/The node reported an error/);

  expect(screen.getByText('Available 1,000.00 TRX')).toBeVisible();
  expect(getButton('Max')).toBeDisabled();
});

test('shows the fee of 130,285 energy for a new USDT holder', async () => {
  await openAmount('USDT');

  await pressKeys('25');

  expect(await screen.findByText(/^Network fee 13.0285 TRX/)).toBeVisible();
});

test('makes one set of requests for a typed token amount', async () => {
  const {node} = await openAmount('USDT');
  node.clearRequestLog();

  for (const key of '125') {
    await pressKeys(key);
    await advanceTime(200);
  }
  await screen.findByText(/^Network fee/);

  expect(node.requestLog).toHaveLength(4);
});

test('blocks an amount above the available balance', async () => {
  await openAmount('USDT');

  await pressKeys('501');

  expect(screen.getByRole('alert')).toHaveTextContent('Not enough USDT');
  expect(getButton('Review')).toBeDisabled();
});

test('allows the review when only the TRX for the fee is missing', async () => {
  await openAmount('USDT', 'no-trx');

  await pressKeys('5');
  await screen.findByText('Add TRX to pay the network fee');

  expect(getButton('Review')).toBeEnabled();
});

test('disables the review while offline', async () => {
  const {device} = await openAmount('TRX');
  await pressKeys('5');

  act(() => device.connectivity.setValue(false));

  expect(getButton('Review')).toBeDisabled();
});

test('asks what a pasted 1,234 means', async () => {
  const {device} = await openAmount('TRX');
  device.clipboardText = '1,234';

  await pressButton('Paste amount');
  await pressButton(/^1\.234 TRX/);

  expectAmount('1.234 TRX');
});

test('keeps the amount after going back to the recipient', async () => {
  await openAmount('TRX');
  await pressKeys('42');

  await pressButton('Change recipient');
  await pressButton('Continue');

  expectAmount('42 TRX');
});

test('changes the asset from the chip', async () => {
  await openAmount('TRX');

  await pressButton('Asset: TRX. Change');
  await pressButton(/^USDT/);

  expect(await screen.findByText('Available 500.00 USDT')).toBeVisible();
});

test('discards a mnemonic that is entered as the public memo', async () => {
  await openAmount('TRX');
  await pressButton('Add memo');

  await fillField('Memo (optional)', SECOND_TEST_MNEMONIC);

  expect(screen.getByLabelText('Memo (optional)')).toHaveDisplayValue('');
});
