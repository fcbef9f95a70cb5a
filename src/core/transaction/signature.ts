import {hmac} from '@noble/hashes/hmac.js';
import {sha256} from '@noble/hashes/sha2.js';
import {concatBytes, hexToBytes} from '@noble/hashes/utils.js';
import {hashes, sign} from '@noble/secp256k1';

const RECOVERY_ID_OFFSET = 27;

// The library's synchronous API needs these for its RFC 6979 nonce.
hashes.sha256 = sha256;
hashes.hmacSha256 = (key, message) => hmac(sha256, key, message);

/** Returns the 65-byte deterministic signature `r ‖ s ‖ v` over the txID itself. */
export function signTransaction(
  txId: string,
  privateKey: Uint8Array,
): Uint8Array {
  const signature = sign(hexToBytes(txId), privateKey, {
    prehash: false,
    format: 'recovered',
  });
  // The library puts the recovery id first; TRON expects it last.
  return concatBytes(
    signature.subarray(1),
    signature.subarray(0, 1).map(id => id + RECOVERY_ID_OFFSET),
  );
}
