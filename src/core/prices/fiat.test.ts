import Decimal from 'decimal.js';

import {
  computeFiatValue,
  formatCompactFiat,
  formatFiat,
  formatPrice,
  formatPriceChange,
  formatSignedFiat,
  formatSignedPercent,
} from './fiat';

test('a value keeps all 30 digits of an 18-decimal balance', () => {
  const amount = 123_456_789_012_345_678_901_234_567_891n;

  expect(computeFiatValue(amount, 18, '2').toFixed()).toBe(
    '246913578024.691357802469135782',
  );
});

test.each([
  ['12480.6', 'USD', '$12,480.60'],
  ['12480.6', 'EUR', '€12,480.60'],
  ['12480.6', 'GBP', '£12,480.60'],
  ['12480.6', 'JPY', '¥12,481'],
  ['12480.6', 'CAD', 'CA$12,480.60'],
  ['12480.6', 'AUD', 'A$12,480.60'],
  ['0', 'USD', '$0.00'],
  ['-3.1', 'EUR', '−€3.10'],
  ['1e-18', 'USD', '<$0.01'],
  ['0.4', 'JPY', '<¥1'],
] as const)('the value %s in %s is %s', (value, currency, expected) => {
  expect(formatFiat(new Decimal(value), currency)).toBe(expected);
});

test('a very large value has every digit and wraps between its groups', () => {
  expect(formatFiat(new Decimal('1e21'), 'JPY')).toBe(
    `¥1${',\u200B000'.repeat(7)}`,
  );
});

test.each([
  ['126.234', '+$126.23'],
  ['-4.1', '−$4.10'],
  ['0', '$0.00'],
])('the signed value %s is %s', (value, expected) => {
  expect(formatSignedFiat(new Decimal(value), 'USD')).toBe(expected);
});

test.each([
  ['1.0002', 'USD', '$1.00'],
  ['0.334149', 'USD', '$0.3341'],
  ['0.0000004215', 'USD', '$0.0000004215'],
  ['96412.553', 'USD', '$96,412.55'],
  ['52.6207', 'JPY', '¥52.62'],
  ['157.5', 'JPY', '¥157.50'],
] as const)('the price %s in %s is %s', (price, currency, expected) => {
  expect(formatPrice(new Decimal(price), currency)).toBe(expected);
});

test('a price change has the precision of the price', () => {
  expect(
    formatPriceChange(new Decimal('0.0059074'), new Decimal('0.3341'), 'USD'),
  ).toBe('+$0.0059');
});

test.each([
  ['31676021000', '$31.7B'],
  ['999900000', '$1B'],
  ['4989000000000', '$4.99T'],
  ['52000.5', '$52,000.50'],
])('the compact value %s is %s', (value, expected) => {
  expect(formatCompactFiat(new Decimal(value), 'USD')).toBe(expected);
});

test.each([
  ['1.84', '+1.8%'],
  ['-2.4', '−2.4%'],
  ['-0.02', '0.0%'],
])('the change %s is %s', (percent, expected) => {
  expect(formatSignedPercent(new Decimal(percent))).toBe(expected);
});
