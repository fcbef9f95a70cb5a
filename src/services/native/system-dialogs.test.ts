import {Platform} from 'react-native';
import {Camera as VisionCamera} from 'react-native-vision-camera';

import {FakeDevice} from '@dev/fakes/fake-device';
import {createFakeDeviceServices} from '@dev/fakes/fake-device-services';
import {
  changeAppState,
  resetAppState,
} from '@test/support/native/mock-app-state';
import {mockBiometricSensor} from '@test/support/native/mock-biometric-sensor';
import {mockOpenShareSheet} from '@test/support/native/mock-share';

import {createAndroidBiometrics} from './android-biometrics';
import {createNativeCamera} from './native-camera';
import {createNativeExternalApps} from './native-external-apps';
import {type NativeLifecycle, createNativeLifecycle} from './native-lifecycle';

jest.mock('react-native-vision-camera', () => ({
  Camera: {
    getAvailableCameraDevices: () => [{position: 'back'}],
    getCameraPermissionStatus: () => 'not-determined',
    requestCameraPermission: jest.fn(),
  },
}));

let lifecycle: NativeLifecycle;

/** A native call that pauses the activity before it resolves `result`. */
function createPausingCall<const Result>(result: Result) {
  return async () => {
    changeAppState('background');
    return result;
  };
}

beforeEach(() => {
  resetAppState();
  jest.replaceProperty(Platform, 'OS', 'android');
  lifecycle = createNativeLifecycle();
});

test('the camera permission dialog leaves the Android app inactive', async () => {
  jest
    .mocked(VisionCamera.requestCameraPermission)
    .mockImplementation(createPausingCall('granted'));

  await createNativeCamera(lifecycle).requestPermission();

  expect(lifecycle.getValue()).toBe('inactive');
});

test('the share sheet leaves the Android app inactive', async () => {
  mockOpenShareSheet.mockImplementation(createPausingCall({success: true}));

  await createNativeExternalApps(lifecycle).shareText('text');

  expect(lifecycle.getValue()).toBe('inactive');
});

test('a biometric prompt that pauses the activity leaves the Android app inactive', async () => {
  jest
    .spyOn(mockBiometricSensor, 'createSignature')
    .mockImplementation(createPausingCall({success: true, signature: 'AA=='}));
  const services = createFakeDeviceServices(new FakeDevice());

  await createAndroidBiometrics(services, lifecycle).storeSecret('secret', {
    title: 'Unlock',
    cancelLabel: 'Cancel',
  });

  expect(lifecycle.getValue()).toBe('inactive');
});
