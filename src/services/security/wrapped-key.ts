import {bytesToHex, hexToBytes, utf8ToBytes} from '@noble/hashes/utils.js';
import * as v from 'valibot';

import type {
  CryptoProvider,
  ScryptParameters,
} from '@app/core/keys/crypto-provider';

import {
  decryptValue,
  deriveSubkey,
  encryptValue,
  encryptedValueSchema,
} from './authenticated-encryption';
import {readRequiredRecord, writeRecord} from './keystore-record';
import type {SecurityServices} from './security-services';

export const WRAPPED_KEY_ITEM = 'vault/key';
export const KEY_BYTE_COUNT = 32;

const ASSOCIATED_DATA = [WRAPPED_KEY_ITEM];
const SALT_BYTE_COUNT = 16;
const SCRYPT_PARAMETERS: ScryptParameters = {
  cost: 2 ** 16,
  blockSize: 8,
  parallelization: 2,
};

const wrappedKeySchema = v.object({
  salt: v.string(),
  scrypt: v.object({
    cost: v.number(),
    blockSize: v.number(),
    parallelization: v.number(),
  }),
  encryptedKey: encryptedValueSchema,
  /** Identifies `encryptionKey` without the passcode, and reveals nothing about it. */
  keyCheck: v.string(),
});
type WrappedKey = v.InferOutput<typeof wrappedKeySchema>;

function readWrappedKey({keystore}: SecurityServices): Promise<WrappedKey> {
  return readRequiredRecord(keystore, WRAPPED_KEY_ITEM, wrappedKeySchema);
}

function derivePasscodeKey(
  crypto: CryptoProvider,
  passcode: string,
  {salt, scrypt}: Pick<WrappedKey, 'salt' | 'scrypt'>,
): Promise<Uint8Array> {
  return crypto.deriveScrypt(
    utf8ToBytes(passcode),
    hexToBytes(salt),
    scrypt,
    KEY_BYTE_COUNT,
  );
}

function computeKeyCheck(crypto: CryptoProvider, key: Uint8Array): string {
  return bytesToHex(deriveSubkey(crypto, key, 'key-check'));
}

/** Replaces the salt, the parameters and the wrapped key in one write. */
export async function writeWrappedKey(
  services: SecurityServices,
  encryptionKey: Uint8Array,
  passcode: string,
): Promise<void> {
  const {crypto, keystore} = services;
  const derivation = {
    salt: bytesToHex(crypto.getRandomBytes(SALT_BYTE_COUNT)),
    scrypt: SCRYPT_PARAMETERS,
  };
  const passcodeKey = await derivePasscodeKey(crypto, passcode, derivation);
  try {
    const keyHex = bytesToHex(encryptionKey);
    const encryptedKey = await encryptValue(
      services,
      passcodeKey,
      ASSOCIATED_DATA,
      keyHex,
    );
    // The write destroys the previous item, so the round trip is checked first.
    const decryptedKeyHex = await decryptValue(
      services,
      passcodeKey,
      ASSOCIATED_DATA,
      encryptedKey,
    );
    if (decryptedKeyHex !== keyHex) {
      throw new Error('encryptedKey does not decrypt to encryptionKey');
    }
    const keyCheck = computeKeyCheck(crypto, encryptionKey);
    const record: WrappedKey = {...derivation, encryptedKey, keyCheck};
    await writeRecord(keystore, WRAPPED_KEY_ITEM, record);
  } finally {
    passcodeKey.fill(0);
  }
}

/**
 * Reads the wrapped key, and returns the function that tries a passcode on it.
 * That function resolves `encryptionKey`, or `null` for a wrong passcode.
 */
export async function createKeyUnwrapper(
  services: SecurityServices,
): Promise<(passcode: string) => Promise<Uint8Array | null>> {
  const record = await readWrappedKey(services);
  return async passcode => {
    const passcodeKey = await derivePasscodeKey(
      services.crypto,
      passcode,
      record,
    );
    try {
      const keyHex = await decryptValue(
        services,
        passcodeKey,
        ASSOCIATED_DATA,
        record.encryptedKey,
      );
      return keyHex === null ? null : hexToBytes(keyHex);
    } finally {
      passcodeKey.fill(0);
    }
  };
}

/** True when `key` is the one that the passcode unwraps. */
export async function isCurrentEncryptionKey(
  services: SecurityServices,
  key: Uint8Array,
): Promise<boolean> {
  const {keyCheck} = await readWrappedKey(services);
  return keyCheck === computeKeyCheck(services.crypto, key);
}
