import {decodeString, decodeUint} from '@app/core/abi';
import {BURN_ADDRESS} from '@app/core/address';
import {ChainError} from '@app/core/chain-error';
import type {Result} from '@app/core/result';
import type {Token} from '@app/core/token';
import {sanitizeToken} from '@app/core/token-text';
import {TRC20_SELECTORS} from '@app/core/trc20';

import type {ChainClient} from './chain-client';

/** A uint256 has 78 digits. */
const MAX_DECIMALS = 77n;

export type TokenContractError = 'notContract' | 'notToken';

/** Rejects when the node could not run the call, which says nothing about the contract. */
async function callGetter(
  chainClient: ChainClient,
  contractAddress: string,
  selector: string,
): Promise<Result<string, TokenContractError>> {
  const result = await chainClient.callContract({
    ownerAddress: BURN_ADDRESS,
    contractAddress,
    dataHex: selector,
  });
  switch (result.status) {
    case 'succeeded':
      return {ok: true, value: result.returnDataHex};
    case 'reverted':
      return {ok: false, error: 'notToken'};
    case 'contractMissing':
      return {ok: false, error: 'notContract'};
    case 'aborted':
      throw new ChainError(
        'nodeError',
        `call ${selector} to ${contractAddress} was aborted: ${result.message}`,
      );
  }
}

/** Reads a token's symbol, name and decimals from its contract. */
export async function readTokenContract(
  chainClient: ChainClient,
  contractAddress: string,
): Promise<Result<Token, TokenContractError>> {
  const [decimalsData, symbolData, nameData] = await Promise.all([
    callGetter(chainClient, contractAddress, TRC20_SELECTORS.decimals),
    callGetter(chainClient, contractAddress, TRC20_SELECTORS.symbol),
    callGetter(chainClient, contractAddress, TRC20_SELECTORS.name),
  ]);
  if (!decimalsData.ok) {
    return decimalsData;
  }
  if (!symbolData.ok) {
    return symbolData;
  }
  try {
    const decimals = decodeUint(decimalsData.value);
    const token = sanitizeToken({
      id: contractAddress,
      symbol: decodeString(symbolData.value),
      name: nameData.ok ? decodeString(nameData.value) : '',
      decimals: Number(decimals),
    });
    return decimals <= MAX_DECIMALS
      ? {ok: true, value: token}
      : {ok: false, error: 'notToken'};
  } catch {
    return {ok: false, error: 'notToken'};
  }
}

export async function readTotalSupply(
  chainClient: ChainClient,
  contractAddress: string,
): Promise<bigint> {
  const data = await callGetter(
    chainClient,
    contractAddress,
    TRC20_SELECTORS.totalSupply,
  );
  if (!data.ok) {
    throw new ChainError(
      'invalidReply',
      `totalSupply of ${contractAddress} failed with ${data.error}`,
    );
  }
  return decodeUint(data.value);
}
