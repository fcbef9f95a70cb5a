import type {
  IndexedTransaction,
  InternalTransfer,
  TokenEvent,
} from '@app/core/chain/index-records';
import {
  type SlicedComputation,
  forEachInSlices,
} from '@app/core/sliced-computation';
import type {TrackedTransaction} from '@app/core/transaction/tracked-transaction';

import type {IndexHistory} from './index-history';

/** Everything that the device knows about one txID. */
export interface TransactionGroup {
  txId: string;
  timeMs: number;
  indexed?: IndexedTransaction;
  tracked?: TrackedTransaction;
  internalTransfers: InternalTransfer[];
  tokenEvents: TokenEvent[];
}

function getTrackedTimeMs({
  outcome,
  createdTimeMs,
}: TrackedTransaction): number {
  const receipt = outcome.status === 'expired' ? null : outcome.receipt;
  return receipt?.blockTimeMs ?? createdTimeMs;
}

/** Returns the groups by txID, in no particular order. */
export function* groupByTransaction(
  history: IndexHistory | null,
  trackedTransactions: readonly TrackedTransaction[],
): SlicedComputation<Map<string, TransactionGroup>> {
  const groups = new Map<string, TransactionGroup>();
  function ensureGroup(txId: string, timeMs: number): TransactionGroup {
    let group = groups.get(txId);
    if (group === undefined) {
      group = {txId, timeMs, internalTransfers: [], tokenEvents: []};
      groups.set(txId, group);
    }
    return group;
  }

  yield* forEachInSlices(history?.transactions.rows ?? [], row => {
    const group = ensureGroup(row.txId, row.blockTimeMs);
    if (row.kind === 'transaction') {
      group.indexed = row;
    } else {
      group.internalTransfers.push(row);
    }
  });
  yield* forEachInSlices(history?.tokenEvents.rows ?? [], event => {
    ensureGroup(event.txId, event.blockTimeMs).tokenEvents.push(event);
  });
  for (const tracked of trackedTransactions) {
    ensureGroup(tracked.txId, getTrackedTimeMs(tracked)).tracked = tracked;
  }
  return groups;
}
