import type {Appearance} from '@app/core/appearance';
import type {CryptoProvider} from '@app/core/keys/crypto-provider';

import type {ChainClient} from './chain/chain-client';
import type {NetworkConfig} from './chain/network-config';
import type {AesCipher} from './device/aes-cipher';
import type {AppLifecycle} from './device/app-lifecycle';
import type {Biometrics} from './device/biometrics';
import type {Camera} from './device/camera';
import type {CaptureProtection} from './device/capture-protection';
import type {Clipboard} from './device/clipboard';
import type {Clock} from './device/clock';
import type {ExternalApps} from './device/external-apps';
import type {KeyValueStorage} from './device/key-value-storage';
import type {Keystore} from './device/keystore';
import type {NativeUi} from './device/native-ui';
import type {ObservableValue} from './device/observable-value';
import type {PriceSource} from './prices/price-source';

/** Everything that the app needs from outside. The entry point builds it. */
export interface AppServices {
  aesCipher: AesCipher;
  biometrics: Biometrics;
  camera: Camera;
  captureProtection: CaptureProtection;
  clipboard: Clipboard;
  clock: Clock;
  /** True while the device has a network connection. */
  connectivity: ObservableValue<boolean>;
  crypto: CryptoProvider;
  externalApps: ExternalApps;
  keystore: Keystore;
  lifecycle: AppLifecycle;
  nativeUi: NativeUi;
  storage: KeyValueStorage;
  createChainClient(config: NetworkConfig): ChainClient;
  /** `chainClient` is connected to mainnet, the only network with prices. */
  createPriceSource(chainClient: ChainClient): PriceSource;
  hideSplashScreen(): Promise<void>;
  /** Makes the keyboard, the system bars and system dialogs follow the app's appearance. */
  setNativeAppearance(appearance: Appearance): void;
}
