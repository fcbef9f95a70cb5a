import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import {View} from 'react-native';

import {Button} from '@app/components/ui/button';
import {Divider} from '@app/components/ui/divider';
import {t} from '@app/i18n/i18n';
import {RADII, SPACING} from '@app/theme/metrics';
import {createThemedStyles} from '@app/theme/themed-styles';

interface WalletActionsProps {
  walletName: string;
  onAddAddress: () => void;
  onScan: () => void;
}

/** The bottom of a wallet's panel. */
export function WalletActions({
  walletName: name,
  onAddAddress,
  onScan,
}: WalletActionsProps) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Divider />
      <View style={styles.buttons}>
        <Button
          label={t('wallets.addAddress')}
          aria-label={t('wallets.addAddressTo', {name})}
          icon={Plus}
          variant="text"
          size="small"
          onPress={onAddAddress}
        />
        <Button
          label={t('wallets.findActive')}
          aria-label={t('wallets.findActiveIn', {name})}
          icon={Search}
          variant="text"
          size="small"
          onPress={onScan}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xs,
    borderBottomLeftRadius: RADII.panel,
    borderBottomRightRadius: RADII.panel,
    backgroundColor: colors.surface,
  },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
}));
