import * as v from 'valibot';

/**
 * Identifies a blockchain, whichever node serves it: `mainnet`, `nile`, or the
 * genesis block id of any other chain. Caches, token lists and tracked
 * transactions are keyed by it.
 */
export const networkIdSchema = v.string();
export type NetworkId = v.InferOutput<typeof networkIdSchema>;

export const MAINNET_ID = 'mainnet';
export const NILE_ID = 'nile';

const NETWORK_IDS_BY_GENESIS = new Map([
  [
    '00000000000000001ebf88508a03865c71d452e25f4d51194196a1d22b6653dc',
    MAINNET_ID,
  ],
  ['0000000000000000d698d4192c56cb6be724a558448e2684802de4d6cd8690dc', NILE_ID],
]);

const EXPLORER_URLS = new Map([
  [MAINNET_ID, 'https://tronscan.org'],
  [NILE_ID, 'https://nile.tronscan.org'],
]);

export function getNetworkId(genesisBlockId: string): NetworkId {
  return NETWORK_IDS_BY_GENESIS.get(genesisBlockId) ?? genesisBlockId;
}

/** Returns `null` for a chain with no known explorer. */
export function getExplorerTransactionUrl(
  networkId: NetworkId,
  txId: string,
): string | null {
  const explorerUrl = EXPLORER_URLS.get(networkId);
  return explorerUrl ? `${explorerUrl}/#/transaction/${txId}` : null;
}
