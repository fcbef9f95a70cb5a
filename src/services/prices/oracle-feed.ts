import * as v from 'valibot';

import {
  WORD_HEX_LENGTH,
  decodeRevertReason,
  decodeUint,
} from '@app/core/chain/abi';
import type {Subcall} from '@app/core/chain/multicall';
import {
  FEED_SELECTORS,
  type Round,
  type RoundId,
  decodeRound,
  encodeGetRoundDataCall,
  isValidRound,
  roundSchema,
} from '@app/core/prices/oracle-round';

import {type SubcallResults, getReturnData} from './multicall-client';
import type {CacheStorage} from '../storage/cache-storage';

/** Enough for the four charts and their searches. */
const MAX_ROUND_COUNT = 1000;
/** Twice the most that a bundled feed has. */
const MAX_DECIMALS = 36n;

const entrySchema = v.object({
  decimals: v.nullable(v.number()),
  rounds: v.array(roundSchema),
});

export interface RoundCall extends Subcall {
  roundId: RoundId;
}

function getRoundKey({phaseId, index}: RoundId): string {
  return `${phaseId}/${index}`;
}

/** The calls of one proxy, and what they returned. Rounds never change, so they are cached. */
export class OracleFeed {
  /** `direct` refuses Multicall3 as a caller, and `retired` refuses every caller. */
  access: 'batch' | 'direct' | 'retired' = 'batch';
  decimals: number | null = null;
  readonly latestRoundCall: Subcall;
  private readonly decimalsCall: Subcall;
  /** Least recently added first. */
  private readonly roundsByKey = new Map<string, Round>();
  private hasUnsavedRounds = false;

  private constructor(
    private readonly address: string,
    private readonly cache: CacheStorage,
  ) {
    this.latestRoundCall = this.createCall(FEED_SELECTORS.latestRoundData);
    this.decimalsCall = this.createCall(FEED_SELECTORS.decimals);
  }

  static async load(address: string, cache: CacheStorage): Promise<OracleFeed> {
    const feed = new OracleFeed(address, cache);
    const entry = await cache.readEntry(address, entrySchema);
    feed.decimals = entry?.decimals ?? null;
    for (const round of entry?.rounds ?? []) {
      feed.roundsByKey.set(getRoundKey(round), round);
    }
    return feed;
  }

  get rounds(): Round[] {
    return [...this.roundsByKey.values()];
  }

  findRound(roundId: RoundId): Round | undefined {
    return this.roundsByKey.get(getRoundKey(roundId));
  }

  /** The calls that `readLatestRound` needs. */
  createLatestCalls(): Subcall[] {
    return this.decimals === null
      ? [this.latestRoundCall, this.decimalsCall]
      : [this.latestRoundCall];
  }

  createRoundCalls(roundIds: readonly RoundId[]): RoundCall[] {
    return roundIds
      .filter(roundId => this.findRound(roundId) === undefined)
      .map(roundId => ({
        ...this.createCall(encodeGetRoundDataCall(roundId)),
        roundId,
      }));
  }

  isAccessRefused(results: SubcallResults): boolean {
    const result = results.get(this.latestRoundCall);
    return decodeRevertReason(result?.returnDataHex ?? '') === 'No access';
  }

  readLatestRound(results: SubcallResults): Round | null {
    const decimalsHex = getReturnData(results, this.decimalsCall);
    if (
      decimalsHex.length === WORD_HEX_LENGTH &&
      decodeUint(decimalsHex) <= MAX_DECIMALS
    ) {
      this.decimals = Number(decodeUint(decimalsHex));
    }
    return decodeRound(getReturnData(results, this.latestRoundCall));
  }

  /** A call that reverted is recorded as a missing round. */
  addRoundResults(calls: readonly RoundCall[], results: SubcallResults): void {
    for (const call of calls) {
      const round = decodeRound(getReturnData(results, call));
      this.addRound({answer: 0n, updatedTimeMs: 0, ...round, ...call.roundId});
    }
  }

  addRound(round: Round): void {
    const key = getRoundKey(round);
    this.hasUnsavedRounds ||= !this.roundsByKey.has(key);
    this.roundsByKey.delete(key);
    this.roundsByKey.set(key, round);
    for (const oldestKey of this.roundsByKey.keys()) {
      if (this.roundsByKey.size <= MAX_ROUND_COUNT) {
        break;
      }
      this.roundsByKey.delete(oldestKey);
    }
  }

  /** Leaves out missing rounds, because a revert may have been transient. */
  async save(): Promise<void> {
    if (this.hasUnsavedRounds) {
      this.hasUnsavedRounds = false;
      await this.cache.writeEntry(this.address, {
        decimals: this.decimals,
        rounds: this.rounds.filter(isValidRound),
      });
    }
  }

  private createCall(dataHex: string): Subcall {
    return {contractAddress: this.address, dataHex};
  }
}
