import {createResources} from '@test/support/staking-fixtures';

import {
  convertStakeToUnits,
  convertUnitsToStakeSun,
} from './resource-conversion';

const {networkSupply} = createResources();

test('a stake gives its share of the network’s daily supply', () => {
  expect(convertStakeToUnits(19_000_000n, 'energy', networkSupply)).toBe(180n);
});

test('the stake for a number of units rounds up to whole TRX', () => {
  // 181 × 19 / 180 = 19.1
  expect(convertUnitsToStakeSun(181n, 'energy', networkSupply)).toBe(
    20_000_000n,
  );
});

test('the all-zero supply of an unactivated address converts to 0', () => {
  const zero = {limit: 0n, weightTrx: 0n};
  const zeroSupply = {bandwidth: zero, energy: zero};

  expect(convertStakeToUnits(1_000_000n, 'energy', zeroSupply)).toBe(0n);
  expect(convertUnitsToStakeSun(100n, 'energy', zeroSupply)).toBe(0n);
});
