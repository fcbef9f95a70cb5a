import * as v from 'valibot';

import {LOCKOUT_ATTEMPT_COUNT, computeLockoutMs} from '@app/core/lock/lockout';

import {DamagedRecordError, readRecord, writeRecord} from './keystore-record';
import type {SecurityServices} from './security-services';

const ATTEMPTS_ITEM = 'vault/attempts';

const attemptsSchema = v.object({
  failedAttemptCount: v.number(),
  remainingLockoutMs: v.number(),
});
type Attempts = v.InferOutput<typeof attemptsSchema>;

const NO_ATTEMPTS: Attempts = {failedAttemptCount: 0, remainingLockoutMs: 0};
const LOCKOUT_ATTEMPTS: Attempts = {
  failedAttemptCount: LOCKOUT_ATTEMPT_COUNT,
  remainingLockoutMs: computeLockoutMs(LOCKOUT_ATTEMPT_COUNT),
};

/** The lockout is stored as a duration and runs on the monotonic clock, so no date change shortens it. */
export class AttemptCounter {
  private attempts = NO_ATTEMPTS;
  private lockoutEndTimeMs = 0;

  constructor(private readonly services: SecurityServices) {}

  get failedAttemptCount(): number {
    return this.attempts.failedAttemptCount;
  }

  getRemainingLockoutMs(): number {
    const timeMs = this.services.clock.getMonotonicTimeMs();
    return this.attempts.remainingLockoutMs === 0
      ? 0
      : Math.max(0, this.lockoutEndTimeMs - timeMs);
  }

  /** A damaged counter starts a lockout: it allows no uncounted attempt, and blocks no wallet permanently. */
  async load(): Promise<void> {
    const {keystore} = this.services;
    try {
      const attempts = await readRecord(
        keystore,
        ATTEMPTS_ITEM,
        attemptsSchema,
      );
      this.setAttempts(attempts ?? NO_ATTEMPTS);
    } catch (error) {
      if (!(error instanceof DamagedRecordError)) {
        throw error;
      }
      this.setAttempts(LOCKOUT_ATTEMPTS);
    }
  }

  /**
   * Stores the attempt as failed before `checkPasscode` runs, so that closing the
   * app cannot avoid the count. A result other than `null` resets the counter.
   */
  async countAttempt<Value>(
    checkPasscode: () => Promise<Value | null>,
  ): Promise<Value | null> {
    const failedAttemptCount = this.failedAttemptCount + 1;
    const remainingLockoutMs = computeLockoutMs(failedAttemptCount);
    const attempts = {failedAttemptCount, remainingLockoutMs};
    await writeRecord(this.services.keystore, ATTEMPTS_ITEM, attempts);
    let value: Value | null = null;
    try {
      value = await checkPasscode();
    } finally {
      if (value === null) {
        this.setAttempts(attempts);
      }
    }
    if (value !== null) {
      await this.resetAttempts();
    }
    return value;
  }

  /** Stores the time that remains, from which a restart resumes. */
  async saveLockoutProgress(): Promise<void> {
    const remainingLockoutMs = this.getRemainingLockoutMs();
    if (remainingLockoutMs !== this.attempts.remainingLockoutMs) {
      const attempts = {...this.attempts, remainingLockoutMs};
      await writeRecord(this.services.keystore, ATTEMPTS_ITEM, attempts);
      this.attempts = attempts;
    }
  }

  async resetAttempts(): Promise<void> {
    await this.services.keystore.removeItem(ATTEMPTS_ITEM);
    this.setAttempts(NO_ATTEMPTS);
  }

  private setAttempts(attempts: Attempts): void {
    this.attempts = attempts;
    this.lockoutEndTimeMs =
      this.services.clock.getMonotonicTimeMs() + attempts.remainingLockoutMs;
  }
}
