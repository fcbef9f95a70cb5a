import {focusManager} from '@tanstack/react-query';
import {useEffect} from 'react';

import {useServices} from './use-services';

/** Pauses polling while the app is locked or in the background, and refreshes stale queries afterwards. */
export function useQueryFocus(isUnlocked: boolean): void {
  const {lifecycle} = useServices();
  useEffect(() => {
    const updateFocus = () =>
      focusManager.setFocused(
        isUnlocked && lifecycle.getValue() !== 'background',
      );
    updateFocus();
    return lifecycle.subscribe(updateFocus);
  }, [isUnlocked, lifecycle]);
}
