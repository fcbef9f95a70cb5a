import * as v from 'valibot';

import type {HistoryEntry} from '@app/core/history/history-entry';

import {useCachedQuery} from './use-cached-query';

const WITHDRAWING_TYPES = ['claim', 'withdraw', 'unstake', 'cancelUnstakes'];

const amountSchema = v.nullable(v.bigint());

/** Returns `entry` with its `withdrawnSun`, once the receipt has been read. */
export function useWithdrawnAmount(entry: HistoryEntry) {
  const isReceiptNeeded =
    WITHDRAWING_TYPES.includes(entry.operation.type) &&
    entry.status === 'confirmed' &&
    entry.withdrawnSun === null;
  const {data, error, refetch} = useCachedQuery({
    key: [entry.operation.ownerAddress, 'withdrawnAmount', entry.txId],
    schema: amountSchema,
    fetchData: async chainClient => {
      const receipt = await chainClient.getReceipt(entry.txId, 'full', {
        priority: 'low',
      });
      return receipt?.withdrawnSun ?? null;
    },
    staleTimeMs: Infinity,
    isCacheOnly: !isReceiptNeeded,
  });
  const withdrawnSun = entry.withdrawnSun ?? data ?? null;
  return {
    entry: {...entry, withdrawnSun},
    error: withdrawnSun === null ? error : null,
    refetch,
  };
}
