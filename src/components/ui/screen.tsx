import type {ReactNode} from 'react';
import {ScrollView, type StyleProp, View, type ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SPACING} from '@app/theme/metrics';
import {createThemedStyles} from '@app/theme/themed-styles';

import {KeyboardAvoider} from './keyboard-avoider';
import {useRefreshControl} from './use-refresh-control';

interface ScreenProps {
  /** A `Header`. */
  header?: ReactNode;
  /** Buttons, 8 points apart, pinned above the keyboard and the home bar. */
  footer?: ReactNode;
  /**
   * `scroll` has the gutter and puts 12 points between children.
   * `list` has neither, for a `List` that pads its own content.
   */
  layout?: 'scroll' | 'list';
  /** Omits the bottom inset, which the tab bar provides. */
  isTabScreen?: boolean;
  /** Pull-to-refresh for the `scroll` layout. Lists call `useRefreshControl`. */
  onRefresh?: () => Promise<unknown>;
  /** Artwork behind the whole screen, status bar included. */
  background?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The frame of every screen. The body fills the height, so a child with `flexGrow: 1` takes what is left. */
export function Screen({
  header,
  footer,
  layout = 'scroll',
  isTabScreen = false,
  onRefresh,
  background,
  contentStyle,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const bottomInset = isTabScreen ? 0 : insets.bottom;
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingBottom: bottomInset,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <KeyboardAvoider bottomInset={bottomInset} style={styles.screen}>
      {background}
      <View style={[styles.fill, safeAreaPadding]}>
        {header}
        {layout === 'scroll' ? (
          <ScrollView
            style={styles.fill}
            contentContainerStyle={[styles.content, contentStyle]}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoider>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  fill: {flex: 1},
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.md,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
}));
