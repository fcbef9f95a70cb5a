import {
  type ReactNode,
  useEffect,
  useId,
  useState,
  useSyncExternalStore,
} from 'react';
import {
  RefreshControl,
  type RefreshControlProps,
  StyleSheet,
  View,
} from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import type {
  GradientViewProps,
  NativeUi,
  QrScannerViewProps,
} from '@app/services/device/native-ui';

import type {FakeDevice} from './fake-device';

const NOTCHED_INSETS = {top: 47, bottom: 34, left: 0, right: 0};
const HOME_BUTTON_INSETS = {top: 20, bottom: 0, left: 0, right: 0};
const MAX_HOME_BUTTON_PHONE_HEIGHT = 736;

function FakeSafeAreaProvider({children}: {children?: ReactNode}) {
  const [frame, setFrame] = useState({x: 0, y: 0, width: 390, height: 844});
  const insets =
    frame.height > MAX_HOME_BUTTON_PHONE_HEIGHT
      ? NOTCHED_INSETS
      : HOME_BUTTON_INSETS;
  return (
    <View
      style={styles.fill}
      onLayout={event => setFrame(event.nativeEvent.layout)}>
      <SafeAreaFrameContext value={frame}>
        <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    </View>
  );
}

function FakeGradientView({colors, style, children}: GradientViewProps) {
  const gradientId = useId();
  return (
    <View style={[styles.clipped, style]}>
      <Svg
        style={StyleSheet.absoluteFill}
        width="100%"
        height="100%"
        aria-hidden>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors[0]} />
            <Stop offset="1" stopColor={colors[1]} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      {children}
    </View>
  );
}

export function createFakeNativeUi(device: FakeDevice): NativeUi {
  function FakeQrScannerView({isActive, onScan, style}: QrScannerViewProps) {
    const payload = useSyncExternalStore(
      device.qrPayload.subscribe,
      device.qrPayload.getValue,
    );
    useEffect(() => {
      if (isActive && payload !== null) {
        device.qrPayload.setValue(null);
        onScan(payload);
      }
    }, [isActive, onScan, payload]);
    return <FakeGradientView colors={['#3C4642', '#101312']} style={style} />;
  }

  /** A browser has no pull gesture, so `device.pullToRefresh` triggers the control. */
  function FakeRefreshControl(props: RefreshControlProps) {
    const {onRefresh} = props;
    useEffect(
      () => device.pullCount.subscribe(() => onRefresh?.()),
      [onRefresh],
    );
    return <RefreshControl {...props} />;
  }

  function useFontScale(): number {
    return useSyncExternalStore(
      device.fontScale.subscribe,
      device.fontScale.getValue,
    );
  }

  return {
    GradientView: FakeGradientView,
    QrScannerView: FakeQrScannerView,
    RefreshControl: FakeRefreshControl,
    SafeAreaProvider: FakeSafeAreaProvider,
    useFontScale,
    playHaptic: effect => device.playedHaptics.push(effect),
  };
}

const styles = StyleSheet.create({
  clipped: {overflow: 'hidden'},
  fill: {flex: 1},
});
