import type {ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface KeyboardAvoiderProps {
  /** The content's own padding for the home bar, which the keyboard may cover. */
  bottomInset: number;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Keeps a view that starts at the top of the window above the keyboard. An
 * edge-to-edge Android window is not resized for the keyboard, so both
 * platforms need padding. Where the window is resized, the overlap is zero.
 */
export function KeyboardAvoider({
  bottomInset,
  style,
  children,
}: KeyboardAvoiderProps) {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={style}>
      {children}
    </KeyboardAvoidingView>
  );
}
