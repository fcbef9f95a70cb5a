import type {Vote} from '@app/core/chain/account';
import {
  type RankedRepresentative,
  computeRewardPerVoteSun,
  computeYearlyRewardSun,
} from '@app/core/staking/representative-ranking';

import {useCommissions} from './use-commissions';
import {useRepresentatives} from './use-representatives';

interface VoteRewards {
  /** The representatives of the votes, as far as they have loaded. */
  representatives: RankedRepresentative[];
  /** Those that keep all rewards, or earn none. */
  nonPayingRepresentatives: RankedRepresentative[];
  /** Net of commission. `null` until every commission is known. */
  yearlyRewardSun: bigint | null;
  isLoading: boolean;
}

export function useVoteRewards(votes: readonly Vote[]): VoteRewards {
  const {data, isFetching} = useRepresentatives();
  const representatives = (data ?? []).filter(({address}) =>
    votes.some(vote => vote.address === address),
  );
  const {commissions, pendingCount} = useCommissions(representatives);

  return {
    representatives,
    nonPayingRepresentatives: representatives.filter(
      representative =>
        computeRewardPerVoteSun(representative, commissions) === 0n,
    ),
    yearlyRewardSun: computeYearlyRewardSun(
      votes,
      representatives,
      commissions,
    ),
    isLoading: isFetching || pendingCount > 0,
  };
}
