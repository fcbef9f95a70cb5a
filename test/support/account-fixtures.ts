import type {Account} from '@app/core/chain/account';
import {TEST_ADDRESS} from '@dev/test-credentials';

const NO_STAKE = {
  undelegatedSun: 0n,
  delegatedOutSun: 0n,
  legacySun: 0n,
  delegatedInSun: 0n,
};

/** An activated account with no balance and the default permissions. */
export function createAccount(fields: Partial<Account> = {}): Account {
  return {
    address: TEST_ADDRESS,
    isContract: false,
    balanceSun: 0n,
    stake: {bandwidth: NO_STAKE, energy: NO_STAKE},
    unstakes: [],
    votes: [],
    lastClaimTimeMs: 0,
    ownerPermission: null,
    activePermissions: [],
    ...fields,
  };
}
