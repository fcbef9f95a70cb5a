import {StyleSheet, View} from 'react-native';

import type {ClassifiedToken} from '@app/core/tokens/token-classification';
import {t} from '@app/i18n/i18n';
import {SPACING} from '@app/theme/metrics';

import {TokenIcon} from '../tokens/token-icon';
import {AmountText} from '../ui/amount-text';
import {Skeleton} from '../ui/skeleton';
import {Text} from '../ui/text';

interface UnpricedHeadlineProps {
  token: ClassifiedToken;
  /** `undefined` while it loads. */
  balanceText: string | undefined;
}

/** Replaces the price and the chart. */
export function UnpricedHeadline({token, balanceText}: UnpricedHeadlineProps) {
  return (
    <View style={styles.headline}>
      <TokenIcon token={token} size={64} />
      <Text variant="secondary" color="textSecondary" align="center">
        {token.name || t('asset.balance')}
      </Text>
      {balanceText === undefined ? (
        <Skeleton width={180} height={36} />
      ) : (
        <AmountText variant="title" align="center" style={styles.balance}>
          {balanceText}
        </AmountText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  balance: {alignSelf: 'stretch'},
});
