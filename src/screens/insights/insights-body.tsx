import {useNavigation} from '@react-navigation/native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';

import {InsightsSkeleton} from '@app/components/insights/insights-skeleton';
import {EmptyState} from '@app/components/ui/empty-state';
import type {Fiat} from '@app/hooks/use-fiat';
import type {PeriodReport} from '@app/hooks/use-period-report';
import {t} from '@app/i18n/i18n';

import {FeesRow} from './fees-row';
import {InsightsReport} from './insights-report';

interface InsightsBodyProps {
  report: PeriodReport;
  fiat: Fiat;
  isLoadingOlder: boolean;
  onShowWeek: () => void;
}

/** The report of a period, or its empty state. */
export function InsightsBody({
  report: {insights, partialStartTimeMs},
  fiat,
  isLoadingOlder,
  onShowWeek,
}: InsightsBodyProps) {
  const navigation = useNavigation();
  const {period} = insights;

  if (insights.assets.length > 0) {
    return <InsightsReport insights={insights} fiat={fiat} />;
  }
  if (partialStartTimeMs !== null) {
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
