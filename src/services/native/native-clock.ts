import type {Clock} from '@app/services/device/clock';

/** React Native backs it with the system's monotonic clock, but declares no type for it. */
declare const performance: {now(): number};

export function createNativeClock(): Clock {
  return {
    getWallTimeMs: () => Date.now(),
    getMonotonicTimeMs: () => performance.now(),
  };
}
