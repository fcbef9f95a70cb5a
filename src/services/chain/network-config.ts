import {MAINNET_ID, NILE_ID, type NetworkId} from '@app/core/chain/network';
import {RELEASE_CONFIG} from '@app/services/release-config';

export interface NetworkConfig {
  networkId: NetworkId;
  /** Serves `/wallet` and `/walletsolidity`. HTTPS, with no trailing slash. */
  nodeUrl: string;
  /** Serves the `/v1` index of token balances and history. */
  indexUrl: string;
  /** The user's own key, sent to both URLs as the `TRON-PRO-API-KEY` header. */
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

const TRONGRID_URL_PATTERN = /^https:\/\/([a-z0-9-]+\.)+trongrid\.io\//;

/** Returns the user's key if there is one. The release's key goes to TronGrid hosts only. */
export function getApiKey(
  config: NetworkConfig,
  url: string,
  releaseApiKey = RELEASE_CONFIG.tronGridApiKey,
): string | undefined {
  if (config.apiKey) {
    return config.apiKey;
  }
  return releaseApiKey && TRONGRID_URL_PATTERN.test(url)
    ? releaseApiKey
    : undefined;
}
