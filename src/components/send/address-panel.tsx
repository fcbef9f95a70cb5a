import {StyleSheet, View} from 'react-native';

import {AddressText} from '@app/components/ui/address-text';
import {Badge} from '@app/components/ui/badge';
import {Panel} from '@app/components/ui/panel';
import {Text} from '@app/components/ui/text';
import type {LabeledAddress} from '@app/core/recipients/labeled-address';
import {t} from '@app/i18n/i18n';
import {SPACING} from '@app/theme/metrics';

import {AddressAvatar} from './address-avatar';

const AVATAR_SIZE = 32;

interface AddressPanelProps {
  address: string;
  entry: LabeledAddress | undefined;
}

/** Confirms a valid recipient: its label, if it has one, and the address in groups of four. */
export function AddressPanel({address, entry}: AddressPanelProps) {
  return (
    <Panel style={styles.panel}>
      <View style={styles.titleLine}>
        <AddressAvatar
          address={address}
          label={entry?.label}
          size={AVATAR_SIZE}
        />
        <Text weight="semibold" style={styles.title}>
          {entry?.label ?? t('send.recipient.confirmTitle')}
        </Text>
        {entry?.kind === 'own' && (
          <Badge label={t('send.recipient.ownAddressBadge')} tone="success" />
        )}
      </View>
      <AddressText address={address} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {gap: SPACING.sm},
  titleLine: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  title: {flexShrink: 1, minWidth: 0},
});
