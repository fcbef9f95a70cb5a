import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {StyleSheet, View} from 'react-native';

import {IconButton} from '@app/components/ui/icon-button';
import {Text} from '@app/components/ui/text';
import type {Wallet} from '@app/core/keys/wallet';
import {t} from '@app/i18n/i18n';
import {SPACING} from '@app/theme/metrics';

interface WalletHeadingProps {
  wallet: Wallet;
  onOpenMenu: () => void;
}

export function WalletHeading({
  wallet: {name, wordCount},
  onOpenMenu,
}: WalletHeadingProps) {
  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <Text
          role="heading"
          variant="heading"
          numberOfLines={1}
          style={styles.name}>
          {name}
        </Text>
        <Text
          variant="secondary"
          maxFontSizeMultiplier={1.3}
          color="textSecondary"
          style={styles.count}>
          · {t('wallets.wordCount', {count: wordCount})}
        </Text>
      </View>
      <IconButton
        icon={Ellipsis}
        label={t('wallets.menu.open', {name})}
        onPress={onOpenMenu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md},
  labels: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: 6,
    paddingVertical: SPACING.sm,
  },
  name: {flexShrink: 1},
  count: {flexShrink: 0},
});
