import {t} from '@app/i18n/i18n';

import {ConfirmationSheet} from './confirmation-sheet';

interface DiscardSheetProps {
  isVisible: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a form with unsaved text closes. It takes the `sheetProps` of `useDiscardGuard`. */
export function DiscardSheet(props: DiscardSheetProps) {
  return (
    <ConfirmationSheet
      {...props}
      title={t('common.discard.title')}
      text={t('common.discard.text')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.keepEditing')}
    />
  );
}
