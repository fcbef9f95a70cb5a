import {minBigInt} from '@app/core/bigint-math';
import type {Resource} from '@app/core/chain/account';
import {SUN_PER_TRX} from '@app/core/tokens/token';

import type {AccountState, ResourcePool} from './account-state';
import type {ChainState} from './chain-state';
import {DAY_MS} from './time-units';

function clampToZero(value: bigint): bigint {
  return value < 0n ? 0n : value;
}

function getTotalLimit(state: ChainState, resource: Resource): bigint {
  return resource === 'energy'
    ? state.parameters.getTotalEnergyCurrentLimit
    : state.parameters.getTotalNetLimit;
}

/** The stake that gives the account resources: its own and what it received. */
export function getEffectiveStakeSun(
  state: ChainState,
  account: AccountState,
  resource: Resource,
): bigint {
  return (
    account.stakedSun[resource] +
    state.getDelegatedInSun(account.address, resource)
  );
}

export function getLimit(
  state: ChainState,
  account: AccountState,
  pool: ResourcePool,
): bigint {
  if (pool === 'freeBandwidth') {
    return state.parameters.getFreeNetLimit;
  }
  return (
    (getEffectiveStakeSun(state, account, pool) * getTotalLimit(state, pool)) /
    (state.totalWeights[pool] * SUN_PER_TRX)
  );
}

export function getUsage(
  state: ChainState,
  account: AccountState,
  pool: ResourcePool,
): bigint {
  const {amount, timeMs} = account.usage[pool];
  const elapsedMs = Math.max(0, state.blocks.getHeadTimeMs() - timeMs);
  return clampToZero((amount * BigInt(DAY_MS - elapsedMs)) / BigInt(DAY_MS));
}

export function getAvailableAmount(
  state: ChainState,
  account: AccountState,
  pool: ResourcePool,
): bigint {
  return clampToZero(
    getLimit(state, account, pool) - getUsage(state, account, pool),
  );
}

export function addUsage(
  state: ChainState,
  account: AccountState,
  pool: ResourcePool,
  amount: bigint,
): void {
  account.usage[pool] = {
    amount: getUsage(state, account, pool) + amount,
    timeMs: state.blocks.getHeadTimeMs(),
  };
}

/** Usage counts against received delegations before the account's own stake. */
export function getDelegatableSun(
  state: ChainState,
  account: AccountState,
  resource: Resource,
  reservedUsage: bigint,
): bigint {
  const usage = getUsage(state, account, resource) + reservedUsage;
  const usageSun =
    (usage * SUN_PER_TRX * state.totalWeights[resource]) /
    getTotalLimit(state, resource);
  const unusedSun = getEffectiveStakeSun(state, account, resource) - usageSun;
  return clampToZero(minBigInt(account.stakedSun[resource], unusedSun));
}

export function getVotePowerSun(
  state: ChainState,
  account: AccountState,
): bigint {
  return (['bandwidth', 'energy'] as const).reduce(
    (total, resource) =>
      total +
      account.stakedSun[resource] +
      state.getDelegatedOutSun(account.address, resource),
    0n,
  );
}
