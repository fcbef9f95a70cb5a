import Plus from 'lucide-react-native/icons/plus';
import {StyleSheet} from 'react-native';

import {Button} from '@app/components/ui/button';
import {Lattice} from '@app/components/ui/lattice';
import {Panel} from '@app/components/ui/panel';
import {Text} from '@app/components/ui/text';
import {t} from '@app/i18n/i18n';
import {SPACING} from '@app/theme/metrics';

interface AddAddressCardProps {
  isAdding: boolean;
  isDisabled: boolean;
  onAdd: () => void;
}

/** The last page of the address cards. */
export function AddAddressCard({
  isAdding,
  isDisabled,
  onAdd,
}: AddAddressCardProps) {
  return (
    <Panel style={styles.card}>
      <Lattice size={170} opacity={0.4} />
      <Text variant="heading" maxFontSizeMultiplier={1.3} align="center">
        {t('home.addAddress.title')}
      </Text>
      <Text
        variant="secondary"
        maxFontSizeMultiplier={1.3}
        color="textSecondary"
        align="center"
        style={styles.text}>
        {t('home.addAddress.text')}
      </Text>
      <Button
        label={t('home.addAddress.action')}
        icon={Plus}
        size="medium"
        isLoading={isAdding}
        isDisabled={isDisabled}
        onPress={onAdd}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    overflow: 'hidden',
  },
  text: {maxWidth: 220, marginBottom: SPACING.md},
});
