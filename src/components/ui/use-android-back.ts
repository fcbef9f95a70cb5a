import {useEffect} from 'react';
import {BackHandler, Platform} from 'react-native';
import useLatestCallback from 'use-latest-callback';

/** While `isEnabled`, Android's back button calls `onBack` instead of reaching the navigator. */
export function useAndroidBack(isEnabled: boolean, onBack: () => void): void {
  // Subscribing again for each `onBack` would put this handler above a newer one, such as the lock's.
  const handleBack = useLatestCallback(onBack);
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [handleBack, isEnabled]);
}
