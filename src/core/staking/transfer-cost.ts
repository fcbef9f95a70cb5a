import {BURN_ADDRESS} from '@app/core/address';
import {OWNER_PERMISSION_ID} from '@app/core/permissions';
import {SUN_PER_TRX} from '@app/core/token';
import {computeBandwidthUnits} from '@app/core/transaction/fee';

import type {ResourceCost} from './resource-recovery';

// Only the encoded length of these values matters, and every address has the same.
const SAMPLE_PARTIES = {
  ownerAddress: BURN_ADDRESS,
  recipientAddress: BURN_ADDRESS,
};
const SAMPLE_AMOUNT_SUN = 100n * SUN_PER_TRX;

/** A constant, so that Home's meters do not load the protobuf runtime at launch. */
const TOKEN_TRANSFER_BANDWIDTH_UNITS = 345n;

/** A TRX transfer of a typical amount to an activated address. */
export function computeTrxTransferCost(): ResourceCost {
  const bandwidthUnits = computeBandwidthUnits(
    {type: 'transfer', ...SAMPLE_PARTIES, amountSun: SAMPLE_AMOUNT_SUN},
    {feeLimitSun: 0n, permissionId: OWNER_PERMISSION_ID},
  );
  return {bandwidthUnits, energyUnits: 0n};
}

/** A token transfer whose dry run used `energyUnits`. */
export function computeTokenTransferCost(energyUnits: bigint): ResourceCost {
  return {bandwidthUnits: TOKEN_TRANSFER_BANDWIDTH_UNITS, energyUnits};
}
