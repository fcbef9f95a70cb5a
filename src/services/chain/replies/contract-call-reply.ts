import * as v from 'valibot';

import type {ContractCallResult} from '@app/core/chain/contract-call';

import {
  amountOrZeroSchema,
  hexSchema,
  integerSchema,
  messageSchema,
} from './fields';

/** The node's default. A longer lifetime only makes the measured lag smaller. */
const TRANSACTION_LIFETIME_MS = 60_000;
const CONTRACT_MISSING_PATTERN = /contract is not exist|no contract/i;

export interface ContractCallReply {
  result: ContractCallResult;
  /** How far the node's head block is behind the node's own clock, if the reply shows it. */
  headLagMs: number | null;
}

const executedCallSchema = v.pipe(
  v.object({
    result: v.object({result: v.literal(true), message: messageSchema}),
    constant_result: v.tuple([hexSchema]),
    energy_used: amountOrZeroSchema,
    logs: v.optional(v.array(v.unknown()), []),
    transaction: v.object({
      ret: v.optional(v.array(v.object({ret: v.optional(v.string())})), []),
      raw_data: v.optional(
        v.object({
          timestamp: v.optional(integerSchema),
          expiration: v.optional(integerSchema),
        }),
        {},
      ),
    }),
  }),
  v.transform((reply): ContractCallReply => {
    const [returnDataHex] = reply.constant_result;
    // `result.result` is true after a revert too.
    const isReverted =
      reply.transaction.ret[0]?.ret === 'FAILED' ||
      reply.result.message.includes('REVERT');
    // The node stamps the echoed transaction with its clock, and derives the
    // expiration from its head block.
    const {timestamp, expiration} = reply.transaction.raw_data;
    return {
      result: isReverted
        ? {status: 'reverted', returnDataHex}
        : {
            status: 'succeeded',
            returnDataHex,
            energyUsed: reply.energy_used,
            logCount: reply.logs.length,
          },
      headLagMs:
        timestamp && expiration
          ? timestamp - (expiration - TRANSACTION_LIFETIME_MS)
          : null,
    };
  }),
);

const rejectedCallSchema = v.pipe(
  v.object({
    result: v.object({
      result: v.optional(v.literal(false)),
      code: v.string(),
      message: messageSchema,
    }),
  }),
  v.transform(({result: {code, message}}): ContractCallReply => ({
    result:
      code === 'CONTRACT_VALIDATE_ERROR' &&
      CONTRACT_MISSING_PATTERN.test(message)
        ? {status: 'contractMissing'}
        : {status: 'aborted', message},
    headLagMs: null,
  })),
);

/** `triggerconstantcontract` */
export const contractCallReplySchema = v.union([
  executedCallSchema,
  rejectedCallSchema,
]);
