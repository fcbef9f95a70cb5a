import {BURN_ADDRESS} from '@app/core/address';
import {WORD_HEX_LENGTH, decodeString, decodeUint} from '@app/core/chain/abi';
import {ChainError} from '@app/core/chain/chain-error';
import {
  TRC20_SELECTORS,
  encodeBalanceOfCall,
  encodeIsBlackListedCall,
} from '@app/core/chain/trc20';
import type {BlacklistStatus} from '@app/core/recipients/recipient-check';
import type {Result} from '@app/core/result';
import {MAX_TOKEN_DECIMALS, type Token} from '@app/core/tokens/token';
import {sanitizeToken} from '@app/core/tokens/token-text';
import type {IntentOf} from '@app/core/transaction/intent';

import type {ChainClient, RequestOptions} from './chain-client';

export type TokenContractError = 'notContract' | 'notToken';

/** Rejects when the node could not run the call, which says nothing about the contract. */
async function callGetter(
  chainClient: ChainClient,
  contractAddress: string,
  dataHex: string,
  options?: RequestOptions,
): Promise<Result<string, TokenContractError>> {
  const result = await chainClient.callContract(
    {ownerAddress: BURN_ADDRESS, contractAddress, dataHex},
    options,
  );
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
        `call ${dataHex} to ${contractAddress} was aborted: ${result.message}`,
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
    return decimals <= MAX_TOKEN_DECIMALS
      ? {ok: true, value: token}
      : {ok: false, error: 'notToken'};
  } catch {
    return {ok: false, error: 'notToken'};
  }
}

/** Rejects unless the call returns a word, so that a failure is never read as 0 or false. */
async function readUint(
  chainClient: ChainClient,
  contractAddress: string,
  dataHex: string,
  options?: RequestOptions,
): Promise<bigint> {
  const data = await callGetter(chainClient, contractAddress, dataHex, options);
  if (!data.ok || data.value.length < WORD_HEX_LENGTH) {
    const reason = data.ok ? 'less than a word of data' : data.error;
    throw new ChainError(
      'invalidReply',
      `call ${dataHex} to ${contractAddress} failed with ${reason}`,
    );
  }
  return decodeUint(data.value);
}

export function readTotalSupply(
  chainClient: ChainClient,
  contractAddress: string,
): Promise<bigint> {
  return readUint(chainClient, contractAddress, TRC20_SELECTORS.totalSupply);
}

export function readTokenBalance(
  chainClient: ChainClient,
  contractAddress: string,
  address: string,
): Promise<bigint> {
  return readUint(chainClient, contractAddress, encodeBalanceOfCall(address));
}

/** USDT only. */
export async function readIsBlacklisted(
  chainClient: ChainClient,
  contractAddress: string,
  address: string,
  options?: RequestOptions,
): Promise<boolean> {
  const dataHex = encodeIsBlackListedCall(address);
  return (
    (await readUint(chainClient, contractAddress, dataHex, options)) !== 0n
  );
}

/** USDT only. A dry run misses a listed recipient, who receives the tokens and cannot move them. */
export async function readBlacklistStatus(
  chainClient: ChainClient,
  {contractAddress, ownerAddress, recipientAddress}: IntentOf<'tokenTransfer'>,
): Promise<BlacklistStatus> {
  const [isSenderListed, isRecipientListed] = await Promise.all([
    readIsBlacklisted(chainClient, contractAddress, ownerAddress),
    readIsBlacklisted(chainClient, contractAddress, recipientAddress),
  ]);
  if (isSenderListed) {
    return 'senderListed';
  }
  return isRecipientListed ? 'recipientListed' : 'notListed';
}
