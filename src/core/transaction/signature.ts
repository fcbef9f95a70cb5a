import {secp256k1} from '@noble/curves/secp256k1.js';
import {concatBytes, hexToBytes} from '@noble/hashes/utils.js';

const RECOVERY_ID_OFFSET = 27;

// A window size of 1 selects the constant-time multiplication that needs no
// table. The default table takes as long to build as several signatures, and
// @noble/secp256k1 has no such option.
secp256k1.Point.BASE.precompute(1);

/** Returns the 65-byte deterministic signature `r ‖ s ‖ v` over the txID itself. */
export function signTransaction(
  txId: string,
  privateKey: Uint8Array,
): Uint8Array {
  const signature = secp256k1.sign(hexToBytes(txId), privateKey, {
    prehash: false,
    format: 'recovered',
  });
  // The library puts the recovery id first; TRON expects it last.
  return concatBytes(
    signature.subarray(1),
    signature.subarray(0, 1).map(id => id + RECOVERY_ID_OFFSET),
  );
}
