import {useNavigation} from '@react-navigation/native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';

import {InsightsSkeleton} from '@app/components/insights/insights-skeleton';
import {EmptyState} from '@app/components/ui/empty-state';
import {Header} from '@app/components/ui/header';
import {Notice} from '@app/components/ui/notice';
import {Screen} from '@app/components/ui/screen';
import {SegmentedControl} from '@app/components/ui/segmented-control';
import {INSIGHTS_PERIODS, type InsightsPeriod} from '@app/core/insights/period';
import {useInsights} from '@app/hooks/use-insights';
import {useIsOnline} from '@app/hooks/use-is-online';
import {useSelectedAddress} from '@app/hooks/use-selected-address';
import {t} from '@app/i18n/i18n';
import {NetworkBadge} from '@app/screens/common/network-badge';
import {StaleDataNotice} from '@app/screens/common/stale-data-notice';
import {HistoryPlaceholder} from '@app/screens/history/history-placeholder';

import {FeesRow} from './fees-row';
import {IncompleteNotice} from './incomplete-notice';
import {InsightsReport} from './insights-report';

export const InsightsScreen = observer(() => {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [period, setPeriod] = useState<InsightsPeriod>('7d');
  const {insights, isIncomplete, resumeLoading, query, fiat} = useInsights(
    useSelectedAddress().base58,
    period,
  );

  function renderBody() {
    if (insights === undefined) {
      return (
        <HistoryPlaceholder
          query={query}
          errorTitle={t('insights.errorTitle')}
          skeleton={<InsightsSkeleton />}
        />
      );
    }
    if (isOnline && fiat.isLoading) {
      return <InsightsSkeleton />;
    }
    if (insights.assets.length > 0) {
      return <InsightsReport insights={insights} period={period} fiat={fiat} />;
    }
    if (isIncomplete) {
      return isOnline && !query.olderError && <InsightsSkeleton />;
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
                  onPress: () => setPeriod('7d'),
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

  return (
    <Screen
      isTabScreen
      header={<Header title={t('insights.title')} badge={<NetworkBadge />} />}
      onRefresh={async () =>
        isOnline && Promise.all([query.refetch(), fiat.refetch()])
      }>
      <SegmentedControl
        label={t('insights.period')}
        options={INSIGHTS_PERIODS.map(value => ({
          value,
          label: t(`insights.periods.${value}`),
        }))}
        value={period}
        onChange={setPeriod}
      />
      <StaleDataNotice query={query} onRetry={query.refetch} />
      {query.hasSkippedRows && (
        <Notice tone="warning" text={t('insights.skippedRows')} />
      )}
      {isIncomplete && (
        <IncompleteNotice query={query} onRetry={resumeLoading} />
      )}
      {insights && isOnline && fiat.error && !query.error && (
        <Notice
          text={t('insights.pricesFailed')}
          action={{label: t('common.retry'), onPress: fiat.refetch}}
        />
      )}
      {renderBody()}
    </Screen>
  );
});
