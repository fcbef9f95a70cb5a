import type {CryptoProvider} from '@app/core/keys/crypto-provider';

type KeyCallback = (error: Error | null, key?: Uint8Array) => void;

/** The part of the `node:crypto` API that react-native-quick-crypto also implements. */
interface NodeStyleCrypto<CryptoBuffer extends Uint8Array> {
  randomBytes(byteCount: number): Uint8Array;
  createHmac(
    algorithm: string,
    key: Uint8Array,
  ): {update(data: Uint8Array): {digest(): Uint8Array}};
  createECDH(curveName: string): {
    setPrivateKey(privateKey: CryptoBuffer): void;
    getPublicKey(): Uint8Array | string;
  };
  pbkdf2(
    password: Uint8Array,
    salt: Uint8Array,
    iterationCount: number,
    keyByteCount: number,
    digest: string,
    callback: KeyCallback,
  ): void;
  scrypt(
    password: Uint8Array,
    salt: Uint8Array,
    keyByteCount: number,
    options: {N: number; r: number; p: number; maxmem: number},
    callback: KeyCallback,
  ): void;
}

/** The default of 32 MiB is below the 64 MiB that N = 2^16, r = 8 requires. */
const SCRYPT_MAX_MEMORY_BYTES = 128 * 1024 * 1024;

/**
 * `Buffer.slice` aliases where `Uint8Array.slice` copies, so callers get a plain
 * view. It shares the memory, so that zeroing it leaves no copy of a secret.
 */
function convertToPlainBytes(buffer: Uint8Array): Uint8Array {
  return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.byteLength);
}

function deriveKey(
  startDerivation: (callback: KeyCallback) => void,
): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    startDerivation((error, key) =>
      key === undefined ? reject(error) : resolve(convertToPlainBytes(key)),
    );
  });
}

/** `createBuffer` returns the module's own `Buffer` type, the only input that its ECDH accepts. */
export function createNodeStyleCryptoProvider<CryptoBuffer extends Uint8Array>(
  crypto: NodeStyleCrypto<CryptoBuffer>,
  createBuffer: (bytes: Uint8Array) => CryptoBuffer,
): CryptoProvider {
  const computeHmac = (algorithm: string, key: Uint8Array, data: Uint8Array) =>
    convertToPlainBytes(
      crypto.createHmac(algorithm, key).update(data).digest(),
    );

  return {
    getRandomBytes: byteCount =>
      convertToPlainBytes(crypto.randomBytes(byteCount)),
    computeHmacSha256: (key, data) => computeHmac('sha256', key, data),
    computeHmacSha512: (key, data) => computeHmac('sha512', key, data),
    computePublicKey(privateKey) {
      const ecdh = crypto.createECDH('secp256k1');
      const privateKeyBuffer = createBuffer(privateKey);
      ecdh.setPrivateKey(privateKeyBuffer);
      privateKeyBuffer.fill(0);
      // Without an encoding argument, the result is the uncompressed point as bytes.
      return convertToPlainBytes(ecdh.getPublicKey() as Uint8Array);
    },
    derivePbkdf2Sha512: (password, salt, iterationCount, keyByteCount) =>
      deriveKey(callback =>
        crypto.pbkdf2(
          password,
          salt,
          iterationCount,
          keyByteCount,
          'sha512',
          callback,
        ),
      ),
    deriveScrypt(password, salt, parameters, keyByteCount) {
      const options = {
        N: parameters.cost,
        r: parameters.blockSize,
        p: parameters.parallelization,
        maxmem: SCRYPT_MAX_MEMORY_BYTES,
      };
      return deriveKey(callback =>
        crypto.scrypt(password, salt, keyByteCount, options, callback),
      );
    },
  };
}
