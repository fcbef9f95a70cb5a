import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';
import * as v from 'valibot';

import type {CryptoProvider} from '@app/core/keys/crypto-provider';

import {KEYSTORE_SCHEMA_VERSION} from './keystore-record';
import type {SecurityServices} from './security-services';

export type CipherServices = Pick<SecurityServices, 'aesCipher' | 'crypto'>;

const IV_BYTE_COUNT = 16;

export const encryptedValueSchema = v.object({
  iv: v.string(),
  ciphertext: v.string(),
  mac: v.string(),
});
export type EncryptedValue = v.InferOutput<typeof encryptedValueSchema>;

export function deriveSubkey(
  crypto: CryptoProvider,
  key: Uint8Array,
  purpose: 'encryption' | 'authentication' | 'key-check',
): Uint8Array {
  return crypto.computeHmacSha256(key, utf8ToBytes(`trellis/${purpose}`));
}

function computeMac(
  crypto: CryptoProvider,
  key: Uint8Array,
  associatedData: string[],
  {iv, ciphertext}: Omit<EncryptedValue, 'mac'>,
): string {
  const macKey = deriveSubkey(crypto, key, 'authentication');
  const fields = [KEYSTORE_SCHEMA_VERSION, ...associatedData, iv, ciphertext];
  const mac = crypto.computeHmacSha256(
    macKey,
    utf8ToBytes(JSON.stringify(fields)),
  );
  macKey.fill(0);
  return bytesToHex(mac);
}

function deriveAesKeyHex(crypto: CryptoProvider, key: Uint8Array): string {
  const aesKey = deriveSubkey(crypto, key, 'encryption');
  const aesKeyHex = bytesToHex(aesKey);
  aesKey.fill(0);
  return aesKeyHex;
}

function areEqualInConstantTime(left: string, right: string): boolean {
  let difference = left.length ^ right.length;
  for (let index = 0; index < left.length; index += 1) {
    difference |= left.charCodeAt(index) ^ right.charCodeAt(index);
  }
  return difference === 0;
}

/** Encrypt-then-MAC. The MAC also covers the schema version, `associatedData` and the IV. */
export async function encryptValue(
  {aesCipher, crypto}: CipherServices,
  key: Uint8Array,
  associatedData: string[],
  plaintext: string,
): Promise<EncryptedValue> {
  const iv = bytesToHex(crypto.getRandomBytes(IV_BYTE_COUNT));
  const aesKeyHex = deriveAesKeyHex(crypto, key);
  const ciphertext = await aesCipher.encrypt(plaintext, aesKeyHex, iv);
  const mac = computeMac(crypto, key, associatedData, {iv, ciphertext});
  return {iv, ciphertext, mac};
}

/** Resolves `null`, without decrypting, when the MAC does not match. */
export async function decryptValue(
  {aesCipher, crypto}: CipherServices,
  key: Uint8Array,
  associatedData: string[],
  value: EncryptedValue,
): Promise<string | null> {
  const expectedMac = computeMac(crypto, key, associatedData, value);
  if (!areEqualInConstantTime(expectedMac, value.mac)) {
    return null;
  }
  const aesKeyHex = deriveAesKeyHex(crypto, key);
  return aesCipher.decrypt(value.ciphertext, aesKeyHex, value.iv);
}
