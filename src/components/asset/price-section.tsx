import Decimal from 'decimal.js';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {convertUsd, formatPrice} from '@app/core/prices/fiat';
import {
  CHART_RANGES,
  type ChartPoint,
  type ChartRange,
  type FiatCurrency,
} from '@app/core/prices/price';
import type {TokenPrice} from '@app/core/tokens/portfolio';
import {t} from '@app/i18n/i18n';
import {RADII, SPACING} from '@app/theme/metrics';

import {CHART_HEIGHT, PriceChart} from './price-chart';
import {PriceHeadline} from './price-headline';
import {Button} from '../ui/button';
import {Icon} from '../ui/icon';
import {Panel} from '../ui/panel';
import {SegmentedControl} from '../ui/segmented-control';
import {Skeleton} from '../ui/skeleton';
import {Text} from '../ui/text';

/** The chart and its captions. Every state has this height, so nothing below it moves. */
const CHART_AREA_HEIGHT = CHART_HEIGHT + 16;

const RANGE_OPTIONS = CHART_RANGES.map(range => ({value: range, label: range}));

interface PriceSectionProps {
  /** `undefined` while it loads, and `null` when there is none. */
  price: TokenPrice | null | undefined;
  currency: FiatCurrency;
  perUsd: string;
  nowMs: number;
  range: ChartRange;
  onRangeChange: (range: ChartRange) => void;
  points: readonly ChartPoint[] | undefined;
  /** Why `points` is `undefined`. `null` while they load. */
  chartFailure: 'offline' | 'failed' | null;
  onRetry: () => void;
}

function ChartMessage({text, onRetry}: {text: string; onRetry?: () => void}) {
  return (
    <Panel style={styles.message}>
      <Icon icon={ChartSpline} color="textSecondary" size={28} />
      <Text variant="secondary" color="textSecondary" align="center">
        {text}
      </Text>
      {onRetry && (
        <Button
          label={t('common.retry')}
          variant="text"
          size="small"
          onPress={onRetry}
        />
      )}
    </Panel>
  );
}

export function PriceSection({
  price,
  currency,
  perUsd,
  nowMs,
  range,
  onRangeChange,
  points,
  chartFailure,
  onRetry,
}: PriceSectionProps) {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const selectedPoint =
    selectedIndex === null ? undefined : points?.[selectedIndex];
  const formatUsd = (usd: Decimal.Value) =>
    formatPrice(convertUsd(usd, perUsd), currency);

  function renderChart() {
    if (points === undefined) {
      return chartFailure ? (
        <ChartMessage
          text={t(`asset.chart.${chartFailure}`)}
          onRetry={chartFailure === 'failed' ? onRetry : undefined}
        />
      ) : (
        <Skeleton height={CHART_AREA_HEIGHT} radius={RADII.panel} />
      );
    }
    const [firstPoint, ...laterPoints] = points;
    const lastPoint = laterPoints.at(-1);
    if (!firstPoint || !lastPoint) {
      return <ChartMessage text={t('asset.chart.empty')} />;
    }
    const prices = points.map(({usd}) => usd);
    const low = formatUsd(Decimal.min(...prices));
    const high = formatUsd(Decimal.max(...prices));
    return (
      <View>
        <PriceChart
          key={range}
          points={points}
          summary={t('asset.chart.summary', {
            period: t(`asset.chart.periods.${range}`),
            start: formatUsd(firstPoint.usd),
            end: formatUsd(lastPoint.usd),
            low,
            high,
          })}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
        <View aria-hidden style={styles.extremes}>
          <Text variant="caption" color="textSecondary">
            {t('asset.chart.low', {price: low})}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('asset.chart.high', {price: high})}
          </Text>
        </View>
      </View>
    );
  }

  return (
    <View style={styles.section}>
      <PriceHeadline
        price={price}
        selectedPoint={
          selectedPoint && {
            value: convertUsd(selectedPoint.usd, perUsd),
            timeMs: selectedPoint.timeMs,
          }
        }
        currency={currency}
        nowMs={nowMs}
      />
      {renderChart()}
      <SegmentedControl
        label={t('asset.chart.period')}
        options={RANGE_OPTIONS}
        value={range}
        onChange={onRangeChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: SPACING.md},
  message: {
    minHeight: CHART_AREA_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  extremes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
