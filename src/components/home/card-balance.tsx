import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

import {Skeleton} from '@app/components/ui/skeleton';
import {Text} from '@app/components/ui/text';
import {computeFittingFontSize} from '@app/core/amount-layout';
import {SPACING} from '@app/theme/metrics';
import {TEXT_VARIANTS} from '@app/theme/typography';

export interface BalanceText {
  amount: string;
  detail: string;
  /** The date of the exchange rate, when `amount` is converted. */
  footnote?: string;
}

/** The total on an address card. A `text` of `null` shows a skeleton. */
export function CardBalance({text}: {text: BalanceText | null}) {
  const availableWidth = useSafeAreaFrame().width - 4 * SPACING.gutter;
  if (text === null) {
    return (
      <View style={styles.skeleton}>
        <Skeleton width={170} height={36} isOnCard />
        <Skeleton width={130} height={14} isOnCard />
      </View>
    );
  }
  const fontSize = Math.min(
    TEXT_VARIANTS.balance.style.fontSize,
    computeFittingFontSize(text.amount, availableWidth),
  );
  return (
    <View accessible>
      <Text
        variant="balance"
        color="onCard"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={{fontSize}}>
        {text.amount}
      </Text>
      <Text variant="secondary" color="onCard" maxFontSizeMultiplier={1.5}>
        {text.detail}
      </Text>
      {text.footnote !== undefined && (
        <Text
          variant="caption"
          color="onCard"
          maxFontSizeMultiplier={1.5}
          style={styles.footnote}>
          {text.footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: {gap: 6, paddingTop: 4, paddingBottom: 2},
  footnote: {marginTop: 2},
});
