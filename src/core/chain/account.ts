import * as v from 'valibot';

import {sumBigInts} from '@app/core/bigint-math';

export const resourceSchema = v.picklist(['bandwidth', 'energy']);
export type Resource = v.InferOutput<typeof resourceSchema>;

/** In display order. */
export const RESOURCES: readonly Resource[] = ['energy', 'bandwidth'];

export const voteSchema = v.object({address: v.string(), count: v.bigint()});
export type Vote = v.InferOutput<typeof voteSchema>;

const stakeSchema = v.object({
  /** Stake 2.0 that is not delegated. Only this part can be unstaked. */
  undelegatedSun: v.bigint(),
  delegatedOutSun: v.bigint(),
  /** Stake 1.0, own and delegated out. */
  legacySun: v.bigint(),
  /** Other accounts' stake. It gives resources, but no votes. */
  delegatedInSun: v.bigint(),
});

const unstakeSchema = v.object({
  resource: resourceSchema,
  amountSun: v.bigint(),
  unlockTimeMs: v.number(),
});
export type Unstake = v.InferOutput<typeof unstakeSchema>;

const permissionSchema = v.object({
  id: v.number(),
  threshold: v.bigint(),
  keys: v.array(v.object({address: v.string(), weight: v.bigint()})),
  /** Bitmap of the allowed contract types. `null` for the owner permission, which allows all. */
  operationsHex: v.nullable(v.string()),
});
export type Permission = v.InferOutput<typeof permissionSchema>;

/** An activated account. Code that takes `Account | null` reads `null` as never activated. */
export const accountSchema = v.object({
  address: v.string(),
  isContract: v.boolean(),
  balanceSun: v.bigint(),
  stake: v.object({bandwidth: stakeSchema, energy: stakeSchema}),
  /** Pending and matured entries. */
  unstakes: v.array(unstakeSchema),
  votes: v.array(voteSchema),
  /** 0 if the account has never claimed. */
  lastClaimTimeMs: v.number(),
  /** `null` means the address's own key. */
  ownerPermission: v.nullable(permissionSchema),
  activePermissions: v.array(permissionSchema),
});
export type Account = v.InferOutput<typeof accountSchema>;

export function getStakedSun(account: Account, resource: Resource): bigint {
  const {undelegatedSun, delegatedOutSun, legacySun} = account.stake[resource];
  return undelegatedSun + delegatedOutSun + legacySun;
}

export function getTotalStakedSun(account: Account): bigint {
  return getStakedSun(account, 'bandwidth') + getStakedSun(account, 'energy');
}

export function sumUnstakes(unstakes: readonly Unstake[]): bigint {
  return sumBigInts(unstakes.map(unstake => unstake.amountSun));
}

/** The available, staked and unfreezing TRX together. */
export function getOwnedSun(account: Account): bigint {
  return (
    account.balanceSun +
    getTotalStakedSun(account) +
    sumUnstakes(account.unstakes)
  );
}
