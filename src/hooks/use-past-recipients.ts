import {millisecondsInMinute} from 'date-fns/constants';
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

const STALE_TIME_MS = 5 * millisecondsInMinute;

const paymentPageSchema = v.object({
  payments: v.array(signedPaymentSchema),
  isComplete: v.boolean(),
});

export interface PastRecipients {
  /** The number of successful payments that the address signed, by recipient. */
  paymentCounts: ReadonlyMap<string, number>;
  /** False when older payments may be missing. `undefined` until the index has answered once. */
  isComplete: boolean | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/**
 * Combines the loaded history, this device's transactions and one request for
 * the latest outgoing rows, which incoming spam cannot push off the page.
 */
export function usePastRecipients(
  address: string,
  options?: {isCacheOnly: boolean},
): PastRecipients {
  const {history, trackedTransactions} = useHistorySources(address);
  const {data, error, refetch} = useCachedQuery({
    key: [address, 'signedPayments'],
    schema: paymentPageSchema,
    fetchData: async chainClient => {
      const page = await chainClient.getTransactionPage(address, {
        limit: PAGE_SIZE,
        isOutgoingOnly: true,
      });
      return {
        payments: listIndexedPayments(address, page.rows),
        isComplete: page.nextCursor === null && page.skippedRowCount === 0,
      };
    },
    mergeData: (previous, current) => ({
      ...current,
      payments: mergePayments(previous.payments, current.payments),
    }),
    staleTimeMs: STALE_TIME_MS,
    ...options,
  });

  const paymentCounts = useMemo(() => {
    const loadedPayments = listIndexedPayments(
      address,
      history?.transactions.rows ?? [],
    );
    const recentPayments = [
      ...listTrackedPayments(trackedTransactions),
      ...(data?.payments ?? []),
    ];
    return countPaymentsByRecipient(
      mergePayments(loadedPayments, recentPayments),
    );
  }, [address, data, history, trackedTransactions]);

  return {paymentCounts, isComplete: data?.isComplete, error, refetch};
}
