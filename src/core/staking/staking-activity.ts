import {type Account, getTotalStakedSun} from '@app/core/chain/account';

/** The stake of both resources that the account lends, and that it borrows. */
export function getDelegationTotals({stake: {bandwidth, energy}}: Account) {
  return {
    outgoingSun: bandwidth.delegatedOutSun + energy.delegatedOutSun,
    incomingSun: bandwidth.delegatedInSun + energy.delegatedInSun,
  };
}

/** False when the account has no stake, unstake, incoming delegation or reward to show. */
export function hasStakingActivity(
  account: Account,
  rewardSun: bigint | undefined,
): boolean {
  return (
    getTotalStakedSun(account) > 0n ||
    account.unstakes.length > 0 ||
    getDelegationTotals(account).incomingSun > 0n ||
    Boolean(rewardSun)
  );
}
