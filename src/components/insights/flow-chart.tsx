import Decimal from 'decimal.js';
import {StyleSheet, View} from 'react-native';

import {Text} from '@app/components/ui/text';
import type {FlowBucket} from '@app/core/insights/insights';
import type {InsightsPeriod} from '@app/core/insights/period';
import {t} from '@app/i18n/i18n';
import {formatTime, formatWeekday} from '@app/i18n/time-format';
import {SPACING} from '@app/theme/metrics';
import {useTheme} from '@app/theme/theme';

import {FlowBar} from './flow-bar';

const CHART_HEIGHT = 76;
const MIN_BAR_HEIGHT = 5;
const EMPTY_BAR_HEIGHT = 2;
const WEEKDAY_LABEL_LENGTH = 3;

interface FlowChartProps {
  buckets: readonly FlowBucket[];
  period: InsightsPeriod;
  formatValue: (value: Decimal) => string;
}

/** In 24 hours only every other bucket is labelled, because seven times would touch on a small phone. */
function getAxisLabel(
  period: InsightsPeriod,
  time: string,
  index: number,
): string {
  if (period === '7d') {
    return time.slice(0, WEEKDAY_LABEL_LENGTH);
  }
  return index % 2 === 0 ? time : '';
}

/** A pair of bars for each bucket: in at the left, out at the right. */
export function FlowChart({buckets, period, formatValue}: FlowChartProps) {
  const {colors} = useTheme();
  const maxValue = Decimal.max(
    ...buckets.flatMap(({inValue, outValue}) => [inValue, outValue]),
  );
  const describeBar = (value: Decimal, color: string) =>
    value.isZero()
      ? {height: EMPTY_BAR_HEIGHT, color: colors.track}
      : {
          height: Math.max(
            MIN_BAR_HEIGHT,
            value.div(maxValue).toNumber() * CHART_HEIGHT,
          ),
          color,
        };

  return (
    <View style={styles.chart}>
      {buckets.map(({startTimeMs, inValue, outValue}, index) => {
        const time =
          period === '7d'
            ? formatWeekday(startTimeMs)
            : formatTime(startTimeMs);
        return (
          <View
            key={`${period}/${startTimeMs}`}
            accessible
            role="img"
            aria-label={t('insights.bucket', {
              time,
              inValue: formatValue(inValue),
              outValue: formatValue(outValue),
            })}
            style={styles.bucket}>
            <View style={styles.bars}>
              <FlowBar {...describeBar(inValue, colors.chartPrimary)} />
              <FlowBar {...describeBar(outValue, colors.textDisabled)} />
            </View>
            <Text
              variant="tabLabel"
              weight="regular"
              color="textSecondary"
              align="center"
              numberOfLines={1}>
              {getAxisLabel(period, time, index)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {flexDirection: 'row'},
  bucket: {flex: 1, gap: SPACING.xs},
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 3,
    height: CHART_HEIGHT,
  },
});
