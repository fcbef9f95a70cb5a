import {millisecondsInHour} from 'date-fns/constants';
import Decimal from 'decimal.js';
import {useMemo} from 'react';
import * as v from 'valibot';

import {MAINNET_ID} from '@app/core/chain/network';
import {computeFiatValue, convertUsd, formatFiat} from '@app/core/prices/fiat';
import {BUNDLED_RATE_TABLE, getFxRate} from '@app/core/prices/fx-rates';
import {
  type FiatCurrency,
  type Price,
  fxRateSchema,
  priceSchema,
} from '@app/core/prices/price';
import {PRICED_SYMBOLS, findPricedToken} from '@app/core/prices/price-feeds';
import type {TokenPrice} from '@app/core/tokens/portfolio';

import {useCachedQuery} from './use-cached-query';
import {usePriceSource} from './use-price-source';
import {useStores} from './use-stores';

const PRICE_INTERVAL_MS = 60_000;
/** Exchange rates are published once a day. */
const FX_INTERVAL_MS = millisecondsInHour;

const pricesSchema = v.array(priceSchema);
const fxRatesSchema = v.array(fxRateSchema);

/** Values are in the user's currency, and `null` for a token with no price. */
export interface Fiat {
  currency: FiatCurrency;
  perUsd: string;
  /** The ISO date of the exchange rate, shown beside converted totals. `null` for USD. */
  rateDate: string | null;
  getPrice: (tokenId: string) => TokenPrice | null;
  getValue: (tokenId: string, amountBaseUnits: bigint) => Decimal | null;
  /** `getValue` as text: `$4,250.00`. */
  formatValue: (tokenId: string, amountBaseUnits: bigint) => string | null;
  /** The time of the last successful request. A price that it left out is older. */
  updatedTimeMs: number | undefined;
  /** True until the cache or the first request has answered. */
  isLoading: boolean;
  /** The failure of the last price request. The earlier prices stay. */
  error: Error | null;
  refetch: () => Promise<unknown>;
}

function keepMissingPrices(previous: Price[], current: Price[]): Price[] {
  const missingPrices = previous.filter(
    ({symbol}) => !current.some(price => price.symbol === symbol),
  );
  return [...current, ...missingPrices];
}

/**
 * Prices and the exchange rate. Call it once in a screen, not in each row. The
 * result keeps its identity until a value changes.
 */
export function useFiat(options?: {isCacheOnly?: boolean}): Fiat {
  const {network, settings} = useStores();
  const priceSource = usePriceSource();
  const {networkId} = network;
  const {currency} = settings.values;
  const isMainnet = networkId === MAINNET_ID;
  const isCacheOnly = !isMainnet || options?.isCacheOnly;

  const {
    data: prices,
    updatedTimeMs,
    error,
    refetch,
  } = useCachedQuery({
    key: ['prices'],
    schema: pricesSchema,
    fetchData: async () =>
      isMainnet ? priceSource.getPrices(PRICED_SYMBOLS) : [],
    mergeData: keepMissingPrices,
    staleTimeMs: PRICE_INTERVAL_MS,
    refetchIntervalMs: PRICE_INTERVAL_MS,
    isCacheOnly,
  });

  const {data: fxRates} = useCachedQuery({
    key: ['fxRates'],
    schema: fxRatesSchema,
    fetchData: () => priceSource.getFx(),
    staleTimeMs: FX_INTERVAL_MS,
    refetchIntervalMs: FX_INTERVAL_MS,
    isCacheOnly: isCacheOnly || currency === 'USD',
  });
  const {perUsd, date} =
    fxRates?.find(rate => rate.currency === currency) ??
    getFxRate(BUNDLED_RATE_TABLE, currency);

  return useMemo(() => {
    const getPrice = (tokenId: string) => {
      const token = findPricedToken(networkId, tokenId);
      const price = prices?.find(({symbol}) => symbol === token?.symbol);
      if (price === undefined) {
        return null;
      }
      return {
        value: convertUsd(price.usd, perUsd),
        change24hPercent:
          price.change24h === null ? null : new Decimal(price.change24h),
        updatedTimeMs: price.updatedAt,
      };
    };
    const getValue = (tokenId: string, amountBaseUnits: bigint) => {
      const token = findPricedToken(networkId, tokenId);
      const price = getPrice(tokenId);
      return token && price
        ? computeFiatValue(amountBaseUnits, token.decimals, price.value)
        : null;
    };
    return {
      currency,
      perUsd,
      rateDate: currency === 'USD' ? null : date,
      getPrice,
      getValue,
      formatValue: (tokenId, amountBaseUnits) => {
        const value = getValue(tokenId, amountBaseUnits);
        return value && formatFiat(value, currency);
      },
      updatedTimeMs,
      isLoading: isMainnet && prices === undefined && error === null,
      error,
      refetch,
    };
  }, [
    networkId,
    isMainnet,
    currency,
    perUsd,
    date,
    prices,
    updatedTimeMs,
    error,
    refetch,
  ]);
}
