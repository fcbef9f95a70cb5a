import {millisecondsInHour} from 'date-fns/constants';
import * as v from 'valibot';

import {
  WORD_HEX_LENGTH,
  decodeInt,
  decodeUint,
  encodeUintWord,
} from '@app/core/chain/abi';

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
/** The id is a uint80. */
const MAX_PHASE_ID = 2 ** 16 - 1;
/** Aggregators store the index, and the time in seconds, as a uint32. */
const MAX_UINT32 = 2 ** 32 - 1;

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

/** Whether the round's answer is usable as the price at `timeMs`. */
export function isUsableRound(round: Round, timeMs: number): boolean {
  return (
    isValidRound(round) &&
    Math.abs(timeMs - round.updatedTimeMs) <= MAX_ROUND_AGE_MS
  );
}

export function encodeGetRoundDataCall({phaseId, index}: RoundId): string {
  const id = (BigInt(phaseId) << BigInt(INDEX_BIT_COUNT)) | BigInt(index);
  return FEED_SELECTORS.getRoundData + encodeUintWord(id);
}

/** Decodes `(roundId, answer, startedAt, updatedAt, answeredInRound)`. Returns `null` for shorter data, or an id or time out of range. */
export function decodeRound(returnDataHex: string): Round | null {
  if (returnDataHex.length < ROUND_WORD_COUNT * WORD_HEX_LENGTH) {
    return null;
  }
  const id = decodeUint(returnDataHex, 0);
  const phaseId = Number(id >> BigInt(INDEX_BIT_COUNT));
  const index = Number(BigInt.asUintN(INDEX_BIT_COUNT, id));
  const updatedSeconds = Number(decodeUint(returnDataHex, 3));
  if (
    phaseId > MAX_PHASE_ID ||
    index > MAX_UINT32 ||
    updatedSeconds > MAX_UINT32
  ) {
    return null;
  }
  return {
    phaseId,
    index,
    answer: decodeInt(returnDataHex, 1),
    updatedTimeMs: updatedSeconds * 1000,
  };
}
