import {millisecondsInDay} from 'date-fns/constants';

import type {Resource} from '@app/core/chain/account';
import {BLOCK_INTERVAL_MS} from '@app/core/chain/block';
import type {Delegation} from '@app/core/chain/delegation';
import {type TransactionFacts, getFact} from '@app/core/transaction/facts';
import type {IntentOf} from '@app/core/transaction/intent';

import {getLockDurationMs, isDelegationLocked} from './staking-limits';

const LOCK_OPTION_DAYS = [1, 3, 7, 14, 30];

export function convertDaysToBlocks(days: number): number {
  return (days * millisecondsInDay) / BLOCK_INTERVAL_MS;
}

/** The lock periods on offer, in days, up to the network's maximum. */
export function listLockOptionDays(maxLockPeriodBlocks: number): number[] {
  return LOCK_OPTION_DAYS.filter(
    days => convertDaysToBlocks(days) <= maxLockPeriodBlocks,
  );
}

/** Divides one pair's delegations of `resource` by whether they can be undelegated now. */
export function sumDelegations(
  delegations: readonly Delegation[],
  resource: Resource,
  headTimeMs: number,
): {unlockedSun: bigint; lockedSun: bigint} {
  const totals = {unlockedSun: 0n, lockedSun: 0n};
  for (const delegation of delegations) {
    if (delegation.resource === resource) {
      const key = isDelegationLocked(delegation, headTimeMs)
        ? 'lockedSun'
        : 'unlockedSun';
      totals[key] += delegation.amountSun;
    }
  }
  return totals;
}

/** Returns `null` without a lock. `extendedSun` is already locked, and takes the new expiry time too. */
export function computeLockEffect(
  {lockPeriodBlocks, resource}: IntentOf<'delegate'>,
  facts: TransactionFacts,
): {expiryTimeMs: number; extendedSun: bigint} | null {
  if (lockPeriodBlocks === null) {
    return null;
  }
  const headTimeMs = getFact(facts, 'headTimeMs');
  return {
    expiryTimeMs: headTimeMs + getLockDurationMs(lockPeriodBlocks),
    extendedSun: sumDelegations(
      getFact(facts, 'delegations'),
      resource,
      headTimeMs,
    ).lockedSun,
  };
}
