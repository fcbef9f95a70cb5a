import {
  findForeignSigners,
  findSigningPermissionId,
} from '@app/core/chain/permissions';

import {findDelegateIssue, findUndelegateIssue} from './delegation-rules';
import {type TransactionFacts, getBalanceSun} from './facts';
import {type FeeEstimate, estimateFee} from './fee';
import {type TransactionIntent, getSpentSun} from './intent';
import type {IntentIssue} from './issue';
import {
  findCancelUnstakesIssue,
  findClaimIssue,
  findStakeIssue,
  findUnstakeIssue,
  findVoteIssue,
  findWithdrawIssue,
} from './staking-rules';
import {findTokenTransferIssue, findTransferIssue} from './transfer-rules';

/** An intent that fails only for lack of TRX for its fee still has an estimate. */
export type IntentValidation =
  | {issue: null; estimate: FeeEstimate}
  | {issue: IntentIssue; estimate: FeeEstimate | null};

function findOperationIssue(
  intent: TransactionIntent,
  facts: TransactionFacts,
): IntentIssue | null {
  switch (intent.type) {
    case 'transfer':
      return findTransferIssue(intent, facts);
    case 'tokenTransfer':
      return findTokenTransferIssue(intent, facts);
    case 'stake':
      return findStakeIssue(intent, facts);
    case 'unstake':
      return findUnstakeIssue(intent, facts);
    case 'cancelUnstakes':
      return findCancelUnstakesIssue(facts.account);
    case 'withdraw':
      return findWithdrawIssue(facts);
    case 'delegate':
      return findDelegateIssue(intent, facts);
    case 'undelegate':
      return findUndelegateIssue(intent, facts);
    case 'vote':
      return findVoteIssue(intent, facts);
    case 'claim':
      return findClaimIssue(facts);
  }
}

/** Applies the node's rules, and blocks what the node would accept, charge for and fail. */
export function validateIntent(
  intent: TransactionIntent,
  facts: TransactionFacts,
): IntentValidation {
  // This comes first: TRX added to an account that the key cannot sign for is lost.
  if (findSigningPermissionId(facts.account, intent.type) === null) {
    return {issue: {code: 'cannotSign'}, estimate: null};
  }
  const operationIssue = findOperationIssue(intent, facts);
  if (operationIssue) {
    return {issue: operationIssue, estimate: null};
  }

  // The node takes the fee first, so TRX that the operation releases cannot pay it.
  const estimate = estimateFee(intent, facts);
  const missingSun =
    getSpentSun(intent) + estimate.totalFeeSun - getBalanceSun(facts);
  if (facts.account === null) {
    return {issue: {code: 'senderNotActivated', missingSun}, estimate};
  }
  if (missingSun > 0n && findForeignSigners(facts.account).length > 0) {
    return {
      issue: {code: 'feeUnpaidWithForeignKey', shortfallSun: missingSun},
      estimate,
    };
  }
  if (missingSun > 0n) {
    return {issue: {code: 'insufficientTrxForFee', missingSun}, estimate};
  }
  return {issue: null, estimate};
}
