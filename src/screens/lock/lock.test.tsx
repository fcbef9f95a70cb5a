import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler, Keyboard, Platform} from 'react-native';

import {SECOND_TEST_PASSCODE, TEST_PASSCODE} from '@dev/test-credentials';
import {enterNewPasscode} from '@test/support/onboarding-steps';
import {
  advanceTime,
  pressButton,
  pressKeys,
  renderApp,
  renderUnlockedApp,
  selectOption,
  selectTab,
} from '@test/support/render-app';
import {
  enableBiometrics,
  failAttempts,
  loadSecurityStores,
} from '@test/support/security-stores';
import {
  createSeededEnvironment,
  getRootNavigation,
  triggerAutoLock,
} from '@test/support/session-steps';

async function createEnvironmentWithBiometrics() {
  const environment = await createSeededEnvironment();
  await enableBiometrics(await loadSecurityStores(environment.device));
  return environment;
}

function queryHomeTab() {
  return screen.queryByRole('tab', {name: 'Home'});
}

afterEach(() => jest.restoreAllMocks());

test('a wrong passcode gives a message', async () => {
  await renderApp(await createSeededEnvironment());

  await pressKeys(SECOND_TEST_PASSCODE);

  expect(screen.getByText('Wrong passcode. Try again.')).toBeOnTheScreen();
});

test('a wrong passcode plays the error haptic', async () => {
  const {device} = await renderApp(await createSeededEnvironment());

  await pressKeys(SECOND_TEST_PASSCODE);

  expect(device.playedHaptics.at(-1)).toBe('error');
});

test('the countdown resumes after the app is killed', async () => {
  const environment = await createSeededEnvironment();
  await failAttempts(await loadSecurityStores(environment.device), 5);
  await renderApp(environment);

  await advanceTime(20_000);

  expect(
    (
      await loadSecurityStores(environment.device)
    ).session.getRemainingLockoutMs(),
  ).toBe(10_000);
});

test('biometrics unlock at launch without a tap', async () => {
  await renderApp(await createEnvironmentWithBiometrics());

  expect(await screen.findByRole('tab', {name: 'Home'})).toBeOnTheScreen();
});

test('the biometrics key repeats a cancelled prompt', async () => {
  const environment = await createEnvironmentWithBiometrics();
  environment.device.biometrics.isPromptCancelled = true;
  await renderApp(environment);
  environment.device.biometrics.isPromptCancelled = false;

  await pressButton('Use Face ID');

  expect(queryHomeTab()).toBeOnTheScreen();
});

test('a changed enrolment asks for the passcode', async () => {
  const environment = await createEnvironmentWithBiometrics();
  environment.device.biometrics.changeEnrolment();

  await renderApp(environment);

  expect(await screen.findByText(/Face ID changed/)).toBeOnTheScreen();
});

test('auto-lock hides the mounted screens from screen readers', async () => {
  const {device} = await renderUnlockedApp(await createSeededEnvironment());

  await triggerAutoLock(device);

  expect(queryHomeTab()).toBeNull();
  expect(
    screen.getByLabelText('Home', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});

test('a locked app makes no request', async () => {
  const {device, node} = await renderUnlockedApp(
    await createSeededEnvironment(),
  );
  await advanceTime(5000);
  await triggerAutoLock(device);
  const fetchFromNode = jest.spyOn(node, 'fetch');

  await advanceTime(300_000);

  expect(fetchFromNode).not.toHaveBeenCalled();
});

test('control: no screen capture: the app switcher shows the privacy cover', async () => {
  const {device} = await renderUnlockedApp(await createSeededEnvironment());

  act(() => device.lifecycle.setValue('inactive'));

  expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();
});

test('"Forgot passcode?" erases only after the typed confirmation', async () => {
  const {device} = await renderApp(await createSeededEnvironment());
  await pressButton('Forgot passcode?');
  expect(
    screen.getByRole('button', {name: 'Erase all wallets'}),
  ).toBeDisabled();

  fireEvent.changeText(screen.getByLabelText('Type ERASE to confirm'), 'ERASE');
  await pressButton('Erase all wallets');

  expect(
    await screen.findByRole('button', {name: 'Create a wallet'}),
  ).toBeOnTheScreen();
  expect(device.keystore.items.size).toBe(0);
});

test('after a reinstall, the passcode brings the wallets back with a notice', async () => {
  const environment = await createSeededEnvironment();
  environment.device.storage.items.clear();
  await renderApp(environment);

  await pressKeys(TEST_PASSCODE);

  expect(
    await screen.findByText('Your wallets were recovered'),
  ).toBeOnTheScreen();
});

test('a changed passcode opens the lock', async () => {
  const {device} = await renderUnlockedApp(await createSeededEnvironment());
  act(() => getRootNavigation().navigate('ChangePasscode'));
  await pressKeys(TEST_PASSCODE);
  await enterNewPasscode(SECOND_TEST_PASSCODE);
  await triggerAutoLock(device);

  await pressKeys(SECOND_TEST_PASSCODE);

  expect(queryHomeTab()).toBeOnTheScreen();
});

test('locking dismisses the keyboard', async () => {
  const {device} = await renderUnlockedApp(await createSeededEnvironment());
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await triggerAutoLock(device);

  expect(dismissKeyboard).toHaveBeenCalled();
});

test("Android's back button on the lock leaves the app", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockReturnValue();
  const {device} = await renderUnlockedApp(await createSeededEnvironment());
  await selectTab('Settings');
  await triggerAutoLock(device);

  // Android calls the newest handler first, and stops at one that returns true.
  const isHandled = addListener.mock.lastCall?.[1]();

  expect(isHandled).toBe(true);
  expect(exitApp).toHaveBeenCalled();
});

describe('control: re-authentication', () => {
  test('a longer auto-lock delay is not saved without it', async () => {
    await renderUnlockedApp(await createSeededEnvironment());
    await selectTab('Settings');
    await pressButton(/Auto-lock/);

    await selectOption('15 minutes');
    await pressButton('Close');

    expect(screen.getByRole('button', {name: /1 minute/})).toBeOnTheScreen();
  });

  test('turning biometrics off needs the passcode', async () => {
    await renderApp(await createEnvironmentWithBiometrics());
    await selectTab('Settings');

    fireEvent.press(screen.getByRole('switch', {name: /Face ID/}));
    await pressKeys(TEST_PASSCODE);

    expect(screen.getByRole('switch', {name: /Face ID/})).not.toBeChecked();
  });
});
