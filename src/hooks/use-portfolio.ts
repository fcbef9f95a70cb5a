import type Decimal from 'decimal.js';
import {useMemo} from 'react';

import {getOwnedSun} from '@app/core/account';
import type {FiatChange} from '@app/core/fiat';
import {
  type Asset,
  type Holding,
  computeChange24h,
  computeTotal,
  createAsset,
  sortAssets,
} from '@app/core/portfolio';
import {TRX} from '@app/core/token';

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
  /** True when no visible asset has a balance. */
  isEmpty: boolean;
  /** Of the visible assets, in the user's currency. `null` when their prices are unknown. */
  total: Decimal | null;
  change24h: FiatChange | null;
}

export interface PortfolioQuery {
  /** `undefined` until the cache or the node has supplied both the account and its tokens. */
  data: Portfolio | undefined;
  fiat: Fiat;
  /** The time of the older of the two balance replies. */
  updatedTimeMs: number | undefined;
  /** A failed balance request. A failed price request is `fiat.error`. */
  error: Error | null;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

export function usePortfolio(
  address: string,
  options?: AccountQueryOptions,
): PortfolioQuery {
  const {network, tokens} = useStores();
  const {addedTokens} = tokens.getPreferences(network.chainClient.networkId);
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
  useTokenDiscovery(tokenHoldings?.unidentifiedTokenIds ?? [], {
    batchKey: `${address}/${balancesQuery.updatedTimeMs}`,
    isEnabled: !options?.isCacheOnly && !balancesQuery.isFetching,
  });

  const data = useMemo(() => {
    if (account === undefined || tokenHoldings === undefined) {
      return undefined;
    }
    const {holdings, unidentifiedTokenIds} = tokenHoldings;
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
      isEmpty: assets.every(({amountBaseUnits}) => amountBaseUnits === 0n),
      total: computeTotal(assets),
      change24h: computeChange24h(assets),
    };
  }, [account, tokenHoldings, classifyToken, fiat]);

  return {
    data,
    fiat,
    updatedTimeMs:
      accountQuery.updatedTimeMs &&
      balancesQuery.updatedTimeMs &&
      Math.min(accountQuery.updatedTimeMs, balancesQuery.updatedTimeMs),
    error: accountQuery.error ?? balancesQuery.error,
    isFetching: accountQuery.isFetching || balancesQuery.isFetching,
    refetch: () =>
      Promise.all([
        accountQuery.refetch(),
        balancesQuery.refetch(),
        fiat.refetch(),
      ]),
  };
}
