import fc from 'fast-check';

import {
  formatCompactInteger,
  formatExactAmount,
  formatInteger,
  formatPlainAmount,
  formatRoundedAmount,
  formatSignedAmount,
  formatTrx,
} from './amount-format';

const PROPERTY_OPTIONS = {seed: 195, numRuns: 500};

test.each([
  [0n, 6, '0'],
  [250_000_000n, 6, '250.00'],
  [6_428_500n, 6, '6.4285'],
  [21_840_520_001n, 6, '21,840.520001'],
  [9_007_199_254_740_993n, 6, '9,007,199,254.740993'],
  [1n, 18, '0.000000000000000001'],
  [1234n, 0, '1,234'],
  [10n, 1, '1.0'],
  [-1_500_000n, 6, '−1.50'],
])('formats %s with %s decimals exactly', (amount, decimals, expected) => {
  expect(formatExactAmount(amount, decimals)).toBe(expected);
});

test.each([
  [0n, 6, '0'],
  [21_840_529_999n, 6, '21,840.52'],
  [999_999n, 6, '0.999999'],
  [4_512_999_000_000_000n, 18, '0.004512'],
  [1n, 18, '<0.000001'],
  [7n, 0, '7'],
])('rounds %s with %s decimals down', (amount, decimals, expected) => {
  expect(formatRoundedAmount(amount, decimals)).toBe(expected);
});

test.each([
  [999_999_999_999n, '999,999,999,999'],
  [1_299_000_000_000n, '1.2T'],
  [-999_999_999_999_999n, '−999T'],
  [2n ** 256n - 1n, '>999T'],
])('abbreviates %s only from a trillion', (amount, expected) => {
  expect(formatRoundedAmount(amount, 0)).toBe(expected);
});

test.each([
  [1_200_000_000n, '+1,200.00'],
  [-250_009_000n, '−250.00'],
  [0n, '0'],
])('formats %s with its sign', (amount, expected) => {
  expect(formatSignedAmount(amount, 6)).toBe(expected);
});

test.each([
  [0, '0'],
  [1840, '1,840'],
  [10_000, '10K'],
  [64_285, '64.2K'],
  [141_999, '141K'],
  [999_999, '999K'],
  [3_190_000_000n, '3.1B'],
  [1_234_000_000_000_000n, '1,234T'],
])('formats %s compactly', (value, expected) => {
  expect(formatCompactInteger(value)).toBe(expected);
});

test('formats an input field without grouping or padding', () => {
  expect(formatPlainAmount(4_250_500_000n, 6)).toBe('4250.5');
});

test('formats zero TRX without decimals', () => {
  expect(formatTrx(0n)).toBe('0\u00A0TRX');
});

test('groups integers as Intl does for English', () => {
  fc.assert(
    fc.property(fc.bigInt({min: 0n}), value => {
      expect(formatInteger(value)).toBe(value.toLocaleString('en-US'));
    }),
    PROPERTY_OPTIONS,
  );
});

test('never rounds a non-zero amount to 0', () => {
  fc.assert(
    fc.property(
      fc.bigInt({min: 1n, max: 10n ** 20n}),
      fc.nat(36),
      (amount, decimals) => {
        expect(formatRoundedAmount(amount, decimals)).toMatch(/[1-9]/);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
