import {FailedChecksNotice} from '@app/components/checks/failed-checks-notice';
import {HighFeeNotice} from '@app/components/checks/high-fee-notice';
import {RecipientWarningNotice} from '@app/components/checks/recipient-warning-notice';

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
