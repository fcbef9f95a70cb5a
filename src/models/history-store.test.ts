import {when} from 'mobx';

import {MAINNET_ID, NILE_ID} from '@app/core/chain/network';
import {MINUTE_MS} from '@dev/node/time-units';
import {TEST_ADDRESS} from '@dev/test-credentials';
import {
  type HistoryHarness,
  addTransactionAtAge,
  createHistoryHarness,
  listEntries,
} from '@test/support/history-harness';
import {createTrxTransfer} from '@test/support/transaction-harness';

import {HistoryStore, MAX_STORED_HISTORY_COUNT} from './history-store';

let harness: HistoryHarness;

beforeEach(() => {
  harness = createHistoryHarness();
});

/** Each call is a new launch of the app. */
async function openHistory(networkId = MAINNET_ID) {
  const addressHistory = new HistoryStore(
    harness.device.storage,
  ).getAddressHistory(networkId, TEST_ADDRESS);
  await when(() => addressHistory.isCacheRead);
  return addressHistory;
}

/** Loads up to about 450 of them, and returns the loaded history. */
async function loadTransfers(transferCount: number, memo?: string) {
  for (let index = 1; index <= transferCount; index++) {
    addTransactionAtAge(harness.node, index * MINUTE_MS, {
      operation: createTrxTransfer({memo}),
    });
  }
  const addressHistory = await openHistory();
  await addressHistory.refreshHistory(harness.reader);
  await addressHistory.extendHistory(harness.reader);
  await addressHistory.extendHistory(harness.reader);
  return addressHistory;
}

test('the newest 300 rows are readable after a restart', async () => {
  const {history} = await loadTransfers(400);

  expect(listEntries((await openHistory()).history)).toEqual(
    listEntries(history).slice(0, 300),
  );
});

test('long memos reduce the stored rows instead of losing the cache', async () => {
  await loadTransfers(400, 'm'.repeat(2000));

  expect(listEntries((await openHistory()).history)).toHaveLength(25);
});

test('another network has its own history', async () => {
  await loadTransfers(1);

  expect((await openHistory(NILE_ID)).history).toBeNull();
});

test('a failed refresh keeps the rows', async () => {
  const addressHistory = await loadTransfers(2);
  harness.node.faults.outage = 'errorReply';

  await expect(addressHistory.refreshHistory(harness.reader)).rejects.toThrow();

  expect(listEntries(addressHistory.history)).toHaveLength(2);
});

test('a full disk does not fail a refresh', async () => {
  harness.device.storage.beforeWrite = () => {
    throw new Error('disk is full');
  };

  expect(listEntries((await loadTransfers(2)).history)).toHaveLength(2);
});

test('the number of stored histories is bounded', async () => {
  const store = new HistoryStore(harness.device.storage);

  for (let index = 0; index < MAX_STORED_HISTORY_COUNT + 3; index++) {
    await store
      .getAddressHistory(MAINNET_ID, `address ${index}`)
      .refreshHistory(harness.reader);
  }

  expect(harness.device.storage.items.size).toBe(MAX_STORED_HISTORY_COUNT);
});
