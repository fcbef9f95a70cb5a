import * as v from 'valibot';

import {networkIdSchema} from '@app/core/network';

import {transactionIntentSchema} from './intent';
import {receiptSchema} from './receipt';

const outcomeSchema = v.variant('status', [
  v.object({status: v.literal('pending')}),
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
  outcome: outcomeSchema,
});
export type TrackedTransaction = v.InferOutput<typeof trackedTransactionSchema>;
