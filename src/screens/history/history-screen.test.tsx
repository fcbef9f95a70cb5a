import {act, fireEvent, screen} from '@testing-library/react-native';

import {
  type FakeEnvironment,
  createFakeEnvironment,
} from '@dev/fakes/fake-services';
import {USDT} from '@dev/node/default-tokens';
import {MINUTE_MS} from '@dev/node/time-units';
import {seedWallet} from '@dev/seed-wallet';
import {TEST_ADDRESS} from '@dev/test-credentials';
import {
  INCOMING,
  addTransactionAtAge,
  createContractCall,
  createTransferLog,
} from '@test/support/history-harness';
import {
  advanceTime,
  pressButton,
  renderUnlockedApp,
  selectTab,
  waitForListRows,
} from '@test/support/render-app';
import {COUNTERPARTY_ADDRESS} from '@test/support/sample-addresses';
import {
  createTrxTransfer,
  createUsdtTransfer,
} from '@test/support/transaction-harness';

let environment: FakeEnvironment;

beforeEach(async () => {
  environment = createFakeEnvironment();
  await seedWallet(environment.services);
});

async function openHistory() {
  await renderUnlockedApp(environment);
  await selectTab('History');
}

/** The USDT transfer is older than all the TRX transfers. */
function addRareUsdtTransfer(trxTransferCount: number) {
  const {node} = environment;
  for (let index = 1; index <= trxTransferCount; index++) {
    addTransactionAtAge(node, index * MINUTE_MS, {
      operation: createTrxTransfer(INCOMING),
    });
  }
  addTransactionAtAge(node, (trxTransferCount + 1) * MINUTE_MS, {
    operation: createUsdtTransfer(INCOMING),
  });
}

async function selectAsset(name: string) {
  fireEvent.press(await screen.findByRole('radio', {name}));
  await advanceTime(1000);
}

test('fault 9: a failed transfer shows its reason and fee', async () => {
  environment.node.addPastTransaction({
    operation: createUsdtTransfer(),
    failure: 'OUT_OF_ENERGY',
    feeSun: 3_200_000n,
  });

  await openHistory();

  expect(
    await screen.findByRole('button', {name: /^Not sent/}),
  ).toHaveTextContent(/Failed · out of energy.*Fee 3\.20 TRX/);
});

test('fault 20: a forged transfer is hidden until Show', async () => {
  const logs = [createTransferLog({amountBaseUnits: 0n})];
  environment.node.addPastTransaction({
    operation: createContractCall(COUNTERPARTY_ADDRESS),
    logs,
  });
  await openHistory();
  await screen.findByText('1 suspicious transfer hidden');
  await waitForListRows();
  expect(screen.queryByText('0 USDT')).toBeNull();

  await pressButton('Show');

  expect(screen.getByRole('button', {name: /^Suspicious/})).toHaveTextContent(
    /Not signed by you/,
  );
});

test('fault 22: an unlimited approval opens a warning', async () => {
  environment.node.addPastTransaction({
    operation: {
      type: 'approval',
      ownerAddress: TEST_ADDRESS,
      contractAddress: USDT.id,
      spenderAddress: COUNTERPARTY_ADDRESS,
      amountBaseUnits: 2n ** 256n - 1n,
    },
  });
  await openHistory();

  await pressButton('Unlimited USDT');

  expect(
    screen.getByText('This is an approval, not a transfer'),
  ).toBeOnTheScreen();
});

test('a claim shows the amount from its receipt', async () => {
  environment.node.addPastTransaction({
    operation: {type: 'claim', ownerAddress: TEST_ADDRESS},
    withdrawnSun: 12_480_000n,
  });

  await openHistory();

  expect(await screen.findByText('+12.48 TRX')).toBeOnTheScreen();
});

test('an undelegation names the address that it was taken from', async () => {
  environment = createFakeEnvironment();
  await seedWallet(environment.services, {addressNames: ['Everyday', 'Shop']});
  environment.node.addPastTransaction({
    operation: {
      type: 'undelegate',
      ownerAddress: TEST_ADDRESS,
      recipientAddress: COUNTERPARTY_ADDRESS,
      resource: 'energy',
      amountSun: 1_000_000n,
    },
  });

  await openHistory();

  expect(
    await screen.findByRole('button', {name: /^Undelegated/}),
  ).toHaveTextContent(/from Shop/);
});

test('an asset chip filters the list', async () => {
  addRareUsdtTransfer(1);
  await openHistory();

  await selectAsset('USDT');

  expect(screen.getByRole('button', {name: /^Received/})).toHaveTextContent(
    /\+10\.00 USDT/,
  );
});

test('the search for a rare asset pauses, and continues on request', async () => {
  addRareUsdtTransfer(1300);
  await openHistory();
  await selectAsset('USDT');
  await screen.findByText(/^Searched back to/);

  await pressButton('Search older');

  expect(await screen.findByText('+10.00 USDT')).toBeOnTheScreen();
});

test('rows that Insights loaded are listed offline', async () => {
  addRareUsdtTransfer(250);
  await renderUnlockedApp(environment);
  await selectTab('Insights');
  await advanceTime(5000);
  act(() => environment.device.connectivity.setValue(false));
  await selectTab('History');

  await selectAsset('USDT');

  expect(await screen.findByText('+10.00 USDT')).toBeOnTheScreen();
});

test('a page that failed loads on Retry', async () => {
  addRareUsdtTransfer(100);
  environment.node.faults.interceptor = (request, respond) =>
    request.parameters.max_timestamp
      ? new Response('{"Error":"busy"}')
      : respond();
  await openHistory();
  await selectAsset('USDT');
  await screen.findByText('Couldn’t load older transactions.');
  environment.node.clearFaults();

  await pressButton('Retry');

  expect(await screen.findByText('+10.00 USDT')).toBeOnTheScreen();
});

test('a failed request is an error, not an empty history', async () => {
  environment.node.faults.outage = 'errorReply';

  await openHistory();

  expect(
    await screen.findByText('Couldn’t load your history'),
  ).toBeOnTheScreen();
});

test('after a restart offline, the stored history is shown as stale', async () => {
  addRareUsdtTransfer(0);
  await openHistory();
  await screen.findByText('+10.00 USDT');
  screen.unmount();
  environment.device.connectivity.setValue(false);

  await openHistory();

  expect(await screen.findByText('+10.00 USDT')).toBeOnTheScreen();
  expect(screen.getByText(/^You’re offline\. Updated/)).toBeOnTheScreen();
});

test('hidden balances hide the amounts', async () => {
  addRareUsdtTransfer(0);
  await renderUnlockedApp(environment);
  await pressButton('Hide balances');

  await selectTab('History');

  expect(
    await screen.findByRole('button', {name: /^Received/}),
  ).not.toHaveTextContent(/10\.00/);
});

test('hidden balances hide the fee of a failed transfer', async () => {
  environment.node.addPastTransaction({
    operation: createUsdtTransfer(),
    failure: 'OUT_OF_ENERGY',
    feeSun: 3_200_000n,
  });
  await renderUnlockedApp(environment);
  await pressButton('Hide balances');

  await selectTab('History');

  expect(await screen.findByText('Fee ••••')).toBeOnTheScreen();
});
