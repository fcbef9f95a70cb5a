import {appendAmountCharacter} from './amount-keypad';

test.each([
  ['', '5', '5'],
  ['25', '0', '250'],
  ['', '.', '0.'],
  ['0', '0', '0'],
  ['0', '7', '7'],
  ['1.', '0', '1.0'],
  ['1.5', '.', '1.5'],
  ['1.12345', '6', '1.123456'],
  ['1.123456', '7', '1.123456'],
  ['9'.repeat(18), '9', '9'.repeat(18)],
])('%j followed by %j is %j', (text, character, expected) => {
  expect(appendAmountCharacter(text, character, 6)).toBe(expected);
});

test('ignores the decimal point for a token without decimals', () => {
  expect(appendAmountCharacter('5', '.', 0)).toBe('5');
});
