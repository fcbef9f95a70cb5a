import {isValidAddress} from '@app/core/address';
import {getOwnedSun} from '@app/core/chain/account';
import {findSpamReason} from '@app/core/tokens/spam';
import {WalletStore} from '@app/models/wallet-store';
import {createHttpChainClient} from '@app/services/chain/http-chain-client';
import {MAINNET_CONFIG} from '@app/services/chain/network-config';
import {Vault} from '@app/services/security/vault';
import {FakeDevice} from '@dev/fakes/fake-device';
import {createFakeDeviceServices} from '@dev/fakes/fake-device-services';
import {FakeNode} from '@dev/node/fake-node';
import {TEST_ADDRESS} from '@dev/test-credentials';

import {DEMO_ADDRESSES} from './demo-addresses';
import {
  FAKE_USDT,
  LINK_SPAM_TOKEN,
  LOOKALIKE_SPAM_TOKEN,
  UNVERIFIED_TOKEN,
} from './demo-tokens';
import {readSelectedAddress} from './scenario';
import {
  type ScenarioName,
  applyScenarios,
  parseScenarioNames,
} from './scenarios';

async function loadScenarios(...names: ScenarioName[]) {
  const device = new FakeDevice();
  const {clock} = device;
  const node = new FakeNode(clock);
  const environment = {
    device,
    node,
    services: createFakeDeviceServices(device),
  };
  await applyScenarios(environment, ...names);
  const client = createHttpChainClient({
    config: MAINNET_CONFIG,
    fetch: node.fetch,
    clock,
  });
  return {...environment, client};
}

test('an unknown scenario is named in the error', () => {
  expect(() => parseScenarioNames('demo,dmeo')).toThrow('"dmeo" is unknown');
});

test('funded leaves the device without a wallet', async () => {
  expect(await readSelectedAddress(await loadScenarios('funded'))).toBeNull();
});

test('every demo address is valid', () => {
  expect(Object.values(DEMO_ADDRESSES).every(isValidAddress)).toBe(true);
});

test("the demo's wallets derive the addresses that its chain funds", async () => {
  const {services} = await loadScenarios('demo');
  const store = new WalletStore(services, new Vault(services));
  await store.load();
  const {everyday, savings, shop, family} = DEMO_ADDRESSES;

  expect(store.addresses.map(address => address.base58)).toEqual([
    everyday,
    savings,
    shop,
    family,
  ]);
});

test('the demo account owns 21,840.52 TRX', async () => {
  const {client} = await loadScenarios('demo-chain');

  expect(getOwnedSun((await client.getAccount(TEST_ADDRESS))!)).toBe(
    21_840_520_000n,
  );
});

test("the production client reads every type of row in the demo's history", async () => {
  const {client} = await loadScenarios('demo-chain');
  const page = await client.getTransactionPage(TEST_ADDRESS, {limit: 200});
  const events = await client.getTokenEventPage(TEST_ADDRESS, {limit: 200});
  const types = [...page.rows, ...events.rows].map(row =>
    row.kind === 'transaction' ? row.operation.type : row.kind,
  );

  expect(page.skippedRowCount + events.skippedRowCount).toBe(0);
  expect([...new Set(types)].sort().join(' ')).toBe(
    'approval cancelUnstakes claim contractCall delegate internalTransfer other stake ' +
      'tokenApproval tokenTransfer transfer undelegate unstake vote withdraw',
  );
});

test("three of the demo's four unverified tokens are spam", () => {
  const tokens = [
    FAKE_USDT,
    LINK_SPAM_TOKEN,
    LOOKALIKE_SPAM_TOKEN,
    UNVERIFIED_TOKEN,
  ];

  expect(tokens.filter(token => findSpamReason(token) === null)).toEqual([
    UNVERIFIED_TOKEN,
  ]);
});

test('no-trx is an activated account with no balance', async () => {
  const {client} = await loadScenarios('no-trx');

  expect(await client.getAccount(TEST_ADDRESS)).toMatchObject({balanceSun: 0n});
});

test('hard-content keeps a balance above 2^53 exact', async () => {
  const {client} = await loadScenarios('hard-content');

  expect(await client.getAccount(TEST_ADDRESS)).toMatchObject({
    balanceSun: 123_456_789_012_345_678n,
  });
});

test('large-stake has 200 delegations', async () => {
  const {client} = await loadScenarios('large-stake');
  const {recipientAddresses} =
    await client.getDelegationCounterparties(TEST_ADDRESS);

  expect(recipientAddresses).toHaveLength(200);
});
