import * as v from 'valibot';

import {resourceSchema, voteSchema} from '@app/core/chain/account';
import {parseJson, stringifyJson} from '@app/core/json';

const ownerAddress = v.string();
const recipientAddress = v.string();
const amountSun = v.bigint();
const resource = resourceSchema;
const memo = v.optional(v.string());

/** Every operation that the wallet can sign. */
export const transactionIntentSchema = v.variant('type', [
  v.object({
    type: v.literal('transfer'),
    ownerAddress,
    recipientAddress,
    amountSun,
    memo,
  }),
  v.object({
    type: v.literal('tokenTransfer'),
    ownerAddress,
    recipientAddress,
    contractAddress: v.string(),
    amountBaseUnits: v.bigint(),
    memo,
  }),
  v.object({type: v.literal('stake'), ownerAddress, resource, amountSun}),
  v.object({type: v.literal('unstake'), ownerAddress, resource, amountSun}),
  v.object({type: v.literal('cancelUnstakes'), ownerAddress}),
  v.object({type: v.literal('withdraw'), ownerAddress}),
  v.object({
    type: v.literal('delegate'),
    ownerAddress,
    recipientAddress,
    resource,
    amountSun,
    /** `null` is no lock. The node reads a lock of 0 blocks as 3 days. */
    lockPeriodBlocks: v.nullable(v.number()),
  }),
  v.object({
    type: v.literal('undelegate'),
    ownerAddress,
    recipientAddress,
    resource,
    amountSun,
  }),
  v.object({type: v.literal('vote'), ownerAddress, votes: v.array(voteSchema)}),
  v.object({type: v.literal('claim'), ownerAddress}),
]);
export type TransactionIntent = v.InferOutput<typeof transactionIntentSchema>;

export type IntentOf<Type extends TransactionIntent['type']> = Extract<
  TransactionIntent,
  {type: Type}
>;

export const STAKING_TYPES = [
  'stake',
  'unstake',
  'cancelUnstakes',
  'withdraw',
  'delegate',
  'undelegate',
  'vote',
  'claim',
] as const;

/** The TRX that the operation takes from the available balance, apart from its fee. */
export function getSpentSun(intent: TransactionIntent): bigint {
  return intent.type === 'transfer' || intent.type === 'stake'
    ? intent.amountSun
    : 0n;
}

/** Returns an empty string when the intent has no memo. */
export function getMemo(intent: TransactionIntent): string {
  return 'memo' in intent ? (intent.memo ?? '') : '';
}

/** Route parameters must be serialisable, and a bigint is not. */
export function serializeIntent(intent: TransactionIntent): string {
  return stringifyJson(intent);
}

export function parseIntent(serializedIntent: string): TransactionIntent {
  return v.parse(transactionIntentSchema, parseJson(serializedIntent));
}
