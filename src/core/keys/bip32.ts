import {concatBytes, utf8ToBytes} from '@noble/hashes/utils.js';
import {Point, etc} from '@noble/secp256k1';

import type {CryptoProvider} from './crypto-provider';

export const HARDENED_OFFSET = 0x80000000;

const KEY_BYTE_COUNT = 32;

export interface ExtendedPrivateKey {
  privateKey: Uint8Array;
  chainCode: Uint8Array;
}

export interface ExtendedPublicKey {
  /** The 33-byte compressed form. */
  publicKey: Uint8Array;
  chainCode: Uint8Array;
}

function encodeIndex(index: number): Uint8Array {
  const bytes = new Uint8Array(4);
  new DataView(bytes.buffer).setUint32(0, index);
  return bytes;
}

function computeTweak(
  crypto: CryptoProvider,
  key: Uint8Array,
  data: Uint8Array,
): {tweak: Uint8Array; chainCode: Uint8Array} {
  const digest = crypto.computeHmacSha512(key, data);
  return {
    tweak: digest.subarray(0, KEY_BYTE_COUNT),
    chainCode: digest.subarray(KEY_BYTE_COUNT),
  };
}

export function computeExtendedPublicKey(
  crypto: CryptoProvider,
  {privateKey, chainCode}: ExtendedPrivateKey,
): ExtendedPublicKey {
  const point = Point.fromBytes(crypto.computePublicKey(privateKey));
  return {publicKey: point.toBytes(true), chainCode};
}

/** Throws for a tweak outside the curve order, which has a probability below 2^-127. */
function derivePrivateChild(
  crypto: CryptoProvider,
  parent: ExtendedPrivateKey,
  index: number,
): ExtendedPrivateKey {
  const parentBytes =
    index >= HARDENED_OFFSET
      ? concatBytes(Uint8Array.of(0), parent.privateKey)
      : computeExtendedPublicKey(crypto, parent).publicKey;
  const data = concatBytes(parentBytes, encodeIndex(index));
  const {tweak, chainCode} = computeTweak(crypto, parent.chainCode, data);
  const scalar = etc.mod(
    etc.secretKeyToScalar(tweak) + etc.secretKeyToScalar(parent.privateKey),
    Point.CURVE().n,
  );
  [parentBytes, data, tweak].forEach(bytes => bytes.fill(0));
  return {privateKey: etc.numberToBytesBE(scalar), chainCode};
}

/** Wipes every intermediate private key. The caller wipes the result. */
export function deriveExtendedPrivateKey(
  crypto: CryptoProvider,
  seed: Uint8Array,
  path: readonly number[],
): ExtendedPrivateKey {
  const master = computeTweak(crypto, utf8ToBytes('Bitcoin seed'), seed);
  let key = {privateKey: master.tweak, chainCode: master.chainCode};
  for (const index of path) {
    const child = derivePrivateChild(crypto, key, index);
    key.privateKey.fill(0);
    key = child;
  }
  return key;
}

/**
 * Returns the function that derives the non-hardened children of `parent`.
 * Each child costs one native multiplication and one point addition.
 */
export function createPublicChildDeriver(
  crypto: CryptoProvider,
  parent: ExtendedPublicKey,
): (index: number) => {point: Point; chainCode: Uint8Array} {
  const parentPoint = Point.fromBytes(parent.publicKey);
  return index => {
    if (!Number.isInteger(index) || index < 0 || index >= HARDENED_OFFSET) {
      throw new Error(`index is ${index}, expected an integer in [0, 2^31)`);
    }
    const {tweak, chainCode} = computeTweak(
      crypto,
      parent.chainCode,
      concatBytes(parent.publicKey, encodeIndex(index)),
    );
    const tweakPoint = Point.fromBytes(crypto.computePublicKey(tweak));
    return {point: tweakPoint.add(parentPoint), chainCode};
  };
}
