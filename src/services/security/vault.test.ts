import {createDecipheriv, createHmac, scryptSync} from 'node:crypto';

import type {FakeDevice} from '@dev/fakes/fake-device';
import {
  SECOND_TEST_MNEMONIC,
  SECOND_TEST_PASSCODE,
  TEST_MNEMONIC,
  TEST_PASSCODE,
} from '@dev/test-credentials';
import {
  createDraft,
  loadSecurityStores,
  loadSeededStores,
} from '@test/support/security-stores';

import type {EncryptedValue} from './authenticated-encryption';

function readItemData(device: FakeDevice, key: string) {
  return JSON.parse(device.keystore.items.get(key)!).data;
}

function writeItemData(device: FakeDevice, key: string, data: unknown) {
  device.keystore.items.set(key, JSON.stringify({schemaVersion: 1, data}));
}

function replaceFirstCharacter(text: string): string {
  return (text.startsWith('a') ? 'b' : 'a') + text.slice(1);
}

/** The format of docs/security.md, implemented with node:crypto alone. */
function decryptWithNode(
  key: Buffer,
  associatedData: string[],
  {iv, ciphertext, mac}: EncryptedValue,
): string {
  const computeHmac = (hmacKey: Buffer, text: string) =>
    createHmac('sha256', hmacKey).update(text).digest();
  const macInput = JSON.stringify([1, ...associatedData, iv, ciphertext]);
  expect(
    computeHmac(computeHmac(key, 'trellis/authentication'), macInput).toString(
      'hex',
    ),
  ).toBe(mac);
  const decipher = createDecipheriv(
    'aes-256-cbc',
    computeHmac(key, 'trellis/encryption'),
    Buffer.from(iv, 'hex'),
  );
  return decipher.update(ciphertext, 'base64', 'utf8') + decipher.final('utf8');
}

describe('control: the passcode derives a key', () => {
  test('scrypt with N = 2^16, r = 8, p = 2 leads from the passcode to the mnemonic', async () => {
    const {device, services, session, wallets} = await loadSecurityStores();
    const maxmem = 2 ** 27;
    services.crypto.deriveScrypt = async (
      password,
      salt,
      {cost, blockSize, parallelization},
      length,
    ) =>
      scryptSync(password, salt, length, {
        N: cost,
        r: blockSize,
        p: parallelization,
        maxmem,
      });
    await session.createFirstWallet(
      createDraft(TEST_MNEMONIC),
      TEST_PASSCODE,
      null,
    );
    const {mnemonicRef} = wallets.selectedWallet!;
    const {salt, encryptedKey} = readItemData(device, 'vault/key');
    const {descriptor, encryptedMnemonic} = readItemData(device, mnemonicRef);

    const passcodeKey = scryptSync(
      TEST_PASSCODE,
      Buffer.from(salt, 'hex'),
      32,
      {N: 65_536, r: 8, p: 2, maxmem},
    );
    const keyHex = decryptWithNode(passcodeKey, ['vault/key'], encryptedKey);
    const mnemonic = decryptWithNode(
      Buffer.from(keyHex, 'hex'),
      [mnemonicRef, descriptor.accountPublicKey],
      encryptedMnemonic,
    );

    expect(mnemonic).toBe(TEST_MNEMONIC);
  });

  test('setting the same passcode again uses a new salt', async () => {
    const {authenticateUser, device, session} = await loadSeededStores();
    const {salt} = readItemData(device, 'vault/key');

    await session.changePasscode(await authenticateUser(), TEST_PASSCODE);

    expect(readItemData(device, 'vault/key').salt).not.toBe(salt);
  });
});

describe('control: authenticated encryption', () => {
  test.each([
    ['encryptedMnemonic', 'iv'],
    ['encryptedMnemonic', 'ciphertext'],
    ['encryptedMnemonic', 'mac'],
    ['descriptor', 'accountPublicKey'],
  ])('a changed byte in %s.%s fails', async (part, field) => {
    const {authenticateUser, device, wallet, wallets} =
      await loadSeededStores();
    const data = readItemData(device, wallet.mnemonicRef);
    data[part][field] = replaceFirstCharacter(data[part][field]);
    writeItemData(device, wallet.mnemonicRef, data);

    await expect(
      wallets.revealMnemonic(wallet.id, await authenticateUser()),
    ).rejects.toThrow('invalid MAC');
  });

  test("another wallet's record fails under this mnemonicRef", async () => {
    const {authenticateUser, device, wallet, wallets} = await loadSeededStores([
      TEST_MNEMONIC,
      SECOND_TEST_MNEMONIC,
    ]);
    writeItemData(
      device,
      wallet.mnemonicRef,
      readItemData(device, wallets.wallets[1]!.mnemonicRef),
    );

    await expect(
      wallets.revealMnemonic(wallet.id, await authenticateUser()),
    ).rejects.toThrow('invalid MAC');
  });
});

test('control: system randomness only: creation fails without the generator', async () => {
  const {device, services, session} = await loadSecurityStores();
  services.crypto.getRandomBytes = () => {
    throw new Error('generator unavailable');
  };

  await expect(
    session.createFirstWallet(createDraft(TEST_MNEMONIC), TEST_PASSCODE, null),
  ).rejects.toThrow('generator unavailable');
  expect(device.keystore.items.size).toBe(0);
});

test('generates no encryptionKey while a ciphertext exists', async () => {
  const {device, vault} = await loadSeededStores();
  device.keystore.items.delete('vault/key');

  await expect(vault.createEncryptionKey(TEST_PASSCODE, null)).rejects.toThrow(
    'keystore has 1 wallets',
  );
});

test('stores no mnemonic under an encryptionKey that was replaced', async () => {
  const {vault, wallets} = await loadSecurityStores();
  const staleAuthorization = await vault.createEncryptionKey(
    TEST_PASSCODE,
    null,
  );
  await vault.createEncryptionKey(SECOND_TEST_PASSCODE, null);

  await expect(
    wallets.addWallet(createDraft(TEST_MNEMONIC), staleAuthorization),
  ).rejects.toThrow('replaced encryptionKey');
});

test('a changed passcode replaces the previous one', async () => {
  const {authenticateUser, session} = await loadSeededStores();

  await session.changePasscode(await authenticateUser(), SECOND_TEST_PASSCODE);

  expect((await session.authenticateWithPasscode(TEST_PASSCODE)).ok).toBe(
    false,
  );
  expect(
    (await session.authenticateWithPasscode(SECOND_TEST_PASSCODE)).ok,
  ).toBe(true);
});

test('an unreadable wrapped key is an error, not a wrong passcode', async () => {
  const {device, session} = await loadSeededStores();
  device.keystore.items.set('vault/key', '{"schemaVe');

  await expect(session.authenticateWithPasscode(TEST_PASSCODE)).rejects.toThrow(
    'not a valid record',
  );
});
