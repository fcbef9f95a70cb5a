import {useMutation, useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';

import type {HistorySources} from '@app/core/history/entry-builder';
import {
  getCoveredTimeMs,
  hasSkippedRows,
  hasUnconfirmedRows,
} from '@app/core/history/index-history';
import type {ClassifiedToken} from '@app/core/tokens/token-classification';
import {HistoryReader} from '@app/services/history/history-reader';

import {useServices} from './use-services';
import {useStores} from './use-stores';
import {useTokenClassifier} from './use-token';

const STALE_TIME_MS = 15_000;
const REFRESH_INTERVAL_MS = 60_000;
const UNCONFIRMED_REFRESH_INTERVAL_MS = 15_000;

export interface HistoryQuery {
  isCacheRead: boolean;
  /** `undefined` until the cache or the index has answered. */
  updatedTimeMs: number | undefined;
  /** The history is complete from this time on: 0 when all is loaded, `Infinity` when nothing is. */
  coveredTimeMs: number;
  /** True if the index sent a malformed row, which is left out. */
  hasSkippedRows: boolean;
  /** The failure of the last refresh. The earlier rows stay. */
  error: Error | null;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
  /** Loads one older page, or a batch of pages toward `minTimeMs`. */
  loadOlder: (minTimeMs?: number) => void;
  isLoadingOlder: boolean;
  olderError: Error | null;
}

/** Classifies each token once, however many rows name it. */
function useTokenResolver(): HistorySources['resolveToken'] {
  const {findToken, classifyToken} = useTokenClassifier();
  return useMemo(() => {
    const tokensById = new Map<string, ClassifiedToken>();
    return (tokenId, declaredToken) => {
      const token =
        tokensById.get(tokenId) ??
        findToken(tokenId) ??
        (declaredToken && classifyToken(declaredToken));
      if (token) {
        tokensById.set(tokenId, token);
      }
      return token ?? null;
    };
  }, [findToken, classifyToken]);
}

/** The input of the entry builder. It makes no request, and keeps its identity until an entry can change. */
export function useHistorySources(address: string): HistorySources {
  const {histories, network, transactions} = useStores();
  const {networkId} = network;
  const {history} = histories.getAddressHistory(networkId, address);
  const resolveToken = useTokenResolver();
  const storedTransactions = transactions.state.value;
  return useMemo(
    () => ({
      address,
      history,
      trackedTransactions: storedTransactions.filter(
        transaction =>
          transaction.networkId === networkId &&
          transaction.intent.ownerAddress === address,
      ),
      resolveToken,
    }),
    [address, history, networkId, resolveToken, storedTransactions],
  );
}

/** Loads the history of `address` on the selected network. With `isCacheOnly`, it makes no request by itself. */
export function useHistory(
  address: string,
  {isCacheOnly}: {isCacheOnly: boolean},
): HistoryQuery {
  const {clock} = useServices();
  const {histories, network, transactionTracker} = useStores();
  const {chainClient, networkId} = network;
  const addressHistory = histories.getAddressHistory(networkId, address);
  const {history, isCacheRead} = addressHistory;
  const reader = new HistoryReader(chainClient, address, clock);

  // The rows live in the store. The query only schedules their refreshes.
  const {error, isFetching, refetch} = useQuery({
    queryKey: [networkId, address, 'history'],
    queryFn: async () => {
      void transactionTracker.checkPendingTransactions();
      await addressHistory.refreshHistory(reader);
      // A first load keeps the rows of a lagging node, and the screen must say why they are pending.
      chainClient.assertSolidBlockRecent();
      return null;
    },
    enabled: !isCacheOnly,
    staleTime: history ? STALE_TIME_MS : 0,
    refetchInterval:
      history && hasUnconfirmedRows(history)
        ? UNCONFIRMED_REFRESH_INTERVAL_MS
        : REFRESH_INTERVAL_MS,
  });

  const updatedTimeMs = history?.updatedTimeMs;
  // A new key resets the mutation, so a successful refresh clears its error.
  const olderMutation = useMutation({
    mutationKey: [networkId, address, 'olderHistory', updatedTimeMs],
    mutationFn: (minTimeMs?: number) =>
      addressHistory.extendHistory(reader, minTimeMs),
  });

  return {
    isCacheRead,
    updatedTimeMs,
    coveredTimeMs: history ? getCoveredTimeMs(history) : Infinity,
    hasSkippedRows: hasSkippedRows(history),
    error,
    isFetching,
    refetch,
    loadOlder: olderMutation.mutate,
    isLoadingOlder: olderMutation.isPending,
    olderError: olderMutation.error,
  };
}
