import type {Page} from '@playwright/test';

import {DEMO_ADDRESSES} from '@dev/scenarios/demo-addresses';
import type {ScenarioName} from '@dev/scenarios/scenarios';

import {captureScreen} from '../support/capture-screen';
import {test} from '../support/fixtures';
import {
  openUnlockedPreview,
  pressButton,
  selectTab,
} from '../support/open-preview';

async function openAddressBook(page: Page, scenario: ScenarioName) {
  await openUnlockedPreview(page, scenario);
  await selectTab(page, 'Settings');
  await pressButton(page, /^Address book/);
}

test('a first contact', async ({page}) => {
  await openAddressBook(page, 'empty-wallet');
  await captureScreen(page, 'contacts-empty');
  await pressButton(page, 'Add a contact');
  await captureScreen(page, 'contacts-new');
});

test('saved contacts', async ({page}) => {
  await openAddressBook(page, 'demo');
  await captureScreen(page, 'contacts');
  await pressButton(page, /^Maria/);
  await captureScreen(page, 'contacts-details');
  await pressButton(page, 'Edit');
  await page.getByRole('textbox', {name: 'Name'}).fill('Maria '.repeat(8));
  await page
    .getByRole('textbox', {name: 'Address'})
    .fill(DEMO_ADDRESSES.landlord);
  await captureScreen(page, 'contacts-form-errors');
  await pressButton(page, 'Back');
  await captureScreen(page, 'contacts-discard');
  await pressButton(page, 'Discard');
  await pressButton(page, /^Maria/);
  await pressButton(page, 'Delete');
  await captureScreen(page, 'contacts-delete');
  await pressButton(page, 'Delete contact');
  await page.getByRole('searchbox').fill('Zoe');
  await captureScreen(page, 'contacts-no-match');
});

test('hard content', async ({page}) => {
  await openAddressBook(page, 'hard-content');
  await captureScreen(page, 'contacts-hard-content');
});
