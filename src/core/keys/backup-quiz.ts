import {bytesToHex} from '@noble/hashes/utils.js';

import type {CryptoProvider} from './crypto-provider';

const QUESTION_COUNT = 3;
/** Guessing passes the quiz 1 time in 216. */
const OPTION_COUNT = 6;
const SORT_KEY_BYTE_COUNT = 8;

export interface BackupQuestion {
  wordIndex: number;
  answer: string;
  /** Distinct words of the mnemonic, in alphabetical order. */
  options: string[];
}

function pickRandomItems<Item>(
  crypto: CryptoProvider,
  items: Item[],
  count: number,
): Item[] {
  return items
    .map(item => ({
      item,
      sortKey: bytesToHex(crypto.getRandomBytes(SORT_KEY_BYTE_COUNT)),
    }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .slice(0, count)
    .map(({item}) => item);
}

/** Asks for three words at random, in the order of the mnemonic. */
export function createBackupQuiz(
  crypto: CryptoProvider,
  words: string[],
): BackupQuestion[] {
  return pickRandomItems(crypto, [...words.entries()], QUESTION_COUNT)
    .sort(([leftIndex], [rightIndex]) => leftIndex - rightIndex)
    .map(([wordIndex, answer]) => {
      const otherWords = [...new Set(words)].filter(word => word !== answer);
      const wrongWords = pickRandomItems(crypto, otherWords, OPTION_COUNT - 1);
      return {wordIndex, answer, options: [answer, ...wrongWords].sort()};
    });
}
