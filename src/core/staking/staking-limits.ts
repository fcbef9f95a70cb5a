import {millisecondsInDay} from 'date-fns/constants';

import {
  type Account,
  type Unstake,
  getTotalStakedSun,
} from '@app/core/chain/account';
import {BLOCK_INTERVAL_MS} from '@app/core/chain/block';
import type {Delegation} from '@app/core/chain/delegation';
import {SUN_PER_TRX} from '@app/core/tokens/token';

/** The minimum of a stake and of a delegation. */
export const MIN_STAKE_SUN = SUN_PER_TRX;
export const MAX_PENDING_UNSTAKE_COUNT = 32;
export const MAX_VOTED_REPRESENTATIVE_COUNT = 30;
/** The lock that the node applies when the period is 0: 3 days. */
export const DEFAULT_LOCK_PERIOD_BLOCKS = 86_400;

const CLAIM_INTERVAL_MS = millisecondsInDay;

/** One vote for each whole TRX staked, including delegated and Stake 1.0 TRX. */
export function getVotePower(account: Account): bigint {
  return getTotalStakedSun(account) / SUN_PER_TRX;
}

export function getNextClaimTimeMs(account: Account): number {
  return account.lastClaimTimeMs + CLAIM_INTERVAL_MS;
}

export function isUnstakeMatured(
  unstake: Unstake,
  headTimeMs: number,
): boolean {
  return unstake.unlockTimeMs <= headTimeMs;
}

export function getLockDurationMs(lockPeriodBlocks: number): number {
  return (lockPeriodBlocks || DEFAULT_LOCK_PERIOD_BLOCKS) * BLOCK_INTERVAL_MS;
}

/** Unlike an unstake, a delegation is still locked at its exact expiry time. */
export function isDelegationLocked(
  delegation: Delegation,
  headTimeMs: number,
): delegation is Delegation & {lockExpiryTimeMs: number} {
  return (
    delegation.lockExpiryTimeMs !== null &&
    delegation.lockExpiryTimeMs >= headTimeMs
  );
}
