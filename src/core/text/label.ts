import {countGraphemes} from 'unicode-segmenter/grapheme';

import type {Result} from '@app/core/result';

import {
  sanitizeDisplayText,
  stripInvisibleCharacters,
} from './invisible-characters';

/** In grapheme clusters, so an emoji sequence or an accented letter counts as one. */
export const MAX_LABEL_LENGTH = 40;

/** In UTF-16 code units. It bounds stacked combining marks; the longest emoji takes 15. */
export const MAX_LABEL_TEXT_LENGTH = MAX_LABEL_LENGTH * 16;

export type LabelError = 'empty' | 'tooLong';

/** Parses the name of a contact, wallet or address. */
export function parseLabel(text: string): Result<string, LabelError> {
  if (text.length > MAX_LABEL_TEXT_LENGTH) {
    return {ok: false, error: 'tooLong'};
  }
  const label = sanitizeDisplayText(text);
  if (stripInvisibleCharacters(label).trim() === '') {
    return {ok: false, error: 'empty'};
  }
  if (countGraphemes(label) > MAX_LABEL_LENGTH) {
    return {ok: false, error: 'tooLong'};
  }
  return {ok: true, value: label};
}
