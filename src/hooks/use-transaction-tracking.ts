import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';

import {useStores} from './use-stores';

/** Runs the tracker, and keeps it and the query cache in step. The app mounts it once. */
export function useTransactionTracking(): void {
  const {transactionTracker} = useStores();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      transactionTracker.startTracking(({networkId, intent}) => {
        const addresses =
          'recipientAddress' in intent
            ? [intent.ownerAddress, intent.recipientAddress]
            : [intent.ownerAddress];
        for (const address of addresses) {
          void queryClient.invalidateQueries({queryKey: [networkId, address]});
        }
      }),
    [queryClient, transactionTracker],
  );

  // Every refresh of an address fetches its account, whichever screen starts it.
  useEffect(
    () =>
      queryClient.getQueryCache().subscribe(event => {
        const isFetch =
          event.type === 'updated' && event.action.type === 'fetch';
        if (isFetch && event.query.queryKey.at(-1) === 'account') {
          void transactionTracker.checkPendingTransactions();
        }
      }),
    [queryClient, transactionTracker],
  );
}
