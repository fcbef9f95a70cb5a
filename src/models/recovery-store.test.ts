import {SECOND_TEST_MNEMONIC, TEST_MNEMONIC} from '@dev/test-credentials';
import {
  loadSecurityStores,
  loadSeededStores,
} from '@test/support/security-stores';

const BOTH_MNEMONICS = [TEST_MNEMONIC, SECOND_TEST_MNEMONIC];

test('empty storage is rebuilt from the keystore', async () => {
  const {device, wallets} = await loadSeededStores(BOTH_MNEMONICS);
  device.storage.items.clear();

  expect((await loadSecurityStores(device)).wallets.wallets).toEqual(
    wallets.wallets,
  );
});

test('a corrupt wallet list is rebuilt from the keystore', async () => {
  const {device, wallet} = await loadSeededStores();
  device.storage.items.set('user/wallets', '{"schemaVe');

  expect((await loadSecurityStores(device)).wallets.wallets).toEqual([wallet]);
});

describe('a damaged keystore record with empty storage', () => {
  async function createDamagedDevice(mnemonics: string[]) {
    const {device, wallet} = await loadSeededStores(mnemonics);
    device.storage.items.clear();
    device.keystore.items.set(wallet.mnemonicRef, '{"schemaVe');
    return {device, mnemonicRef: wallet.mnemonicRef};
  }

  test('does not keep the other wallets from opening', async () => {
    const {device} = await createDamagedDevice(BOTH_MNEMONICS);

    const {wallets} = await loadSecurityStores(device);

    expect(wallets.wallets.map(({name}) => name)).toEqual(['Wallet 2']);
  });

  test('is reported', async () => {
    const {device} = await createDamagedDevice(BOTH_MNEMONICS);

    const {recovery} = await loadSecurityStores(device);

    expect(recovery.damagedWalletCount).toBe(1);
  });

  test('is archived once the user has been told', async () => {
    const {device, mnemonicRef} = await createDamagedDevice(BOTH_MNEMONICS);
    await (await loadSecurityStores(device)).recovery.dismissReport();

    const {recovery} = await loadSecurityStores(device);

    expect(recovery.damagedWalletCount).toBe(0);
    expect(device.keystore.items.get(`archived/${mnemonicRef}`)).toBe(
      '{"schemaVe',
    );
  });

  test('is an error, not "no wallets", when it is the only one', async () => {
    const {device} = await createDamagedDevice([TEST_MNEMONIC]);

    await expect(loadSecurityStores(device)).rejects.toThrow('damaged');
  });
});

test('the report persists across a restart', async () => {
  const {device} = await loadSeededStores();
  device.storage.items.set('user/wallets', '{"schemaVe');
  await loadSecurityStores(device);

  const {recovery} = await loadSecurityStores(device);

  expect([recovery.wereWalletsRebuilt, recovery.hasDamagedData]).toEqual([
    true,
    true,
  ]);
});

test('a dismissed report does not return', async () => {
  const {device} = await loadSeededStores();
  device.storage.items.set('user/wallets', '{"schemaVe');
  await (await loadSecurityStores(device)).recovery.dismissReport();

  const {recovery} = await loadSecurityStores(device);

  expect([recovery.wereWalletsRebuilt, recovery.hasDamagedData]).toEqual([
    false,
    false,
  ]);
});

test('dismissing keeps the text of a damaged record', async () => {
  const {device} = await loadSeededStores();
  device.storage.items.set('user/settings', '{"schemaVe');

  await (await loadSecurityStores(device)).recovery.dismissReport();

  expect(device.storage.items.get('archived/damaged/user/settings')).toBe(
    '{"schemaVe',
  );
});

describe('a wallet without its keystore record', () => {
  async function loadWithEmptyKeystore() {
    const {device} = await loadSeededStores();
    device.keystore.items.clear();
    return loadSecurityStores(device);
  }

  test('is reported', async () => {
    const {recovery} = await loadWithEmptyKeystore();

    expect(recovery.lostWalletNames).toEqual(['Wallet 1']);
  });

  test('is not listed', async () => {
    const {wallets} = await loadWithEmptyKeystore();

    expect(wallets.wallets).toEqual([]);
  });
});
