import {captureScreen} from '../support/capture-screen';
import {test} from '../support/fixtures';
import {openUnlockedPreview, pressButton} from '../support/open-preview';

test('address and copy', async ({page}) => {
  await openUnlockedPreview(page, 'demo');
  await pressButton(page, 'Receive');
  await captureScreen(page, 'receive-loaded');

  await pressButton(page, 'Copy');
  await captureScreen(page, 'receive-copied');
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
