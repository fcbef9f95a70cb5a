import {useNativeUi} from './native-ui-context';

const MAX_REGULAR_FONT_SCALE = 1.3;

/** True at the phone's larger text sizes, where content that shares a line is stacked instead. */
export function useIsLargeText(): boolean {
  const {useFontScale} = useNativeUi();
  return useFontScale() > MAX_REGULAR_FONT_SCALE;
}
