import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  type SharedValue,
  clamp,
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated';

import {SPACING} from '@app/theme/metrics';

const NEIGHBOR_SCALE = 0.9;
/** The width of a neighbouring card that shows in the gutter. */
const NEIGHBOR_VISIBLE_WIDTH = 10;

interface PagerPageProps {
  index: number;
  width: number;
  scrollOffset: SharedValue<number>;
  isCurrent: boolean;
  children: ReactNode;
}

/** Shrinks its card as the card leaves the centre. */
export function PagerPage({
  index,
  width,
  scrollOffset,
  isCurrent,
  children,
}: PagerPageProps) {
  const neighborScale = useReducedMotion() ? 1 : NEIGHBOR_SCALE;
  const cardWidth = width - 2 * SPACING.gutter;
  const neighborShift =
    (cardWidth * (1 - neighborScale)) / 2 +
    SPACING.gutter +
    NEIGHBOR_VISIBLE_WIDTH;
  const motionStyle = useAnimatedStyle(() => {
    const distance = clamp(index - scrollOffset.get() / width, -1, 1);
    return {
      transform: [
        {translateX: -distance * neighborShift},
        {scale: 1 - Math.abs(distance) * (1 - neighborScale)},
      ],
    };
  });
  return (
    <View aria-hidden={!isCurrent} style={[styles.page, {width}]}>
      <Animated.View style={[styles.card, motionStyle]}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {flexGrow: 1, paddingHorizontal: SPACING.gutter},
  card: {flexGrow: 1},
});
