import {
  sanitizeDisplayText,
  stripInvisibleCharacters,
} from '@app/core/text/invisible-characters';

import type {Token} from './token';

/** Longer text is ignored, so that an oversized name costs no time or storage. */
const MAX_INSPECTED_LENGTH = 64;
const MAX_SYMBOL_LENGTH = 12;
const MAX_NAME_LENGTH = 40;

const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const UNPAIRED_SURROGATE_PATTERN = /[\ud800-\udbff]$/;

/** The Cyrillic, Greek, Armenian, Cherokee, Lisu and small-capital forms of Latin letters. */
const HOMOGLYPHS_BY_LETTER = {
  a: 'АаΑαᎪꓮᴀ',
  b: 'ВвЬΒᏴꓐʙ',
  c: 'СсϹϲᏟꓚᴄ',
  d: 'ԀԁᎠꓓᴅĐ',
  e: 'ЕеΕεᎬꓰᴇ',
  f: 'Ϝꓝꜰ',
  h: 'НнһΗᎻꓧʜ',
  i: 'ІіӀΙιꓲɪı',
  j: 'ЈјᎫꓙᴊ',
  k: 'КкΚκᏦꓗᴋ',
  l: 'ӏᏞꓡʟ',
  m: 'МмΜᎷꓟᴍ',
  n: 'Νոꓠɴ',
  o: 'ОоΟοՕօꓳᴏ',
  p: 'РрΡρᏢꓑᴘ',
  r: 'гᎡᏒꓣʀ',
  s: 'ЅѕՏᏚꓢꜱ',
  t: 'ТтΤτᎢꓔᴛ₮',
  u: 'Սսυꓴᴜ∪',
  w: 'ԜԝᎳꓪᴡ',
  x: 'ХхΧχꓫ',
  y: 'УуҮΥꓬʏ',
  '.': '。',
};

const LETTERS_BY_HOMOGLYPH = new Map(
  Object.entries(HOMOGLYPHS_BY_LETTER).flatMap(([letter, homoglyphs]) =>
    [...homoglyphs].map(homoglyph => [homoglyph, letter] as const),
  ),
);

function sliceText(text: string, length: number): string {
  return text.slice(0, length).replace(UNPAIRED_SURROGATE_PATTERN, '');
}

function sanitizeText(text: string): string {
  return sanitizeDisplayText(
    stripInvisibleCharacters(sliceText(text, MAX_INSPECTED_LENGTH)),
  );
}

function truncateText(text: string, maxLength: number): string {
  return text.length > maxLength ? `${sliceText(text, maxLength - 1)}…` : text;
}

/** Bounds a contract's own text and removes its invisible characters. */
export function sanitizeToken({id, symbol, name, decimals}: Token): Token {
  return {id, symbol: sanitizeText(symbol), name: sanitizeText(name), decimals};
}

/** Shortens a sanitized token's text for display. */
export function truncateToken(token: Token): Token {
  return {
    ...token,
    symbol: truncateText(token.symbol, MAX_SYMBOL_LENGTH) || '?',
    name: truncateText(token.name, MAX_NAME_LENGTH),
  };
}

/** Lower case, without accents, with each homoglyph replaced by its Latin letter. */
export function foldText(text: string): string {
  const replaceHomoglyphs = (input: string) =>
    input.replace(
      /[^ -~]/g,
      character => LETTERS_BY_HOMOGLYPH.get(character) ?? character,
    );
  // Decomposition turns some homoglyphs into other letters, and reveals others.
  return replaceHomoglyphs(replaceHomoglyphs(text).normalize('NFKD'))
    .replace(COMBINING_MARK_PATTERN, '')
    .toLowerCase();
}
