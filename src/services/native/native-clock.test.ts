import {createNativeClock} from './native-clock';

test('keeps its monotonic time when the user changes the date', () => {
  jest.useFakeTimers();
  const clock = createNativeClock();
  const expectedTimeMs = clock.getMonotonicTimeMs();
  jest.setSystemTime(clock.getWallTimeMs() + 86_400_000);

  expect(clock.getMonotonicTimeMs()).toBe(expectedTimeMs);
});
