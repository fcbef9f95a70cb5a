import {memo, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, Path, RadialGradient, Stop} from 'react-native-svg';

import type {ColorToken} from '@app/theme/colors';
import {useTheme} from '@app/theme/theme';

import {buildLatticePath} from './lattice-path';

interface LatticeProps {
  /** The distance from the corner at which the pattern has faded out. */
  size: number;
  color?: ColorToken;
  /** The opacity at the corner. */
  opacity?: number;
  cellSize?: number;
}

/** The brand's pattern. It positions itself in the top right corner of its parent and fades from there. */
export const Lattice = memo(function LatticeView({
  size,
  color = 'chartPrimary',
  opacity = 0.6,
  cellSize = 32,
}: LatticeProps) {
  const {colors} = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={size} height={size} style={styles.pattern}>
        <Defs>
          <RadialGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            cx={size}
            cy={0}
            r={size}>
            <Stop offset="0" stopColor={colors[color]} stopOpacity={opacity} />
            <Stop offset="1" stopColor={colors[color]} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Path
          d={buildLatticePath(size, size, cellSize)}
          fill="none"
          stroke={`url(#${gradientId})`}
          strokeWidth={1.2}
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  pattern: {position: 'absolute', top: 0, right: 0},
});
