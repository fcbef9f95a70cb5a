import * as v from 'valibot';

/** Values of `getchainparameters`. Each comment gives the node's key. */
export const chainParametersSchema = v.object({
  /** getTransactionFee */
  bandwidthPriceSun: v.bigint(),
  /** getEnergyFee */
  energyPriceSun: v.bigint(),
  /** getCreateAccountFee */
  activationBandwidthFeeSun: v.bigint(),
  /** getCreateNewAccountFeeInSystemContract */
  activationFeeSun: v.bigint(),
  /** getCreateNewAccountBandwidthRate */
  activationBandwidthRate: v.bigint(),
  /** getMemoFee */
  memoFeeSun: v.bigint(),
  /** getMaxFeeLimit */
  maxFeeLimitSun: v.bigint(),
  /** getForbidTransferToContract */
  isTransferToContractForbidden: v.boolean(),
  /** getUnfreezeDelayDays */
  unstakeDelayDays: v.number(),
  /** getMaxDelegateLockPeriod */
  maxLockPeriodBlocks: v.number(),
  /** getWitnessPayPerBlock */
  blockRewardSun: v.bigint(),
  /** getWitness127PayPerBlock */
  voteRewardSun: v.bigint(),
});
export type ChainParameters = v.InferOutput<typeof chainParametersSchema>;
