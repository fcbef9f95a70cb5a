import {act, fireEvent, screen} from '@testing-library/react-native';

import {HomeScreen} from '@app/screens/home/home-screen';
import {createFakeEnvironment} from '@dev/fakes/fake-services';
import {TEST_PASSCODE} from '@dev/test-credentials';
import {
  pressButton,
  pressKeys,
  renderApp,
  renderUnlockedApp,
  selectTab,
} from '@test/support/render-app';
import {
  createSeededEnvironment,
  getRootNavigation,
} from '@test/support/session-steps';

const FAILURE_TITLE = 'Couldn’t open your wallets';

test.each(['keystore', 'storage'])(
  'shows an error when the %s cannot be read',
  async storeName => {
    const environment = createFakeEnvironment();
    environment.device[storeName].isReadFailing = true;

    await renderApp(environment);

    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
  },
);

test('starts on Retry once the keystore is readable', async () => {
  const environment = createFakeEnvironment();
  environment.device.keystore.isReadFailing = true;
  await renderApp(environment);
  environment.device.keystore.isReadFailing = false;

  await pressButton('Retry');

  expect(screen.queryByText(FAILURE_TITLE)).toBeNull();
});

test('offers no erase at the first failure', async () => {
  const environment = createFakeEnvironment();
  environment.device.keystore.isReadFailing = true;

  await renderApp(environment);

  expect(screen.queryByText('Still not opening?')).toBeNull();
});

test('data that stays unreadable can be erased, which leads to Onboarding', async () => {
  const environment = createFakeEnvironment();
  environment.device.keystore.items.set('wallet/1', '{"schemaVe');
  await renderApp(environment);
  for (let retryCount = 0; retryCount < 3; retryCount += 1) {
    await pressButton('Retry');
  }

  await pressButton('Still not opening?');
  fireEvent.changeText(screen.getByLabelText('Type ERASE to confirm'), 'ERASE');
  await pressButton('Erase all wallets');

  expect(await screen.findByText('Create a wallet')).toBeOnTheScreen();
});

describe('a screen that throws', () => {
  beforeEach(() => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
  });
  afterEach(() => jest.restoreAllMocks());

  async function renderCrashedApp() {
    await renderUnlockedApp(await createSeededEnvironment());
    act(() =>
      getRootNavigation().navigate('RevealPhrase', {walletId: 'unknown'}),
    );
    await screen.findByText('Something went wrong');
  }

  test('locks the app', async () => {
    await renderCrashedApp();

    await pressButton('Retry');

    expect(screen.getByText('Enter your passcode')).toBeOnTheScreen();
  });

  test('leads back to Home through Retry and the passcode', async () => {
    await renderCrashedApp();

    await pressButton('Retry');
    await pressKeys(TEST_PASSCODE);

    expect(await screen.findByRole('tab', {name: 'Home'})).toBeOnTheScreen();
  });

  test('in a tab leaves the other tabs usable', async () => {
    jest
      .spyOn(HomeScreen as unknown as {type: () => null}, 'type')
      .mockImplementation(() => {
        throw new Error('render failed');
      });
    await renderUnlockedApp(await createSeededEnvironment());

    await selectTab('Settings');

    expect(screen.getByRole('button', {name: 'Lock now'})).toBeOnTheScreen();
  });
});
