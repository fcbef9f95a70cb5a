import type * as v from 'valibot';

import type {BlockHeader} from '@app/core/chain/block';
import type {ContractCall} from '@app/core/chain/contract-call';

import {AccountRollbackDetector} from './account-rollback-detector';
import {broadcastReplySchema, broadcastWithRetry} from './broadcast';
import type {ChainClient, NodeType, RequestOptions} from './chain-client';
import {
  type HttpReply,
  type HttpRequest,
  HttpTransport,
  type HttpTransportOptions,
} from './http-transport';
import {createIndexReader} from './index-reader';
import {type NetworkConfig, getApiKey} from './network-config';
import {NodeLagMonitor} from './node-lag-monitor';
import {
  createAccountReplySchema,
  resourcesReplySchema,
} from './replies/account-reply';
import {
  blockReplySchema,
  chainParametersReplySchema,
  genesisReplySchema,
} from './replies/chain-replies';
import {contractCallReplySchema} from './replies/contract-call-reply';
import {createReceiptReplySchema} from './replies/receipt-reply';
import {
  commissionReplySchema,
  createCounterpartiesReplySchema,
  createDelegationsReplySchema,
  delegatableReplySchema,
  representativesReplySchema,
  rewardReplySchema,
} from './replies/staking-replies';

const NODE_PATHS: Record<NodeType, string> = {
  full: 'wallet',
  solidity: 'walletsolidity',
};

const RESOURCE_CODES = {bandwidth: 0, energy: 1};

export interface HttpChainClientOptions extends HttpTransportOptions {
  config: NetworkConfig;
}

/** Throws unless both URLs of `config` use HTTPS. */
export function createHttpChainClient({
  config,
  ...transportOptions
}: HttpChainClientOptions): ChainClient {
  for (const url of [config.nodeUrl, config.indexUrl]) {
    if (!url.startsWith('https://')) {
      throw new Error(`config URL ${url} does not start with https://`);
    }
  }
  const transport = new HttpTransport(transportOptions);
  const {clock} = transportOptions;
  const lagMonitors: Record<NodeType, NodeLagMonitor> = {
    full: new NodeLagMonitor(clock),
    solidity: new NodeLagMonitor(clock),
  };
  const rollbackDetector = new AccountRollbackDetector(clock);

  /** An endpoint with no `parameters` reads `visible` only from the URL. */
  function createRequest<Value>(
    path: string,
    parameters: object | null,
    schema: v.GenericSchema<unknown, Value>,
  ): HttpRequest<Value> {
    const url = `${config.nodeUrl}/${path}`;
    const apiKey = getApiKey(config, url);
    return parameters
      ? {url, apiKey, schema, body: {...parameters, visible: true}}
      : {url: `${url}?visible=true`, apiKey, schema};
  }

  async function readNode<Value>(
    path: string,
    parameters: object | null,
    schema: v.GenericSchema<unknown, Value>,
    options?: RequestOptions,
  ): Promise<Value> {
    const request = createRequest(path, parameters, schema);
    return (await transport.sendWithRetry(request, options)).value;
  }

  async function getLatestBlock(
    node: NodeType,
    options?: RequestOptions,
  ): Promise<BlockHeader> {
    const {value: block, serverTimeMs} = await transport.sendWithRetry(
      createRequest(
        `${NODE_PATHS[node]}/getblock`,
        {detail: false},
        blockReplySchema,
      ),
      options,
    );
    lagMonitors[node].recordHeadBlock(block, serverTimeMs);
    // An old solid block is still irreversible, so it stays usable.
    if (node === 'full') {
      lagMonitors.full.assertNotBehind();
    }
    return block;
  }

  /** Requests the full node's state. While the node is behind, it succeeds only if the head has caught up. */
  async function requestState<Value>(
    endpoint: string,
    parameters: object | null,
    schema: v.GenericSchema<unknown, Value>,
    options?: RequestOptions,
  ): Promise<HttpReply<Value>> {
    if (lagMonitors.full.isBehind) {
      await getLatestBlock('full', options);
    }
    const request = createRequest(`wallet/${endpoint}`, parameters, schema);
    return transport.sendWithRetry(request, options);
  }

  async function readState<Value>(
    ...request: Parameters<typeof requestState<Value>>
  ): Promise<Value> {
    return (await requestState(...request)).value;
  }

  async function callContract(call: ContractCall, options?: RequestOptions) {
    const {result, headLagMs} = await readState(
      'triggerconstantcontract',
      {
        owner_address: call.ownerAddress,
        contract_address: call.contractAddress,
        data: call.dataHex,
      },
      contractCallReplySchema,
      options,
    );
    if (headLagMs !== null) {
      lagMonitors.full.recordLag(headLagMs);
      lagMonitors.full.assertNotBehind();
    }
    return result;
  }

  return {
    networkId: config.networkId,
    ...createIndexReader(config, transport, clock),
    getLatestBlock,

    verifyNodeLag: () =>
      lagMonitors.full.verifyLag(() => getLatestBlock('full')),

    assertSolidBlockRecent: () => lagMonitors.solidity.assertNotBehind(),

    getGenesisBlockId: options =>
      readNode(
        'wallet/getblock',
        {id_or_num: '0', detail: false},
        genesisReplySchema,
        options,
      ),

    async getAccount(address, options) {
      const reply = await requestState(
        'getaccount',
        {address},
        createAccountReplySchema(address),
        options,
      );
      rollbackDetector.checkReply(address, reply);
      return reply.value?.account ?? null;
    },

    getAccountResources: (address, options) =>
      readState('getaccountresource', {address}, resourcesReplySchema, options),

    getChainParameters: options =>
      readState(
        'getchainparameters',
        null,
        chainParametersReplySchema,
        options,
      ),

    callContract: (call, options) =>
      lagMonitors.full.trackRequest(callContract(call, options)),

    getReceipt: (txId, node, options) =>
      readNode(
        `${NODE_PATHS[node]}/gettransactioninfobyid`,
        {value: txId},
        createReceiptReplySchema(txId),
        options,
      ),

    broadcastTransaction(signedHex) {
      const request = createRequest(
        'wallet/broadcasthex',
        {transaction: signedHex},
        broadcastReplySchema,
      );
      return broadcastWithRetry(
        async () =>
          (await transport.sendOnce(request, {priority: 'high'})).value,
      );
    },

    getRepresentatives: options =>
      readState('listwitnesses', null, representativesReplySchema, options),

    getCommissionPercent: (address, options) =>
      readState('getBrokerage', {address}, commissionReplySchema, options),

    getRewardSun: (address, options) =>
      readState('getReward', {address}, rewardReplySchema, options),

    getDelegatableSun: (address, resource, options) =>
      readState(
        'getcandelegatedmaxsize',
        {owner_address: address, type: RESOURCE_CODES[resource]},
        delegatableReplySchema,
        options,
      ),

    getDelegationCounterparties: (address, options) =>
      readState(
        'getdelegatedresourceaccountindexv2',
        {value: address},
        createCounterpartiesReplySchema(address),
        options,
      ),

    getDelegations: (ownerAddress, recipientAddress, options) =>
      readState(
        'getdelegatedresourcev2',
        {fromAddress: ownerAddress, toAddress: recipientAddress},
        createDelegationsReplySchema(ownerAddress, recipientAddress),
        options,
      ),
  };
}
