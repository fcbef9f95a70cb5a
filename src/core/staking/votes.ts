import {maxBigInt, sumBigInts} from '@app/core/bigint-math';
import type {Account, Vote} from '@app/core/chain/account';
import {SUN_PER_TRX} from '@app/core/tokens/token';

import {getVotePower} from './staking-limits';

export function sumVotes(votes: readonly Vote[]): bigint {
  return sumBigInts(votes.map(vote => vote.count));
}

export function getUnusedVoteCount(account: Account): bigint {
  return maxBigInt(0n, getVotePower(account) - sumVotes(account.votes));
}

/** The node refuses a vote that has an entry with a count of 0. */
export function omitZeroVotes(votes: readonly Vote[]): Vote[] {
  return votes.filter(vote => vote.count > 0n);
}

/** Replaces the entry of `vote.address`, or appends it. */
export function upsertVote(votes: readonly Vote[], vote: Vote): Vote[] {
  return votes.some(({address}) => address === vote.address)
    ? votes.map(entry => (entry.address === vote.address ? vote : entry))
    : [...votes, vote];
}

/** Gives all of `votePower` to the entries of `votes`. The first entries get the remainder. */
export function splitVotesEvenly(
  votes: readonly Vote[],
  votePower: bigint,
): Vote[] {
  const entryCount = BigInt(votes.length);
  return votes.map(({address}, index) => ({
    address,
    count:
      votePower / entryCount +
      (BigInt(index) < votePower % entryCount ? 1n : 0n),
  }));
}

/**
 * The votes that the node keeps when the account's total stake falls to
 * `stakedSun`. The operations and their order are those of java-tron's
 * `UnfreezeBalanceV2Actuator.updateVote`, whose floating-point result can be
 * one below the exact quotient.
 */
export function scaleVotesToStake(
  votes: readonly Vote[],
  stakedSun: bigint,
): Vote[] {
  const castCount = sumVotes(votes);
  if (stakedSun >= castCount * SUN_PER_TRX) {
    return [...votes];
  }
  return omitZeroVotes(
    votes.map(({address, count}) => {
      const share = Number(count) / Number(castCount);
      const scaledCount = (share * Number(stakedSun)) / Number(SUN_PER_TRX);
      return {address, count: BigInt(Math.trunc(scaledCount))};
    }),
  );
}
