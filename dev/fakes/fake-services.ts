import type {AppServices} from '@app/services/app-services';
import {createHttpChainClient} from '@app/services/chain/http-chain-client';
import {FakeNode} from '@dev/node/fake-node';

import {FakeDevice} from './fake-device';
import {createFakeDeviceServices} from './fake-device-services';
import {createFakeNativeUi} from './fake-native-ui';
import {FakePriceSource} from './fake-price-source';

export interface FakeEnvironment {
  device: FakeDevice;
  node: FakeNode;
  priceSource: FakePriceSource;
  services: AppServices;
}

/** An empty phone, and the production HTTP client connected to an in-memory node. */
export function createFakeEnvironment(): FakeEnvironment {
  const device = new FakeDevice();
  const {clock} = device;
  const node = new FakeNode(clock);
  const priceSource = new FakePriceSource(clock);

  const fetchFromNode: FakeNode['fetch'] = (url, init) =>
    device.connectivity.getValue()
      ? node.fetch(url, init)
      : Promise.reject(new TypeError('Network request failed'));

  const services: AppServices = {
    ...createFakeDeviceServices(device),
    nativeUi: createFakeNativeUi(device),
    createChainClient: config =>
      createHttpChainClient({config, clock, fetch: fetchFromNode}),
    createPriceSource: () => priceSource,
  };
  return {device, node, priceSource, services};
}
