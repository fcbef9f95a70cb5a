import {useQuery} from '@tanstack/react-query';
import {useEffect, useState} from 'react';

import {useIsScreenActive} from './use-is-screen-active';
import {useServices} from './use-services';
import {useStores} from './use-stores';

const TICK_INTERVAL_MS = 1000;
const STALE_TIME_MS = 60_000;
const RETRY_INTERVAL_MS = 15_000;

/**
 * The head block's time, advanced each second by the monotonic clock, so the
 * device's date has no effect. `null` until the node has answered. A refresh
 * of `address` reads the head block again.
 */
export function useBlockTime(address: string): number | null {
  const {clock} = useServices();
  const {chainClient} = useStores().network;
  const isScreenActive = useIsScreenActive();
  const [tickTimeMs, setTickTimeMs] = useState(() =>
    clock.getMonotonicTimeMs(),
  );

  const {data} = useQuery({
    queryKey: [chainClient.networkId, address, 'headBlock'],
    queryFn: async () => {
      const {timestampMs} = await chainClient.getLatestBlock('full');
      return {timestampMs, readTimeMs: clock.getMonotonicTimeMs()};
    },
    staleTime: STALE_TIME_MS,
    // The monotonic clock may stop while the device sleeps.
    refetchOnWindowFocus: 'always',
    refetchInterval: ({state}) => (state.error ? RETRY_INTERVAL_MS : false),
  });

  useEffect(() => {
    if (!isScreenActive) {
      return;
    }
    const timer = setInterval(
      () => setTickTimeMs(clock.getMonotonicTimeMs()),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [clock, isScreenActive]);

  return data
    ? data.timestampMs + Math.max(0, Math.floor(tickTimeMs - data.readTimeMs))
    : null;
}
