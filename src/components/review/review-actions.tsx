import type {BiometryType} from '@app/core/lock/biometry-type';
import {t} from '@app/i18n/i18n';

import {BIOMETRY_ICONS} from '../lock/biometry-icons';
import {Button} from '../ui/button';
import {ButtonRow} from '../ui/button-row';
import {useIsCompactHeight} from '../ui/use-is-compact-height';
import {useIsLargeText} from '../ui/use-is-large-text';

interface ReviewActionsProps {
  /** `null` when Confirm asks for the passcode. */
  biometryType: BiometryType | null;
  isConfirmEnabled: boolean;
  isSending: boolean;
  onConfirm: () => void;
  /** Set when the sender lacks TRX for the fee. */
  onReceive: (() => void) | null;
}

export function ReviewActions({
  biometryType,
  isConfirmEnabled,
  isSending,
  onConfirm,
  onReceive,
}: ReviewActionsProps) {
  const isCompactHeight = useIsCompactHeight();
  const isLargeText = useIsLargeText();
  const receiveButton = onReceive && (
    <Button
      label={t('review.receiveTrx')}
      variant="secondary"
      onPress={onReceive}
    />
  );
  const confirmButton = (
    <Button
      label={t('review.confirm')}
      icon={
        biometryType && isConfirmEnabled
          ? BIOMETRY_ICONS[biometryType]
          : undefined
      }
      isDisabled={!isConfirmEnabled}
      isLoading={isSending}
      onPress={onConfirm}
    />
  );
  return (
    <ButtonRow isStacked={!isCompactHeight || isLargeText}>
      {receiveButton}
      {confirmButton}
    </ButtonRow>
  );
}
