import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type {ColorToken} from '@app/theme/colors';
import {DURATIONS_MS} from '@app/theme/metrics';
import {useTheme} from '@app/theme/theme';

export const SEGMENT_BAR_HEIGHT = 10;

export interface Segment {
  label: string;
  color: ColorToken;
  amountSun: bigint;
}

/** Shares of a total, in a bar that grows from the left. It is decorative, so a legend gives the amounts. */
export function SegmentBar({segments}: {segments: readonly Segment[]}) {
  const {colors} = useTheme();
  const scale = useSharedValue(0);
  useEffect(() => {
    scale.set(withTiming(1, {duration: DURATIONS_MS.slow}));
  }, [scale]);
  const growthStyle = useAnimatedStyle(() => ({
    transform: [{scaleX: scale.get()}],
  }));
  return (
    <Animated.View aria-hidden style={[styles.bar, growthStyle]}>
      {segments
        .filter(({amountSun}) => amountSun > 0n)
        .map(({label, color, amountSun}) => (
          <View
            key={label}
            style={[
              styles.segment,
              {flexGrow: Number(amountSun), backgroundColor: colors[color]},
            ]}
          />
        ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', gap: 2, transformOrigin: 'left'},
  segment: {minWidth: 6, height: SEGMENT_BAR_HEIGHT, borderRadius: 4},
});
