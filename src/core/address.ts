import {sha256} from '@noble/hashes/sha2.js';
import {keccak_256} from '@noble/hashes/sha3.js';
import {concatBytes, hexToBytes} from '@noble/hashes/utils.js';
import {createBase58check} from '@scure/base';

const base58check = createBase58check(sha256);

const ADDRESS_PREFIX = 0x41;
const ADDRESS_BYTE_COUNT = 21;
const ACCOUNT_ID_BYTE_COUNT = 20;
const ADDRESS_PATTERN = /^T[1-9A-HJ-NP-Za-km-z]{33}$/;

/** The all-zero address. Nobody holds its key. */
export const BURN_ADDRESS = 'T9yD14Nj9j7xAB4dbGeiX9h8unkKHxuWwb';

/** Returns the 21 bytes of a Base58Check address. Throws if it is invalid. */
export function decodeAddress(address: string): Uint8Array {
  const bytes = base58check.decode(address);
  if (bytes.length !== ADDRESS_BYTE_COUNT || bytes[0] !== ADDRESS_PREFIX) {
    throw new Error(`address ${address} is not 21 bytes with the prefix 0x41`);
  }
  return bytes;
}

/** Encodes the last 20 bytes of `bytes`: a prefixed address, an ABI word or a hash. */
export function encodeAddress(bytes: Uint8Array): string {
  if (bytes.length < ACCOUNT_ID_BYTE_COUNT) {
    throw new Error(`bytes has length ${bytes.length}, expected at least 20`);
  }
  return base58check.encode(
    concatBytes(
      Uint8Array.of(ADDRESS_PREFIX),
      bytes.subarray(-ACCOUNT_ID_BYTE_COUNT),
    ),
  );
}

/** For node replies only. Hex has no checksum, so user input never takes this path. */
export function encodeHexAddress(hex: string): string {
  return encodeAddress(hexToBytes(hex));
}

export function isValidAddress(text: string): boolean {
  if (!ADDRESS_PATTERN.test(text)) {
    return false;
  }
  try {
    decodeAddress(text);
    return true;
  } catch {
    return false;
  }
}

/** `publicKey` is the 65-byte uncompressed form. */
export function computeAddress(publicKey: Uint8Array): string {
  return encodeAddress(keccak_256(publicKey.subarray(1)));
}

/** For lists only: forged addresses match the first and last characters. */
export function shortenAddress(address: string, edgeLength = 4): string {
  return `${address.slice(0, edgeLength)}…${address.slice(-edgeLength)}`;
}

/** The whole address in groups of four characters. */
export function groupAddress(address: string): string {
  return address.replace(/.{4}(?=.)/g, '$& ');
}
