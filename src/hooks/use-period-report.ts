import {useCallback, useEffect} from 'react';

import {
  type HistorySources,
  buildEntriesInSlices,
} from '@app/core/history/entry-builder';
import {getCoveredTimeMs} from '@app/core/history/index-history';
import {
  type Insights,
  type ValueGetter,
  computeInsights,
} from '@app/core/insights/insights';
import {
  type InsightsPeriod,
  getPeriodStartTimeMs,
} from '@app/core/insights/period';
import {type PeriodTotals, sumPeriod} from '@app/core/insights/period-totals';
import type {SlicedComputation} from '@app/core/sliced-computation';

import {useHistory, useHistorySources} from './use-history';
import {useIsOnline} from './use-is-online';
import {useIsScreenActive} from './use-is-screen-active';
import {useSlicedComputation} from './use-sliced-computation';

interface PeriodSummary {
  totals: PeriodTotals;
  /** The time that `totals` go back to, or `null` when they cover the whole period. */
  partialStartTimeMs: number | null;
}

export interface PeriodReport extends PeriodSummary {
  insights: Insights;
}

function* summarizePeriod(
  sources: HistorySources,
  period: InsightsPeriod,
): SlicedComputation<PeriodSummary | undefined> {
  if (sources.history === null) {
    return undefined;
  }
  const entries = yield* buildEntriesInSlices(sources);
  const endTimeMs = sources.history.solidTimeMs;
  const coveredTimeMs = getCoveredTimeMs(sources.history);
  const isPartial = coveredTimeMs > getPeriodStartTimeMs(period, endTimeMs);
  return {
    totals: yield* sumPeriod(entries, period, endTimeMs),
    partialStartTimeMs: isPartial ? coveredTimeMs : null,
  };
}

function* createReport(
  summary: PeriodSummary | undefined,
  getValue: ValueGetter,
): SlicedComputation<PeriodReport | undefined> {
  return (
    summary && {
      ...summary,
      insights: yield* computeInsights(summary.totals, getValue),
    }
  );
}

/** Loads and sums the whole period. It ends at the solid block of the last refresh, whatever the device clock says. */
export function usePeriodReport(
  address: string,
  period: InsightsPeriod,
  getValue: ValueGetter,
) {
  const isOnline = useIsOnline();
  const isActive = useIsScreenActive();
  const query = useHistory(address, {isCacheOnly: !isActive});
  const sources = useHistorySources(address);
  const {history} = sources;

  const startTimeMs = history
    ? getPeriodStartTimeMs(period, history.solidTimeMs)
    : undefined;
  const {coveredTimeMs, isFetching, isLoadingOlder, olderError, loadOlder} =
    query;
  const shouldLoad =
    startTimeMs !== undefined &&
    coveredTimeMs > startTimeMs &&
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

  const summary = useSlicedComputation(
    useCallback(() => summarizePeriod(sources, period), [period, sources]),
  );
  const report = useSlicedComputation(
    useCallback(() => createReport(summary, getValue), [getValue, summary]),
  );

  return {
    // The previous result stays during a computation, and can be of another period.
    report: report?.totals.period === period ? report : undefined,
    hasHistory: history !== null,
    resumeLoading: () => loadOlder(startTimeMs),
    query,
  };
}
