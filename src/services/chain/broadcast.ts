import * as v from 'valibot';

import type {BroadcastResult} from './chain-client';
import {messageSchema, untrustedTextSchema} from './replies/fields';

/** The node did not examine the transaction, so the same bytes may succeed later. */
const UNHEALTHY_NODE_CODES = [
  'SERVER_BUSY',
  'NO_CONNECTION',
  'BLOCK_UNSOLIDIFIED',
];

const INVALID_TRANSACTION_CODES = [
  'SIGERROR',
  'CONTRACT_VALIDATE_ERROR',
  'CONTRACT_EXE_ERROR',
  // The node's spelling.
  'BANDWITH_ERROR',
  'TAPOS_ERROR',
  'TRANSACTION_EXPIRATION_ERROR',
  'TOO_BIG_TRANSACTION_ERROR',
];

/** `broadcasthex`. Its `txid` is ignored, because the device computes the id. */
export const broadcastReplySchema = v.object({
  result: v.optional(v.boolean(), false),
  code: v.optional(untrustedTextSchema, 'SUCCESS'),
  message: messageSchema,
});
type BroadcastReply = v.InferOutput<typeof broadcastReplySchema>;

interface Attempt {
  result: BroadcastResult;
  isRetryable: boolean;
}

const UNKNOWN_RESULT: BroadcastResult = {status: 'unknown'};

function classifyReply({result, code, message}: BroadcastReply): Attempt {
  if (result) {
    return code === 'SUCCESS'
      ? {result: {status: 'accepted'}, isRetryable: false}
      : {result: UNKNOWN_RESULT, isRetryable: true};
  }
  const isNodeUnhealthy = UNHEALTHY_NODE_CODES.includes(code);
  if (isNodeUnhealthy || INVALID_TRANSACTION_CODES.includes(code)) {
    return {
      result: {status: 'refused', code, message},
      isRetryable: isNodeUnhealthy,
    };
  }
  return {
    result: UNKNOWN_RESULT,
    isRetryable: code !== 'DUP_TRANSACTION_ERROR',
  };
}

/** `sendBytes` sends the same signed bytes on each call. This function never rejects. */
export async function broadcastWithRetry(
  sendBytes: () => Promise<BroadcastReply>,
): Promise<BroadcastResult> {
  const runAttempt = () =>
    sendBytes().then(classifyReply, (): Attempt => ({
      result: UNKNOWN_RESULT,
      isRetryable: true,
    }));

  const first = await runAttempt();
  if (!first.isRetryable) {
    return first.result;
  }
  const second = await runAttempt();
  // The node checks its health and the expiration before it checks for a
  // duplicate, so a refused retry says nothing about the first attempt.
  return first.result.status === 'unknown' && second.result.status === 'refused'
    ? UNKNOWN_RESULT
    : second.result;
}
