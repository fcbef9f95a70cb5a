import type Decimal from 'decimal.js';
import {StyleSheet, View} from 'react-native';

import {Divider} from '@app/components/ui/divider';
import {Panel} from '@app/components/ui/panel';
import {Text} from '@app/components/ui/text';
import type {Insights} from '@app/core/insights/insights';
import type {InsightsPeriod} from '@app/core/insights/period';
import {formatFiat} from '@app/core/prices/fiat';
import type {FiatCurrency} from '@app/core/prices/price';
import {t} from '@app/i18n/i18n';
import {maskAmount} from '@app/i18n/mask-amount';
import {SPACING} from '@app/theme/metrics';

import {AssetFlowRow} from './asset-flow-row';
import {FlowChart} from './flow-chart';

/** Every priced token fits. The limit bounds the rows of unverified tokens. */
const MAX_ASSET_COUNT = 20;

interface FlowPanelProps {
  insights: Insights;
  period: InsightsPeriod;
  currency: FiatCurrency;
  areBalancesHidden: boolean;
}

function FlowTotal({direction, text}: {direction: 'in' | 'out'; text: string}) {
  const align = direction === 'in' ? 'left' : 'right';
  return (
    <View style={styles.total}>
      <Text variant="secondary" color="textSecondary" align={align}>
        {t(`insights.${direction}`)}
      </Text>
      <Text
        variant="heading"
        maxFontSizeMultiplier={1.4}
        color={direction === 'in' ? 'accent' : 'textPrimary'}
        align={align}>
        {text}
      </Text>
    </View>
  );
}

/** With no priced asset there is no total, rather than a total of zero. */
export function FlowPanel({
  insights,
  period,
  currency,
  areBalancesHidden,
}: FlowPanelProps) {
  const {totals, buckets, assets} = insights;
  const formatValue = (value: Decimal) =>
    maskAmount(formatFiat(value, currency), areBalancesHidden);
  return (
    <Panel style={styles.panel}>
      {assets.some(asset => asset.values !== null) && (
        <View>
          <View style={styles.totals}>
            <FlowTotal direction="in" text={formatValue(totals.inValue)} />
            <FlowTotal direction="out" text={formatValue(totals.outValue)} />
          </View>
          <FlowChart
            buckets={buckets}
            period={period}
            formatValue={formatValue}
          />
          <Divider />
        </View>
      )}
      <View style={styles.assets}>
        {assets.slice(0, MAX_ASSET_COUNT).map(asset => (
          <AssetFlowRow
            key={asset.token.id}
            asset={asset}
            currency={currency}
            areBalancesHidden={areBalancesHidden}
          />
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {gap: SPACING.sm},
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    marginBottom: SPACING.md,
  },
  total: {flexGrow: 1, maxWidth: '100%'},
  assets: {gap: SPACING.md},
});
