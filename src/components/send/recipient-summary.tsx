import {StyleSheet, View} from 'react-native';

import {Button} from '@app/components/ui/button';
import {Panel} from '@app/components/ui/panel';
import {Text} from '@app/components/ui/text';
import {useIsCompactHeight} from '@app/components/ui/use-is-compact-height';
import {shortenAddress} from '@app/core/address';
import {sanitizeDisplayText} from '@app/core/text/invisible-characters';
import {t} from '@app/i18n/i18n';
import {SPACING} from '@app/theme/metrics';

import {AddressAvatar} from './address-avatar';

const ADDRESS_EDGE_LENGTH = 6;
const COMPACT_AVATAR_SIZE = 32;

interface RecipientSummaryProps {
  address: string;
  label: string | undefined;
  memo?: string;
  onChange: () => void;
}

/** The chosen recipient, above the amount. */
export function RecipientSummary({
  address,
  label,
  memo,
  onChange,
}: RecipientSummaryProps) {
  const isCompact = useIsCompactHeight();
  return (
    <Panel style={isCompact ? styles.compactPanel : styles.panel}>
      <View style={styles.row}>
        <AddressAvatar
          address={address}
          label={label}
          size={isCompact ? COMPACT_AVATAR_SIZE : undefined}
        />
        <View style={styles.labels}>
          <Text weight="semibold" numberOfLines={1}>
            {label ?? t('send.recipient.unnamed')}
          </Text>
          <Text
            variant="secondary"
            maxFontSizeMultiplier={1.4}
            color="textSecondary"
            numberOfLines={1}>
            {shortenAddress(address, ADDRESS_EDGE_LENGTH)}
          </Text>
        </View>
        <Button
          label={t('send.recipient.change')}
          aria-label={t('send.recipient.changeLabel')}
          variant="text"
          size="small"
          onPress={onChange}
        />
      </View>
      {memo ? (
        <Text variant="secondary" color="textSecondary" numberOfLines={1}>
          {t('send.memo.summary', {memo: sanitizeDisplayText(memo)})}
        </Text>
      ) : null}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {gap: SPACING.sm, paddingVertical: SPACING.md},
  compactPanel: {paddingVertical: SPACING.xs},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  labels: {flex: 1},
});
