import {screen} from '@testing-library/react-native';
import QrCode from 'react-native-qrcode-svg';

import {createFakeEnvironment} from '@dev/fakes/fake-services';
import {DEMO_ADDRESSES} from '@dev/scenarios/demo-addresses';
import {applyScenarios} from '@dev/scenarios/scenarios';
import {TEST_ADDRESS} from '@dev/test-credentials';
import {
  pressButton,
  renderScenarios,
  renderUnlockedApp,
} from '@test/support/render-app';

async function openReceive(...names: Parameters<typeof renderScenarios>) {
  const environment = await renderScenarios(...names);
  await pressButton('Receive');
  await screen.findByText(TEST_ADDRESS);
  return environment;
}

test('the QR code holds the bare address, also while offline', async () => {
  await openReceive('funded-wallet', 'offline');

  expect(screen.UNSAFE_getByType(QrCode).props.value).toBe(TEST_ADDRESS);
});

test('Copy writes the address and confirms it', async () => {
  const {device} = await openReceive('funded-wallet');

  await pressButton('Copy');

  expect(device.clipboardText).toBe(TEST_ADDRESS);
  expect(screen.getByText('Address copied')).toBeOnTheScreen();
});

test('Share hands over the bare address', async () => {
  const {device} = await openReceive('funded-wallet');

  await pressButton('Share');

  expect(device.sharedTexts).toEqual([TEST_ADDRESS]);
});

test('fault 15: a never-activated address is shown, with the explanation that only sending needs activation', async () => {
  await openReceive('empty-wallet');

  expect(
    await screen.findByText(/Only sending needs activation/),
  ).toBeOnTheScreen();
});

/** Replaces the stored address with one that the account key does not derive. */
async function openMismatchedAddress() {
  const environment = createFakeEnvironment();
  await applyScenarios(environment, 'empty-wallet');
  const {items} = environment.device.storage;
  items.set(
    'user/wallets',
    items.get('user/wallets')!.replace(TEST_ADDRESS, DEMO_ADDRESSES.stranger),
  );
  await renderUnlockedApp(environment);
  await pressButton('Receive');
}

test('a stored address that the account key does not derive is not shown', async () => {
  await openMismatchedAddress();

  expect(
    await screen.findByText('This address isn’t safe to use'),
  ).toBeOnTheScreen();
  expect(screen.queryByText(DEMO_ADDRESSES.stranger)).toBeNull();
});

test('a mismatched address leads to Wallets', async () => {
  await openMismatchedAddress();

  await pressButton('Open Wallets');

  expect(screen.getByRole('heading', {name: 'Wallets'})).toBeOnTheScreen();
});

test('Retry shows the address once the keystore is readable again', async () => {
  const {device} = await renderScenarios('empty-wallet');
  device.keystore.isReadFailing = true;
  await pressButton('Receive');
  await screen.findByText('Couldn’t check your address');
  device.keystore.isReadFailing = false;

  await pressButton('Retry');

  expect(await screen.findByText(TEST_ADDRESS)).toBeOnTheScreen();
});
