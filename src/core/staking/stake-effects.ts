import {millisecondsInDay} from 'date-fns/constants';

import {maxBigInt} from '@app/core/bigint-math';
import {
  type Account,
  type Resource,
  type Unstake,
  getTotalStakedSun,
  sumUnstakes,
} from '@app/core/chain/account';
import {SUN_PER_TRX} from '@app/core/tokens/token';
import {type TransactionFacts, getFact} from '@app/core/transaction/facts';

import {convertStakeToUnits} from './resource-conversion';
import {isUnstakeMatured} from './staking-limits';
import {scaleVotesToStake, sumVotes} from './votes';

interface StakeChange {
  resource: Resource;
  amountSun: bigint;
}

/** The daily resource units and the vote power that are gained or lost. */
export interface StakeEffect {
  units: bigint;
  votePower: bigint;
}

export interface UnstakeEffect extends StakeEffect {
  /** Votes already cast that the node takes back. */
  revokedVoteCount: bigint;
  unlockTimeMs: number;
  /** Matured unstakes, which the same transaction withdraws. */
  withdrawnSun: bigint;
}

export interface CancelEffect {
  /** The pending unstakes, which are staked again. */
  restakedSun: bigint;
  units: Record<Resource, bigint>;
  votePower: bigint;
  /** Matured unstakes, which the same transaction withdraws. */
  withdrawnSun: bigint;
}

/** `pending` is ordered by unlock time, earliest first. */
export function partitionUnstakes(
  unstakes: readonly Unstake[],
  headTimeMs: number,
): {matured: Unstake[]; pending: Unstake[]} {
  return {
    matured: unstakes.filter(unstake => isUnstakeMatured(unstake, headTimeMs)),
    pending: unstakes
      .filter(unstake => !isUnstakeMatured(unstake, headTimeMs))
      .sort((first, second) => first.unlockTimeMs - second.unlockTimeMs),
  };
}

export function getWithdrawableSun(
  account: Account | null,
  headTimeMs: number,
): bigint {
  return sumUnstakes(
    partitionUnstakes(account?.unstakes ?? [], headTimeMs).matured,
  );
}

/** Vote power counts whole TRX, so the gain depends on the fraction already staked. */
function computeVotePowerGain(
  account: Account | null,
  addedSun: bigint,
): bigint {
  const stakedSun = account ? getTotalStakedSun(account) : 0n;
  return (stakedSun + addedSun) / SUN_PER_TRX - stakedSun / SUN_PER_TRX;
}

export function computeStakeEffect(
  {resource, amountSun}: StakeChange,
  {account, resources}: TransactionFacts,
): StakeEffect {
  return {
    units: convertStakeToUnits(amountSun, resource, resources.networkSupply),
    votePower: computeVotePowerGain(account, amountSun),
  };
}

export function computeUnstakeEffect(
  {resource, amountSun}: StakeChange,
  facts: TransactionFacts,
): UnstakeEffect {
  const {account, parameters, resources} = facts;
  const headTimeMs = getFact(facts, 'headTimeMs');
  const stakedSun = account ? getTotalStakedSun(account) : 0n;
  const remainingSun = maxBigInt(0n, stakedSun - amountSun);
  const votes = account?.votes ?? [];
  return {
    units: convertStakeToUnits(amountSun, resource, resources.networkSupply),
    votePower: stakedSun / SUN_PER_TRX - remainingSun / SUN_PER_TRX,
    revokedVoteCount:
      sumVotes(votes) - sumVotes(scaleVotesToStake(votes, remainingSun)),
    unlockTimeMs: headTimeMs + parameters.unstakeDelayDays * millisecondsInDay,
    withdrawnSun: getWithdrawableSun(account, headTimeMs),
  };
}

export function computeCancelEffect(facts: TransactionFacts): CancelEffect {
  const {account, resources} = facts;
  const {matured, pending} = partitionUnstakes(
    account?.unstakes ?? [],
    getFact(facts, 'headTimeMs'),
  );
  const restakedSun = sumUnstakes(pending);
  const computeUnits = (resource: Resource) =>
    convertStakeToUnits(
      sumUnstakes(pending.filter(unstake => unstake.resource === resource)),
      resource,
      resources.networkSupply,
    );
  return {
    restakedSun,
    units: {
      bandwidth: computeUnits('bandwidth'),
      energy: computeUnits('energy'),
    },
    votePower: computeVotePowerGain(account, restakedSun),
    withdrawnSun: sumUnstakes(matured),
  };
}
