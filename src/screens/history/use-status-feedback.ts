import {useEffect, useRef} from 'react';
import {AccessibilityInfo} from 'react-native';

import {useHaptics} from '@app/components/ui/native-ui-context';
import type {HistoryEntry} from '@app/core/history/history-entry';
import {t} from '@app/i18n/i18n';

/** Plays a haptic and announces the status when a transaction settles on screen. */
export function useStatusFeedback(status: HistoryEntry['status']): void {
  const playHaptic = useHaptics();
  const previousStatus = useRef(status);
  useEffect(() => {
    if (status !== previousStatus.current && status !== 'pending') {
      playHaptic(status === 'confirmed' ? 'success' : 'error');
      AccessibilityInfo.announceForAccessibility(
        t(`history.statuses.${status}`),
      );
    }
    previousStatus.current = status;
  }, [playHaptic, status]);
}
