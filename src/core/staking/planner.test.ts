import {
  USDT_TRANSFER_COST,
  createResources,
} from '@test/support/staking-fixtures';

import {countDailyFreeTransfers, planStake} from './planner';

function planTransfers(
  dailyTransferCount: bigint,
  resources = createResources(),
) {
  return planStake({
    dailyTransferCount,
    resources,
    transferCost: USDT_TRANSFER_COST,
    parameters: {bandwidthPriceSun: 1000n, energyPriceSun: 100n},
  });
}

test('one transfer a day needs only energy, since free bandwidth covers it', () => {
  // 64,285 × 1.01 × 19 / 180 = 6,853.5 TRX, and 30 × 6.4285 = 192.855 TRX
  expect(planTransfers(1n)).toEqual({
    stakeSun: {energy: 6_854_000_000n, bandwidth: 0n},
    monthlySavingSun: 192_855_000n,
  });
});

test('five transfers a day need staked bandwidth for four', () => {
  const plan = planTransfers(5n);

  // 4 × 345 × 1.01 × 26.8 / 43.2 = 864.7 TRX, and 30 × (32.1425 + 1.38) = 1,005.675 TRX
  expect(plan.stakeSun.bandwidth).toBe(865_000_000n);
  expect(plan.monthlySavingSun).toBe(1_005_675_000n);
});

test('the energy that the account already has is deducted', () => {
  const plan = planTransfers(
    1n,
    createResources({energy: {limit: 60_000n, used: 60_000n}}),
  );

  // 4,285 × 1.01 × 19 / 180 = 456.8 TRX
  expect(plan.stakeSun.energy).toBe(457_000_000n);
});

test('a covered account needs no stake and saves nothing more', () => {
  const resources = createResources({
    energy: {limit: 130_000n, used: 0n},
    stakedBandwidth: {limit: 400n, used: 0n},
  });

  expect(planTransfers(2n, resources)).toEqual({
    stakeSun: {energy: 0n, bandwidth: 0n},
    monthlySavingSun: 0n,
  });
});

test('the daily count of free transfers ignores current usage', () => {
  const resources = createResources({
    energy: {limit: 130_000n, used: 130_000n},
    stakedBandwidth: {limit: 400n, used: 400n},
  });

  expect(countDailyFreeTransfers(USDT_TRANSFER_COST, resources)).toBe(2n);
});

test.each([1n, 2n, 7n, 9999n])(
  'the planned stake covers %d transfers a day',
  dailyTransferCount => {
    const {stakeSun} = planTransfers(dailyTransferCount);

    // 19 TRX give 180 energy, and 26.8 TRX give 43.2 bandwidth.
    const resources = createResources({
      energy: {limit: (stakeSun.energy * 180n) / 19_000_000n, used: 0n},
      stakedBandwidth: {
        limit: (stakeSun.bandwidth * 432n) / 268_000_000n,
        used: 0n,
      },
    });

    expect(
      countDailyFreeTransfers(USDT_TRANSFER_COST, resources),
    ).toBeGreaterThanOrEqual(dailyTransferCount);
  },
);
