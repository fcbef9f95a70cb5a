import type {ComponentType, ReactNode} from 'react';
import type {RefreshControlProps, StyleProp, ViewStyle} from 'react-native';

export interface QrScannerViewProps {
  /** The camera runs only while this is true. */
  isActive: boolean;
  /** Called at most once for each period in which `isActive` is true. */
  onScan: (payload: string) => void;
  onError: () => void;
  style?: StyleProp<ViewStyle>;
}

export interface GradientViewProps {
  /** Drawn from the top left corner to the bottom right corner. */
  colors: readonly [string, string];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export type HapticEffect = 'selection' | 'impact' | 'success' | 'error';

/** The native views and feedback that components receive through a context. */
export interface NativeUi {
  QrScannerView: ComponentType<QrScannerViewProps>;
  GradientView: ComponentType<GradientViewProps>;
  RefreshControl: ComponentType<RefreshControlProps>;
  SafeAreaProvider: ComponentType<{children?: ReactNode}>;
  /** A hook for the phone's text size setting, where 1 is the default. */
  useFontScale: () => number;
  playHaptic: (effect: HapticEffect) => void;
}
