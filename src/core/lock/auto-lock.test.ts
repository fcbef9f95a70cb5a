import {shouldAutoLock} from './auto-lock';

const START_TIME = {wallTimeMs: 0, monotonicTimeMs: 0};

test.each([
  ['stays unlocked before the delay', 59_999, 59_999, false],
  ['locks at the delay', 60_000, 60_000, true],
  ['counts time asleep, when the monotonic clock stops', 60_000, 1000, true],
  ['locks when the date is earlier than before', -1, 0, true],
  [
    'locks when the date was set back by less than the elapsed time',
    5000,
    30_000,
    true,
  ],
])('%s', (_title, wallTimeMs, monotonicTimeMs, expected) => {
  expect(shouldAutoLock(START_TIME, {wallTimeMs, monotonicTimeMs}, 60)).toBe(
    expected,
  );
});
