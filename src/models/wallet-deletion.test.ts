import type {TransactionOutcome} from '@app/core/transaction/tracked-transaction';
import {FakeDevice} from '@dev/fakes/fake-device';
import {createFakeDeviceServices} from '@dev/fakes/fake-device-services';
import {authenticateWithTestPasscode, seedWallet} from '@dev/seed-wallet';
import {SECOND_TEST_MNEMONIC, TEST_ADDRESS} from '@dev/test-credentials';
import {createTrackedTransaction} from '@test/support/history-harness';
import {COUNTERPARTY_ADDRESS} from '@test/support/sample-addresses';
import {failWrite} from '@test/support/security-stores';
import {createClientWithReply} from '@test/support/stub-chain-client';

import {loadStores} from './stores';

const EXPIRED: TransactionOutcome = {status: 'expired'};
const PENDING: TransactionOutcome = {status: 'pending', receipt: null};
const ACCOUNT_KEY = `cache/query/mainnet/${TEST_ADDRESS}/account`;

/** `deleteFirstWallet` deletes the wallet of `TEST_ADDRESS`, and keeps that of `keptAddress`. */
async function loadStoresWithTwoWallets() {
  const device = new FakeDevice();
  const services = {
    ...createFakeDeviceServices(device),
    createChainClient: () => createClientWithReply({}),
  };
  const first = await seedWallet(services);
  const second = await seedWallet(services, {mnemonic: SECOND_TEST_MNEMONIC});
  const {session, transactions, wallets} = await loadStores(services);
  return {
    keystore: device.keystore,
    services,
    storage: device.storage,
    transactions,
    wallets,
    keptAddress: second.addresses[0]!.base58,
    deleteFirstWallet: async () =>
      wallets.deleteWallet(
        first.id,
        await authenticateWithTestPasscode(session),
      ),
  };
}

function createClaim(ownerAddress: string, outcome: TransactionOutcome) {
  return createTrackedTransaction({
    intent: {type: 'claim', ownerAddress},
    outcome,
  });
}

test('removes the caches of the wallet’s addresses and recipients on every network', async () => {
  const {deleteFirstWallet, storage} = await loadStoresWithTwoWallets();
  const keys = [
    ACCOUNT_KEY,
    `cache/query/nile/${TEST_ADDRESS}/tokenBalances`,
    `cache/query/mainnet/${COUNTERPARTY_ADDRESS}/account`,
    `cache/history/mainnet/${TEST_ADDRESS}`,
  ];
  keys.forEach(key => storage.items.set(key, '{}'));

  await deleteFirstWallet();

  expect(keys.filter(key => storage.items.has(key))).toEqual([]);
});

test('keeps the caches of other wallets and of the chain', async () => {
  const {deleteFirstWallet, keptAddress, storage} =
    await loadStoresWithTwoWallets();
  const keys = [
    `cache/query/mainnet/${keptAddress}/account`,
    `cache/history/mainnet/${keptAddress}`,
    'cache/query/mainnet/prices',
    `cache/query/mainnet/commission/${COUNTERPARTY_ADDRESS}`,
  ];
  keys.forEach(key => storage.items.set(key, '{}'));

  await deleteFirstWallet();

  expect(keys.filter(key => storage.items.has(key))).toEqual(keys);
});

test('removes only the wallet’s settled transactions', async () => {
  const {deleteFirstWallet, keptAddress, transactions} =
    await loadStoresWithTwoWallets();
  const expectedTransactions = [
    createClaim(TEST_ADDRESS, PENDING),
    createClaim(keptAddress, EXPIRED),
  ];
  await transactions.state.update(() => [
    createClaim(TEST_ADDRESS, EXPIRED),
    ...expectedTransactions,
  ]);

  await deleteFirstWallet();

  expect(transactions.state.value).toEqual(expectedTransactions);
});

test('keeps the transactions of an address that is in no listed wallet, as after a rebuild', async () => {
  const {deleteFirstWallet, transactions} = await loadStoresWithTwoWallets();
  const expectedTransactions = [createClaim(COUNTERPARTY_ADDRESS, EXPIRED)];
  await transactions.state.update(() => expectedTransactions);

  await deleteFirstWallet();

  expect(transactions.state.value).toEqual(expectedTransactions);
});

test('keeps the transactions of an address that another wallet also lists', async () => {
  const {deleteFirstWallet, transactions, wallets} =
    await loadStoresWithTwoWallets();
  const [first, second] = wallets.wallets;
  await wallets.list.updateWallet(second!.id, wallet => ({
    ...wallet,
    addresses: first!.addresses,
  }));
  const expectedTransactions = [createClaim(TEST_ADDRESS, EXPIRED)];
  await transactions.state.update(() => expectedTransactions);

  await deleteFirstWallet();

  expect(transactions.state.value).toEqual(expectedTransactions);
});

test('a launch with an empty keystore removes no user data', async () => {
  const {keystore, services, storage, transactions} =
    await loadStoresWithTwoWallets();
  await transactions.state.update(() => [createClaim(TEST_ADDRESS, EXPIRED)]);
  const expectedItems = new Map(storage.items);
  keystore.items.clear();

  await loadStores(services);
  await new Promise(resolve => setTimeout(resolve, 0));

  expect(new Map(storage.items)).toEqual(expectedItems);
});

test('the next launch removes a reply that was cached after the deletion', async () => {
  const {deleteFirstWallet, services, storage} =
    await loadStoresWithTwoWallets();
  await deleteFirstWallet();
  storage.items.set(ACCOUNT_KEY, '{}');

  await loadStores(services);
  await new Promise(resolve => setTimeout(resolve, 0));

  expect(storage.items.has(ACCOUNT_KEY)).toBe(false);
});

test('a failed removal does not fail the deletion', async () => {
  const {deleteFirstWallet, storage, wallets} =
    await loadStoresWithTwoWallets();
  storage.items.set(ACCOUNT_KEY, '{}');
  storage.beforeWrite = key => key !== 'user/wallets' && failWrite();

  await deleteFirstWallet();

  expect(wallets.wallets).toHaveLength(1);
});
