import fc from 'fast-check';

import type {Round} from './oracle-round';
import {planSearchStep, sampleRoundIds} from './round-search';

function createFeedRounds(phaseSizes: number[]): Round[] {
  return phaseSizes
    .flatMap((size, phaseIndex) =>
      Array.from({length: size}, (_, offset) => ({
        phaseId: phaseIndex + 1,
        index: offset + 1,
      })),
    )
    .map((id, order) => ({...id, answer: 1n, updatedTimeMs: 10 * (order + 1)}));
}

function runSearch(feedRounds: Round[], timeMs: number, probeCount: number) {
  const rounds = feedRounds.slice(-1);
  const target = {phaseId: rounds[0]!.phaseId, timeMs};
  for (;;) {
    const step = planSearchStep(rounds, target, probeCount);
    if (step.probeIds.length === 0) {
      return step.round;
    }
    for (const {phaseId, index} of step.probeIds) {
      rounds.push(
        feedRounds.find(
          round => round.phaseId === phaseId && round.index === index,
        ) ?? {
          phaseId,
          index,
          answer: 0n,
          updatedTimeMs: 0,
        },
      );
    }
  }
}

test('a search finds the same round as a linear scan', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({min: 1, max: 300}), {minLength: 1, maxLength: 4}),
      fc.integer({min: 0, max: 8000}),
      fc.integer({min: 1, max: 50}),
      (phaseSizes, timeMs, probeCount) => {
        const rounds = createFeedRounds(phaseSizes);
        const expected = rounds
          .filter(round => round.updatedTimeMs <= timeMs)
          .pop();

        expect(runSearch(rounds, timeMs, probeCount)).toEqual(expected ?? null);
      },
    ),
    {seed: 1, numRuns: 500},
  );
});

test('samples are the multiples of a power of two', () => {
  const ids = sampleRoundIds([{phaseId: 1, firstIndex: 3, lastIndex: 30}], 4);

  expect(ids.map(({index}) => index)).toEqual([8, 16, 24]);
});
