import {bytesToHex, hexToBytes} from '@noble/hashes/utils.js';

import type {Result} from '@app/core/result';
import type {
  BiometricEnrolmentStatus,
  BiometricFailure,
  BiometricPrompt,
} from '@app/services/device/biometrics';

import {writeRecord} from './keystore-record';
import type {SecurityServices} from './security-services';
import {isCurrentEncryptionKey} from './wrapped-key';

/** Exists while biometrics are on. Reading the biometric copy itself would show a prompt. */
const BIOMETRICS_ITEM = 'vault/biometrics';
const KEY_HEX_PATTERN = /^[0-9a-f]{64}$/;

/** The copy of `encryptionKey` that a currently enrolled biometric releases. */
export class BiometricKey {
  isEnabled = false;

  constructor(private readonly services: SecurityServices) {}

  async load(): Promise<void> {
    const item = await this.services.keystore.getItem(BIOMETRICS_ITEM);
    this.isEnabled = item !== null;
  }

  async storeKey(
    encryptionKey: Uint8Array,
    prompt: BiometricPrompt,
  ): Promise<BiometricEnrolmentStatus> {
    const {biometrics, keystore} = this.services;
    const keyHex = bytesToHex(encryptionKey);
    const status = await biometrics.storeSecret(keyHex, prompt);
    if (status === 'stored') {
      await writeRecord(keystore, BIOMETRICS_ITEM, {});
      this.isEnabled = true;
    }
    return status;
  }

  /** Turns biometrics off when the enrolment changed or the secret is not `encryptionKey`. */
  async releaseKey(
    prompt: BiometricPrompt,
  ): Promise<Result<Uint8Array, BiometricFailure>> {
    if (!this.isEnabled) {
      return {ok: false, error: 'unavailable'};
    }
    const release = await this.services.biometrics.releaseSecret(prompt);
    if (release.status === 'cancelled' || release.status === 'unavailable') {
      return {ok: false, error: release.status};
    }
    if (release.status === 'released' && KEY_HEX_PATTERN.test(release.secret)) {
      const key = hexToBytes(release.secret);
      if (await isCurrentEncryptionKey(this.services, key)) {
        return {ok: true, value: key};
      }
    }
    await this.removeKey();
    return {ok: false, error: 'invalidated'};
  }

  async removeKey(): Promise<void> {
    await this.services.biometrics.removeSecret();
    await this.services.keystore.removeItem(BIOMETRICS_ITEM);
    this.isEnabled = false;
  }
}
