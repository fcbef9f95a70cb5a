import type {LucideIcon} from 'lucide-react-native';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import type {ColorToken} from '@app/theme/colors';
import {RADII, SPACING} from '@app/theme/metrics';
import {useTheme} from '@app/theme/theme';

import {Icon} from './icon';
import {Spinner} from './spinner';
import {Text} from './text';
import {Touchable} from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

const VARIANT_COLORS: Record<
  ButtonVariant,
  {foreground: ColorToken; background?: ColorToken}
> = {
  primary: {foreground: 'onAccent', background: 'accent'},
  secondary: {foreground: 'accent', background: 'accentBackground'},
  destructive: {foreground: 'error', background: 'errorBackground'},
  text: {foreground: 'accent'},
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** 54, 46 or 34 points high. The touch target is never below 44. */
  size?: 'large' | 'medium' | 'small';
  icon?: LucideIcon;
  iconPosition?: 'start' | 'end';
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  'aria-label'?: string;
  /** Layout only, such as `flex: 1` in a row. */
  style?: StyleProp<ViewStyle>;
}

/** Stretches in a column. A small `text` button has no padding, so it aligns with the text around it. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  iconPosition = 'start',
  isLoading = false,
  isDisabled = false,
  'aria-label': ariaLabel = label,
  style,
}: ButtonProps) {
  const {colors} = useTheme();
  const {foreground, background} = VARIANT_COLORS[variant];
  const color = isDisabled ? 'textDisabled' : foreground;
  const isSmall = size === 'small';
  return (
    <Touchable
      aria-label={ariaLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={style}>
      <View
        style={[
          styles.frame,
          styles[size],
          background && {
            backgroundColor: colors[isDisabled ? 'border' : background],
          },
          isSmall && !background && styles.unpadded,
        ]}>
        <View
          style={[
            styles.content,
            iconPosition === 'end' && styles.reversed,
            isLoading && styles.invisible,
          ]}>
          {icon && <Icon icon={icon} color={color} size={isSmall ? 16 : 20} />}
          <Text
            variant={isSmall ? 'secondary' : 'body'}
            weight="semibold"
            color={color}
            align="center"
            maxFontSizeMultiplier={1.5}
            style={styles.label}>
            {label}
          </Text>
        </View>
        {isLoading && (
          <View style={styles.spinner} aria-hidden>
            <Spinner color={color} />
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    justifyContent: 'center',
    borderRadius: RADII.tile,
    paddingVertical: SPACING.xs,
  },
  large: {minHeight: 54, paddingHorizontal: SPACING.lg},
  medium: {minHeight: 46, paddingHorizontal: SPACING.gutter},
  small: {minHeight: 34, paddingHorizontal: 14, borderRadius: RADII.chip},
  unpadded: {paddingHorizontal: 0},
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  reversed: {flexDirection: 'row-reverse'},
  invisible: {opacity: 0},
  label: {flexShrink: 1},
  spinner: {position: 'absolute', inset: 0, justifyContent: 'center'},
});
