import * as v from 'valibot';

import type {Keystore} from '@app/services/device/keystore';

import {
  decryptValue,
  encryptValue,
  encryptedValueSchema,
} from './authenticated-encryption';
import {readRequiredRecord, writeRecord} from './keystore-record';
import type {SecurityServices} from './security-services';

const MNEMONIC_REF_PREFIX = 'wallet/';

/** Enough to list the wallet when ordinary storage is lost. The names are those at creation. */
const walletDescriptorSchema = v.object({
  accountPublicKey: v.string(),
  wordCount: v.number(),
  createdTimeMs: v.number(),
  colorIndex: v.number(),
  name: v.string(),
  firstAddressName: v.string(),
});
export type WalletDescriptor = v.InferOutput<typeof walletDescriptorSchema>;

const walletRecordSchema = v.object({
  descriptor: walletDescriptorSchema,
  encryptedMnemonic: encryptedValueSchema,
});

export function getMnemonicRef(walletId: string): string {
  return MNEMONIC_REF_PREFIX + walletId;
}

function readWalletRecord(keystore: Keystore, walletId: string) {
  const mnemonicRef = getMnemonicRef(walletId);
  return readRequiredRecord(keystore, mnemonicRef, walletRecordSchema);
}

export async function listWalletIds(keystore: Keystore): Promise<string[]> {
  return (await keystore.listKeys())
    .filter(key => key.startsWith(MNEMONIC_REF_PREFIX))
    .map(key => key.slice(MNEMONIC_REF_PREFIX.length));
}

export async function readWalletDescriptor(
  keystore: Keystore,
  walletId: string,
): Promise<WalletDescriptor> {
  return (await readWalletRecord(keystore, walletId)).descriptor;
}

/** Moves a damaged item out of the wallets, and keeps its text. */
export async function archiveWalletRecord(
  keystore: Keystore,
  walletId: string,
): Promise<void> {
  const mnemonicRef = getMnemonicRef(walletId);
  const text = await keystore.getItem(mnemonicRef);
  if (text !== null) {
    await keystore.setItem(`archived/${mnemonicRef}`, text);
    await keystore.removeItem(mnemonicRef);
  }
}

export async function readMnemonic(
  services: SecurityServices,
  encryptionKey: Uint8Array,
  walletId: string,
): Promise<string> {
  const mnemonicRef = getMnemonicRef(walletId);
  const record = await readWalletRecord(services.keystore, walletId);
  const mnemonic = await decryptValue(
    services,
    encryptionKey,
    [mnemonicRef, record.descriptor.accountPublicKey],
    record.encryptedMnemonic,
  );
  if (mnemonic === null) {
    throw new Error(`keystore item ${mnemonicRef} has an invalid MAC`);
  }
  return mnemonic;
}

/** Resolves only when the item has been read back and decrypts to `mnemonic`. Otherwise a new item is removed. */
export async function writeWalletRecord(
  services: SecurityServices,
  encryptionKey: Uint8Array,
  walletId: string,
  {descriptor, mnemonic}: {descriptor: WalletDescriptor; mnemonic: string},
): Promise<void> {
  const {keystore} = services;
  const mnemonicRef = getMnemonicRef(walletId);
  const encryptedMnemonic = await encryptValue(
    services,
    encryptionKey,
    [mnemonicRef, descriptor.accountPublicKey],
    mnemonic,
  );
  const isNewItem = (await keystore.getItem(mnemonicRef)) === null;
  await writeRecord(keystore, mnemonicRef, {descriptor, encryptedMnemonic});
  try {
    if ((await readMnemonic(services, encryptionKey, walletId)) !== mnemonic) {
      throw new Error(`keystore item ${mnemonicRef} differs after the write`);
    }
  } catch (error) {
    if (isNewItem) {
      await keystore.removeItem(mnemonicRef);
    }
    throw error;
  }
}
