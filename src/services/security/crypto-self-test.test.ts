import type {CryptoProvider} from '@app/core/keys/crypto-provider';
import {createFakeAesCipher} from '@dev/fakes/fake-aes-cipher';
import {createFakeCryptoProvider} from '@dev/fakes/fake-crypto-provider';

import {CryptoSelfTestError, runCryptoSelfTest} from './crypto-self-test';

const aesCipher = createFakeAesCipher();
const crypto = createFakeCryptoProvider();
const zeroBytes = new Uint8Array(32);

test('passes on correct primitives', async () => {
  await expect(runCryptoSelfTest({aesCipher, crypto})).resolves.toBeUndefined();
});

test.each<[string, Partial<CryptoProvider>]>([
  ['hmacSha256', {computeHmacSha256: () => zeroBytes}],
  ['hmacSha512', {computeHmacSha512: crypto.computeHmacSha256}],
  ['pbkdf2Sha512', {derivePbkdf2Sha512: async () => zeroBytes}],
  ['scrypt', {deriveScrypt: async () => zeroBytes}],
  [
    'secp256k1',
    {computePublicKey: key => crypto.computePublicKey(key).slice(0, 33)},
  ],
  ['randomGenerator', {getRandomBytes: () => zeroBytes}],
])('names a faulty %s', async (primitiveName, fault) => {
  await expect(
    runCryptoSelfTest({aesCipher, crypto: {...crypto, ...fault}}),
  ).rejects.toThrow(primitiveName);
});

test('detects a generator that repeats its output', async () => {
  const bytes = crypto.getRandomBytes(32);

  await expect(
    runCryptoSelfTest({
      aesCipher,
      crypto: {...crypto, getRandomBytes: () => bytes},
    }),
  ).rejects.toThrow('randomGenerator');
});

test('detects a cipher that ignores the IV', async () => {
  const encrypt = (plaintext: string, keyHex: string) =>
    aesCipher.encrypt(plaintext, keyHex, '00'.repeat(16));

  await expect(
    runCryptoSelfTest({aesCipher: {...aesCipher, encrypt}, crypto}),
  ).rejects.toThrow('aesEncryption');
});

test('reports a primitive that rejects as a failed self-test', async () => {
  const decrypt = () => Promise.reject(new Error('native module is missing'));

  await expect(
    runCryptoSelfTest({aesCipher: {...aesCipher, decrypt}, crypto}),
  ).rejects.toThrow(CryptoSelfTestError);
});
