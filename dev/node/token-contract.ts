import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';

import {
  SELECTOR_HEX_LENGTH,
  WORD_BYTE_COUNT,
  decodeAddressWord,
  decodeUint,
  encodeBytesTail,
  encodeUintWord,
} from '@app/core/chain/abi';
import type {Token} from '@app/core/tokens/token';

import type {ContractResult} from './contract';

export interface TokenOptions extends Token {
  totalSupplyBaseUnits?: bigint;
  /** The energy of a transfer, by whether the recipient's balance is above 0. */
  transferEnergy?: {holder: bigint; nonHolder: bigint};
  /** USDT's `transfer` returns false when it succeeds. */
  returnsFalse?: boolean;
  /** Without it, `isBlackListed` reverts. */
  hasBlacklist?: boolean;
}

const DEFAULT_TRANSFER_ENERGY = {holder: 13_045n, nonHolder: 28_045n};
const DEFAULT_SUPPLY = 1_000_000_000n;

function createUintResult(value: bigint | number): ContractResult {
  return {status: 'succeeded', returnDataHex: encodeUintWord(value)};
}

function createStringResult(text: string): ContractResult {
  const tailHex = encodeBytesTail(bytesToHex(utf8ToBytes(text)));
  return {
    status: 'succeeded',
    returnDataHex: encodeUintWord(WORD_BYTE_COUNT) + tailHex,
  };
}

/** A TRC20 contract. */
export class TokenContract {
  readonly balances = new Map<string, bigint>();
  readonly blacklist = new Set<string>();

  constructor(readonly options: TokenOptions) {}

  getBalance(address: string): bigint {
    return this.balances.get(address) ?? 0n;
  }

  addBalance(address: string, amountBaseUnits: bigint): void {
    this.balances.set(address, this.getBalance(address) + amountBaseUnits);
  }

  getTotalSupply(): bigint {
    const {totalSupplyBaseUnits, decimals} = this.options;
    return totalSupplyBaseUnits ?? DEFAULT_SUPPLY * 10n ** BigInt(decimals);
  }

  handleCall = (dataHex: string, callerAddress: string): ContractResult => {
    const argumentsHex = dataHex.slice(SELECTOR_HEX_LENGTH);
    // The selectors are literals so that they check the app's constants.
    switch (dataHex.slice(0, SELECTOR_HEX_LENGTH)) {
      case '06fdde03': // name()
        return createStringResult(this.options.name);
      case '95d89b41': // symbol()
        return createStringResult(this.options.symbol);
      case '313ce567': // decimals()
        return createUintResult(this.options.decimals);
      case '18160ddd': // totalSupply()
        return createUintResult(this.getTotalSupply());
      case '70a08231': // balanceOf(address)
        return createUintResult(
          this.getBalance(decodeAddressWord(argumentsHex)),
        );
      case 'e47d6060': // isBlackListed(address)
        return this.checkBlacklist(decodeAddressWord(argumentsHex));
      case 'a9059cbb': // transfer(address,uint256)
        return this.transferTokens(
          callerAddress,
          decodeAddressWord(argumentsHex, 0),
          decodeUint(argumentsHex, 1),
        );
      default:
        return {status: 'reverted'};
    }
  };

  private checkBlacklist(address: string): ContractResult {
    return this.options.hasBlacklist
      ? createUintResult(this.blacklist.has(address) ? 1 : 0)
      : {status: 'reverted'};
  }

  private transferTokens(
    senderAddress: string,
    recipientAddress: string,
    amountBaseUnits: bigint,
  ): ContractResult {
    if (
      this.blacklist.has(senderAddress) ||
      this.getBalance(senderAddress) < amountBaseUnits
    ) {
      return {status: 'reverted'};
    }
    const {id, returnsFalse, transferEnergy} = this.options;
    const {holder, nonHolder} = transferEnergy ?? DEFAULT_TRANSFER_ENERGY;
    // Only a write that changes a balance from 0 costs more.
    const isNewHolder =
      amountBaseUnits > 0n && this.getBalance(recipientAddress) === 0n;
    return {
      status: 'succeeded',
      returnDataHex: encodeUintWord(returnsFalse ? 0 : 1),
      energyUsed: isNewHolder ? nonHolder : holder,
      logs: [
        {
          type: 'Transfer',
          contractAddress: id,
          senderAddress,
          recipientAddress,
          amountBaseUnits,
        },
      ],
      commit: () => {
        this.addBalance(senderAddress, -amountBaseUnits);
        this.addBalance(recipientAddress, amountBaseUnits);
      },
    };
  }
}
