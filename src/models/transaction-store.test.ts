import type {TrackedTransaction} from '@app/core/transaction/tracked-transaction';
import {FakeItemStore} from '@dev/fakes/fake-item-store';
import {TEST_ADDRESS} from '@dev/test-credentials';
import {COUNTERPARTY_ADDRESS} from '@test/support/sample-addresses';

import {
  MAX_SETTLED_TRANSACTION_COUNT,
  TransactionStore,
} from './transaction-store';

function createTransaction(
  txId: string,
  fields: Partial<TrackedTransaction> = {},
): TrackedTransaction {
  return {
    txId,
    networkId: 'mainnet',
    intent: {type: 'claim', ownerAddress: TEST_ADDRESS},
    signedHex: '00',
    createdTimeMs: 0,
    expirationTimeMs: 60_000,
    estimatedFeeSun: 0n,
    remainingBalances: {TRX: 9_007_199_254_740_993n},
    outcome: {status: 'pending', receipt: null},
    ...fields,
  };
}

test('a transaction is restored exactly', async () => {
  const storage = new FakeItemStore();
  await new TransactionStore(storage).addTransaction(createTransaction('a'));

  const store = new TransactionStore(storage);
  await store.state.load();

  expect(store.findTransaction('a')).toEqual(createTransaction('a'));
});

test('listBySender leaves out other networks and other senders', async () => {
  const store = new TransactionStore(new FakeItemStore());
  await store.addTransaction(createTransaction('own'));
  await store.addTransaction(createTransaction('nile', {networkId: 'nile'}));
  await store.addTransaction(
    createTransaction('other', {
      intent: {type: 'claim', ownerAddress: COUNTERPARTY_ADDRESS},
    }),
  );

  const transactions = store.listBySender('mainnet', TEST_ADDRESS);

  expect(transactions.map(({txId}) => txId)).toEqual(['own']);
});

async function addToFullStore() {
  const store = new TransactionStore(new FakeItemStore());
  const outcome = {status: 'expired'} as const;
  await store.state.update(() => [
    ...Array.from({length: MAX_SETTLED_TRANSACTION_COUNT}, (_, index) =>
      createTransaction(`settled-${index}`, {outcome}),
    ),
    createTransaction('oldest-settled', {outcome}),
    createTransaction('old-pending'),
  ]);

  await store.addTransaction(createTransaction('new'));

  return store;
}

test('a full store evicts its oldest settled transaction', async () => {
  const store = await addToFullStore();

  expect(store.findTransaction('oldest-settled')).toBeUndefined();
});

test('a full store keeps an older pending transaction', async () => {
  const store = await addToFullStore();

  expect(store.findTransaction('old-pending')).toBeDefined();
});
