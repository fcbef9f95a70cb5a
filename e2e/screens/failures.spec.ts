import {TEST_PASSCODE} from '@dev/test-credentials';

import {captureScreenWithText} from '../support/capture-screen';
import {test} from '../support/fixtures';
import {restoreWallet} from '../support/onboarding-steps';
import {
  openLockedPreview,
  openPreview,
  pressButton,
  pressKeys,
  restartApp,
} from '../support/open-preview';

test('a failed cryptographic self-test', async ({page}) => {
  await openPreview(page);
  await pressButton(page, 'Create a wallet');
  await page.evaluate(() => {
    window.preview.environment.services.crypto.getRandomBytes = byteCount =>
      new Uint8Array(byteCount);
  });
  await pressButton(page, 'Show recovery phrase');
  await captureScreenWithText(page, 'failed a check', 'failure-self-test');
});

test('a failed save of the first wallet', async ({page}) => {
  await openPreview(page);
  await restoreWallet(page);
  await page.evaluate(() => {
    window.preview.environment.device.keystore.beforeWrite = key => {
      throw new Error(`simulated write failure for key "${key}"`);
    };
  });
  await pressButton(page, 'Not now');
  await captureScreenWithText(page, 'Free up some space', 'failure-save');
});

test('an emptied keystore', async ({page}) => {
  await openLockedPreview(page, 'empty-wallet');
  await page.evaluate(() => {
    window.preview.environment.device.keystore.items.clear();
  });
  await restartApp(page);
  await captureScreenWithText(page, 'Main wallet', 'failure-lost-keys');
});

test.describe('with an exception that React logs', () => {
  test.use({expectedLogText: 'simulated render failure'});

  test('a crashed screen', async ({page}) => {
    await openLockedPreview(page, 'empty-wallet');
    await page.evaluate(() => {
      window.preview.environment.services.nativeUi.GradientView = () => {
        throw new Error('simulated render failure');
      };
    });
    await pressKeys(page, TEST_PASSCODE);
    await captureScreenWithText(page, 'Something went wrong', 'failure-crash');
  });
});
