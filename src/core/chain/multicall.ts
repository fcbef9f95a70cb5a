import {
  WORD_BYTE_COUNT,
  decodeArray,
  decodeBool,
  decodeBytes,
  encodeAddressWord,
  encodeArrayTail,
  encodeBytesTail,
  encodeUintWord,
} from './abi';

/** Multicall3's `aggregate3((address,bool,bytes)[])` */
const AGGREGATE3_SELECTOR = '82ad56cb';

export interface Subcall {
  contractAddress: string;
  dataHex: string;
}

export interface SubcallResult {
  isSuccessful: boolean;
  returnDataHex: string;
}

function encodeSubcall({contractAddress, dataHex}: Subcall): string {
  const allowFailure = encodeUintWord(1);
  const dataOffset = encodeUintWord(3 * WORD_BYTE_COUNT);
  return (
    encodeAddressWord(contractAddress) +
    allowFailure +
    dataOffset +
    encodeBytesTail(dataHex)
  );
}

/** Every subcall may fail without reverting the others. */
export function encodeAggregate3Call(subcalls: readonly Subcall[]): string {
  return (
    AGGREGATE3_SELECTOR +
    encodeUintWord(WORD_BYTE_COUNT) +
    encodeArrayTail(subcalls.map(encodeSubcall))
  );
}

/** Returns one result for each subcall, in order. Throws on malformed data. */
export function decodeAggregate3Result(returnDataHex: string): SubcallResult[] {
  return decodeArray(returnDataHex).map(elementHex => ({
    isSuccessful: decodeBool(elementHex, 0),
    returnDataHex: decodeBytes(elementHex, 1),
  }));
}
