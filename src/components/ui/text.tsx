import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
} from 'react-native';

import type {ColorToken} from '@app/theme/colors';
import {useTheme} from '@app/theme/theme';
import {
  FONT_FAMILIES,
  type FontWeight,
  TEXT_VARIANTS,
  type TextVariant,
} from '@app/theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  /** Overrides the variant's weight. */
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Equal-width digits, for columns of numbers and countdowns. */
  isTabular?: boolean;
}

/** All text. A nested `Text` inherits nothing, so repeat the `variant`. */
export function Text({
  variant = 'body',
  color = 'textPrimary',
  weight,
  align,
  isTabular = false,
  style,
  ...textProps
}: TextProps) {
  const {colors} = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxFontScale}
      {...textProps}
      style={[
        TEXT_VARIANTS[variant].style,
        {color: colors[color]},
        align && {textAlign: align},
        weight && {fontFamily: FONT_FAMILIES[weight]},
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: {fontVariant: ['tabular-nums']},
});
