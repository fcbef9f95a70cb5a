import {HOUR_MS} from '@dev/node/time-units';
import {TEST_ADDRESS} from '@dev/test-credentials';
import {setUpTransactionModels} from '@test/support/transaction-harness';

import {readWithLagCheck} from './lag-checked-read';
import {MAINNET_CONFIG, NILE_CONFIG} from './network-config';

const models = setUpTransactionModels();

function readTokenBalances() {
  const {chainClient} = models.network;
  return readWithLagCheck(
    chainClient,
    chainClient.getTokenBalances(TEST_ADDRESS),
  );
}

test.each([MAINNET_CONFIG, NILE_CONFIG])(
  'rejects the first reply of a lagging node on $networkId',
  async config => {
    models.selectNetwork(config);
    models.node.blocks.headLagMs = HOUR_MS;

    await expect(readTokenBalances()).rejects.toMatchObject({
      code: 'nodeBehind',
    });
  },
);

test('takes one round trip on a network with no price refresh', async () => {
  models.selectNetwork(NILE_CONFIG);
  models.node.faults.latencyMs = 100;
  const startTimeMs = Date.now();

  void readTokenBalances();
  await jest.advanceTimersByTimeAsync(1000);

  expect(models.node.requestLog.map(({timeMs}) => timeMs)).toEqual([
    startTimeMs,
    startTimeMs,
  ]);
});
