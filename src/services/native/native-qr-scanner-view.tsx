import {useEffect, useRef} from 'react';
import {View} from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCodeScanner,
} from 'react-native-vision-camera';

import type {QrScannerViewProps} from '@app/services/device/native-ui';

export function NativeQrScannerView({
  isActive,
  onScan,
  onError,
  style,
}: QrScannerViewProps) {
  const device = useCameraDevice('back');
  const canScan = useRef(isActive);

  useEffect(() => {
    canScan.current = isActive;
  }, [isActive]);

  useEffect(() => {
    if (device === undefined) {
      onError();
    }
  }, [device, onError]);

  const codeScanner = useCodeScanner({
    codeTypes: ['qr'],
    // The library reports a code on every frame, also while the camera is stopping.
    onCodeScanned(codes) {
      const payload = codes.find(code => code.value)?.value;
      if (canScan.current && payload) {
        canScan.current = false;
        onScan(payload);
      }
    },
  });

  if (device === undefined) {
    return <View style={style} />;
  }
  return (
    <Camera
      // A SurfaceView ignores the clipping and the transitions of its parent views.
      androidPreviewViewType="texture-view"
      codeScanner={codeScanner}
      device={device}
      isActive={isActive}
      onError={() => onError()}
      style={style}
    />
  );
}
