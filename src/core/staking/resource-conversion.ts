import {divideRoundingUp} from '@app/core/bigint-math';
import type {Resource} from '@app/core/chain/account';
import type {AccountResources} from '@app/core/chain/resources';
import {SUN_PER_TRX} from '@app/core/tokens/token';

export type NetworkSupply = AccountResources['networkSupply'];

/** The daily units that `amountSun` of stake gives at the network's current total stake. */
export function convertStakeToUnits(
  amountSun: bigint,
  resource: Resource,
  networkSupply: NetworkSupply,
): bigint {
  const {limit, weightTrx} = networkSupply[resource];
  return weightTrx === 0n
    ? 0n
    : (amountSun * limit) / (weightTrx * SUN_PER_TRX);
}

/** The smallest stake, in whole TRX, that gives `units` a day. */
export function convertUnitsToStakeSun(
  units: bigint,
  resource: Resource,
  networkSupply: NetworkSupply,
): bigint {
  const {limit, weightTrx} = networkSupply[resource];
  return limit === 0n
    ? 0n
    : divideRoundingUp(units * weightTrx, limit) * SUN_PER_TRX;
}
