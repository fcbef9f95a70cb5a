import {FreeLaterNotice} from '@app/components/checks/free-later-notice';
import {Text} from '@app/components/ui/text';
import {useIsCompactHeight} from '@app/components/ui/use-is-compact-height';
import {computeWaitUntilFreeMs} from '@app/core/transaction/fee-checks';
import type {FeeEstimateQuery} from '@app/hooks/use-fee-estimate';
import {useServices} from '@app/hooks/use-services';
import {describeNetworkFee} from '@app/i18n/fee-text';
import {t} from '@app/i18n/i18n';

import type {ReviewChecks} from './use-review-checks';

interface ReviewHintProps extends Pick<FeeEstimateQuery, 'estimate' | 'facts'> {
  checks: ReviewChecks;
  /** False when the footer already shows another reason why Confirm is disabled. */
  isValid: boolean;
  feeFiatText: string | null;
}

/** Text beside Confirm, where no screen size hides it: what Confirm waits for, or else its fee and when it is free. */
export function ReviewHint({
  checks,
  isValid,
  estimate,
  facts,
  feeFiatText,
}: ReviewHintProps) {
  const {clock} = useServices();
  const isCompact = useIsCompactHeight();
  if (isValid && (checks.isPending || checks.needsAcknowledgement)) {
    return (
      <Text variant="caption" color="textSecondary" align="center">
        {t(checks.isPending ? 'checks.pending' : 'checks.acknowledgeHint')}
      </Text>
    );
  }
  const waitMs =
    estimate && facts && computeWaitUntilFreeMs(estimate, facts.resources);
  const feeSun = estimate?.totalFeeSun ?? 0n;
  const hasWarning = Boolean(
    checks.highFee || checks.recipientCheck?.warnings.length,
  );
  const canFeePanelBeOffscreen = isCompact || hasWarning;
  const isFeeRepeated = isValid && feeSun > 0n && canFeePanelBeOffscreen;
  return (
    <>
      {waitMs !== null && (
        <FreeLaterNotice freeTimeMs={clock.getWallTimeMs() + waitMs} />
      )}
      {isFeeRepeated && (
        <Text
          variant="caption"
          weight="semibold"
          align="center"
          maxFontSizeMultiplier={1.5}>
          {describeNetworkFee(feeSun, feeFiatText)}
        </Text>
      )}
    </>
  );
}
