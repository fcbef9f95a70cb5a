import {isValidAddress} from '@app/core/address';
import {sumBigInts} from '@app/core/bigint-math';
import {BLOCK_INTERVAL_MS} from '@app/core/chain/block';
import type {Delegation} from '@app/core/chain/delegation';
import {
  MIN_STAKE_SUN,
  getLockDurationMs,
  isDelegationLocked,
} from '@app/core/staking/staking-limits';

import {type TransactionFacts, getFact} from './facts';
import type {IntentOf} from './intent';
import type {IntentIssue} from './issue';

type DelegationIntent = IntentOf<'delegate' | 'undelegate'>;

function findRecipientIssue(intent: DelegationIntent): IntentIssue | null {
  if (!isValidAddress(intent.recipientAddress)) {
    return {code: 'invalidRecipient'};
  }
  return intent.recipientAddress === intent.ownerAddress
    ? {code: 'recipientIsSender'}
    : null;
}

function listDelegations(
  intent: DelegationIntent,
  facts: TransactionFacts,
): Delegation[] {
  return getFact(facts, 'delegations').filter(
    delegation => delegation.resource === intent.resource,
  );
}

function findLockedDelegation(
  intent: DelegationIntent,
  facts: TransactionFacts,
) {
  const headTimeMs = getFact(facts, 'headTimeMs');
  return listDelegations(intent, facts).find(delegation =>
    isDelegationLocked(delegation, headTimeMs),
  );
}

function findLockIssue(
  intent: IntentOf<'delegate'>,
  facts: TransactionFacts,
): IntentIssue | null {
  if (intent.lockPeriodBlocks === null) {
    return null;
  }
  const durationMs = getLockDurationMs(intent.lockPeriodBlocks);
  const maxDurationMs =
    facts.parameters.maxLockPeriodBlocks * BLOCK_INTERVAL_MS;
  if (durationMs > maxDurationMs) {
    return {code: 'lockTooLong', maxDurationMs};
  }
  const locked = findLockedDelegation(intent, facts);
  const newExpiryTimeMs = getFact(facts, 'headTimeMs') + durationMs;
  return locked && newExpiryTimeMs < locked.lockExpiryTimeMs
    ? {code: 'lockTooShort', lockExpiryTimeMs: locked.lockExpiryTimeMs}
    : null;
}

export function findDelegateIssue(
  intent: IntentOf<'delegate'>,
  facts: TransactionFacts,
): IntentIssue | null {
  const recipientIssue = findRecipientIssue(intent);
  if (recipientIssue) {
    return recipientIssue;
  }
  const recipientAccount = getFact(facts, 'recipientAccount');
  if (recipientAccount === null) {
    return {code: 'recipientNotActivated'};
  }
  if (recipientAccount.isContract) {
    return {code: 'recipientIsContract'};
  }
  if (intent.amountSun < MIN_STAKE_SUN) {
    return {code: 'amountBelowMinimum', minimumSun: MIN_STAKE_SUN};
  }
  const availableSun = getFact(facts, 'delegatableSun');
  if (intent.amountSun > availableSun) {
    return {code: 'amountAboveDelegatable', availableSun};
  }
  return findLockIssue(intent, facts);
}

export function findUndelegateIssue(
  intent: IntentOf<'undelegate'>,
  facts: TransactionFacts,
): IntentIssue | null {
  const recipientIssue = findRecipientIssue(intent);
  if (recipientIssue) {
    return recipientIssue;
  }
  if (intent.amountSun <= 0n) {
    return {code: 'amountZero'};
  }
  const delegatedSun = sumBigInts(
    listDelegations(intent, facts).map(delegation => delegation.amountSun),
  );
  const locked = findLockedDelegation(intent, facts);
  const availableSun = delegatedSun - (locked?.amountSun ?? 0n);
  if (intent.amountSun <= availableSun) {
    return null;
  }
  return locked && intent.amountSun <= delegatedSun
    ? {code: 'delegationLocked', lockExpiryTimeMs: locked.lockExpiryTimeMs}
    : {code: 'amountAboveDelegated', availableSun};
}
