import {useSafeAreaFrame} from 'react-native-safe-area-context';

import {useIsLargeText} from './use-is-large-text';

const MAX_COMPACT_HEIGHT = 700;

/** True on short phones and with large text, where artwork and keys shrink to leave room for the content. */
export function useIsCompactHeight(): boolean {
  const isLargeText = useIsLargeText();
  return useSafeAreaFrame().height <= MAX_COMPACT_HEIGHT || isLargeText;
}
