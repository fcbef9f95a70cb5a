/** Why an intent cannot be signed. `describeIntentIssue` turns it into user text. */
export type IntentIssue =
  /** The account's permissions do not let the wallet's key sign this type alone. */
  | {code: 'cannotSign'}
  | {code: 'insufficientTrxForFee'; missingSun: bigint}
  | {code: 'senderNotActivated'; missingSun: bigint}
  /** Replaces `insufficientTrxForFee` when a foreign key could take the added TRX. */
  | {code: 'feeUnpaidWithForeignKey'; shortfallSun: bigint}
  | {code: 'amountZero'}
  | {code: 'amountBelowMinimum'; minimumSun: bigint}
  | {code: 'insufficientBalance'; availableSun: bigint}
  | {code: 'invalidRecipient'}
  | {code: 'recipientIsSender'}
  | {code: 'recipientIsContract'}
  | {code: 'memoTooLong'; maxByteCount: number}
  // Token transfers
  | {code: 'insufficientTokenBalance'; availableBaseUnits: bigint}
  | {code: 'recipientIsTokenContract'}
  | {code: 'senderBlacklisted'}
  | {code: 'recipientBlacklisted'}
  | {code: 'tokenContractMissing'}
  /** `reason` is the contract's untrusted text. */
  | {code: 'dryRunReverted'; reason: string | null}
  | {code: 'dryRunAborted'}
  | {code: 'energyAboveLimit'}
  // Staking
  | {code: 'amountAboveStake'; availableSun: bigint}
  | {code: 'tooManyUnstakes'; maxCount: number}
  | {code: 'nothingToCancel'}
  | {code: 'nothingToWithdraw'}
  | {code: 'recipientNotActivated'}
  | {code: 'amountAboveDelegatable'; availableSun: bigint}
  | {code: 'lockTooLong'; maxDurationMs: number}
  | {code: 'lockTooShort'; lockExpiryTimeMs: number}
  | {code: 'amountAboveDelegated'; availableSun: bigint}
  | {code: 'delegationLocked'; lockExpiryTimeMs: number}
  | {code: 'noVotes'}
  | {code: 'voteCountZero'}
  | {code: 'tooManyRepresentatives'; maxCount: number}
  | {code: 'unknownRepresentative'; address: string}
  | {code: 'votesAbovePower'; votePower: bigint}
  | {code: 'nothingToClaim'}
  | {code: 'claimTooSoon'; nextClaimTimeMs: number};

/** True when receiving TRX resolves the issue. */
export function isMissingTrxIssue(
  issue: IntentIssue | null,
): issue is Extract<IntentIssue, {missingSun: bigint}> {
  return issue !== null && 'missingSun' in issue;
}
