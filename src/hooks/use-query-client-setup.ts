import {QueryClient, onlineManager} from '@tanstack/react-query';
import {useEffect, useState} from 'react';

import {stringifyJson} from '@app/core/json';
import type {AppServices} from '@app/services/app-services';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // ChainClient owns retries. Keys may contain a bigint, which the default hash rejects.
      queries: {retry: false, queryKeyHashFn: stringifyJson},
      mutations: {networkMode: 'always'},
    },
  });
}

/** Creates the query client. It pauses while the app is offline. */
export function useQueryClientSetup({connectivity}: AppServices): QueryClient {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    onlineManager.setOnline(connectivity.getValue());
    return connectivity.subscribe(isOnline =>
      onlineManager.setOnline(isOnline),
    );
  }, [connectivity]);

  useEffect(() => () => queryClient.clear(), [queryClient]);

  return queryClient;
}
