import {shortenAddress} from '@app/core/address';
import {sumBigInts} from '@app/core/bigint-math';
import type {Vote} from '@app/core/chain/account';
import type {ChainParameters} from '@app/core/chain/chain-parameters';
import type {Representative} from '@app/core/chain/representative';
import {searchAddresses} from '@app/core/recipients/labeled-address';

import {getRepresentativeName} from './representative-name';

const PRODUCER_COUNT = 27;
const PAID_REPRESENTATIVE_COUNT = 127;
/** 365 days of 28,800 slots, less the 8 that maintenance skips each day. */
const BLOCKS_PER_YEAR = 10_509_080n;

export interface RankedRepresentative {
  address: string;
  name: string;
  /** Starts at 1. */
  rank: number;
  voteCount: bigint;
  /** The yearly reward of one vote, before commission. 0 beyond rank 127. */
  grossRewardPerVoteSun: bigint;
}

/** The percentage that each representative keeps, by address. */
export type Commissions = ReadonlyMap<string, number>;

/** `representatives` is ordered by votes, descending. */
export function rankRepresentatives(
  representatives: readonly Representative[],
  {
    blockRewardSun,
    voteRewardSun,
  }: Pick<ChainParameters, 'blockRewardSun' | 'voteRewardSun'>,
): RankedRepresentative[] {
  const paidVoteCount = sumBigInts(
    representatives
      .slice(0, PAID_REPRESENTATIVE_COUNT)
      .map(({voteCount}) => voteCount),
  );

  function computeGrossRewardSun(rank: number, voteCount: bigint): bigint {
    if (rank > PAID_REPRESENTATIVE_COUNT || voteCount === 0n) {
      return 0n;
    }
    const voteShareSun = (BLOCKS_PER_YEAR * voteRewardSun) / paidVoteCount;
    const blockShareSun =
      (BLOCKS_PER_YEAR * blockRewardSun) / (BigInt(PRODUCER_COUNT) * voteCount);
    return rank <= PRODUCER_COUNT ? voteShareSun + blockShareSun : voteShareSun;
  }

  return representatives.map((representative, index) => ({
    address: representative.address,
    name: getRepresentativeName(representative),
    rank: index + 1,
    voteCount: representative.voteCount,
    grossRewardPerVoteSun: computeGrossRewardSun(
      index + 1,
      representative.voteCount,
    ),
  }));
}

/**
 * Adds a row for each vote whose representative is missing, so that the vote
 * can be changed. One that registered after the list was fetched ranks last.
 */
export function appendUnlistedRepresentatives(
  representatives: readonly RankedRepresentative[],
  votes: readonly Vote[],
): RankedRepresentative[] {
  const unlisted = votes
    .filter(
      vote => !representatives.some(({address}) => address === vote.address),
    )
    .map(({address}, index) => ({
      address,
      name: shortenAddress(address),
      rank: representatives.length + index + 1,
      voteCount: 0n,
      grossRewardPerVoteSun: 0n,
    }));
  return [...representatives, ...unlisted];
}

/** The commission of a representative that earns nothing is never needed. */
export function isEarningRewards(
  representative: RankedRepresentative,
): boolean {
  return representative.grossRewardPerVoteSun > 0n;
}

/** The yearly reward of one vote, net of commission. `null` while the commission is unknown. */
export function computeRewardPerVoteSun(
  representative: RankedRepresentative,
  commissions: Commissions,
): bigint | null {
  if (!isEarningRewards(representative)) {
    return 0n;
  }
  const commissionPercent = commissions.get(representative.address);
  return commissionPercent === undefined
    ? null
    : (representative.grossRewardPerVoteSun * BigInt(100 - commissionPercent)) /
        100n;
}

/** `null` while the representative or the commission of any vote is unknown. */
export function computeYearlyRewardSun(
  votes: readonly Vote[],
  representatives: readonly RankedRepresentative[],
  commissions: Commissions,
): bigint | null {
  let totalSun = 0n;
  for (const vote of votes) {
    const representative = representatives.find(
      ({address}) => address === vote.address,
    );
    const rewardPerVoteSun = representative
      ? computeRewardPerVoteSun(representative, commissions)
      : null;
    if (rewardPerVoteSun === null) {
      return null;
    }
    totalSun += rewardPerVoteSun * vote.count;
  }
  return totalSun;
}

/** Highest net reward first, then by rank. An unknown commission counts as no reward. */
export function sortByReward(
  representatives: readonly RankedRepresentative[],
  commissions: Commissions,
): RankedRepresentative[] {
  return representatives
    .map(representative => ({
      representative,
      rewardSun: computeRewardPerVoteSun(representative, commissions) ?? 0n,
    }))
    .sort(
      (first, second) =>
        Number(second.rewardSun - first.rewardSun) ||
        first.representative.rank - second.representative.rank,
    )
    .map(({representative}) => representative);
}

/** Keeps the representatives whose name or address contains `query`. */
export function searchRepresentatives(
  representatives: readonly RankedRepresentative[],
  query: string,
): RankedRepresentative[] {
  const entries = representatives.map(representative => ({
    address: representative.address,
    label: representative.name,
    representative,
  }));
  return searchAddresses(entries, query).map(entry => entry.representative);
}
