import type {TimedRow} from '@app/core/history/index-history';
import {DAY_MS, MINUTE_MS} from '@dev/node/time-units';

import {type PageReader, extendSegment, refreshSegment} from './segment-reader';

const NOW_MS = 1_800_000_000_000;

function createRows(...timesMs: number[]): TimedRow[] {
  return timesMs.map(blockTimeMs => ({blockTimeMs}));
}

/** An index that excludes both bounds of a query. */
function createExclusiveReader(rows: TimedRow[]): PageReader<TimedRow> {
  return async ({minTimeMs = 0, maxTimeMs = Infinity}) => ({
    rows: rows.filter(
      ({blockTimeMs}) => blockTimeMs > minTimeMs && blockTimeMs < maxTimeMs,
    ),
    nextCursor: null,
    skippedRowCount: 0,
  });
}

test('a row dated in the future does not hide new rows', async () => {
  const rows = createRows(NOW_MS + DAY_MS, NOW_MS + MINUTE_MS);
  const segment = {rows: rows.slice(0, 1), startTimeMs: 0};

  const refreshed = await refreshSegment(
    createExclusiveReader(rows),
    segment,
    NOW_MS,
  );

  expect(refreshed.rows).toEqual(rows);
});

test('a refresh keeps the row at its lower bound when the index excludes it', async () => {
  const rows = createRows(NOW_MS, NOW_MS - 10 * MINUTE_MS);

  const refreshed = await refreshSegment(
    createExclusiveReader(rows),
    {rows, startTimeMs: 0},
    NOW_MS,
  );

  expect(refreshed.rows).toEqual(rows);
});

test('a refresh adds no duplicate when the index ignores the lower bound', async () => {
  const rows = createRows(NOW_MS, NOW_MS - DAY_MS);
  const readAllRows = () => createExclusiveReader(rows)({limit: 200});

  const refreshed = await refreshSegment(
    readAllRows,
    {rows, startTimeMs: 0},
    NOW_MS,
  );

  expect(refreshed.rows).toEqual(rows);
});

test('an older page has the next block when the index excludes the upper bound', async () => {
  const rows = createRows(NOW_MS + 3000, NOW_MS);
  const segment = {rows: rows.slice(0, 1), startTimeMs: NOW_MS + 1};

  const extended = await extendSegment(createExclusiveReader(rows), segment, {
    rowCount: 1,
  });

  expect(extended.rows).toEqual(rows);
});
