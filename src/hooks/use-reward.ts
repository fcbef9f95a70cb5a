import * as v from 'valibot';

import {readWithLagCheck} from '@app/services/chain/lag-checked-read';

import type {AccountQueryOptions} from './use-account';
import {useCachedQuery} from './use-cached-query';

const STALE_TIME_MS = 60_000;

/** The voting reward that `address` has not claimed, in sun. */
export function useReward(address: string, options?: AccountQueryOptions) {
  return useCachedQuery({
    key: [address, 'reward'],
    schema: v.bigint(),
    fetchData: chainClient =>
      readWithLagCheck(chainClient, chainClient.getRewardSun(address)),
    staleTimeMs: STALE_TIME_MS,
    ...options,
  });
}
