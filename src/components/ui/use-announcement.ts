import {use, useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

import {OverlayContext} from './overlay-context';

/**
 * Has the screen reader speak `message` when it appears or changes. iOS has no
 * live regions. A message under the lock waits until the app is unlocked.
 */
export function useAnnouncement(message: string | null | undefined): void {
  const isLocked = use(OverlayContext)?.isLocked ?? false;
  useEffect(() => {
    if (message && !isLocked) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isLocked, message]);
}
