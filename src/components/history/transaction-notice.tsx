import Clock from 'lucide-react-native/icons/clock';

import {Notice} from '@app/components/ui/notice';
import {formatTokenAmount} from '@app/core/amount-format';
import {
  type HistoryEntry,
  isSpenderTransfer,
  isUnlimitedAllowance,
} from '@app/core/history/history-entry';
import {t} from '@app/i18n/i18n';

interface TransactionNoticeProps {
  entry: HistoryEntry;
  /** True once a pending transaction has outlasted the tracker's polling. */
  isOverdue: boolean;
}

type NoticeName =
  | NonNullable<HistoryEntry['suspicion'] | HistoryEntry['failure']>
  | 'expired'
  | 'incoming'
  | 'overdue'
  | 'pending'
  | 'spender';

function getNoticeText(name: NoticeName) {
  return {
    title: t(`history.notices.${name}.title`),
    text: t(`history.notices.${name}.text`),
  };
}

/** Says what the entry means and what to do. An ordinary confirmed entry has no notice. */
export function TransactionNotice({entry, isOverdue}: TransactionNoticeProps) {
  const {operation, status, suspicion} = entry;
  if (suspicion) {
    return <Notice tone="warning" {...getNoticeText(suspicion)} />;
  }
  if (status === 'expired') {
    return <Notice tone="error" {...getNoticeText('expired')} />;
  }
  if (status === 'failed') {
    return <Notice tone="error" {...getNoticeText(entry.failure ?? 'other')} />;
  }
  if (isSpenderTransfer(entry)) {
    return <Notice tone="warning" {...getNoticeText('spender')} />;
  }
  if (operation.type === 'approval' && operation.amountBaseUnits > 0n) {
    const text =
      isUnlimitedAllowance(operation.amountBaseUnits) || entry.token === null
        ? t('history.notices.approval.unlimitedText')
        : t('history.notices.approval.text', {
            amount: formatTokenAmount(operation.amountBaseUnits, entry.token),
          });
    return (
      <Notice
        tone="warning"
        title={t('history.notices.approval.title')}
        text={text}
      />
    );
  }
  if (status === 'confirmed') {
    return null;
  }
  return isOverdue ? (
    <Notice tone="warning" {...getNoticeText('overdue')} />
  ) : (
    <Notice
      icon={Clock}
      {...getNoticeText(entry.origin === 'foreign' ? 'incoming' : 'pending')}
    />
  );
}
