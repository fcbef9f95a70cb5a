import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ScanLine from 'lucide-react-native/icons/scan-line';
import {StyleSheet, View} from 'react-native';

import {Badge} from '@app/components/ui/badge';
import {Header} from '@app/components/ui/header';
import {Icon} from '@app/components/ui/icon';
import {IconButton} from '@app/components/ui/icon-button';
import {Text} from '@app/components/ui/text';
import {Touchable} from '@app/components/ui/touchable';
import {MAINNET_ID, type NetworkId} from '@app/core/chain/network';
import {t} from '@app/i18n/i18n';
import {getNetworkName} from '@app/i18n/network-name';
import {SPACING} from '@app/theme/metrics';

interface HomeHeaderProps {
  walletName: string;
  networkId: NetworkId;
  areBalancesHidden: boolean;
  isScanDisabled: boolean;
  onToggleBalances: () => void;
  onOpenWallets: () => void;
  onScan: () => void;
}

export function HomeHeader({
  walletName,
  networkId,
  areBalancesHidden,
  isScanDisabled,
  onToggleBalances,
  onOpenWallets,
  onScan,
}: HomeHeaderProps) {
  const networkName = getNetworkName(networkId);
  const isMainnet = networkId === MAINNET_ID;
  const name = isMainnet ? walletName : `${walletName}, ${networkName}`;
  return (
    <Header
      left={
        <IconButton
          icon={areBalancesHidden ? EyeOff : Eye}
          label={t(
            areBalancesHidden
              ? 'home.header.showBalances'
              : 'home.header.hideBalances',
          )}
          onPress={onToggleBalances}
        />
      }
      right={
        <IconButton
          icon={ScanLine}
          label={t('home.header.scan')}
          isDisabled={isScanDisabled}
          onPress={onScan}
        />
      }>
      <Touchable
        aria-label={t('home.header.switchWallet', {name})}
        onPress={() => onOpenWallets()}
        style={styles.switcher}>
        <View style={styles.nameLine}>
          <Text
            variant="heading"
            maxFontSizeMultiplier={1.5}
            numberOfLines={1}
            style={styles.name}>
            {walletName}
          </Text>
          <Icon icon={ChevronDown} size={20} />
        </View>
        {!isMainnet && <Badge label={networkName} tone="warning" />}
      </Touchable>
    </Header>
  );
}

const styles = StyleSheet.create({
  // With large text, the padding separates the network badge from the card.
  switcher: {flexShrink: 1, alignItems: 'center', paddingVertical: SPACING.xs},
  nameLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
  },
  name: {flexShrink: 1},
});
