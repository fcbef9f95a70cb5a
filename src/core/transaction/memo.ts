import {utf8ToBytes} from '@noble/hashes/utils.js';

import type {TransactionIntent} from './intent';

/** Keeps every transfer below the node's size limit for an account activation. */
export const MAX_MEMO_BYTE_COUNT = 256;

export function isMemoTooLong(memo: string): boolean {
  // A UTF-16 code unit takes at least one byte, so oversized text is never encoded.
  return (
    memo.length > MAX_MEMO_BYTE_COUNT ||
    utf8ToBytes(memo).length > MAX_MEMO_BYTE_COUNT
  );
}

/** Returns an empty string when the intent has no memo. */
export function getMemo(intent: TransactionIntent): string {
  return 'memo' in intent ? (intent.memo ?? '') : '';
}
