import * as v from 'valibot';

import {networkIdSchema} from '@app/core/chain/network';

import {transactionIntentSchema} from './intent';
import {receiptSchema} from './receipt';

const outcomeSchema = v.variant('status', [
  /** `receipt` is set once the transaction is in a block that is not yet solid. */
  v.object({status: v.literal('pending'), receipt: v.nullable(receiptSchema)}),
  v.object({status: v.literal('confirmed'), receipt: receiptSchema}),
  /** In a solid block, and charged, but the contract call failed. */
  v.object({status: v.literal('failed'), receipt: receiptSchema}),
  /** Proven never to reach a block. No funds moved. */
  v.object({status: v.literal('expired')}),
]);
export type TransactionOutcome = v.InferOutput<typeof outcomeSchema>;

/** A transaction that this device signed. It is stored before its first broadcast. */
export const trackedTransactionSchema = v.object({
  txId: v.string(),
  networkId: networkIdSchema,
  intent: transactionIntentSchema,
  /** The only bytes that a retry may send: a rebuilt transaction pays twice. */
  signedHex: v.string(),
  /** Head block time at signing. */
  createdTimeMs: v.number(),
  expirationTimeMs: v.number(),
  estimatedFeeSun: v.bigint(),
  /** What the sender had left after this transaction, at signing, by token ID or `PoolName`. */
  remainingBalances: v.record(v.string(), v.bigint()),
  outcome: outcomeSchema,
});
export type TrackedTransaction = v.InferOutput<typeof trackedTransactionSchema>;

export function isPending(transaction: TrackedTransaction): boolean {
  return transaction.outcome.status === 'pending';
}
