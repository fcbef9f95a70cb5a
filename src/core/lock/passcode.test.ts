import {GUESSABLE_PASSCODES, TEST_PASSCODE} from '@dev/test-credentials';

import {isGuessablePasscode} from './passcode';

test.each(GUESSABLE_PASSCODES)('%s is guessable', passcode => {
  expect(isGuessablePasscode(passcode)).toBe(true);
});

test('digits without a pattern are not guessable', () => {
  expect(isGuessablePasscode(TEST_PASSCODE)).toBe(false);
});
