import type {ReactNode} from 'react';
import {
  RefreshControl,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import {trigger} from 'react-native-haptic-feedback';
import LinearGradient from 'react-native-linear-gradient';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';

import type {GradientViewProps, NativeUi} from '@app/services/device/native-ui';

import {NativeQrScannerView} from './native-qr-scanner-view';

const HAPTIC_TYPES = {
  selection: 'selection',
  impact: 'impactLight',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

const TOP_LEFT = {x: 0, y: 0};
const BOTTOM_RIGHT = {x: 1, y: 1};

/**
 * The gradient is a background and not the container: on iOS, the interop layer
 * insets a legacy view by its padding and then offsets its children again.
 */
function NativeGradientView({colors, style, children}: GradientViewProps) {
  return (
    <View style={style}>
      <LinearGradient
        colors={[...colors]}
        start={TOP_LEFT}
        end={BOTTOM_RIGHT}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

function NativeSafeAreaProvider({children}: {children?: ReactNode}) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {children}
    </SafeAreaProvider>
  );
}

function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

export function createNativeUi(): NativeUi {
  return {
    GradientView: NativeGradientView,
    QrScannerView: NativeQrScannerView,
    RefreshControl,
    SafeAreaProvider: NativeSafeAreaProvider,
    useFontScale,
    playHaptic: effect => trigger(HAPTIC_TYPES[effect]),
  };
}
