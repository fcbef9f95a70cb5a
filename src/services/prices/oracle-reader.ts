import Decimal from 'decimal.js';

import {ChainError} from '@app/core/chain/chain-error';
import {
  type Round,
  type RoundId,
  isUsableRound,
} from '@app/core/prices/oracle-round';
import {getPriceFeeds} from '@app/core/prices/price-feeds';
import {
  type SearchTarget,
  listSuccessorIds,
  planSearchStep,
} from '@app/core/prices/round-search';

import {
  BLOCK_TIME_CALL,
  MAX_BATCH_SIZE,
  type MulticallClient,
  type SubcallResults,
  readBlockTimeMs,
} from './multicall-client';
import {OracleFeed} from './oracle-feed';
import type {CacheStorage} from '../storage/cache-storage';

const PREFETCH_ROUND_COUNT = 2;
const MAX_SEARCH_STEP_COUNT = 64;

/** The current answer of a symbol's first usable feed. */
export interface Quote {
  feed: OracleFeed;
  latestRound: Round;
  decimals: number;
}

export interface RoundSearch extends SearchTarget {
  feed: OracleFeed;
  latestRound: Round;
}

export function getUsd(round: Round, {decimals}: Quote): Decimal {
  return new Decimal(`${round.answer}e-${decimals}`);
}

/** Reads current and past rounds, sharing requests between feeds. */
export class OracleReader {
  private readonly feedsByAddress = new Map<string, Promise<OracleFeed>>();

  constructor(
    private readonly multicall: MulticallClient,
    private readonly cache: CacheStorage,
  ) {}

  /**
   * The same batch reads the rounds that follow `prefetchTimeMs`, so that a
   * search for about that time needs no request of its own.
   */
  async readQuotes(symbols: readonly string[], prefetchTimeMs: number) {
    const feedLists = await Promise.all(
      symbols.map(symbol => this.loadFeeds(symbol)),
    );
    const feeds = [...new Set(feedLists.flat())];
    const prefetches = feeds
      .filter(feed => feed.access === 'batch')
      .map(feed => ({
        feed,
        calls: feed.createRoundCalls(
          listSuccessorIds(feed.rounds, prefetchTimeMs, PREFETCH_ROUND_COUNT),
        ),
      }));
    const results = await this.multicall.callInBatches([
      BLOCK_TIME_CALL,
      ...feeds.flatMap(feed => feed.createLatestCalls()),
      ...prefetches.flatMap(({calls}) => calls),
    ]);
    for (const {feed, calls} of prefetches) {
      if (!feed.isAccessRefused(results)) {
        feed.addRoundResults(calls, results);
      }
    }

    const blockTimeMs = readBlockTimeMs(results);
    const quotes = new Map<string, Quote>();
    for (const [index, symbol] of symbols.entries()) {
      for (const feed of feedLists[index] ?? []) {
        const latestRound = await this.readLatestRound(feed, results);
        const {decimals} = feed;
        if (
          latestRound &&
          decimals !== null &&
          isUsableRound(latestRound, blockTimeMs)
        ) {
          feed.addRound(latestRound);
          quotes.set(symbol, {feed, latestRound, decimals});
          break;
        }
      }
    }
    return {blockTimeMs, quotes};
  }

  /** For each search, resolves the last round at or before its time, or `null` if there is none. */
  async findRounds(
    searches: readonly RoundSearch[],
  ): Promise<(Round | null)[]> {
    let openCount = searches.length;
    for (let stepCount = 0; stepCount < MAX_SEARCH_STEP_COUNT; stepCount++) {
      const batchShare = Math.max(Math.floor(MAX_BATCH_SIZE / openCount), 1);
      const steps = searches.map(({feed, latestRound, ...target}) => {
        // A search past the latest round would cache future rounds as missing.
        if (
          latestRound.phaseId === target.phaseId &&
          latestRound.updatedTimeMs <= target.timeMs
        ) {
          return {feed, round: latestRound, probeIds: []};
        }
        // Each probe of a direct feed is a request, so a binary search is the cheapest.
        const probeCount = feed.access === 'batch' ? batchShare : 1;
        return {feed, ...planSearchStep(feed.rounds, target, probeCount)};
      });
      const openSteps = steps.filter(({probeIds}) => probeIds.length > 0);
      if (openSteps.length === 0) {
        return steps.map(({round}) => round);
      }
      await this.fetchRounds(
        openSteps.map(({feed, probeIds}) => ({feed, roundIds: probeIds})),
      );
      openCount = openSteps.length;
    }
    throw new ChainError(
      'invalidReply',
      `round search did not end in ${MAX_SEARCH_STEP_COUNT} steps`,
    );
  }

  /** Adds the rounds to their feeds. */
  async fetchRounds(
    requests: readonly {feed: OracleFeed; roundIds: readonly RoundId[]}[],
  ): Promise<void> {
    const feedCalls = requests.map(({feed, roundIds}) => ({
      feed,
      calls: feed.createRoundCalls(roundIds),
      isBatched: feed.access === 'batch',
    }));
    const batchResults = await this.multicall.callInBatches(
      feedCalls.flatMap(({calls, isBatched}) => (isBatched ? calls : [])),
    );
    for (const {feed, calls, isBatched} of feedCalls) {
      feed.addRoundResults(
        calls,
        isBatched ? batchResults : await this.multicall.callDirectly(calls),
      );
    }
  }

  /** A direct call's results replace the refusal in `results`, for symbols that share the feed. */
  private async readLatestRound(
    feed: OracleFeed,
    results: SubcallResults,
  ): Promise<Round | null> {
    if (feed.isAccessRefused(results) && feed.access !== 'retired') {
      const directResults = await this.multicall.callDirectly(
        feed.createLatestCalls(),
      );
      directResults.forEach((result, call) => results.set(call, result));
      feed.access = feed.isAccessRefused(results) ? 'retired' : 'direct';
    }
    return feed.readLatestRound(results);
  }

  private loadFeeds(symbol: string): Promise<OracleFeed[]> {
    return Promise.all(
      getPriceFeeds(symbol).map(({address}) => {
        const feed =
          this.feedsByAddress.get(address) ??
          OracleFeed.load(address, this.cache);
        this.feedsByAddress.set(address, feed);
        return feed;
      }),
    );
  }
}
