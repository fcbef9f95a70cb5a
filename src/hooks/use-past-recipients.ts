import {useQuery} from '@tanstack/react-query';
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

import {readStoredQuery, useCachedQuery} from './use-cached-query';
import {useHistorySources} from './use-history';
import {useStores} from './use-stores';

const QUERY_NAME = 'signedPayments';
const STALE_TIME_MS = 5 * millisecondsInMinute;

const paymentPageSchema = v.object({
  payments: v.array(signedPaymentSchema),
  isComplete: v.boolean(),
});

export interface PastRecipients {
  /** The number of successful payments that the user signed, by recipient, in the order of their first payments. */
  paymentCounts: ReadonlyMap<string, number>;
  /** False when older payments of `address` may be missing. `undefined` until the index has answered once. */
  isComplete: boolean | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** The payments that this device has stored for the own addresses besides `address`. It makes no request. */
function useOtherPayments(address: string, isEnabled: boolean) {
  const {network, queryCache, transactions, wallets} = useStores();
  const {networkId} = network;
  return useQuery({
    queryKey: ['storage', networkId, address, 'otherPayments'],
    queryFn: async () => {
      const entries = await Promise.all(
        wallets.addresses
          .filter(({base58}) => base58 !== address)
          .map(({base58}) =>
            readStoredQuery(
              queryCache,
              [networkId, base58, QUERY_NAME],
              paymentPageSchema,
            ),
          ),
      );
      return [
        ...listTrackedPayments(transactions.listByNetwork(networkId)),
        ...entries.flatMap(entry => entry?.data.payments ?? []),
      ];
    },
    enabled: isEnabled,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  }).data;
}

/**
 * Combines the loaded history, this device's transactions, the other own
 * addresses' stored payments and one request for the latest outgoing rows,
 * which incoming spam cannot push off the page.
 */
export function usePastRecipients(
  address: string,
  options?: {isCacheOnly: boolean},
): PastRecipients {
  const {history, trackedTransactions} = useHistorySources(address);
  const otherPayments = useOtherPayments(address, !options?.isCacheOnly);
  const {data, error, refetch} = useCachedQuery({
    key: [address, QUERY_NAME],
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
      mergePayments(
        [...loadedPayments, ...(otherPayments ?? [])],
        recentPayments,
      ),
    );
  }, [address, data, history, otherPayments, trackedTransactions]);

  const isComplete = otherPayments && data?.isComplete;
  return {paymentCounts, isComplete, error, refetch};
}
