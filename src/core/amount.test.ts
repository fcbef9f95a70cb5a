import fc from 'fast-check';
import {TronWeb} from 'tronweb';

import {getAmbiguousAmountTexts, parseAmount} from './amount';
import {formatPlainAmount} from './amount-format';

const TYPED = {source: 'typed', symbol: 'USDT'} as const;
const PASTED = {source: 'pasted', symbol: 'USDT'} as const;
const PROPERTY_OPTIONS = {seed: 195, numRuns: 500};

test.each([
  ['1.5', 1_500_000n],
  ['1,5', 1_500_000n],
  ['.5', 500_000n],
  ['5.', 5_000_000n],
  ['0.001', 1000n],
  ['4.1', 4_100_000n],
  ['1,234', 1_234_000n],
  ['1.234', 1_234_000n],
  ['007', 7_000_000n],
  ['1.5000000', 1_500_000n],
  ['١٢٫٥', 12_500_000n],
  ['۱۲.۵', 12_500_000n],
  ['１２．５', 12_500_000n],
  ['9007199254.740993', 9_007_199_254_740_993n],
])('parses typed %s', (text, value) => {
  expect(parseAmount(text, 6, TYPED)).toEqual({ok: true, value});
});

test.each([
  ['1,234.56', 1_234_560_000n],
  ['1.234,56', 1_234_560_000n],
  ['1 234,56', 1_234_560_000n],
  ['1\u202F234,56', 1_234_560_000n],
  ["1'234.56", 1_234_560_000n],
  ['1 234', 1_234_000_000n],
  ['1,234,567', 1_234_567_000_000n],
  ['0.001', 1000n],
  ['0,001', 1000n],
  ['1234,567', 1_234_567_000n],
  ['1,5', 1_500_000n],
  ['100 USDT', 100_000_000n],
  ['100usdt', 100_000_000n],
  ['100\r\nUSDT', 100_000_000n],
  [' \u200E100\n', 100_000_000n],
])('parses pasted %j', (text, value) => {
  expect(parseAmount(text, 6, PASTED)).toEqual({ok: true, value});
});

describe.each([TYPED, PASTED])('$source text', options => {
  test.each([
    ['', 'empty'],
    ['0', 'zero'],
    ['0.000000', 'zero'],
    ['-1', 'negative'],
    ['1e3', 'notANumber'],
    ['0x10', 'notANumber'],
    ['1.2.3', 'notANumber'],
    ['1,23,456', 'notANumber'],
    ['1,234,56', 'notANumber'],
    ['$100', 'notANumber'],
    ['.', 'notANumber'],
    ['0.1234567', 'tooManyDecimals'],
    ['9'.repeat(78), 'tooLarge'],
  ])('%j is rejected as %s', (text, error) => {
    expect(parseAmount(text, 6, options)).toEqual({ok: false, error});
  });
});

test.each([
  ['1,234', 'ambiguousSeparator'],
  ['1.234', 'ambiguousSeparator'],
  ['1,234 USDT', 'ambiguousSeparator'],
  ['100 TRX', 'otherAsset'],
  ['100 aUSDT', 'otherAsset'],
  ['100\t200', 'notANumber'],
  ['100\r\n200', 'notANumber'],
])('pasted %j is rejected as %s', (text, error) => {
  expect(parseAmount(text, 6, PASTED)).toEqual({ok: false, error});
});

test('returns both values of an ambiguous amount', () => {
  expect(getAmbiguousAmountTexts('1,234 USDT', 'USDT')).toEqual({
    groupedText: '1234',
    decimalText: '1.234',
  });
});

test('rejects oversized text', () => {
  expect(parseAmount('1'.repeat(1_000_000), 6, PASTED)).toEqual({
    ok: false,
    error: 'tooLong',
  });
});

test('rejects a fraction of a token without decimals', () => {
  expect(parseAmount('1.5', 0, TYPED)).toEqual({
    ok: false,
    error: 'tooManyDecimals',
  });
});

test('fault 17: 10 tokens with 18 decimals parse as exactly 10^19', () => {
  expect(parseAmount('10', 18, TYPED)).toEqual({
    ok: true,
    value: 10_000_000_000_000_000_000n,
  });
});

test('agrees with the conversion to sun of tronweb', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[1-9]\d{0,11}\.\d{1,6}$/), text => {
      const expectedSun = TronWeb.toSun(text as unknown as number).toString();
      expect(parseAmount(text, 6, TYPED)).toEqual({
        ok: true,
        value: BigInt(expectedSun),
      });
    }),
    PROPERTY_OPTIONS,
  );
});

test('parses the plain text of any amount back to that amount', () => {
  fc.assert(
    fc.property(
      fc.bigInt({min: 1n, max: 2n ** 256n - 1n}),
      fc.nat(36),
      (value, decimals) => {
        const text = formatPlainAmount(value, decimals);
        expect(parseAmount(text, decimals, TYPED)).toEqual({ok: true, value});
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('returns an error or a positive amount for any text', () => {
  const text = fc.oneof(
    fc.string({unit: 'binary'}),
    fc.stringMatching(/^[\d., '\-eUSDT]{0,20}$/),
  );
  fc.assert(
    fc.property(text, fc.constantFrom(TYPED, PASTED), (input, options) => {
      const result = parseAmount(input, 6, options);
      expect(!result.ok || result.value > 0n).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});
