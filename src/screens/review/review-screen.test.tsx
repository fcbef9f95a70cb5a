import {act, fireEvent, screen} from '@testing-library/react-native';

import type {FakeEnvironment} from '@dev/fakes/fake-services';
import {USDT} from '@dev/node/default-tokens';
import {DEMO_ADDRESSES} from '@dev/scenarios/demo-addresses';
import type {ScenarioName} from '@dev/scenarios/scenarios';
import {TEST_ADDRESS, TEST_PASSCODE} from '@dev/test-credentials';
import {
  advanceTime,
  getButton,
  pressButton,
  pressKeys,
  renderScenarios,
} from '@test/support/render-app';
import {confirmWithPasscode, openReview} from '@test/support/send-steps';

/** Holds no USDT, so a transfer to it costs 130,285 energy. */
const {stranger} = DEMO_ADDRESSES;

async function renderReview(scenario: ScenarioName = 'funded-wallet') {
  const environment = await renderScenarios(scenario);
  await openReview('USDT', stranger);
  return environment;
}

function getReceivedBaseUnits({node}: FakeEnvironment) {
  return node.getTokenBalance(stranger, USDT.id);
}

test('shows the amount, the whole address and the fee', async () => {
  await renderReview();

  expect(screen.getByText('5.00 USDT')).toBeVisible();
  expect(screen.getByText(stranger.match(/.{1,4}/g)!.join(' '))).toBeVisible();
  expect(screen.getByText('130,285 · 13.0285 TRX')).toBeVisible();
});

test('repeats the fee beside Confirm with large text', async () => {
  const {device} = await renderReview();

  act(() => device.fontScale.setValue(2));

  expect(screen.getByText('Network fee 13.0285 TRX ($4.35)')).toBeVisible();
});

test('repeats the fee beside Confirm when waiting would make it free', async () => {
  const {device, node} = await renderScenarios('funded-wallet');
  node.updateAccount(stranger);
  node.setUsage(TEST_ADDRESS, 'freeBandwidth', 600n);
  await openReview('TRX', stranger);

  act(() => device.fontScale.setValue(2));

  expect(screen.getByText(/^No fee if you wait until/)).toBeVisible();
  expect(screen.getByText('Network fee 0.268 TRX ($0.09)')).toBeVisible();
});

test('Confirm and the passcode pay the recipient and open the transaction', async () => {
  const environment = await renderReview();

  await confirmWithPasscode();

  expect(getReceivedBaseUnits(environment)).toBe(5_000_000n);
  expect(await screen.findByText('Pending')).toBeVisible();
  expect(
    screen.queryByText('Review', {includeHiddenElements: true}),
  ).toBeNull();
});

test('fault 10: a second press on Confirm does nothing', async () => {
  const environment = await renderReview();
  const button = getButton('Confirm');

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await pressKeys(TEST_PASSCODE);
  await advanceTime(1000);

  expect(getReceivedBaseUnits(environment)).toBe(5_000_000n);
});

test('cancelling the passcode sends nothing', async () => {
  const environment = await renderReview();

  await pressButton('Confirm');
  await pressButton('Close');

  expect(getButton('Confirm')).toBeEnabled();
  expect(getReceivedBaseUnits(environment)).toBe(0n);
});

test('offers no way back while the transaction is being sent', async () => {
  const {node} = await renderReview();
  node.faults.latencyMs = 4000;

  await confirmWithPasscode();

  expect(getButton('Confirm')).toBeBusy();
  expect(screen.queryByRole('button', {name: 'Back'})).toBeNull();
});

test('a fee that rose is shown, and needs another Confirm', async () => {
  const environment = await renderReview();
  environment.node.setParameters({getEnergyFee: 200n});

  await confirmWithPasscode();

  expect(screen.getByText('The network fee went up')).toBeVisible();
  expect(screen.getByText('130,285 · 26.057 TRX')).toBeVisible();
  expect(getReceivedBaseUnits(environment)).toBe(0n);
});

test("a refusal shows the node's reason", async () => {
  const {node} = await renderReview();
  node.faults.broadcast = 'refused';

  await confirmWithPasscode();

  expect(screen.getByText(/Server busy\./)).toBeVisible();
  expect(getButton('Confirm')).toBeEnabled();
});

test('the same payment again asks first, and is sent once accepted', async () => {
  const environment = await renderReview();
  await confirmWithPasscode();
  await pressButton('Close');
  await openReview('USDT', stranger);

  await pressButton('Confirm');
  expect(screen.getByText('Send this again?')).toBeVisible();
  await pressButton('Send again');
  await pressKeys(TEST_PASSCODE);
  await advanceTime(1000);

  expect(getReceivedBaseUnits(environment)).toBe(10_000_000n);
});

test('TRX that arrives during the review enables Confirm', async () => {
  const {node} = await renderReview('no-trx');
  expect(screen.getByText('You need 13.0285 TRX more.')).toBeVisible();

  node.fundTrx(TEST_ADDRESS, 13_028_500n);
  await advanceTime(15_000);

  expect(getButton('Confirm')).toBeEnabled();
});

test('Confirm is disabled offline', async () => {
  const {device} = await renderReview();

  act(() => device.connectivity.setValue(false));

  expect(getButton('Confirm')).toBeDisabled();
});

test('a node error disables Confirm until the node recovers', async () => {
  const {node} = await renderReview();
  node.faults.outage = 'errorReply';
  await advanceTime(16_000);
  expect(getButton('Confirm')).toBeDisabled();

  node.clearFaults();
  await advanceTime(16_000);

  expect(getButton('Confirm')).toBeEnabled();
});
