import {FakeDevice} from './fakes/fake-device';
import {createFakeDeviceServices} from './fakes/fake-device-services';
import {seedWallet} from './seed-wallet';
import {TEST_ADDRESS} from './test-credentials';

test('derives one address for each name', async () => {
  const services = createFakeDeviceServices(new FakeDevice());

  const wallet = await seedWallet(services, {addressNames: ['Daily', 'Rent']});

  expect(wallet.addresses).toMatchObject([
    {name: 'Daily', base58: TEST_ADDRESS},
    {name: 'Rent', base58: 'TSeJkUh4Qv67VNFwY8LaAxERygNdy6NQZK'},
  ]);
});
