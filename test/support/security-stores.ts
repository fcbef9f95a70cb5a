import {RecoveryStore} from '@app/models/recovery-store';
import {SessionStore} from '@app/models/session-store';
import {SettingsStore} from '@app/models/settings-store';
import {type WalletDraft, WalletStore} from '@app/models/wallet-store';
import type {Authorization} from '@app/services/security/authorization';
import {Vault} from '@app/services/security/vault';
import {FakeDevice} from '@dev/fakes/fake-device';
import {createFakeDeviceServices} from '@dev/fakes/fake-device-services';
import {authenticateWithTestPasscode, seedWallet} from '@dev/seed-wallet';
import {SECOND_TEST_PASSCODE, TEST_MNEMONIC} from '@dev/test-credentials';

export const BIOMETRIC_PROMPT = {title: 'Unlock', cancelLabel: 'Cancel'};

export type SecurityStores = Awaited<ReturnType<typeof loadSecurityStores>>;

/** A launch without the network stores. Call it again with the same device to simulate a restart. */
export async function loadSecurityStores(device = new FakeDevice()) {
  const services = createFakeDeviceServices(device);
  const vault = new Vault(services);
  const wallets = new WalletStore(services, vault);
  const settings = new SettingsStore(services.storage);
  const session = new SessionStore(services, vault, wallets, settings);
  const recovery = new RecoveryStore(services.storage, wallets.list);
  await Promise.all([session.load(), wallets.load(), settings.state.load()]);
  await recovery.load();
  return {device, recovery, services, session, settings, vault, wallets};
}

/** A launch on a device that holds one wallet for each mnemonic. `wallet` and `address` are the first. */
export async function loadSeededStores(mnemonics = [TEST_MNEMONIC]) {
  const device = new FakeDevice();
  for (const [index, mnemonic] of mnemonics.entries()) {
    device.clock.advanceTime(1000);
    await seedWallet(createFakeDeviceServices(device), {
      mnemonic,
      walletName: `Wallet ${index + 1}`,
    });
  }
  const stores = await loadSecurityStores(device);
  return {
    ...stores,
    wallet: stores.wallets.selectedWallet!,
    address: stores.wallets.selectedAddress!,
    authenticateUser: () => authenticateWithTestPasscode(stores.session),
  };
}

export function createDraft(mnemonic: string, isRestored = true): WalletDraft {
  return {mnemonic, isRestored, name: 'Savings', firstAddressName: 'First'};
}

export async function failAttempts({session}: SecurityStores, count: number) {
  for (let attempt = 0; attempt < count; attempt += 1) {
    await session.authenticateWithPasscode(SECOND_TEST_PASSCODE);
  }
}

export async function enableBiometrics({session}: SecurityStores) {
  const authorization = await authenticateWithTestPasscode(session);
  await session.enableBiometrics(authorization, BIOMETRIC_PROMPT);
}

export async function authenticateWithBiometrics({
  session,
}: SecurityStores): Promise<Authorization> {
  const result = await session.authenticateWithBiometrics(BIOMETRIC_PROMPT);
  if (!result.ok) {
    throw new Error(`biometrics were refused with ${result.error}`);
  }
  return result.value;
}

export function failWrite(): never {
  throw new Error('disk full');
}
