import * as v from 'valibot';

import type {NetworkId} from '@app/core/chain/network';
import {
  type TrackedTransaction,
  type TransactionOutcome,
  isPending,
  trackedTransactionSchema,
} from '@app/core/transaction/tracked-transaction';
import type {KeyValueStorage} from '@app/services/device/key-value-storage';

import {StoredState} from './stored-state';

/** Older ones remain in the history, which comes from the index. */
export const MAX_SETTLED_TRANSACTION_COUNT = 200;

function evictOldestSettled(
  transactions: readonly TrackedTransaction[],
): TrackedTransaction[] {
  const evicted = transactions
    .filter(transaction => !isPending(transaction))
    .slice(MAX_SETTLED_TRANSACTION_COUNT);
  return transactions.filter(transaction => !evicted.includes(transaction));
}

/** The transactions that this device signed, newest first. A pending one is never evicted. */
export class TransactionStore {
  readonly state: StoredState<TrackedTransaction[]>;

  constructor(storage: KeyValueStorage) {
    this.state = new StoredState<TrackedTransaction[]>(storage, {
      key: 'user/transactions',
      schema: v.array(trackedTransactionSchema),
      defaultValue: [],
    });
  }

  listByNetwork(networkId: NetworkId): TrackedTransaction[] {
    return this.state.value.filter(
      transaction => transaction.networkId === networkId,
    );
  }

  listBySender(networkId: NetworkId, address: string): TrackedTransaction[] {
    return this.listByNetwork(networkId).filter(
      transaction => transaction.intent.ownerAddress === address,
    );
  }

  findTransaction(txId: string): TrackedTransaction | undefined {
    return this.state.value.find(transaction => transaction.txId === txId);
  }

  /** Eviction happens only here, so a transaction that has just settled stays visible. */
  addTransaction(transaction: TrackedTransaction): Promise<void> {
    return this.state.update(transactions => [
      transaction,
      ...evictOldestSettled(transactions),
    ]);
  }

  setOutcome(txId: string, outcome: TransactionOutcome): Promise<void> {
    return this.state.update(transactions =>
      transactions.map(transaction =>
        transaction.txId === txId ? {...transaction, outcome} : transaction,
      ),
    );
  }

  /** A pending transaction stays, because it still guards against a second payment after a restore. */
  removeSettledTransactions(senderAddresses: readonly string[]): Promise<void> {
    return this.state.update(transactions =>
      transactions.filter(
        transaction =>
          isPending(transaction) ||
          !senderAddresses.includes(transaction.intent.ownerAddress),
      ),
    );
  }

  removeTransaction(txId: string): Promise<void> {
    return this.state.update(transactions =>
      transactions.filter(transaction => transaction.txId !== txId),
    );
  }
}
