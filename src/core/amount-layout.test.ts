import {
  appendSymbol,
  computeFittingFontSize,
  insertBreakOpportunities,
} from './amount-layout';

test('counts a separator as narrower than a digit', () => {
  // 6 digits of 0.68 em and 2 separators of 0.33 em are 4.74 em.
  expect(computeFittingFontSize('1,234.56', 100)).toBe(21);
});

test('gives a break opportunity no width', () => {
  expect(computeFittingFontSize('1,\u200B234\u200B.56', 100)).toBe(21);
});

test('allows a line break after a group separator and before the decimal point', () => {
  expect(insertBreakOpportunities('1,234.5678').split('\u200B')).toEqual([
    '1,',
    '234',
    '.5678',
  ]);
});

test('joins an amount and its symbol with a no-break space', () => {
  expect(appendSymbol('13.0285', 'TRX')).toBe('13.0285\u00A0TRX');
});

test('lets the symbol of a long amount wrap', () => {
  expect(appendSymbol('1,234,567.123456', 'USDT')).toBe(
    '1,234,567.123456 USDT',
  );
});

test('lets a number that is longer than a line wrap at its separator', () => {
  expect(appendSymbol('0.000000000000000001', 'USDD')).toBe(
    '0\u200B.000000000000000001 USDD',
  );
});
