import {useIsFocused} from '@react-navigation/native';

import {useStores} from './use-stores';

/** False while another screen or the lock covers the calling screen. The query client itself pauses in the background. */
export function useIsScreenActive(): boolean {
  const {session} = useStores();
  return useIsFocused() && session.status === 'unlocked';
}
