import type {Permission, Resource} from '@app/core/chain/account';
import type {Delegation} from '@app/core/chain/delegation';
import {SUN_PER_TRX} from '@app/core/tokens/token';

import type {AccountState} from './account-state';
import type {ChainState} from './chain-state';
import {formatResource, omitDefaults} from './json-reply';
import {
  getDelegatableSun,
  getLimit,
  getUsage,
  getVotePowerSun,
} from './resources';

/** `getcandelegatedmaxsize` reserves the bandwidth of the delegation itself. */
const DELEGATION_BYTE_COUNT = 283n;

function formatPermission({id, threshold, keys, operationsHex}: Permission) {
  const isOwner = id === 0;
  return omitDefaults({
    type: !isOwner && 'Active',
    id,
    permission_name: isOwner ? 'owner' : 'active',
    threshold,
    operations: operationsHex,
    keys,
  });
}

export function formatAccount(
  state: ChainState,
  account: AccountState,
): object {
  const {address, stakedSun} = account;
  const isContract = state.contracts.has(address);
  return omitDefaults({
    type: isContract && 'Contract',
    address,
    balance: account.balanceSun,
    votes: account.votes.map(vote => ({
      vote_address: vote.address,
      vote_count: vote.count,
    })),
    create_time: account.createTimeMs,
    allowance: account.allowanceSun,
    latest_withdraw_time: account.lastClaimTimeMs,
    account_resource: omitDefaults({
      energy_window_size: 28_800_000,
      delegated_frozenV2_balance_for_energy: state.getDelegatedOutSun(
        address,
        'energy',
      ),
      acquired_delegated_frozenV2_balance_for_energy: state.getDelegatedInSun(
        address,
        'energy',
      ),
    }),
    owner_permission: !isContract && formatPermission(account.ownerPermission),
    active_permission:
      !isContract && account.activePermissions.map(formatPermission),
    frozenV2: [
      omitDefaults({amount: stakedSun.bandwidth}),
      omitDefaults({type: 'ENERGY', amount: stakedSun.energy}),
      {type: 'TRON_POWER'},
    ],
    unfrozenV2: account.unstakes.map(unstake =>
      omitDefaults({
        type: formatResource(unstake.resource),
        unfreeze_amount: unstake.amountSun,
        unfreeze_expire_time: unstake.unlockTimeMs,
      }),
    ),
    delegated_frozenV2_balance_for_bandwidth: state.getDelegatedOutSun(
      address,
      'bandwidth',
    ),
    acquired_delegated_frozenV2_balance_for_bandwidth: state.getDelegatedInSun(
      address,
      'bandwidth',
    ),
  });
}

export function formatResources(state: ChainState, account: AccountState) {
  return omitDefaults({
    freeNetUsed: getUsage(state, account, 'freeBandwidth'),
    freeNetLimit: getLimit(state, account, 'freeBandwidth'),
    NetUsed: getUsage(state, account, 'bandwidth'),
    NetLimit: getLimit(state, account, 'bandwidth'),
    TotalNetLimit: state.parameters.getTotalNetLimit,
    TotalNetWeight: state.totalWeights.bandwidth,
    tronPowerUsed: account.votes.reduce(
      (total, vote) => total + vote.count,
      0n,
    ),
    tronPowerLimit: getVotePowerSun(state, account) / SUN_PER_TRX,
    EnergyUsed: getUsage(state, account, 'energy'),
    EnergyLimit: getLimit(state, account, 'energy'),
    TotalEnergyLimit: state.parameters.getTotalEnergyCurrentLimit,
    TotalEnergyWeight: state.totalWeights.energy,
  });
}

export function formatDelegatableAmount(
  state: ChainState,
  account: AccountState,
  resource: Resource,
): object {
  const reservedUsage = resource === 'bandwidth' ? DELEGATION_BYTE_COUNT : 0n;
  const amountSun = getDelegatableSun(state, account, resource, reservedUsage);
  return amountSun < SUN_PER_TRX ? {} : {max_size: amountSun};
}

export function formatDelegationIndex(state: ChainState, address: string) {
  const outgoing = state.delegations.filter(
    row => row.ownerAddress === address,
  );
  const incoming = state.delegations.filter(
    row => row.recipientAddress === address,
  );
  return omitDefaults({
    account: address,
    fromAccounts: [...new Set(incoming.map(row => row.ownerAddress))],
    toAccounts: [...new Set(outgoing.map(row => row.recipientAddress))],
  });
}

function formatDelegationAmounts(rows: Delegation[]): object {
  return omitDefaults(
    Object.fromEntries(
      rows.flatMap(row => [
        [`frozen_balance_for_${row.resource}`, row.amountSun],
        [`expire_time_for_${row.resource}`, row.lockExpiryTimeMs],
      ]),
    ),
  );
}

/** Up to two rows, unlocked then locked, each with both resources. */
export function formatDelegations(state: ChainState, from: string, to: string) {
  const rows = state.delegations.filter(
    row => row.ownerAddress === from && row.recipientAddress === to,
  );
  const groups = [
    rows.filter(row => row.lockExpiryTimeMs === null),
    rows.filter(row => row.lockExpiryTimeMs !== null),
  ];
  return omitDefaults({
    delegatedResource: groups
      .filter(group => group.length > 0)
      .map(group => ({from, to, ...formatDelegationAmounts(group)})),
  });
}
