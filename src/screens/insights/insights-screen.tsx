import {observer} from 'mobx-react-lite';
import {useState} from 'react';

import {InsightsSkeleton} from '@app/components/insights/insights-skeleton';
import {Header} from '@app/components/ui/header';
import {Notice} from '@app/components/ui/notice';
import {Screen} from '@app/components/ui/screen';
import {SegmentedControl} from '@app/components/ui/segmented-control';
import {INSIGHTS_PERIODS, type InsightsPeriod} from '@app/core/insights/period';
import {useFiat} from '@app/hooks/use-fiat';
import {useIsOnline} from '@app/hooks/use-is-online';
import {useIsScreenActive} from '@app/hooks/use-is-screen-active';
import {usePeriodReport} from '@app/hooks/use-period-report';
import {useSelectedAddress} from '@app/hooks/use-selected-address';
import {t} from '@app/i18n/i18n';
import {NetworkBadge} from '@app/screens/common/network-badge';
import {StaleDataNotice} from '@app/screens/common/stale-data-notice';
import {HistoryPlaceholder} from '@app/screens/history/history-placeholder';

import {IncompleteNotice} from './incomplete-notice';
import {InsightsBody} from './insights-body';

export const InsightsScreen = observer(() => {
  const isOnline = useIsOnline();
  const [period, setPeriod] = useState<InsightsPeriod>('7d');
  const fiat = useFiat({isCacheOnly: !useIsScreenActive()});
  const {report, hasHistory, resumeLoading, query} = usePeriodReport(
    useSelectedAddress().base58,
    period,
    fiat.getValue,
  );

  function renderBody() {
    if (!hasHistory) {
      return (
        <HistoryPlaceholder
          query={query}
          errorTitle={t('insights.errorTitle')}
          skeleton={<InsightsSkeleton />}
        />
      );
    }
    if (report === undefined || (isOnline && fiat.isLoading)) {
      return <InsightsSkeleton />;
    }
    return (
      <InsightsBody
        report={report}
        fiat={fiat}
        isLoadingOlder={isOnline && !query.olderError}
        onShowWeek={() => setPeriod('7d')}
      />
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
      {report && report.partialStartTimeMs !== null && (
        <IncompleteNotice
          startTimeMs={report.partialStartTimeMs}
          hasFailed={query.olderError !== null}
          onRetry={resumeLoading}
        />
      )}
      {hasHistory && isOnline && fiat.error && !query.error && (
        <Notice
          text={t('insights.pricesFailed')}
          action={{label: t('common.retry'), onPress: fiat.refetch}}
        />
      )}
      {renderBody()}
    </Screen>
  );
});
