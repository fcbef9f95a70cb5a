import type {Account} from '@app/core/chain/account';
import {
  MAX_PENDING_UNSTAKE_COUNT,
  MAX_VOTED_REPRESENTATIVE_COUNT,
  MIN_STAKE_SUN,
  getNextClaimTimeMs,
  getVotePower,
  isUnstakeMatured,
} from '@app/core/staking/staking-limits';
import {sumVotes} from '@app/core/staking/votes';

import {type TransactionFacts, getBalanceSun, getFact} from './facts';
import type {IntentOf} from './intent';
import type {IntentIssue} from './issue';

export function findStakeIssue(
  {amountSun}: IntentOf<'stake'>,
  facts: TransactionFacts,
): IntentIssue | null {
  if (amountSun < MIN_STAKE_SUN) {
    return {code: 'amountBelowMinimum', minimumSun: MIN_STAKE_SUN};
  }
  const availableSun = getBalanceSun(facts);
  return amountSun > availableSun
    ? {code: 'insufficientBalance', availableSun}
    : null;
}

export function findUnstakeIssue(
  {amountSun, resource}: IntentOf<'unstake'>,
  facts: TransactionFacts,
): IntentIssue | null {
  const headTimeMs = getFact(facts, 'headTimeMs');
  const pendingUnstakes = (facts.account?.unstakes ?? []).filter(
    unstake => !isUnstakeMatured(unstake, headTimeMs),
  );
  if (pendingUnstakes.length >= MAX_PENDING_UNSTAKE_COUNT) {
    return {code: 'tooManyUnstakes', maxCount: MAX_PENDING_UNSTAKE_COUNT};
  }
  if (amountSun <= 0n) {
    return {code: 'amountZero'};
  }
  const availableSun = facts.account?.stake[resource].undelegatedSun ?? 0n;
  return amountSun > availableSun
    ? {code: 'amountAboveStake', availableSun}
    : null;
}

export function findCancelUnstakesIssue(
  account: Account | null,
): IntentIssue | null {
  return account?.unstakes.length ? null : {code: 'nothingToCancel'};
}

export function findWithdrawIssue(facts: TransactionFacts): IntentIssue | null {
  const headTimeMs = getFact(facts, 'headTimeMs');
  const hasMaturedUnstake = facts.account?.unstakes.some(unstake =>
    isUnstakeMatured(unstake, headTimeMs),
  );
  return hasMaturedUnstake ? null : {code: 'nothingToWithdraw'};
}

export function findVoteIssue(
  {votes}: IntentOf<'vote'>,
  facts: TransactionFacts,
): IntentIssue | null {
  if (votes.length === 0) {
    return {code: 'noVotes'};
  }
  if (votes.length > MAX_VOTED_REPRESENTATIVE_COUNT) {
    return {
      code: 'tooManyRepresentatives',
      maxCount: MAX_VOTED_REPRESENTATIVE_COUNT,
    };
  }
  if (votes.some(vote => vote.count <= 0n)) {
    return {code: 'voteCountZero'};
  }
  const knownAddresses = getFact(facts, 'representativeAddresses');
  const unknownVote = votes.find(
    vote => !knownAddresses.includes(vote.address),
  );
  if (unknownVote) {
    return {code: 'unknownRepresentative', address: unknownVote.address};
  }
  const votePower = facts.account ? getVotePower(facts.account) : 0n;
  return sumVotes(votes) > votePower
    ? {code: 'votesAbovePower', votePower}
    : null;
}

export function findClaimIssue(facts: TransactionFacts): IntentIssue | null {
  if (facts.account === null || getFact(facts, 'rewardSun') <= 0n) {
    return {code: 'nothingToClaim'};
  }
  const nextClaimTimeMs = getNextClaimTimeMs(facts.account);
  return getFact(facts, 'headTimeMs') < nextClaimTimeMs
    ? {code: 'claimTooSoon', nextClaimTimeMs}
    : null;
}
