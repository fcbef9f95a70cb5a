import {millisecondsInMinute} from 'date-fns/constants';

import type {Clock} from '@app/services/device/clock';

import type {RequestOptions} from './chain-client';

type Priority = NonNullable<RequestOptions['priority']>;

const PRIORITIES_DESCENDING = ['high', 'normal', 'low'] as const;

/** A request starts only while fewer than this many are active, so stalled reads never block a send. */
const MAX_ACTIVE_COUNT: Record<Priority, number> = {
  high: 10,
  normal: 6,
  low: 4,
};

/** TronGrid allows about 3 requests a second without a key. The extra 100 ms absorbs jitter. */
const THROTTLE_REQUEST_COUNT = 3;
const THROTTLE_WINDOW_MS = 1100;
const THROTTLE_DURATION_MS = 5 * millisecondsInMinute;
const MAX_PAUSE_MS = 10_000;

export function createAbortError(): Error {
  const error = new Error('request was cancelled through its signal');
  error.name = 'AbortError';
  return error;
}

/** Starts requests in priority order. It adds no delay until `backOff` is called. */
export class RequestQueue {
  private readonly pendingStarts: Record<Priority, Set<() => void>> = {
    high: new Set(),
    normal: new Set(),
    low: new Set(),
  };
  private activeCount = 0;
  private recentStartTimesMs: number[] = [];
  private pauseEndTimeMs = -Infinity;
  private throttleEndTimeMs = -Infinity;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly clock: Clock) {}

  /** Rejects with an `AbortError` if `signal` aborts before `task` starts. */
  async runTask<Value>(
    task: () => Promise<Value>,
    {priority = 'normal', signal}: RequestOptions = {},
  ): Promise<Value> {
    await this.acquireSlot(priority, signal);
    try {
      return await task();
    } finally {
      this.activeCount -= 1;
      this.startPendingTasks();
    }
  }

  /** Pauses every request, then throttles them until the server has refused none for 5 minutes. */
  backOff(retryAfterMs: number): void {
    const nowMs = this.clock.getMonotonicTimeMs();
    const pauseMs = Math.min(
      Math.max(retryAfterMs, THROTTLE_WINDOW_MS),
      MAX_PAUSE_MS,
    );
    this.pauseEndTimeMs = Math.max(this.pauseEndTimeMs, nowMs + pauseMs);
    this.throttleEndTimeMs = nowMs + THROTTLE_DURATION_MS;
  }

  private acquireSlot(priority: Priority, signal?: AbortSignal): Promise<void> {
    return new Promise((resolve, reject) => {
      if (signal?.aborted) {
        reject(createAbortError());
        return;
      }
      const start = () => {
        signal?.removeEventListener('abort', cancel);
        resolve();
      };
      const cancel = () => {
        this.pendingStarts[priority].delete(start);
        reject(createAbortError());
      };
      signal?.addEventListener('abort', cancel);
      this.pendingStarts[priority].add(start);
      this.startPendingTasks();
    });
  }

  private startPendingTasks(): void {
    clearTimeout(this.timer);
    for (const priority of PRIORITIES_DESCENDING) {
      for (const start of this.pendingStarts[priority]) {
        if (this.activeCount >= MAX_ACTIVE_COUNT[priority]) {
          return;
        }
        const nowMs = this.clock.getMonotonicTimeMs();
        const delayMs = this.getEarliestStartTimeMs(nowMs) - nowMs;
        if (delayMs > 0) {
          this.timer = setTimeout(() => this.startPendingTasks(), delayMs);
          return;
        }
        this.pendingStarts[priority].delete(start);
        this.activeCount += 1;
        this.recentStartTimesMs = [...this.recentStartTimesMs, nowMs].slice(
          -THROTTLE_REQUEST_COUNT,
        );
        start();
      }
    }
  }

  private getEarliestStartTimeMs(nowMs: number): number {
    if (nowMs >= this.throttleEndTimeMs) {
      return nowMs;
    }
    const windowStartTimeMs =
      this.recentStartTimesMs.at(-THROTTLE_REQUEST_COUNT) ?? -Infinity;
    return Math.max(
      this.pauseEndTimeMs,
      windowStartTimeMs + THROTTLE_WINDOW_MS,
    );
  }
}
