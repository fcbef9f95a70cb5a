import {reaction} from 'mobx';

import {FakeDevice} from '@dev/fakes/fake-device';
import {createFakeDeviceServices} from '@dev/fakes/fake-device-services';
import {failWrite, loadSecurityStores} from '@test/support/security-stores';
import {createStubChainClient} from '@test/support/stub-chain-client';

import {NetworkStore} from './network-store';

const CUSTOM_CONFIG = {
  networkId: '0'.repeat(64),
  nodeUrl: 'https://node.example',
  indexUrl: 'https://index.example',
  apiKey: 'first-key',
};
const OTHER_CONFIG = {
  ...CUSTOM_CONFIG,
  nodeUrl: 'https://other.example',
  apiKey: 'second-key',
};

async function loadStore(device = new FakeDevice()): Promise<NetworkStore> {
  const store = new NetworkStore({
    ...createFakeDeviceServices(device),
    createChainClient: config =>
      createStubChainClient(() => ({}), config).client,
  });
  await store.load();
  return store;
}

async function loadStoreWithCustomNode() {
  const device = new FakeDevice();
  const store = await loadStore(device);
  await store.saveCustomNode(CUSTOM_CONFIG);
  return {device, store};
}

test('starts on mainnet', async () => {
  expect((await loadStore()).isMainnet).toBe(true);
});

test('the selection persists across a restart', async () => {
  const device = new FakeDevice();

  await (await loadStore(device)).selectNetwork('nile');

  expect((await loadStore(device)).networkId).toBe('nile');
});

test('observers go straight from one client to the next', async () => {
  const store = await loadStore();
  const networkIds: string[] = [];
  reaction(
    () => store.chainClient,
    client => networkIds.push(client.networkId),
  );

  await store.selectNetwork('nile');
  await store.saveCustomNode(CUSTOM_CONFIG);

  expect(networkIds).toEqual(['nile', CUSTOM_CONFIG.networkId]);
});

test('a custom node and its API key persist across a restart', async () => {
  const {device} = await loadStoreWithCustomNode();

  expect(await loadStore(device)).toMatchObject({
    selection: 'custom',
    customNode: {config: CUSTOM_CONFIG},
  });
});

test('the API key is not in ordinary storage', async () => {
  const {device} = await loadStoreWithCustomNode();

  expect([...device.storage.items.values()].join()).not.toContain(
    CUSTOM_CONFIG.apiKey,
  );
});

test('a replaced API key leaves the keystore', async () => {
  const {device, store} = await loadStoreWithCustomNode();

  await store.saveCustomNode(OTHER_CONFIG);

  expect([...device.keystore.items.values()]).toEqual([OTHER_CONFIG.apiKey]);
});

test.each(['storage', 'keystore'] as const)(
  'a failed %s write keeps the previous node with its own key',
  async storeName => {
    const {device, store} = await loadStoreWithCustomNode();
    device[storeName].beforeWrite = failWrite;

    await expect(store.saveCustomNode(OTHER_CONFIG)).rejects.toThrow(
      'disk full',
    );

    expect((await loadStore(device)).customNode?.config).toEqual(CUSTOM_CONFIG);
  },
);

test('custom cannot be selected before a node is saved', async () => {
  await expect((await loadStore()).selectNetwork('custom')).rejects.toThrow(
    'no custom node',
  );
});

test('removing the selected custom node selects mainnet', async () => {
  const {device, store} = await loadStoreWithCustomNode();
  await store.removeCustomNode();
  expect(await loadStore(device)).toMatchObject({
    selection: 'mainnet',
    customNode: null,
  });
});

test('removing the custom node removes its API key', async () => {
  const {device, store} = await loadStoreWithCustomNode();
  await store.removeCustomNode();
  expect(device.keystore.items.size).toBe(0);
});

test('erasing all data removes the API key', async () => {
  const {device} = await loadStoreWithCustomNode();
  const {session} = await loadSecurityStores(device);
  await session.eraseAllData();
  expect(device.keystore.items.size).toBe(0);
});
