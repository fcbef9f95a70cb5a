import {
  type Round,
  isUsableRound,
  isValidRound,
} from '@app/core/prices/oracle-round';
import type {ChartPoint} from '@app/core/prices/price';
import {type RoundRange, sampleRoundIds} from '@app/core/prices/round-search';

import {type OracleReader, type Quote, getUsd} from './oracle-reader';

const MAX_SAMPLE_COUNT = 100;
/** Each sample of a direct feed is a request. */
const MAX_DIRECT_SAMPLE_COUNT = 16;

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

export async function readChart(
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
