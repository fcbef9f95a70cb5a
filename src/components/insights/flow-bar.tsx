import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {DURATIONS_MS} from '@app/theme/metrics';

/** A vertical bar that grows to `height`. */
export function FlowBar({height, color}: {height: number; color: string}) {
  const shownHeight = useSharedValue(0);
  useEffect(() => {
    shownHeight.set(withTiming(height, {duration: DURATIONS_MS.slow}));
  }, [height, shownHeight]);
  const heightStyle = useAnimatedStyle(() => ({height: shownHeight.get()}));
  return (
    <Animated.View
      style={[styles.bar, {backgroundColor: color}, heightStyle]}
    />
  );
}

const styles = StyleSheet.create({
  bar: {width: '30%', maxWidth: 12, borderRadius: 4},
});
