import nodeCrypto from 'node:crypto';

import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';

import {runCryptoSelfTest} from '@app/services/security/crypto-self-test';
import {createFakeAesCipher} from '@dev/fakes/fake-aes-cipher';
import {createFakeCryptoProvider} from '@dev/fakes/fake-crypto-provider';

import {createNativeAesCipher} from './native-aes-cipher';
import {createNodeStyleCryptoProvider} from './node-style-crypto-provider';

// Follows Aes.java: UTF-8 text, a hex key and IV, and base64 ciphertext.
jest.mock('react-native-aes-crypto', () => {
  const {createCipheriv, createDecipheriv} = require('node:crypto');
  const decodeHex = (hex: string) => Buffer.from(hex, 'hex');
  return {
    async encrypt(text: string, key: string, iv: string, algorithm: string) {
      const cipher = createCipheriv(algorithm, decodeHex(key), decodeHex(iv));
      return cipher.update(text, 'utf8', 'base64') + cipher.final('base64');
    },
    async decrypt(text: string, key: string, iv: string, algorithm: string) {
      const cipher = createDecipheriv(algorithm, decodeHex(key), decodeHex(iv));
      return cipher.update(text, 'base64', 'utf8') + cipher.final('utf8');
    },
  };
});

const KEY_HEX = '11'.repeat(32);
const IV_HEX = '22'.repeat(16);

const adapters = {
  aesCipher: createNativeAesCipher(),
  crypto: createNodeStyleCryptoProvider(nodeCrypto, bytes =>
    Buffer.from(bytes),
  ),
};
const fakes = {
  aesCipher: createFakeAesCipher(),
  crypto: createFakeCryptoProvider(),
};

describe.each([
  ['fakes', fakes],
  ['adapters', adapters],
])('%s', (_name, {aesCipher, crypto}) => {
  test('return the known answers', async () => {
    await expect(
      runCryptoSelfTest({aesCipher, crypto}),
    ).resolves.toBeUndefined();
  });

  test('decrypt non-ASCII text', async () => {
    const ciphertext = await aesCipher.encrypt('Épargne 💰', KEY_HEX, IV_HEX);

    expect(await aesCipher.decrypt(ciphertext, KEY_HEX, IV_HEX)).toBe(
      'Épargne 💰',
    );
  });

  test('return bytes whose slice is a copy', () => {
    const mac = crypto.computeHmacSha512(Uint8Array.of(1), Uint8Array.of(2));
    const expectedHex = bytesToHex(mac);
    mac.slice(0, 32).fill(0);

    expect(bytesToHex(mac)).toBe(expectedHex);
  });

  test('leave the private key unchanged', () => {
    const privateKey = new Uint8Array(32).fill(0x11);
    crypto.computePublicKey(privateKey);

    expect(bytesToHex(privateKey)).toBe(KEY_HEX);
  });

  test('reject a scrypt cost that is not a power of two', async () => {
    const parameters = {cost: 3, blockSize: 8, parallelization: 1};

    await expect(
      crypto.deriveScrypt(Uint8Array.of(1), Uint8Array.of(2), parameters, 32),
    ).rejects.toBeDefined();
  });
});

test('scrypt has enough memory for N = 2^16, r = 8, p = 2', async () => {
  const key = await adapters.crypto.deriveScrypt(
    utf8ToBytes('password'),
    utf8ToBytes('NaCl'),
    {cost: 2 ** 16, blockSize: 8, parallelization: 2},
    16,
  );

  // From `openssl kdf`.
  expect(bytesToHex(key)).toBe('f7adef604f069c96e8a7b511bfd33c6f');
});

test('AES rejects an empty plaintext', async () => {
  await expect(adapters.aesCipher.encrypt('', KEY_HEX, IV_HEX)).rejects.toThrow(
    'plaintext must not be empty',
  );
});
