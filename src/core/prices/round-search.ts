// A feed can only be read by round id, so finding the round of a given time is
// a search. These functions choose the ids to read from the rounds read so far.
import {type Round, type RoundId, isValidRound} from './oracle-round';

/** Beyond the last round of any phase: one round a minute for 30 years. */
const MAX_INDEX = 2 ** 24;

/** The search is complete when `probeIds` is empty. */
export interface SearchStep {
  /** The last round at or before the target time, among those read so far. */
  round: Round | null;
  probeIds: RoundId[];
}

export interface SearchTarget {
  /** The newest phase to search. */
  phaseId: number;
  timeMs: number;
}

/** `first`, `2 × first`, `4 × first`… below `limit`. */
function listDoublings(first: number, limit: number): number[] {
  const values = [];
  for (let value = first; value < limit; value *= 2) {
    values.push(value);
  }
  return values;
}

/** Up to `count` unread indices, evenly spread strictly between `lower` and `upper`. `readIndices` is ascending. */
function spreadIndices(
  lower: number,
  upper: number,
  count: number,
  readIndices: readonly number[],
): number[] {
  const skippedIndices = readIndices.filter(
    index => index > lower && index < upper,
  );
  const unreadCount = upper - lower - 1 - skippedIndices.length;
  const probeCount = Math.min(count, unreadCount);
  return Array.from({length: probeCount}, (_, position) => {
    const rank = Math.round(
      ((position + 1) * (unreadCount + 1)) / (probeCount + 1),
    );
    return skippedIndices.reduce(
      (index, skippedIndex) => (skippedIndex <= index ? index + 1 : index),
      lower + rank,
    );
  });
}

function planPhaseStep(
  rounds: readonly Round[],
  {phaseId, timeMs}: SearchTarget,
  probeCount: number,
): SearchStep {
  const phaseRounds = rounds
    .filter(round => round.phaseId === phaseId)
    .sort((first, second) => first.index - second.index);
  const readIndices = phaseRounds.map(({index}) => index);
  const validRounds = phaseRounds.filter(isValidRound);
  const round =
    validRounds.filter(({updatedTimeMs}) => updatedTimeMs <= timeMs).pop() ??
    null;
  const lower = round?.index ?? 0;
  // A closed phase may have no later round. It ends where only missing rounds follow.
  const upper = (
    validRounds.find(({index}) => index > lower) ??
    phaseRounds.find(({index}) => index > lower)
  )?.index;

  let indices: number[];
  if (upper === undefined) {
    indices = listDoublings(Math.max(2 * lower, 1), MAX_INDEX);
  } else if (round === null && !readIndices.includes(1)) {
    const newestIndex = validRounds.at(-1)?.index ?? upper;
    const offsets = listDoublings(Math.max(newestIndex - upper, 1), upper - 1);
    indices = [...offsets.map(offset => upper - offset), 1];
  } else {
    indices = spreadIndices(lower, upper, probeCount, readIndices);
  }
  const probeIds = indices
    .filter(index => !readIndices.includes(index))
    .slice(0, probeCount)
    .map(index => ({phaseId, index}));
  return {round, probeIds};
}

/** The next step toward the last round at or before `target.timeMs`, going back through the phases. */
export function planSearchStep(
  rounds: readonly Round[],
  target: SearchTarget,
  probeCount: number,
): SearchStep {
  for (let {phaseId} = target; phaseId >= 1; phaseId--) {
    const step = planPhaseStep(rounds, {...target, phaseId}, probeCount);
    if (step.round !== null || step.probeIds.length > 0) {
      return step;
    }
  }
  return {round: null, probeIds: []};
}

/** The unread ids among the `count` that follow the last known round at or before `timeMs`. */
export function listSuccessorIds(
  rounds: readonly Round[],
  timeMs: number,
  count: number,
): RoundId[] {
  const round = rounds
    .filter(known => isValidRound(known) && known.updatedTimeMs <= timeMs)
    .sort((first, second) => first.updatedTimeMs - second.updatedTimeMs)
    .pop();
  if (round === undefined) {
    return [];
  }
  const {phaseId} = round;
  const readIndices = rounds
    .filter(known => known.phaseId === phaseId)
    .map(({index}) => index);
  // An id beyond the newest known round may not exist yet, and would be cached as missing.
  const newestIndex = Math.max(...readIndices);
  return Array.from({length: count}, (_, offset) => round.index + offset + 1)
    .filter(index => index < newestIndex && !readIndices.includes(index))
    .map(index => ({phaseId, index}));
}

/** The rounds of one phase, with both bounds included. */
export interface RoundRange {
  phaseId: number;
  firstIndex: number;
  lastIndex: number;
}

/**
 * About `maxCount` ids at most. They are multiples of a power of two, so that
 * later charts and other ranges choose the same ids and find them cached.
 */
export function sampleRoundIds(
  ranges: readonly RoundRange[],
  maxCount: number,
): RoundId[] {
  const roundCount = ranges.reduce(
    (total, range) => total + range.lastIndex - range.firstIndex + 1,
    0,
  );
  let stride = 1;
  while (roundCount / stride > maxCount) {
    stride *= 2;
  }
  return ranges.flatMap(({phaseId, firstIndex, lastIndex}) => {
    const ids = [];
    const start = Math.ceil(firstIndex / stride) * stride;
    for (let index = start; index <= lastIndex; index += stride) {
      ids.push({phaseId, index});
    }
    return ids;
  });
}
