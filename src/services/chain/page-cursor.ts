// A cursor is the index's fingerprint, preceded by a short digest of each
// earlier fingerprint of the same query. The digests expose a cycle of any
// length without state in the client.
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';

import {ChainError} from '@app/core/chain/chain-error';

const SEPARATOR = ' ';
const DIGEST_BYTE_COUNT = 6;

function computeDigest(fingerprint: string): string {
  return bytesToHex(
    sha256(utf8ToBytes(fingerprint)).subarray(0, DIGEST_BYTE_COUNT),
  );
}

export function getFingerprint(cursor: string): string {
  return cursor.slice(cursor.lastIndexOf(SEPARATOR) + 1);
}

/** Throws `ChainError` when an earlier page already had `nextFingerprint`. */
export function createNextCursor(
  cursor: string | undefined,
  nextFingerprint: string,
): string {
  if (cursor === undefined) {
    return nextFingerprint;
  }
  const digests = [
    ...cursor.split(SEPARATOR).slice(0, -1),
    computeDigest(getFingerprint(cursor)),
  ];
  if (digests.includes(computeDigest(nextFingerprint))) {
    throw new ChainError(
      'invalidReply',
      `meta.fingerprint repeats after ${digests.length + 1} pages`,
    );
  }
  return [...digests, nextFingerprint].join(SEPARATOR);
}
