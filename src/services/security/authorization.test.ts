import {bytesToHex} from '@noble/hashes/utils.js';
import {TronWeb} from 'tronweb';

import {BURN_ADDRESS} from '@app/core/address';
import {TEST_MNEMONIC} from '@dev/test-credentials';
import {
  BIOMETRIC_PROMPT,
  loadSeededStores,
} from '@test/support/security-stores';

import type {Authorization} from './authorization';

type SeededStores = Awaited<ReturnType<typeof loadSeededStores>>;

test('gives the private key of the address', async () => {
  const {address, authenticateUser} = await loadSeededStores();

  const keyHex = await (
    await authenticateUser()
  ).runWithPrivateKey(address, bytesToHex);

  expect(`0x${keyHex}`).toBe(TronWeb.fromMnemonic(TEST_MNEMONIC).privateKey);
});

test('wipes the private key after the callback', async () => {
  const {address, authenticateUser} = await loadSeededStores();

  const key = await (
    await authenticateUser()
  ).runWithPrivateKey(address, privateKey => privateKey);

  expect(key).toEqual(new Uint8Array(32));
});

test('gives no key for an address that the mnemonic does not derive', async () => {
  const {address, authenticateUser} = await loadSeededStores();
  const authorization = await authenticateUser();
  const operation = jest.fn();

  await expect(
    authorization.runWithPrivateKey(
      {...address, base58: BURN_ADDRESS},
      operation,
    ),
  ).rejects.toThrow('does not match');
  expect(operation).not.toHaveBeenCalled();
});

test('locking revokes an unused authorization', async () => {
  const {address, authenticateUser, session} = await loadSeededStores();
  const authorization = await authenticateUser();

  session.lock();

  await expect(
    authorization.runWithPrivateKey(address, bytesToHex),
  ).rejects.toThrow('revoked');
});

test('locking does not wipe the key under a running operation', async () => {
  const {authenticateUser, session, wallet, wallets} = await loadSeededStores();
  const mnemonic = wallets.revealMnemonic(wallet.id, await authenticateUser());

  session.lock();

  expect(await mnemonic).toBe(TEST_MNEMONIC);
});

test('serialising an authorization shows no key', async () => {
  const {authenticateUser} = await loadSeededStores();

  expect(JSON.stringify(await authenticateUser())).toBe(
    '{"method":"passcode"}',
  );
});

const PROTECTED_OPERATIONS: Record<
  string,
  (stores: SeededStores, authorization: Authorization) => Promise<unknown>
> = {
  reveal: ({wallet, wallets}, authorization) =>
    wallets.revealMnemonic(wallet.id, authorization),
  sign: ({address}, authorization) =>
    authorization.runWithPrivateKey(address, bytesToHex),
  delete: ({wallet, wallets}, authorization) =>
    wallets.deleteWallet(wallet.id, authorization),
  'enable biometrics': ({session}, authorization) =>
    session.enableBiometrics(authorization, BIOMETRIC_PROMPT),
};

test.each(Object.entries(PROTECTED_OPERATIONS))(
  'control: re-authentication: the authorization that unlocked cannot %s',
  async (_name, runOperation) => {
    const stores = await loadSeededStores();
    const authorization = await stores.authenticateUser();
    stores.session.unlock(authorization);

    await expect(runOperation(stores, authorization)).rejects.toThrow(
      'already used or revoked',
    );
  },
);

test('an authorization serves one operation', async () => {
  const {address, authenticateUser} = await loadSeededStores();
  const authorization = await authenticateUser();
  await authorization.runWithPrivateKey(address, bytesToHex);

  await expect(
    authorization.runWithPrivateKey(address, bytesToHex),
  ).rejects.toThrow('already used');
});
