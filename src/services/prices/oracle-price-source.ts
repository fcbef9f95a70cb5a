import {millisecondsInDay} from 'date-fns/constants';

import {ChainError} from '@app/core/chain/chain-error';
import {computeChange} from '@app/core/prices/fiat';
import {BUNDLED_RATE_TABLE, listFxRates} from '@app/core/prices/fx-rates';
import {type Round, isUsableRound} from '@app/core/prices/oracle-round';
import {CHART_DURATION_MS} from '@app/core/prices/price';

import {fetchRateTable} from './fetch-rate-table';
import {MulticallClient} from './multicall-client';
import {readChart} from './oracle-chart';
import type {OracleFeed} from './oracle-feed';
import {OracleReader, type Quote, getUsd} from './oracle-reader';
import type {PriceSource} from './price-source';
import type {ChainClient} from '../chain/chain-client';
import type {Clock} from '../device/clock';
import type {KeyValueStorage} from '../device/key-value-storage';
import {CacheStorage} from '../storage/cache-storage';

const MAX_CACHED_FEED_COUNT = 40;
const CHANGE_DECIMALS = 6;

export interface OraclePriceSourceOptions {
  /** Connected to mainnet. */
  chainClient: ChainClient;
  clock: Clock;
  storage: KeyValueStorage;
  fetch: typeof fetch;
  /** While it is `null`, `getFx` returns the bundled rates. */
  fiatRatesUrl: string | null;
}

/** A feed is left out when it has no usable round at `timeMs`. */
async function findStartRounds(
  reader: OracleReader,
  quotes: Iterable<Quote>,
  timeMs: number,
): Promise<Map<OracleFeed, Round>> {
  // Symbols can share a feed, which is searched once.
  const latestRounds = new Map(
    [...quotes].map(({feed, latestRound}) => [feed, latestRound]),
  );
  const searches = [...latestRounds].map(([feed, latestRound]) => ({
    feed,
    latestRound,
    phaseId: latestRound.phaseId,
    timeMs,
  }));
  try {
    const rounds = await reader.findRounds(searches);
    return new Map(
      searches.flatMap(({feed}, index) => {
        const round = rounds[index];
        return round && isUsableRound(round, timeMs) ? [[feed, round]] : [];
      }),
    );
  } catch (error) {
    // A current price is still worth returning without its change.
    if (error instanceof ChainError) {
      return new Map();
    }
    throw error;
  }
}

/** Reads the Chainlink and WINkLink feeds on TRON through the node. */
export function createOraclePriceSource(
  options: OraclePriceSourceOptions,
): PriceSource {
  const {chainClient, clock, storage, fiatRatesUrl} = options;
  const reader = new OracleReader(
    new MulticallClient(chainClient),
    new CacheStorage(storage, 'oracle', MAX_CACHED_FEED_COUNT),
  );

  return {
    async getPrices(symbols) {
      const {blockTimeMs, quotes} = await reader.readQuotes(
        symbols,
        clock.getWallTimeMs() - millisecondsInDay,
      );
      const startRounds = await findStartRounds(
        reader,
        quotes.values(),
        blockTimeMs - millisecondsInDay,
      );
      await Promise.all([...quotes.values()].map(({feed}) => feed.save()));

      return [...quotes].map(([symbol, quote]) => {
        const usd = getUsd(quote.latestRound, quote);
        const startRound = startRounds.get(quote.feed);
        const change =
          startRound && computeChange(getUsd(startRound, quote), usd);
        return {
          symbol,
          usd: usd.toFixed(),
          change24h:
            change?.percent.toDecimalPlaces(CHANGE_DECIMALS).toFixed() ?? null,
          updatedAt: clock.getWallTimeMs(),
        };
      });
    },

    async getChart(symbol, range) {
      const durationMs = CHART_DURATION_MS[range];
      const {blockTimeMs, quotes} = await reader.readQuotes(
        [symbol],
        clock.getWallTimeMs() - durationMs,
      );
      const quote = quotes.get(symbol);
      if (quote === undefined) {
        return [];
      }
      const startTimeMs = blockTimeMs - durationMs;
      const points = await readChart(reader, quote, startTimeMs, blockTimeMs);
      await quote.feed.save();
      return points;
    },

    async getFx() {
      return listFxRates(
        fiatRatesUrl === null
          ? BUNDLED_RATE_TABLE
          : await fetchRateTable(options.fetch, fiatRatesUrl),
      );
    },
  };
}
