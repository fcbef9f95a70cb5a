export interface ScryptParameters {
  cost: number;
  blockSize: number;
  parallelization: number;
}

/** The primitives that are native on the phone and too slow in interpreted JavaScript. */
export interface CryptoProvider {
  /** Throws when the system generator is unavailable. */
  getRandomBytes(byteCount: number): Uint8Array;
  computeHmacSha256(key: Uint8Array, data: Uint8Array): Uint8Array;
  computeHmacSha512(key: Uint8Array, data: Uint8Array): Uint8Array;
  /** Returns the 65-byte uncompressed secp256k1 public key. */
  computePublicKey(privateKey: Uint8Array): Uint8Array;
  derivePbkdf2Sha512(
    password: Uint8Array,
    salt: Uint8Array,
    iterationCount: number,
    keyByteCount: number,
  ): Promise<Uint8Array>;
  deriveScrypt(
    password: Uint8Array,
    salt: Uint8Array,
    parameters: ScryptParameters,
    keyByteCount: number,
  ): Promise<Uint8Array>;
}
