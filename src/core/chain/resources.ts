import * as v from 'valibot';

const resourcePoolSchema = v.object({limit: v.bigint(), used: v.bigint()});
export type ResourcePool = v.InferOutput<typeof resourcePoolSchema>;

/** The network's daily supply of a resource and the whole TRX staked for it. */
const networkSupplySchema = v.object({
  limit: v.bigint(),
  weightTrx: v.bigint(),
});

/** Every value is 0 for an address that was never activated. */
export const accountResourcesSchema = v.object({
  freeBandwidth: resourcePoolSchema,
  stakedBandwidth: resourcePoolSchema,
  energy: resourcePoolSchema,
  networkSupply: v.object({
    bandwidth: networkSupplySchema,
    energy: networkSupplySchema,
  }),
});
export type AccountResources = v.InferOutput<typeof accountResourcesSchema>;

export const POOL_NAMES = [
  'energy',
  'freeBandwidth',
  'stakedBandwidth',
] as const;
export type PoolName = (typeof POOL_NAMES)[number];

/** `used` can exceed `limit` after an unstake or an undelegation. */
export function getAvailableUnits(pool: ResourcePool): bigint {
  return pool.limit > pool.used ? pool.limit - pool.used : 0n;
}
