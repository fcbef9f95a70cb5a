import {
  FreeLaterNotice,
  HighFeeNotice,
} from '@app/components/checks/fee-notices';
import {FailedChecksNotice} from '@app/components/checks/recipient-notice';
import {RecipientWarningNotice} from '@app/components/checks/recipient-warning-notice';
import {Text} from '@app/components/ui/text';
import {computeWaitUntilFreeMs} from '@app/core/transaction/fee-checks';
import type {FeeEstimateQuery} from '@app/hooks/use-fee-estimate';
import {useServices} from '@app/hooks/use-services';
import {t} from '@app/i18n/i18n';

import type {ReviewChecks} from './use-review-checks';

interface ReviewWarningsProps {
  checks: ReviewChecks;
  /** `null` while the recipient cannot be changed. */
  onChangeRecipient: ((address: string) => void) | null;
}

/** Warnings and failed checks lead the review, so a small phone shows them without scrolling. */
export function ReviewWarnings({
  checks,
  onChangeRecipient,
}: ReviewWarningsProps) {
  const {acknowledgements, highFee, recipientAddress, recipientCheck} = checks;
  return (
    <>
      {recipientCheck?.warnings.map(warning => (
        <RecipientWarningNotice
          key={warning.code}
          address={recipientAddress}
          warning={warning}
          isAcknowledged={acknowledgements.isAcknowledged(warning)}
          onChange={value => acknowledgements.setAcknowledged(warning, value)}
          onUseKnown={onChangeRecipient}
        />
      ))}
      {highFee && <HighFeeNotice {...highFee} />}
      {recipientCheck && (
        <FailedChecksNotice
          check={recipientCheck}
          symbol={checks.symbol}
          onRetry={checks.refetchFailedChecks}
        />
      )}
    </>
  );
}

interface ReviewHintProps extends Pick<FeeEstimateQuery, 'estimate' | 'facts'> {
  checks: ReviewChecks;
  /** False when the footer already shows another reason why Confirm is disabled. */
  isValid: boolean;
}

/** One message beside Confirm, where no screen size hides it: what Confirm waits for, or when it is free. */
export function ReviewHint({
  checks,
  isValid,
  estimate,
  facts,
}: ReviewHintProps) {
  const {clock} = useServices();
  if (isValid && (checks.isPending || checks.needsAcknowledgement)) {
    return (
      <Text variant="caption" color="textSecondary" align="center">
        {t(checks.isPending ? 'checks.pending' : 'checks.acknowledgeHint')}
      </Text>
    );
  }
  const waitMs =
    estimate && facts && computeWaitUntilFreeMs(estimate, facts.resources);
  return waitMs === null ? null : (
    <FreeLaterNotice freeTimeMs={clock.getWallTimeMs() + waitMs} />
  );
}
