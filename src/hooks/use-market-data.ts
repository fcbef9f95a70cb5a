import {millisecondsInMinute} from 'date-fns/constants';
import * as v from 'valibot';

import {type ChartRange, chartPointSchema} from '@app/core/prices/price';
import {TRX} from '@app/core/tokens/token';
import {readTotalSupply} from '@app/services/chain/token-contract';

import {useCachedQuery} from './use-cached-query';
import {useIsScreenActive} from './use-is-screen-active';
import {usePriceSource} from './use-price-source';

const REFRESH_INTERVAL_MS = 5 * millisecondsInMinute;

/** The node has no call for it. 94.81 billion TRX on 2026-05-27, which changes about 0.1% a quarter. */
const ESTIMATED_TRX_SUPPLY_SUN = 94_810_000_000_000_000n;

const chartSchema = v.array(chartPointSchema);
const supplySchema = v.bigint();

/** `symbol` is that of a priced token. */
export function usePriceChart(symbol: string, range: ChartRange) {
  const priceSource = usePriceSource();
  return useCachedQuery({
    key: ['chart', symbol, range],
    schema: chartSchema,
    fetchData: () => priceSource.getChart(symbol, range),
    staleTimeMs: REFRESH_INTERVAL_MS,
    refetchIntervalMs: REFRESH_INTERVAL_MS,
    isCacheOnly: !useIsScreenActive(),
  });
}

/** In base units. A TRC20 supply counts only the tokens on TRON, treasury holdings included. */
export function useTokenSupply(tokenId: string) {
  return useCachedQuery({
    key: ['supply', tokenId],
    schema: supplySchema,
    fetchData: async chainClient =>
      tokenId === TRX.id
        ? ESTIMATED_TRX_SUPPLY_SUN
        : readTotalSupply(chainClient, tokenId),
    staleTimeMs: REFRESH_INTERVAL_MS,
    refetchIntervalMs: REFRESH_INTERVAL_MS,
    isCacheOnly: !useIsScreenActive(),
  });
}
