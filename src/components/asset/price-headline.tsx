import {millisecondsInMinute} from 'date-fns/constants';
import type Decimal from 'decimal.js';
import {StyleSheet, View} from 'react-native';

import {
  computeStartValue,
  formatPercent,
  formatPrice,
  formatPriceChange,
  getChangeDirection,
} from '@app/core/prices/fiat';
import type {FiatCurrency} from '@app/core/prices/price';
import type {TokenPrice} from '@app/core/tokens/portfolio';
import {t} from '@app/i18n/i18n';
import {formatDateTime, formatUpdatedTime} from '@app/i18n/time-format';
import {CHANGE_COLORS} from '@app/theme/colors';
import {SPACING} from '@app/theme/metrics';

import {AmountText} from '../ui/amount-text';
import {Skeleton} from '../ui/skeleton';
import {Text} from '../ui/text';

/** Several refreshes have failed or left the symbol out. */
const STALE_PRICE_AGE_MS = 5 * millisecondsInMinute;

interface PriceHeadlineProps {
  /** `undefined` while it loads, and `null` when there is none. */
  price: TokenPrice | null | undefined;
  /** The chart point under the finger, which replaces the current price. */
  selectedPoint: {value: Decimal; timeMs: number} | undefined;
  currency: FiatCurrency;
  nowMs: number;
}

function PriceChange({
  price,
  currency,
}: {
  price: TokenPrice;
  currency: FiatCurrency;
}) {
  const {value, change24hPercent} = price;
  if (change24hPercent === null) {
    return t('asset.noChange');
  }
  const amount = value.minus(computeStartValue(value, change24hPercent));
  return (
    <>
      <Text
        variant="secondary"
        weight="semibold"
        color={CHANGE_COLORS[getChangeDirection(change24hPercent)]}>
        {t('asset.change', {
          amount: formatPriceChange(amount, value, currency),
          percent: formatPercent(change24hPercent),
        })}
      </Text>{' '}
      {t('asset.changePeriod')}
    </>
  );
}

function PriceCaption({
  price,
  selectedPoint,
  currency,
  nowMs,
}: PriceHeadlineProps) {
  if (selectedPoint) {
    return formatDateTime(selectedPoint.timeMs, nowMs);
  }
  if (!price) {
    return t('asset.priceUnavailableText');
  }
  if (nowMs - price.updatedTimeMs > STALE_PRICE_AGE_MS) {
    return t('asset.stalePrice', {
      updated: formatUpdatedTime(price.updatedTimeMs, nowMs),
    });
  }
  return <PriceChange price={price} currency={currency} />;
}

export function PriceHeadline(props: PriceHeadlineProps) {
  const {price, selectedPoint, currency} = props;
  if (price === undefined) {
    return (
      <View style={styles.skeleton}>
        <Skeleton width={160} height={36} />
        <Skeleton width={200} height={14} />
      </View>
    );
  }
  const value = selectedPoint?.value ?? price?.value;
  return (
    <View style={styles.headline}>
      {value ? (
        <AmountText variant="balance">
          {formatPrice(value, currency)}
        </AmountText>
      ) : (
        <Text variant="subtitle">{t('asset.priceUnavailable')}</Text>
      )}
      <Text variant="secondary" color="textSecondary">
        <PriceCaption {...props} />
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: {minHeight: 62, justifyContent: 'flex-end'},
  skeleton: {minHeight: 62, justifyContent: 'flex-end', gap: SPACING.sm},
});
