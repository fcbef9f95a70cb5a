import {utf8ToBytes} from '@noble/hashes/utils.js';

import {stripInvisibleCharactersExceptJoiners} from '@app/core/text/invisible-characters';

/** In UTF-8. The node refuses a transfer above 1,000 bytes that activates an account. */
export const MAX_MEMO_BYTE_COUNT = 256;

export function isMemoTooLong(memo: string): boolean {
  return (
    memo.length > MAX_MEMO_BYTE_COUNT ||
    utf8ToBytes(memo).length > MAX_MEMO_BYTE_COUNT
  );
}

/** An exchange matches a memo byte for byte, so it must hold nothing that the review cannot show. */
export function normalizeMemo(text: string): string {
  return stripInvisibleCharactersExceptJoiners(text).trim();
}
