export const LOCKOUT_ATTEMPT_COUNT = 5;

const FIRST_LOCKOUT_MS = 30_000;

/** 30 s after the fifth failed attempt, doubled by each further one. */
export function computeLockoutMs(failedAttemptCount: number): number {
  return failedAttemptCount < LOCKOUT_ATTEMPT_COUNT
    ? 0
    : FIRST_LOCKOUT_MS * 2 ** (failedAttemptCount - LOCKOUT_ATTEMPT_COUNT);
}
