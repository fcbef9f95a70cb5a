/** Network time corrections move the wall clock by less than this. */
const CLOCK_TOLERANCE_MS = 2000;

/** Long enough to answer a system dialog, under which the app is inactive. */
const MIN_INACTIVE_DELAY_SECONDS = 300;

export interface ClockReading {
  wallTimeMs: number;
  monotonicTimeMs: number;
}

/** An inactive app also locks, in case the system never reports the background. */
export function getInactiveDelaySeconds(autoLockSeconds: number): number {
  return Math.max(autoLockSeconds, MIN_INACTIVE_DELAY_SECONDS);
}

/**
 * Only the wall clock counts time asleep, and only the monotonic clock cannot be
 * set. A wall clock that falls behind the monotonic one was set backwards.
 */
export function shouldAutoLock(
  startTime: ClockReading,
  currentTime: ClockReading,
  delaySeconds: number,
): boolean {
  const wallElapsedMs = currentTime.wallTimeMs - startTime.wallTimeMs;
  const monotonicElapsedMs =
    currentTime.monotonicTimeMs - startTime.monotonicTimeMs;
  return (
    wallElapsedMs < 0 ||
    wallElapsedMs < monotonicElapsedMs - CLOCK_TOLERANCE_MS ||
    Math.max(wallElapsedMs, monotonicElapsedMs) >= delaySeconds * 1000
  );
}
