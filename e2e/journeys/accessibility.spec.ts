import type {Page} from '@playwright/test';

import {DEMO_ADDRESSES} from '@dev/scenarios/demo-addresses';

import {
  findAccessibilityViolations,
  findContrastViolations,
} from '../support/accessibility';
import {expect, test} from '../support/fixtures';
import {
  openUnlockedPreview,
  pressButton,
  pressKeys,
  selectTab,
} from '../support/open-preview';
import {enterRecipient, startSend} from '../support/send-steps';
import {waitUntilSettled} from '../support/wait-until-settled';

async function expectAccessibleScreen(page: Page, screenName: string) {
  await page.emulateMedia({colorScheme: 'light'});
  await waitUntilSettled(page);
  expect(await findAccessibilityViolations(page), screenName).toEqual([]);
  await page.emulateMedia({colorScheme: 'dark'});
  await waitUntilSettled(page);
  expect(await findContrastViolations(page), screenName).toEqual([]);
}

test('no tab has a serious accessibility violation', async ({page}) => {
  await openUnlockedPreview(page, 'demo');
  for (const name of ['Home', 'History', 'Staking', 'Insights', 'Settings']) {
    await selectTab(page, name);
    await expectAccessibleScreen(page, name);
  }
});

test('no step of a payment has a serious accessibility violation', async ({
  page,
}) => {
  await openUnlockedPreview(page, 'demo');
  await startSend(page, 'USDT');
  await expectAccessibleScreen(page, 'Recipient');
  await enterRecipient(page, DEMO_ADDRESSES.landlord);
  await pressKeys(page, '25');
  await expectAccessibleScreen(page, 'Amount');
  await pressButton(page, 'Review');
  await expectAccessibleScreen(page, 'Review');
  await pressButton(page, 'Confirm');
  await expectAccessibleScreen(page, 'Passcode prompt');
});
