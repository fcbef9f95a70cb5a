import {useEffect, useState} from 'react';

import {
  type TrackedTransaction,
  isPending,
} from '@app/core/transaction/tracked-transaction';
import {useServices} from '@app/hooks/use-services';
import {POLL_DURATION_MS} from '@app/models/transaction-tracker';

/** True when a transaction is still pending after the time for which it is polled. */
export function useIsOverdue(tracked: TrackedTransaction | undefined): boolean {
  const {clock} = useServices();
  const [isElapsed, setIsElapsed] = useState(false);
  const createdTimeMs =
    tracked && isPending(tracked) ? tracked.createdTimeMs : null;

  useEffect(() => {
    if (createdTimeMs === null) {
      return;
    }
    // `createdTimeMs` is block time, which is ahead of a slow device clock.
    const ageMs = Math.max(0, clock.getWallTimeMs() - createdTimeMs);
    const timer = setTimeout(
      () => setIsElapsed(true),
      Math.max(0, POLL_DURATION_MS - ageMs),
    );
    return () => clearTimeout(timer);
  }, [clock, createdTimeMs]);

  return createdTimeMs !== null && isElapsed;
}
