import Copy from 'lucide-react-native/icons/copy';
import {StyleSheet, View} from 'react-native';

import {t} from '@app/i18n/i18n';
import {SPACING} from '@app/theme/metrics';

import {AddressText} from '../ui/address-text';
import {IconButton} from '../ui/icon-button';
import {Panel} from '../ui/panel';
import {Text} from '../ui/text';

interface ContractPanelProps {
  contractAddress: string;
  onCopy: () => void;
}

export function ContractPanel({contractAddress, onCopy}: ContractPanelProps) {
  return (
    <Panel style={styles.panel}>
      <View style={styles.labels}>
        <Text variant="secondary" color="textSecondary">
          {t('tokens.contract')}
        </Text>
        <AddressText address={contractAddress} />
      </View>
      <IconButton
        icon={Copy}
        label={t('tokens.copyContract')}
        color="accent"
        size={20}
        onPress={onCopy}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs},
  labels: {flex: 1, gap: SPACING.xs},
});
