import {makeObservable, observable, observableRef, runInAction} from 'mobx';

import {
  type IndexHistory,
  hasSkippedRows,
  indexHistorySchema,
  truncateHistory,
} from '@app/core/history/index-history';
import {SerialQueue} from '@app/core/serial-queue';
import type {HistoryReader} from '@app/services/history/history-reader';
import type {CacheStorage} from '@app/services/storage/cache-storage';

/** Rows of each list. The second count applies when long memos make the first too large to store. */
const CACHED_ROW_COUNTS = [300, 25];

/** The index rows of one address on one network. Updates run one at a time, after the cache is read. */
export class AddressHistory {
  history: IndexHistory | null = null;
  isCacheRead = false;
  private isRefreshed = false;
  private readonly queue = new SerialQueue();

  constructor(
    private readonly cache: CacheStorage,
    private readonly cacheKey: string,
  ) {
    makeObservable(this, {history: observableRef, isCacheRead: observable});
    void this.queue.enqueue(() => this.readCache());
  }

  refreshHistory(reader: HistoryReader): Promise<void> {
    return this.queueUpdate(async history => {
      // A stored history that lacks rows is read again, since the index may have corrected them.
      const shouldReload = !this.isRefreshed && hasSkippedRows(history);
      const refreshed = await reader.refreshHistory(
        shouldReload ? null : history,
      );
      this.isRefreshed = true;
      return refreshed;
    });
  }

  extendHistory(reader: HistoryReader, minTimeMs?: number): Promise<void> {
    return this.queueUpdate(history =>
      history
        ? reader.extendHistory(history, minTimeMs)
        : reader.refreshHistory(null),
    );
  }

  /** A failed update rejects and changes nothing. */
  private queueUpdate(
    fetchNext: (history: IndexHistory | null) => Promise<IndexHistory>,
  ): Promise<void> {
    return this.queue.enqueue(async () => {
      const history = await fetchNext(this.history);
      runInAction(() => {
        this.history = history;
      });
      await this.writeCache(history);
    });
  }

  private async readCache(): Promise<void> {
    const history = await this.cache.readEntry(
      this.cacheKey,
      indexHistorySchema,
    );
    runInAction(() => {
      this.history = history;
      this.isCacheRead = true;
    });
  }

  private async writeCache(history: IndexHistory): Promise<void> {
    for (const rowCount of CACHED_ROW_COUNTS) {
      if (
        await this.cache.writeEntry(
          this.cacheKey,
          truncateHistory(history, rowCount),
        )
      ) {
        return;
      }
    }
  }
}
