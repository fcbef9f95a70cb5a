import Aes from 'react-native-aes-crypto';

import type {AesCipher} from '@app/services/device/aes-cipher';

const ALGORITHM = 'aes-256-cbc';

/** For an empty input, the library resolves `null` on Android. */
function assertNotEmpty(name: string, text: string): void {
  if (text === '') {
    throw new RangeError(`${name} must not be empty`);
  }
}

export function createNativeAesCipher(): AesCipher {
  return {
    async encrypt(plaintext, keyHex, ivHex) {
      assertNotEmpty('plaintext', plaintext);
      return Aes.encrypt(plaintext, keyHex, ivHex, ALGORITHM);
    },
    async decrypt(ciphertextBase64, keyHex, ivHex) {
      assertNotEmpty('ciphertextBase64', ciphertextBase64);
      return Aes.decrypt(ciphertextBase64, keyHex, ivHex, ALGORITHM);
    },
  };
}
