import CloudOff from 'lucide-react-native/icons/cloud-off';
import Flame from 'lucide-react-native/icons/flame';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Zap from 'lucide-react-native/icons/zap';

import {Notice} from '@app/components/ui/notice';
import {formatTrx} from '@app/core/amount-format';
import type {Token} from '@app/core/tokens/token';
import type {FeeEstimate} from '@app/core/transaction/fee';
import {type IntentIssue, isMissingTrxIssue} from '@app/core/transaction/issue';
import {getChainErrorMessage} from '@app/i18n/chain-error-message';
import {describeNetworkFee} from '@app/i18n/fee-text';
import {t} from '@app/i18n/i18n';
import {describeIntentIssue} from '@app/i18n/intent-issue-text';

interface FeeNoticeProps {
  token: Pick<Token, 'decimals' | 'symbol'>;
  isOnline: boolean;
  /** False while the amount is empty or invalid. */
  hasAmount: boolean;
  estimate: FeeEstimate | null;
  issue: IntentIssue | null;
  error: Error | null;
  /** The fiat value of `estimate.totalFeeSun`. */
  fiatText: string | null;
  onRetry: () => void;
}

function describeExtraFees({activationFeeSun, memoFeeSun}: FeeEstimate) {
  const activationFee = formatTrx(activationFeeSun);
  const memoFee = formatTrx(memoFeeSun);
  if (activationFeeSun === 0n) {
    return memoFeeSun === 0n ? undefined : t('send.fee.memo', {memoFee});
  }
  return memoFeeSun === 0n
    ? t('send.fee.activation', {activationFee})
    : t('send.fee.activationAndMemo', {activationFee, memoFee});
}

/** The network fee of the amount being entered, or why there is none to show. */
export function FeeNotice({
  token,
  isOnline,
  hasAmount,
  estimate,
  issue,
  error,
  fiatText,
  onRetry,
}: FeeNoticeProps) {
  if (!isOnline) {
    return <Notice icon={CloudOff} text={t('send.fee.offline')} />;
  }
  if (error) {
    return (
      <Notice
        tone="error"
        text={getChainErrorMessage(error)}
        action={{label: t('common.retry'), onPress: onRetry}}
      />
    );
  }
  if (issue && issue.code !== 'amountZero') {
    const {title, message} = describeIntentIssue(issue, token);
    const tone = isMissingTrxIssue(issue) ? 'warning' : 'error';
    return <Notice tone={tone} title={title} text={message} />;
  }
  if (!hasAmount) {
    return <Notice text={t('send.fee.waiting')} />;
  }
  if (!estimate) {
    return <Notice icon={Hourglass} text={t('send.fee.loading')} />;
  }
  if (estimate.totalFeeSun === 0n) {
    const text =
      estimate.energy.units > 0n
        ? t('send.fee.coveredByEnergy')
        : t('send.fee.coveredByBandwidth');
    return <Notice tone="success" icon={Zap} text={text} />;
  }
  return (
    <Notice
      icon={Flame}
      title={describeNetworkFee(estimate.totalFeeSun, fiatText)}
      text={describeExtraFees(estimate)}
    />
  );
}
