import {MAINNET_ID, NILE_ID, type NetworkId} from '@app/core/chain/network';
import tokenLists from '@assets/tokens/verified-tokens.json';

import {TRX, type Token} from './token';

function createTokenList(entries: readonly Token[]): readonly Token[] {
  return [
    TRX,
    ...entries.map(({id, symbol, name, decimals}) => ({
      id,
      symbol,
      name,
      decimals,
    })),
  ];
}

const TOKENS_BY_NETWORK = new Map([
  [MAINNET_ID, createTokenList(tokenLists.mainnet)],
  [NILE_ID, createTokenList(tokenLists.nile)],
]);
const DEFAULT_TOKENS = createTokenList([]);

/** TRX, then the network's bundled TRC20 tokens. Symbols are unique within a network. */
export function getVerifiedTokens(networkId: NetworkId): readonly Token[] {
  return TOKENS_BY_NETWORK.get(networkId) ?? DEFAULT_TOKENS;
}

export function findVerifiedToken(
  networkId: NetworkId,
  tokenId: string,
): Token | undefined {
  return getVerifiedTokens(networkId).find(token => token.id === tokenId);
}

/** Returns `undefined` on a network with no known USDT contract. */
export function findUsdt(networkId: NetworkId): Token | undefined {
  return getVerifiedTokens(networkId).find(token => token.symbol === 'USDT');
}

export function isVerifiedOnAnyNetwork(tokenId: string): boolean {
  return [...TOKENS_BY_NETWORK.keys()].some(networkId =>
    findVerifiedToken(networkId, tokenId),
  );
}
