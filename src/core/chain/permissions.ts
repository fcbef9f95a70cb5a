import {hexToBytes} from '@noble/hashes/utils.js';

import {sumBigInts} from '@app/core/bigint-math';
import {CONTRACT_TYPES} from '@app/core/transaction/contract-types';
import {
  STAKING_TYPES,
  type TransactionIntent,
} from '@app/core/transaction/intent';

import type {Account, Permission} from './account';

export const OWNER_PERMISSION_ID = 0;

function listPermissions(account: Account): Permission[] {
  const defaultOwnerPermission: Permission = {
    id: OWNER_PERMISSION_ID,
    threshold: 1n,
    keys: [{address: account.address, weight: 1n}],
    operationsHex: null,
  };
  return [
    account.ownerPermission ?? defaultOwnerPermission,
    ...account.activePermissions,
  ];
}

function allowsContractType(permission: Permission, type: number): boolean {
  if (permission.operationsHex === null) {
    return true;
  }
  const byte = hexToBytes(permission.operationsHex)[Math.floor(type / 8)] ?? 0;
  return (byte & (1 << (type % 8))) !== 0;
}

function meetsThreshold(
  permission: Permission,
  keys: Permission['keys'],
): boolean {
  const totalWeight = sumBigInts(keys.map(key => key.weight));
  return totalWeight >= permission.threshold;
}

/**
 * Returns the permission under which the address's own key can sign this type
 * alone, preferring the owner permission, or `null` if there is none.
 */
export function findSigningPermissionId(
  account: Account | null,
  intentType: TransactionIntent['type'],
): number | null {
  if (account === null) {
    return OWNER_PERMISSION_ID;
  }
  const signingPermission = listPermissions(account).find(
    permission =>
      allowsContractType(permission, CONTRACT_TYPES[intentType]) &&
      meetsThreshold(
        permission,
        permission.keys.filter(key => key.address === account.address),
      ),
  );
  return signingPermission?.id ?? null;
}

/** Returns the other keys that, alone or together, can sign without the address's own key. */
export function findForeignSigners(account: Account | null): string[] {
  if (account === null) {
    return [];
  }
  const addresses = listPermissions(account).flatMap(permission => {
    const foreignKeys = permission.keys.filter(
      key => key.address !== account.address,
    );
    return meetsThreshold(permission, foreignKeys)
      ? foreignKeys.map(key => key.address)
      : [];
  });
  return [...new Set(addresses)];
}

const PAYMENT_TYPES = ['transfer', 'tokenTransfer'] as const;

export interface PermissionCheck {
  /** `restricted` means that the own key can send, but cannot sign every type. */
  risk: 'cannotSend' | 'restricted' | 'foreignKey' | null;
  foreignSigners: string[];
  /** True when the own key can sign at least one type of the group. */
  canSend: boolean;
  canStake: boolean;
}

export function checkPermissions(account: Account | null): PermissionCheck {
  const canSign = (type: TransactionIntent['type']) =>
    findSigningPermissionId(account, type) !== null;
  const foreignSigners = findForeignSigners(account);
  const canSend = PAYMENT_TYPES.some(canSign);

  function findRisk(): PermissionCheck['risk'] {
    if (!canSend) {
      return 'cannotSend';
    }
    if (![...PAYMENT_TYPES, ...STAKING_TYPES].every(canSign)) {
      return 'restricted';
    }
    return foreignSigners.length > 0 ? 'foreignKey' : null;
  }

  return {
    risk: findRisk(),
    foreignSigners,
    canSend,
    canStake: STAKING_TYPES.some(canSign),
  };
}
