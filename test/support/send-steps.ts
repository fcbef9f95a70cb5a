import {TEST_PASSCODE} from '@dev/test-credentials';

import {advanceTime, fillField, pressButton, pressKeys} from './render-app';

/** From Home to the recipient screen. */
export async function startSend(symbol: string) {
  await pressButton('Send');
  await pressButton(new RegExp(`^${symbol}`));
}

/** From Home to the amount screen. */
export async function startPayment(symbol: string, recipientText: string) {
  await startSend(symbol);
  await fillField('Recipient', recipientText);
  await pressButton('Continue');
}

/** From Home to the review of a payment of 5 units. */
export async function openReview(symbol: string, recipientText: string) {
  await startPayment(symbol, recipientText);
  await pressKeys('5');
  await pressButton('Review');
  await advanceTime(1000);
}

export async function confirmWithPasscode() {
  await pressButton('Confirm');
  await pressKeys(TEST_PASSCODE);
  await advanceTime(1000);
}
