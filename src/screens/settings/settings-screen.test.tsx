import {fireEvent, screen} from '@testing-library/react-native';

import type {ScenarioName} from '@dev/scenarios/scenarios';
import {TEST_PASSCODE} from '@dev/test-credentials';
import {
  advanceTime,
  getButton,
  pressButton,
  pressKeys,
  renderScenarios,
  selectOption,
  selectTab,
} from '@test/support/render-app';
import {failWrite} from '@test/support/security-stores';

import {version} from '../../../package.json';

async function renderSettings(...scenarios: ScenarioName[]) {
  const environment = await renderScenarios('funded-wallet', ...scenarios);
  await advanceTime(100);
  await selectTab('Settings');
  return environment;
}

async function toggleSwitch(name: string) {
  fireEvent.press(await screen.findByRole('switch', {name}));
  await advanceTime();
}

test('the rows count wallets and contacts', async () => {
  await renderScenarios('demo');
  await selectTab('Settings');
  expect(getButton(/Wallets/)).toHaveTextContent('Wallets2');
  expect(getButton(/Address book/)).toHaveTextContent('Address book6');
});

test('turning biometrics on needs the passcode', async () => {
  await renderSettings();
  await toggleSwitch('Unlock with Face ID');
  await pressKeys(TEST_PASSCODE);
  expect(
    screen.getByRole('switch', {name: 'Unlock with Face ID'}),
  ).toBeChecked();
});

test('a phone without biometrics has no biometrics row', async () => {
  await renderSettings('no-biometrics');
  expect(screen.queryByText(/Unlock with/)).toBeNull();
});

test('the auto-lock delay is saved', async () => {
  const {device} = await renderSettings();
  await pressButton(/Auto-lock/);
  await selectOption('5 minutes');
  await pressKeys(TEST_PASSCODE);
  expect(device.storage.items.get('user/settings')).toContain(
    '"autoLockSeconds":300',
  );
});

test('Lock now shows the lock', async () => {
  await renderSettings();
  await pressButton('Lock now');
  expect(screen.getByText('Enter your passcode')).toBeOnTheScreen();
});

test('Hide balances hides them on Home', async () => {
  await renderSettings();
  await toggleSwitch('Hide balances');
  await selectTab('Home');
  expect(getButton('Show balances')).toBeOnTheScreen();
});

test('the currency sheet gives the date of the rates', async () => {
  await renderSettings();
  await pressButton(/Currency/);
  expect(screen.getByText(/exchange rates of \d+ \w+/)).toBeOnTheScreen();
});

test('the system follows the chosen appearance', async () => {
  const {device} = await renderSettings();
  await pressButton(/Appearance/);
  await selectOption('Dark');
  expect(device.appearance).toBe('dark');
});

test('a failed save is shown and leaves the setting unchanged', async () => {
  const {device} = await renderSettings();
  device.storage.beforeWrite = failWrite;
  await toggleSwitch('Hide balances');
  expect(screen.getByText(/save the change/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', {name: 'Hide balances'})).not.toBeChecked();
});

test('About gives the version', async () => {
  await renderSettings();
  await pressButton('About');
  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
});

test('About gives the non-affiliation statement', async () => {
  await renderSettings();
  await pressButton('About');
  expect(screen.getByText(/isn’t affiliated/)).toBeOnTheScreen();
});

test('a licence opens with its text', async () => {
  await renderSettings();
  await pressButton('About');
  await pressButton('Licences');
  await pressButton(/^Inter/);
  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});
