import {observer} from 'mobx-react-lite';
import type {ReactNode} from 'react';

import {AmountForm} from '@app/components/send/amount-form';
import {FeeNotice} from '@app/components/send/fee-notice';
import {TrxLabel} from '@app/components/staking/trx-label';
import {Button} from '@app/components/ui/button';
import {Notice} from '@app/components/ui/notice';
import {useIsCompactHeight} from '@app/components/ui/use-is-compact-height';
import {useToast} from '@app/components/ui/use-toast';
import {formatTrx} from '@app/core/amount-format';
import {TRX, type Token} from '@app/core/tokens/token';
import type {IntentOf} from '@app/core/transaction/intent';
import {type IntentIssue, isMissingTrxIssue} from '@app/core/transaction/issue';
import {useClipboardReader} from '@app/hooks/use-clipboard-reader';
import type {FeeEstimateQuery} from '@app/hooks/use-fee-estimate';
import {useFiat} from '@app/hooks/use-fiat';
import {useIsOnline} from '@app/hooks/use-is-online';
import {useStores} from '@app/hooks/use-stores';
import {t} from '@app/i18n/i18n';
import {describeIntentIssue} from '@app/i18n/intent-issue-text';
import {maskAmount} from '@app/i18n/mask-amount';
import {FlowHeader} from '@app/screens/common/flow-header';
import {useOpenReview} from '@app/screens/common/use-open-review';

interface StakingAmountFormProps {
  intent: IntentOf<'stake' | 'unstake' | 'delegate' | 'undelegate'>;
  fee: FeeEstimateQuery;
  summary: ReactNode;
  /** The default names TRX. */
  chip?: ReactNode;
  /** The unit of `text`. The default is TRX. */
  unit?: Pick<Token, 'decimals' | 'symbol'>;
  text: string;
  onChangeText: (text: string) => void;
  /** What the amount adds or removes. It is shown once there is an amount. */
  caption: string | null;
  /** Follows `caption`, except in the compact layout, whose line is too short. */
  captionSuffix?: string | null;
  /** Shown unless there is a problem or a fee to report. */
  hint: string | null;
  /** `null` without `fee.facts`. */
  availableSun: bigint | null;
  /** Shows `availableSun` in `unit`. */
  formatAvailable?: (availableSun: bigint) => string;
  /** What Max enters. The default is `availableSun`. */
  maxSun?: bigint | null;
  onMax: (maxSun: bigint) => void;
}

function isEmptyAmountIssue({code}: IntentIssue): boolean {
  return code === 'amountZero' || code === 'amountBelowMinimum';
}

/** The amount step that stake, unstake, delegate and undelegate share. */
export const StakingAmountForm = observer(
  ({
    intent,
    fee,
    chip = <TrxLabel />,
    unit = TRX,
    caption,
    captionSuffix,
    hint,
    availableSun,
    formatAvailable = formatTrx,
    maxSun = availableSun,
    onMax,
    ...formProps
  }: StakingAmountFormProps) => {
    const {areBalancesHidden} = useStores().settings.values;
    const {showToast} = useToast();
    const fiat = useFiat({isCacheOnly: true});
    const isCompact = useIsCompactHeight();
    const isOnline = useIsOnline();
    const openReview = useOpenReview();
    const readClipboard = useClipboardReader();

    const {estimate, error} = fee;
    const hasAmount = intent.amountSun > 0n;
    const issue =
      !hasAmount && fee.issue && isEmptyAmountIssue(fee.issue)
        ? null
        : fee.issue;
    // Review explains missing TRX and leads to Receive, so that issue does not block it.
    const blockingText =
      issue && !isMissingTrxIssue(issue)
        ? describeIntentIssue(issue, TRX)
        : null;
    const fullCaption =
      captionSuffix && !isCompact ? `${caption} · ${captionSuffix}` : caption;
    const isUnavailable = !isOnline || error !== null;

    function renderNotice() {
      if (isUnavailable || estimate?.totalFeeSun || isMissingTrxIssue(issue)) {
        return (
          <FeeNotice
            token={TRX}
            isOnline={isOnline}
            hasAmount={hasAmount}
            estimate={estimate}
            issue={issue}
            error={error}
            fiatText={
              estimate && fiat.formatValue(TRX.id, estimate.totalFeeSun)
            }
            onRetry={fee.refetch}
          />
        );
      }
      if (issue?.code === 'insufficientBalance') {
        // The issue's message would repeat the available amount above it.
        return <Notice text={t('staking.form.lowerAmount')} />;
      }
      const revealsHiddenAmount =
        areBalancesHidden && issue !== null && 'availableSun' in issue;
      const text =
        blockingText && !revealsHiddenAmount ? blockingText.message : hint;
      return text !== null && <Notice text={text} />;
    }

    function getAvailableText() {
      if (availableSun === null) {
        return isUnavailable ? '' : undefined;
      }
      return t(`staking.${intent.type}.available`, {
        amount: maskAmount(formatAvailable(availableSun), areBalancesHidden),
      });
    }

    return (
      <AmountForm
        {...formProps}
        header={<FlowHeader title={t(`staking.actions.${intent.type}`)} />}
        token={unit}
        chip={chip}
        caption={hasAmount ? fullCaption : null}
        error={blockingText?.title ?? null}
        availableText={getAvailableText()}
        isMaxDisabled={maxSun === null || !isOnline}
        onMax={() =>
          maxSun
            ? onMax(maxSun)
            : showToast(t('staking.form.nothingAvailable'), 'error')
        }
        readClipboard={readClipboard}
        notice={renderNotice()}
        submitButton={
          <Button
            label={t('staking.actions.review')}
            isDisabled={isUnavailable || estimate === null}
            onPress={() => openReview(intent)}
          />
        }
      />
    );
  },
);
