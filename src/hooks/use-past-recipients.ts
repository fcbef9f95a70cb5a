import {useMemo} from 'react';
import * as v from 'valibot';

import {
  countPaymentsByRecipient,
  listIndexedPayments,
  listTrackedPayments,
  mergePayments,
  signedPaymentSchema,
} from '@app/core/history/signed-payments';
import {PAGE_SIZE} from '@app/services/history/segment-reader';

import {useCachedQuery} from './use-cached-query';
import {useHistorySources} from './use-history';

const STALE_TIME_MS = 5 * 60_000;

const paymentsSchema = v.array(signedPaymentSchema);

export interface PastRecipients {
  /** The number of successful payments that the address signed, by recipient. */
  paymentCounts: ReadonlyMap<string, number>;
  /** False until the index has answered once. Until then, a missing recipient proves nothing. */
  isLoaded: boolean;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/**
 * Combines the loaded history, this device's transactions and one request for
 * the latest outgoing rows, which incoming spam cannot push off the page.
 */
export function usePastRecipients(address: string): PastRecipients {
  const {history, trackedTransactions} = useHistorySources(address);
  const {data, error, refetch} = useCachedQuery({
    key: [address, 'signedPayments'],
    schema: paymentsSchema,
    fetchData: async chainClient => {
      const page = await chainClient.getTransactionPage(address, {
        limit: PAGE_SIZE,
        isOutgoingOnly: true,
      });
      return listIndexedPayments(address, page.rows);
    },
    mergeData: mergePayments,
    staleTimeMs: STALE_TIME_MS,
  });

  const paymentCounts = useMemo(() => {
    const loadedPayments = listIndexedPayments(
      address,
      history?.transactions.rows ?? [],
    );
    const recentPayments = [
      ...listTrackedPayments(trackedTransactions),
      ...(data ?? []),
    ];
    return countPaymentsByRecipient(
      mergePayments(loadedPayments, recentPayments),
    );
  }, [address, data, history, trackedTransactions]);

  return {paymentCounts, isLoaded: data !== undefined, error, refetch};
}
