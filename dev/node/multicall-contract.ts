import {
  SELECTOR_HEX_LENGTH,
  WORD_BYTE_COUNT,
  decodeAddressWord,
  decodeArray,
  decodeBool,
  decodeBytes,
  encodeArrayTail,
  encodeBytesTail,
  encodeUintWord,
} from '@app/core/chain/abi';

import type {ContractHandler, ContractResult} from './contract';

/** A literal, like the selectors, so that it checks the app's constant. */
export const MULTICALL_ADDRESS = 'TEazPvZwDjDtFeJupyo7QunvnrnUjPH8ED';

/** `aggregate3((address,bool,bytes)[])` */
const AGGREGATE3_SELECTOR = '82ad56cb';
/** `getCurrentBlockTimestamp()` */
const BLOCK_TIMESTAMP_SELECTOR = '0f28c97d';

/** A call to an address with no code succeeds and returns nothing. */
const NO_CODE_RESULT: ContractResult = {status: 'succeeded', returnDataHex: ''};

function aggregateCalls(
  contracts: ReadonlyMap<string, ContractHandler>,
  argumentsHex: string,
): ContractResult {
  const elements: string[] = [];
  for (const callHex of decodeArray(argumentsHex)) {
    const handleCall = contracts.get(decodeAddressWord(callHex, 0));
    const isFailureAllowed = decodeBool(callHex, 1);
    const result =
      handleCall?.(decodeBytes(callHex, 2), MULTICALL_ADDRESS) ??
      NO_CODE_RESULT;
    if (result.status === 'aborted') {
      return result;
    }
    if (result.status === 'reverted' && !isFailureAllowed) {
      return {status: 'reverted'};
    }
    elements.push(
      encodeUintWord(result.status === 'succeeded' ? 1 : 0) +
        encodeUintWord(2 * WORD_BYTE_COUNT) +
        encodeBytesTail(result.returnDataHex ?? ''),
    );
  }
  return {
    status: 'succeeded',
    returnDataHex: encodeUintWord(WORD_BYTE_COUNT) + encodeArrayTail(elements),
  };
}

export function createMulticallHandler(
  contracts: ReadonlyMap<string, ContractHandler>,
  getHeadTimeMs: () => number,
): ContractHandler {
  return dataHex => {
    switch (dataHex.slice(0, SELECTOR_HEX_LENGTH)) {
      case AGGREGATE3_SELECTOR:
        return aggregateCalls(contracts, dataHex.slice(SELECTOR_HEX_LENGTH));
      case BLOCK_TIMESTAMP_SELECTOR:
        return {
          status: 'succeeded',
          returnDataHex: encodeUintWord(getHeadTimeMs() / 1000),
        };
      default:
        return {status: 'reverted'};
    }
  };
}
