import Copy from 'lucide-react-native/icons/copy';
import {StyleSheet, View} from 'react-native';

import {AddressText} from '@app/components/ui/address-text';
import {IconButton} from '@app/components/ui/icon-button';
import {Panel} from '@app/components/ui/panel';
import {Text} from '@app/components/ui/text';
import {t} from '@app/i18n/i18n';
import {SPACING} from '@app/theme/metrics';

interface ContractPanelProps {
  contractAddress: string;
  onCopy: () => void;
}

export function ContractPanel({contractAddress, onCopy}: ContractPanelProps) {
  return (
    <Panel style={styles.panel}>
      <View style={styles.heading}>
        <Text variant="secondary" color="textSecondary" style={styles.label}>
          {t('tokens.contract')}
        </Text>
        <IconButton
          icon={Copy}
          label={t('tokens.copyContract')}
          color="accent"
          size={18}
          onPress={onCopy}
        />
      </View>
      <AddressText address={contractAddress} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {paddingTop: SPACING.xs},
  // The margins take back the padding of the button's touch target.
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.md,
    marginBottom: -SPACING.xs,
  },
  label: {flex: 1},
});
