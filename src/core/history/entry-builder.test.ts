import {USDT} from '@dev/node/default-tokens';
import {TEST_ADDRESS} from '@dev/test-credentials';
import {
  type HistoryHarness,
  INCOMING,
  addTransactionAtAge,
  createContractCall,
  createHistoryHarness,
  createTrackedTransaction,
  createTransferLog,
  listEntries,
} from '@test/support/history-harness';
import {COUNTERPARTY_ADDRESS} from '@test/support/sample-addresses';
import {
  createTrxTransfer,
  createUsdtTransfer,
} from '@test/support/transaction-harness';

const PENDING = {status: 'pending', receipt: null} as const;

let node: HistoryHarness['node'];
let loadEntries: HistoryHarness['loadEntries'];

beforeEach(() => {
  ({node, loadEntries} = createHistoryHarness());
});

test('a token transfer that is in both index lists is one entry, with its fee and memo', async () => {
  const operation = createUsdtTransfer({memo: 'Rent'});
  node.addPastTransaction({operation, feeSun: 6_428_500n});

  expect(await loadEntries()).toMatchObject([
    {
      operation,
      origin: 'signed',
      direction: 'out',
      status: 'confirmed',
      cost: {feeSun: 6_428_500n},
    },
  ]);
});

test('the fee of an incoming transfer belongs to its sender', async () => {
  node.addPastTransaction({
    operation: createTrxTransfer(INCOMING),
    feeSun: 268_000n,
  });

  expect(await loadEntries()).toMatchObject([{direction: 'in', cost: null}]);
});

test.each([
  ['OUT_OF_ENERGY', 'outOfEnergy'],
  ['REVERT', 'reverted'],
] as const)(
  'fault 9: %s is a failure with its fee',
  async (result, failure) => {
    node.addPastTransaction({
      operation: createUsdtTransfer(),
      failure: result,
      feeSun: 5_000_000n,
    });

    expect(await loadEntries()).toMatchObject([
      {status: 'failed', failure, cost: {feeSun: 5_000_000n}},
    ]);
  },
);

test('identical transfers in one hash are separate entries', async () => {
  const log = createTransferLog({
    senderAddress: COUNTERPARTY_ADDRESS,
    recipientAddress: TEST_ADDRESS,
  });
  node.addPastTransaction({
    operation: createContractCall(COUNTERPARTY_ADDRESS),
    logs: [log, log, log],
  });

  const entries = await loadEntries();

  expect(new Set(entries.map(({id}) => id)).size).toBe(3);
});

test('a swap is the signed call, the tokens that left and the TRX that the contract paid', async () => {
  node.addPastTransaction({
    operation: createContractCall(TEST_ADDRESS),
    logs: [createTransferLog()],
    internalPayments: [
      {
        senderAddress: USDT.id,
        recipientAddress: TEST_ADDRESS,
        amountSun: 30_000_000n,
      },
    ],
  });

  expect(await loadEntries()).toMatchObject([
    {origin: 'signed', operation: {type: 'contractCall'}},
    {
      origin: 'effect',
      direction: 'out',
      operation: {type: 'tokenTransfer'},
      suspicion: null,
    },
    {
      origin: 'effect',
      direction: 'in',
      operation: {type: 'transfer', amountSun: 30_000_000n},
    },
  ]);
});

test('fault 22: an unlimited approval is one approval and no transfer', async () => {
  const operation = {
    type: 'approval',
    ownerAddress: TEST_ADDRESS,
    contractAddress: USDT.id,
    spenderAddress: COUNTERPARTY_ADDRESS,
    amountBaseUnits: 2n ** 256n - 1n,
  } as const;
  node.addPastTransaction({operation});

  expect(await loadEntries()).toMatchObject([{operation}]);
});

test('an allowance that another address gave is left out', async () => {
  const log = createTransferLog({
    type: 'Approval',
    senderAddress: COUNTERPARTY_ADDRESS,
    recipientAddress: TEST_ADDRESS,
  });
  node.addPastTransaction({
    operation: createContractCall(COUNTERPARTY_ADDRESS),
    logs: [log],
  });

  expect(await loadEntries()).toEqual([]);
});

test('an incoming TRC10 transfer is left out', async () => {
  node.addPastTransaction({
    operation: {type: 'trc10Transfer', ...INCOMING, amountBaseUnits: 88n},
  });

  expect(await loadEntries()).toEqual([]);
});

test('an unknown type that the address signed is listed with no asset', async () => {
  const parties = {
    ownerAddress: TEST_ADDRESS,
    recipientAddress: COUNTERPARTY_ADDRESS,
  };
  node.addPastTransaction({
    operation: {type: 'trc10Transfer', ...parties, amountBaseUnits: 88n},
  });

  expect(await loadEntries()).toMatchObject([
    {operation: {type: 'other'}, token: null},
  ]);
});

test('a row after the solid block is pending', async () => {
  addTransactionAtAge(node, 3000, {operation: createUsdtTransfer(INCOMING)});

  expect(await loadEntries()).toMatchObject([{status: 'pending'}]);
});

test('a pending transaction is listed before any history has loaded', () => {
  const tracked = createTrackedTransaction({
    intent: createTrxTransfer(),
    outcome: PENDING,
  });

  expect(listEntries(null, [tracked])).toMatchObject([
    {txId: tracked.txId, status: 'pending'},
  ]);
});

test('a tracked transaction that the index lists is one entry', async () => {
  const intent = createUsdtTransfer();
  const txId = addTransactionAtAge(node, 3000, {operation: intent});

  const entries = await loadEntries([
    createTrackedTransaction({txId, intent, outcome: PENDING}),
  ]);

  expect(entries).toMatchObject([{txId, origin: 'signed', status: 'pending'}]);
});

test('a transaction that the index lists is never shown as expired', async () => {
  const intent = createTrxTransfer();
  const txId = node.addPastTransaction({operation: intent});

  const entries = await loadEntries([
    createTrackedTransaction({txId, intent, outcome: {status: 'expired'}}),
  ]);

  expect(entries).toMatchObject([{status: 'confirmed'}]);
});
