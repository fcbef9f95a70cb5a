import {format} from 'date-fns/format';
import {useEffect, useState} from 'react';

import type {FakeClock} from '@dev/fakes/fake-clock';

/** The status bar and the home indicator, drawn over the app. */
export function SystemBars({clock}: {clock: FakeClock}) {
  const [timeMs, setTimeMs] = useState(() => clock.getWallTimeMs());
  useEffect(() => {
    const timer = setInterval(() => setTimeMs(clock.getWallTimeMs()), 1000);
    return () => clearInterval(timer);
  }, [clock]);
  return (
    <>
      <div className="status-bar" aria-hidden>
        {format(timeMs, 'H:mm')}
        <span className="battery" />
      </div>
      <div className="home-indicator" aria-hidden />
    </>
  );
}
