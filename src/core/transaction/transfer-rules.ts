import {isValidAddress} from '@app/core/address';
import {decodeRevertReason} from '@app/core/chain/abi';
import {isVerifiedOnAnyNetwork} from '@app/core/tokens/verified-tokens';
import {MAX_MEMO_BYTE_COUNT, isMemoTooLong} from '@app/core/transaction/memo';

import {type TransactionFacts, getBalanceSun, getFact} from './facts';
import {type IntentOf, getMemo} from './intent';
import type {IntentIssue} from './issue';

function findInputIssue(
  intent: IntentOf<'transfer' | 'tokenTransfer'>,
): IntentIssue | null {
  if (!isValidAddress(intent.recipientAddress)) {
    return {code: 'invalidRecipient'};
  }
  if (isMemoTooLong(getMemo(intent))) {
    return {code: 'memoTooLong', maxByteCount: MAX_MEMO_BYTE_COUNT};
  }
  return null;
}

export function findTransferIssue(
  intent: IntentOf<'transfer'>,
  facts: TransactionFacts,
): IntentIssue | null {
  const inputIssue = findInputIssue(intent);
  if (inputIssue) {
    return inputIssue;
  }
  if (intent.recipientAddress === intent.ownerAddress) {
    return {code: 'recipientIsSender'};
  }
  if (
    facts.parameters.isTransferToContractForbidden &&
    getFact(facts, 'recipientAccount')?.isContract
  ) {
    return {code: 'recipientIsContract'};
  }
  if (intent.amountSun <= 0n) {
    return {code: 'amountZero'};
  }
  const availableSun = getBalanceSun(facts);
  return intent.amountSun > availableSun
    ? {code: 'insufficientBalance', availableSun}
    : null;
}

function findDryRunIssue(
  contractAddress: string,
  facts: TransactionFacts,
): IntentIssue | null {
  const dryRun = getFact(facts, 'dryRun');
  switch (dryRun.status) {
    case 'contractMissing':
      return {code: 'tokenContractMissing'};
    case 'aborted':
      return {code: 'dryRunAborted'};
    case 'reverted':
      return {
        code: 'dryRunReverted',
        reason: decodeRevertReason(dryRun.returnDataHex),
      };
    case 'succeeded': {
      // USDT returns false on success, so the evidence is the Transfer event.
      // Verified tokens revert on failure, and must work on a node that omits logs.
      if (dryRun.logCount === 0 && !isVerifiedOnAnyNetwork(contractAddress)) {
        return {code: 'dryRunReverted', reason: null};
      }
      const {energyPriceSun, maxFeeLimitSun} = facts.parameters;
      return dryRun.energyUsed * energyPriceSun > maxFeeLimitSun
        ? {code: 'energyAboveLimit'}
        : null;
    }
  }
}

/** The node accepts, and charges for, each token transfer that these rules block. */
export function findTokenTransferIssue(
  intent: IntentOf<'tokenTransfer'>,
  facts: TransactionFacts,
): IntentIssue | null {
  const inputIssue = findInputIssue(intent);
  if (inputIssue) {
    return inputIssue;
  }
  if (intent.recipientAddress === intent.contractAddress) {
    return {code: 'recipientIsTokenContract'};
  }
  if (facts.blacklistStatus === 'senderListed') {
    return {code: 'senderBlacklisted'};
  }
  if (facts.blacklistStatus === 'recipientListed') {
    return {code: 'recipientBlacklisted'};
  }
  if (intent.amountBaseUnits <= 0n) {
    return {code: 'amountZero'};
  }
  const availableBaseUnits = getFact(facts, 'tokenBalanceBaseUnits');
  if (availableBaseUnits === null) {
    return (
      findDryRunIssue(intent.contractAddress, facts) ?? {code: 'dryRunAborted'}
    );
  }
  if (intent.amountBaseUnits > availableBaseUnits) {
    return {code: 'insufficientTokenBalance', availableBaseUnits};
  }
  return findDryRunIssue(intent.contractAddress, facts);
}
