import {TEST_MNEMONIC, TEST_PASSCODE} from '@dev/test-credentials';
import {
  BIOMETRIC_PROMPT,
  createDraft,
  enableBiometrics,
  loadSecurityStores,
  loadSeededStores,
} from '@test/support/security-stores';

const AUTO_LOCK_MS = 60_000;
const INACTIVE_LOCK_MS = 300_000;

async function loadUnlockedStores() {
  const stores = await loadSeededStores();
  stores.session.subscribeToLifecycle();
  stores.session.unlock(await stores.authenticateUser());
  return stores;
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('a launch with a wallet is locked', async () => {
  expect((await loadSeededStores()).session.status).toBe('locked');
});

test('the first wallet opens unlocked', async () => {
  const {session} = await loadSecurityStores();

  await session.createFirstWallet(
    createDraft(TEST_MNEMONIC),
    TEST_PASSCODE,
    null,
  );

  expect(session.status).toBe('unlocked');
});

test('the first wallet is created without biometrics when their prompt is cancelled', async () => {
  const {device, session} = await loadSecurityStores();
  device.biometrics.isPromptCancelled = true;

  await session.createFirstWallet(
    createDraft(TEST_MNEMONIC),
    TEST_PASSCODE,
    BIOMETRIC_PROMPT,
  );

  expect([session.status, session.isBiometricsEnabled]).toEqual([
    'unlocked',
    false,
  ]);
});

describe('auto-lock', () => {
  test.each([
    ['background', AUTO_LOCK_MS - 1, 'unlocked'],
    ['background', AUTO_LOCK_MS, 'locked'],
    ['inactive', INACTIVE_LOCK_MS - 1, 'unlocked'],
    ['inactive', INACTIVE_LOCK_MS, 'locked'],
  ] as const)(
    '%s for %d ms leaves the app %s',
    async (state, durationMs, expected) => {
      const {device, session} = await loadUnlockedStores();

      device.lifecycle.setValue(state);
      device.clock.advanceTime(durationMs);
      device.lifecycle.setValue('active');

      expect(session.status).toBe(expected);
    },
  );

  test('a delay of 0 locks on entering the background', async () => {
    const {device, session, settings} = await loadUnlockedStores();
    await settings.updateSettings({autoLockSeconds: 0});

    device.lifecycle.setValue('background');

    expect(session.status).toBe('locked');
  });

  test('a delay above five minutes also applies while inactive', async () => {
    const {device, session, settings} = await loadUnlockedStores();
    await settings.updateSettings({autoLockSeconds: 900});

    device.lifecycle.setValue('inactive');
    device.clock.advanceTime(INACTIVE_LOCK_MS);
    device.lifecycle.setValue('active');

    expect(session.status).toBe('unlocked');
  });

  test.each([
    ['background', 40_000],
    ['inactive', 200_000],
  ] as const)(
    'two %s periods of %d ms do not add up',
    async (state, durationMs) => {
      const {device, session} = await loadUnlockedStores();

      for (let periodCount = 0; periodCount < 2; periodCount += 1) {
        device.lifecycle.setValue(state);
        device.clock.advanceTime(durationMs);
        device.lifecycle.setValue('active');
      }

      expect(session.status).toBe('unlocked');
    },
  );

  test('a check that ends in the background does not keep the app unlocked', async () => {
    const {authenticateUser, device, session} = await loadUnlockedStores();
    session.lock();
    device.lifecycle.setValue('background');
    session.unlock(await authenticateUser());

    device.clock.advanceTime(AUTO_LOCK_MS);
    device.lifecycle.setValue('active');

    expect(session.status).toBe('locked');
  });
});

describe('requestAuthentication', () => {
  test('resolves null when the app locks', async () => {
    const {session} = await loadUnlockedStores();
    const authorization = session.requestAuthentication({reason: 'Send'});

    session.lock();

    expect(await authorization).toBeNull();
  });

  test('resolves null while another prompt is open', async () => {
    const {session} = await loadUnlockedStores();
    void session.requestAuthentication({reason: 'Send'});

    expect(await session.requestAuthentication({reason: 'Send'})).toBeNull();
  });

  test('an answer to a cancelled request does not approve the next one', async () => {
    const {authenticateUser, session} = await loadUnlockedStores();
    void session.requestAuthentication({reason: 'Send'});
    const cancelledRequest = session.authenticationRequest;
    session.finishAuthentication(null);
    void session.requestAuthentication({reason: 'Delete'});

    session.finishAuthentication(await authenticateUser(), cancelledRequest);

    expect(session.authenticationRequest?.reason).toBe('Delete');
  });
});

test('eraseAllData leaves nothing on the device', async () => {
  const stores = await loadSeededStores();
  const {biometrics, keystore, storage} = stores.device;
  await enableBiometrics(stores);
  await keystore.setItem('api-key/1', 'key');

  await stores.session.eraseAllData();

  expect([...keystore.items, ...storage.items]).toEqual([]);
  expect(await biometrics.releaseSecret()).toEqual({status: 'invalidated'});
});
