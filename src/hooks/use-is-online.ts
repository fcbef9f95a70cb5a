import {useSyncExternalStore} from 'react';

import {useServices} from './use-services';

export function useIsOnline(): boolean {
  const {connectivity} = useServices();
  return useSyncExternalStore(connectivity.subscribe, connectivity.getValue);
}
