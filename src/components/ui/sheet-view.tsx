import X from 'lucide-react-native/icons/x';
import {type ReactNode, useEffect} from 'react';
import {Keyboard, Pressable, ScrollView, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';

import {t} from '@app/i18n/i18n';
import {DURATIONS_MS, RADII, SPACING} from '@app/theme/metrics';
import {createThemedStyles} from '@app/theme/themed-styles';
import {TEXT_VARIANTS} from '@app/theme/typography';

import {IconButton} from './icon-button';
import {KeyboardAvoider} from './keyboard-avoider';
import {Text} from './text';
import {useAnnouncement} from './use-announcement';
import {useKeyboardDismissal} from './use-keyboard-dismissal';
import {useTextScale} from './use-text-scale';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;
const TITLE_PADDING = 7;
const TIMING = {
  duration: DURATIONS_MS.standard,
  easing: Easing.out(Easing.cubic),
};

export interface SheetViewProps {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  /** Buttons pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /**
   * `scroll` fits the content, with the gutter and 12 points between children.
   * `list` is tall and unpadded, for a `List`.
   */
  layout?: 'scroll' | 'list';
  children?: ReactNode;
}

/** The backdrop and the panel of a `Sheet`. */
export function SheetView({
  isVisible,
  onClose,
  title,
  footer,
  layout = 'scroll',
  children,
}: SheetViewProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const isKeyboardDismissed = useKeyboardDismissal();
  const isOpen = isVisible && isKeyboardDismissed;
  // Centres the close button on the title's first line at every text size.
  const firstLineHeight =
    TEXT_VARIANTS.subtitle.style.lineHeight * useTextScale('subtitle') +
    2 * TITLE_PADDING;
  useAnnouncement(title);

  useEffect(() => {
    progress.set(withTiming(isOpen ? 1 : 0, TIMING));
  }, [isOpen, progress]);

  useEffect(() => {
    if (!isVisible) {
      Keyboard.dismiss();
    }
  }, [isVisible]);

  const dragGesture = usePanGesture({
    activeOffsetY: SPACING.sm,
    onUpdate: event => {
      dragOffset.set(Math.max(0, event.translationY));
    },
    onDeactivate: event => {
      if (
        event.translationY > DISMISS_DISTANCE ||
        event.velocityY > DISMISS_VELOCITY
      ) {
        scheduleOnRN(onClose);
      }
      dragOffset.set(withTiming(0, TIMING));
    },
  });

  const backdropStyle = useAnimatedStyle(() => ({opacity: progress.get()}));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [
      {translateY: `${(1 - progress.get()) * 100}%`},
      {translateY: dragOffset.get()},
    ],
  }));

  return (
    <KeyboardAvoider
      bottomInset={insets.bottom}
      style={[styles.frame, {paddingTop: insets.top + SPACING.md}]}>
      <Animated.View aria-hidden style={[styles.backdrop, backdropStyle]}>
        <Pressable
          testID="sheet-backdrop"
          tabIndex={-1}
          onPress={() => onClose()}
          style={styles.fill}
        />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-modal={isVisible}
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          layout === 'list' && styles.tallPanel,
          {paddingBottom: insets.bottom},
          panelStyle,
        ]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <Text role="heading" variant="subtitle" style={styles.title}>
                {title}
              </Text>
              <View style={[styles.close, {minHeight: firstLineHeight}]}>
                <IconButton
                  icon={X}
                  label={t('common.close')}
                  color="textSecondary"
                  onPress={onClose}
                />
              </View>
            </View>
          </View>
        </GestureDetector>
        {layout === 'scroll' ? (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            {isKeyboardDismissed && children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{isKeyboardDismissed && children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoider>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {flex: 1, justifyContent: 'flex-end'},
  fill: {flex: 1},
  backdrop: {position: 'absolute', inset: 0, backgroundColor: colors.backdrop},
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
  tallPanel: {height: '85%'},
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: 2,
    backgroundColor: colors.track,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.sm,
  },
  title: {flex: 1, minWidth: 0, paddingVertical: TITLE_PADDING},
  close: {justifyContent: 'center'},
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.lg,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
}));
