import {sha256} from '@noble/hashes/sha2.js';
import englishWords from 'bip39/src/wordlists/english.json';

import type {CryptoProvider} from './keys/crypto-provider';
import type {Result} from './result';

export const MAX_MNEMONIC_TEXT_LENGTH = 1000;

const VALID_WORD_COUNTS = [12, 15, 18, 21, 24];
const GENERATED_ENTROPY_BYTE_COUNT = 32;
const BITS_PER_WORD = 11;
const ENTROPY_BITS_PER_CHECKSUM_BIT = 32;

/** White space, list punctuation, quotes and invisible direction marks. */
const SEPARATOR_PATTERN =
  /[\s,;"'`[\]«»\u2018-\u201F\u200B-\u200F\u202A-\u202E\u2060\u2066-\u2069]+/;
/** `7`, `7.`, `7)` or `7.word`. Without punctuation, `0range` stays an unknown word. */
const NUMBER_LABEL_PATTERN = /^(\d+)(?:[.):](.*))?$/;
const TRAILING_WORD_PATTERN = /[a-z]+$/i;

/** No variant contains a word: an error must be safe to log. `wordIndex` starts at 0. */
export type MnemonicError =
  | {code: 'empty' | 'tooLong' | 'numbering' | 'checksum'}
  | {code: 'wordCount'; wordCount: number}
  | {code: 'unknownWord'; wordIndex: number};

interface LabeledWord {
  word: string;
  label: number | null;
}

function convertToBits(value: number, bitCount: number): string {
  return value.toString(2).padStart(bitCount, '0');
}

function convertBytesToBits(bytes: Uint8Array): string {
  return Array.from(bytes, byte => convertToBits(byte, 8)).join('');
}

/** Drops the trailing bits that do not fill a group. */
function parseBitGroups(bits: string, groupBitCount: number): number[] {
  return Array.from({length: bits.length / groupBitCount}, (_, index) =>
    parseInt(bits.slice(index * groupBitCount, (index + 1) * groupBitCount), 2),
  );
}

/** BIP39: `entropy` has 16, 20, 24, 28 or 32 bytes. */
export function encodeMnemonic(entropy: Uint8Array): string {
  const entropyBits = convertBytesToBits(entropy);
  const checksumBits = convertBytesToBits(sha256(entropy)).slice(
    0,
    entropyBits.length / ENTROPY_BITS_PER_CHECKSUM_BIT,
  );
  return parseBitGroups(entropyBits + checksumBits, BITS_PER_WORD)
    .map(wordIndex => englishWords[wordIndex])
    .join(' ');
}

function hasValidChecksum(words: string[]): boolean {
  const bits = words
    .map(word => convertToBits(englishWords.indexOf(word), BITS_PER_WORD))
    .join('');
  const checksumBitCount = bits.length / (ENTROPY_BITS_PER_CHECKSUM_BIT + 1);
  const entropy = parseBitGroups(bits.slice(0, -checksumBitCount), 8);
  return encodeMnemonic(Uint8Array.from(entropy)) === words.join(' ');
}

function splitLabeledWords(text: string): LabeledWord[] {
  const words: LabeledWord[] = [];
  const tokens = text.normalize('NFKD').toLowerCase().split(SEPARATOR_PATTERN);
  let label: number | null = null;
  for (const token of tokens) {
    const match = NUMBER_LABEL_PATTERN.exec(token);
    if (match) {
      label = Number(match[1]);
    }
    const word = match ? match[2] : token;
    if (word) {
      words.push({word, label});
      label = null;
    }
  }
  return words;
}

/** Returns `null` when words have labels that are not exactly 1 to `words.length`. */
function orderByLabel(words: LabeledWord[]): string[] | null {
  if (words.every(({label}) => label === null)) {
    return words.map(({word}) => word);
  }
  const ordered = [...words].sort(
    (first, second) => (first.label ?? 0) - (second.label ?? 0),
  );
  return ordered.every(({label}, index) => label === index + 1)
    ? ordered.map(({word}) => word)
    : null;
}

/** Returns the words of a mnemonic that may be incomplete or invalid, without their number labels. */
export function splitMnemonicWords(text: string): string[] {
  const words = splitLabeledWords(text);
  return orderByLabel(words) ?? words.map(({word}) => word);
}

/** Returns the canonical mnemonic: NFKD, lower case, single spaces. It never corrects a word. */
export function parseMnemonic(text: string): Result<string, MnemonicError> {
  if (text.length > MAX_MNEMONIC_TEXT_LENGTH) {
    return {ok: false, error: {code: 'tooLong'}};
  }
  const words = orderByLabel(splitLabeledWords(text));
  if (words === null) {
    return {ok: false, error: {code: 'numbering'}};
  }
  if (words.length === 0) {
    return {ok: false, error: {code: 'empty'}};
  }
  const wordIndex = words.findIndex(word => !englishWords.includes(word));
  if (wordIndex !== -1) {
    return {ok: false, error: {code: 'unknownWord', wordIndex}};
  }
  if (!VALID_WORD_COUNTS.includes(words.length)) {
    return {ok: false, error: {code: 'wordCount', wordCount: words.length}};
  }
  return hasValidChecksum(words)
    ? {ok: true, value: words.join(' ')}
    : {ok: false, error: {code: 'checksum'}};
}

/** Returns 24 words. Throws when the system generator is unavailable. */
export function generateMnemonic(crypto: CryptoProvider): string {
  const entropy = crypto.getRandomBytes(GENERATED_ENTROPY_BYTE_COUNT);
  const mnemonic = encodeMnemonic(entropy);
  entropy.fill(0);
  return mnemonic;
}

/** Returns the BIP39 words that start with the letters at the end of `text`, in alphabetical order. */
export function suggestWords(text: string): string[] {
  const prefix = TRAILING_WORD_PATTERN.exec(text)?.[0].toLowerCase();
  return prefix ? englishWords.filter(word => word.startsWith(prefix)) : [];
}

/** Replaces the letters at the end of `text` with `word`, and starts the next word. */
export function completeLastWord(text: string, word: string): string {
  return `${text.replace(TRAILING_WORD_PATTERN, word)} `;
}

/** While the user types, only a word that no further letter can make valid is an error. */
export function findTypingError(text: string): MnemonicError | null {
  const [suggestion] = suggestWords(text);
  const result = parseMnemonic(
    suggestion ? completeLastWord(text, suggestion) : text,
  );
  return !result.ok && result.error.code === 'unknownWord'
    ? result.error
    : null;
}
