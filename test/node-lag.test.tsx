import {screen} from '@testing-library/react-native';

import {createOraclePriceSource} from '@app/services/prices/oracle-price-source';
import {createFakeEnvironment} from '@dev/fakes/fake-services';
import {USDT} from '@dev/node/default-tokens';
import {HOUR_MS, MINUTE_MS} from '@dev/node/time-units';
import {applyScenarios} from '@dev/scenarios/scenarios';
import {TEST_ADDRESS} from '@dev/test-credentials';
import {
  advanceTime,
  renderScenarios,
  renderUnlockedApp,
  selectTab,
} from '@test/support/render-app';

/** 1,000 TRX at $0.3341 and 500 USDT at $1. */
const FUNDED_TOTAL = '$834.10';
/** Longer than one refresh interval. */
const REFRESH_TIME_MS = 90_000;
const LAG_NOTICE = /The node is behind/;
const USDT_DEPOSIT = /^\+500\.00/;

test('Home says at once that the node is behind, and recovers by itself', async () => {
  const environment = createFakeEnvironment();
  const {node, services} = environment;
  services.createPriceSource = chainClient =>
    createOraclePriceSource({
      ...services,
      chainClient,
      fetch: node.fetch,
      fiatRatesUrl: null,
    });
  await applyScenarios(environment, 'funded-wallet');
  node.blocks.headLagMs = HOUR_MS;

  await renderUnlockedApp(environment);
  await advanceTime(5000);
  expect(screen.getByText(LAG_NOTICE)).toBeOnTheScreen();

  node.clearFaults();
  await advanceTime(REFRESH_TIME_MS);
  expect(screen.queryByText(LAG_NOTICE)).toBeNull();
});

test('the first replies of a lagging node replace neither the TRX nor the token balances', async () => {
  const {node} = await renderScenarios('funded-wallet');
  await screen.findByText(FUNDED_TOTAL);

  node.blocks.headLagMs = HOUR_MS;
  node.fundTrx(TEST_ADDRESS, 1_000_000_000n);
  node.fundToken(TEST_ADDRESS, USDT.id, 100_000_000n);
  await advanceTime(REFRESH_TIME_MS);

  expect(screen.getByText(FUNDED_TOTAL)).toBeOnTheScreen();
  expect(screen.getByText(LAG_NOTICE)).toBeOnTheScreen();
});

test('the first replies of a lagging node replace no cached value of the Staking tab', async () => {
  const {device, node} = await renderScenarios('demo');
  await selectTab('Staking');
  await advanceTime(1000);
  const readAddressCache = () =>
    [...device.storage.items].filter(([key]) =>
      key.startsWith(`cache/query/mainnet/${TEST_ADDRESS}/`),
    );
  const expectedEntries = readAddressCache();

  node.blocks.headLagMs = HOUR_MS;
  await advanceTime(REFRESH_TIME_MS);

  expect(readAddressCache()).toEqual(expectedEntries);
  expect(screen.getByText(LAG_NOTICE)).toBeOnTheScreen();
});

describe('with a lagging solidity node', () => {
  test.each(['History', 'Insights'])(
    '%s keeps its rows, says why and recovers by itself',
    async tabName => {
      const {node} = await renderScenarios('funded-wallet');
      await selectTab(tabName);
      await screen.findAllByText(USDT_DEPOSIT);

      node.blocks.solidLagMs = 30 * 24 * HOUR_MS;
      await advanceTime(REFRESH_TIME_MS);
      expect(screen.getAllByText(USDT_DEPOSIT)[0]).toBeOnTheScreen();
      expect(screen.getByText(LAG_NOTICE)).toBeOnTheScreen();

      node.blocks.solidLagMs = MINUTE_MS;
      await advanceTime(REFRESH_TIME_MS);
      expect(screen.queryByText(LAG_NOTICE)).toBeNull();
    },
  );

  test('History with no cache shows the rows of the index and says why they are pending', async () => {
    const {node} = await renderScenarios('funded-wallet');
    node.blocks.solidLagMs = 30 * 24 * HOUR_MS;

    await selectTab('History');
    await advanceTime(1000);

    expect(screen.getByText(USDT_DEPOSIT)).toBeOnTheScreen();
    expect(screen.getByText(LAG_NOTICE)).toBeOnTheScreen();
  });
});
