import {listBucketStartTimesMs} from './period';

const END_TIME_MS = new Date(2027, 0, 10, 9, 41).getTime();

test('the buckets of 7 days start at each local midnight that the period touches', () => {
  const startTimesMs = listBucketStartTimesMs('7d', END_TIME_MS);

  expect(startTimesMs).toEqual(
    [3, 4, 5, 6, 7, 8, 9, 10].map(day => new Date(2027, 0, day).getTime()),
  );
});

test('the buckets of 24 hours start at multiples of 4 hours', () => {
  const startTimesMs = listBucketStartTimesMs('24h', END_TIME_MS);

  expect(startTimesMs.map(timeMs => new Date(timeMs).getHours())).toEqual([
    8, 12, 16, 20, 0, 4, 8,
  ]);
});
