import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';
import ReactNativeBiometrics from 'react-native-biometrics';
import * as v from 'valibot';

import type {AppServices} from '@app/services/app-services';
import type {
  BiometricFailure,
  BiometricPrompt,
  BiometricRelease,
  Biometrics,
} from '@app/services/device/biometrics';
import {
  decryptValue,
  encryptValue,
  encryptedValueSchema,
} from '@app/services/security/authenticated-encryption';
import {readRecord, writeRecord} from '@app/services/security/keystore-record';

import type {NativeLifecycle} from './native-lifecycle';

const SECRET_ITEM = 'vault/biometric-secret';
const CHALLENGE_BYTE_COUNT = 32;
/** The message of KeyPermanentlyInvalidatedException. The library has no error codes. */
const INVALIDATED_KEY_PATTERN = /permanently invalidated/i;

const secretRecordSchema = v.object({
  challenge: v.string(),
  secret: encryptedValueSchema,
});

type WrappingKeyResult =
  {status: 'derived'; key: Uint8Array} | {status: BiometricFailure};

/**
 * react-native-keychain's Android keys also accept the device PIN and a newly enrolled
 * fingerprint. The RSA key of react-native-biometrics accepts neither, and its PKCS#1 v1.5
 * signature is deterministic, so the signature of a stored challenge yields the wrapping key.
 */
export function createAndroidBiometrics(
  services: Pick<AppServices, 'aesCipher' | 'crypto' | 'keystore'>,
  lifecycle: NativeLifecycle,
): Biometrics {
  const {crypto, keystore} = services;
  const sensor = new ReactNativeBiometrics({allowDeviceCredentials: false});

  async function getBiometryType() {
    const {available} = await sensor.isSensorAvailable();
    return available ? 'generic' : null;
  }

  async function deriveWrappingKey(
    challenge: string,
    prompt: BiometricPrompt,
  ): Promise<WrappingKeyResult> {
    try {
      const {signature} = await lifecycle.runSystemDialog(() =>
        sensor.createSignature({
          payload: challenge,
          promptMessage: prompt.title,
          cancelButtonText: prompt.cancelLabel,
        }),
      );
      if (signature === undefined) {
        return {status: 'cancelled'};
      }
      const key = crypto.computeHmacSha256(
        utf8ToBytes(challenge),
        utf8ToBytes(signature),
      );
      return {status: 'derived', key};
    } catch (error) {
      const isInvalidated = INVALIDATED_KEY_PATTERN.test(String(error));
      return {status: isInvalidated ? 'invalidated' : 'unavailable'};
    }
  }

  async function removeSecret() {
    await keystore.removeItem(SECRET_ITEM);
    await sensor.deleteKeys();
  }

  async function storeSecret(secret: string, prompt: BiometricPrompt) {
    if ((await getBiometryType()) === null) {
      return 'unavailable';
    }
    await sensor.createKeys();
    const challenge = bytesToHex(crypto.getRandomBytes(CHALLENGE_BYTE_COUNT));
    const result = await deriveWrappingKey(challenge, prompt);
    if (result.status !== 'derived') {
      await removeSecret();
      return result.status === 'cancelled' ? 'cancelled' : 'unavailable';
    }
    const encryptedSecret = await encryptValue(
      services,
      result.key,
      [SECRET_ITEM],
      secret,
    );
    result.key.fill(0);
    await writeRecord(keystore, SECRET_ITEM, {
      challenge,
      secret: encryptedSecret,
    });
    return 'stored';
  }

  async function releaseSecret(
    prompt: BiometricPrompt,
  ): Promise<BiometricRelease> {
    if ((await getBiometryType()) === null) {
      return {status: 'unavailable'};
    }
    const record = await readRecord(keystore, SECRET_ITEM, secretRecordSchema);
    const {keysExist} = await sensor.biometricKeysExist();
    if (record === null || !keysExist) {
      return {status: 'invalidated'};
    }
    const result = await deriveWrappingKey(record.challenge, prompt);
    if (result.status !== 'derived') {
      return result;
    }
    const secret = await decryptValue(
      services,
      result.key,
      [SECRET_ITEM],
      record.secret,
    );
    result.key.fill(0);
    return secret === null
      ? {status: 'invalidated'}
      : {status: 'released', secret};
  }

  return {getBiometryType, storeSecret, releaseSecret, removeSecret};
}
