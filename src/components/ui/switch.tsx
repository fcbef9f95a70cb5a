import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {DURATIONS_MS} from '@app/theme/metrics';
import {createThemedStyles} from '@app/theme/themed-styles';

import {useHaptics} from './native-ui-context';
import {Touchable} from './touchable';

const THUMB_TRAVEL = 20;

interface SwitchProps {
  /** Read by screen readers. The row beside the switch shows the text. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** Moves only when `isOn` changes, so a setting that needs the passcode does not flip early. */
export function Switch({label, isOn, onChange}: SwitchProps) {
  const styles = useStyles();
  const playHaptic = useHaptics();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: DURATIONS_MS.fast,
        }),
      },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => {
        playHaptic('selection');
        onChange(!isOn);
      }}>
      <View style={[styles.track, isOn && styles.on]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    width: 51,
    padding: 2,
    borderRadius: 16,
    backgroundColor: colors.textDisabled,
  },
  on: {backgroundColor: colors.chartPrimary},
  thumb: {
    width: 27,
    height: 27,
    borderRadius: 14,
    backgroundColor: colors.onCard,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
}));
