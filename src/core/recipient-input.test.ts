import {SECOND_TEST_MNEMONIC} from '@dev/test-credentials';
import {LANDLORD_ADDRESS} from '@test/support/sample-addresses';

import {parseRecipientInput} from './recipient-input';

test('reduces a payment request to its address', () => {
  const text = `tron:${LANDLORD_ADDRESS}?amount=5`;

  expect(parseRecipientInput(text, 'pasted').text).toBe(LANDLORD_ADDRESS);
});

test('keeps invalid text so that it can be corrected', () => {
  expect(parseRecipientInput('T123', 'typed').text).toBe('T123');
});

test.each([
  ['alone', SECOND_TEST_MNEMONIC],
  ['in JSON', JSON.stringify(SECOND_TEST_MNEMONIC.split(' '))],
  ['beside an invalid address', `${SECOND_TEST_MNEMONIC} ${'T'.repeat(34)}`],
])('discards a mnemonic %s', (_description, text) => {
  expect(parseRecipientInput(text, 'pasted')).toEqual({
    text: '',
    request: null,
    error: 'mnemonic',
  });
});

test('discards oversized text', () => {
  expect(parseRecipientInput('T'.repeat(5000), 'pasted').text).toBe('');
});

test.each([
  ['typed', null],
  ['pasted', 'empty'],
] as const)('empty %s text has the error %s', (source, error) => {
  expect(parseRecipientInput('', source).error).toBe(error);
});
