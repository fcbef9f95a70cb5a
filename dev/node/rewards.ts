import type {Vote} from '@app/core/chain/account';

import type {AccountState} from './account-state';
import type {ChainState} from './chain-state';
import {PRODUCER_COUNT} from './representatives';

const PAID_REPRESENTATIVE_COUNT = 127;
/** 6 hours of slots, less the 2 that maintenance skips. */
const BLOCKS_PER_CYCLE = 7198n;

function getCurrentCycle(state: ChainState): number {
  const intervalMs = Number(state.parameters.getMaintenanceTimeInterval);
  return Math.floor(state.blocks.getHeadTimeMs() / intervalMs);
}

function computeCycleRewardSun(state: ChainState, vote: Vote): bigint {
  const paid = state.representatives.slice(0, PAID_REPRESENTATIVE_COUNT);
  const representative = paid.find(row => row.address === vote.address);
  if (representative === undefined) {
    return 0n;
  }
  const totalVoteCount = paid.reduce((total, row) => total + row.voteCount, 0n);
  const {getWitness127PayPerBlock, getWitnessPayPerBlock} = state.parameters;
  const voteBlocks = vote.count * BLOCKS_PER_CYCLE;
  const votePaySun = (voteBlocks * getWitness127PayPerBlock) / totalVoteCount;
  const blockPaySun =
    paid.indexOf(representative) < PRODUCER_COUNT
      ? (voteBlocks * getWitnessPayPerBlock) /
        (BigInt(PRODUCER_COUNT) * representative.voteCount)
      : 0n;
  const voterPercent = BigInt(100 - representative.commissionPercent);
  return ((votePaySun + blockPaySun) * voterPercent) / 100n;
}

export function getRewardSun(state: ChainState, account: AccountState): bigint {
  const cycleCount = BigInt(
    Math.max(0, getCurrentCycle(state) - account.rewardStartCycle),
  );
  return account.votes.reduce(
    (total, vote) => total + cycleCount * computeCycleRewardSun(state, vote),
    account.allowanceSun,
  );
}

/** Moves the accrued reward to the allowance. */
export function settleReward(state: ChainState, account: AccountState): void {
  account.allowanceSun = getRewardSun(state, account);
  account.rewardStartCycle = Math.max(
    account.rewardStartCycle,
    getCurrentCycle(state),
  );
}

/** The new votes earn from the next maintenance. */
export function replaceVotes(
  state: ChainState,
  account: AccountState,
  votes: Vote[],
): void {
  settleReward(state, account);
  account.votes = votes;
  account.rewardStartCycle = getCurrentCycle(state) + 1;
}
