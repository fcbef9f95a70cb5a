import * as v from 'valibot';

export const executionFailureSchema = v.picklist([
  'outOfEnergy',
  'reverted',
  'other',
]);
export type ExecutionFailure = v.InferOutput<typeof executionFailureSchema>;

/** What a transaction did and cost in its block. */
export const receiptSchema = v.object({
  blockTimeMs: v.number(),
  /** `null` on success. A failed transaction still pays `feeSun`. */
  failure: v.nullable(executionFailureSchema),
  /** All TRX burned. */
  feeSun: v.bigint(),
  /** Bandwidth taken from the staked or the free pool; 0 when TRX was burned instead. */
  bandwidthUsed: v.bigint(),
  bandwidthFeeSun: v.bigint(),
  energyUsed: v.bigint(),
  /** The reward claimed, or the matured unstakes withdrawn. */
  withdrawnSun: v.bigint(),
});
export type Receipt = v.InferOutput<typeof receiptSchema>;
