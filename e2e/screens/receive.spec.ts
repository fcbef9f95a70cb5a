import {DEMO_ADDRESSES} from '@dev/scenarios/demo-addresses';
import {TEST_ADDRESS, TEST_PASSCODE} from '@dev/test-credentials';

import {captureScreen, captureScreenWithText} from '../support/capture-screen';
import {test} from '../support/fixtures';
import {
  openLockedPreview,
  openUnlockedPreview,
  pressButton,
  pressKeys,
  restartApp,
} from '../support/open-preview';

test('address and copy', async ({page}) => {
  await openUnlockedPreview(page, 'demo');
  await pressButton(page, 'Receive');
  await captureScreen(page, 'receive-loaded');

  await captureScreen(page, 'receive-copied', () => pressButton(page, 'Copy'));
});

test('never activated', async ({page}) => {
  await openUnlockedPreview(page, 'empty-wallet');
  await pressButton(page, 'Show my address');
  await captureScreen(page, 'receive-unactivated');
});

test('unreadable keystore', async ({page}) => {
  await openUnlockedPreview(page, 'demo');
  await page.evaluate(() => {
    window.preview.environment.device.keystore.isReadFailing = true;
  });
  await pressButton(page, 'Receive');
  await captureScreen(page, 'receive-error');
});

test('hard content', async ({page}) => {
  await openUnlockedPreview(page, 'hard-content');
  await pressButton(page, 'Receive');
  await captureScreen(page, 'receive-hard-content');
});

test('a stored address that the key does not derive', async ({page}) => {
  await openLockedPreview(page, 'empty-wallet');
  await page.evaluate(
    ({ownAddress, otherAddress}) => {
      const {items} = window.preview.environment.device.storage;
      items.set(
        'user/wallets',
        items.get('user/wallets')!.replace(ownAddress, otherAddress),
      );
    },
    {ownAddress: TEST_ADDRESS, otherAddress: DEMO_ADDRESSES.stranger},
  );
  await restartApp(page);
  await pressKeys(page, TEST_PASSCODE);
  await pressButton(page, 'Receive');
  await captureScreenWithText(page, 'isn’t safe to use', 'receive-mismatch');
});
