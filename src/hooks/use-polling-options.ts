import {millisecondsInMinute} from 'date-fns/constants';

import type {AccountQueryOptions} from './use-account';
import {useIsScreenActive} from './use-is-screen-active';

/** Query options that refresh each minute while the calling screen is active, and otherwise read only the cache. */
export function usePollingOptions(): AccountQueryOptions {
  return {
    isCacheOnly: !useIsScreenActive(),
    refetchIntervalMs: millisecondsInMinute,
  };
}
