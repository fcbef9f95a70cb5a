import {
  OWNER_PERMISSION_ID,
  findSigningPermissionId,
} from '@app/core/chain/permissions';
import type {TransactionFacts} from '@app/core/transaction/facts';
import {computeBandwidthUnits} from '@app/core/transaction/fee';
import type {IntentOf} from '@app/core/transaction/intent';
import {computeMaxAmountSun} from '@app/core/transaction/max-amount';

import {MAX_VOTED_REPRESENTATIVE_COUNT} from './staking-limits';

/** Has the encoded length of any count below 268 million. */
const SIZING_VOTE_COUNT = 100_000_000n;

/** The fee of a vote for 30 representatives when no bandwidth is left. */
function computeVoteReserveSun(
  ownerAddress: string,
  {account, parameters}: TransactionFacts,
): bigint {
  const votes = Array.from({length: MAX_VOTED_REPRESENTATIVE_COUNT}, () => ({
    address: ownerAddress,
    count: SIZING_VOTE_COUNT,
  }));
  const permissionId =
    findSigningPermissionId(account, 'vote') ?? OWNER_PERMISSION_ID;
  const bandwidthUnits = computeBandwidthUnits(
    {type: 'vote', ownerAddress, votes},
    {feeLimitSun: 0n, permissionId},
  );
  return bandwidthUnits * parameters.bandwidthPriceSun;
}

/** The largest stake that leaves its own fee and the fee of a vote. `intent.amountSun` is ignored. */
export function computeMaxStakeSun(
  intent: IntentOf<'stake'>,
  facts: TransactionFacts,
): bigint {
  return computeMaxAmountSun(
    intent,
    facts,
    computeVoteReserveSun(intent.ownerAddress, facts),
  );
}
