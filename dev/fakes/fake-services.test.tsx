import {MAINNET_CONFIG, NILE_CONFIG} from '@app/services/chain/network-config';
import {applyScenarios} from '@dev/scenarios/scenarios';
import {TEST_ADDRESS} from '@dev/test-credentials';

import {createFakeEnvironment} from './fake-services';

async function readAccount(config = MAINNET_CONFIG, isOnline = true) {
  const environment = createFakeEnvironment();
  await applyScenarios(environment, 'funded', isOnline ? 'online' : 'offline');
  const client = environment.services.createChainClient(config);
  const [result] = await Promise.allSettled([
    client.getAccount(TEST_ADDRESS),
    jest.advanceTimersByTimeAsync(1000),
  ]);
  return result;
}

test('the node answers under fake timers', async () => {
  expect(await readAccount()).toMatchObject({
    value: {balanceSun: 1_000_000_000n},
  });
});

test('Nile is a separate chain', async () => {
  expect(await readAccount(NILE_CONFIG)).toMatchObject({value: null});
});

test('a phone that is offline reaches no node', async () => {
  expect(await readAccount(MAINNET_CONFIG, false)).toMatchObject({
    reason: {code: 'unreachable'},
  });
});
