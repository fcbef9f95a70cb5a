import type {AccountResources} from '@app/core/chain/resources';
import {computeRecoveryDurationMs} from '@app/core/staking/resource-recovery';
import {SUN_PER_TRX} from '@app/core/tokens/token';

import type {FeeEstimate} from './fee';

// The limits are constants because the node's prices are what they check.

/** Three times the 13 TRX that the costliest USDT transfer burns. */
const MAX_NORMAL_ENERGY_FEE_SUN = 40n * SUN_PER_TRX;

/** Bandwidth, activation and a memo together burn less than 3 TRX. */
const MAX_NORMAL_FIXED_FEE_SUN = 10n * SUN_PER_TRX;

export type HighFeeCause = 'unverifiedToken' | 'networkCost';

/** Returns `null` for a fee within the norm. */
export function findHighFeeCause(
  {energy, feeLimitSun, totalFeeSun}: FeeEstimate,
  isTokenUnverified: boolean,
): HighFeeCause | null {
  // Unknown code can use its whole fee limit, staked energy included, whatever its dry run used.
  if (isTokenUnverified && feeLimitSun > MAX_NORMAL_ENERGY_FEE_SUN) {
    return 'unverifiedToken';
  }
  return energy.feeSun > MAX_NORMAL_ENERGY_FEE_SUN ||
    totalFeeSun - energy.feeSun > MAX_NORMAL_FIXED_FEE_SUN
    ? 'networkCost'
    : null;
}

/** The longest wait until the transaction burns no TRX. `null` if it burns none now, or always will. */
export function computeWaitUntilFreeMs(
  estimate: FeeEstimate,
  resources: AccountResources,
): number | null {
  const {activationFeeSun, bandwidth, energy, memoFeeSun} = estimate;
  if (estimate.totalFeeSun === 0n || activationFeeSun + memoFeeSun > 0n) {
    return null;
  }
  return computeRecoveryDurationMs(
    {bandwidthUnits: bandwidth.units, energyUnits: energy.units},
    resources,
  );
}
