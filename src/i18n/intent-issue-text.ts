import {millisecondsInDay} from 'date-fns/constants';

import {shortenAddress} from '@app/core/address';
import {
  formatInteger,
  formatTokenAmount,
  formatTrx,
} from '@app/core/amount-format';
import type {Token} from '@app/core/tokens/token';
import type {IntentIssue} from '@app/core/transaction/issue';

import {t} from './i18n';
import {formatDeadline} from './time-format';

const MAX_REASON_LENGTH = 120;

export interface IssueText {
  title: string;
  message: string;
}

function getMessage(
  issue: IntentIssue,
  token: Pick<Token, 'decimals' | 'symbol'>,
): string {
  switch (issue.code) {
    case 'insufficientTrxForFee':
    case 'senderNotActivated':
      return t(`review.issues.${issue.code}.message`, {
        amount: formatTrx(issue.missingSun),
      });
    case 'feeUnpaidWithForeignKey':
      return t(`review.issues.${issue.code}.message`, {
        amount: formatTrx(issue.shortfallSun),
      });
    case 'amountBelowMinimum':
      return t(`review.issues.${issue.code}.message`, {
        amount: formatTrx(issue.minimumSun),
      });
    case 'insufficientBalance':
    case 'amountAboveStake':
    case 'amountAboveDelegatable':
    case 'amountAboveDelegated':
      return t(`review.issues.${issue.code}.message`, {
        amount: formatTrx(issue.availableSun),
      });
    case 'insufficientTokenBalance':
      return t(`review.issues.${issue.code}.message`, {
        amount: formatTokenAmount(issue.availableBaseUnits, token),
      });
    case 'memoTooLong':
      return t(`review.issues.${issue.code}.message`, {
        limit: issue.maxByteCount,
      });
    case 'tooManyUnstakes':
    case 'tooManyRepresentatives':
      return t(`review.issues.${issue.code}.message`, {limit: issue.maxCount});
    case 'votesAbovePower':
      return t(`review.issues.${issue.code}.message`, {
        limit: formatInteger(issue.votePower),
      });
    case 'lockTooLong':
      return t(`review.issues.${issue.code}.message`, {
        limit: Math.floor(issue.maxDurationMs / millisecondsInDay),
      });
    case 'lockTooShort':
    case 'delegationLocked':
      return t(`review.issues.${issue.code}.message`, {
        time: formatDeadline(issue.lockExpiryTimeMs),
      });
    case 'claimTooSoon':
      return t(`review.issues.${issue.code}.message`, {
        time: formatDeadline(issue.nextClaimTimeMs),
      });
    case 'unknownRepresentative':
      return t(`review.issues.${issue.code}.message`, {
        address: shortenAddress(issue.address),
      });
    case 'dryRunReverted':
      return issue.reason
        ? t('review.issues.dryRunReverted.messageWithReason', {
            reason: issue.reason.slice(0, MAX_REASON_LENGTH),
          })
        : t('review.issues.dryRunReverted.message');
    default:
      return t(`review.issues.${issue.code}.message`);
  }
}

/** `token` is the asset being sent, or `TRX` for a staking operation. */
export function describeIntentIssue(
  issue: IntentIssue,
  token: Pick<Token, 'decimals' | 'symbol'>,
): IssueText {
  return {
    title: t(`review.issues.${issue.code}.title`, {symbol: token.symbol}),
    message: getMessage(issue, token),
  };
}
