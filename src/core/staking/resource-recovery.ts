import {millisecondsInDay} from 'date-fns/constants';

import {divideRoundingUp, minBigInt} from '@app/core/bigint-math';
import {
  type AccountResources,
  type ResourcePool,
  getAvailableUnits,
} from '@app/core/chain/resources';

const RECOVERY_WINDOW_MS = BigInt(millisecondsInDay);

/** The resources that one transaction consumes. */
export interface ResourceCost {
  bandwidthUnits: bigint;
  energyUnits: bigint;
}

/** Returns `Infinity` when `units` exceeds the pool's limit. */
function computePoolRecoveryMs(pool: ResourcePool, units: bigint): number {
  if (units <= getAvailableUnits(pool)) {
    return 0;
  }
  if (units > pool.limit) {
    return Infinity;
  }
  const missingUnits = pool.used + units - pool.limit;
  return Number(divideRoundingUp(missingUnits * RECOVERY_WINDOW_MS, pool.used));
}

/**
 * The duration after which the account's resources cover `cost`: 0 if they do
 * now, and `null` if they never will.
 *
 * Usage falls linearly to 0 within 24 hours of the last use. `resources` does
 * not say when that was, so the result assumes now and is an upper bound.
 */
export function computeRecoveryDurationMs(
  cost: ResourceCost,
  resources: AccountResources,
): number | null {
  const durationMs = Math.max(
    computePoolRecoveryMs(resources.energy, cost.energyUnits),
    Math.min(
      computePoolRecoveryMs(resources.stakedBandwidth, cost.bandwidthUnits),
      computePoolRecoveryMs(resources.freeBandwidth, cost.bandwidthUnits),
    ),
  );
  return durationMs === Infinity ? null : durationMs;
}

/** How many transactions of `cost` burn no TRX now. One bandwidth pool must cover a whole transaction. */
export function countFreeTransactions(
  {bandwidthUnits, energyUnits}: ResourceCost,
  resources: AccountResources,
): bigint {
  const countByBandwidth =
    getAvailableUnits(resources.stakedBandwidth) / bandwidthUnits +
    getAvailableUnits(resources.freeBandwidth) / bandwidthUnits;
  return energyUnits === 0n
    ? countByBandwidth
    : minBigInt(
        countByBandwidth,
        getAvailableUnits(resources.energy) / energyUnits,
      );
}
