import {
  computeRewardPerVoteSun,
  computeYearlyRewardSun,
  rankRepresentatives,
  searchRepresentatives,
  sortByReward,
} from './representative-ranking';

const PARAMETERS = {blockRewardSun: 8_000_000n, voteRewardSun: 128_000_000n};

function createRanking(count: number) {
  const representatives = Array.from({length: count}, (_, index) => ({
    address: `T${index + 1}`,
    url: `https://node-${index + 1}.example`,
    voteCount: 1_200_000_000n,
  }));
  return rankRepresentatives(representatives, PARAMETERS);
}

/** 35 × 1.2 billion = 42 billion votes */
const ranking = createRanking(35);

function computeAprPercent(rank: number, commissionPercent: number): number {
  const commissions = new Map([[`T${rank}`, commissionPercent]]);
  return (
    Number(computeRewardPerVoteSun(ranking[rank - 1]!, commissions)) / 10_000
  );
}

test('a producer with 1.2 of 42 billion votes and 10% commission pays 3.12%', () => {
  expect(computeAprPercent(27, 10)).toBeCloseTo(3.12, 2);
});

test('rank 28 earns no block reward', () => {
  // 0.9 × 10,509,080 × 128 / 42 billion
  expect(computeAprPercent(28, 10)).toBeCloseTo(2.88, 2);
});

test('a commission of 100% pays nothing', () => {
  expect(computeAprPercent(1, 100)).toBe(0);
});

test('rank 128 pays nothing, whatever its commission', () => {
  expect(computeRewardPerVoteSun(createRanking(128)[127]!, new Map())).toBe(0n);
});

test('the yearly reward adds up the votes', () => {
  const votes = [
    {address: 'T1', count: 1000n},
    {address: 'T2', count: 5000n},
  ];
  const commissions = new Map([
    ['T1', 10],
    ['T2', 100],
  ]);

  expect(
    Number(computeYearlyRewardSun(votes, ranking, commissions)) / 1e6,
  ).toBeCloseTo(31.2, 1);
});

test('the yearly reward is unknown while a commission is', () => {
  expect(
    computeYearlyRewardSun([{address: 'T1', count: 1n}], ranking, new Map()),
  ).toBeNull();
});

test('the order by reward puts the lowest commission first, and an unknown one last', () => {
  const commissions = new Map([
    ['T2', 20],
    ['T3', 5],
  ]);

  expect(
    sortByReward(ranking.slice(0, 3), commissions).map(({rank}) => rank),
  ).toEqual([3, 2, 1]);
});

test('a search matches part of the name in any case', () => {
  expect(searchRepresentatives(ranking, 'DE-35').map(({rank}) => rank)).toEqual(
    [35],
  );
});
