import {HOUR_MS} from '@dev/node/time-units';
import {
  USDT_TRANSFER_COST,
  createResources,
} from '@test/support/staking-fixtures';

import {
  computeRecoveryDurationMs,
  countFreeTransactions,
} from './resource-recovery';
import {TRX_TRANSFER_COST} from './transfer-cost';

describe('countFreeTransactions', () => {
  test('141,000 energy pays for 2 USDT transfers', () => {
    const resources = createResources({
      energy: {limit: 156_000n, used: 15_000n},
      stakedBandwidth: {limit: 1600n, used: 0n},
    });

    expect(countFreeTransactions(USDT_TRANSFER_COST, resources)).toBe(2n);
  });

  test('a transfer that would burn TRX for bandwidth is not free', () => {
    const resources = createResources({energy: {limit: 650_000n, used: 0n}});

    expect(countFreeTransactions(USDT_TRANSFER_COST, resources)).toBe(1n);
  });

  test('staked and free bandwidth do not add up', () => {
    const pool = {limit: 200n, used: 0n};
    const resources = createResources({
      freeBandwidth: pool,
      stakedBandwidth: pool,
    });

    expect(countFreeTransactions(TRX_TRANSFER_COST, resources)).toBe(0n);
  });
});

describe('computeRecoveryDurationMs', () => {
  test('is 0 when the resources cover the cost now', () => {
    expect(
      computeRecoveryDurationMs(TRX_TRANSFER_COST, createResources()),
    ).toBe(0);
  });

  test('is null when the cost exceeds the daily limit', () => {
    expect(
      computeRecoveryDurationMs(USDT_TRANSFER_COST, createResources()),
    ).toBeNull();
  });

  test('matches the node, whose usage fell from 535 to 267 in 12 hours', () => {
    const resources = createResources({
      freeBandwidth: {limit: 600n, used: 535n},
    });

    const durationMs = computeRecoveryDurationMs(
      {bandwidthUnits: 600n - 267n, energyUnits: 0n},
      resources,
    );

    expect(durationMs! / HOUR_MS).toBeCloseTo(12, 1);
  });

  test('waits for the slower of energy and bandwidth', () => {
    // Energy needs 64,285 / 128,570 of a day, and bandwidth 345 / 600.
    const resources = createResources({
      energy: {limit: 128_570n, used: 128_570n},
      freeBandwidth: {limit: 600n, used: 600n},
    });

    expect(computeRecoveryDurationMs(USDT_TRANSFER_COST, resources)).toBe(
      49_680_000,
    );
  });

  test('waits for the faster of the two bandwidth pools', () => {
    const resources = createResources({
      stakedBandwidth: {limit: 6432n, used: 6432n},
      freeBandwidth: {limit: 600n, used: 600n},
    });

    // 268 / 6,432 of a day
    expect(computeRecoveryDurationMs(TRX_TRANSFER_COST, resources)).toBe(
      HOUR_MS,
    );
  });
});
