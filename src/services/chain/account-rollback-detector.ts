import {ChainError} from '@app/core/chain/chain-error';
import type {Clock} from '@app/services/device/clock';

import type {HttpReply} from './http-transport';
import {MAX_NODE_LAG_MS} from './node-lag-monitor';

/** A stalled node can show an operation that no block includes, so a record must expire. */
const RECORD_LIFETIME_MS = MAX_NODE_LAG_MS;

/**
 * Detects a lagging node behind a load balancer, which can answer right after
 * another node has passed the lag check. An account reply has no block time,
 * but the time of the account's last activity never decreases.
 */
export class AccountRollbackDetector {
  /** By address. `readTimeMs` is on the monotonic clock. */
  private readonly records = new Map<
    string,
    {activityTimeMs: number; readTimeMs: number}
  >();

  constructor(private readonly clock: Clock) {}

  /** Throws `ChainError` when the reply lacks activity that an earlier reply showed. */
  checkReply(
    address: string,
    {value, serverTimeMs}: HttpReply<{activityTimeMs: number} | null>,
  ): void {
    const nowMs = this.clock.getMonotonicTimeMs();
    this.removeExpiredRecords(nowMs);
    const activityTimeMs = value?.activityTimeMs ?? 0;
    const expectedTimeMs = this.records.get(address)?.activityTimeMs ?? 0;
    if (activityTimeMs < expectedTimeMs) {
      throw new ChainError(
        'nodeBehind',
        `account has activityTimeMs ${activityTimeMs}, expected at least ${expectedTimeMs}`,
      );
    }
    // A node that keeps up can lack more recent activity, which may still be pending.
    if (serverTimeMs && serverTimeMs - activityTimeMs > MAX_NODE_LAG_MS) {
      this.records.set(address, {activityTimeMs, readTimeMs: nowMs});
    }
  }

  private removeExpiredRecords(nowMs: number): void {
    for (const [address, {readTimeMs}] of this.records) {
      if (nowMs - readTimeMs >= RECORD_LIFETIME_MS) {
        this.records.delete(address);
      }
    }
  }
}
