import {millisecondsInMinute} from 'date-fns/constants';
import {reaction} from 'mobx';

import {stringifyJson} from '@app/core/json';
import {
  type TrackedTransaction,
  type TransactionOutcome,
  isPending,
} from '@app/core/transaction/tracked-transaction';
import type {AppServices} from '@app/services/app-services';
import {pollTransactionStatus} from '@app/services/transactions/transaction-status';

import type {NetworkStore} from './network-store';
import type {TransactionStore} from './transaction-store';

const POLL_INTERVAL_MS = 5000;
export const POLL_DURATION_MS = 2 * millisecondsInMinute;

type TransactionListener = (transaction: TrackedTransaction) => void;

/** Follows the pending transactions of the selected network until they settle. */
export class TransactionTracker {
  /** By txID, on the monotonic clock. */
  private readonly pollEndTimesMs = new Map<string, number>();
  /** Transactions with a first broadcast or a lookup in progress. */
  private readonly busyTxIds = new Set<string>();
  private onChange: TransactionListener | null = null;
  /** Set while the tracker may make requests. */
  private activity: AbortController | null = null;
  private timer: ReturnType<typeof setTimeout> | null = null;

  constructor(
    private readonly services: Pick<
      AppServices,
      'clock' | 'connectivity' | 'lifecycle'
    >,
    private readonly network: Pick<NetworkStore, 'chainClient'>,
    private readonly store: TransactionStore,
  ) {}

  /**
   * `onChange` runs when a transaction is broadcast, included or settled.
   * Returns the function that stops the tracker.
   */
  startTracking(onChange: TransactionListener): () => void {
    const {connectivity, lifecycle} = this.services;
    const updateActivity = () => {
      if (connectivity.getValue() && lifecycle.getValue() !== 'background') {
        this.resumePolling();
      } else {
        this.pausePolling();
      }
    };

    this.onChange = onChange;
    this.listPending().forEach(({txId}) => this.openPollWindow(txId));
    updateActivity();
    const disposers = [
      connectivity.subscribe(updateActivity),
      lifecycle.subscribe(updateActivity),
      reaction(
        () => this.network.chainClient,
        () => this.checkPendingTransactions(),
      ),
    ];
    return () => {
      disposers.forEach(dispose => dispose());
      this.pausePolling();
      this.onChange = null;
    };
  }

  /**
   * Keeps the transaction from being resent while `broadcast` runs, since a
   * refusal would then no longer prove it unsent. Polls it afterwards, if it
   * is still stored.
   */
  async trackFirstBroadcast<Result>(
    txId: string,
    broadcast: () => Promise<Result>,
  ): Promise<Result> {
    this.busyTxIds.add(txId);
    try {
      return await broadcast();
    } finally {
      this.busyTxIds.delete(txId);
      const transaction = this.store.findTransaction(txId);
      if (transaction) {
        this.openPollWindow(txId);
        this.schedulePoll();
        this.onChange?.(transaction);
      }
    }
  }

  /** For a refresh. Checks the pending transactions that are no longer polled. Never rejects. */
  async checkPendingTransactions(): Promise<void> {
    await this.checkTransactions(
      this.listPending().filter(({txId}) => !this.pollEndTimesMs.has(txId)),
    );
  }

  async recordOutcome(
    transaction: TrackedTransaction,
    outcome: TransactionOutcome,
  ): Promise<void> {
    if (stringifyJson(outcome) !== stringifyJson(transaction.outcome)) {
      await this.store.setOutcome(transaction.txId, outcome);
      this.onChange?.({...transaction, outcome});
    }
  }

  private listPending(): TrackedTransaction[] {
    return this.store
      .listByNetwork(this.network.chainClient.networkId)
      .filter(isPending);
  }

  private openPollWindow(txId: string): void {
    const nowMs = this.services.clock.getMonotonicTimeMs();
    this.pollEndTimesMs.set(txId, nowMs + POLL_DURATION_MS);
  }

  private resumePolling(): void {
    if (this.activity === null) {
      this.activity = new AbortController();
      void this.checkTransactions(this.listPending());
      this.schedulePoll();
    }
  }

  private pausePolling(): void {
    this.activity?.abort();
    this.activity = null;
    if (this.timer !== null) {
      clearTimeout(this.timer);
      this.timer = null;
    }
  }

  private schedulePoll(): void {
    if (this.activity && this.timer === null && this.pollEndTimesMs.size > 0) {
      this.timer = setTimeout(() => this.runPoll(), POLL_INTERVAL_MS);
    }
  }

  private runPoll(): void {
    const polled = this.listPending().filter(({txId}) =>
      this.pollEndTimesMs.has(txId),
    );
    const nowMs = this.services.clock.getMonotonicTimeMs();
    for (const [txId, endTimeMs] of this.pollEndTimesMs) {
      if (nowMs >= endTimeMs || !polled.some(item => item.txId === txId)) {
        this.pollEndTimesMs.delete(txId);
      }
    }
    this.timer = null;
    this.schedulePoll();
    void this.checkTransactions(polled);
  }

  private async checkTransactions(
    transactions: readonly TrackedTransaction[],
  ): Promise<void> {
    await Promise.all(
      transactions.map(transaction => this.checkTransaction(transaction)),
    );
  }

  private async checkTransaction(
    transaction: TrackedTransaction,
  ): Promise<void> {
    if (this.activity === null || this.busyTxIds.has(transaction.txId)) {
      return;
    }
    this.busyTxIds.add(transaction.txId);
    try {
      const outcome = await pollTransactionStatus(
        this.network.chainClient,
        transaction,
        {signal: this.activity.signal},
      );
      await this.recordOutcome(transaction, outcome);
    } catch {
      // A failed lookup or write proves nothing, so the transaction stays pending.
    } finally {
      this.busyTxIds.delete(transaction.txId);
    }
  }
}
