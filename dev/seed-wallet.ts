import type {Wallet} from '@app/core/keys/wallet';
import {WalletStore} from '@app/models/wallet-store';
import type {AppServices} from '@app/services/app-services';
import type {Authorization} from '@app/services/security/authorization';
import type {SecurityServices} from '@app/services/security/security-services';
import {Vault} from '@app/services/security/vault';

import {TEST_MNEMONIC, TEST_PASSCODE} from './test-credentials';

export interface SeedWalletOptions {
  mnemonic?: string;
  walletName?: string;
  /** One address is derived for each name, from index 0. */
  addressNames?: string[];
}

/** Returns the authorization that `TEST_PASSCODE` gives. */
export async function authenticateWithTestPasscode(
  authenticator: Pick<Vault, 'authenticateWithPasscode'>,
): Promise<Authorization> {
  const result = await authenticator.authenticateWithPasscode(TEST_PASSCODE);
  if (!result.ok) {
    throw new Error(`TEST_PASSCODE was refused with ${result.error}`);
  }
  return result.value;
}

/**
 * Writes a wallet to the device, protected by `TEST_PASSCODE`, before the app
 * starts. Call it again for a further wallet; the first one stays selected.
 */
export async function seedWallet(
  services: SecurityServices & Pick<AppServices, 'storage'>,
  {
    mnemonic = TEST_MNEMONIC,
    walletName = 'Main wallet',
    addressNames = [],
  }: SeedWalletOptions = {},
): Promise<Wallet> {
  const vault = new Vault(services);
  const store = new WalletStore(services, vault);
  await Promise.all([vault.load(), store.load()]);
  const previousAddress = store.selectedAddress;
  const authorization = previousAddress
    ? await authenticateWithTestPasscode(vault)
    : await vault.createEncryptionKey(TEST_PASSCODE, null);

  const getName = (index: number) =>
    addressNames[index] ?? `Address ${index + 1}`;
  const {wallet} = await store.addWallet(
    {
      mnemonic,
      name: walletName,
      firstAddressName: getName(0),
      isRestored: false,
    },
    authorization,
  );
  await store.addAddresses(wallet.id, [...addressNames.keys()], getName);
  if (previousAddress) {
    await store.selectAddress(previousAddress.id);
  }
  return store.findWallet(wallet.id) ?? wallet;
}
