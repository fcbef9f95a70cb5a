export interface Clock {
  /** Unix time. The user can change it, so no chain rule or lockout relies on it. */
  getWallTimeMs(): number;
  /** Never decreases. Its origin is arbitrary, and it may stop while the device sleeps. */
  getMonotonicTimeMs(): number;
}
