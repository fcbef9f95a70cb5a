import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';

import {encodeAddress} from '@app/core/address';

/** Returns 32 bytes of hex that depend only on `seed`. */
export function generateHash(seed: string): string {
  return bytesToHex(sha256(utf8ToBytes(seed)));
}

/** Returns a valid address that depends only on `seed`. Nobody holds its key. */
export function generateAddress(seed: string): string {
  return encodeAddress(sha256(utf8ToBytes(seed)));
}
