import {StyleSheet} from 'react-native';

import {AddressText} from '@app/components/ui/address-text';
import {Text} from '@app/components/ui/text';
import {WalletCard} from '@app/components/ui/wallet-card';
import {t} from '@app/i18n/i18n';
import {SPACING} from '@app/theme/metrics';

interface WalletPreviewProps {
  name: string;
  address: string;
  colorIndex: number;
}

/** Shows the first address, because one mistyped word can still give a valid phrase of another wallet. */
export function WalletPreview({name, address, colorIndex}: WalletPreviewProps) {
  return (
    <WalletCard colorIndex={colorIndex} style={styles.card}>
      <Text variant="subtitle" color="onCard" numberOfLines={1}>
        {name}
      </Text>
      <Text variant="caption" color="onCard" style={styles.label}>
        {t('onboarding.name.firstAddress')}
      </Text>
      <AddressText address={address} color="onCard" />
    </WalletCard>
  );
}

const styles = StyleSheet.create({
  card: {minHeight: 164, marginTop: SPACING.md, padding: SPACING.gutter},
  label: {marginTop: 'auto', paddingTop: SPACING.lg},
});
