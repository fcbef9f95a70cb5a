import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';

export const STACK_OPTIONS: NativeStackNavigationOptions = {
  // Screens draw their own header.
  headerShown: false,
  // From iOS 26, a swipe anywhere goes back by default, which competes with a drag along the price chart.
  fullScreenGestureEnabled: false,
};

/**
 * A flow that slides up. It is not a native modal, because iOS presents those
 * above the root view, where the lock and the privacy cover could not hide them.
 */
export const MODAL_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 300,
};
