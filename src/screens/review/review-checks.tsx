import {
  FreeLaterNotice,
  HighFeeNotice,
} from '@app/components/checks/fee-notices';
import {
  FailedChecksNotice,
  RecipientNotice,
} from '@app/components/checks/recipient-notice';
import {RecipientWarningNotice} from '@app/components/checks/recipient-warning-notice';
import {computeWaitUntilFreeMs} from '@app/core/transaction/fee-checks';
import type {FeeEstimateQuery} from '@app/hooks/use-fee-estimate';
import {useIsOnline} from '@app/hooks/use-is-online';
import {useServices} from '@app/hooks/use-services';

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

interface ReviewFindingsProps extends Pick<
  FeeEstimateQuery,
  'estimate' | 'facts'
> {
  checks: ReviewChecks;
}

/** What the checks found that needs no acknowledgement. */
export function ReviewFindings(props: ReviewFindingsProps) {
  const {checks, estimate, facts} = props;
  const {clock} = useServices();
  // Offline, no check is in progress, and the footer says why.
  const isPaused = !useIsOnline() && checks.isPending;
  const waitMs =
    estimate && facts && computeWaitUntilFreeMs(estimate, facts.resources);
  return (
    <>
      {checks.recipientCheck && !isPaused && (
        <RecipientNotice check={checks.recipientCheck} symbol={checks.symbol} />
      )}
      {waitMs !== null && (
        <FreeLaterNotice freeTimeMs={clock.getWallTimeMs() + waitMs} />
      )}
    </>
  );
}
