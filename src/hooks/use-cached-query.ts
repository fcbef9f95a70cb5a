import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import * as v from 'valibot';

import type {ChainClient} from '@app/services/chain/chain-client';
import type {CacheStorage} from '@app/services/storage/cache-storage';

import {useServices} from './use-services';
import {useStores} from './use-stores';

export interface CachedQueryOptions<Data> {
  /** Unique within a network. A key for one address's data starts with that address. */
  key: readonly string[];
  schema: v.GenericSchema<unknown, Data>;
  fetchData: (chainClient: ChainClient) => Promise<Data>;
  /** Combines a reply with the last data, stored or fetched. By default the reply replaces it. */
  mergeData?: (previous: Data, current: Data) => Data;
  staleTimeMs: number;
  refetchIntervalMs?: number;
  /** When true, the hook reads the cache and makes no request. */
  isCacheOnly?: boolean;
}

export interface CachedQuery<Data> {
  /** `undefined` until the cache or the node has answered. A failed request keeps the last data. */
  data: Data | undefined;
  /** The wall time at which the node supplied `data`. */
  updatedTimeMs: number | undefined;
  /** The failure of the last request. */
  error: Error | null;
  /** True from the first failure on, also while a retry has cleared `error`. */
  hasFailedOnce: boolean;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

/** Reads what `useCachedQuery` stored for `queryKey`, which starts with the network ID. */
export function readStoredQuery<Data>(
  queryCache: CacheStorage,
  queryKey: readonly string[],
  schema: v.GenericSchema<unknown, Data>,
) {
  return queryCache.readEntry(
    queryKey.join('/'),
    v.object({data: schema, updatedTimeMs: v.number()}),
  );
}

/**
 * A node query of the selected network whose last result persists across a restart.
 * Its React Query key is `[networkId, ...key]`.
 */
export function useCachedQuery<Data>(
  options: CachedQueryOptions<Data>,
): CachedQuery<Data> {
  const {clock} = useServices();
  const {network, queryCache} = useStores();
  const {chainClient} = network;
  const queryKey = [chainClient.networkId, ...options.key];
  const cacheKey = queryKey.join('/');

  const readStoredEntry = () =>
    readStoredQuery(queryCache, queryKey, options.schema);

  const nodeQuery = useQuery({
    queryKey,
    queryFn: async ({client}) => {
      let data: Data = await options.fetchData(chainClient);
      if (options.mergeData) {
        const previous =
          client.getQueryData<{data: Data}>(queryKey) ??
          (await readStoredEntry());
        data = previous ? options.mergeData(previous.data, data) : data;
      }
      const entry = {data, updatedTimeMs: clock.getWallTimeMs()};
      void queryCache.writeEntry(cacheKey, entry);
      return entry;
    },
    enabled: !options.isCacheOnly,
    staleTime: options.staleTimeMs,
    refetchInterval: options.refetchIntervalMs,
  });

  const storageQuery = useQuery({
    queryKey: ['storage', cacheKey],
    queryFn: readStoredEntry,
    enabled: nodeQuery.data === undefined,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  });

  // React Query clears the error of a query with no data at each retry. Stored data stays stale until one succeeds.
  const [failure, setFailure] = useState<{cacheKey: string; error: Error}>();
  if (nodeQuery.error && nodeQuery.error !== failure?.error) {
    setFailure({cacheKey, error: nodeQuery.error});
  }
  const isStoredDataStale =
    !nodeQuery.data && storageQuery.data && failure?.cacheKey === cacheKey;

  const entry = nodeQuery.data ?? storageQuery.data;
  return {
    data: entry?.data,
    updatedTimeMs: entry?.updatedTimeMs,
    error: isStoredDataStale ? failure.error : nodeQuery.error,
    hasFailedOnce: nodeQuery.errorUpdateCount > 0,
    // A getter, because React Query renders a caller again only for the fields that were read.
    get isFetching() {
      return nodeQuery.isFetching;
    },
    refetch: nodeQuery.refetch,
  };
}
