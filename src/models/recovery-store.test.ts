import {SECOND_TEST_MNEMONIC, TEST_MNEMONIC} from '@dev/test-credentials';
import {
  loadSecurityStores,
  loadSeededStores,
} from '@test/support/security-stores';

test('empty storage is rebuilt from the keystore', async () => {
  const {device, wallets} = await loadSeededStores([
    TEST_MNEMONIC,
    SECOND_TEST_MNEMONIC,
  ]);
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

test('the report outlives a restart', async () => {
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

test('a wallet without its keystore record is reported, and not listed', async () => {
  const {device} = await loadSeededStores();
  device.keystore.items.clear();

  const {recovery, wallets} = await loadSecurityStores(device);

  expect(recovery.lostWalletNames).toEqual(['Wallet 1']);
  expect(wallets.wallets).toEqual([]);
});
