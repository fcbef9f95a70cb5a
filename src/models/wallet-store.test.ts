import {TronWeb} from 'tronweb';

import {BURN_ADDRESS} from '@app/core/address';
import {
  SECOND_TEST_MNEMONIC,
  TEST_MNEMONIC,
  TEST_PASSCODE,
} from '@dev/test-credentials';
import {
  createDraft,
  enableBiometrics,
  failWrite,
  loadSecurityStores,
  loadSeededStores,
} from '@test/support/security-stores';

const BOTH_MNEMONICS = [TEST_MNEMONIC, SECOND_TEST_MNEMONIC];
const getAddressName = (index: number) => `Index ${index}`;

describe('addWallet', () => {
  test('selects the new wallet', async () => {
    const {authenticateUser, wallets} = await loadSeededStores();

    await wallets.addWallet(
      createDraft(SECOND_TEST_MNEMONIC),
      await authenticateUser(),
    );

    expect(wallets.selectedAddress?.base58).toBe(
      TronWeb.fromMnemonic(SECOND_TEST_MNEMONIC).address,
    );
  });

  test.each([true, false])(
    'sets restoredWalletId only for a restore (isRestored: %s)',
    async isRestored => {
      const {authenticateUser, wallets} = await loadSeededStores();

      const {wallet} = await wallets.addWallet(
        createDraft(SECOND_TEST_MNEMONIC, isRestored),
        await authenticateUser(),
      );

      expect(wallets.restoredWalletId).toBe(isRestored ? wallet.id : null);
    },
  );

  test('selects the existing wallet for a duplicate mnemonic', async () => {
    const {authenticateUser, wallets} = await loadSeededStores(BOTH_MNEMONICS);

    await wallets.addWallet(
      createDraft(SECOND_TEST_MNEMONIC),
      await authenticateUser(),
    );

    expect(wallets.wallets).toHaveLength(2);
    expect(wallets.selectedWallet?.name).toBe('Wallet 2');
  });

  test('repairs the damaged record of a duplicate mnemonic', async () => {
    const {authenticateUser, device, wallet, wallets} =
      await loadSeededStores();
    device.keystore.items.set(wallet.mnemonicRef, 'damaged');

    await wallets.addWallet(
      createDraft(TEST_MNEMONIC),
      await authenticateUser(),
    );

    expect(
      await wallets.revealMnemonic(wallet.id, await authenticateUser()),
    ).toBe(TEST_MNEMONIC);
  });

  test('a wrong address in storage does not get a mnemonic overwritten', async () => {
    const {authenticateUser, wallet, wallets} = await loadSeededStores();
    const base58 = TronWeb.fromMnemonic(SECOND_TEST_MNEMONIC).address;
    await wallets.list.updateWallet(wallet.id, () => ({
      ...wallet,
      addresses: [{...wallet.addresses[0]!, base58}],
    }));

    await expect(
      wallets.addWallet(
        createDraft(SECOND_TEST_MNEMONIC),
        await authenticateUser(),
      ),
    ).rejects.toThrow('another mnemonic');

    expect(
      await wallets.revealMnemonic(wallet.id, await authenticateUser()),
    ).toBe(TEST_MNEMONIC);
  });

  test('a failed write leaves no usable authorization', async () => {
    const {authenticateUser, device, wallet, wallets} =
      await loadSeededStores();
    const authorization = await authenticateUser();
    device.storage.beforeWrite = failWrite;

    await expect(
      wallets.addWallet(createDraft(SECOND_TEST_MNEMONIC), authorization),
    ).rejects.toThrow('disk full');

    await expect(
      wallets.revealMnemonic(wallet.id, authorization),
    ).rejects.toThrow('revoked');
  });

  test('a failed repair does not remove the existing record', async () => {
    const {authenticateUser, device, services, wallet, wallets} =
      await loadSeededStores();
    const authorization = await authenticateUser();
    services.aesCipher.decrypt = () =>
      Promise.reject(new Error('cipher failed'));

    await expect(
      wallets.addWallet(createDraft(TEST_MNEMONIC), authorization),
    ).rejects.toThrow('cipher failed');
    expect(device.keystore.items.has(wallet.mnemonicRef)).toBe(true);
  });

  test('adds no wallet when the record does not read back', async () => {
    const {device, session} = await loadSecurityStores();
    device.keystore.setItem = async (key, value) => {
      device.keystore.items.set(
        key,
        key.startsWith('wallet/') ? value.slice(1) : value,
      );
    };

    await expect(
      session.createFirstWallet(
        createDraft(TEST_MNEMONIC),
        TEST_PASSCODE,
        null,
      ),
    ).rejects.toThrow('not a valid record');
    expect(session.status).toBe('onboarding');
    expect((await loadSecurityStores(device)).session.status).toBe(
      'onboarding',
    );
  });
});

describe('addresses', () => {
  test('addNextAddress continues after the highest index', async () => {
    const {wallet, wallets} = await loadSeededStores();
    await wallets.addAddresses(wallet.id, [6], getAddressName);

    const address = await wallets.addNextAddress(wallet.id, getAddressName);

    expect(address.base58).toBe(
      TronWeb.fromMnemonic(TEST_MNEMONIC, "m/44'/195'/0'/0/7").address,
    );
  });

  test('addAddresses orders by index and keeps existing names', async () => {
    const {wallet, wallets} = await loadSeededStores();

    await wallets.addAddresses(wallet.id, [12, 0, 3], getAddressName);

    expect(wallets.addresses.map(({name}) => name)).toEqual([
      'Address 1',
      'Index 3',
      'Index 12',
    ]);
  });

  test('verifyAddress accepts only the derived address', async () => {
    const {address, wallets} = await loadSeededStores();

    expect(await wallets.verifyAddress(address)).toBe(true);
    expect(
      await wallets.verifyAddress({...address, base58: BURN_ADDRESS}),
    ).toBe(false);
  });

  test('the selection persists across a restart', async () => {
    const {device, wallet, wallets} = await loadSeededStores();
    const address = await wallets.addNextAddress(wallet.id, getAddressName);

    await wallets.selectAddress(address.id);

    expect((await loadSecurityStores(device)).wallets.selectedAddress).toEqual(
      address,
    );
  });
});

test('new names persist across a restart', async () => {
  const {address, device, wallet, wallets} = await loadSeededStores();

  await wallets.renameWallet(wallet.id, 'Family');
  await wallets.renameAddress(address, 'Rent');

  expect((await loadSecurityStores(device)).wallets.wallets).toMatchObject([
    {name: 'Family', addresses: [{name: 'Rent'}]},
  ]);
});

describe('deleteWallet', () => {
  test('selects a remaining wallet', async () => {
    const {authenticateUser, wallet, wallets} =
      await loadSeededStores(BOTH_MNEMONICS);

    await wallets.deleteWallet(wallet.id, await authenticateUser());

    expect(wallets.selectedWallet?.name).toBe('Wallet 2');
  });

  test('keeps the wallet when the keystore refuses', async () => {
    const {authenticateUser, device, wallet, wallets} =
      await loadSeededStores();
    const authorization = await authenticateUser();
    device.keystore.beforeWrite = failWrite;

    await expect(
      wallets.deleteWallet(wallet.id, authorization),
    ).rejects.toThrow('disk full');
    expect(wallets.wallets).toEqual([wallet]);
  });

  test('the last deletion returns to onboarding', async () => {
    const {authenticateUser, session, wallet, wallets} =
      await loadSeededStores();

    await wallets.deleteWallet(wallet.id, await authenticateUser());

    expect(session.status).toBe('onboarding');
  });

  test('the last deletion clears every secret', async () => {
    const stores = await loadSeededStores();
    await enableBiometrics(stores);

    await stores.wallets.deleteWallet(
      stores.wallet.id,
      await stores.authenticateUser(),
    );

    expect(stores.device.keystore.items.size).toBe(0);
    expect(await stores.device.biometrics.releaseSecret()).toEqual({
      status: 'invalidated',
    });
  });
});

test.each(['keystore', 'storage'] as const)(
  'a failed %s read rejects the launch',
  async name => {
    const {device} = await loadSeededStores();
    device[name].isReadFailing = true;

    await expect(loadSecurityStores(device)).rejects.toThrow('read failed');
  },
);
