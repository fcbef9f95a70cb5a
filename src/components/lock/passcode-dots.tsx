import {useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import {PASSCODE_LENGTH} from '@app/core/lock/passcode';
import {t} from '@app/i18n/i18n';
import {SPACING} from '@app/theme/metrics';
import {createThemedStyles} from '@app/theme/themed-styles';

const SHAKE_OFFSETS = [-14, 12, -8, 5, 0];
const SHAKE_STEP_MS = 60;

interface PasscodeDotsProps {
  enteredCount: number;
  /** The dots shake each time this increases. */
  rejectionCount: number;
}

export function PasscodeDots({
  enteredCount,
  rejectionCount,
}: PasscodeDotsProps) {
  const styles = useStyles();
  const offset = useSharedValue(0);

  useEffect(() => {
    if (rejectionCount > 0) {
      const steps = SHAKE_OFFSETS.map(stepOffset =>
        withTiming(stepOffset, {duration: SHAKE_STEP_MS}),
      );
      offset.set(withSequence(...steps));
    }
  }, [offset, rejectionCount]);

  const shakeStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offset.get()}],
  }));

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={t('lock.enteredDigits', {
        enteredCount,
        total: PASSCODE_LENGTH,
      })}
      style={[styles.row, shakeStyle]}>
      {Array.from({length: PASSCODE_LENGTH}, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index < enteredCount ? styles.filled : styles.empty,
          ]}
        />
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', gap: SPACING.gutter, paddingVertical: SPACING.sm},
  dot: {width: 18, height: 18, borderRadius: 9},
  filled: {backgroundColor: colors.accent},
  empty: {backgroundColor: colors.textDisabled, transform: [{scale: 0.66}]},
}));
