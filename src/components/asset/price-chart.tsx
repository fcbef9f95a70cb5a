import {useEffect, useId, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {
  Circle,
  Defs,
  Line,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';

import {
  computeChartGeometry,
  findNearestIndex,
} from '@app/core/prices/chart-geometry';
import type {ChartPoint} from '@app/core/prices/price';
import {DURATIONS_MS} from '@app/theme/metrics';
import {useTheme} from '@app/theme/theme';

import {useHaptics} from '../ui/native-ui-context';

export const CHART_HEIGHT = 176;

const INSETS = {top: 12, right: 10, bottom: 24};
const MARKER_RADIUS = 4.5;
const REVEAL_TIMING = {
  duration: DURATIONS_MS.slow,
  easing: Easing.out(Easing.cubic),
};

interface PriceChartProps {
  /** At least two, oldest first. */
  points: readonly ChartPoint[];
  /** Read by screen readers in place of the drawing. */
  summary: string;
  selectedIndex: number | null;
  /** Called with the point under the finger, and with `null` when the finger lifts. */
  onSelect: (index: number | null) => void;
}

/** Draws itself from left to right when it mounts. */
export function PriceChart({
  points,
  summary,
  selectedIndex,
  onSelect,
}: PriceChartProps) {
  const {colors} = useTheme();
  const playHaptic = useHaptics();
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const {positions, linePath, areaPath} = useMemo(
    () =>
      computeChartGeometry(points, {
        width,
        height: CHART_HEIGHT,
        insets: INSETS,
      }),
    [points, width],
  );

  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, REVEAL_TIMING));
  }, [progress]);
  const revealStyle = useAnimatedStyle(() => ({
    width: `${progress.get() * 100}%`,
  }));

  const selectPoint = ({x}: {x: number}) =>
    onSelect(findNearestIndex(positions, x));
  const gesture = usePanGesture({
    testID: 'price-chart',
    runOnJS: true,
    // A vertical drag scrolls the screen instead.
    activeOffsetX: [-6, 6],
    failOffsetY: [-12, 12],
    onBegin: selectPoint,
    onActivate: () => playHaptic('selection'),
    onUpdate: selectPoint,
    onFinalize: () => onSelect(null),
  });

  const marker = positions.at(selectedIndex ?? -1);
  const color = colors.chartPrimary;
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={summary}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.chart}>
        <Animated.View style={[styles.reveal, revealStyle]}>
          <Svg width={width} height={CHART_HEIGHT} style={styles.drawing}>
            <Defs>
              <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                <Stop offset="0" stopColor={color} stopOpacity={0.26} />
                <Stop offset="1" stopColor={color} stopOpacity={0} />
              </LinearGradient>
            </Defs>
            <Path d={areaPath} fill={`url(#${gradientId})`} />
            <Path
              d={linePath}
              fill="none"
              stroke={color}
              strokeWidth={2.2}
              strokeLinejoin="round"
            />
            {marker && selectedIndex !== null && (
              <>
                <Line
                  x1={marker.x}
                  x2={marker.x}
                  y1={0}
                  y2={CHART_HEIGHT}
                  stroke={colors.textSecondary}
                  strokeDasharray="2 4"
                />
                <Circle
                  cx={marker.x}
                  cy={marker.y}
                  r={2 * MARKER_RADIUS}
                  fill={color}
                  opacity={0.25}
                />
              </>
            )}
            {marker && (
              <Circle
                cx={marker.x}
                cy={marker.y}
                r={MARKER_RADIUS}
                fill={color}
              />
            )}
          </Svg>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chart: {height: CHART_HEIGHT},
  reveal: {height: CHART_HEIGHT, overflow: 'hidden', pointerEvents: 'none'},
  drawing: {position: 'absolute'},
});
