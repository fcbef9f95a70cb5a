import {screen} from '@testing-library/react-native';

import {createFakeEnvironment} from '@dev/fakes/fake-services';
import type {FakeNode} from '@dev/node/fake-node';
import {applyScenarios} from '@dev/scenarios/scenarios';
import {TEST_ADDRESS} from '@dev/test-credentials';

import {renderUnlockedApp, selectTab} from './render-app';

/** Opens the Staking tab of an address with 1,000 TRX available and 1,000 TRX staked for energy. */
export async function renderStaker(prepareNode?: (node: FakeNode) => void) {
  const environment = createFakeEnvironment();
  await applyScenarios(environment, 'funded-wallet');
  environment.node.setStake(TEST_ADDRESS, 'energy', 1_000_000_000n);
  prepareNode?.(environment.node);
  await renderUnlockedApp(environment);
  await selectTab('Staking');
  await screen.findByText('Staked');
  return environment;
}

export function countRequests(node: FakeNode, endpoint: string): number {
  return node.requestLog.filter(({path}) => path === `/wallet/${endpoint}`)
    .length;
}
