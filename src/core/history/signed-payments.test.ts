import type {PastTransaction} from '@dev/node/past-transaction';
import {DAY_MS} from '@dev/node/time-units';
import {DEMO_ADDRESSES} from '@dev/scenarios/demo-addresses';
import {TEST_ADDRESS} from '@dev/test-credentials';
import {
  INCOMING,
  createContractCall,
  createHistoryHarness,
  createTrackedTransaction,
  createTransferLog,
} from '@test/support/history-harness';
import {COUNTERPARTY_ADDRESS} from '@test/support/sample-addresses';
import {
  createTrxTransfer,
  createUsdtTransfer,
} from '@test/support/transaction-harness';

import {
  countPaymentsByRecipient,
  listIndexedPayments,
  listTrackedPayments,
  mergePayments,
} from './signed-payments';

async function loadPayments(...transactions: PastTransaction[]) {
  const {node, loadWholeHistory} = createHistoryHarness();
  transactions.forEach(past => node.addPastTransaction(past));
  return listIndexedPayments(
    TEST_ADDRESS,
    (await loadWholeHistory()).transactions.rows,
  );
}

test('TRX and token payments count toward their recipient', async () => {
  const payments = await loadPayments(
    {operation: createTrxTransfer()},
    {operation: createUsdtTransfer()},
  );

  expect(countPaymentsByRecipient(payments)).toEqual(
    new Map([[COUNTERPARTY_ADDRESS, 2]]),
  );
});

test('recipients are ordered by their first payment', async () => {
  const {landlord, stranger} = DEMO_ADDRESSES;
  const createPayment = (recipientAddress: string, ageDays: number) => ({
    operation: createTrxTransfer({recipientAddress}),
    timeMs: Date.now() - ageDays * DAY_MS,
  });
  const payments = await loadPayments(
    createPayment(landlord, 3),
    createPayment(stranger, 2),
    createPayment(stranger, 1),
  );

  expect([...countPaymentsByRecipient(payments).keys()]).toEqual([
    landlord,
    stranger,
  ]);
});

test.each<[string, PastTransaction]>([
  [
    'a forged event',
    {
      operation: createContractCall(COUNTERPARTY_ADDRESS),
      logs: [createTransferLog()],
    },
  ],
  ['an incoming transfer', {operation: createTrxTransfer(INCOMING)}],
  ['a failed transfer', {operation: createUsdtTransfer(), failure: 'REVERT'}],
  ['a zero transfer', {operation: createUsdtTransfer({amountBaseUnits: 0n})}],
])('%s is not a payment', async (_name, past) => {
  expect(await loadPayments(past)).toEqual([]);
});

test('a pending transaction is not a payment', () => {
  const tracked = createTrackedTransaction({
    intent: createTrxTransfer(),
    outcome: {status: 'pending', receipt: null},
  });

  expect(listTrackedPayments([tracked])).toEqual([]);
});

test('a payment that two sources list counts once', async () => {
  const payments = await loadPayments({operation: createTrxTransfer()});

  expect(mergePayments(payments, payments)).toHaveLength(1);
});

test('only the newest 2,000 payments are kept', () => {
  const payments = Array.from({length: 2001}, (_, index) => ({
    txId: String(index),
    recipientAddress: COUNTERPARTY_ADDRESS,
    timeMs: index,
  }));

  expect(mergePayments(payments, [])).toEqual(payments.slice(1));
});
