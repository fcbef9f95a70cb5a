import type {ChainClient} from '@app/services/chain/chain-client';
import type {PriceSource} from '@app/services/prices/price-source';

import {useServices} from './use-services';
import {useStores} from './use-stores';

/** A source caches oracle rounds, so every screen shares the one of the current client. */
const priceSources = new WeakMap<ChainClient, PriceSource>();

/** The source has prices only while mainnet is selected. */
export function usePriceSource(): PriceSource {
  const services = useServices();
  const {chainClient} = useStores().network;
  const priceSource =
    priceSources.get(chainClient) ?? services.createPriceSource(chainClient);
  priceSources.set(chainClient, priceSource);
  return priceSource;
}
