import fc from 'fast-check';

import {parseLabel} from './label';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';
const PROPERTY_OPTIONS = {seed: 195, numRuns: 500};

test.each([
  ['  Landlord \n', 'Landlord'],
  ['Rent\r\n\tMarch', 'Rent March'],
  ['Bob\u0000', 'Bob'],
  ['\u202EBob\u202C', 'Bob'],
  ['\u2066Bob\u2069\u200B', 'Bob'],
])('sanitizes %j', (text, value) => {
  expect(parseLabel(text)).toEqual({ok: true, value});
});

test.each([
  'a'.repeat(40),
  'e\u0301'.repeat(40),
  FAMILY_EMOJI.repeat(40),
  'صاحب البيت',
  'می\u200Cخواهم',
  '<b>{{name}}</b>',
])('keeps %j unchanged', text => {
  expect(parseLabel(text)).toEqual({ok: true, value: text});
});

test.each([
  ['no text', '', 'empty'],
  ['only invisible characters', ' \u200D \u202E', 'empty'],
  ['41 letters', 'a'.repeat(41), 'tooLong'],
  ['41 emoji', FAMILY_EMOJI.repeat(41), 'tooLong'],
  ['1,000 combining marks', `a${'\u0301'.repeat(1000)}`, 'tooLong'],
])('rejects %s', (_description, text, error) => {
  expect(parseLabel(text)).toEqual({ok: false, error});
});

test('accepts its own output unchanged', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary'}), text => {
      const result = parseLabel(text);
      expect(result.ok ? parseLabel(result.value) : result).toEqual(result);
    }),
    PROPERTY_OPTIONS,
  );
});
