import {screen} from '@testing-library/react-native';

import {UNVERIFIED_TOKEN} from '@dev/scenarios/demo-tokens';
import {TEST_ADDRESS, TEST_PASSCODE} from '@dev/test-credentials';
import {
  advanceTime,
  fillField,
  pressButton,
  pressKeys,
  renderScenarios,
  selectOption,
  selectTab,
} from '@test/support/render-app';
import {COUNTERPARTY_ADDRESS} from '@test/support/sample-addresses';
import {startPayment} from '@test/support/send-steps';
import {
  OWN_NODE,
  openNetworkSettings,
  saveOwnNode,
  switchNetwork,
  testOwnNode,
} from '@test/support/settings-steps';

/** The address has 1,000 TRX and 500 USDT on mainnet, and 77 TRX on Nile. */
async function renderBothNetworks() {
  const environment = await renderScenarios('funded-wallet');
  environment.nileNode.fundTrx(TEST_ADDRESS, 77_000_000n);
  await screen.findByText('$500.00');
  return environment;
}

describe('changing the network', () => {
  test('waits for authentication', async () => {
    const {device} = await renderBothNetworks();
    await openNetworkSettings();
    await selectOption(/Nile/);
    expect(
      screen.getByText('Switch network to Nile testnet'),
    ).toBeOnTheScreen();
    expect(device.storage.items.has('user/network')).toBe(false);
  });

  test('shows none of the previous network’s balances', async () => {
    const {nileNode} = await renderBothNetworks();
    nileNode.faults.latencyMs = 9000;
    await switchNetwork(/Nile/);
    await advanceTime(100);
    expect(screen.queryByText(/1,000|500/)).toBeNull();
  });

  test.each(['History', 'Staking', 'Insights'])(
    'marks the %s tab off mainnet',
    async tabName => {
      await renderBothNetworks();
      await switchNetwork(/Nile/);
      await selectTab(tabName);
      expect(screen.getByText('Nile testnet')).toBeOnTheScreen();
    },
  );

  test('keeps the cache of each network', async () => {
    const {node} = await renderBothNetworks();
    await switchNetwork(/Nile/);
    await screen.findAllByText(/77/);
    node.faults.outage = 'unreachable';
    await switchNetwork(/Mainnet/);
    expect(await screen.findByText('$500.00')).toBeOnTheScreen();
  });

  test('keeps an added token on its own network', async () => {
    const {node} = await renderBothNetworks();
    node.addToken(UNVERIFIED_TOKEN);
    await pressButton(/Manage/);
    await pressButton('Add a token');
    await fillField('Contract address', UNVERIFIED_TOKEN.id);
    await pressButton('Add token');
    await pressButton('Back');
    await screen.findByText(UNVERIFIED_TOKEN.symbol);
    await switchNetwork(/Nile/);
    await screen.findAllByText(/77/);
    expect(screen.queryByText(UNVERIFIED_TOKEN.symbol)).toBeNull();
  });
});

describe('on Nile', () => {
  beforeEach(async () => {
    await renderBothNetworks();
    await switchNetwork(/Nile/);
    await screen.findAllByText(/77/);
  });

  test('assets have no price', () => {
    expect(screen.queryByText(/\$/)).toBeNull();
  });

  test('Home has the badge', () => {
    expect(screen.getByText('Nile testnet')).toBeOnTheScreen();
  });

  test('Receive has the badge', async () => {
    await pressButton('Receive');
    expect(screen.getByText('Nile testnet')).toBeOnTheScreen();
  });

  test('Send and Review have the badge', async () => {
    await startPayment('TRX', COUNTERPARTY_ADDRESS);
    expect(screen.getByText('Nile testnet')).toBeOnTheScreen();
    await pressKeys('5');
    await advanceTime(1000);
    await pressButton('Review');
    expect(screen.getByRole('button', {name: /Confirm/})).toBeOnTheScreen();
    expect(screen.getByText('Nile testnet')).toBeOnTheScreen();
  });
});

describe('an own node', () => {
  test('with an HTTP URL gets an error and no request', async () => {
    const {node} = await renderBothNetworks();
    node.clearRequestLog();
    await testOwnNode({...OWN_NODE, nodeUrl: 'http://node.example'});
    expect(screen.getByText(/Use an https:\/\/ URL/)).toBeOnTheScreen();
    expect(node.requestLog).toEqual([]);
  });

  test('with a failing index names that part and cannot be saved', async () => {
    const {node} = await renderBothNetworks();
    node.faults.interceptor = (request, respond) =>
      request.origin === OWN_NODE.indexUrl ? new Response('<html>') : respond();
    await testOwnNode();
    expect(await screen.findByText(/isn’t from a TRON API/)).toBeOnTheScreen();
    expect(screen.getAllByText('Working')).toHaveLength(2);
    expect(screen.queryByText('Save and use')).toBeNull();
  });

  test('is not saved before authentication', async () => {
    const {device} = await renderBothNetworks();
    await testOwnNode();
    await pressButton('Save and use');
    expect(device.storage.items.has('user/network')).toBe(false);
  });

  test('refreshes the balances with its API key once saved', async () => {
    const {node} = await renderBothNetworks();
    await saveOwnNode();
    expect(
      node.requestLog.findLast(({path}) => path === '/wallet/getaccount'),
    ).toMatchObject({
      origin: OWN_NODE.nodeUrl,
      apiKey: OWN_NODE.apiKey,
    });
  });

  test('of another chain does not show the mainnet cache', async () => {
    const {node} = await renderBothNetworks();
    node.blocks.genesisBlockId = 'ab'.padStart(64, '0');
    node.faults.interceptor = (request, respond) =>
      request.path === '/wallet/getaccount'
        ? new Response('', {status: 502})
        : respond();
    await saveOwnNode();
    expect(screen.getByText('Not mainnet')).toBeOnTheScreen();
    expect(screen.queryByText(/1,000/)).toBeNull();
  });

  test('does not send its saved API key to an edited URL', async () => {
    const {node} = await renderBothNetworks();
    await saveOwnNode();
    await openNetworkSettings();
    await pressButton('Edit your node');
    await fillField('Node URL', 'https://other.example');
    node.clearRequestLog();
    await pressButton('Test connection');
    expect(new Set(node.requestLog.map(({apiKey}) => apiKey))).toEqual(
      new Set([null]),
    );
  });

  test('asks before it discards typed text', async () => {
    await renderBothNetworks();
    await openNetworkSettings();
    await pressButton('Use your own node');
    await fillField('Node URL', OWN_NODE.nodeUrl);
    await pressButton('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('is replaced by Mainnet when it is removed', async () => {
    await renderBothNetworks();
    await saveOwnNode();
    await openNetworkSettings();
    await pressButton('Edit your node');
    await pressButton('Remove node');
    await pressButton('Remove node');
    await pressKeys(TEST_PASSCODE);
    expect(
      await screen.findByRole('radio', {name: /Real funds/}),
    ).toBeChecked();
  });
});
