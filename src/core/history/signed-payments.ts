import * as v from 'valibot';

import type {
  IndexedTransaction,
  InternalTransfer,
  Operation,
} from '@app/core/chain/index-records';
import {getPaymentBaseUnits, isPayment} from '@app/core/transaction/payment';
import type {TrackedTransaction} from '@app/core/transaction/tracked-transaction';

const MAX_PAYMENT_COUNT = 2000;

/** A successful, non-zero payment that the address signed. A token event never counts: anyone can emit one. */
export const signedPaymentSchema = v.object({
  txId: v.string(),
  recipientAddress: v.string(),
  /** Block time. A cached payment without one counts as the oldest. */
  timeMs: v.optional(v.number(), 0),
});
export type SignedPayment = v.InferOutput<typeof signedPaymentSchema>;

function convertToPayments(
  txId: string,
  operation: Operation,
  timeMs: number,
): SignedPayment[] {
  return isPayment(operation) && getPaymentBaseUnits(operation) > 0n
    ? [{txId, recipientAddress: operation.recipientAddress, timeMs}]
    : [];
}

export function listIndexedPayments(
  address: string,
  rows: ReadonlyArray<IndexedTransaction | InternalTransfer>,
): SignedPayment[] {
  return rows.flatMap(row =>
    row.kind === 'transaction' &&
    row.failure === null &&
    row.operation.ownerAddress === address
      ? convertToPayments(row.txId, row.operation, row.blockTimeMs)
      : [],
  );
}

export function listTrackedPayments(
  transactions: readonly TrackedTransaction[],
): SignedPayment[] {
  return transactions.flatMap(({txId, intent, createdTimeMs, outcome}) =>
    outcome.status === 'confirmed'
      ? convertToPayments(txId, intent, createdTimeMs)
      : [],
  );
}

function sortOldestFirst(payments: Iterable<SignedPayment>): SignedPayment[] {
  return [...payments].sort((first, second) => first.timeMs - second.timeMs);
}

/** Keeps each txID once, and drops the oldest payments beyond the limit. */
export function mergePayments(
  older: readonly SignedPayment[],
  newer: readonly SignedPayment[],
): SignedPayment[] {
  const paymentsByTxId = new Map(
    [...older, ...newer].map(payment => [payment.txId, payment]),
  );
  return sortOldestFirst(paymentsByTxId.values()).slice(-MAX_PAYMENT_COUNT);
}

/** The recipients are in the order of their first payments. */
export function countPaymentsByRecipient(
  payments: readonly SignedPayment[],
): Map<string, number> {
  const counts = new Map<string, number>();
  for (const {recipientAddress} of sortOldestFirst(payments)) {
    counts.set(recipientAddress, (counts.get(recipientAddress) ?? 0) + 1);
  }
  return counts;
}
