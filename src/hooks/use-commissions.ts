import {useQueries} from '@tanstack/react-query';
import {millisecondsInHour} from 'date-fns/constants';
import {useMemo} from 'react';
import * as v from 'valibot';

import {
  type Commissions,
  type RankedRepresentative,
  isEarningRewards,
} from '@app/core/staking/representative-ranking';

import {useServices} from './use-services';
import {useStores} from './use-stores';

/** A changed commission applies from the next maintenance block, every 6 hours. */
const MAX_AGE_MS = 6 * millisecondsInHour;

const storedCommissionSchema = v.object({
  percent: v.number(),
  updatedTimeMs: v.number(),
});

interface CommissionsQuery {
  /** Those known so far. It keeps its identity until one arrives. */
  commissions: Commissions;
  pendingCount: number;
  failedCount: number;
  retryFailed: () => Promise<unknown>;
}

/**
 * The node gives one commission for each request, so pass only the
 * representatives on screen. Requests have low priority, and those that are
 * still queued are cancelled when the caller unmounts.
 */
export function useCommissions(
  representatives: readonly RankedRepresentative[],
): CommissionsQuery {
  const {clock} = useServices();
  const {network, queryCache} = useStores();
  const {chainClient} = network;

  async function loadCommission(
    address: string,
    signal: AbortSignal,
  ): Promise<[address: string, percent: number]> {
    const cacheKey = `${chainClient.networkId}/commission/${address}`;
    const stored = await queryCache.readEntry(cacheKey, storedCommissionSchema);
    const nowMs = clock.getWallTimeMs();
    if (stored && Math.abs(nowMs - stored.updatedTimeMs) < MAX_AGE_MS) {
      return [address, stored.percent];
    }
    const percent = await chainClient.getCommissionPercent(address, {
      priority: 'low',
      signal,
    });
    void queryCache.writeEntry(cacheKey, {percent, updatedTimeMs: nowMs});
    return [address, percent];
  }

  const {entries, ...progress} = useQueries({
    queries: representatives.filter(isEarningRewards).map(({address}) => ({
      queryKey: [chainClient.networkId, 'commission', address],
      queryFn: ({signal}: {signal: AbortSignal}) =>
        loadCommission(address, signal),
      staleTime: MAX_AGE_MS,
    })),
    combine: results => ({
      entries: results.flatMap(({data}) => (data ? [data] : [])),
      pendingCount: results.filter(({isLoading}) => isLoading).length,
      failedCount: results.filter(({isError}) => isError).length,
      retryFailed: () =>
        Promise.all(
          results.filter(({isError}) => isError).map(({refetch}) => refetch()),
        ),
    }),
  });
  const commissions = useMemo(() => new Map(entries), [entries]);

  return {commissions, ...progress};
}
