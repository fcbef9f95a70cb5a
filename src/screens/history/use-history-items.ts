import {useMemo, useState} from 'react';

import {
  type HistorySources,
  buildHistoryEntries,
} from '@app/core/history/entry-builder';
import {
  type HistoryFilter,
  buildHistoryItems,
  matchesFilter,
} from '@app/core/history/history-items';
import {countRows, truncateHistory} from '@app/core/history/index-history';

/** Of each index list. */
const INITIAL_ROW_LIMIT = 100;

/** Builds items from the newest rows only, because Insights can leave thousands in memory. */
export function useHistoryItems(
  sources: HistorySources,
  filter: HistoryFilter,
  expandedDays: readonly number[],
) {
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_LIMIT);
  const {items, isTruncated} = useMemo(() => {
    const {history} = sources;
    const newestHistory = history && truncateHistory(history, rowLimit);
    const entries = buildHistoryEntries({
      ...sources,
      history: newestHistory,
    }).filter(entry => matchesFilter(entry, filter));
    return {
      items: buildHistoryItems(entries, expandedDays),
      isTruncated:
        history !== null &&
        newestHistory !== null &&
        countRows(newestHistory) < countRows(history),
    };
  }, [sources, rowLimit, filter, expandedDays]);
  return {items, isTruncated, raiseRowLimit: () => setRowLimit(rowLimit * 2)};
}
