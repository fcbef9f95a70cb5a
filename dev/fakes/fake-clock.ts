import type {Clock} from '@app/services/device/clock';

/** Follows `Date.now()`, and so Jest's fake timers, plus the offsets that a scenario adds. */
export class FakeClock implements Clock {
  private elapsedOffsetMs = 0;
  private wallOffsetMs = 0;

  /** The true time, which the fake node uses for its blocks. */
  getTrueTimeMs(): number {
    return Date.now() + this.elapsedOffsetMs;
  }

  getWallTimeMs(): number {
    return this.getTrueTimeMs() + this.wallOffsetMs;
  }

  getMonotonicTimeMs(): number {
    return this.getTrueTimeMs();
  }

  /** Time passes for the device and the node. */
  advanceTime(durationMs: number): void {
    this.elapsedOffsetMs += durationMs;
  }

  /** The user changes the device's date; no time passes. */
  shiftWallTime(offsetMs: number): void {
    this.wallOffsetMs += offsetMs;
  }
}
