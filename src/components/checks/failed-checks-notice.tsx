import type {RecipientCheck} from '@app/core/recipients/recipient-check';
import {t} from '@app/i18n/i18n';

import {Notice} from '../ui/notice';

interface FailedChecksNoticeProps {
  check: RecipientCheck;
  symbol: string;
  onRetry: () => void;
}

export function FailedChecksNotice({
  check: {failedChecks},
  symbol,
  onRetry,
}: FailedChecksNoticeProps) {
  if (failedChecks.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title={t('checks.failed.title')}
      text={failedChecks
        .map(name => t(`checks.failed.${name}`, {symbol}))
        .join('\n')}
      action={{label: t('common.retry'), onPress: onRetry}}
    />
  );
}
