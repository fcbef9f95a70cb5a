import * as nodeCrypto from 'node:crypto';

import {parseJson} from '@app/core/json';
import {loadStores} from '@app/models/stores';
import type {AppServices} from '@app/services/app-services';
import {createNodeStyleCryptoProvider} from '@app/services/native/node-style-crypto-provider';
import {FakeDevice} from '@dev/fakes/fake-device';
import {createFakeDeviceServices} from '@dev/fakes/fake-device-services';
import {FAKE_USDT, UNVERIFIED_TOKEN} from '@dev/scenarios/demo-tokens';
import {authenticateWithTestPasscode} from '@dev/seed-wallet';
import {
  SECOND_TEST_MNEMONIC,
  TEST_ADDRESS,
  TEST_MNEMONIC,
} from '@dev/test-credentials';

// Phones hold this format, so the fixture never changes. See docs/storage.md.
import fixture from './fixtures/storage-v1.json';
import {COUNTERPARTY_ADDRESS} from './support/sample-addresses';
import {createStubChainClient} from './support/stub-chain-client';

/** Uses node:crypto, because the fake provider caps the scrypt cost. */
async function loadFixture() {
  const device = new FakeDevice();
  for (const name of ['storage', 'keystore'] as const) {
    for (const [key, value] of Object.entries(fixture[name])) {
      device[name].items.set(key, value);
    }
  }
  const createChainClient: AppServices['createChainClient'] = config =>
    createStubChainClient(() => ({}), config).client;
  const stores = await loadStores({
    ...createFakeDeviceServices(device),
    crypto: createNodeStyleCryptoProvider(nodeCrypto, bytes =>
      Buffer.from(bytes),
    ),
    createChainClient,
  });
  return {device, ...stores};
}

test('opening repairs and rewrites nothing', async () => {
  const {device} = await loadFixture();
  expect({
    storage: Object.fromEntries(device.storage.items),
    keystore: Object.fromEntries(device.keystore.items),
  }).toEqual(fixture);
});

test('the wallets open with their addresses', async () => {
  const {wallets} = await loadFixture();
  expect(wallets.wallets).toMatchObject([
    {
      name: 'Main wallet',
      addresses: [{name: 'Everyday', base58: TEST_ADDRESS}, {name: 'Savings'}],
    },
    {name: 'Family', addresses: [{name: 'Address 1'}]},
  ]);
});

test('the selected address is kept', async () => {
  const {wallets} = await loadFixture();
  expect(wallets.selectedAddress?.name).toBe('Savings');
});

test('the passcode decrypts each mnemonic', async () => {
  const {session, wallets} = await loadFixture();
  const mnemonics: string[] = [];
  for (const {id} of wallets.wallets) {
    const authorization = await authenticateWithTestPasscode(session);
    mnemonics.push(await wallets.revealMnemonic(id, authorization));
  }
  expect(mnemonics).toEqual([TEST_MNEMONIC, SECOND_TEST_MNEMONIC]);
});

test('the lock keeps its attempt count and biometrics setting', async () => {
  const {session} = await loadFixture();
  expect(session.failedAttemptCount).toBe(1);
  expect(session.isBiometricsEnabled).toBe(true);
});

test('the contacts open', async () => {
  const {contacts} = await loadFixture();
  expect(contacts.contacts).toMatchObject([
    {label: 'Landlord', address: COUNTERPARTY_ADDRESS},
  ]);
});

test('the settings open', async () => {
  const {settings} = await loadFixture();
  expect(settings.values).toMatchObject({
    currency: 'EUR',
    appearance: 'dark',
    autoLockSeconds: 300,
    areBalancesHidden: true,
  });
});

test('the custom node opens with its API key', async () => {
  const {network} = await loadFixture();
  expect(network.selection).toBe('custom');
  expect(network.customNode?.config).toEqual({
    networkId: 'mainnet',
    nodeUrl: 'https://node.example',
    indexUrl: 'https://index.example',
    apiKey: 'example-api-key',
  });
});

test('the token preferences open', async () => {
  const {tokens} = await loadFixture();
  expect(tokens.getPreferences('mainnet')).toEqual({
    overrides: {[UNVERIFIED_TOKEN.id]: 'show', [FAKE_USDT.id]: 'hide'},
    addedTokens: [UNVERIFIED_TOKEN],
  });
});

test('the tracked transactions open with every stored field', async () => {
  const {transactions} = await loadFixture();
  expect(parseJson(fixture.storage['user/transactions'])).toEqual({
    schemaVersion: 1,
    data: transactions.listByNetwork('mainnet'),
  });
});
