import type {AppServices} from '@app/services/app-services';

import {createFakeAesCipher} from './fake-aes-cipher';
import {createFakeCryptoProvider} from './fake-crypto-provider';
import type {FakeDevice} from './fake-device';

type DeviceServices = Omit<
  AppServices,
  'createChainClient' | 'createPriceSource' | 'nativeUi'
>;

/** The services that need neither a node nor React Native, so unit tests can use them. */
export function createFakeDeviceServices(device: FakeDevice): DeviceServices {
  const getPermission = async () => device.cameraPermission;
  return {
    aesCipher: createFakeAesCipher(),
    biometrics: device.biometrics,
    camera: {getPermission, requestPermission: getPermission},
    captureProtection: {
      blockCapture() {
        device.captureBlockCount += 1;
        return () => {
          device.captureBlockCount -= 1;
        };
      },
      subscribeToCapture: listener =>
        device.screenshotCount.subscribe(listener),
    },
    clipboard: {
      readText: async () => device.clipboardText,
      writeText(text) {
        device.clipboardText = text;
      },
    },
    clock: device.clock,
    connectivity: device.connectivity,
    crypto: createFakeCryptoProvider(),
    externalApps: {
      async openUrl(url) {
        device.openedUrls.push(url);
      },
      async openSystemSettings() {
        device.settingsOpenCount += 1;
      },
      async shareText(text) {
        device.sharedTexts.push(text);
      },
    },
    keystore: device.keystore,
    lifecycle: device.lifecycle,
    storage: device.storage,
    hideSplashScreen: async () => {},
    setNativeAppearance(appearance) {
      device.appearance = appearance;
    },
  };
}
