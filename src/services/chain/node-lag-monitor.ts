import {millisecondsInMinute} from 'date-fns/constants';

import type {BlockHeader} from '@app/core/chain/block';
import {ChainError} from '@app/core/chain/chain-error';
import type {Clock} from '@app/services/device/clock';

/** 100 blocks: far more than a maintenance pause, and than the solidity node's usual minute. */
export const MAX_NODE_LAG_MS = 5 * millisecondsInMinute;

/** The price refresh interval, so on mainnet its dry run keeps the measurement recent. */
const MAX_MEASUREMENT_AGE_MS = millisecondsInMinute;

/** Decides whether the node is far behind. It never reads the device's wall clock, which can be wrong. */
export class NodeLagMonitor {
  /** The result of the latest measurement. */
  private lagMs = 0;
  /** The largest head block time minus monotonic time so far. It is constant while the node keeps up. */
  private maxChainTimeOffsetMs = -Infinity;
  private measurementTimeMs = -Infinity;
  /** The latest request whose reply can show the lag. It never rejects. */
  private latestRequest: Promise<unknown> = Promise.resolve();
  private headRequest: Promise<unknown> | null = null;

  constructor(private readonly clock: Clock) {}

  get isBehind(): boolean {
    return this.lagMs > MAX_NODE_LAG_MS;
  }

  /** Makes `verifyLag` wait for `request`, which calls `recordLag` if its reply shows the lag. */
  trackRequest<Value>(request: Promise<Value>): Promise<Value> {
    this.latestRequest = request.catch(() => undefined);
    return request;
  }

  /** Resolves if a recent measurement passed. Otherwise concurrent callers share one call of `measureHead`. */
  async verifyLag(measureHead: () => Promise<unknown>): Promise<void> {
    await this.latestRequest;
    const ageMs = this.clock.getMonotonicTimeMs() - this.measurementTimeMs;
    if (this.isBehind || ageMs >= MAX_MEASUREMENT_AGE_MS) {
      this.headRequest ??= measureHead().finally(() => {
        this.headRequest = null;
      });
      await this.headRequest;
    }
  }

  /** Without `serverTimeMs`, only a head that stops advancing or goes backwards is detected. */
  recordHeadBlock(head: BlockHeader, serverTimeMs: number | null): void {
    const offsetMs = head.timestampMs - this.clock.getMonotonicTimeMs();
    this.maxChainTimeOffsetMs = Math.max(this.maxChainTimeOffsetMs, offsetMs);
    this.recordLag(
      serverTimeMs === null
        ? this.maxChainTimeOffsetMs - offsetMs
        : serverTimeMs - head.timestampMs,
    );
  }

  recordLag(lagMs: number): void {
    this.measurementTimeMs = this.clock.getMonotonicTimeMs();
    this.lagMs = lagMs;
  }

  /** Throws `ChainError` when the latest measurement exceeds the limit. */
  assertNotBehind(): void {
    if (this.isBehind) {
      throw new ChainError(
        'nodeBehind',
        `head block is ${this.lagMs} ms old, expected at most ${MAX_NODE_LAG_MS}`,
      );
    }
  }
}
