import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';

import {createFakeEnvironment} from '@dev/fakes/fake-services';
import {MINUTE_MS} from '@dev/node/time-units';
import {applyScenarios} from '@dev/scenarios/scenarios';
import {TEST_ADDRESS} from '@dev/test-credentials';
import {
  advanceTime,
  pressButton,
  renderScenarios,
  renderUnlockedApp,
} from '@test/support/render-app';

/** 1,000 TRX at $0.3341 and 500 USDT at $1. */
const FUNDED_TOTAL = '$834.10';

async function renderFundedHome() {
  const environment = await renderScenarios('funded-wallet');
  await screen.findByText(FUNDED_TOTAL);
  await advanceTime(5000);
  environment.node.clearRequestLog();
  environment.priceSource.priceRequests.length = 0;
  const countRequests = () =>
    environment.node.requestLog.length +
    environment.priceSource.priceRequests.length;
  return {...environment, countRequests};
}

async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime(5000);
}

describe('states', () => {
  test('an empty wallet shows a total of $0.00 and what to do next', async () => {
    await renderScenarios('empty-wallet');

    expect(await screen.findByText('$0.00')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Show my address'}),
    ).toBeOnTheScreen();
  });

  test('a failed first load shows an error and no zero total', async () => {
    await renderScenarios('funded-wallet', 'node-error');

    expect(
      await screen.findByText('Couldn’t load your balances'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('$0.00')).toBeNull();
  });

  test('Retry loads the balances once the node has recovered', async () => {
    const {node} = await renderScenarios('funded-wallet', 'node-error');
    await screen.findByText('Couldn’t load your balances');
    node.clearFaults();

    await pressButton('Retry');

    expect(await screen.findByText(FUNDED_TOTAL)).toBeOnTheScreen();
  });

  test.each([
    {outage: 'errorReply', reason: /The node reported an error.*Updated 09:41/},
    {
      outage: 'rateLimited',
      reason: /The node is limiting requests.*Updated 09:41/,
    },
  ] as const)(
    'fault 13: after $outage the cached balance stays and Send is disabled',
    async ({outage, reason}) => {
      const {node} = await renderFundedHome();
      node.faults.outage = outage;

      await advanceTime(2 * MINUTE_MS);

      expect(screen.getByText(reason)).toBeOnTheScreen();
      expect(screen.getByText(FUNDED_TOTAL)).toBeOnTheScreen();
      expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
    },
  );

  test('stored balances stay marked as stale while a retry is in flight', async () => {
    const environment = await renderFundedHome();
    screen.unmount();
    environment.node.faults.outage = 'errorReply';
    await renderUnlockedApp(environment);
    await screen.findByText('Last known balance');
    await advanceTime(5000);
    environment.node.faults.latencyMs = 4000;

    await pressButton('Retry');
    await advanceTime(1000);

    expect(screen.getByText('Last known balance')).toBeOnTheScreen();
  });

  test('fault 14: tokens show on an address that was never activated', async () => {
    await renderScenarios('unactivated');

    const row = await screen.findByRole('button', {name: 'USDT'});
    expect(within(row).getByText('10.00')).toBeOnTheScreen();
  });

  test('a price failure keeps the last total and says when it was priced', async () => {
    const {priceSource} = await renderFundedHome();
    priceSource.status = 'failing';

    await advanceTime(MINUTE_MS);

    expect(
      screen.getByText('Couldn’t refresh prices. Updated 09:41'),
    ).toBeOnTheScreen();
    expect(screen.getByText(FUNDED_TOTAL)).toBeOnTheScreen();
  });

  test('without any price, the card shows the TRX balance', async () => {
    const environment = createFakeEnvironment();
    await applyScenarios(environment, 'funded-wallet');
    environment.priceSource.status = 'failing';

    await renderUnlockedApp(environment);

    expect(await screen.findByText('1,000.00 TRX')).toBeOnTheScreen();
  });

  test('hiding balances removes every amount', async () => {
    await renderFundedHome();

    await pressButton('Hide balances');

    expect(screen.queryByText(/834\.10|334\.10|1,000\.00|500\.00/)).toBeNull();
  });
});

describe('requests', () => {
  test('pull-to-refresh shows a new balance after at most 5 requests', async () => {
    const {node, countRequests} = await renderFundedHome();
    node.fundTrx(TEST_ADDRESS, 1_000_000_000n);

    await pullToRefresh();

    expect(screen.getByText('2,000.00')).toBeOnTheScreen();
    expect(countRequests()).toBeLessThanOrEqual(5);
  });

  test('pull-to-refresh ends at once while offline', async () => {
    const {device} = await renderFundedHome();
    act(() => device.connectivity.setValue(false));

    await pullToRefresh();

    expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(
      false,
    );
  });

  test('an idle Home refreshes with at most 6 requests a minute', async () => {
    const {node, countRequests} = await renderFundedHome();
    node.fundTrx(TEST_ADDRESS, 1_000_000_000n);

    await advanceTime(3 * MINUTE_MS);

    expect(screen.getByText('2,000.00')).toBeOnTheScreen();
    expect(countRequests()).toBeLessThanOrEqual(18);
  });

  test('Home makes no request in the background', async () => {
    const {device, countRequests} = await renderFundedHome();
    act(() => device.lifecycle.setValue('background'));

    await advanceTime(3 * MINUTE_MS);

    expect(countRequests()).toBe(0);
  });

  test('Home makes no request under the lock', async () => {
    const {device, countRequests} = await renderFundedHome();
    act(() => device.lifecycle.setValue('background'));
    await advanceTime(2 * MINUTE_MS);
    act(() => device.lifecycle.setValue('active'));

    await advanceTime(3 * MINUTE_MS);

    expect(countRequests()).toBe(0);
  });

  test('Home makes no request under another screen', async () => {
    const {countRequests} = await renderFundedHome();
    await pressButton('Receive');

    await advanceTime(3 * MINUTE_MS);

    expect(countRequests()).toBe(0);
  });
});

test('a pending transaction has a row that opens its detail', async () => {
  await renderScenarios('funded-wallet', 'pending-transfer');

  await pressButton('Sending TRX');

  expect(
    await screen.findByRole('heading', {name: 'Transaction'}),
  ).toBeOnTheScreen();
});

test('the hidden count opens the token list', async () => {
  await renderScenarios('demo');

  await pressButton('3 hidden');

  expect(await screen.findByText('GIFT')).toBeOnTheScreen();
});

test('the hidden count says when it includes tokens that are not checked yet', async () => {
  await renderScenarios('funded-wallet', 'many-tokens');

  expect(
    await screen.findByText('2,000 hidden or unchecked'),
  ).toBeOnTheScreen();
});

test('an asset row opens that asset', async () => {
  await renderFundedHome();

  await pressButton('USDT');

  expect(await screen.findByRole('heading', {name: 'USDT'})).toBeOnTheScreen();
});
