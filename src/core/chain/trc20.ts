import {
  SELECTOR_HEX_LENGTH,
  decodeAddressWord,
  decodeUint,
  encodeAddressWord,
  encodeUintWord,
} from './abi';

/** The selector of a function with no arguments is its whole call data. */
export const TRC20_SELECTORS = {
  approve: '095ea7b3',
  balanceOf: '70a08231',
  decimals: '313ce567',
  /** USDT only. */
  isBlackListed: 'e47d6060',
  name: '06fdde03',
  symbol: '95d89b41',
  totalSupply: '18160ddd',
  transfer: 'a9059cbb',
} as const;

/** A selector and two words. The contract ignores any further bytes. */
const TWO_ARGUMENT_CALL_PATTERN = /^[0-9a-f]{136}/;

export type TokenCall =
  | {method: 'transfer'; recipientAddress: string; amountBaseUnits: bigint}
  | {method: 'approve'; spenderAddress: string; amountBaseUnits: bigint};

export function encodeTransferCall(
  recipientAddress: string,
  amountBaseUnits: bigint,
): string {
  return (
    TRC20_SELECTORS.transfer +
    encodeAddressWord(recipientAddress) +
    encodeUintWord(amountBaseUnits)
  );
}

export function encodeBalanceOfCall(address: string): string {
  return TRC20_SELECTORS.balanceOf + encodeAddressWord(address);
}

export function encodeIsBlackListedCall(address: string): string {
  return TRC20_SELECTORS.isBlackListed + encodeAddressWord(address);
}

/** Returns `null` for any other function, and for malformed call data. */
export function decodeTokenCall(dataHex: string): TokenCall | null {
  if (!TWO_ARGUMENT_CALL_PATTERN.test(dataHex)) {
    return null;
  }
  const argumentsHex = dataHex.slice(SELECTOR_HEX_LENGTH);
  const address = decodeAddressWord(argumentsHex, 0);
  const amountBaseUnits = decodeUint(argumentsHex, 1);
  switch (dataHex.slice(0, SELECTOR_HEX_LENGTH)) {
    case TRC20_SELECTORS.transfer:
      return {method: 'transfer', recipientAddress: address, amountBaseUnits};
    case TRC20_SELECTORS.approve:
      return {method: 'approve', spenderAddress: address, amountBaseUnits};
    default:
      return null;
  }
}
