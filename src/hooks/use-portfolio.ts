import type Decimal from 'decimal.js';
import {useMemo} from 'react';

import {getOwnedSun} from '@app/core/chain/account';
import {ChainError} from '@app/core/chain/chain-error';
import type {FiatChange} from '@app/core/prices/fiat';
import {
  type Asset,
  type Holding,
  computeChange24h,
  computeTotal,
  createAsset,
  sortAssets,
} from '@app/core/tokens/portfolio';
import {TRX} from '@app/core/tokens/token';

import {
  type AccountQueryOptions,
  useAccount,
  useTokenBalances,
} from './use-account';
import {type Fiat, useFiat} from './use-fiat';
import {useStores} from './use-stores';
import {useTokenClassifier} from './use-token';
import {useTokenDiscovery} from './use-token-discovery';

export interface Portfolio {
  /** The visible assets by value: TRX, held tokens and added tokens. */
  assets: Asset[];
  /** Spam, and tokens that the user hid. */
  hiddenAssets: Asset[];
  /** Held contracts whose metadata is not known. They are hidden too. */
  unidentifiedTokenIds: string[];
  hiddenCount: number;
  /** Some of `unidentifiedTokenIds` are not looked up yet, so they may not be spam. */
  hasUncheckedTokens: boolean;
  /** False when the index has only failed. `assets` then has only TRX, and there is no total. */
  areTokensKnown: boolean;
  /** True when no visible asset has a balance. */
  isEmpty: boolean;
  /** Of the visible assets, in the user's currency. `null` when their prices are unknown. */
  total: Decimal | null;
  change24h: FiatChange | null;
}

export interface PortfolioQuery {
  /** `undefined` until the cache or the node has supplied the account, and its tokens have loaded or failed. */
  data: Portfolio | undefined;
  fiat: Fiat;
  /** The time of the older of the two balance replies. */
  updatedTimeMs: number | undefined;
  /** A failed balance request. A failed price request is `fiat.error`. */
  error: Error | null;
  /** A failure of the node, which disables sending. A failure of the index alone does not. */
  nodeError: Error | null;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

/** The TRX balance does not depend on the index. */
export function getBalanceError(
  {error, nodeError}: PortfolioQuery,
  tokenId: string,
): Error | null {
  return tokenId === TRX.id ? nodeError : error;
}

const NO_TOKEN_HOLDINGS = {holdings: [], unidentifiedTokenIds: []};

export function usePortfolio(
  address: string,
  options?: AccountQueryOptions,
): PortfolioQuery {
  const {network, tokens} = useStores();
  const {addedTokens} = tokens.getPreferences(network.networkId);
  const {classifyToken, findToken} = useTokenClassifier();
  const fiat = useFiat(options);
  const accountQuery = useAccount(address, options);
  const balancesQuery = useTokenBalances(address, options);
  const account = accountQuery.data;
  const balances = balancesQuery.data;

  // Separate from pricing, so that a price update does not classify every token again.
  const tokenHoldings = useMemo(() => {
    if (balances === undefined) {
      return undefined;
    }
    const amounts = new Map(addedTokens.map(({id}) => [id, 0n]));
    for (const {contractAddress, amountBaseUnits} of balances) {
      if (amountBaseUnits > 0n) {
        amounts.set(contractAddress, amountBaseUnits);
      }
    }
    const holdings: Holding[] = [];
    const unidentifiedTokenIds: string[] = [];
    for (const [tokenId, amountBaseUnits] of amounts) {
      const token = findToken(tokenId);
      if (token) {
        const availableBaseUnits = amountBaseUnits;
        holdings.push({token, amountBaseUnits, availableBaseUnits});
      } else {
        unidentifiedTokenIds.push(tokenId);
      }
    }
    return {holdings, unidentifiedTokenIds};
  }, [balances, addedTokens, findToken]);

  // One batch for each refresh keeps an address with thousands of spam tokens within the request budget.
  const {pendingCount} = useTokenDiscovery(
    tokenHoldings?.unidentifiedTokenIds ?? [],
    {
      batchKey: `${address}/${balancesQuery.updatedTimeMs}`,
      isEnabled: !options?.isCacheOnly && !balancesQuery.isFetching,
    },
  );

  const hasUncheckedTokens = pendingCount > 0;
  const areTokensKnown = tokenHoldings !== undefined;
  const areTokensLoading = !areTokensKnown && !balancesQuery.hasFailedOnce;

  const data = useMemo(() => {
    if (account === undefined || areTokensLoading) {
      return undefined;
    }
    const {holdings, unidentifiedTokenIds} = tokenHoldings ?? NO_TOKEN_HOLDINGS;
    const trxHolding = {
      token: classifyToken(TRX),
      amountBaseUnits: account ? getOwnedSun(account) : 0n,
      availableBaseUnits: account?.balanceSun ?? 0n,
    };
    const allAssets = sortAssets(
      [trxHolding, ...holdings].map(holding =>
        createAsset(holding, fiat.getPrice(holding.token.id)),
      ),
    );
    const assets = allAssets.filter(({token}) => !token.isHidden);
    const hiddenAssets = allAssets.filter(({token}) => token.isHidden);
    return {
      assets,
      hiddenAssets,
      unidentifiedTokenIds,
      hiddenCount: hiddenAssets.length + unidentifiedTokenIds.length,
      hasUncheckedTokens,
      areTokensKnown,
      isEmpty:
        areTokensKnown &&
        assets.every(({amountBaseUnits}) => amountBaseUnits === 0n),
      total: areTokensKnown ? computeTotal(assets) : null,
      change24h: computeChange24h(assets),
    };
  }, [
    account,
    tokenHoldings,
    areTokensKnown,
    areTokensLoading,
    hasUncheckedTokens,
    classifyToken,
    fiat,
  ]);

  // The price request can show the lag between two account requests.
  const lagError =
    fiat.error instanceof ChainError && fiat.error.code === 'nodeBehind'
      ? fiat.error
      : null;
  const nodeError = accountQuery.error ?? lagError;

  return {
    data,
    fiat,
    updatedTimeMs:
      data &&
      accountQuery.updatedTimeMs &&
      Math.min(
        accountQuery.updatedTimeMs,
        balancesQuery.updatedTimeMs ?? Infinity,
      ),
    error: nodeError ?? balancesQuery.error,
    nodeError,
    get isFetching() {
      return accountQuery.isFetching || balancesQuery.isFetching;
    },
    refetch: () =>
      Promise.all([
        accountQuery.refetch(),
        balancesQuery.refetch(),
        fiat.refetch(),
      ]),
  };
}
