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
