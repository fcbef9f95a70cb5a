import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';

/** Screens draw their own header. */
export const STACK_OPTIONS: NativeStackNavigationOptions = {headerShown: false};

/**
 * A flow that slides up. It is not a native modal, because iOS presents those
 * above the root view, where the lock and the privacy cover could not hide them.
 */
export const MODAL_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 300,
};
