import {millisecondsInMinute} from 'date-fns/constants';

import {ChainError} from '@app/core/chain/chain-error';
import {
  type ListSegment,
  type TimedRow,
  createSegmentAfter,
  joinSegments,
} from '@app/core/history/index-history';
import type {Page, PageQuery} from '@app/services/chain/chain-client';

export const PAGE_SIZE = 200;
/** A short first page appears sooner. */
const FIRST_PAGE_SIZE = 50;
const MAX_PAGE_COUNT = 100;

/** Rows are unconfirmed for about a minute, and the index may add a block's rows late. */
const REFRESH_OVERLAP_MS = 10 * millisecondsInMinute;
/** With more new rows than this, a refresh discards the older rows instead of reading the gap. */
const MAX_REFRESH_ROW_COUNT = 3 * PAGE_SIZE;

export type PageReader<Row> = (query: PageQuery) => Promise<Page<Row>>;

/** Follows the cursor until the query ends, or `rowCount` rows and a whole block have arrived. */
async function readSegment<Row extends TimedRow>(
  readPage: PageReader<Row>,
  query: PageQuery,
  rowCount: number,
): Promise<ListSegment<Row>> {
  const {minTimeMs = 0} = query;
  // The index does not document whether its bounds are inclusive.
  const paddedQuery = {
    ...query,
    minTimeMs: minTimeMs > 0 ? minTimeMs - 1 : undefined,
  };
  const rows: Row[] = [];
  let cursor: string | undefined;
  let receivedRowCount = 0;
  let hasSkippedRows = false;
  for (let pageCount = 0; pageCount < MAX_PAGE_COUNT; pageCount++) {
    const page = await readPage({...paddedQuery, cursor});
    rows.push(...page.rows.filter(row => row.blockTimeMs >= minTimeMs));
    hasSkippedRows ||= page.skippedRowCount > 0;
    if (page.nextCursor === null) {
      return {rows, startTimeMs: minTimeMs, hasSkippedRows};
    }
    // A page with a cursor was full, including the rows that the client left out.
    receivedRowCount += query.limit;
    const oldestRow = rows.at(-1);
    if (oldestRow && receivedRowCount >= rowCount) {
      // The next page may hold more rows of the oldest block.
      const segment = createSegmentAfter(rows, oldestRow.blockTimeMs);
      if (segment.rows.length > 0) {
        return {...segment, hasSkippedRows};
      }
    }
    cursor = page.nextCursor;
  }
  throw new ChainError(
    'invalidReply',
    `index list has no complete block in ${MAX_PAGE_COUNT} pages`,
  );
}

/** Reads the rows that are new since `segment`, and again its newest ones, which may have vanished. */
export async function refreshSegment<Row extends TimedRow>(
  readPage: PageReader<Row>,
  segment: ListSegment<Row> | undefined,
  solidTimeMs = Infinity,
): Promise<ListSegment<Row>> {
  const newestRow = segment?.rows[0];
  if (!segment || !newestRow) {
    return readSegment(readPage, {limit: FIRST_PAGE_SIZE}, FIRST_PAGE_SIZE);
  }
  // A row after the previous solid block may have vanished, or have a wrong time.
  const settledTimeMs = Math.min(newestRow.blockTimeMs, solidTimeMs);
  const minTimeMs = settledTimeMs - REFRESH_OVERLAP_MS;
  const newer = await readSegment(
    readPage,
    {limit: PAGE_SIZE, minTimeMs},
    MAX_REFRESH_ROW_COUNT,
  );
  const hasGap = newer.startTimeMs > settledTimeMs;
  return hasGap ? newer : joinSegments(newer, segment);
}

/** Adds about `rowCount` older rows, none of them before `minTimeMs`. */
export async function extendSegment<Row extends TimedRow>(
  readPage: PageReader<Row>,
  segment: ListSegment<Row>,
  {rowCount, minTimeMs}: {rowCount: number; minTimeMs?: number},
): Promise<ListSegment<Row>> {
  if (segment.startTimeMs <= (minTimeMs ?? 0)) {
    return segment;
  }
  // If `maxTimeMs` is inclusive, `joinSegments` drops the repeated rows.
  const query = {limit: PAGE_SIZE, minTimeMs, maxTimeMs: segment.startTimeMs};
  const older = await readSegment(readPage, query, rowCount);
  if (older.startTimeMs >= segment.startTimeMs) {
    throw new ChainError(
      'invalidReply',
      `index list ignored max_timestamp ${query.maxTimeMs}`,
    );
  }
  return joinSegments(segment, older);
}
