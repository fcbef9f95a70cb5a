import {screen} from '@testing-library/react-native';

import {
  INVALID_CHECKSUM_MNEMONIC,
  TEST_ADDRESS,
  TEST_MNEMONIC,
} from '@dev/test-credentials';
import {
  answerQuiz,
  declineScanOffer,
  enterNewPasscode,
  submitPhrase,
  writeDownPhrase,
} from '@test/support/onboarding-steps';
import {pressButton, renderApp} from '@test/support/render-app';

test('acceptance check 1: a created wallet shows a total of 0.00 in USD', async () => {
  await renderApp();

  await pressButton('Create a wallet');
  const words = await writeDownPhrase();
  await answerQuiz(words);
  await enterNewPasscode();
  await pressButton('Not now');

  expect(words).toHaveLength(24);
  expect(await screen.findByText('Your wallet is ready')).toBeOnTheScreen();
  expect(await screen.findByText('$0.00')).toBeOnTheScreen();
});

test('acceptance check 2: a restored 12-word phrase gives the reference address at index 0', async () => {
  await renderApp();

  await pressButton('Restore a wallet');
  await submitPhrase(TEST_MNEMONIC);
  await pressButton('Continue');
  await enterNewPasscode();
  await pressButton('Not now');
  await declineScanOffer();
  await pressButton('Receive');

  expect(
    await screen.findByText(TEST_ADDRESS, {
      normalizer: text => text.replace(/\s/g, ''),
    }),
  ).toBeOnTheScreen();
});

test('acceptance check 3: a swapped word shows a checksum error and creates no wallet', async () => {
  const {device} = await renderApp();

  await pressButton('Restore a wallet');
  await submitPhrase(INVALID_CHECKSUM_MNEMONIC);

  expect(screen.getByRole('alert', {name: /checksum/})).toBeOnTheScreen();
  expect(device.keystore.items.size).toBe(0);
});
