import {TRX} from '@app/core/tokens/token';
import type {IntentIssue} from '@app/core/transaction/issue';
import {validateIntent} from '@app/core/transaction/validation';
import {describeIntentIssue} from '@app/i18n/intent-issue-text';
import {
  createClientWithReply,
  createStubChainClient,
} from '@test/support/stub-chain-client';

import {
  type TransactionRecording,
  fetchRecordedFacts,
  getChainParameter,
  getEnergyCostSun,
  getHeader,
  getIntent,
  loadRecordings,
} from './transaction-recording';

/** The node's message, and the issue that the wallet reports for the same cause. */
const ISSUE_CODES_BY_MESSAGE: [RegExp, IntentIssue['code']][] = [
  [/No unfreezeV2 list to cancel/, 'nothingToCancel'],
  [/does not have any reward/, 'nothingToClaim'],
  [/less than 24 hours/, 'claimTooSoon'],
  [/less than or equal to available Freeze/, 'amountAboveDelegatable'],
  [/equal to 1 TRX|frozenBalance must be positive/, 'amountBelowMinimum'],
  [/lock period of delegate resource/, 'lockTooLong'],
  [/less than the remaining time/, 'lockTooShort'],
  [/to contract addresses/, 'recipientIsContract'],
  [/same as ownerAddress|to yourself/, 'recipientIsSender'],
  [/equal to accountBalance/, 'insufficientBalance'],
  [/resource insufficient/, 'insufficientTrxForFee'],
  [/Invalid toAddress/, 'invalidRecipient'],
  [/Too big new account transaction/, 'memoTooLong'],
  [
    /^Contract validate error : account \[T\w+\] does not/,
    'insufficientBalance',
  ],
  [/Amount must be greater|more than 0 TRX|\[0\] is error/, 'amountZero'],
  [/not a smart contract/, 'tokenContractMissing'],
  [/unlock_balance=0$/, 'delegationLocked'],
  [/unlock_balance=|delegated Resource does not/, 'amountAboveDelegated'],
  [/unfreezing times is over limit/, 'tooManyUnstakes'],
  [/Invalid unfreeze_balance|no frozenBalance/, 'amountAboveStake'],
  [/greater than the tronPower/, 'votesAbovePower'],
  [/VoteNumber must more than 0/, 'noVotes'],
  [/maxVoteNumber/, 'tooManyRepresentatives'],
  [/vote count must be greater/, 'voteCountZero'],
  [/no unFreeze balance to withdraw/, 'nothingToWithdraw'],
];

function getExpectedIssueCode(recording: TransactionRecording) {
  const {broadcast, operation, balanceBefore} = recording;
  if (/\] not exists/.test(broadcast.message)) {
    return operation.type === 'vote'
      ? 'unknownRepresentative'
      : 'recipientNotActivated';
  }
  if (/balance is not sufficient/.test(broadcast.message)) {
    return BigInt(operation.amount!) > BigInt(balanceBefore)
      ? 'insufficientBalance'
      : 'insufficientTrxForFee';
  }
  return ISSUE_CODES_BY_MESSAGE.find(([pattern]) =>
    pattern.test(broadcast.message),
  )?.[1];
}

function hasChangedPermission({before, operation}: TransactionRecording) {
  const permission =
    typeof before.senderAccount === 'string'
      ? undefined
      : before.senderAccount.owner_permission;
  return permission?.keys.some(key => key.address !== operation.owner);
}

function classifyRecording(recording: TransactionRecording) {
  const {broadcast, operation} = recording;
  if (hasChangedPermission(recording)) {
    return 'changedPermission';
  }
  if (broadcast.code === 'DUP_TRANSACTION_ERROR') {
    return 'duplicate';
  }
  if (/^(SIG|TAPOS_|TRANSACTION_EXPIRATION_)ERROR$/.test(broadcast.code)) {
    return 'invalidEnvelope';
  }
  if (
    getHeader(recording).feeLimitSun >
    getChainParameter(recording, 'getMaxFeeLimit')
  ) {
    return 'feeLimitTooHigh';
  }
  return operation.resource === 'TRON_POWER' ? 'unknownResource' : 'brokenRule';
}

const recordings = loadRecordings('refusals');

function selectRecordings(category: ReturnType<typeof classifyRecording>) {
  return recordings.filter(item => classifyRecording(item) === category);
}

async function validateRecording(recording: TransactionRecording) {
  return validateIntent(
    getIntent(recording),
    await fetchRecordedFacts(recording),
  );
}

describe('before signing', () => {
  test.each(selectRecordings('brokenRule'))(
    "$fileName is blocked for the node's reason",
    async recording => {
      const {issue} = await validateRecording(recording);

      expect(issue).toMatchObject({code: getExpectedIssueCode(recording)});
    },
  );

  test.each(selectRecordings('brokenRule'))(
    '$fileName is explained in user text',
    async recording => {
      const {issue} = await validateRecording(recording);

      const {title, message} = describeIntentIssue(issue!, TRX);

      expect(`${title}. ${message}`).toMatch(/^[A-Z][^{}]+\.$/);
    },
  );

  test.each(selectRecordings('changedPermission'))(
    '$fileName is blocked because the key cannot sign',
    async recording => {
      const {issue} = await validateRecording(recording);

      expect(issue).toEqual({code: 'cannotSign'});
    },
  );

  test.each(selectRecordings('feeLimitTooHigh'))(
    '$fileName gets a limit within the maximum',
    async recording => {
      const {estimate} = await validateRecording(recording);

      expect(estimate?.feeLimitSun).toBeGreaterThanOrEqual(
        getEnergyCostSun(recording),
      );
      expect(estimate?.feeLimitSun).toBeLessThanOrEqual(
        getChainParameter(recording, 'getMaxFeeLimit'),
      );
    },
  );

  test.each(selectRecordings('unknownResource'))(
    '$fileName is not an intent',
    recording => {
      expect(() => getIntent(recording)).toThrow('tron_power');
    },
  );
});

describe('the broadcast reply', () => {
  test.each(selectRecordings('invalidEnvelope'))(
    "$fileName is a refusal with the node's reason",
    async ({broadcast, transaction}) => {
      const result = await createClientWithReply(
        broadcast,
      ).broadcastTransaction(transaction.signedHex);

      const {code, message} = broadcast;
      expect(result).toEqual({status: 'refused', code, message});
    },
  );

  test.each(selectRecordings('invalidEnvelope'))(
    '$fileName is unknown after a lost reply',
    async ({broadcast, transaction}) => {
      const {client} = createStubChainClient((_request, index) =>
        index === 0 ? new Response('', {status: 502}) : broadcast,
      );

      const result = await client.broadcastTransaction(transaction.signedHex);

      expect(result).toEqual({status: 'unknown'});
    },
  );

  test.each(selectRecordings('duplicate'))(
    '$fileName is unknown',
    async ({broadcast, transaction}) => {
      const result = await createClientWithReply(
        broadcast,
      ).broadcastTransaction(transaction.signedHex);

      expect(result).toEqual({status: 'unknown'});
    },
  );
});
