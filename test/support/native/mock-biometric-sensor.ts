import {type KeyObject, generateKeyPairSync, sign} from 'node:crypto';

import {NativeModules} from 'react-native';

/** Follows ReactNativeBiometrics.java and CreateSignatureCallback.java of react-native-biometrics 3. */
class MockBiometricSensor {
  isEnrolled = true;
  isKeyInvalidated = false;
  promptOutcome: 'accepted' | 'cancelled' | 'lockedOut' = 'accepted';
  private privateKey: KeyObject | null = null;

  reset(): void {
    Object.assign(this, new MockBiometricSensor());
  }

  async isSensorAvailable() {
    return this.isEnrolled
      ? {available: true, biometryType: 'Biometrics'}
      : {available: false, error: 'BIOMETRIC_ERROR_NONE_ENROLLED'};
  }

  async createKeys() {
    // The library uses 2048 bits. A shorter key is faster to generate.
    this.privateKey = generateKeyPairSync('rsa', {
      modulusLength: 1024,
    }).privateKey;
    this.isKeyInvalidated = false;
  }

  async biometricKeysExist() {
    return {keysExist: this.privateKey !== null};
  }

  async deleteKeys() {
    this.privateKey = null;
  }

  async createSignature({payload}: {payload: string}) {
    if (this.privateKey === null) {
      throw new Error('Error generating signature: Key must not be null');
    }
    if (this.isKeyInvalidated) {
      throw new Error(
        'Error generating signature: Key permanently invalidated',
      );
    }
    if (this.promptOutcome === 'lockedOut') {
      throw new Error('Too many attempts. Try again later.');
    }
    if (this.promptOutcome === 'cancelled') {
      return {success: false, error: 'User cancellation'};
    }
    const signature = sign('sha256', Buffer.from(payload), this.privateKey);
    return {success: true, signature: signature.toString('base64')};
  }
}

export const mockBiometricSensor = new MockBiometricSensor();

// Import this file before the library, which reads its native module when it loads.
NativeModules.ReactNativeBiometrics = mockBiometricSensor;
