import * as v from 'valibot';

import {tokenSchema} from '@app/core/tokens/token';
import {transactionIntentSchema} from '@app/core/transaction/intent';
import {executionFailureSchema} from '@app/core/transaction/receipt';

const ownerAddress = v.string();

/** What a transaction on the chain asked for: an operation that the wallet signs, or any other. */
const operationSchema = v.variant('type', [
  ...transactionIntentSchema.options,
  v.object({
    type: v.literal('approval'),
    ownerAddress,
    contractAddress: v.string(),
    spenderAddress: v.string(),
    amountBaseUnits: v.bigint(),
  }),
  v.object({
    type: v.literal('contractCall'),
    ownerAddress,
    contractAddress: v.string(),
    callValueSun: v.bigint(),
  }),
  /** `contractType` is the node's name, such as `TransferAssetContract`. */
  v.object({type: v.literal('other'), ownerAddress, contractType: v.string()}),
]);
export type Operation = v.InferOutput<typeof operationSchema>;

/** A signed transaction in the index's transaction list. The fee belongs to the operation's owner. */
export const indexedTransactionSchema = v.object({
  kind: v.literal('transaction'),
  txId: v.string(),
  blockTimeMs: v.number(),
  operation: operationSchema,
  failure: v.nullable(executionFailureSchema),
  feeSun: v.bigint(),
  bandwidthUsed: v.bigint(),
  energyUsed: v.bigint(),
});
export type IndexedTransaction = v.InferOutput<typeof indexedTransactionSchema>;

/** TRX that a contract paid, in the index's transaction list. */
export const internalTransferSchema = v.object({
  kind: v.literal('internalTransfer'),
  txId: v.string(),
  internalId: v.string(),
  blockTimeMs: v.number(),
  senderAddress: v.string(),
  recipientAddress: v.string(),
  amountSun: v.bigint(),
});
export type InternalTransfer = v.InferOutput<typeof internalTransferSchema>;

/**
 * An event in the index's TRC20 list. Any contract can emit one with any
 * sender, so it does not prove that the sender signed anything.
 */
export const tokenEventSchema = v.object({
  kind: v.picklist(['tokenTransfer', 'tokenApproval']),
  txId: v.string(),
  blockTimeMs: v.number(),
  /** The symbol and the name are untrusted text. */
  token: tokenSchema,
  senderAddress: v.string(),
  /** The spender, for an approval. */
  recipientAddress: v.string(),
  amountBaseUnits: v.bigint(),
});
export type TokenEvent = v.InferOutput<typeof tokenEventSchema>;
