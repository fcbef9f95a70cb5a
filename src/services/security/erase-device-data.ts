import type {KeyValueStorage} from '@app/services/device/key-value-storage';

import type {Vault} from './vault';

/** Ordinary storage goes first: without the wallets, no passcode would protect what remained. */
export async function eraseDeviceData(
  storage: KeyValueStorage,
  vault: Vault,
): Promise<void> {
  for (const key of await storage.listKeys()) {
    await storage.removeItem(key);
  }
  await vault.eraseKeystore();
}
