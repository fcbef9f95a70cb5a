import CloudOff from 'lucide-react-native/icons/cloud-off';

import {TRX, type Token} from '@app/core/tokens/token';
import type {IntentIssue} from '@app/core/transaction/issue';
import type {SendFailure} from '@app/core/transaction/send-result';
import {getChainErrorMessage} from '@app/i18n/chain-error-message';
import {t} from '@app/i18n/i18n';
import {describeIntentIssue} from '@app/i18n/intent-issue-text';
import {describeSendFailure} from '@app/i18n/send-failure-text';

import {Notice} from '../ui/notice';

interface ReviewNoticeProps {
  isOnline: boolean;
  loadError: Error | null;
  issue: IntentIssue | null;
  failure: SendFailure | null;
  token: Token | undefined;
  onRetry: () => void;
}

/** The one reason why Confirm is disabled, or why the last Confirm sent nothing. */
export function ReviewNotice({
  isOnline,
  loadError,
  issue,
  failure,
  token = TRX,
  onRetry,
}: ReviewNoticeProps) {
  if (!isOnline) {
    return <Notice icon={CloudOff} text={t('review.offline')} />;
  }
  if (loadError) {
    return (
      <Notice
        tone="error"
        title={t('review.loadError')}
        text={getChainErrorMessage(loadError)}
        action={{label: t('common.retry'), onPress: onRetry}}
      />
    );
  }
  if (issue) {
    const {title, message} = describeIntentIssue(issue, token);
    return <Notice tone="error" title={title} text={message} />;
  }
  if (failure) {
    const {title, message} = describeSendFailure(failure);
    const tone = failure.status === 'feeRose' ? 'warning' : 'error';
    return <Notice tone={tone} title={title} text={message} />;
  }
  return null;
}
