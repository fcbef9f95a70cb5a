// The sizes are constants, so that Home's meters do not load the protobuf
// runtime at launch. A test compares them with the encoder's.
import type {ResourceCost} from './resource-recovery';

/** A transfer of 100 TRX to an activated address. */
export const TRX_TRANSFER_COST: ResourceCost = {
  bandwidthUnits: 268n,
  energyUnits: 0n,
};

const TOKEN_TRANSFER_BANDWIDTH_UNITS = 345n;

/** A token transfer whose dry run used `energyUnits`. */
export function computeTokenTransferCost(energyUnits: bigint): ResourceCost {
  return {bandwidthUnits: TOKEN_TRANSFER_BANDWIDTH_UNITS, energyUnits};
}
