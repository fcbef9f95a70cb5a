import {fireEvent, screen} from '@testing-library/react-native';

import {
  type FakeEnvironment,
  createFakeEnvironment,
} from '@dev/fakes/fake-services';
import {MINUTE_MS} from '@dev/node/time-units';
import {applyScenarios} from '@dev/scenarios/scenarios';
import {INCOMING, addTransactionAtAge} from '@test/support/history-harness';
import {
  advanceTime,
  pressButton,
  renderUnlockedApp,
  selectTab,
} from '@test/support/render-app';
import {COUNTERPARTY_ADDRESS} from '@test/support/sample-addresses';
import {
  createTrxTransfer,
  createUsdtTransfer,
  launchTransactionModels,
} from '@test/support/transaction-harness';

let environment: FakeEnvironment;

beforeEach(async () => {
  environment = createFakeEnvironment();
  await applyScenarios(environment, 'funded-wallet');
});

async function openTransaction(rowName: RegExp) {
  await renderUnlockedApp(environment);
  await selectTab('History');
  await pressButton(rowName);
}

/** Signs and broadcasts 10 USDT before the app starts, and opens its pending row. Returns the txID. */
async function openSentTransaction(): Promise<string> {
  const models = await launchTransactionModels(environment);
  await models.sendIntent(createUsdtTransfer());
  models.stopTracking();
  await openTransaction(/^Sent/);
  return models.signedTxIds[0]!;
}

async function openExpiredTransaction(): Promise<string> {
  environment.node.faults.broadcast = 'dropped';
  const txId = await openSentTransaction();
  await advanceTime(3 * MINUTE_MS);
  return txId;
}

test('fault 9: a sent USDT transfer goes from pending to confirmed, with a success haptic', async () => {
  await openSentTransaction();
  expect(screen.getByText('Waiting for confirmation')).toBeOnTheScreen();

  await advanceTime(70_000);

  expect(screen.getByText('Confirmed')).toBeOnTheScreen();
  expect(environment.device.playedHaptics.at(-1)).toBe('success');
});

test('a transaction that stays pending can be checked again', async () => {
  await openSentTransaction();
  environment.node.faults.outage = 'errorReply';
  await advanceTime(3 * MINUTE_MS);
  expect(
    screen.getByText('This is taking longer than usual'),
  ).toBeOnTheScreen();
  environment.node.clearFaults();

  await pressButton('Check again');

  expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
});

test('an expired transaction says that no funds moved', async () => {
  await openExpiredTransaction();

  expect(screen.getByText('Not sent. No funds moved')).toBeOnTheScreen();
});

test('Send again opens the review of an expired transaction', async () => {
  await openExpiredTransaction();

  await pressButton('Send again');

  expect(
    await screen.findByRole('button', {name: 'Confirm'}),
  ).toBeOnTheScreen();
});

test('Send again opens no review when the lookups cannot be repeated', async () => {
  await openExpiredTransaction();
  environment.node.faults.outage = 'errorReply';

  await pressButton('Send again');
  await advanceTime(1000);

  expect(screen.queryByRole('button', {name: 'Confirm'})).toBeNull();
});

test('Send again shows the transaction as confirmed when a lookup finds it after all', async () => {
  const txId = await openExpiredTransaction();
  const receiptText = JSON.stringify({id: txId, blockTimeStamp: Date.now()});
  environment.node.faults.interceptor = (request, respond) =>
    request.path.endsWith('/gettransactioninfobyid')
      ? new Response(receiptText)
      : respond();

  await pressButton('Send again');

  expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
});

test('an incoming transfer is confirmed once its block is solid', async () => {
  addTransactionAtAge(environment.node, 0, {
    operation: createTrxTransfer(INCOMING),
  });
  await openTransaction(/^Pending/);

  await advanceTime(80_000);

  expect(screen.getByText('Confirmed')).toBeOnTheScreen();
});

test('the hash can be copied', async () => {
  const txId = environment.node.addPastTransaction({
    operation: createTrxTransfer(),
  });
  await openTransaction(/^Sent/);

  await pressButton(/^Hash/);

  expect(environment.device.clipboardText).toBe(txId);
});

test.each([
  ['Open in explorer', 'openedUrls'],
  ['Share', 'sharedTexts'],
] as const)('%s passes on the explorer link', async (buttonName, logName) => {
  const txId = environment.node.addPastTransaction({
    operation: createTrxTransfer(),
  });
  await openTransaction(/^Sent/);

  await pressButton(buttonName);

  expect(environment.device[logName]).toEqual([
    `https://tronscan.org/#/transaction/${txId}`,
  ]);
});

test('Save contact opens the form with the counterparty', async () => {
  environment.node.addPastTransaction({operation: createTrxTransfer()});
  await openTransaction(/^Sent/);

  await pressButton('Save contact');

  expect(
    await screen.findByDisplayValue(COUNTERPARTY_ADDRESS),
  ).toBeOnTheScreen();
});

test('a saved contact labels the transaction that it was saved from', async () => {
  environment.node.addPastTransaction({operation: createTrxTransfer()});
  await openTransaction(/^Sent/);
  await pressButton('Save contact');

  fireEvent.changeText(screen.getByLabelText('Name'), 'My landlord');
  await pressButton('Save');

  expect(await screen.findByText('My landlord')).toBeOnTheScreen();
  expect(screen.getByText('Open in explorer')).toBeOnTheScreen();
});

test('a suspicious transfer has a warning instead of Save contact', async () => {
  environment.node.addPastTransaction({
    operation: createTrxTransfer({...INCOMING, amountSun: 1n}),
  });
  await openTransaction(/^Show$/);

  await pressButton(/^Suspicious/);

  expect(screen.getByText('Suspicious transfer')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Save contact'})).toBeNull();
});
