import {useSafeAreaFrame} from 'react-native-safe-area-context';

const MAX_COMPACT_HEIGHT = 700;

/** True on short phones, where artwork and keys shrink to leave room for the content. */
export function useIsCompactHeight(): boolean {
  return useSafeAreaFrame().height <= MAX_COMPACT_HEIGHT;
}
