import {useEffect, useLayoutEffect, useState} from 'react';

import {useServices} from './use-services';

/** Blocks screenshots and recordings while mounted. `wasCaptured` reports one that the system allowed anyway. */
export function useCaptureProtection(): {wasCaptured: boolean} {
  const {captureProtection} = useServices();
  const [wasCaptured, setWasCaptured] = useState(false);

  useLayoutEffect(() => captureProtection.blockCapture(), [captureProtection]);
  useEffect(
    () => captureProtection.subscribeToCapture(() => setWasCaptured(true)),
    [captureProtection],
  );

  return {wasCaptured};
}
