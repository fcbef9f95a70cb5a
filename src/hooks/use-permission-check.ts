import {
  type PermissionCheck,
  checkPermissions,
} from '@app/core/chain/permissions';

import {useAccount} from './use-account';

/**
 * Reads the cached account and makes no request. An account that has not
 * loaded disables nothing, because `validateIntent` checks before signing.
 */
export function usePermissionCheck(address: string): PermissionCheck {
  const account = useAccount(address, {isCacheOnly: true}).data;
  return checkPermissions(account ?? null);
}
