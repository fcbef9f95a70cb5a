import {useId} from 'react';
import {type DimensionValue, StyleSheet, View} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {RADII} from '@app/theme/metrics';
import {useTheme} from '@app/theme/theme';

const SHIMMER_ANIMATION = {
  animationName: {
    from: {transform: [{translateX: '-100%'}]},
    to: {transform: [{translateX: '100%'}]},
  },
  animationDuration: 1600,
  animationIterationCount: 'infinite',
} as const;

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
  isOnCard?: boolean;
}

/** A shimmering block the size of a value that is loading. */
export function Skeleton({
  width = '100%',
  height,
  radius = Math.min(RADII.tile, height / 2),
  isOnCard = false,
}: SkeletonProps) {
  const {colors, isDark} = useTheme();
  const gradientId = useId();
  const isMotionReduced = useReducedMotion();
  const frame = {
    width,
    height,
    borderRadius: radius,
    backgroundColor: isOnCard ? colors.cardOverlay : colors.border,
  };
  const highlightOpacity = isOnCard || isDark ? 0.08 : 0.6;
  return (
    <View aria-hidden style={[styles.block, frame]}>
      {!isMotionReduced && (
        <Animated.View style={[styles.shimmer, SHIMMER_ANIMATION]}>
          <Svg width="100%" height="100%">
            <Defs>
              <LinearGradient id={gradientId}>
                <Stop offset="0" stopColor={colors.onCard} stopOpacity={0} />
                <Stop
                  offset="0.5"
                  stopColor={colors.onCard}
                  stopOpacity={highlightOpacity}
                />
                <Stop offset="1" stopColor={colors.onCard} stopOpacity={0} />
              </LinearGradient>
            </Defs>
            <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
          </Svg>
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: {overflow: 'hidden'},
  shimmer: {flex: 1},
});
