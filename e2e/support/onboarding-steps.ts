import type {Page} from '@playwright/test';

import {TEST_MNEMONIC, TEST_PASSCODE} from '@dev/test-credentials';

import {pressButton, pressKeys} from './open-preview';

/** Goes from Welcome through the confirmation of the passcode. */
export async function restoreWallet(page: Page) {
  await pressButton(page, 'Restore a wallet');
  await page
    .getByRole('textbox', {name: 'Recovery phrase'})
    .fill(TEST_MNEMONIC);
  await pressButton(page, 'Continue');
  await page.getByRole('textbox', {name: 'Wallet name'}).waitFor();
  await pressButton(page, 'Continue');
  await pressKeys(page, TEST_PASSCODE + TEST_PASSCODE);
}
