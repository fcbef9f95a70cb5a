import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

import {DURATIONS_MS, RADII} from '@app/theme/metrics';
import {createThemedStyles} from '@app/theme/themed-styles';

import {useHaptics} from './native-ui-context';
import {Text} from './text';
import {Touchable} from './touchable';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: ReadonlyArray<{value: Value; label: string}>;
  value: Value;
  onChange: (value: Value) => void;
}

/** Two to five exclusive choices. Each segment has the role `radio`. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const playHaptic = useHaptics();
  const segmentPercent = 100 / options.length;
  const selectedIndex = options.findIndex(option => option.value === value);
  const position = useDerivedValue(() =>
    withTiming(selectedIndex, {duration: DURATIONS_MS.fast}),
  );
  const indicatorStyle = useAnimatedStyle(() => ({
    left: `${position.get() * segmentPercent}%`,
    width: `${segmentPercent}%`,
  }));
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      <Animated.View style={[styles.indicatorFrame, indicatorStyle]}>
        <View style={styles.indicator} />
      </Animated.View>
      {options.map(option => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => {
            playHaptic('selection');
            onChange(option.value);
          }}
          style={styles.segment}>
          <Text
            variant="secondary"
            weight="semibold"
            align="center"
            maxFontSizeMultiplier={1.3}
            numberOfLines={1}
            adjustsFontSizeToFit
            color={option.value === value ? 'textPrimary' : 'textSecondary'}>
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    borderRadius: 14,
    backgroundColor: colors.surface,
  },
  indicatorFrame: {position: 'absolute', top: 0, bottom: 0, padding: 3},
  indicator: {
    flex: 1,
    borderRadius: RADII.tile,
    backgroundColor: colors.raisedSurface,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
  segment: {flex: 1},
}));
