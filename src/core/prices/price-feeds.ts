import {MAINNET_ID, type NetworkId} from '@app/core/chain/network';
import type {Token} from '@app/core/tokens/token';
import {findVerifiedToken} from '@app/core/tokens/verified-tokens';
import feedList from '@assets/tokens/price-feeds.json';

/** The proxy contract of an oracle feed on mainnet. */
export interface PriceFeed {
  provider: string;
  /** Such as `TRX/USD`. */
  pair: string;
  address: string;
  decimals: number;
}

const FEEDS_BY_SYMBOL = new Map<string, readonly PriceFeed[]>(
  Object.entries(feedList.feedsBySymbol),
);

export const PRICED_SYMBOLS: readonly string[] = [...FEEDS_BY_SYMBOL.keys()];

/** In order of preference. `symbol` is that of a verified mainnet token. */
export function getPriceFeeds(symbol: string): readonly PriceFeed[] {
  return FEEDS_BY_SYMBOL.get(symbol) ?? [];
}

/** Returns the verified mainnet token with that id, if it has a feed. No other token is priced. */
export function findPricedToken(
  networkId: NetworkId,
  tokenId: string,
): Token | undefined {
  const token =
    networkId === MAINNET_ID
      ? findVerifiedToken(networkId, tokenId)
      : undefined;
  return token && FEEDS_BY_SYMBOL.has(token.symbol) ? token : undefined;
}
