import type {FakeDevice} from '@dev/fakes/fake-device';
import {USDT} from '@dev/node/default-tokens';
import {DEMO_ADDRESSES} from '@dev/scenarios/demo-addresses';

import {PanelSection, PanelTextAction, PanelToggle} from './panel-controls';

const SAMPLE_QR_PAYLOAD = `tron:${DEMO_ADDRESSES.landlord}?token=${USDT.id}&amount=25`;

interface DeviceSectionProps {
  device: FakeDevice;
  onReport: (message: string) => void;
}

export function DeviceSection({device, onReport}: DeviceSectionProps) {
  return (
    <PanelSection title="Phone">
      <PanelToggle
        label="Airplane mode"
        isInitiallyOn={!device.connectivity.getValue()}
        onChange={isOn => device.connectivity.setValue(!isOn)}
      />
      <PanelToggle
        label="App in background"
        isInitiallyOn={device.lifecycle.getValue() === 'background'}
        onChange={isOn =>
          device.lifecycle.setValue(isOn ? 'background' : 'active')
        }
      />
      <PanelToggle
        label="Camera denied"
        isInitiallyOn={device.cameraPermission === 'denied'}
        onChange={isOn => {
          device.cameraPermission = isOn ? 'denied' : 'granted';
        }}
      />
      <PanelToggle
        label="Face ID enrolled"
        isInitiallyOn={device.biometrics.biometryType !== null}
        onChange={isOn => {
          device.biometrics.biometryType = isOn ? 'faceId' : null;
        }}
      />
      <PanelTextAction
        label="QR code"
        initialText={SAMPLE_QR_PAYLOAD}
        actionLabel="Show to camera"
        onSubmit={text => {
          device.qrPayload.setValue(text);
          onReport('The scanner reads this code as soon as it is open.');
        }}
      />
      <PanelTextAction
        label="Clipboard"
        initialText={DEMO_ADDRESSES.landlordLookalike}
        actionLabel="Copy on phone"
        onSubmit={text => {
          device.clipboardText = text;
          onReport("The app's Paste buttons now read this text.");
        }}
      />
    </PanelSection>
  );
}
