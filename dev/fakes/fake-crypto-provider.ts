import {hmac} from '@noble/hashes/hmac.js';
import {pbkdf2} from '@noble/hashes/pbkdf2.js';
import {scrypt} from '@noble/hashes/scrypt.js';
import {sha256, sha512} from '@noble/hashes/sha2.js';
import {randomBytes} from '@noble/hashes/utils.js';
import {getPublicKey} from '@noble/secp256k1';

import type {CryptoProvider} from '@app/core/keys/crypto-provider';

/** The app's scrypt cost takes seconds in JavaScript, so the fake caps it. Lower costs are exact. */
const MAX_SCRYPT_COST = 16;

export function createFakeCryptoProvider(): CryptoProvider {
  return {
    getRandomBytes: randomBytes,
    computeHmacSha256: (key, data) => hmac(sha256, key, data),
    computeHmacSha512: (key, data) => hmac(sha512, key, data),
    computePublicKey: privateKey => getPublicKey(privateKey, false),
    derivePbkdf2Sha512: async (password, salt, iterationCount, keyByteCount) =>
      pbkdf2(sha512, password, salt, {c: iterationCount, dkLen: keyByteCount}),
    deriveScrypt: async (password, salt, parameters, keyByteCount) =>
      scrypt(password, salt, {
        N: Math.min(parameters.cost, MAX_SCRYPT_COST),
        r: parameters.blockSize,
        p: parameters.parallelization,
        dkLen: keyByteCount,
      }),
  };
}
