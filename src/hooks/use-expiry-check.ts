import {useMutation} from '@tanstack/react-query';

import type {TrackedTransaction} from '@app/core/transaction/tracked-transaction';
import {fetchOutcomeAfterExpiration} from '@app/services/transactions/transaction-status';

import {useStores} from './use-stores';

/** Repeats the lookups that proved a transaction expired, and records and returns their outcome. */
export function useExpiryCheck() {
  const {network, transactionTracker} = useStores();
  return useMutation({
    mutationFn: async (transaction: TrackedTransaction) => {
      const outcome = await fetchOutcomeAfterExpiration(
        network.chainClient,
        transaction.txId,
        {
          priority: 'high',
        },
      );
      await transactionTracker.recordOutcome(transaction, outcome);
      return outcome;
    },
  });
}
