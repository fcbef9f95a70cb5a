import type {
  Permission,
  Resource,
  Unstake,
  Vote,
} from '@app/core/chain/account';

const DEFAULT_OPERATIONS_HEX = '7fff1fc0033ec30f'.padEnd(64, '0');

export type ResourcePool = Resource | 'freeBandwidth';

/** `amount` is the usage at `timeMs`. It falls to 0 over 24 hours. */
export interface ResourceUsage {
  amount: bigint;
  timeMs: number;
}

export interface AccountState {
  address: string;
  createTimeMs: number;
  balanceSun: bigint;
  /** Stake 2.0 that is not delegated. */
  stakedSun: Record<Resource, bigint>;
  usage: Record<ResourcePool, ResourceUsage>;
  unstakes: Unstake[];
  votes: Vote[];
  /** Rewards that are settled and not claimed. */
  allowanceSun: bigint;
  /** The first maintenance cycle whose reward is not in `allowanceSun`. */
  rewardStartCycle: number;
  lastClaimTimeMs: number;
  ownerPermission: Permission;
  activePermissions: Permission[];
}

/** The owner and active permissions of an account that only `keyAddress` controls. */
export function createSingleKeyPermissions(
  keyAddress: string,
): Pick<AccountState, 'ownerPermission' | 'activePermissions'> {
  const keys = [{address: keyAddress, weight: 1n}];
  return {
    ownerPermission: {id: 0, threshold: 1n, keys, operationsHex: null},
    activePermissions: [
      {id: 2, threshold: 1n, keys, operationsHex: DEFAULT_OPERATIONS_HEX},
    ],
  };
}

export function createAccountState(
  address: string,
  createTimeMs: number,
): AccountState {
  const noUsage = {amount: 0n, timeMs: 0};
  return {
    address,
    createTimeMs,
    balanceSun: 0n,
    stakedSun: {bandwidth: 0n, energy: 0n},
    usage: {freeBandwidth: noUsage, bandwidth: noUsage, energy: noUsage},
    unstakes: [],
    votes: [],
    allowanceSun: 0n,
    rewardStartCycle: 0,
    lastClaimTimeMs: 0,
    ...createSingleKeyPermissions(address),
  };
}
