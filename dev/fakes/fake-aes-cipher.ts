import {cbc} from '@noble/ciphers/aes.js';
import {bytesToUtf8, hexToBytes, utf8ToBytes} from '@noble/ciphers/utils.js';
import {base64} from '@scure/base';

import type {AesCipher} from '@app/services/device/aes-cipher';

const createCipher = (keyHex: string, ivHex: string) =>
  cbc(hexToBytes(keyHex), hexToBytes(ivHex));

export function createFakeAesCipher(): AesCipher {
  return {
    encrypt: async (plaintext, keyHex, ivHex) =>
      base64.encode(
        createCipher(keyHex, ivHex).encrypt(utf8ToBytes(plaintext)),
      ),
    decrypt: async (ciphertextBase64, keyHex, ivHex) =>
      bytesToUtf8(
        createCipher(keyHex, ivHex).decrypt(base64.decode(ciphertextBase64)),
      ),
  };
}
