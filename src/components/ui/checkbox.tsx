import Check from 'lucide-react-native/icons/check';
import {View} from 'react-native';

import {RADII, SPACING} from '@app/theme/metrics';
import {createThemedStyles} from '@app/theme/themed-styles';

import {Icon} from './icon';
import {Text} from './text';
import {Touchable} from './touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({label, isChecked, onChange}: CheckboxProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={label}
      onPress={() => onChange(!isChecked)}
      style={styles.row}>
      <View style={[styles.box, isChecked && styles.checked]}>
        {isChecked && (
          <Icon icon={Check} color="onAccent" size={16} strokeWidth={3} />
        )}
      </View>
      <Text variant="secondary" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.badge,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  checked: {borderColor: colors.accent, backgroundColor: colors.accent},
  label: {flex: 1, paddingVertical: SPACING.xs},
}));
