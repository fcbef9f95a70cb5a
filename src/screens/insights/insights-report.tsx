import type Decimal from 'decimal.js';
import {observer} from 'mobx-react-lite';
import {View} from 'react-native';

import {CounterpartyRow} from '@app/components/insights/counterparty-row';
import {FlowPanel} from '@app/components/insights/flow-panel';
import {DeferredContent} from '@app/components/ui/deferred-content';
import {SectionHeader} from '@app/components/ui/section-header';
import {Text} from '@app/components/ui/text';
import type {Insights} from '@app/core/insights/insights';
import {formatFiat} from '@app/core/prices/fiat';
import {useLabeledAddresses} from '@app/hooks/use-address-label';
import type {Fiat} from '@app/hooks/use-fiat';
import {useServices} from '@app/hooks/use-services';
import {useStores} from '@app/hooks/use-stores';
import {t} from '@app/i18n/i18n';
import {maskAmount} from '@app/i18n/mask-amount';
import {getRateDateText} from '@app/i18n/rate-date-text';
import {formatDay} from '@app/i18n/time-format';
import {HistoryRow} from '@app/screens/history/history-row';

import {FeesRow} from './fees-row';

interface InsightsReportProps {
  insights: Insights;
  fiat: Fiat;
}

export const InsightsReport = observer(
  ({insights, fiat}: InsightsReportProps) => {
    const nowMs = useServices().clock.getWallTimeMs();
    const {areBalancesHidden} = useStores().settings.values;
    const labeledAddresses = useLabeledAddresses();
    const {assets, topCounterparties, largestEntries, feesBurnedSun} = insights;
    const {currency, rateDate} = fiat;
    const formatValue = (value: Decimal) =>
      maskAmount(formatFiat(value, currency), areBalancesHidden);
    return (
      <>
        <FlowPanel
          insights={insights}
          period={insights.period}
          currency={currency}
          areBalancesHidden={areBalancesHidden}
        />
        {assets.some(asset => asset.values === null) && (
          <Text variant="caption" color="textSecondary">
            {t('insights.notes.unpriced')}
          </Text>
        )}
        {rateDate !== null && (
          <Text variant="caption" color="textSecondary">
            {getRateDateText(rateDate, nowMs)}
          </Text>
        )}
        <View>
          <SectionHeader title={t('insights.counterparties')} />
          {topCounterparties.map(counterparty => (
            <CounterpartyRow
              key={counterparty.address}
              counterparty={counterparty}
              label={labeledAddresses.get(counterparty.address)?.label}
              volumeText={
                counterparty.volume && formatValue(counterparty.volume)
              }
            />
          ))}
        </View>
        <DeferredContent>
          {largestEntries.length > 0 && (
            <View>
              <SectionHeader title={t('insights.largest')} />
              {largestEntries.map(entry => (
                <HistoryRow
                  key={entry.id}
                  entry={entry}
                  timeText={formatDay(entry.timeMs, nowMs)}
                  fiat={fiat}
                  labeledAddresses={labeledAddresses}
                />
              ))}
            </View>
          )}
          <FeesRow feesBurnedSun={feesBurnedSun} fiat={fiat} />
          <Text variant="caption" color="textSecondary">
            {t('insights.notes.currentPrices')}
          </Text>
        </DeferredContent>
      </>
    );
  },
);
