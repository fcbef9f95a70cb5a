import {screen} from '@testing-library/react-native';

import type {RequestInterceptor} from '@dev/node/node-faults';
import {MINUTE_MS} from '@dev/node/time-units';
import {TEST_ADDRESS} from '@dev/test-credentials';
import {
  advanceTime,
  pressButton,
  renderScenarios,
  renderUnlockedApp,
  selectTab,
} from '@test/support/render-app';

/** 1,000 TRX at $0.3341 and 500 USDT at $1. */
const FUNDED_TOTAL = '$834.10';
/** A refresh interval, and both attempts of a request that times out. */
const REFRESH_TIME_MS = 90_000;

const FAULTS: [string, RegExp, RequestInterceptor][] = [
  ['a stalled reply', /took too long/, () => new Promise(() => undefined)],
  ['a reset', /Can’t reach/, () => Promise.reject(new TypeError('reset'))],
  ['HTML', /can’t read/, () => new Response('<html>Sign in</html>')],
  ['a truncated reply', /can’t read/, () => new Response('{"address":')],
  [
    'an Error with status 200',
    /reported an error/,
    () => new Response('{"Error":"busy"}'),
  ],
  ['status 429', /limiting requests/, () => new Response('', {status: 429})],
  ['status 403', /limiting requests/, () => new Response('', {status: 403})],
];

test.each(FAULTS)(
  'after %s, Home keeps its total, says why and recovers by itself',
  async (_name, reason, interceptor) => {
    const {node} = await renderScenarios('funded-wallet');
    await screen.findByText(FUNDED_TOTAL);

    node.faults.interceptor = interceptor;
    await advanceTime(REFRESH_TIME_MS);
    expect(screen.getByText(FUNDED_TOTAL)).toBeOnTheScreen();
    expect(screen.getByText(reason)).toBeOnTheScreen();

    node.clearFaults();
    node.fundTrx(TEST_ADDRESS, 1_000_000_000n);
    await advanceTime(REFRESH_TIME_MS);
    expect(screen.getByText('$1,168.20')).toBeOnTheScreen();
    expect(screen.queryByText(reason)).toBeNull();
  },
);

test('after a repeating cursor, History keeps its rows, says why and recovers by itself', async () => {
  const {node} = await renderScenarios('funded-wallet');
  await selectTab('History');
  await screen.findByText(/^\+500\.00/);

  node.faults.interceptor = ({path}, respond) =>
    path.includes('/transactions')
      ? new Response('{"data":[],"meta":{"fingerprint":"same"}}')
      : respond();
  await advanceTime(REFRESH_TIME_MS);
  expect(screen.getByText(/^\+500\.00/)).toBeOnTheScreen();
  expect(screen.getByText(/can’t read/)).toBeOnTheScreen();

  node.clearFaults();
  await advanceTime(REFRESH_TIME_MS);
  expect(screen.queryByText(/can’t read/)).toBeNull();
});

describe('when the index sends a malformed row', () => {
  async function openTabWithMalformedRow(tabName: string) {
    const environment = await renderScenarios('funded-wallet');
    environment.node.faults.interceptor = ({path}, respond) =>
      path.endsWith('/transactions')
        ? new Response('{"data":[{"txID":7}],"meta":{}}')
        : respond();
    await selectTab(tabName);
    await advanceTime(1000);
    return environment;
  }

  test.each(['History', 'Insights'])('%s says so', async tabName => {
    await openTabWithMalformedRow(tabName);

    expect(await screen.findByText(/couldn’t be read/)).toBeOnTheScreen();
  });

  test('a restart reads the history again', async () => {
    const environment = await openTabWithMalformedRow('History');
    environment.node.clearFaults();
    screen.unmount();

    await renderUnlockedApp(environment);
    await selectTab('History');
    await advanceTime(1000);

    expect(screen.getByText(/^\+1,000\.00/)).toBeOnTheScreen();
    expect(screen.queryByText(/couldn’t be read/)).toBeNull();
  });
});

describe('while only the index fails', () => {
  test('Home shows the TRX balance and says that tokens are missing', async () => {
    await renderScenarios('funded-wallet', 'index-down');

    expect(await screen.findByText('1,000.00 TRX')).toBeOnTheScreen();
    expect(screen.getByText(/only TRX is shown/)).toBeOnTheScreen();
  });

  test('Send stays enabled', async () => {
    await renderScenarios('funded-wallet', 'index-down');
    await screen.findByText('1,000.00 TRX');

    expect(screen.getByRole('button', {name: 'Send'})).toBeEnabled();
  });

  test('the asset list of Send says that tokens are missing', async () => {
    await renderScenarios('funded-wallet', 'index-down');
    await screen.findByText('1,000.00 TRX');

    await pressButton('Send');

    expect(await screen.findByText(/only TRX is shown/)).toBeOnTheScreen();
    expect(screen.queryByText('Tokens not loaded')).toBeNull();
  });

  test('Tokens shows an error, and recovers by itself', async () => {
    const {node} = await renderScenarios('demo', 'index-down');
    await pressButton('Manage');
    await screen.findByText('Couldn’t load your tokens');

    node.clearFaults();
    await advanceTime(REFRESH_TIME_MS);

    expect(await screen.findByText('GIFT')).toBeOnTheScreen();
  });
});

test('Home dates a price whose feeds have stopped', async () => {
  const {priceSource} = await renderScenarios('funded-wallet');
  await screen.findByText(FUNDED_TOTAL);
  priceSource.removePrice('USDT');

  await advanceTime(REFRESH_TIME_MS);

  expect(
    screen.getByText('Couldn’t refresh prices. Updated 09:41'),
  ).toBeOnTheScreen();
});

test('a failed chart recovers by itself', async () => {
  const {priceSource} = await renderScenarios('funded-wallet');
  priceSource.status = 'failing';
  await pressButton(/^TRX/);
  await screen.findByText('Couldn’t load the chart.');

  priceSource.status = 'available';
  await advanceTime(5 * MINUTE_MS);

  expect(
    await screen.findByLabelText(/^Price over 24 hours/),
  ).toBeOnTheScreen();
});
