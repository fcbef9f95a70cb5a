import type {RankedRepresentative} from '@app/core/staking/representative-ranking';
import {t} from '@app/i18n/i18n';

import {Notice} from '../ui/notice';

interface NonPayingNoticeProps {
  representatives: readonly RankedRepresentative[];
  action?: {label: string; onPress: () => void};
}

/** Warns of votes that earn nothing. Renders `null` for an empty list. */
export function NonPayingNotice({
  representatives,
  action,
}: NonPayingNoticeProps) {
  const [first] = representatives;
  return first ? (
    <Notice
      tone="warning"
      title={t('staking.notices.nonPaying', {
        count: representatives.length,
        name: first.name,
      })}
      text={t('staking.notices.nonPayingText')}
      action={action}
    />
  ) : null;
}
