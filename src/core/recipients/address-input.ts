import {isValidAddress} from '@app/core/address';
import type {Result} from '@app/core/result';

const ADDRESS_LENGTH = 34;
const MIN_MNEMONIC_WORD_COUNT = 12;

/** White space, punctuation, Markdown marks, and the full-width punctuation of Chinese and Japanese. */
const SEPARATOR_PATTERN =
  /[\s.,:;!?()[\]<>"'`*“”‘’«»：；，。、！？（）「」【】]+/;

export type AddressError =
  | 'mnemonic'
  | 'evmAddress'
  | 'hexAddress'
  | 'multipleAddresses'
  | 'notAnAddress'
  | 'addressTooShort'
  | 'addressTooLong'
  | 'wrongCase'
  | 'invalidCharacter'
  | 'checksum';

/** True for 12 or more short words. It ignores the word list, so a misspelled mnemonic matches too. */
export function resemblesMnemonic(text: string): boolean {
  const words = text.match(/\b[A-Za-z]{3,9}\b/g) ?? [];
  return words.length >= MIN_MNEMONIC_WORD_COUNT;
}

function getAddressError(text: string): AddressError {
  if (/^0x/i.test(text)) {
    return 'evmAddress';
  }
  if (/^41[0-9a-f]{40}$/i.test(text)) {
    return 'hexAddress';
  }
  const hasAddressLength = text.length === ADDRESS_LENGTH;
  if (hasAddressLength && /^(t[0-9a-z]+|T[0-9a-z]+|T[0-9A-Z]+)$/.test(text)) {
    return 'wrongCase';
  }
  const isBase58 = /^[1-9A-HJ-NP-Za-km-z]+$/.test(text);
  if (!isBase58 && (text.startsWith('T') || /^.\w{33}$/.test(text))) {
    return 'invalidCharacter';
  }
  if (!text.startsWith('T')) {
    return 'notAnAddress';
  }
  if (hasAddressLength) {
    return 'checksum';
  }
  return text.length < ADDRESS_LENGTH ? 'addressTooShort' : 'addressTooLong';
}

/** Accepts `text` only if all of it is a valid address. It never converts or corrects one. */
export function parseAddress(text: string): Result<string, AddressError> {
  return isValidAddress(text)
    ? {ok: true, value: text}
    : {ok: false, error: getAddressError(text)};
}

/** Returns the one address in free text, such as `Name:` and an address on the next line. */
export function extractAddress(text: string): Result<string, AddressError> {
  const candidates = new Set(
    text
      .split(SEPARATOR_PATTERN)
      .filter(token => token.length >= ADDRESS_LENGTH - 4),
  );
  if (candidates.size === 0 && resemblesMnemonic(text)) {
    return {ok: false, error: 'mnemonic'};
  }
  if (candidates.size > 1) {
    return {ok: false, error: 'multipleAddresses'};
  }
  // The review screen shows an address in groups of four, and people copy it that way.
  const [candidate = text.replace(/\s/g, '')] = candidates;
  return parseAddress(candidate);
}
