import type {Appearance} from '@app/core/appearance';
import type {LifecycleState} from '@app/services/device/app-lifecycle';
import type {CameraPermission} from '@app/services/device/camera';
import type {HapticEffect} from '@app/services/device/native-ui';

import {FakeBiometrics} from './fake-biometrics';
import {FakeClock} from './fake-clock';
import {FakeItemStore} from './fake-item-store';
import {FakeObservableValue} from './fake-observable-value';

/** The state of an in-memory phone. It outlives the app, so a test can restart the app on it. */
export class FakeDevice {
  readonly biometrics = new FakeBiometrics();
  readonly clock = new FakeClock();
  readonly connectivity = new FakeObservableValue(true);
  readonly fontScale = new FakeObservableValue(1);
  readonly keystore = new FakeItemStore();
  readonly lifecycle = new FakeObservableValue<LifecycleState>('active');
  readonly storage = new FakeItemStore();

  appearance: Appearance = 'system';
  cameraPermission: CameraPermission = 'granted';
  /** The QR code in front of the camera. The next active scanner reads and clears it. */
  readonly qrPayload = new FakeObservableValue<string | null>(null);
  clipboardText = '';
  captureBlockCount = 0;
  /** Increment it to simulate a screenshot that the system allowed. */
  readonly screenshotCount = new FakeObservableValue(0);

  readonly openedUrls: string[] = [];
  readonly sharedTexts: string[] = [];
  readonly playedHaptics: HapticEffect[] = [];
  settingsOpenCount = 0;
  readonly pullCount = new FakeObservableValue(0);

  pullToRefresh(): void {
    this.pullCount.setValue(this.pullCount.getValue() + 1);
  }
}
