import {createContext, use} from 'react';

import type {NativeUi} from '@app/services/device/native-ui';

export const NativeUiContext = createContext<NativeUi | null>(null);

/** Returns the injected native views: `QrScannerView` and `GradientView`. */
export function useNativeUi(): NativeUi {
  const nativeUi = use(NativeUiContext);
  if (!nativeUi) {
    throw new Error('useNativeUi was called outside NativeUiContext');
  }
  return nativeUi;
}

/** @example const playHaptic = useHaptics(); playHaptic('success'); */
export function useHaptics(): NativeUi['playHaptic'] {
  return useNativeUi().playHaptic;
}
