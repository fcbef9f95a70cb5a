/** Zero-width characters, direction marks, direction overrides and the byte order mark. */
const INVISIBLE_PATTERN =
  /[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

/** Emoji sequences and Persian spelling depend on the zero-width joiner and non-joiner. */
const JOINERS = ['\u200C', '\u200D'];

const CONTROL_PATTERN = /\p{Cc}/gu;

/** For text that is parsed or compared. Messengers add these characters to copied text. */
export function stripInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_PATTERN, '');
}

export function stripInvisibleCharactersExceptJoiners(text: string): string {
  return text.replace(INVISIBLE_PATTERN, character =>
    JOINERS.includes(character) ? character : '',
  );
}

/** For text that is displayed: returns one trimmed line that cannot reorder the text around it. */
export function sanitizeDisplayText(text: string): string {
  return stripInvisibleCharactersExceptJoiners(text)
    .replace(CONTROL_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}
