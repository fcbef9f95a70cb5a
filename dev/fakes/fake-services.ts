import type {AppServices} from '@app/services/app-services';
import {createHttpChainClient} from '@app/services/chain/http-chain-client';
import {NILE_CONFIG} from '@app/services/chain/network-config';
import {FakeNode} from '@dev/node/fake-node';

import {FakeDevice} from './fake-device';
import {createFakeDeviceServices} from './fake-device-services';
import {createFakeNativeUi} from './fake-native-ui';
import {FakePriceSource} from './fake-price-source';

const NILE_GENESIS_BLOCK_ID =
  '0000000000000000d698d4192c56cb6be724a558448e2684802de4d6cd8690dc';

export interface FakeEnvironment {
  device: FakeDevice;
  /** Answers for every host except Nile's. */
  node: FakeNode;
  nileNode: FakeNode;
  priceSource: FakePriceSource;
  services: AppServices;
}

/** An empty phone, and the production HTTP client connected to an in-memory node. */
export function createFakeEnvironment(): FakeEnvironment {
  const device = new FakeDevice();
  const {clock} = device;
  const node = new FakeNode(clock);
  const nileNode = new FakeNode(clock);
  nileNode.blocks.genesisBlockId = NILE_GENESIS_BLOCK_ID;
  const priceSource = new FakePriceSource(clock);

  const selectNode = (url: string) =>
    url.startsWith(NILE_CONFIG.nodeUrl) ? nileNode : node;
  const fetchFromNode: FakeNode['fetch'] = (url, init) =>
    device.connectivity.getValue()
      ? selectNode(String(url)).fetch(url, init)
      : Promise.reject(new TypeError('Network request failed'));

  const services: AppServices = {
    ...createFakeDeviceServices(device),
    nativeUi: createFakeNativeUi(device),
    createChainClient: config =>
      createHttpChainClient({config, clock, fetch: fetchFromNode}),
    createPriceSource: () => priceSource,
  };
  return {device, node, nileNode, priceSource, services};
}
