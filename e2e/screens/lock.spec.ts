import {SECOND_TEST_PASSCODE, TEST_PASSCODE} from '@dev/test-credentials';

import {captureScreen} from '../support/capture-screen';
import {test} from '../support/fixtures';
import {openPreview, pressButton, pressKeys} from '../support/open-preview';

test('wrong passcodes', async ({page}) => {
  await openPreview(page, 'empty-wallet');
  await pressKeys(page, SECOND_TEST_PASSCODE.slice(0, 3));
  await captureScreen(page, 'lock-entry');
  await pressKeys(
    page,
    SECOND_TEST_PASSCODE.slice(3) + SECOND_TEST_PASSCODE.repeat(2),
  );
  await captureScreen(page, 'lock-wrong');
  await pressKeys(page, SECOND_TEST_PASSCODE.repeat(2));
  await captureScreen(page, 'lock-lockout');
  await pressButton(page, 'Forgot passcode?');
  await page.getByRole('textbox').fill('ERASE');
  await captureScreen(page, 'lock-forgot');
});

test('recovered wallets and the privacy cover', async ({page}) => {
  await openPreview(page, 'empty-wallet');
  await page.getByText('Enter your passcode').waitFor();
  await page.evaluate(() => {
    window.preview.environment.device.storage.items.set('user/wallets', '{');
    window.preview.restartApp();
  });
  await pressKeys(page, TEST_PASSCODE);
  await captureScreen(page, 'lock-recovery');
  await page.evaluate(() =>
    window.preview.environment.device.lifecycle.setValue('inactive'),
  );
  await captureScreen(page, 'lock-privacy-cover');
});
