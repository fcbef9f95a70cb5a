import {BURN_ADDRESS} from '@app/core/address';
import {ChainError, type ChainErrorCode} from '@app/core/chain/chain-error';
import {getNetworkId} from '@app/core/chain/network';
import type {Result} from '@app/core/result';

import type {ChainClient} from './chain-client';
import {
  MAINNET_CONFIG,
  NILE_CONFIG,
  type NetworkConfig,
} from './network-config';
import {MAX_NODE_LAG_MS} from './node-lag-monitor';

export type ServerSettings = Omit<NetworkConfig, 'networkId'>;

/** `null` for each server that passed. */
export interface ConnectionErrors {
  node: ChainErrorCode | null;
  solidityNode: ChainErrorCode | null;
  /** `otherNetwork`: the index is known to serve another chain than the node. */
  index: ChainErrorCode | 'otherNetwork' | null;
}

async function settleRequest<Value>(
  request: Promise<Value>,
): Promise<Result<Value, ChainErrorCode>> {
  try {
    return {ok: true, value: await request};
  } catch (error) {
    if (error instanceof ChainError) {
      return {ok: false, error: error.code};
    }
    throw error;
  }
}

function getErrorCode(result: Result<unknown, ChainErrorCode>) {
  return result.ok ? null : result.error;
}

/**
 * Checks the full node, the solidity node and the index separately, and
 * identifies the chain by its genesis block. It sends no address of the user.
 */
export async function checkConnection(
  settings: ServerSettings,
  createChainClient: (config: NetworkConfig) => ChainClient,
  signal?: AbortSignal,
): Promise<Result<NetworkConfig, ConnectionErrors>> {
  const client = createChainClient({...settings, networkId: 'unidentified'});
  const [genesis, head, solid, page] = await Promise.all([
    settleRequest(client.getGenesisBlockId({signal})),
    settleRequest(client.getLatestBlock('full', {signal})),
    settleRequest(client.getLatestBlock('solidity', {signal})),
    settleRequest(
      client.getTransactionPage(BURN_ADDRESS, {limit: 1}, {signal}),
    ),
  ]);

  const networkId = genesis.ok ? getNetworkId(genesis.value) : null;
  const isSolidityNodeBehind =
    head.ok &&
    solid.ok &&
    head.value.timestampMs - solid.value.timestampMs > MAX_NODE_LAG_MS;
  const isIndexOnOtherNetwork =
    networkId !== null &&
    [MAINNET_CONFIG, NILE_CONFIG].some(
      config =>
        config.indexUrl === settings.indexUrl && config.networkId !== networkId,
    );
  const errors: ConnectionErrors = {
    node: getErrorCode(genesis) ?? getErrorCode(head),
    solidityNode: isSolidityNodeBehind ? 'nodeBehind' : getErrorCode(solid),
    index: isIndexOnOtherNetwork ? 'otherNetwork' : getErrorCode(page),
  };

  return networkId !== null &&
    Object.values(errors).every(code => code === null)
    ? {ok: true, value: {...settings, networkId}}
    : {ok: false, error: errors};
}
