import type {PastTransaction} from '@dev/node/past-transaction';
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
