import {TEXT_VARIANTS, type TextVariant} from '@app/theme/typography';

import {useNativeUi} from './native-ui-context';

/** The phone's font scale, limited to the `maxFontScale` of `variant`. */
export function useTextScale(variant: TextVariant): number {
  const {useFontScale} = useNativeUi();
  return Math.min(useFontScale(), TEXT_VARIANTS[variant].maxFontScale);
}
