import {millisecondsInMinute} from 'date-fns/constants';

import type {BlockHeader} from '@app/core/block';
import {ChainError} from '@app/core/chain-error';
import type {Clock} from '@app/services/device/clock';

/** 100 blocks: far more than a maintenance pause, and than the solidity node's usual minute. */
export const MAX_NODE_LAG_MS = 5 * millisecondsInMinute;

/** Decides whether the node is far behind. It never reads the device's wall clock, which can be wrong. */
export class NodeLagMonitor {
  /** The result of the latest measurement. */
  isBehind = false;
  /** The largest head block time minus monotonic time so far. It is constant while the node keeps up. */
  private maxChainTimeOffsetMs = -Infinity;

  constructor(private readonly clock: Clock) {}

  /** Without `serverTimeMs`, only a head that stops advancing or goes backwards is detected. */
  checkHeadBlock(head: BlockHeader, serverTimeMs: number | null): void {
    const offsetMs = head.timestampMs - this.clock.getMonotonicTimeMs();
    this.maxChainTimeOffsetMs = Math.max(this.maxChainTimeOffsetMs, offsetMs);
    this.checkLag(
      serverTimeMs === null
        ? this.maxChainTimeOffsetMs - offsetMs
        : serverTimeMs - head.timestampMs,
    );
  }

  /** Throws `ChainError` when `lagMs` exceeds the limit. */
  checkLag(lagMs: number): void {
    this.isBehind = lagMs > MAX_NODE_LAG_MS;
    if (this.isBehind) {
      throw new ChainError(
        'nodeBehind',
        `head block is ${lagMs} ms old, expected at most ${MAX_NODE_LAG_MS}`,
      );
    }
  }
}
