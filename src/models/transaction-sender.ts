import {bytesToHex} from '@noble/hashes/utils.js';

import {SerialQueue} from '@app/core/serial-queue';
import {
  computeRemainingBalances,
  deductPendingTransactions,
} from '@app/core/transaction/available-balance';
import {
  buildTransaction,
  encodeSignedTransaction,
} from '@app/core/transaction/encoding';
import type {TransactionIntent} from '@app/core/transaction/intent';
import {
  findDuplicatePayment,
  isPendingOrConfirmed,
  isSamePayment,
} from '@app/core/transaction/payment';
import type {SendResult} from '@app/core/transaction/send-result';
import type {TrackedTransaction} from '@app/core/transaction/tracked-transaction';
import {validateIntent} from '@app/core/transaction/validation';
import type {
  ChainClient,
  RequestOptions,
} from '@app/services/chain/chain-client';
import {fetchTransactionFacts} from '@app/services/transactions/transaction-facts';
import {fetchOutcomeAfterExpiration} from '@app/services/transactions/transaction-status';

import type {NetworkStore} from './network-store';
import type {TransactionStore} from './transaction-store';
import type {TransactionTracker} from './transaction-tracker';

const REQUEST_OPTIONS: RequestOptions = {priority: 'high'};

export interface SendRequest {
  intent: TransactionIntent;
  /** The fee that the user saw when they confirmed. */
  reviewedFeeSun: bigint;
  /** The fee limit of that estimate, which bounds what a contract can burn. */
  reviewedFeeLimitSun: bigint;
  /** The maximum burn that the user acknowledged, if the fee needed that. */
  acceptedMaxFeeSun?: bigint;
  /** True when the user chose to repeat a pending or recent payment. */
  isDuplicateAccepted: boolean;
  /** True when the review told the user that the USDT blacklist could not be read. */
  isBlacklistOptional?: boolean;
  /** Returns the signature of the sender's key over a txID. */
  signTxId: (txId: string) => Promise<Uint8Array>;
}

/** The path from an authenticated intent to a tracked transaction. */
export class TransactionSender {
  private readonly queue = new SerialQueue();

  constructor(
    private readonly network: Pick<NetworkStore, 'chainClient'>,
    private readonly store: TransactionStore,
    private readonly tracker: TransactionTracker,
  ) {}

  /** Sends run one at a time, so each sees the earlier ones as pending. Never rejects. */
  sendTransaction(request: SendRequest): Promise<SendResult> {
    const {chainClient} = this.network;
    return (
      this.queue
        .enqueue(() => this.runSend(chainClient, request))
        // Only a read or the signature throws, and both precede the broadcast.
        .catch((error: unknown): SendResult => ({status: 'error', error}))
    );
  }

  private async runSend(
    chainClient: ChainClient,
    {
      intent,
      reviewedFeeSun,
      reviewedFeeLimitSun,
      acceptedMaxFeeSun,
      isDuplicateAccepted,
      isBlacklistOptional,
      signTxId,
    }: SendRequest,
  ): Promise<SendResult> {
    const {networkId} = chainClient;
    // Read before the facts, which may predate a block that the tracker sees meanwhile.
    const senderTransactions = this.store.listBySender(
      networkId,
      intent.ownerAddress,
    );
    const [reportedFacts, solidBlock, headBlock, includedAttempt] =
      await Promise.all([
        fetchTransactionFacts(chainClient, intent, {
          ...REQUEST_OPTIONS,
          isBlacklistOptional,
        }),
        chainClient.getLatestBlock('solidity', REQUEST_OPTIONS),
        chainClient.getLatestBlock('full', REQUEST_OPTIONS),
        this.recheckExpiredPayment(chainClient, intent),
      ]);
    const headTimeMs = headBlock.timestampMs;

    const duplicate =
      includedAttempt ??
      findDuplicatePayment(
        intent,
        this.store.listByNetwork(networkId),
        headTimeMs,
      );
    if (duplicate && !isDuplicateAccepted) {
      return {status: 'duplicate', transaction: duplicate};
    }
    const facts = deductPendingTransactions(
      intent,
      reportedFacts,
      senderTransactions,
    );
    const {issue, estimate} = validateIntent(intent, facts);
    if (issue !== null) {
      return {status: 'invalid', issue};
    }
    const feeSun = estimate.totalFeeSun;
    if (feeSun > reviewedFeeSun) {
      return {status: 'feeRose', reviewedFeeSun, currentFeeSun: feeSun};
    }
    // Staked energy can absorb a costlier dry run, so the fee alone does not show it.
    if (estimate.feeLimitSun > reviewedFeeLimitSun) {
      return {status: 'energyRose'};
    }
    // Less staked energy raises the maximum while the fee and its limit stay equal.
    if (
      acceptedMaxFeeSun !== undefined &&
      estimate.maxFeeSun > acceptedMaxFeeSun
    ) {
      return {status: 'energyRose'};
    }

    const {txId, rawBytes, expirationTimeMs} = buildTransaction(intent, {
      solidBlock,
      headTimeMs,
      sequenceNumber: senderTransactions.filter(
        ({createdTimeMs}) => createdTimeMs === headTimeMs,
      ).length,
      feeLimitSun: estimate.feeLimitSun,
      permissionId: estimate.permissionId,
    });
    const signature = await signTxId(txId);
    const transaction: TrackedTransaction = {
      txId,
      networkId,
      intent,
      signedHex: bytesToHex(encodeSignedTransaction(rawBytes, signature)),
      createdTimeMs: headTimeMs,
      expirationTimeMs,
      estimatedFeeSun: feeSun,
      remainingBalances: computeRemainingBalances(intent, facts, estimate),
      outcome: {status: 'pending', receipt: null},
    };
    return this.tracker.trackFirstBroadcast(txId, () =>
      this.persistAndBroadcast(chainClient, transaction),
    );
  }

  /**
   * Repeats the lookups that proved the payment's last attempt expired. Returns
   * that attempt if it paid after all: it was shown as unsent, so it is a
   * duplicate at any age.
   */
  private async recheckExpiredPayment(
    chainClient: ChainClient,
    intent: TransactionIntent,
  ): Promise<TrackedTransaction | undefined> {
    const lastAttempt = this.store
      .listByNetwork(chainClient.networkId)
      .find(transaction => isSamePayment(transaction.intent, intent));
    if (lastAttempt?.outcome.status !== 'expired') {
      return undefined;
    }
    const outcome = await fetchOutcomeAfterExpiration(
      chainClient,
      lastAttempt.txId,
      REQUEST_OPTIONS,
    );
    await this.tracker.recordOutcome(lastAttempt, outcome);
    const attempt = {...lastAttempt, outcome};
    return isPendingOrConfirmed(attempt) ? attempt : undefined;
  }

  private async persistAndBroadcast(
    chainClient: ChainClient,
    transaction: TrackedTransaction,
  ): Promise<SendResult> {
    const {txId, signedHex} = transaction;
    try {
      await this.store.addTransaction(transaction);
    } catch {
      return {status: 'notSaved'};
    }
    const result = await chainClient.broadcastTransaction(signedHex);
    if (result.status !== 'refused') {
      return {status: 'submitted', txId};
    }
    try {
      await this.store.removeTransaction(txId);
      return result;
    } catch {
      // Stored bytes are resent, so they cannot be reported as unsent.
      return {status: 'submitted', txId};
    }
  }
}
