import type {ReactNode} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import {SIZES} from '@app/theme/metrics';

interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'disabled'
> {
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a 44-point target that dims while pressed. `role` defaults to button. */
export function Touchable({
  isDisabled = false,
  style,
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={isDisabled}
      style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
  },
  pressed: {opacity: 0.6},
});
