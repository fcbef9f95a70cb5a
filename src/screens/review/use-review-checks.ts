import {useState} from 'react';

import type {ClassifiedToken} from '@app/core/tokens/token-classification';
import {findHighFeeCause} from '@app/core/transaction/fee-checks';
import type {TransactionIntent} from '@app/core/transaction/intent';
import {isMissingTrxIssue} from '@app/core/transaction/issue';
import {useAcknowledgements} from '@app/hooks/use-acknowledgements';
import type {FeeEstimateQuery} from '@app/hooks/use-fee-estimate';
import {useRecipientCheck} from '@app/hooks/use-recipient-check';
import {t} from '@app/i18n/i18n';

export type ReviewChecks = ReturnType<typeof useReviewChecks>;

/** The recipient and fee checks of a review, and what the user has acknowledged. */
export function useReviewChecks(
  intent: TransactionIntent,
  {estimate, issue}: Pick<FeeEstimateQuery, 'estimate' | 'issue'>,
  token: ClassifiedToken | null | undefined,
) {
  const {check, refetchFailedChecks} = useRecipientCheck(intent);
  const recipientAddress =
    'recipientAddress' in intent ? intent.recipientAddress : '';
  const acknowledgements = useAcknowledgements(recipientAddress);
  // An amount rather than a flag: a higher maximum needs a new acknowledgement.
  const [acceptedFeeSun, setAcceptedFeeSun] = useState<bigint | null>(null);

  // A blocked transaction shows only the reason.
  const isBlocked = issue !== null && !isMissingTrxIssue(issue);
  const recipientCheck = isBlocked ? null : check;
  const warnings = recipientCheck?.warnings ?? [];

  const cause =
    estimate &&
    token &&
    findHighFeeCause(estimate, token.status !== 'verified');
  const highFee = cause && {
    cause,
    estimate,
    isAccepted: acceptedFeeSun !== null && estimate.maxFeeSun <= acceptedFeeSun,
    onChange: (isAccepted: boolean) =>
      setAcceptedFeeSun(isAccepted ? estimate.maxFeeSun : null),
  };

  return {
    recipientAddress,
    symbol: token?.symbol ?? t('tokens.unknownToken'),
    recipientCheck,
    refetchFailedChecks,
    acknowledgements,
    highFee,
    isPending: recipientCheck?.isPending === true,
    needsAcknowledgement:
      !warnings.every(acknowledgements.isAcknowledged) ||
      highFee?.isAccepted === false,
  };
}
