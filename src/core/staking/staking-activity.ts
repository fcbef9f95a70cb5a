import {type Account, getTotalStakedSun} from '@app/core/chain/account';

/** The stake of both resources that the account delegates, and that is delegated to it. */
export function getDelegationTotals({stake: {bandwidth, energy}}: Account) {
  return {
    outgoingSun: bandwidth.delegatedOutSun + energy.delegatedOutSun,
    incomingSun: bandwidth.delegatedInSun + energy.delegatedInSun,
  };
}

/** True when the account has Stake 2.0 that it can unstake or delegate. */
export function hasUndelegatedStake({
  stake: {bandwidth, energy},
}: Account): boolean {
  return bandwidth.undelegatedSun + energy.undelegatedSun > 0n;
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
