import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Copy from 'lucide-react-native/icons/copy';
import Layers from 'lucide-react-native/icons/layers';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {ActionTile} from '@app/components/ui/action-tile';
import {ButtonRow} from '@app/components/ui/button-row';
import {Icon} from '@app/components/ui/icon';
import {Text} from '@app/components/ui/text';
import {Touchable} from '@app/components/ui/touchable';
import {WalletCard} from '@app/components/ui/wallet-card';
import {shortenAddress} from '@app/core/address';
import type {WalletAddress} from '@app/core/keys/wallet';
import {t} from '@app/i18n/i18n';
import {SPACING} from '@app/theme/metrics';

interface AddressCardProps {
  address: WalletAddress;
  colorIndex: number;
  /** Every action applies to the selected address, so other cards disable theirs. */
  isEnabled: boolean;
  canSend: boolean;
  canStake: boolean;
  onCopy: () => void;
  onSend: () => void;
  onReceive: () => void;
  onStake: () => void;
  /** A `CardBalance`. */
  children: ReactNode;
}

export function AddressCard({
  address,
  colorIndex,
  isEnabled,
  canSend,
  canStake,
  onCopy,
  onSend,
  onReceive,
  onStake,
  children,
}: AddressCardProps) {
  const shortAddress = shortenAddress(address.base58);
  return (
    <WalletCard colorIndex={colorIndex} style={styles.card}>
      <View style={styles.topLine}>
        <Text
          variant="secondary"
          weight="semibold"
          color="onCard"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.name}>
          {address.name}
        </Text>
        <Touchable
          aria-label={t('home.card.copyAddress', {address: shortAddress})}
          isDisabled={!isEnabled}
          onPress={() => onCopy()}
          style={styles.copyButton}>
          <Text variant="secondary" color="onCard" maxFontSizeMultiplier={1.4}>
            {shortAddress}
          </Text>
          <Icon icon={Copy} color="onCard" size={16} />
        </Touchable>
      </View>
      <View style={styles.balance}>{children}</View>
      <ButtonRow>
        <ActionTile
          icon={ArrowUpRight}
          label={t('home.card.send')}
          isOnCard
          isDisabled={!isEnabled || !canSend}
          onPress={onSend}
        />
        <ActionTile
          icon={ArrowDownLeft}
          label={t('home.card.receive')}
          isOnCard
          isDisabled={!isEnabled}
          onPress={onReceive}
        />
        <ActionTile
          icon={Layers}
          label={t('home.card.stake')}
          isOnCard
          isDisabled={!isEnabled || !canStake}
          onPress={onStake}
        />
      </ButtonRow>
    </WalletCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
    paddingHorizontal: SPACING.gutter,
  },
  topLine: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  name: {flex: 1},
  copyButton: {flexDirection: 'row', alignItems: 'center', gap: 6},
  balance: {flexGrow: 1, paddingTop: SPACING.sm, paddingBottom: SPACING.lg},
});
