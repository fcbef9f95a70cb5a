import {useEffect, useState} from 'react';

import {useHaptics} from '@app/components/ui/native-ui-context';
import {useAnnouncement} from '@app/components/ui/use-announcement';
import type {HistoryEntry} from '@app/core/history/history-entry';
import {t} from '@app/i18n/i18n';

/** Plays a haptic and announces the status when a transaction settles on screen. */
export function useStatusFeedback(status: HistoryEntry['status']): void {
  const playHaptic = useHaptics();
  const [initialStatus] = useState(status);
  const hasSettled = status !== initialStatus && status !== 'pending';
  useAnnouncement(hasSettled ? t(`history.statuses.${status}`) : null);
  useEffect(() => {
    if (hasSettled) {
      playHaptic(status === 'confirmed' ? 'success' : 'error');
    }
  }, [hasSettled, playHaptic, status]);
}
