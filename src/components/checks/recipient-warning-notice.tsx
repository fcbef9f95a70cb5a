import type {RecipientWarning} from '@app/core/recipients/recipient-check';
import {t} from '@app/i18n/i18n';

import {LookalikeNotice} from './lookalike-notice';
import {Checkbox} from '../ui/checkbox';
import {Notice} from '../ui/notice';

interface RecipientWarningNoticeProps {
  address: string;
  warning: RecipientWarning;
  isAcknowledged: boolean;
  onChange: (isAcknowledged: boolean) => void;
  /** Receives the address that a lookalike imitates. `null` hides the offer. */
  onUseKnown: ((address: string) => void) | null;
}

export function RecipientWarningNotice({
  address,
  warning,
  isAcknowledged,
  onChange,
  onUseKnown,
}: RecipientWarningNoticeProps) {
  const checkbox = (
    <Checkbox
      label={t(`checks.${warning.code}.acknowledge`)}
      isChecked={isAcknowledged}
      onChange={onChange}
    />
  );
  if (warning.code === 'lookalike') {
    const {imitated} = warning;
    return (
      <LookalikeNotice
        address={address}
        imitated={imitated}
        onUseKnown={onUseKnown && (() => onUseKnown(imitated.address))}>
        {checkbox}
      </LookalikeNotice>
    );
  }
  return (
    <Notice
      tone="warning"
      title={t(`checks.${warning.code}.title`)}
      text={t(`checks.${warning.code}.text`)}>
      {checkbox}
    </Notice>
  );
}
