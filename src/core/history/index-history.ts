import * as v from 'valibot';

import {
  indexedTransactionSchema,
  internalTransferSchema,
  tokenEventSchema,
} from '@app/core/chain/index-records';

export interface TimedRow {
  blockTimeMs: number;
}

/**
 * Every row of an index list from `startTimeMs` on, newest first. It holds all
 * the rows of a block or none, so segments join without comparing rows, which
 * have no unique id. `startTimeMs` is 0 when no older row exists.
 */
export interface ListSegment<Row extends TimedRow> {
  rows: Row[];
  startTimeMs: number;
  /** True if a page of the segment had a malformed row, which is left out. */
  hasSkippedRows?: boolean;
}

/** What the device holds of the two index lists of an address. */
export const indexHistorySchema = v.object({
  transactions: v.object({
    rows: v.array(
      v.variant('kind', [indexedTransactionSchema, internalTransferSchema]),
    ),
    startTimeMs: v.number(),
    hasSkippedRows: v.optional(v.boolean()),
  }),
  tokenEvents: v.object({
    rows: v.array(tokenEventSchema),
    startTimeMs: v.number(),
    hasSkippedRows: v.optional(v.boolean()),
  }),
  /** The solid block's time at the last refresh. A later row can still vanish. */
  solidTimeMs: v.number(),
  /** The wall time of the last refresh. */
  updatedTimeMs: v.number(),
});
export type IndexHistory = v.InferOutput<typeof indexHistorySchema>;

/** The time from which both lists are complete. */
export function getCoveredTimeMs({
  transactions,
  tokenEvents,
}: IndexHistory): number {
  return Math.max(transactions.startTimeMs, tokenEvents.startTimeMs);
}

export function countRows({transactions, tokenEvents}: IndexHistory): number {
  return transactions.rows.length + tokenEvents.rows.length;
}

/** Keeps the rows of the blocks after `timeMs`. */
export function createSegmentAfter<Row extends TimedRow>(
  rows: readonly Row[],
  timeMs: number,
): ListSegment<Row> {
  return {
    rows: rows.filter(row => row.blockTimeMs > timeMs),
    startTimeMs: timeMs + 1,
  };
}

/** `older` must reach up to the start of `newer`. Where they overlap, `newer` replaces it. */
export function joinSegments<Row extends TimedRow>(
  newer: ListSegment<Row>,
  older: ListSegment<Row>,
): ListSegment<Row> {
  return {
    rows: newer.rows.concat(
      older.rows.filter(row => row.blockTimeMs < newer.startTimeMs),
    ),
    startTimeMs: Math.min(newer.startTimeMs, older.startTimeMs),
    hasSkippedRows: newer.hasSkippedRows || older.hasSkippedRows,
  };
}

function truncateSegment<Row extends TimedRow>(
  segment: ListSegment<Row>,
  maxRowCount: number,
): ListSegment<Row> {
  const firstExcessRow = segment.rows[maxRowCount];
  return firstExcessRow
    ? {
        ...segment,
        ...createSegmentAfter(segment.rows, firstExcessRow.blockTimeMs),
      }
    : segment;
}

/** Keeps at most the newest `maxRowCount` rows of each list. */
export function truncateHistory(
  history: IndexHistory,
  maxRowCount: number,
): IndexHistory {
  return {
    ...history,
    transactions: truncateSegment(history.transactions, maxRowCount),
    tokenEvents: truncateSegment(history.tokenEvents, maxRowCount),
  };
}

export function hasUnconfirmedRows({
  transactions,
  tokenEvents,
  solidTimeMs,
}: IndexHistory): boolean {
  return [transactions, tokenEvents].some(
    ({rows}) => (rows[0]?.blockTimeMs ?? 0) > solidTimeMs,
  );
}

export function hasSkippedRows(history: IndexHistory | null): boolean {
  return Boolean(
    history?.transactions.hasSkippedRows || history?.tokenEvents.hasSkippedRows,
  );
}
