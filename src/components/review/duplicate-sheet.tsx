import {
  type TrackedTransaction,
  isPending,
} from '@app/core/transaction/tracked-transaction';
import {t} from '@app/i18n/i18n';
import {formatTime} from '@app/i18n/time-format';

import {ConfirmationSheet} from '../ui/confirmation-sheet';

interface DuplicateSheetProps {
  /** The earlier payment. The sheet is visible while it is set. */
  transaction: TrackedTransaction | null;
  amountText: string;
  onConfirm: () => void;
  onCancel: () => void;
}

function describeDuplicate(transaction: TrackedTransaction, amount: string) {
  const values = {amount, time: formatTime(transaction.createdTimeMs)};
  return isPending(transaction)
    ? t('review.duplicate.pending', values)
    : t('review.duplicate.confirmed', values);
}

export function DuplicateSheet({
  transaction,
  amountText,
  onConfirm,
  onCancel,
}: DuplicateSheetProps) {
  return (
    <ConfirmationSheet
      isVisible={transaction !== null}
      title={t('review.duplicate.title')}
      text={transaction ? describeDuplicate(transaction, amountText) : ''}
      confirmLabel={t('review.duplicate.confirm')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
