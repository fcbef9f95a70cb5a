// The subset of the Solidity ABI that the wallet uses. Data is lower-case hex
// with no prefix. Decoders throw on data that is too short.
import {bytesToHex, hexToBytes} from '@noble/hashes/utils.js';
import {utf8} from '@scure/base';

import {decodeAddress, encodeHexAddress} from '@app/core/address';

export const WORD_BYTE_COUNT = 32;
export const WORD_HEX_LENGTH = 2 * WORD_BYTE_COUNT;
export const SELECTOR_HEX_LENGTH = 8;
export const MAX_UINT256 = (1n << 256n) - 1n;

/** 64 KiB, four times a full batch of oracle rounds. Each offset costs a copy of the data. */
const MAX_DYNAMIC_HEX_LENGTH = 131_072;

/** `Error(string)` */
const ERROR_SELECTOR = '08c379a0';

export function encodeUintWord(value: bigint | number): string {
  if (value < 0 || value > MAX_UINT256) {
    throw new Error(`value ${value} is outside the range of uint256`);
  }
  return value.toString(16).padStart(WORD_HEX_LENGTH, '0');
}

/** The word holds the last 20 bytes of the address, without the prefix 0x41. */
export function encodeAddressWord(address: string): string {
  return bytesToHex(decodeAddress(address).subarray(1)).padStart(
    WORD_HEX_LENGTH,
    '0',
  );
}

/** The tail of a `bytes` or `string` value: its length, then its padded content. */
export function encodeBytesTail(contentHex: string): string {
  const wordCount = Math.ceil(contentHex.length / WORD_HEX_LENGTH);
  return (
    encodeUintWord(contentHex.length / 2) +
    contentHex.padEnd(wordCount * WORD_HEX_LENGTH, '0')
  );
}

/** The tail of an array of dynamic elements: its length, their offsets, then the elements. */
export function encodeArrayTail(elements: readonly string[]): string {
  let offsets = '';
  let byteOffset = elements.length * WORD_BYTE_COUNT;
  for (const element of elements) {
    offsets += encodeUintWord(byteOffset);
    byteOffset += element.length / 2;
  }
  return encodeUintWord(elements.length) + offsets + elements.join('');
}

function sliceHex(dataHex: string, start: number, length: number): string {
  if (start + length > dataHex.length) {
    throw new Error(
      `dataHex has length ${dataHex.length}, expected at least ${start + length}`,
    );
  }
  return dataHex.slice(start, start + length);
}

function readWord(dataHex: string, wordIndex: number): string {
  return sliceHex(dataHex, wordIndex * WORD_HEX_LENGTH, WORD_HEX_LENGTH);
}

export function decodeUint(dataHex: string, wordIndex = 0): bigint {
  return BigInt(`0x${readWord(dataHex, wordIndex)}`);
}

export function decodeInt(dataHex: string, wordIndex = 0): bigint {
  return BigInt.asIntN(256, decodeUint(dataHex, wordIndex));
}

export function decodeBool(dataHex: string, wordIndex = 0): boolean {
  return decodeUint(dataHex, wordIndex) !== 0n;
}

/** Reads only the last 20 bytes, because some wallets leave 0x41 in the padding. */
export function decodeAddressWord(dataHex: string, wordIndex = 0): string {
  return encodeHexAddress(readWord(dataHex, wordIndex));
}

/** Returns the data from the byte offset that the word at `wordIndex` holds. */
function sliceAtOffset(dataHex: string, wordIndex: number): string {
  if (dataHex.length > MAX_DYNAMIC_HEX_LENGTH) {
    throw new Error(
      `dataHex has length ${dataHex.length}, expected at most ${MAX_DYNAMIC_HEX_LENGTH}`,
    );
  }
  return dataHex.slice(2 * Number(decodeUint(dataHex, wordIndex)));
}

/** Returns the content of the `bytes` value whose offset is at `wordIndex`. */
export function decodeBytes(dataHex: string, wordIndex = 0): string {
  const tailHex = sliceAtOffset(dataHex, wordIndex);
  return sliceHex(tailHex, WORD_HEX_LENGTH, 2 * Number(decodeUint(tailHex)));
}

/** Also throws when the content is not UTF-8. */
export function decodeString(dataHex: string, wordIndex = 0): string {
  return utf8.encode(hexToBytes(decodeBytes(dataHex, wordIndex)));
}

/** For an array of dynamic elements, returns the data from the start of each element. */
export function decodeArray(dataHex: string, wordIndex = 0): string[] {
  const tailHex = sliceAtOffset(dataHex, wordIndex);
  const elementCount = decodeUint(tailHex);
  const bodyHex = tailHex.slice(WORD_HEX_LENGTH);
  const elements: string[] = [];
  for (let index = 0; index < elementCount; index++) {
    elements.push(sliceAtOffset(bodyHex, index));
  }
  return elements;
}

/** Returns the contract's untrusted reason, or `null` if it gave no readable one. */
export function decodeRevertReason(returnDataHex: string): string | null {
  if (!returnDataHex.startsWith(ERROR_SELECTOR)) {
    return null;
  }
  try {
    return decodeString(returnDataHex.slice(SELECTOR_HEX_LENGTH));
  } catch {
    return null;
  }
}
