import {MAINNET_ID} from '@app/core/chain/network';

import type {ChainClient} from './chain-client';

/** Resolves `request` only if the node keeps up, so that a reply with no block time can replace a cached one. */
export async function readWithLagCheck<Value>(
  chainClient: ChainClient,
  request: Promise<Value>,
): Promise<Value> {
  // On mainnet, a price refresh measures the lag meanwhile, which saves a request.
  if (chainClient.networkId === MAINNET_ID) {
    await request;
  }
  const [value] = await Promise.all([request, chainClient.verifyNodeLag()]);
  return value;
}
