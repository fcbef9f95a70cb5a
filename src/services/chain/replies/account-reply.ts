import * as v from 'valibot';

import type {Account, Permission} from '@app/core/chain/account';
import type {AccountResources} from '@app/core/chain/resources';

import {
  addressSchema,
  amountOrZeroSchema,
  amountSchema,
  createExactAddressSchema,
  emptyReplySchema,
  hexSchema,
  integerOrZeroSchema,
  integerSchema,
  resourceCodeSchema,
} from './fields';

export const voteListSchema = v.optional(
  v.array(
    v.pipe(
      v.object({vote_address: addressSchema, vote_count: amountOrZeroSchema}),
      v.transform(vote => ({
        address: vote.vote_address,
        count: vote.vote_count,
      })),
    ),
  ),
  [],
);

const permissionSchema = v.pipe(
  v.object({
    id: integerOrZeroSchema,
    threshold: amountSchema,
    keys: v.array(v.object({address: addressSchema, weight: amountSchema})),
    operations: v.optional(hexSchema),
  }),
  v.transform(({operations, ...permission}): Permission => ({
    ...permission,
    operationsHex: operations ?? null,
  })),
);

const unstakeSchema = v.pipe(
  v.object({
    type: resourceCodeSchema,
    unfreeze_amount: amountSchema,
    unfreeze_expire_time: integerSchema,
  }),
  v.transform(unstake => ({
    resource: unstake.type,
    amountSun: unstake.unfreeze_amount,
    unlockTimeMs: unstake.unfreeze_expire_time,
  })),
);

const stakeSchema = v.object({
  type: v.optional(v.string(), 'BANDWIDTH'),
  amount: amountOrZeroSchema,
});

const legacyStakeSchema = v.object({frozen_balance: amountOrZeroSchema});

/** The node and the index both have these. `opration` is the node's spelling. */
export const activityTimeEntries = {
  create_time: v.fallback(integerOrZeroSchema, 0),
  latest_opration_time: v.fallback(integerOrZeroSchema, 0),
};

/** The block time of the account's last own operation, or else of its activation. */
export function getActivityTimeMs(
  reply: Record<keyof typeof activityTimeEntries, number>,
): number {
  return Math.max(reply.create_time, reply.latest_opration_time);
}

const accountFieldsSchema = v.object({
  ...activityTimeEntries,
  address: addressSchema,
  type: v.optional(v.string()),
  balance: amountOrZeroSchema,
  votes: voteListSchema,
  latest_withdraw_time: integerOrZeroSchema,
  frozen: v.optional(v.array(legacyStakeSchema), []),
  frozenV2: v.optional(v.array(stakeSchema), []),
  unfrozenV2: v.optional(v.array(unstakeSchema), []),
  delegated_frozen_balance_for_bandwidth: amountOrZeroSchema,
  delegated_frozenV2_balance_for_bandwidth: amountOrZeroSchema,
  acquired_delegated_frozen_balance_for_bandwidth: amountOrZeroSchema,
  acquired_delegated_frozenV2_balance_for_bandwidth: amountOrZeroSchema,
  account_resource: v.optional(
    v.object({
      frozen_balance_for_energy: v.optional(legacyStakeSchema, {}),
      delegated_frozen_balance_for_energy: amountOrZeroSchema,
      delegated_frozenV2_balance_for_energy: amountOrZeroSchema,
      acquired_delegated_frozen_balance_for_energy: amountOrZeroSchema,
      acquired_delegated_frozenV2_balance_for_energy: amountOrZeroSchema,
    }),
    {},
  ),
  owner_permission: v.optional(permissionSchema),
  active_permission: v.optional(v.array(permissionSchema), []),
});

function mapAccount(reply: v.InferOutput<typeof accountFieldsSchema>): Account {
  const energy = reply.account_resource;
  const getUndelegatedSun = (type: string) =>
    reply.frozenV2.find(stake => stake.type === type)?.amount ?? 0n;
  return {
    address: reply.address,
    isContract: reply.type === 'Contract',
    balanceSun: reply.balance,
    stake: {
      bandwidth: {
        undelegatedSun: getUndelegatedSun('BANDWIDTH'),
        delegatedOutSun: reply.delegated_frozenV2_balance_for_bandwidth,
        legacySun: reply.frozen.reduce(
          (total, stake) => total + stake.frozen_balance,
          reply.delegated_frozen_balance_for_bandwidth,
        ),
        delegatedInSun:
          reply.acquired_delegated_frozen_balance_for_bandwidth +
          reply.acquired_delegated_frozenV2_balance_for_bandwidth,
      },
      energy: {
        undelegatedSun: getUndelegatedSun('ENERGY'),
        delegatedOutSun: energy.delegated_frozenV2_balance_for_energy,
        legacySun:
          energy.frozen_balance_for_energy.frozen_balance +
          energy.delegated_frozen_balance_for_energy,
        delegatedInSun:
          energy.acquired_delegated_frozen_balance_for_energy +
          energy.acquired_delegated_frozenV2_balance_for_energy,
      },
    },
    unstakes: reply.unfrozenV2,
    votes: reply.votes,
    lastClaimTimeMs: reply.latest_withdraw_time,
    ownerPermission: reply.owner_permission ?? null,
    activePermissions: reply.active_permission,
  };
}

/** `getaccount`. Only `{}` means never activated; a reply for another address is invalid. */
export function createAccountReplySchema(address: string) {
  return v.union([
    emptyReplySchema,
    v.pipe(
      v.object({
        ...accountFieldsSchema.entries,
        address: createExactAddressSchema(address),
      }),
      v.transform(reply => ({
        account: mapAccount(reply),
        activityTimeMs: getActivityTimeMs(reply),
      })),
    ),
  ]);
}

const resourceFieldsSchema = v.object({
  freeNetLimit: amountOrZeroSchema,
  freeNetUsed: amountOrZeroSchema,
  NetLimit: amountOrZeroSchema,
  NetUsed: amountOrZeroSchema,
  EnergyLimit: amountOrZeroSchema,
  EnergyUsed: amountOrZeroSchema,
  // Never 0 on a chain, so requiring it keeps unrelated JSON from reading as no resources.
  TotalNetLimit: amountSchema,
  TotalNetWeight: amountOrZeroSchema,
  TotalEnergyLimit: amountOrZeroSchema,
  TotalEnergyWeight: amountOrZeroSchema,
});

const ZERO_RESOURCE_FIELDS = v.parse(resourceFieldsSchema, {
  TotalNetLimit: '0',
});

/** `getaccountresource` */
export const resourcesReplySchema = v.pipe(
  v.union([emptyReplySchema, resourceFieldsSchema]),
  v.transform((reply): AccountResources => {
    const fields = reply ?? ZERO_RESOURCE_FIELDS;
    return {
      freeBandwidth: {limit: fields.freeNetLimit, used: fields.freeNetUsed},
      stakedBandwidth: {limit: fields.NetLimit, used: fields.NetUsed},
      energy: {limit: fields.EnergyLimit, used: fields.EnergyUsed},
      networkSupply: {
        bandwidth: {
          limit: fields.TotalNetLimit,
          weightTrx: fields.TotalNetWeight,
        },
        energy: {
          limit: fields.TotalEnergyLimit,
          weightTrx: fields.TotalEnergyWeight,
        },
      },
    };
  }),
);
