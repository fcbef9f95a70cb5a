import {millisecondsInMinute} from 'date-fns/constants';

import {type Operation} from '@app/core/chain/index-records';
import type {NetworkId} from '@app/core/chain/network';
import {TRX} from '@app/core/tokens/token';
import {findUsdt} from '@app/core/tokens/verified-tokens';

import type {IntentOf, TransactionIntent} from './intent';
import {type TrackedTransaction, isPending} from './tracked-transaction';

const DUPLICATE_WINDOW_MS = 10 * millisecondsInMinute;

export type PaymentIntent = IntentOf<'transfer' | 'tokenTransfer'>;

export function isPayment(operation: Operation): operation is PaymentIntent {
  return operation.type === 'transfer' || operation.type === 'tokenTransfer';
}

export function isUsdtTransfer(
  intent: TransactionIntent,
  networkId: NetworkId,
): intent is IntentOf<'tokenTransfer'> {
  return (
    intent.type === 'tokenTransfer' &&
    intent.contractAddress === findUsdt(networkId)?.id
  );
}

export function getPaymentTokenId(intent: PaymentIntent): string {
  return intent.type === 'transfer' ? TRX.id : intent.contractAddress;
}

export function getPaymentBaseUnits(intent: PaymentIntent): bigint {
  return intent.type === 'transfer' ? intent.amountSun : intent.amountBaseUnits;
}

/** The same recipient, asset and amount, from any of the user's addresses and with any memo. */
export function isSamePayment(
  first: TransactionIntent,
  second: TransactionIntent,
): boolean {
  return (
    isPayment(first) &&
    isPayment(second) &&
    first.recipientAddress === second.recipientAddress &&
    getPaymentTokenId(first) === getPaymentTokenId(second) &&
    getPaymentBaseUnits(first) === getPaymentBaseUnits(second)
  );
}

/** Returns the first equal payment that is pending, or confirmed and at most 10 minutes old. */
export function findDuplicatePayment(
  intent: TransactionIntent,
  transactions: readonly TrackedTransaction[],
  nowMs: number,
): TrackedTransaction | undefined {
  return transactions.find(transaction => {
    const isRecentlyConfirmed =
      transaction.outcome.status === 'confirmed' &&
      nowMs - transaction.createdTimeMs <= DUPLICATE_WINDOW_MS;
    return (
      (isPending(transaction) || isRecentlyConfirmed) &&
      isSamePayment(transaction.intent, intent)
    );
  });
}

/** False when the transaction is known to have moved no funds. */
export function isPendingOrConfirmed(transaction: TrackedTransaction): boolean {
  return isPending(transaction) || transaction.outcome.status === 'confirmed';
}

/** True when an equal payment that was signed after `transaction` is pending or confirmed. */
export function wasPaymentRepeated(
  transaction: TrackedTransaction,
  transactions: readonly TrackedTransaction[],
): boolean {
  return transactions.some(
    other =>
      other.createdTimeMs > transaction.createdTimeMs &&
      isPendingOrConfirmed(other) &&
      isSamePayment(other.intent, transaction.intent),
  );
}
