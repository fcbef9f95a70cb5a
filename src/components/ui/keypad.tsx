import type {LucideIcon} from 'lucide-react-native';
import Delete from 'lucide-react-native/icons/delete';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import useLatestCallback from 'use-latest-callback';

import {t} from '@app/i18n/i18n';
import type {ColorToken} from '@app/theme/colors';
import {SIZES} from '@app/theme/metrics';

import {Icon} from './icon';
import {useHaptics} from './native-ui-context';
import {Text} from './text';
import {Touchable} from './touchable';
import {useIsCompactHeight} from './use-is-compact-height';

const DIGIT_ROWS = ['123', '456', '789'];
const KEY_HEIGHTS = {
  regular: {standard: 58, compact: SIZES.touchTarget},
  large: {standard: 76, compact: 56},
};

interface KeypadKey {
  /** Read by screen readers. */
  label: string;
  /** A key shows either `text` or `icon`. */
  text?: string;
  icon?: LucideIcon;
  color?: ColorToken;
  onPress: () => void;
  onLongPress?: () => void;
}

interface KeypadProps {
  onDigit: (digit: string) => void;
  onDelete: () => void;
  /** A long press on the delete key. */
  onClear?: () => void;
  /** The decimal point, or biometrics. */
  bottomLeftKey?: KeypadKey;
  /** `large` is for the passcode. Both sizes shrink on short phones. */
  size?: 'regular' | 'large';
  isDisabled?: boolean;
}

export function Keypad({
  onDigit,
  onDelete,
  onClear,
  bottomLeftKey,
  size = 'regular',
  isDisabled = false,
}: KeypadProps) {
  const height =
    KEY_HEIGHTS[size][useIsCompactHeight() ? 'compact' : 'standard'];
  // With a stable handler, the digit keys do not render at each press.
  const handleDigit = useLatestCallback(onDigit);
  const renderDigit = (digit: string) => (
    <DigitKey
      key={digit}
      digit={digit}
      isDisabled={isDisabled}
      onDigit={handleDigit}
    />
  );
  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits} style={[styles.row, {height}]}>
          {Array.from(digits, renderDigit)}
        </View>
      ))}
      <View style={[styles.row, {height}]}>
        {bottomLeftKey ? (
          <Key {...bottomLeftKey} isDisabled={isDisabled} />
        ) : (
          <View style={styles.key} />
        )}
        {renderDigit('0')}
        <Key
          label={t('common.deleteDigit')}
          icon={Delete}
          isDisabled={isDisabled}
          onPress={onDelete}
          onLongPress={onClear}
        />
      </View>
    </View>
  );
}

interface DigitKeyProps {
  digit: string;
  isDisabled: boolean;
  onDigit: (digit: string) => void;
}

const DigitKey = memo(function DigitKeyView({
  digit,
  isDisabled,
  onDigit,
}: DigitKeyProps) {
  return (
    <Key
      label={digit}
      text={digit}
      isDisabled={isDisabled}
      onPress={() => onDigit(digit)}
    />
  );
});

function Key({
  label,
  text,
  icon,
  color,
  onPress,
  onLongPress,
  isDisabled,
}: KeypadKey & {isDisabled: boolean}) {
  const playHaptic = useHaptics();
  const keyColor = isDisabled ? 'textDisabled' : color;
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      onLongPress={onLongPress}
      style={styles.key}>
      {icon ? (
        <Icon icon={icon} color={keyColor} size={28} />
      ) : (
        <Text variant="keypad" color={keyColor}>
          {text}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  keypad: {alignSelf: 'stretch'},
  row: {flexDirection: 'row'},
  key: {flex: 1, alignItems: 'center'},
});
