import {screen} from '@testing-library/react-native';

import {DEMO_ADDRESSES} from '@dev/scenarios/demo-addresses';
import type {ScenarioName} from '@dev/scenarios/scenarios';
import {
  advanceTime,
  fillField,
  getButton,
  pressButton,
  renderScenarios,
  selectTab,
} from '@test/support/render-app';

const {landlord, stranger} = DEMO_ADDRESSES;

async function openAddressBook(scenario: ScenarioName) {
  const environment = await renderScenarios(scenario);
  await selectTab('Settings');
  await pressButton(/^Address book/);
  return environment;
}

async function fillNewContact(label: string, address: string) {
  await pressButton('Add a contact');
  await fillField('Name', label);
  await fillField('Address', address);
}

test('lists a saved contact', async () => {
  await openAddressBook('empty-wallet');
  await fillNewContact('Anna', stranger);

  await pressButton('Save');

  expect(getButton(/^Anna/)).toBeVisible();
});

test('lists a contact that was saved during a search', async () => {
  await openAddressBook('demo');
  await fillField('Search contacts', 'Zoe');
  await fillNewContact('Anna', stranger);

  await pressButton('Save');

  expect(getButton(/^Anna/)).toBeVisible();
});

test('names the contact that already has the address', async () => {
  await openAddressBook('demo');

  await fillNewContact('Rent', landlord);

  expect(screen.getByText(/already saved as “Landlord”/)).toBeVisible();
  expect(getButton('Save')).toBeDisabled();
});

test('names the contact that already has the label', async () => {
  await openAddressBook('demo');
  await fillNewContact('landlord', stranger);

  await pressButton('Save');

  expect(screen.getByText(/a contact named “Landlord”/)).toBeVisible();
});

test('keeps the form when the save fails', async () => {
  const {device} = await openAddressBook('empty-wallet');
  await fillNewContact('Anna', stranger);
  device.storage.beforeWrite = () => {
    throw new Error('disk is full');
  };

  await pressButton('Save');

  expect(screen.getByText(/save the change/)).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Anna');
});

test('asks before it discards typed text', async () => {
  await openAddressBook('empty-wallet');
  await fillNewContact('Anna', '');

  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.getByText('No contacts yet')).toBeVisible();
});

test('lists an edited contact under its new name', async () => {
  await openAddressBook('demo');
  await pressButton(/^Landlord/);
  await pressButton('Edit');
  await fillField('Name', 'Flat rent');

  await pressButton('Save');

  expect(getButton(/^Flat rent/)).toBeVisible();
});

test('deletes a contact after a confirmation', async () => {
  await openAddressBook('demo');
  await pressButton(/^Landlord/);
  await pressButton('Delete');

  await pressButton('Delete contact');
  await advanceTime(1000);

  expect(screen.queryByText('Landlord')).toBeNull();
});

test('starts a payment to a contact', async () => {
  await openAddressBook('demo');
  await pressButton(/^Landlord/);

  await pressButton('Send');
  await pressButton(/^USDT/);

  expect(screen.getByLabelText('Recipient')).toHaveDisplayValue(landlord);
});
