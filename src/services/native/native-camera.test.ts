import {Camera as VisionCamera} from 'react-native-vision-camera';

import {createNativeCamera} from './native-camera';
import {createNativeLifecycle} from './native-lifecycle';

let mockDevices: {position: string}[];

jest.mock('react-native-vision-camera', () => ({
  Camera: {
    getAvailableCameraDevices: () => mockDevices,
    getCameraPermissionStatus: jest.fn(),
    requestCameraPermission: jest.fn(),
  },
}));

const camera = createNativeCamera(createNativeLifecycle());
const visionCamera = jest.mocked(VisionCamera);

beforeEach(() => {
  jest.resetAllMocks();
  mockDevices = [{position: 'back'}];
});

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['not-determined', 'denied'],
  ['restricted', 'denied'],
] as const)('reads the status %s as %s', async (status, expectedPermission) => {
  visionCamera.getCameraPermissionStatus.mockReturnValue(status);

  expect(await camera.getPermission()).toBe(expectedPermission);
});

test.each(['not-determined', 'denied'] as const)(
  'requests the permission when the status is %s',
  async status => {
    visionCamera.getCameraPermissionStatus.mockReturnValue(status);
    visionCamera.requestCameraPermission.mockResolvedValue('granted');

    expect(await camera.requestPermission()).toBe('granted');
  },
);

test('is unavailable without a back camera', async () => {
  mockDevices = [{position: 'front'}];

  expect(await camera.requestPermission()).toBe('unavailable');
});
