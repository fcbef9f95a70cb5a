import {MAX_UINT256} from './chain/abi';
import type {Result} from './result';
import {stripInvisibleCharacters} from './text/invisible-characters';

/** Fits the 78 digits of a uint256, its separators and a symbol. */
const MAX_AMOUNT_TEXT_LENGTH = 160;

export type AmountError =
  | 'empty'
  | 'tooLong'
  | 'notANumber'
  | 'negative'
  | 'zero'
  | 'tooManyDecimals'
  | 'tooLarge'
  | 'ambiguousSeparator'
  | 'otherAsset';

export interface AmountOptions {
  /** A typed separator is always decimal. Pasted text may have grouping and a symbol. */
  source: 'typed' | 'pasted';
  symbol: string;
}

/** The code points of 0 in the Arabic-Indic, Persian and full-width digits. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0xff10];
const OTHER_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g;

const DECIMAL_PATTERN = /^(\d*)[.,\u066B]?(\d*)$/;
/** `1,234` and `1.234` are a thousand in some countries and a little over 1 in others. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** One grouping character throughout, then an optional decimal separator that differs from it. */
const GROUPED_PATTERN =
  /^([1-9]\d{0,2}([., '’\u066C])\d{3}(?:\2\d{3})*)((?!\2)[.,\u066B]\d*)?$/;
const SYMBOL_SUFFIX_PATTERN = /^(.*[\d.,])\s*([A-Za-z]{2,})$/;

function convertDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  const offsets = ZERO_CODE_POINTS.map(zero => codePoint - zero);
  return String(offsets.find(offset => offset >= 0 && offset <= 9));
}

/** Tabs and line breaks stay, so that two copied table cells are not read as one grouped number. */
function normalizeAmountText(text: string): string {
  return stripInvisibleCharacters(text)
    .replace(OTHER_DIGIT_PATTERN, convertDigit)
    .replace(/\uFF0E/g, '.')
    .replace(/\uFF0C/g, ',')
    .replace(/[^\S\t\r\n]+/g, ' ')
    .trim();
}

function removeSymbol(text: string, symbol: string): string {
  const hasSymbol =
    symbol !== '' && text.toLowerCase().endsWith(` ${symbol.toLowerCase()}`);
  if (hasSymbol) {
    return text.slice(0, -symbol.length).trim();
  }
  const [, numberText, suffix] = SYMBOL_SUFFIX_PATTERN.exec(text) ?? [];
  return numberText && suffix?.toLowerCase() === symbol.toLowerCase()
    ? numberText
    : text;
}

function parseDecimal(
  text: string,
  decimals: number,
): Result<bigint, AmountError> {
  if (/^[-\u2212] ?[\d.,]/.test(text)) {
    return {ok: false, error: 'negative'};
  }
  const [, integer = '', fraction = ''] = DECIMAL_PATTERN.exec(text) ?? [];
  if (integer === '' && fraction === '') {
    return {ok: false, error: 'notANumber'};
  }
  if (fraction.length > decimals && !/^0+$/.test(fraction.slice(decimals))) {
    return {ok: false, error: 'tooManyDecimals'};
  }
  const value = BigInt(
    `0${integer}${fraction.slice(0, decimals).padEnd(decimals, '0')}`,
  );
  if (value === 0n) {
    return {ok: false, error: 'zero'};
  }
  if (value > MAX_UINT256) {
    return {ok: false, error: 'tooLarge'};
  }
  return {ok: true, value};
}

function parsePastedAmount(
  text: string,
  decimals: number,
  symbol: string,
): Result<bigint, AmountError> {
  const numberText = removeSymbol(text, symbol);
  if (SYMBOL_SUFFIX_PATTERN.test(numberText)) {
    return {ok: false, error: 'otherAsset'};
  }
  if (AMBIGUOUS_PATTERN.test(numberText)) {
    return {ok: false, error: 'ambiguousSeparator'};
  }
  const [, integer, , fraction = ''] = GROUPED_PATTERN.exec(numberText) ?? [];
  return parseDecimal(
    integer === undefined ? numberText : integer.replace(/\D/g, '') + fraction,
    decimals,
  );
}

/** Converts whole units to a positive number of base units. It never rounds. */
export function parseAmount(
  text: string,
  decimals: number,
  {source, symbol}: AmountOptions,
): Result<bigint, AmountError> {
  if (text.length > MAX_AMOUNT_TEXT_LENGTH) {
    return {ok: false, error: 'tooLong'};
  }
  const normalizedText = normalizeAmountText(text);
  if (normalizedText === '') {
    return {ok: false, error: 'empty'};
  }
  return source === 'typed'
    ? parseDecimal(normalizedText, decimals)
    : parsePastedAmount(normalizedText, decimals, symbol);
}

/** Both values of pasted `text` that `parseAmount` reported as `ambiguousSeparator`, in whole units. */
export function getAmbiguousAmountTexts(text: string, symbol: string) {
  const numberText = removeSymbol(normalizeAmountText(text), symbol);
  return {
    groupedText: numberText.replace(/[.,]/, ''),
    decimalText: numberText.replace(',', '.'),
  };
}
