import {FlashList, type FlashListProps} from '@shopify/flash-list';
import {useEffect, useMemo, useState} from 'react';

/** Anchoring the first visible row would leave a new row or notice above the top of the screen. */
const SCROLL_ANCHORING = {disabled: true};
/** In points beyond the screen. `BATCHED_ROW_COUNT` depends on it. */
const DRAW_DISTANCE = 250;
const ROWS_PER_FRAME = 2;
/** More rows than a screen and FlashList's draw distance hold, so the rest mount only on scrolling. */
const BATCHED_ROW_COUNT = 24;

/** FlashList mounts and measures all the rows that it needs in one task, so it gets the first ones a few in each frame. */
function useBatchedRows<Item>(rows: readonly Item[]): readonly Item[] {
  const [rowLimit, setRowLimit] = useState(0);
  const isLimited = rowLimit < Math.min(rows.length, BATCHED_ROW_COUNT);
  useEffect(() => {
    if (!isLimited) {
      return;
    }
    const frame = requestAnimationFrame(() =>
      setRowLimit(rowLimit + ROWS_PER_FRAME),
    );
    return () => cancelAnimationFrame(frame);
  }, [isLimited, rowLimit]);
  return useMemo(
    () => (isLimited ? rows.slice(0, rowLimit) : rows),
    [isLimited, rowLimit, rows],
  );
}

/** The end of a partial list is not the end of the data. */
const PARTIAL_LIST_PROPS = {
  ListEmptyComponent: null,
  ListFooterComponent: null,
  onEndReached: null,
};

/** A long list that mounts only its visible rows. */
export function List<Item>(props: FlashListProps<Item>) {
  const allRows = props.data ?? [];
  const rows = useBatchedRows(allRows);
  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      {...props}
      {...(rows.length < allRows.length && PARTIAL_LIST_PROPS)}
      data={rows}
    />
  );
}
