import {divideRoundingUp, maxBigInt} from '@app/core/bigint-math';
import type {Resource} from '@app/core/chain/account';
import type {ChainParameters} from '@app/core/chain/chain-parameters';
import type {AccountResources} from '@app/core/chain/resources';

import {convertUnitsToStakeSun} from './resource-conversion';
import {type ResourceCost, countFreeTransactions} from './resource-recovery';

export const MAX_DAILY_TRANSFER_COUNT = 9999n;
const DAYS_PER_MONTH = 30n;
/** A stake gives fewer units as the network's total stake grows. */
const MARGIN_PERCENT = 1n;

interface PlanInput {
  dailyTransferCount: bigint;
  transferCost: ResourceCost;
  resources: AccountResources;
  parameters: Pick<ChainParameters, 'bandwidthPriceSun' | 'energyPriceSun'>;
}

export interface StakePlan {
  /** To stake in addition to the account's current resources. */
  stakeSun: Record<Resource, bigint>;
  /** What the transfers burn in 30 days without that stake. */
  monthlySavingSun: bigint;
}

/** The transfers a day that the account's limits cover, whatever it has used today. */
export function countDailyFreeTransfers(
  transferCost: ResourceCost,
  resources: AccountResources,
): bigint {
  return countFreeTransactions(transferCost, {
    ...resources,
    energy: {...resources.energy, used: 0n},
    freeBandwidth: {...resources.freeBandwidth, used: 0n},
    stakedBandwidth: {...resources.stakedBandwidth, used: 0n},
  });
}

/** The stake that makes `dailyTransferCount` transfers a day free. */
export function planStake({
  dailyTransferCount,
  transferCost: {bandwidthUnits, energyUnits},
  resources,
  parameters,
}: PlanInput): StakePlan {
  const {energy, freeBandwidth, stakedBandwidth, networkSupply} = resources;
  const missingEnergy = maxBigInt(
    0n,
    dailyTransferCount * energyUnits - energy.limit,
  );

  // One bandwidth pool pays for a whole transfer, or all of its bytes are burned.
  const uncoveredTransferCount = maxBigInt(
    0n,
    dailyTransferCount -
      freeBandwidth.limit / bandwidthUnits -
      stakedBandwidth.limit / bandwidthUnits,
  );
  const burnedBandwidth = uncoveredTransferCount * bandwidthUnits;
  const missingBandwidth = maxBigInt(
    0n,
    burnedBandwidth - (stakedBandwidth.limit % bandwidthUnits),
  );

  const computeStakeSun = (units: bigint, resource: Resource) =>
    convertUnitsToStakeSun(
      divideRoundingUp(units * (100n + MARGIN_PERCENT), 100n),
      resource,
      networkSupply,
    );
  const dailyBurnSun =
    missingEnergy * parameters.energyPriceSun +
    burnedBandwidth * parameters.bandwidthPriceSun;

  return {
    stakeSun: {
      energy: computeStakeSun(missingEnergy, 'energy'),
      bandwidth: computeStakeSun(missingBandwidth, 'bandwidth'),
    },
    monthlySavingSun: dailyBurnSun * DAYS_PER_MONTH,
  };
}
