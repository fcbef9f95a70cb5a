import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

const SWEEP_ANIMATION = {
  animationName: {
    from: {transform: [{translateX: '-100%'}]},
    to: {transform: [{translateX: '100%'}]},
  },
  animationDuration: 1600,
  animationIterationCount: 'infinite',
} as const;

interface ShimmerProps {
  color: string;
  /** At the centre of the band. */
  opacity: number;
}

/** A soft band that sweeps across its parent. */
export function Shimmer({color, opacity}: ShimmerProps) {
  const gradientId = useId();
  if (useReducedMotion()) {
    return null;
  }
  return (
    <View aria-hidden style={styles.frame}>
      <Animated.View style={[styles.band, SWEEP_ANIMATION]}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId}>
              <Stop offset="0" stopColor={color} stopOpacity={0} />
              <Stop offset="0.5" stopColor={color} stopOpacity={opacity} />
              <Stop offset="1" stopColor={color} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {position: 'absolute', inset: 0, overflow: 'hidden'},
  band: {flex: 1},
});
