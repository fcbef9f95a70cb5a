import {Text} from '@app/components/ui/text';
import {useIsCompactHeight} from '@app/components/ui/use-is-compact-height';
import type {FeeEstimateQuery} from '@app/hooks/use-fee-estimate';
import {describeNetworkFee} from '@app/i18n/fee-text';
import {t} from '@app/i18n/i18n';

import type {ReviewChecks} from './use-review-checks';

interface ReviewHintProps extends Pick<FeeEstimateQuery, 'estimate'> {
  checks: ReviewChecks;
  /** False when the footer already shows another reason why Confirm is disabled. */
  isValid: boolean;
  feeFiatText: string | null;
}

/** Text beside Confirm, where no screen size hides it: what Confirm waits for, or else its fee. */
export function ReviewHint({
  checks,
  isValid,
  estimate,
  feeFiatText,
}: ReviewHintProps) {
  const isCompact = useIsCompactHeight();
  if (isValid && (checks.isPending || checks.needsAcknowledgement)) {
    return (
      <Text variant="caption" color="textSecondary" align="center">
        {t(checks.isPending ? 'checks.pending' : 'checks.acknowledgeHint')}
      </Text>
    );
  }
  const feeSun = estimate?.totalFeeSun ?? 0n;
  const hasWarning = Boolean(
    checks.highFee || checks.recipientCheck?.warnings.length,
  );
  const canFeePanelBeOffscreen = isCompact || hasWarning;
  const isFeeRepeated = isValid && feeSun > 0n && canFeePanelBeOffscreen;
  return (
    isFeeRepeated && (
      <Text
        variant="caption"
        weight="semibold"
        align="center"
        maxFontSizeMultiplier={1.5}>
        {describeNetworkFee(feeSun, feeFiatText)}
      </Text>
    )
  );
}
