import {createFakeCryptoProvider} from '@dev/fakes/fake-crypto-provider';
import {SECOND_TEST_MNEMONIC} from '@dev/test-credentials';

import {createBackupQuiz} from './backup-quiz';

const crypto = createFakeCryptoProvider();
const WORDS = SECOND_TEST_MNEMONIC.split(' ');

test('asks for three different indices', () => {
  const indices = createBackupQuiz(crypto, WORDS).map(
    ({wordIndex}) => wordIndex,
  );

  expect(new Set(indices).size).toBe(3);
});

test('offers the answer among six distinct options, although words repeat', () => {
  for (const {wordIndex, options} of createBackupQuiz(crypto, WORDS)) {
    expect(options).toContain(WORDS[wordIndex]);
    expect(new Set(options).size).toBe(6);
  }
});

test('takes the indices from the random generator', () => {
  let nextByte = 255;
  const getRandomBytes = () => Uint8Array.of(nextByte--);

  const questions = createBackupQuiz({...crypto, getRandomBytes}, WORDS);

  expect(questions.map(({wordIndex}) => wordIndex)).toEqual([9, 10, 11]);
});
