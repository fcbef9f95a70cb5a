import {
  type IndexHistory,
  type ListSegment,
  type TimedRow,
  countRows,
  getCoveredTimeMs,
} from '@app/core/history/index-history';
import type {ChainClient, PageQuery} from '@app/services/chain/chain-client';
import type {Clock} from '@app/services/device/clock';

import {
  PAGE_SIZE,
  type PageReader,
  extendSegment,
  refreshSegment,
} from './segment-reader';

/** Bounds the requests that continue after the user has left the screen. */
const MAX_BATCH_ROW_COUNT = 15 * PAGE_SIZE;

/** Reads the two index lists of one address. */
export class HistoryReader {
  constructor(
    private readonly chainClient: ChainClient,
    private readonly address: string,
    private readonly clock: Clock,
  ) {}

  async refreshHistory(history: IndexHistory | null): Promise<IndexHistory> {
    const [solidBlock, transactions, tokenEvents] = await Promise.all([
      this.chainClient.getLatestBlock('solidity'),
      refreshSegment(
        this.readTransactionPage,
        history?.transactions,
        history?.solidTimeMs,
      ),
      refreshSegment(
        this.readTokenEventPage,
        history?.tokenEvents,
        history?.solidTimeMs,
      ),
    ]);
    // With no earlier rows to keep, those after a lagging solid block are shown as pending.
    if (history) {
      this.chainClient.assertSolidBlockRecent();
    }
    return {
      transactions,
      tokenEvents,
      solidTimeMs: solidBlock.timestampMs,
      updatedTimeMs: this.clock.getWallTimeMs(),
    };
  }

  /**
   * Adds a page to the list that covers less. With `minTimeMs`, it adds a batch
   * to both. A batch grows with the history, so a long period takes few updates.
   */
  async extendHistory(
    history: IndexHistory,
    minTimeMs?: number,
  ): Promise<IndexHistory> {
    const isBatch = minTimeMs !== undefined;
    const rowCount = isBatch
      ? Math.min(countRows(history), MAX_BATCH_ROW_COUNT)
      : PAGE_SIZE;
    const extendList = <Row extends TimedRow>(
      readPage: PageReader<Row>,
      segment: ListSegment<Row>,
    ) =>
      isBatch || segment.startTimeMs === getCoveredTimeMs(history)
        ? extendSegment(readPage, segment, {rowCount, minTimeMs})
        : segment;

    const [transactions, tokenEvents] = await Promise.all([
      extendList(this.readTransactionPage, history.transactions),
      extendList(this.readTokenEventPage, history.tokenEvents),
    ]);
    return {...history, transactions, tokenEvents};
  }

  private readTransactionPage = (query: PageQuery) =>
    this.chainClient.getTransactionPage(this.address, query);

  private readTokenEventPage = (query: PageQuery) =>
    this.chainClient.getTokenEventPage(this.address, query);
}
