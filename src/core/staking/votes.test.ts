import {scaleVotesToStake, splitVotesEvenly, upsertVote} from './votes';

function createVotes(...counts: bigint[]) {
  return counts.map((count, index) => ({address: `address ${index}`, count}));
}

describe('scaleVotesToStake', () => {
  test('600 and 400 votes become 300 and 200 with 500 TRX left', () => {
    expect(scaleVotesToStake(createVotes(600n, 400n), 500_000_000n)).toEqual(
      createVotes(300n, 200n),
    );
  });

  test('keeps votes that the remaining stake covers', () => {
    expect(scaleVotesToStake(createVotes(600n, 400n), 1_000_000_000n)).toEqual(
      createVotes(600n, 400n),
    );
  });

  test('keeps 28 of 290 votes in 1,000 with 100 TRX left, as the node’s doubles do', () => {
    // In IEEE 754, 290 / 1000 * 1e8 / 1e6 is 28.999999999999996.
    expect(scaleVotesToStake(createVotes(290n, 710n), 100_000_000n)).toEqual(
      createVotes(28n, 71n),
    );
  });

  test('removes a vote that rounds down to 0', () => {
    expect(scaleVotesToStake(createVotes(99n, 1n), 50_000_000n)).toEqual(
      createVotes(49n),
    );
  });
});

test('an even split gives the remainder to the first entries', () => {
  expect(splitVotesEvenly(createVotes(0n, 90n, 5n), 101n)).toEqual(
    createVotes(34n, 34n, 33n),
  );
});

test('upsertVote replaces an entry at its index', () => {
  expect(
    upsertVote(createVotes(1n, 2n), {address: 'address 0', count: 9n}),
  ).toEqual(createVotes(9n, 2n));
});
