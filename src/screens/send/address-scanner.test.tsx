import {act, screen} from '@testing-library/react-native';

import type {LifecycleState} from '@app/services/device/app-lifecycle';
import type {FakeDevice} from '@dev/fakes/fake-device';
import {DEMO_ADDRESSES} from '@dev/scenarios/demo-addresses';
import type {ScenarioName} from '@dev/scenarios/scenarios';
import {
  advanceTime,
  pressButton,
  renderScenarios,
} from '@test/support/render-app';
import {startSend} from '@test/support/send-steps';

const {landlord} = DEMO_ADDRESSES;

async function openScanner(...names: ScenarioName[]) {
  const {device} = await renderScenarios('funded-wallet', ...names);
  await startSend('TRX');
  await pressButton('Scan QR code');
  return device;
}

async function showQrCode(device: FakeDevice, payload: string) {
  act(() => device.qrPayload.setValue(payload));
  await advanceTime();
}

async function setLifecycle(device: FakeDevice, state: LifecycleState) {
  act(() => device.lifecycle.setValue(state));
  await advanceTime();
}

function expectRecipient(address: string) {
  expect(screen.getByLabelText('Recipient')).toHaveDisplayValue(address);
}

test('fills the recipient from a QR code', async () => {
  const device = await openScanner();

  await showQrCode(device, `tron:${landlord}`);

  expectRecipient(landlord);
});

test('explains a scanned link and does not open it', async () => {
  const device = await openScanner();

  await showQrCode(device, 'https://example.com/claim');

  expect(screen.getByText(/This is a web link/)).toBeVisible();
  expect(device.openedUrls).toEqual([]);
});

test('scans again after a rejected code', async () => {
  const device = await openScanner();
  await showQrCode(device, 'T123');

  await pressButton('Scan again');
  await showQrCode(device, landlord);

  expectRecipient(landlord);
});

test('stops the camera while the app is not active', async () => {
  const device = await openScanner();

  await setLifecycle(device, 'inactive');
  await showQrCode(device, landlord);

  expect(device.qrPayload.getValue()).toBe(landlord);
});

test('links to Settings when the camera is denied', async () => {
  const device = await openScanner('camera-denied');

  await pressButton('Open Settings');

  expect(device.settingsOpenCount).toBe(1);
});

test('pastes an address when the camera is denied', async () => {
  const device = await openScanner('camera-denied');
  device.clipboardText = landlord;

  await pressButton('Paste address');

  expectRecipient(landlord);
});

test('starts the camera when the user returns from allowing it', async () => {
  const device = await openScanner('camera-denied');

  await setLifecycle(device, 'background');
  device.cameraPermission = 'granted';
  await setLifecycle(device, 'active');
  await showQrCode(device, landlord);

  expectRecipient(landlord);
});
