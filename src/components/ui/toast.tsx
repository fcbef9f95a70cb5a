import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {TONE_COLORS} from '@app/theme/colors';
import {DURATIONS_MS, SPACING} from '@app/theme/metrics';
import {createThemedStyles} from '@app/theme/themed-styles';

import {Icon} from './icon';
import type {ToastTone} from './overlay-context';
import {Text} from './text';
import {useAnnouncement} from './use-announcement';

const VISIBLE_TIMES_MS = {success: 2500, error: 5000};
const TONE_ICONS = {success: CircleCheck, error: CircleAlert};
const SLIDE_DISTANCE = 16;

interface ToastProps {
  message: string;
  tone: ToastTone;
  onHidden: () => void;
}

/** Rendered by `OverlayProvider`. Screens call `useToast`. */
export function Toast({message, tone, onHidden}: ToastProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  useAnnouncement(message);

  useEffect(() => {
    const duration = DURATIONS_MS.standard;
    progress.set(withTiming(1, {duration}));
    const timers = [
      setTimeout(
        () => progress.set(withTiming(0, {duration})),
        VISIBLE_TIMES_MS[tone],
      ),
      setTimeout(onHidden, VISIBLE_TIMES_MS[tone] + duration),
    ];
    return () => timers.forEach(timer => clearTimeout(timer));
  }, [onHidden, progress, tone]);

  const motionStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{translateY: (progress.get() - 1) * SLIDE_DISTANCE}],
  }));
  return (
    <View style={[styles.frame, {top: insets.top + SPACING.xs}]}>
      <Animated.View role="alert" style={[styles.toast, motionStyle]}>
        <Icon
          icon={TONE_ICONS[tone]}
          color={TONE_COLORS[tone].foreground}
          size={20}
        />
        <Text variant="secondary" weight="semibold" style={styles.message}>
          {message}
        </Text>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingVertical: 14,
    paddingHorizontal: SPACING.gutter,
    borderRadius: 24,
    backgroundColor: colors.raisedSurface,
    boxShadow: `0 4px 20px ${colors.shadow}`,
  },
  message: {flexShrink: 1, minWidth: 0},
}));
