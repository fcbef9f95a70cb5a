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
