import type {AppServices} from '@app/services/app-services';
import type {ChainClient} from '@app/services/chain/chain-client';
import {MAINNET_CONFIG} from '@app/services/chain/network-config';

export class NetworkStore {
  /** The client of the selected network. */
  readonly chainClient: ChainClient;

  constructor(services: AppServices) {
    this.chainClient = services.createChainClient(MAINNET_CONFIG);
  }
}
