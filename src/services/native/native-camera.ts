import {TurboModuleRegistry} from 'react-native';
import {Camera as VisionCamera} from 'react-native-vision-camera';

import type {Camera, CameraPermission} from '@app/services/device/camera';

import type {NativeLifecycle} from './native-lifecycle';

function hasBackCamera(): boolean {
  return VisionCamera.getAvailableCameraDevices().some(
    device => device.position === 'back',
  );
}

async function getPermission(): Promise<CameraPermission> {
  if (!hasBackCamera()) {
    return 'unavailable';
  }
  return VisionCamera.getCameraPermissionStatus() === 'granted'
    ? 'granted'
    : 'denied';
}

async function requestPermission(
  lifecycle: NativeLifecycle,
): Promise<CameraPermission> {
  const permission = await getPermission();
  // Android reports `denied` before the first request too. A permanent denial resolves without a prompt.
  return permission === 'denied'
    ? lifecycle.runSystemDialog(() => VisionCamera.requestCameraPermission())
    : permission;
}

export function createNativeCamera(lifecycle: NativeLifecycle): Camera {
  // On Android this module lists the cameras asynchronously once it is created, but the
  // library reads the list only once, when Metro's inline require first evaluates it.
  // Creating the module at launch lets the listing finish before the scanner opens.
  TurboModuleRegistry.get('CameraDevices');
  return {getPermission, requestPermission: () => requestPermission(lifecycle)};
}
