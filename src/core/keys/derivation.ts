import {
  bytesToHex,
  concatBytes,
  hexToBytes,
  utf8ToBytes,
} from '@noble/hashes/utils.js';

import {computeAddress} from '@app/core/address';

import {
  type ExtendedPrivateKey,
  HARDENED_OFFSET,
  computeExtendedPublicKey,
  createPublicChildDeriver,
  deriveExtendedPrivateKey,
} from './bip32';
import type {CryptoProvider} from './crypto-provider';

const PBKDF2_ITERATION_COUNT = 2048;
const SEED_BYTE_COUNT = 64;
const CHAIN_CODE_BYTE_COUNT = 32;

/** m/44'/195'/0' */
const ACCOUNT_PATH = [44, 195, 0].map(index => index + HARDENED_OFFSET);
const EXTERNAL_CHAIN_INDEX = 0;

export type AddressDeriver = (index: number) => string;

/** `mnemonic` is canonical, as `parseMnemonic` returns it. The BIP39 passphrase is empty. */
export function deriveSeed(
  crypto: CryptoProvider,
  mnemonic: string,
): Promise<Uint8Array> {
  return crypto.derivePbkdf2Sha512(
    utf8ToBytes(mnemonic),
    utf8ToBytes('mnemonic'),
    PBKDF2_ITERATION_COUNT,
    SEED_BYTE_COUNT,
  );
}

async function deriveKeyAtPath(
  crypto: CryptoProvider,
  mnemonic: string,
  path: readonly number[],
): Promise<ExtendedPrivateKey> {
  const seed = await deriveSeed(crypto, mnemonic);
  const key = deriveExtendedPrivateKey(crypto, seed, path);
  seed.fill(0);
  return key;
}

/** Returns the account's chain code and compressed public key as hex: the last 65 bytes of its xpub. */
export async function deriveAccountPublicKey(
  crypto: CryptoProvider,
  mnemonic: string,
): Promise<string> {
  const account = await deriveKeyAtPath(crypto, mnemonic, ACCOUNT_PATH);
  const {chainCode, publicKey} = computeExtendedPublicKey(crypto, account);
  account.privateKey.fill(0);
  return bytesToHex(concatBytes(chainCode, publicKey));
}

/** Returns the key at m/44'/195'/0'/0/`index`. The caller wipes it. */
export async function derivePrivateKey(
  crypto: CryptoProvider,
  mnemonic: string,
  index: number,
): Promise<Uint8Array> {
  const path = [...ACCOUNT_PATH, EXTERNAL_CHAIN_INDEX, index];
  return (await deriveKeyAtPath(crypto, mnemonic, path)).privateKey;
}

/** Returns the function that derives the address at m/44'/195'/0'/0/`index` without a secret. */
export function createAddressDeriver(
  crypto: CryptoProvider,
  accountPublicKey: string,
): AddressDeriver {
  const bytes = hexToBytes(accountPublicKey);
  const externalChain = createPublicChildDeriver(crypto, {
    chainCode: bytes.subarray(0, CHAIN_CODE_BYTE_COUNT),
    publicKey: bytes.subarray(CHAIN_CODE_BYTE_COUNT),
  })(EXTERNAL_CHAIN_INDEX);
  const deriveChild = createPublicChildDeriver(crypto, {
    chainCode: externalChain.chainCode,
    publicKey: externalChain.point.toBytes(true),
  });
  return index => computeAddress(deriveChild(index).point.toBytes(false));
}
