import {entropyToMnemonic, validateMnemonic} from '@scure/bip39';
import {wordlist} from '@scure/bip39/wordlists/english.js';
import fc from 'fast-check';

import {createFakeCryptoProvider} from '@dev/fakes/fake-crypto-provider';
import {
  INVALID_CHECKSUM_MNEMONIC,
  SECOND_TEST_MNEMONIC as MNEMONIC,
} from '@dev/test-credentials';

import {
  MAX_MNEMONIC_TEXT_LENGTH,
  completeLastWord,
  findTypingError,
  generateMnemonic,
  parseMnemonic,
  suggestWords,
} from './mnemonic';

const PROPERTY_OPTIONS = {seed: 195, numRuns: 300};
const WORDS = MNEMONIC.split(' ');

const mnemonicArbitrary = fc
  .constantFrom(16, 20, 24, 28, 32)
  .chain(length => fc.uint8Array({minLength: length, maxLength: length}))
  .map(entropy => entropyToMnemonic(entropy, wordlist));

function formatNumbered(format: (number: number, word: string) => string) {
  return WORDS.map((word, index) => format(index + 1, word));
}

function formatTwoColumns(): string {
  const cells = formatNumbered((number, word) => `${number}. ${word}`);
  return cells
    .slice(0, 6)
    .map((cell, row) => `${cell}\t${cells[row + 6]}`)
    .join('\n');
}

describe('parseMnemonic', () => {
  test.each([
    ['single spaces', MNEMONIC],
    ['one word per line', WORDS.join('\n')],
    ['CRLF', WORDS.join('\r\n')],
    ['a trailing newline', `${MNEMONIC}\n`],
    ['commas', WORDS.join(', ')],
    ['semicolons', WORDS.join(';')],
    ['capitals', MNEMONIC.toUpperCase()],
    ['tabs', WORDS.join('\t')],
    ['non-breaking spaces', WORDS.join('\u00A0')],
    ['straight quotes', `"${MNEMONIC}"`],
    ['curly quotes', `“${MNEMONIC}”`],
    ['a JSON array', JSON.stringify(WORDS)],
    ['direction marks', `\u202A${MNEMONIC}\u202C`],
    ['a full-width letter', MNEMONIC.replace('l', 'ｌ')],
    ['"1. word"', formatNumbered((n, word) => `${n}. ${word}`).join('\n')],
    ['"1)word"', formatNumbered((n, word) => `${n})${word}`).join(' ')],
    ['"1 word"', formatNumbered((n, word) => `${n} ${word}`).join(' ')],
    ['two numbered columns', formatTwoColumns()],
  ])('returns the canonical mnemonic for %s', (_form, text) => {
    expect(parseMnemonic(text)).toEqual({ok: true, value: MNEMONIC});
  });

  test.each([
    ['blank text', ' \n', {code: 'empty'}],
    [
      'a misspelt word',
      MNEMONIC.replace('wave', 'wavy'),
      {code: 'unknownWord', wordIndex: 4},
    ],
    [
      'an abbreviation',
      MNEMONIC.replace('sausage', 'saus'),
      {code: 'unknownWord', wordIndex: 5},
    ],
    [
      'a digit joined to a word',
      MNEMONIC.replace('year', '0year'),
      {code: 'unknownWord', wordIndex: 3},
    ],
    ['11 words', WORDS.slice(1).join(' '), {code: 'wordCount', wordCount: 11}],
    ['a replaced word', INVALID_CHECKSUM_MNEMONIC, {code: 'checksum'}],
    [
      'a repeated number',
      formatTwoColumns().replace('7.', '6.'),
      {code: 'numbering'},
    ],
    [
      'a word without a number',
      formatTwoColumns().replace('7.', ''),
      {code: 'numbering'},
    ],
    [
      'oversized text',
      MNEMONIC.padEnd(MAX_MNEMONIC_TEXT_LENGTH + 1),
      {code: 'tooLong'},
    ],
  ])('refuses %s', (_form, text, error) => {
    expect(parseMnemonic(text)).toEqual({ok: false, error});
  });

  test('accepts every valid mnemonic with any separator', () => {
    const separator = fc.string({
      unit: fc.constantFrom(...' \t\r\n,;\u00A0\u3000'),
      minLength: 1,
      maxLength: 3,
    });
    fc.assert(
      fc.property(mnemonicArbitrary, separator, (mnemonic, text) => {
        expect(parseMnemonic(mnemonic.split(' ').join(text))).toEqual({
          ok: true,
          value: mnemonic,
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('agrees with @scure/bip39 when the first word is replaced', () => {
    fc.assert(
      fc.property(
        mnemonicArbitrary,
        fc.constantFrom(...wordlist),
        (mnemonic, word) => {
          const text = mnemonic.replace(/^\w+/, word);
          expect(parseMnemonic(text).ok).toBe(validateMnemonic(text, wordlist));
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('refuses arbitrary text without throwing', () => {
    fc.assert(
      fc.property(
        fc.string({unit: 'binary', maxLength: 1200, size: 'max'}),
        text => {
          expect(parseMnemonic(text).ok).toBe(false);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

test('generateMnemonic encodes 32 bytes of the provider as 24 words', () => {
  const getRandomBytes = (byteCount: number) =>
    Uint8Array.from({length: byteCount}, (_, index) => index);

  const mnemonic = generateMnemonic({
    ...createFakeCryptoProvider(),
    getRandomBytes,
  });

  expect(mnemonic).toBe(entropyToMnemonic(getRandomBytes(32), wordlist));
});

test('suggestWords completes the last word', () => {
  expect(suggestWords('zoo Zer')).toEqual(['zero']);
});

test('suggestWords is empty between words', () => {
  expect(suggestWords('zoo ')).toEqual([]);
});

test('completeLastWord replaces only the last word', () => {
  expect(completeLastWord('zoo zo', 'zone')).toBe('zoo zone ');
});

test('findTypingError accepts the start of a word', () => {
  expect(findTypingError('zoo ze')).toBeNull();
});

test('findTypingError reports letters that start no word', () => {
  expect(findTypingError('zoo zx')).toEqual({
    code: 'unknownWord',
    wordIndex: 1,
  });
});
