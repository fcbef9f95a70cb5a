import {useEffect, useMemo} from 'react';

import {buildHistoryEntries} from '@app/core/history/entry-builder';
import {
  type InsightsPeriod,
  getPeriodStartTimeMs,
} from '@app/core/insights/period';

import {useHistory, useHistorySources} from './use-history';
import {useIsOnline} from './use-is-online';
import {useIsScreenActive} from './use-is-screen-active';

/** Loads the whole period. It ends at the solid block of the last refresh, whatever the device clock says. */
export function usePeriodEntries(address: string, period: InsightsPeriod) {
  const isOnline = useIsOnline();
  const isActive = useIsScreenActive();
  const query = useHistory(address, {isCacheOnly: !isActive});
  const sources = useHistorySources(address);

  const endTimeMs = sources.history?.solidTimeMs;
  const startTimeMs =
    endTimeMs === undefined
      ? undefined
      : getPeriodStartTimeMs(period, endTimeMs);
  const {coveredTimeMs, isFetching, isLoadingOlder, olderError, loadOlder} =
    query;
  const isIncomplete = startTimeMs !== undefined && coveredTimeMs > startTimeMs;

  const shouldLoad =
    isIncomplete &&
    isOnline &&
    isActive &&
    !isFetching &&
    !isLoadingOlder &&
    !olderError;
  useEffect(() => {
    if (shouldLoad) {
      loadOlder(startTimeMs);
    }
  }, [coveredTimeMs, loadOlder, shouldLoad, startTimeMs]);

  const entries = useMemo(() => buildHistoryEntries(sources), [sources]);

  return {
    entries,
    endTimeMs,
    isIncomplete,
    resumeLoading: () => loadOlder(startTimeMs),
    query,
  };
}
