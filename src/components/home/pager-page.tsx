import type {ReactNode} from 'react';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated';

import {SPACING} from '@app/theme/metrics';

const NEIGHBOR_SCALE = 0.9;
/** Half the gutter, so that the edge of a neighbouring card shows in the other half. */
const CARD_GAP = SPACING.gutter / 2;

interface PagerPageProps {
  index: number;
  width: number;
  /** The fractional index of the page at the centre. */
  position: SharedValue<number>;
  isCurrent: boolean;
  children: ReactNode;
}

/** Shrinks its card as the card leaves the centre. */
export function PagerPage({
  index,
  width,
  position,
  isCurrent,
  children,
}: PagerPageProps) {
  const neighborScale = useReducedMotion() ? 1 : NEIGHBOR_SCALE;
  const cardWidth = width - 2 * SPACING.gutter;
  const stride = (cardWidth * (1 + neighborScale)) / 2 + CARD_GAP;
  const motionStyle = useAnimatedStyle(() => {
    const distance = index - position.get();
    return {
      transform: [
        {translateX: distance * stride},
        {scale: 1 - Math.min(1, Math.abs(distance)) * (1 - neighborScale)},
      ],
    };
  });
  // The margins cancel the width, so the pages of a row overlap and all take the tallest one's height.
  const frame = {
    width: cardWidth,
    marginLeft: SPACING.gutter,
    marginRight: -cardWidth - SPACING.gutter,
  };
  return (
    <Animated.View aria-hidden={!isCurrent} style={[frame, motionStyle]}>
      {children}
    </Animated.View>
  );
}
