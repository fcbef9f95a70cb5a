import {screen} from '@testing-library/react-native';

import type {ResourcePool} from '@app/core/chain/resources';
import {renderComponent} from '@test/support/render-component';
import {
  USDT_TRANSFER_COST,
  createResources,
} from '@test/support/staking-fixtures';

import {ResourceMeters} from './resource-meters';

test.each<[ResourcePool, string]>([
  [{limit: 70_000n, used: 0n}, '1 free USDT transfer'],
  [{limit: 700_000n, used: 0n}, '1 free USDT transfer, limited by bandwidth'],
  [{limit: 128_570n, used: 128_570n}, 'Next free USDT transfer within 12 h'],
  [{limit: 0n, used: 0n}, 'Stake to send USDT free'],
])('energy of %o reads %j', (energy, expected) => {
  renderComponent(
    <ResourceMeters
      resources={createResources({energy})}
      usdtTransferCost={USDT_TRANSFER_COST}
      areBalancesHidden={false}
    />,
  );

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
