import type {Ref} from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import {useTheme} from '@app/theme/theme';
import {createThemedStyles} from '@app/theme/themed-styles';
import {TEXT_VARIANTS} from '@app/theme/typography';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** A themed input with no frame. Forms use `TextField` or `SearchField`. */
export function TextInput({style, ...inputProps}: TextInputProps) {
  const {colors, isDark} = useTheme();
  const styles = useStyles();
  return (
    <NativeTextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={TEXT_VARIANTS.body.maxFontScale}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  input: {
    // No `lineHeight`: it shifts the text of a single-line input on iOS.
    fontFamily: TEXT_VARIANTS.body.style.fontFamily,
    fontSize: TEXT_VARIANTS.body.style.fontSize,
    color: colors.textPrimary,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
