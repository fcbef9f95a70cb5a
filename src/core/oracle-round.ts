import {millisecondsInHour} from 'date-fns/constants';
import * as v from 'valibot';

import {WORD_HEX_LENGTH, decodeInt, decodeUint, encodeUintWord} from './abi';

/** The interface that Chainlink's and WINkLink's proxies share. */
export const FEED_SELECTORS = {
  decimals: '313ce567',
  description: '7284e416',
  getRoundData: '9a6fc8f5',
  latestRoundData: 'feaf968c',
} as const;

/** The 24-hour heartbeat of every feed, plus a margin. */
const MAX_ROUND_AGE_MS = 26 * millisecondsInHour;
const ROUND_WORD_COUNT = 5;
const INDEX_BIT_COUNT = 64;

/** A proxy starts a new phase when it changes its aggregator. `index` counts from 1 in each phase. */
export interface RoundId {
  phaseId: number;
  index: number;
}

/** A round that does not exist has `answer` 0 and `updatedTimeMs` 0. */
export const roundSchema = v.object({
  phaseId: v.number(),
  index: v.number(),
  answer: v.bigint(),
  updatedTimeMs: v.number(),
});
export type Round = v.InferOutput<typeof roundSchema>;

export function isValidRound(round: Round): boolean {
  return round.updatedTimeMs > 0 && round.answer > 0n;
}

/** Whether the round's answer can stand for the price at `timeMs`. */
export function isUsableRound(round: Round, timeMs: number): boolean {
  return (
    isValidRound(round) && timeMs - round.updatedTimeMs <= MAX_ROUND_AGE_MS
  );
}

export function encodeGetRoundDataCall({phaseId, index}: RoundId): string {
  const id = (BigInt(phaseId) << BigInt(INDEX_BIT_COUNT)) | BigInt(index);
  return FEED_SELECTORS.getRoundData + encodeUintWord(id);
}

/** Decodes `(roundId, answer, startedAt, updatedAt, answeredInRound)`. Returns `null` for shorter data. */
export function decodeRound(returnDataHex: string): Round | null {
  if (returnDataHex.length < ROUND_WORD_COUNT * WORD_HEX_LENGTH) {
    return null;
  }
  const id = decodeUint(returnDataHex, 0);
  return {
    phaseId: Number(id >> BigInt(INDEX_BIT_COUNT)),
    index: Number(BigInt.asUintN(INDEX_BIT_COUNT, id)),
    answer: decodeInt(returnDataHex, 1),
    updatedTimeMs: Number(decodeUint(returnDataHex, 3)) * 1000,
  };
}
