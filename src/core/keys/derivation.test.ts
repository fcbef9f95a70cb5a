import {bytesToHex} from '@noble/hashes/utils.js';
import fc from 'fast-check';
import {TronWeb} from 'tronweb';

import {encodeMnemonic} from '@app/core/mnemonic';
import {createFakeCryptoProvider} from '@dev/fakes/fake-crypto-provider';
import {TEST_ADDRESS, TEST_MNEMONIC} from '@dev/test-credentials';

import {
  createAddressDeriver,
  deriveAccountPublicKey,
  derivePrivateKey,
} from './derivation';

const PROPERTY_OPTIONS = {seed: 195, numRuns: 15};
const crypto = createFakeCryptoProvider();

const mnemonicArbitrary = fc
  .constantFrom(16, 20, 24, 28, 32)
  .chain(length => fc.uint8Array({minLength: length, maxLength: length}))
  .map(encodeMnemonic);
const indexArbitrary = fc.nat(2 ** 31 - 1);

async function deriveAddress(mnemonic: string, index: number) {
  const accountPublicKey = await deriveAccountPublicKey(crypto, mnemonic);
  return createAddressDeriver(crypto, accountPublicKey)(index);
}

function deriveWithTronWeb(mnemonic: string, index: number) {
  return TronWeb.fromMnemonic(mnemonic, `m/44'/195'/0'/0/${index}`);
}

test('derives the published address at index 0', async () => {
  expect(await deriveAddress(TEST_MNEMONIC, 0)).toBe(TEST_ADDRESS);
});

test('derives the same addresses as tronweb', async () => {
  await fc.assert(
    fc.asyncProperty(
      mnemonicArbitrary,
      indexArbitrary,
      async (mnemonic, index) => {
        expect(await deriveAddress(mnemonic, index)).toBe(
          deriveWithTronWeb(mnemonic, index).address,
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('derives the same private keys as tronweb', async () => {
  await fc.assert(
    fc.asyncProperty(
      mnemonicArbitrary,
      indexArbitrary,
      async (mnemonic, index) => {
        const privateKey = await derivePrivateKey(crypto, mnemonic, index);
        expect(`0x${bytesToHex(privateKey)}`).toBe(
          deriveWithTronWeb(mnemonic, index).privateKey,
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test.each([-1, 0.5, 2 ** 31])('refuses the address index %d', async index => {
  await expect(deriveAddress(TEST_MNEMONIC, index)).rejects.toThrow(
    `index is ${index}`,
  );
});
