import {useEffect, useRef} from 'react';
import {BackHandler, Platform} from 'react-native';

/** While `isEnabled`, Android's back button calls `onBack` instead of reaching the navigator. */
export function useAndroidBack(isEnabled: boolean, onBack: () => void): void {
  // Subscribing again for each `onBack` would put this handler above a newer one, such as the lock's.
  const onBackRef = useRef(onBack);
  useEffect(() => {
    onBackRef.current = onBack;
  });
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBackRef.current();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled]);
}
