import fc from 'fast-check';
import {TronWeb} from 'tronweb';

import {SECOND_TEST_MNEMONIC} from '@dev/test-credentials';
import {COUNTERPARTY_ADDRESS} from '@test/support/sample-addresses';

import {parseRecipientInput} from './recipient-input';

test('reduces a payment request to its address', () => {
  const text = `tron:${COUNTERPARTY_ADDRESS}?amount=5`;

  expect(parseRecipientInput(text, 'pasted').text).toBe(COUNTERPARTY_ADDRESS);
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

test('an address with any text spliced in gives an error or a valid address', () => {
  const insertions = fc.string({unit: 'binary', maxLength: 3});
  fc.assert(
    fc.property(fc.nat(34), fc.nat(2), insertions, (index, count, text) => {
      const {request, error} = parseRecipientInput(
        COUNTERPARTY_ADDRESS.slice(0, index) +
          text +
          COUNTERPARTY_ADDRESS.slice(index + count),
        'pasted',
      );

      expect(TronWeb.isAddress(request?.address)).toBe(error === null);
    }),
    {seed: 8, numRuns: 300},
  );
});
