import {MAINNET_ID, NILE_ID, type NetworkId} from '@app/core/network';

export interface NetworkConfig {
  networkId: NetworkId;
  /** Serves `/wallet` and `/walletsolidity`. HTTPS, with no trailing slash. */
  nodeUrl: string;
  /** Serves the `/v1` index of token balances and history. */
  indexUrl: string;
  /** Sent as the `TRON-PRO-API-KEY` header. */
  apiKey?: string;
}

export const MAINNET_CONFIG: NetworkConfig = {
  networkId: MAINNET_ID,
  nodeUrl: 'https://api.trongrid.io',
  indexUrl: 'https://api.trongrid.io',
};

export const NILE_CONFIG: NetworkConfig = {
  networkId: NILE_ID,
  nodeUrl: 'https://nile.trongrid.io',
  indexUrl: 'https://nile.trongrid.io',
};
