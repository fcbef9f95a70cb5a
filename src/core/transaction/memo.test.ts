import fc from 'fast-check';

import {isMemoTooLong, normalizeMemo} from './memo';

const PROPERTY_OPTIONS = {seed: 256, numRuns: 500};

const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.string({unit: 'binary', minLength: 1, maxLength: 1}),
    fc.constantFrom(' ', '\n', '\u200b', '\u202e', '\ufeff'),
  ),
  maxLength: 200,
  size: 'max',
});

test.each([
  [256, false],
  [257, true],
])('a memo of %d bytes is too long: %s', (byteCount, expected) => {
  expect(isMemoTooLong('a'.repeat(byteCount))).toBe(expected);
});

test('the limit counts the UTF-8 bytes of any text', () => {
  fc.assert(
    fc.property(textArbitrary, text => {
      expect(isMemoTooLong(text)).toBe(Buffer.byteLength(text) > 256);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a normalized memo has no invisible mark and no outer white space', () => {
  fc.assert(
    fc.property(textArbitrary, text => {
      expect(normalizeMemo(text)).not.toMatch(/^\s|[\u200b\u202e\ufeff]|\s$/);
    }),
    PROPERTY_OPTIONS,
  );
});
