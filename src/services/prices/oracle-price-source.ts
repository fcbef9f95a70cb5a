import {millisecondsInDay} from 'date-fns/constants';
import Decimal from 'decimal.js';

import {ChainError} from '@app/core/chain/chain-error';
import {computeChange} from '@app/core/prices/fiat';
import {BUNDLED_RATE_TABLE, listFxRates} from '@app/core/prices/fx-rates';
import {
  type Round,
  isUsableRound,
  isValidRound,
} from '@app/core/prices/oracle-round';
import {CHART_DURATION_MS, type ChartPoint} from '@app/core/prices/price';
import {type RoundRange, sampleRoundIds} from '@app/core/prices/round-search';

import {fetchRateTable} from './fetch-rate-table';
import {MulticallClient} from './multicall-client';
import type {OracleFeed} from './oracle-feed';
import {OracleReader, type Quote} from './oracle-reader';
import type {PriceSource} from './price-source';
import type {ChainClient} from '../chain/chain-client';
import type {Clock} from '../device/clock';
import type {KeyValueStorage} from '../device/key-value-storage';
import {CacheStorage} from '../storage/cache-storage';

const MAX_CACHED_FEED_COUNT = 40;
const MAX_SAMPLE_COUNT = 100;
/** Each sample of a direct feed is a request. */
const MAX_DIRECT_SAMPLE_COUNT = 16;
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

function getUsd(round: Round, {decimals}: Quote): Decimal {
  return new Decimal(`${round.answer}e-${decimals}`);
}

/** A feed is left out when it has no usable round at `timeMs`. */
async function findStartRounds(
  reader: OracleReader,
  quotes: Iterable<Quote>,
  timeMs: number,
): Promise<Map<OracleFeed, Round>> {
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

/** The rounds from `startRound`, or from the feed's first, to the latest. */
async function findRoundRanges(
  reader: OracleReader,
  {feed, latestRound}: Quote,
  startRound: Round | null,
): Promise<RoundRange[]> {
  const ranges: RoundRange[] = [];
  let lastRound: Round | null | undefined = latestRound;
  while (lastRound) {
    const {phaseId, index: lastIndex}: Round = lastRound;
    if (startRound && phaseId <= startRound.phaseId) {
      return [{phaseId, firstIndex: startRound.index, lastIndex}, ...ranges];
    }
    ranges.unshift({phaseId, firstIndex: 1, lastIndex});
    [lastRound] = await reader.findRounds([
      {
        feed,
        latestRound,
        phaseId: phaseId - 1,
        timeMs: latestRound.updatedTimeMs,
      },
    ]);
  }
  return ranges;
}

async function readChart(
  reader: OracleReader,
  quote: Quote,
  startTimeMs: number,
  endTimeMs: number,
): Promise<ChartPoint[]> {
  const {feed, latestRound} = quote;
  const [startRound = null] = await reader.findRounds([
    {feed, latestRound, phaseId: latestRound.phaseId, timeMs: startTimeMs},
  ]);
  const roundIds = sampleRoundIds(
    await findRoundRanges(reader, quote, startRound),
    feed.access === 'batch' ? MAX_SAMPLE_COUNT : MAX_DIRECT_SAMPLE_COUNT,
  );
  await reader.fetchRounds([{feed, roundIds}]);

  const createPoint = (round: Round, timeMs = round.updatedTimeMs) => ({
    timeMs,
    usd: getUsd(round, quote).toFixed(),
  });
  const samplePoints = roundIds
    .flatMap(roundId => feed.findRound(roundId) ?? [])
    .filter(isValidRound)
    .map(round => createPoint(round))
    .filter(({timeMs}) => timeMs > startTimeMs && timeMs < endTimeMs)
    .sort((first, second) => first.timeMs - second.timeMs);
  // An answer applies until the next round, so the outer rounds extend to the range's bounds.
  return [
    ...(startRound && isUsableRound(startRound, startTimeMs)
      ? [createPoint(startRound, startTimeMs)]
      : []),
    ...samplePoints,
    createPoint(latestRound, endTimeMs),
  ];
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
