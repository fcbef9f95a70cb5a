import {useQueryClient} from '@tanstack/react-query';

import {useIsOnline} from './use-is-online';
import {useStores} from './use-stores';

/** Returns a function that refetches every query of `address` that is on screen. */
export function useAddressRefresh(address: string): () => Promise<void> {
  const queryClient = useQueryClient();
  const {networkId} = useStores().network;
  const isOnline = useIsOnline();

  // Offline, a request would wait for the connection.
  return async () => {
    if (isOnline) {
      await queryClient.refetchQueries({
        queryKey: [networkId, address],
        type: 'active',
      });
    }
  };
}
