import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';

import {getMetadataKey} from '@app/models/token-metadata-store';
import {MAX_METADATA_BATCH_SIZE} from '@app/services/chain/index-reader';

import {useStores} from './use-stores';

export interface TokenDiscovery {
  /** The number of contracts that the index has not been asked about. */
  pendingCount: number;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/**
 * Fetches the metadata of unknown contracts, one batch for each value of
 * `batchKey`. Without `batchKey` it fetches batches until none is left.
 */
export function useTokenDiscovery(
  contractAddresses: readonly string[],
  {batchKey, isEnabled}: {batchKey?: string; isEnabled: boolean},
): TokenDiscovery {
  const {network, tokenMetadata} = useStores();
  const {chainClient} = network;
  const {networkId} = chainClient;
  const {metadata} = tokenMetadata;
  const pendingAddresses = useMemo(
    () =>
      contractAddresses.filter(
        address => !metadata.has(getMetadataKey(networkId, address)),
      ),
    [contractAddresses, metadata, networkId],
  );
  const batch = pendingAddresses.slice(0, MAX_METADATA_BATCH_SIZE);
  // Keyed by the count, the sequence ends when a batch only evicts another from the full cache.
  const key = batchKey ?? pendingAddresses.length;

  const {error, refetch} = useQuery({
    queryKey: [networkId, 'tokenDiscovery', key],
    queryFn: async () => {
      await tokenMetadata.fetchMetadata(chainClient, batch);
      return null;
    },
    enabled: isEnabled && batch.length > 0,
    staleTime: Infinity,
    gcTime: 0,
  });

  return {pendingCount: pendingAddresses.length, error, refetch};
}
