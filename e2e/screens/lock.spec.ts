import {SECOND_TEST_PASSCODE, TEST_PASSCODE} from '@dev/test-credentials';

import {captureScreen, captureScreenWithText} from '../support/capture-screen';
import {test} from '../support/fixtures';
import {
  openLockedPreview,
  openUnlockedPreview,
  pressButton,
  pressKeys,
  restartApp,
  selectTab,
} from '../support/open-preview';

test('wrong passcodes', async ({page}) => {
  await openLockedPreview(page, 'empty-wallet');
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
  await openLockedPreview(page, 'empty-wallet');
  await page.evaluate(() => {
    window.preview.environment.device.storage.items.set('user/wallets', '{');
  });
  await restartApp(page);
  await pressKeys(page, TEST_PASSCODE);
  await captureScreen(page, 'lock-recovery');
  await page.evaluate(() =>
    window.preview.environment.device.lifecycle.setValue('inactive'),
  );
  await captureScreen(page, 'lock-privacy-cover');
});

test('reveal a phrase', async ({page}) => {
  await openUnlockedPreview(page, 'empty-wallet');
  await pressButton(page, /switch wallet/);
  await pressButton(page, 'Options for Main wallet');
  await pressButton(page, 'Show recovery phrase');
  await captureScreen(page, 'reveal-warning');
  await pressButton(page, 'Show recovery phrase');
  await captureScreen(page, 'lock-prompt');
  await pressKeys(page, TEST_PASSCODE);
  await page.evaluate(() =>
    window.preview.environment.device.screenshotCount.setValue(1),
  );
  await captureScreen(page, 'reveal-captured');
});

test('change the passcode', async ({page}) => {
  await openUnlockedPreview(page, 'empty-wallet');
  await selectTab(page, 'Settings');
  await pressButton(page, 'Change passcode');
  await captureScreen(page, 'lock-change');
  await pressKeys(page, TEST_PASSCODE);
  await captureScreenWithText(page, 'Choose a new passcode', 'lock-change-new');
});

test('the lock with biometrics on', async ({page}) => {
  await openUnlockedPreview(page, 'empty-wallet');
  await selectTab(page, 'Settings');
  await page.getByRole('switch', {name: /Face ID/}).click();
  await pressKeys(page, TEST_PASSCODE);
  await page.getByRole('switch', {name: /Face ID/, checked: true}).waitFor();
  await pressButton(page, 'Lock now');
  await page.getByRole('button', {name: 'Use Face ID'}).waitFor();
  await captureScreen(page, 'lock-biometrics');
});

test('a damaged wallet record', async ({page}) => {
  await openLockedPreview(page, 'empty-wallet');
  await page.evaluate(() => {
    window.preview.environment.device.keystore.items.set('wallet/1', '{');
  });
  await restartApp(page);
  await pressKeys(page, TEST_PASSCODE);
  await page.getByText('One wallet couldn’t be recovered').waitFor();
  await captureScreen(page, 'lock-damaged-wallet');
});

test('a launch that keeps failing', async ({page}) => {
  await openLockedPreview(page, 'empty-wallet');
  await page.evaluate(() => {
    window.preview.environment.device.keystore.isReadFailing = true;
  });
  await restartApp(page);
  for (let retryCount = 0; retryCount < 3; retryCount += 1) {
    await pressButton(page, 'Retry');
  }
  await captureScreen(page, 'lock-startup-failure');
  await pressButton(page, 'Still not opening?');
  await captureScreen(page, 'lock-startup-erase');
});
