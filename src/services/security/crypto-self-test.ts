import {bytesToHex, hexToBytes, utf8ToBytes} from '@noble/hashes/utils.js';

import type {CipherServices} from './authenticated-encryption';

type PrimitiveCheck = (services: CipherServices) => boolean | Promise<boolean>;

/** RFC 4231, test case 2. */
const HMAC_KEY = 'Jefe';
const HMAC_DATA = 'what do ya want for nothing?';

/**
 * The key and IV of NIST SP 800-38A, F.2.5. `AesCipher` takes text, which that vector's
 * plaintext is not, so the ciphertext is from `openssl enc -aes-256-cbc`.
 */
const AES_KEY_HEX =
  '603deb1015ca71be2b73aef0857d77811f352c073b6108d72d9810a30914dff4';
const AES_IV_HEX = '000102030405060708090a0b0c0d0e0f';
const AES_PLAINTEXT = 'what do ya want for nothing?';
const AES_CIPHERTEXT_BASE64 = 'BjIaf/BAAVgYrQwScPmNWUClRqTACGrmqZ+Gl2bJsts=';

const RANDOM_BYTE_COUNT = 32;
/** 32 uniform bytes have about 30 distinct values. Fewer than 12 has a probability below 2^-70. */
const MIN_DISTINCT_RANDOM_BYTE_COUNT = 12;

const PRIMITIVE_CHECKS: Record<string, PrimitiveCheck> = {
  hmacSha256: ({crypto}) =>
    bytesToHex(
      crypto.computeHmacSha256(utf8ToBytes(HMAC_KEY), utf8ToBytes(HMAC_DATA)),
    ) === '5bdcc146bf60754e6a042426089575c75a003f089d2739839dec58b964ec3843',

  hmacSha512: ({crypto}) =>
    bytesToHex(
      crypto.computeHmacSha512(utf8ToBytes(HMAC_KEY), utf8ToBytes(HMAC_DATA)),
    ) ===
    '164b7a7bfcf819e2e395fbe73b56e0a387bd64222e831fd610270cd7ea2505549758bf75c05a994a6d034f65f8f0e6fdcaeab1a34d4a6b4b636e070a38bce737',

  // The inputs of RFC 6070 with 2 iterations. No RFC has a SHA-512 vector; the result is from `openssl kdf`.
  pbkdf2Sha512: async ({crypto}) =>
    bytesToHex(
      await crypto.derivePbkdf2Sha512(
        utf8ToBytes('password'),
        utf8ToBytes('salt'),
        2,
        64,
      ),
    ) ===
    'e1d9c16aa681708a45f5c7c4e215ceb66e011a2e9f0040713f18aefdb866d53cf76cab2868a39b9f7840edce4fef5a82be67335c77a6068e04112754f27ccf4e',

  // The inputs of RFC 7914, section 12, vector 2, with N = 16 and p = 2; the result is from `openssl kdf`.
  // Its vector 1 has an empty password and salt, which the app never passes to the native module.
  scrypt: async ({crypto}) =>
    bytesToHex(
      await crypto.deriveScrypt(
        utf8ToBytes('password'),
        utf8ToBytes('NaCl'),
        {cost: 16, blockSize: 8, parallelization: 2},
        32,
      ),
    ) === 'd8d4867127a6369b5f4ff8bb96fffc9dd38a73a5b4058cd1423baa79fbbd1da4',

  // The master key of BIP32 test vector 1.
  secp256k1: ({crypto}) =>
    bytesToHex(
      crypto.computePublicKey(
        hexToBytes(
          'e8f32e723decf4051aefac8e2c93c9c5b214313817cdb01a1494b917c8436b35',
        ),
      ),
    ) ===
    '0439a36013301597daef41fbe593a02cc513d0b55527ec2df1050e2e8ff49c85c23cbe7ded0e7ce6a594896b8f62888fdbc5c8821305e2ea42bf01e37300116281',

  aesEncryption: async ({aesCipher}) =>
    (await aesCipher.encrypt(AES_PLAINTEXT, AES_KEY_HEX, AES_IV_HEX)) ===
    AES_CIPHERTEXT_BASE64,

  aesDecryption: async ({aesCipher}) =>
    (await aesCipher.decrypt(
      AES_CIPHERTEXT_BASE64,
      AES_KEY_HEX,
      AES_IV_HEX,
    )) === AES_PLAINTEXT,

  // Detects a stuck or unfilled generator. No test of the output can prove that it is unpredictable.
  randomGenerator: ({crypto}) => {
    const first = crypto.getRandomBytes(RANDOM_BYTE_COUNT);
    const second = crypto.getRandomBytes(RANDOM_BYTE_COUNT);
    return (
      first.length === RANDOM_BYTE_COUNT &&
      new Set(first).size >= MIN_DISTINCT_RANDOM_BYTE_COUNT &&
      bytesToHex(first) !== bytesToHex(second)
    );
  },
};

export class CryptoSelfTestError extends Error {
  constructor(primitiveName: string) {
    super(`${primitiveName} threw or did not return its known answer`);
    this.name = 'CryptoSelfTestError';
  }
}

async function isCheckPassing(check: PrimitiveCheck, services: CipherServices) {
  try {
    return await check(services);
  } catch {
    return false;
  }
}

/** Rejects with `CryptoSelfTestError`. A faulty primitive would derive addresses that no other wallet can restore. */
export async function runCryptoSelfTest(
  services: CipherServices,
): Promise<void> {
  for (const [primitiveName, check] of Object.entries(PRIMITIVE_CHECKS)) {
    if (!(await isCheckPassing(check, services))) {
      throw new CryptoSelfTestError(primitiveName);
    }
  }
}
