import {bytesToHex} from '@noble/hashes/utils.js';
import {makeObservable, observableRef, runInAction} from 'mobx';
import * as v from 'valibot';

import {
  MAINNET_ID,
  type NetworkId,
  networkIdSchema,
} from '@app/core/chain/network';
import type {AppServices} from '@app/services/app-services';
import type {ChainClient} from '@app/services/chain/chain-client';
import {
  type ServerSettings,
  checkConnection,
} from '@app/services/chain/connection-check';
import {
  MAINNET_CONFIG,
  NILE_CONFIG,
  type NetworkConfig,
} from '@app/services/chain/network-config';

import {StoredState} from './stored-state';

const httpsUrlSchema = v.pipe(v.string(), v.startsWith('https://'));

const networkSettingsSchema = v.object({
  selection: v.picklist(['mainnet', 'nile', 'custom']),
  customNode: v.nullable(
    v.object({
      networkId: networkIdSchema,
      nodeUrl: httpsUrlSchema,
      indexUrl: httpsUrlSchema,
      /** The keystore key of the API key. */
      apiKeyRef: v.nullable(v.string()),
    }),
  ),
});
type NetworkSettings = v.InferOutput<typeof networkSettingsSchema>;
export type NetworkSelection = NetworkSettings['selection'];

type NetworkServices = Pick<
  AppServices,
  'createChainClient' | 'crypto' | 'keystore' | 'storage'
>;

interface CustomNode {
  config: NetworkConfig;
  client: ChainClient;
}

export class NetworkStore {
  selection: NetworkSelection = 'mainnet';
  /** The user's own node. It stays saved while another network is selected. */
  customNode: CustomNode | null = null;
  private readonly state: StoredState<NetworkSettings>;
  private readonly builtInClients: Record<'mainnet' | 'nile', ChainClient>;

  constructor(private readonly services: NetworkServices) {
    this.state = new StoredState<NetworkSettings>(services.storage, {
      key: 'user/network',
      schema: networkSettingsSchema,
      defaultValue: {selection: 'mainnet', customNode: null},
    });
    this.builtInClients = {
      mainnet: services.createChainClient(MAINNET_CONFIG),
      nile: services.createChainClient(NILE_CONFIG),
    };
    makeObservable(this, {selection: observableRef, customNode: observableRef});
  }

  /** The client of the selected network. */
  get chainClient(): ChainClient {
    return this.selection === 'custom'
      ? (this.customNode?.client ?? this.builtInClients.mainnet)
      : this.builtInClients[this.selection];
  }

  get networkId(): NetworkId {
    return this.chainClient.networkId;
  }

  /** Also true for the user's own node when it serves mainnet. */
  get isMainnet(): boolean {
    return this.networkId === MAINNET_ID;
  }

  async load(): Promise<void> {
    await this.state.load();
    const {customNode} = this.state.value;
    if (!customNode) {
      this.publishSettings(null);
      return;
    }
    const {apiKeyRef, ...config} = customNode;
    const apiKey =
      apiKeyRef && (await this.services.keystore.getItem(apiKeyRef));
    this.publishSettings(
      this.createCustomNode({...config, apiKey: apiKey ?? undefined}),
    );
  }

  async selectNetwork(selection: NetworkSelection): Promise<void> {
    await this.state.update(settings => {
      if (selection === 'custom' && !settings.customNode) {
        throw new Error('selection is custom, but no custom node is saved');
      }
      return {...settings, selection};
    });
    this.publishSettings(this.customNode);
  }

  checkCustomNode(settings: ServerSettings, signal?: AbortSignal) {
    return checkConnection(settings, this.services.createChainClient, signal);
  }

  /** Saves and selects the `config` that `checkCustomNode` returned. */
  async saveCustomNode(config: NetworkConfig): Promise<void> {
    const {apiKey, ...node} = config;
    const previousApiKeyRef = this.state.value.customNode?.apiKeyRef;
    const apiKeyRef = apiKey ? await this.storeApiKey(apiKey) : null;
    await this.state.update(() => ({
      selection: 'custom',
      customNode: {...node, apiKeyRef},
    }));
    this.publishSettings(this.createCustomNode(config));
    await this.removeUnusedApiKey(previousApiKeyRef);
  }

  /** Selects mainnet if the removed node was selected. */
  async removeCustomNode(): Promise<void> {
    const previousApiKeyRef = this.state.value.customNode?.apiKeyRef;
    await this.state.update(({selection}) => ({
      selection: selection === 'custom' ? 'mainnet' : selection,
      customNode: null,
    }));
    this.publishSettings(null);
    await this.removeUnusedApiKey(previousApiKeyRef);
  }

  /** The change is saved by now and nothing refers to the item, so a failure is not reported. */
  private async removeUnusedApiKey(apiKeyRef?: string | null): Promise<void> {
    if (apiKeyRef) {
      await this.services.keystore.removeItem(apiKeyRef).catch(() => undefined);
    }
  }

  /** Each key gets a new item, so an interrupted save never pairs a key with another node's URL. */
  private async storeApiKey(apiKey: string): Promise<string> {
    const {crypto, keystore} = this.services;
    const apiKeyRef = `api-key/${bytesToHex(crypto.getRandomBytes(8))}`;
    await keystore.setItem(apiKeyRef, apiKey);
    return apiKeyRef;
  }

  private createCustomNode(config: NetworkConfig): CustomNode {
    return {config, client: this.services.createChainClient(config)};
  }

  /** Changes both fields in one action, so no observer sends a request to a node that is not selected. */
  private publishSettings(customNode: CustomNode | null): void {
    runInAction(() => {
      this.selection = this.state.value.selection;
      this.customNode = customNode;
    });
  }
}
