import {useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type {ColorToken} from '@app/theme/colors';
import {DURATIONS_MS} from '@app/theme/metrics';
import {useTheme} from '@app/theme/theme';
import {createThemedStyles} from '@app/theme/themed-styles';

interface MeterProps {
  /** Read by screen readers. */
  label: string;
  /** The filled part, from 0 to 1. Values outside that range are clamped. */
  fraction: number;
  color?: ColorToken;
}

/** A bar that grows to its value. */
export function Meter({label, fraction, color = 'chartPrimary'}: MeterProps) {
  const {colors} = useTheme();
  const styles = useStyles();
  const percent = clamp(fraction, 0, 1) * 100;
  const shownPercent = useSharedValue(0);
  useEffect(() => {
    shownPercent.set(withTiming(percent, {duration: DURATIONS_MS.slow}));
  }, [percent, shownPercent]);
  const fillStyle = useAnimatedStyle(() => ({width: `${shownPercent.get()}%`}));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}>
      <Animated.View
        style={[styles.fill, {backgroundColor: colors[color]}, fillStyle]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    height: 6,
    borderRadius: 3,
    overflow: 'hidden',
    backgroundColor: colors.track,
  },
  fill: {height: 6, borderRadius: 3},
}));
