import {DAY_MS} from '@dev/node/time-units';
import {
  TEST_PASSCODE,
  SECOND_TEST_PASSCODE as WRONG_PASSCODE,
} from '@dev/test-credentials';
import {
  failAttempts,
  failWrite,
  loadSecurityStores,
  loadSeededStores,
} from '@test/support/security-stores';

beforeEach(() => {
  jest.useFakeTimers();
});

test.each([
  [4, 0],
  [5, 30_000],
])('%d wrong passcodes give a lockout of %d ms', async (count, expectedMs) => {
  const stores = await loadSeededStores();

  await failAttempts(stores, count);

  expect(stores.vault.getRemainingLockoutMs()).toBe(expectedMs);
});

test('each further wrong passcode doubles the lockout', async () => {
  const stores = await loadSeededStores();
  await failAttempts(stores, 5);
  const lockoutsMs = [];

  for (let attempt = 0; attempt < 3; attempt += 1) {
    stores.device.clock.advanceTime(stores.vault.getRemainingLockoutMs());
    await failAttempts(stores, 1);
    lockoutsMs.push(stores.vault.getRemainingLockoutMs());
  }

  expect(lockoutsMs).toEqual([60_000, 120_000, 240_000]);
});

test('the correct passcode is refused during a lockout', async () => {
  const stores = await loadSeededStores();
  await failAttempts(stores, 5);

  expect(await stores.vault.authenticateWithPasscode(TEST_PASSCODE)).toEqual({
    ok: false,
    error: 'lockedOut',
  });
});

test('concurrent attempts are checked one at a time', async () => {
  const {vault} = await loadSeededStores();
  const passcodes = [...Array(5).fill(WRONG_PASSCODE), TEST_PASSCODE];

  const results = await Promise.all(
    passcodes.map(passcode => vault.authenticateWithPasscode(passcode)),
  );

  expect(results.at(-1)).toEqual({ok: false, error: 'lockedOut'});
});

describe('control: lockout persists', () => {
  test('a restart with the date one day ahead keeps the wait', async () => {
    const stores = await loadSeededStores();
    await failAttempts(stores, 5);

    stores.device.clock.shiftWallTime(DAY_MS);
    const {vault} = await loadSecurityStores(stores.device);

    expect(vault.getRemainingLockoutMs()).toBe(30_000);
  });

  test('a restart resumes from the saved progress', async () => {
    const stores = await loadSeededStores();
    await failAttempts(stores, 5);
    stores.device.clock.advanceTime(20_000);
    await stores.vault.saveLockoutProgress();

    const {vault} = await loadSecurityStores(stores.device);

    expect(vault.getRemainingLockoutMs()).toBe(10_000);
  });

  test('an attempt counts when the app closes during the check', async () => {
    const {device, services, vault} = await loadSeededStores();
    await new Promise<void>(resolve => {
      services.crypto.deriveScrypt = () => new Promise(() => resolve());
      void vault.authenticateWithPasscode(TEST_PASSCODE);
    });

    const restarted = await loadSecurityStores(device);

    expect(restarted.vault.failedAttemptCount).toBe(1);
  });

  test('no passcode is checked when the counter cannot be written', async () => {
    const {device, services, vault} = await loadSeededStores();
    const deriveScrypt = jest.spyOn(services.crypto, 'deriveScrypt');
    device.keystore.beforeWrite = failWrite;

    await expect(vault.authenticateWithPasscode(TEST_PASSCODE)).rejects.toThrow(
      'disk full',
    );
    expect(deriveScrypt).not.toHaveBeenCalled();
  });
});

describe('control: counter resets', () => {
  test('after the correct passcode', async () => {
    const stores = await loadSeededStores();
    await failAttempts(stores, 4);

    await stores.authenticateUser();

    expect(
      (await loadSecurityStores(stores.device)).vault.failedAttemptCount,
    ).toBe(0);
  });

  test('after the wallets are erased', async () => {
    const stores = await loadSeededStores();
    await failAttempts(stores, 5);

    await stores.session.eraseAllData();

    expect(
      (await loadSecurityStores(stores.device)).vault.failedAttemptCount,
    ).toBe(0);
  });

  test('not after a reinstall that keeps the keystore', async () => {
    const stores = await loadSeededStores();
    await failAttempts(stores, 5);

    stores.device.storage.items.clear();

    expect(
      (await loadSecurityStores(stores.device)).vault.getRemainingLockoutMs(),
    ).toBe(30_000);
  });
});

test('a keystore that cannot be read costs no attempt', async () => {
  const {device, vault} = await loadSeededStores();
  device.keystore.isReadFailing = true;

  await expect(vault.authenticateWithPasscode(TEST_PASSCODE)).rejects.toThrow(
    'read failed',
  );
  expect(vault.failedAttemptCount).toBe(0);
});

describe('a damaged counter', () => {
  async function loadWithDamagedCounter() {
    const {device} = await loadSeededStores();
    device.keystore.items.set('vault/attempts', '{"schemaVe');
    return loadSecurityStores(device);
  }

  test('starts a lockout', async () => {
    const {session} = await loadWithDamagedCounter();

    expect(session.getRemainingLockoutMs()).toBe(30_000);
  });

  test('accepts the passcode after that lockout', async () => {
    const {device, session} = await loadWithDamagedCounter();

    device.clock.advanceTime(30_000);

    expect((await session.authenticateWithPasscode(TEST_PASSCODE)).ok).toBe(
      true,
    );
  });
});

test('a counter from a later release stops the launch', async () => {
  const {device} = await loadSeededStores();
  device.keystore.items.set('vault/attempts', '{"schemaVersion":2,"data":{}}');

  await expect(loadSecurityStores(device)).rejects.toThrow('schemaVersion');
});
