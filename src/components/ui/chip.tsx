import type {ReactNode} from 'react';
import {View} from 'react-native';

import {RADII, SPACING} from '@app/theme/metrics';
import {createThemedStyles} from '@app/theme/themed-styles';

import {Text} from './text';
import {Touchable} from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Set it on each chip of a filter, and omit it on a chip that is a plain button. */
  isSelected?: boolean;
  isDisabled?: boolean;
  /** About 18 points: a token's logo or an `Icon`. */
  leading?: ReactNode;
  trailing?: ReactNode;
  'aria-label'?: string;
}

/** 34 points high within a 44-point target. */
export function Chip({
  label,
  onPress,
  isSelected,
  isDisabled,
  leading,
  trailing,
  'aria-label': ariaLabel = label,
}: ChipProps) {
  const styles = useStyles();
  const enabledColor = isSelected ? 'background' : 'textPrimary';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={ariaLabel}
      isDisabled={isDisabled}
      onPress={() => onPress()}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {leading}
        <Text
          maxFontSizeMultiplier={1.5}
          variant="secondary"
          weight="semibold"
          color={isDisabled ? 'textDisabled' : enabledColor}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </Text>
        {trailing}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 34,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.chip,
    backgroundColor: colors.inputBackground,
  },
  selected: {backgroundColor: colors.textPrimary},
  label: {flexShrink: 1},
}));
