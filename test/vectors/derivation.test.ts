import {readFileSync} from 'node:fs';
import {join} from 'node:path';

import {
  bytesToHex,
  concatBytes,
  hexToBytes,
  utf8ToBytes,
} from '@noble/hashes/utils.js';
import {base58} from '@scure/base';

import {
  HARDENED_OFFSET,
  computeExtendedPublicKey,
  createPublicChildDeriver,
  deriveExtendedPrivateKey,
} from '@app/core/keys/bip32';
import {
  createAddressDeriver,
  deriveAccountPublicKey,
  deriveSeed,
} from '@app/core/keys/derivation';
import {encodeMnemonic, parseMnemonic} from '@app/core/mnemonic';
import {createFakeCryptoProvider} from '@dev/fakes/fake-crypto-provider';

interface MnemonicVector {
  entropy: string;
  mnemonic: string;
  seed: string;
  xprv: string;
}

interface Bip32Vector {
  name: string;
  seed: string;
  chains: {path: string; xpub: string; xprv: string}[];
}

const crypto = createFakeCryptoProvider();

function readVectors(fileName: string) {
  return JSON.parse(
    readFileSync(
      join(__dirname, '../../../shared/data/vectors', fileName),
      'utf8',
    ),
  );
}

/** The chain code and the 33-byte key of a serialised extended key. */
function decodeKeyHex(extendedKey: string): string {
  return bytesToHex(base58.decode(extendedKey).subarray(13, 78));
}

function derivePrivateKeyHex(seedHex: string, path: number[]): string {
  const key = deriveExtendedPrivateKey(crypto, hexToBytes(seedHex), path);
  return `${bytesToHex(key.chainCode)}00${bytesToHex(key.privateKey)}`;
}

function parsePath(path: string): number[] {
  return path
    .split('/')
    .slice(1)
    .map(
      part => parseInt(part, 10) + (part.endsWith("'") ? HARDENED_OFFSET : 0),
    );
}

describe('BIP39', () => {
  const english = readVectors('bip39_english.json');
  const wordCounts = readVectors('bip39_word_counts.json');
  const entropyVectors: MnemonicVector[] = [
    ...english.vectors,
    ...wordCounts.entropy_vectors.vectors,
  ];

  test.each(entropyVectors)(
    'encodes the entropy $entropy',
    ({entropy, mnemonic}) => {
      expect(encodeMnemonic(hexToBytes(entropy))).toBe(mnemonic);
    },
  );

  test.each(entropyVectors)('parses the mnemonic of $entropy', ({mnemonic}) => {
    expect(parseMnemonic(mnemonic)).toEqual({ok: true, value: mnemonic});
  });

  test.each<MnemonicVector>(wordCounts.seed_vectors.vectors)(
    'derives the seed of $word_count words',
    async ({mnemonic, seed}) => {
      expect(bytesToHex(await deriveSeed(crypto, mnemonic))).toBe(seed);
    },
  );

  // The app has no passphrase, so the provider appends that of the vectors to the salt.
  const cryptoWithPassphrase: typeof crypto = {
    ...crypto,
    derivePbkdf2Sha512: (password, salt, ...counts) =>
      crypto.derivePbkdf2Sha512(
        password,
        concatBytes(salt, utf8ToBytes(english.passphrase)),
        ...counts,
      ),
  };

  test.each<MnemonicVector>(english.vectors)(
    'derives the seed of $entropy',
    async ({mnemonic, seed}) => {
      expect(bytesToHex(await deriveSeed(cryptoWithPassphrase, mnemonic))).toBe(
        seed,
      );
    },
  );

  test.each<MnemonicVector>(english.vectors)(
    'derives the master key of $entropy',
    ({seed, xprv}) => {
      expect(derivePrivateKeyHex(seed, [])).toBe(decodeKeyHex(xprv));
    },
  );
});

describe.each<Bip32Vector>(readVectors('bip32.json').vectors)(
  'BIP32 $name',
  ({seed, chains}) => {
    const derivePublicKey = (path: number[]) =>
      computeExtendedPublicKey(
        crypto,
        deriveExtendedPrivateKey(crypto, hexToBytes(seed), path),
      );

    test.each(chains)('derives the private key at $path', ({path, xprv}) => {
      expect(derivePrivateKeyHex(seed, parsePath(path))).toBe(
        decodeKeyHex(xprv),
      );
    });

    test.each(chains)('derives the public key at $path', ({path, xpub}) => {
      const {chainCode, publicKey} = derivePublicKey(parsePath(path));

      expect(bytesToHex(concatBytes(chainCode, publicKey))).toBe(
        decodeKeyHex(xpub),
      );
    });

    for (const {path, xpub} of chains.filter(chain => /\d$/.test(chain.path))) {
      test(`derives ${path} from its parent's public key`, () => {
        const indices = parsePath(path);
        const deriveChild = createPublicChildDeriver(
          crypto,
          derivePublicKey(indices.slice(0, -1)),
        );

        const {chainCode, point} = deriveChild(indices.at(-1)!);

        expect(bytesToHex(chainCode) + point.toHex(true)).toBe(
          decodeKeyHex(xpub),
        );
      });
    }
  },
);

describe('TRON addresses', () => {
  const file = readVectors('tron_addresses_bip_utils.json');
  const accountPublicKey = decodeKeyHex(file.account_xpub);

  test('derives the account public key', async () => {
    expect(await deriveAccountPublicKey(crypto, file.mnemonic)).toBe(
      accountPublicKey,
    );
  });

  test.each<{path: string; address: string}>(file.vectors)(
    'derives $path',
    ({path, address}) => {
      expect(
        createAddressDeriver(crypto, accountPublicKey)(parsePath(path).at(-1)!),
      ).toBe(address);
    },
  );
});
