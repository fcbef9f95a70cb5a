import {type ReactNode, useState} from 'react';
import {View} from 'react-native';

import {RADII, SPACING} from '@app/theme/metrics';
import {createThemedStyles} from '@app/theme/themed-styles';

import {FieldError} from './field-error';
import {Text} from './text';
import {TextInput, type TextInputProps} from './text-input';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Tints the field, appears below it and is announced. */
  error?: string | null;
  /** A grey line below the field, replaced by `error`. */
  hint?: string;
  /** Actions at the right edge, usually `IconButton`s with `color="accent"`. */
  trailing?: ReactNode;
}

/** A labelled input. Other props go to the input; `style` can give a multiline input a `minHeight`. */
export function TextField({
  label,
  error,
  hint,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Text
        variant="secondary"
        weight="medium"
        color="textSecondary"
        aria-hidden>
        {label}
      </Text>
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          !!error && styles.invalid,
        ]}>
        <TextInput
          aria-label={label}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            style,
          ]}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {error ? <FieldError message={error} /> : null}
      {!error && hint ? (
        <Text variant="secondary" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {gap: SPACING.sm},
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.panel,
    borderWidth: 1.5,
    borderColor: colors.inputBackground,
    backgroundColor: colors.inputBackground,
  },
  focused: {borderColor: colors.accent},
  invalid: {borderColor: colors.error, backgroundColor: colors.errorBackground},
  input: {flex: 1, minWidth: 0, minHeight: 54, paddingHorizontal: SPACING.lg},
  multiline: {
    minHeight: 76,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.lg,
    lineHeight: 22,
    textAlignVertical: 'top',
  },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -SPACING.sm,
    paddingRight: SPACING.sm,
  },
}));
