import {MINUS_SIGN} from '@app/core/amount-format';
import {
  type HistoryEntry,
  getEntryAmount,
  isPayoutOperation,
  isSpenderTransfer,
  isTransferOperation,
  isUnlimitedAllowance,
  isUnsuccessful,
} from '@app/core/history/history-entry';
import {sumVotes} from '@app/core/staking/votes';
import {isPayment} from '@app/core/transaction/payment';

import {t} from './i18n';
import {formatVoteCount} from './staking-text';

const TRANSFER_TITLE_KEYS = {
  in: 'received',
  out: 'sent',
  self: 'self',
} as const;
const SIGNS = {in: '+', out: MINUS_SIGN, self: ''};

export function getEntryTitle(entry: HistoryEntry): string {
  const {operation, direction} = entry;
  if (entry.suspicion) {
    return t('history.titles.suspicious');
  }
  if (isUnsuccessful(entry)) {
    return isPayment(operation)
      ? t('history.titles.notSent')
      : t(`history.types.${operation.type}`);
  }
  switch (operation.type) {
    case 'transfer':
    case 'tokenTransfer':
      return t(
        `history.titles.${isSpenderTransfer(entry) ? 'spender' : TRANSFER_TITLE_KEYS[direction]}`,
      );
    case 'approval':
      return t(
        `history.titles.${operation.amountBaseUnits === 0n ? 'approvalRevoked' : 'approval'}`,
      );
    case 'delegate':
      return t(
        `history.titles.${direction === 'in' ? 'delegationReceived' : 'delegate'}`,
      );
    case 'undelegate':
      return t(
        `history.titles.${direction === 'in' ? 'delegationEnded' : 'undelegate'}`,
      );
    default:
      return t(`history.titles.${operation.type}`);
  }
}

/** Empty unless the entry changes what the address owns. */
export function getAmountSign(entry: HistoryEntry): string {
  if (isUnsuccessful(entry) || entry.suspicion) {
    return '';
  }
  if (isPayoutOperation(entry.operation)) {
    return SIGNS.in;
  }
  return isTransferOperation(entry.operation) ? SIGNS[entry.direction] : '';
}

/** "−250.00 USDT", "Unlimited USDT" or "18,000 votes". `null` for an entry with no amount. */
export function formatEntryAmount(
  entry: HistoryEntry,
  formatAmount: (amountBaseUnits: bigint, decimals: number) => string,
): string | null {
  const {operation, token} = entry;
  if (operation.type === 'vote') {
    return formatVoteCount(sumVotes(operation.votes));
  }
  const amount = getEntryAmount(entry);
  if (amount === null) {
    return null;
  }
  if (token === null) {
    return t('history.row.unknownToken');
  }
  if (operation.type === 'approval' && isUnlimitedAllowance(amount)) {
    return t('history.row.unlimited', {symbol: token.symbol});
  }
  return `${getAmountSign(entry)}${formatAmount(amount, token.decimals)} ${token.symbol}`;
}
