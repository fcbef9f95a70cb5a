import {Appearance, Platform} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import QuickCrypto, {type Buffer} from 'react-native-quick-crypto';

import type {AppServices} from '@app/services/app-services';
import {createHttpChainClient} from '@app/services/chain/http-chain-client';
import {createOraclePriceSource} from '@app/services/prices/oracle-price-source';
import {RELEASE_CONFIG} from '@app/services/release-config';

import {createAndroidBiometrics} from './android-biometrics';
import {createIosBiometrics} from './ios-biometrics';
import {createNativeAesCipher} from './native-aes-cipher';
import {createNativeCamera} from './native-camera';
import {createNativeCaptureProtection} from './native-capture-protection';
import {createNativeClipboard} from './native-clipboard';
import {createNativeClock} from './native-clock';
import {createNativeConnectivity} from './native-connectivity';
import {createNativeExternalApps} from './native-external-apps';
import {createNativeKeystore} from './native-keystore';
import {createNativeLifecycle} from './native-lifecycle';
import {createNativeStorage} from './native-storage';
import {createNativeUi} from './native-ui';
import {createNodeStyleCryptoProvider} from './node-style-crypto-provider';

/** Call it once: the lifecycle and connectivity listeners last as long as the process. */
export function createNativeServices(): AppServices {
  const aesCipher = createNativeAesCipher();
  const clock = createNativeClock();
  const crypto = createNodeStyleCryptoProvider<Buffer>(QuickCrypto, bytes =>
    QuickCrypto.Buffer.from(bytes),
  );
  const keystore = createNativeKeystore();
  const lifecycle = createNativeLifecycle();
  const storage = createNativeStorage();

  return {
    aesCipher,
    biometrics:
      Platform.OS === 'ios'
        ? createIosBiometrics()
        : createAndroidBiometrics({aesCipher, crypto, keystore}, lifecycle),
    camera: createNativeCamera(lifecycle),
    captureProtection: createNativeCaptureProtection(lifecycle),
    clipboard: createNativeClipboard(),
    clock,
    connectivity: createNativeConnectivity(),
    crypto,
    externalApps: createNativeExternalApps(lifecycle),
    keystore,
    lifecycle,
    nativeUi: createNativeUi(),
    storage,
    createChainClient: config => createHttpChainClient({config, fetch, clock}),
    createPriceSource: chainClient =>
      createOraclePriceSource({
        chainClient,
        clock,
        storage,
        fetch,
        fiatRatesUrl: RELEASE_CONFIG.fiatRatesUrl,
      }),
    hideSplashScreen: () => BootSplash.hide({fade: true}),
    setNativeAppearance: appearance =>
      Appearance.setColorScheme(
        appearance === 'system' ? 'unspecified' : appearance,
      ),
  };
}
