import type {Page} from '@playwright/test';

import {TEST_PASSCODE} from '@dev/test-credentials';

import {pressButton, pressKeys} from './open-preview';

/** Goes from Home to the recipient step. */
export async function startSend(page: Page, symbol: string) {
  await pressButton(page, 'Send');
  await pressButton(page, new RegExp(`^${symbol}`));
}

export function fillRecipient(page: Page, text: string) {
  return page.getByRole('textbox', {name: 'Recipient'}).fill(text);
}

export async function enterRecipient(page: Page, text: string) {
  await fillRecipient(page, text);
  await pressButton(page, 'Continue');
}

/** Goes from Home to the Review. */
export async function reviewUsdtPayment(
  page: Page,
  recipient: string,
  amountText: string,
) {
  await startSend(page, 'USDT');
  await enterRecipient(page, recipient);
  await pressKeys(page, amountText);
  await pressButton(page, 'Review');
}

export async function confirmWithPasscode(page: Page) {
  await pressButton(page, 'Confirm');
  await pressKeys(page, TEST_PASSCODE);
}
