import {type DimensionValue, StyleSheet, View} from 'react-native';

import {RADII} from '@app/theme/metrics';
import {useTheme} from '@app/theme/theme';

import {Shimmer} from './shimmer';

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
  const frame = {
    width,
    height,
    borderRadius: radius,
    backgroundColor: isOnCard ? colors.cardOverlay : colors.border,
  };
  return (
    <View aria-hidden style={[styles.block, frame]}>
      <Shimmer
        color={colors.onCard}
        opacity={isOnCard || isDark ? 0.08 : 0.6}
      />
    </View>
  );
}

const styles = StyleSheet.create({block: {overflow: 'hidden'}});
