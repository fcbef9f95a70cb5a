import fc from 'fast-check';

import {parseCount} from './count-input';

test.each([
  ['0', 0n],
  ['2500', 2500n],
  ['٢٥', 25n],
])('parses %j', (text, expected) => {
  expect(parseCount(text)).toBe(expected);
});

test.each(['', '1,000', '1.0', '-1', '1e3', 'ten'])('refuses %j', text => {
  expect(parseCount(text)).toBeNull();
});

test('text of digits and separators is refused or equals its digits', () => {
  const texts = fc.string({unit: fc.constantFrom(...'0123456789.,-e')});
  fc.assert(
    fc.property(texts, text => {
      expect(parseCount(text)).toBe(/^\d+$/.test(text) ? BigInt(text) : null);
    }),
    {seed: 8, numRuns: 300},
  );
});
