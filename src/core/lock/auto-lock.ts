/** Network time corrections move the wall clock by less than this. */
const CLOCK_TOLERANCE_MS = 2000;

export interface ClockReading {
  wallTimeMs: number;
  monotonicTimeMs: number;
}

/**
 * Only the wall clock counts time asleep, and only the monotonic clock cannot be
 * set. A wall clock that falls behind the monotonic one was set backwards.
 */
export function shouldAutoLock(
  backgroundTime: ClockReading,
  currentTime: ClockReading,
  autoLockSeconds: number,
): boolean {
  const wallElapsedMs = currentTime.wallTimeMs - backgroundTime.wallTimeMs;
  const monotonicElapsedMs =
    currentTime.monotonicTimeMs - backgroundTime.monotonicTimeMs;
  return (
    wallElapsedMs < 0 ||
    wallElapsedMs < monotonicElapsedMs - CLOCK_TOLERANCE_MS ||
    Math.max(wallElapsedMs, monotonicElapsedMs) >= autoLockSeconds * 1000
  );
}
