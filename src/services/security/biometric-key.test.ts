import {TEST_PASSCODE} from '@dev/test-credentials';
import {
  BIOMETRIC_PROMPT,
  authenticateWithBiometrics,
  enableBiometrics,
  failAttempts,
  loadSecurityStores,
  loadSeededStores,
} from '@test/support/security-stores';

async function loadStoresWithBiometrics() {
  const stores = await loadSeededStores();
  await enableBiometrics(stores);
  return stores;
}

describe('control: biometrics release a key', () => {
  test('the released key signs after a restart', async () => {
    const {address, device} = await loadStoresWithBiometrics();

    const authorization = await authenticateWithBiometrics(
      await loadSecurityStores(device),
    );

    expect(
      await authorization.runWithPrivateKey(address, key => key.length),
    ).toBe(32);
  });

  test.each(['true', '00'.repeat(32)])(
    'a prompt that succeeds with the secret %s authorizes nothing',
    async secret => {
      const {device, session} = await loadStoresWithBiometrics();
      await device.biometrics.storeSecret(secret);

      expect(
        await session.authenticateWithBiometrics(BIOMETRIC_PROMPT),
      ).toEqual({ok: false, error: 'invalidated'});
    },
  );
});

describe('control: a new fingerprint needs the passcode', () => {
  test('a changed enrolment turns biometrics off', async () => {
    const {device, session} = await loadStoresWithBiometrics();
    device.biometrics.changeEnrolment();

    await session.authenticateWithBiometrics(BIOMETRIC_PROMPT);

    expect(session.isBiometricsEnabled).toBe(false);
  });

  test('the passcode still unlocks', async () => {
    const {device, session} = await loadStoresWithBiometrics();
    device.biometrics.changeEnrolment();
    await session.authenticateWithBiometrics(BIOMETRIC_PROMPT);

    expect((await session.authenticateWithPasscode(TEST_PASSCODE)).ok).toBe(
      true,
    );
  });
});

test('a cancelled prompt leaves biometrics on', async () => {
  const {device, session} = await loadStoresWithBiometrics();
  device.biometrics.isPromptCancelled = true;

  await session.authenticateWithBiometrics(BIOMETRIC_PROMPT);

  expect(session.isBiometricsEnabled).toBe(true);
});

test('turning biometrics off removes the copy of the key', async () => {
  const {device, session} = await loadStoresWithBiometrics();

  await session.disableBiometrics();

  expect(await device.biometrics.releaseSecret()).toEqual({
    status: 'invalidated',
  });
});

test('biometrics do not unlock during a lockout', async () => {
  const stores = await loadStoresWithBiometrics();
  await failAttempts(stores, 5);

  await expect(authenticateWithBiometrics(stores)).rejects.toThrow('lockedOut');
});

test('biometrics do not reset the attempt counter', async () => {
  const stores = await loadStoresWithBiometrics();
  await failAttempts(stores, 4);

  await authenticateWithBiometrics(stores);

  expect(stores.session.failedAttemptCount).toBe(4);
});

test('biometrics do not reveal a mnemonic', async () => {
  const stores = await loadStoresWithBiometrics();
  const authorization = await authenticateWithBiometrics(stores);

  await expect(
    stores.wallets.revealMnemonic(stores.wallet.id, authorization),
  ).rejects.toThrow('expected passcode');
});

test('biometrics do not change the passcode', async () => {
  const stores = await loadStoresWithBiometrics();
  const authorization = await authenticateWithBiometrics(stores);

  await expect(
    stores.session.changePasscode(authorization, TEST_PASSCODE),
  ).rejects.toThrow('expected passcode');
});
