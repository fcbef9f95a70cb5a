import {FakeDevice} from '@dev/fakes/fake-device';
import {createFakeDeviceServices} from '@dev/fakes/fake-device-services';
import {TEST_ADDRESS} from '@dev/test-credentials';
import {COUNTERPARTY_ADDRESS} from '@test/support/sample-addresses';

import {ContactsStore} from './contacts-store';

const LANDLORD = {label: 'Landlord', address: COUNTERPARTY_ADDRESS};

async function createStoreWithLandlord() {
  const services = createFakeDeviceServices(new FakeDevice());
  const store = new ContactsStore(services);
  await store.saveContact(LANDLORD);
  return {services, store, landlord: store.contacts[0]!};
}

test('loads saved contacts after a restart', async () => {
  const {services} = await createStoreWithLandlord();

  const restarted = new ContactsStore(services);
  await restarted.state.load();

  expect(restarted.contacts).toMatchObject([LANDLORD]);
});

test('orders contacts by label, ignoring case', async () => {
  const {store} = await createStoreWithLandlord();

  await store.saveContact({label: 'anna', address: TEST_ADDRESS});

  expect(store.contacts.map(({label}) => label)).toEqual(['anna', 'Landlord']);
});

test.each([
  ['address', {label: 'Rent', address: COUNTERPARTY_ADDRESS}],
  ['label', {label: 'LANDLORD', address: TEST_ADDRESS}],
])('returns the contact that has the same %s', async (field, fields) => {
  const {store, landlord} = await createStoreWithLandlord();

  expect(await store.saveContact(fields)).toEqual({
    field,
    existingContact: landlord,
  });
});

test('saves one contact when two identical saves overlap', async () => {
  const {store} = await createStoreWithLandlord();
  const fields = {label: 'Anna', address: TEST_ADDRESS};

  await Promise.all([store.saveContact(fields), store.saveContact(fields)]);

  expect(store.contacts).toHaveLength(2);
});

test('replaces the fields of an edited contact', async () => {
  const {store, landlord} = await createStoreWithLandlord();

  await store.saveContact({...LANDLORD, label: 'Rent'}, landlord);

  expect(store.contacts).toEqual([{...landlord, label: 'Rent'}]);
});

test('deletes a contact', async () => {
  const {store, landlord} = await createStoreWithLandlord();

  await store.deleteContact(landlord.id);

  expect(store.contacts).toEqual([]);
});
