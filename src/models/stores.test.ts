import type {NetworkConfig} from '@app/services/chain/network-config';
import {FakeDevice} from '@dev/fakes/fake-device';
import {createFakeDeviceServices} from '@dev/fakes/fake-device-services';
import {seedWallet} from '@dev/seed-wallet';
import {TEST_ADDRESS} from '@dev/test-credentials';
import {createTrackedTransaction} from '@test/support/history-harness';
import {COUNTERPARTY_ADDRESS} from '@test/support/sample-addresses';
import {failWrite} from '@test/support/security-stores';
import {createStubChainClient} from '@test/support/stub-chain-client';

import {type Stores, loadStores} from './stores';

const PENDING_TRANSACTION = createTrackedTransaction({
  txId: 'a',
  intent: {type: 'claim', ownerAddress: TEST_ADDRESS},
  outcome: {status: 'pending', receipt: null},
});

const EXPECTED_USER_DATA = {
  walletNames: ['Main wallet'],
  contactLabels: ['Landlord'],
  transactions: [PENDING_TRANSACTION],
};

async function loadStoresWithUserData() {
  const device = new FakeDevice();
  const services = {
    ...createFakeDeviceServices(device),
    createChainClient: (config: NetworkConfig) =>
      createStubChainClient(() => ({}), config).client,
  };
  const wallet = await seedWallet(services);
  const stores = await loadStores(services);
  await stores.contacts.saveContact({
    label: 'Landlord',
    address: COUNTERPARTY_ADDRESS,
  });
  await stores.transactions.addTransaction(PENDING_TRANSACTION);
  return {device, services, stores, wallet};
}

function readUserData({contacts, transactions, wallets}: Stores) {
  return {
    walletNames: wallets.wallets.map(({name}) => name),
    contactLabels: contacts.contacts.map(({label}) => label),
    transactions: transactions.listByNetwork('mainnet'),
  };
}

test('a full disk loses no wallet, contact or pending transaction', async () => {
  const {device, services, stores, wallet} = await loadStoresWithUserData();
  device.storage.beforeWrite = device.keystore.beforeWrite = failWrite;

  await Promise.allSettled([
    stores.wallets.renameWallet(wallet.id, 'Savings'),
    stores.contacts.saveContact({label: 'Me', address: TEST_ADDRESS}),
    stores.transactions.addTransaction({...PENDING_TRANSACTION, txId: 'b'}),
    stores.queryCache.writeEntry('tokenMetadata', []),
  ]);

  expect(readUserData(await loadStores(services))).toEqual(EXPECTED_USER_DATA);
});

test('a corrupt cache loses no wallet, contact or pending transaction', async () => {
  const {device, services} = await loadStoresWithUserData();

  device.storage.items.set('cache/query/tokenMetadata', '{"schemaVe');

  expect(readUserData(await loadStores(services))).toEqual(EXPECTED_USER_DATA);
});

test('20,000 addresses persist across a restart with no value of 2 MB', async () => {
  const {device, services, stores, wallet} = await loadStoresWithUserData();
  const addresses = Array.from({length: 20_000}, (_, index) => ({
    ...wallet.addresses[0]!,
    id: `${wallet.id}/${index}`,
    index,
  }));

  await stores.wallets.list.updateWallet(wallet.id, () => ({
    ...wallet,
    addresses,
  }));

  const byteCounts = [...device.storage.items.values()].map(value =>
    Buffer.byteLength(value),
  );
  expect(Math.max(...byteCounts)).toBeLessThan(2_000_000);
  expect((await loadStores(services)).wallets.addresses.length).toBe(20_000);
});

test('a poll or reply that ends after an erase writes nothing back', async () => {
  const {device, stores} = await loadStoresWithUserData();
  await stores.session.eraseAllData();

  await Promise.allSettled([
    stores.transactions.setOutcome('a', PENDING_TRANSACTION.outcome),
    stores.queryCache.writeEntry(`mainnet/${TEST_ADDRESS}/account`, {}),
  ]);

  expect([...device.storage.items.keys()]).toEqual([]);
});
