import type {ReactNode} from 'react';

import {t} from '@app/i18n/i18n';

import {Button} from './button';
import {Sheet} from './sheet';
import {Text} from './text';

interface ConfirmationSheetProps {
  isVisible: boolean;
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet stays open until the owner sets `isVisible` to false. */
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  /** A warning above the text. */
  notice?: ReactNode;
  /** Content below the text, such as a `Notice` or a `Checkbox`. */
  children?: ReactNode;
}

/** Asks before an action that is hard to undo. */
export function ConfirmationSheet({
  isVisible,
  title,
  text,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  onConfirm,
  onCancel,
  isDestructive = false,
  notice,
  children,
}: ConfirmationSheetProps) {
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onCancel}
      title={title}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel}
            variant="text"
            size="medium"
            onPress={onCancel}
          />
        </>
      }>
      {notice}
      <Text color="textSecondary">{text}</Text>
      {children}
    </Sheet>
  );
}
