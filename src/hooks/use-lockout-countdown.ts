import {useEffect, useState} from 'react';

import {useStores} from './use-stores';

const TICK_INTERVAL_MS = 1000;
/** If the app is killed, at most this much of the wait is repeated. */
const SAVE_INTERVAL_MS = 5000;

/** Call `refreshLockout` after each attempt, which may have started a lockout. */
export function useLockoutCountdown() {
  const {session} = useStores();
  const [remainingLockoutMs, setRemainingLockoutMs] = useState(() =>
    session.getRemainingLockoutMs(),
  );
  const isLockedOut = remainingLockoutMs > 0;

  useEffect(() => {
    if (!isLockedOut) {
      return;
    }
    const saveProgress = () => {
      void session.saveLockoutProgress();
    };
    const saveTimer = setInterval(saveProgress, SAVE_INTERVAL_MS);
    const tickTimer = setInterval(
      () => setRemainingLockoutMs(session.getRemainingLockoutMs()),
      TICK_INTERVAL_MS,
    );
    return () => {
      clearInterval(saveTimer);
      clearInterval(tickTimer);
      saveProgress();
    };
  }, [isLockedOut, session]);

  return {
    remainingLockoutMs,
    refreshLockout: () =>
      setRemainingLockoutMs(session.getRemainingLockoutMs()),
  };
}
