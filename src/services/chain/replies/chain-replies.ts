import * as v from 'valibot';

import type {BlockHeader} from '@app/core/chain/block';
import type {ChainParameters} from '@app/core/chain/chain-parameters';

import {
  amountOrZeroSchema,
  amountSchema,
  hashSchema,
  integerSchema,
} from './fields';

/** `getblock` */
export const blockReplySchema = v.pipe(
  v.object({
    blockID: hashSchema,
    block_header: v.object({
      raw_data: v.object({number: integerSchema, timestamp: integerSchema}),
    }),
  }),
  v.transform((block): BlockHeader => ({
    id: block.blockID,
    number: block.block_header.raw_data.number,
    timestampMs: block.block_header.raw_data.timestamp,
  })),
);

/** `getblock` for block 0. An id starts with the block's number as 8 bytes. */
export const genesisReplySchema = v.pipe(
  v.object({blockID: v.pipe(hashSchema, v.startsWith('0'.repeat(16)))}),
  v.transform(block => block.blockID),
);

/** `getchainparameters`. A key with no value is 0, but a missing fee or limit is an invalid reply. */
export const chainParametersReplySchema = v.pipe(
  v.object({
    chainParameter: v.array(
      v.object({key: v.string(), value: v.optional(v.string(), '0')}),
    ),
  }),
  v.transform((reply): unknown =>
    Object.fromEntries(
      reply.chainParameter.map(({key, value}) => [key, value]),
    ),
  ),
  v.object({
    getTransactionFee: amountSchema,
    getEnergyFee: amountSchema,
    getCreateAccountFee: amountSchema,
    getCreateNewAccountFeeInSystemContract: amountSchema,
    getCreateNewAccountBandwidthRate: amountSchema,
    getMemoFee: amountSchema,
    getMaxFeeLimit: amountSchema,
    getForbidTransferToContract: amountSchema,
    getUnfreezeDelayDays: integerSchema,
    getMaxDelegateLockPeriod: integerSchema,
    // These only feed the APR estimate, so their absence does not block a send.
    getWitnessPayPerBlock: amountOrZeroSchema,
    getWitness127PayPerBlock: amountOrZeroSchema,
  }),
  v.transform((values): ChainParameters => ({
    bandwidthPriceSun: values.getTransactionFee,
    energyPriceSun: values.getEnergyFee,
    activationBandwidthFeeSun: values.getCreateAccountFee,
    activationFeeSun: values.getCreateNewAccountFeeInSystemContract,
    activationBandwidthRate: values.getCreateNewAccountBandwidthRate,
    memoFeeSun: values.getMemoFee,
    maxFeeLimitSun: values.getMaxFeeLimit,
    isTransferToContractForbidden: values.getForbidTransferToContract !== 0n,
    unstakeDelayDays: values.getUnfreezeDelayDays,
    maxLockPeriodBlocks: values.getMaxDelegateLockPeriod,
    blockRewardSun: values.getWitnessPayPerBlock,
    voteRewardSun: values.getWitness127PayPerBlock,
  })),
);
