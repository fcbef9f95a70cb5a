import {useNavigation} from '@react-navigation/native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import {useMemo} from 'react';

import {InsightsSkeleton} from '@app/components/insights/insights-skeleton';
import {EmptyState} from '@app/components/ui/empty-state';
import type {HistoryEntry} from '@app/core/history/history-entry';
import {computeInsights} from '@app/core/insights/insights';
import type {InsightsPeriod} from '@app/core/insights/period';
import type {Fiat} from '@app/hooks/use-fiat';
import {t} from '@app/i18n/i18n';

import {FeesRow} from './fees-row';
import {InsightsReport} from './insights-report';

interface InsightsBodyProps {
  entries: readonly HistoryEntry[];
  period: InsightsPeriod;
  endTimeMs: number;
  fiat: Fiat;
  /** True while `entries` do not reach the start of `period`. */
  isIncomplete: boolean;
  isLoadingOlder: boolean;
  onShowWeek: () => void;
}

/** A component of its own, so that React can yield between building `entries` and summarising them. */
export function InsightsBody({
  entries,
  period,
  endTimeMs,
  fiat,
  isIncomplete,
  isLoadingOlder,
  onShowWeek,
}: InsightsBodyProps) {
  const navigation = useNavigation();
  const {getValue} = fiat;
  const insights = useMemo(
    () => computeInsights(entries, {period, endTimeMs, getValue}),
    [endTimeMs, entries, getValue, period],
  );

  if (insights.assets.length > 0) {
    return <InsightsReport insights={insights} period={period} fiat={fiat} />;
  }
  if (isIncomplete) {
    return isLoadingOlder && <InsightsSkeleton />;
  }
  return (
    <>
      <EmptyState
        icon={ChartNoAxesColumn}
        title={t('insights.empty.title')}
        text={t(`insights.empty.${period}`)}
        action={
          period === '24h'
            ? {
                label: t('insights.empty.showWeek'),
                onPress: onShowWeek,
              }
            : {
                label: t('insights.empty.receive'),
                onPress: () => navigation.navigate('Receive'),
              }
        }
      />
      {insights.feesBurnedSun > 0n && (
        <FeesRow feesBurnedSun={insights.feesBurnedSun} fiat={fiat} />
      )}
    </>
  );
}
