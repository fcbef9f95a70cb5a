import {FreeLaterNotice} from '@app/components/checks/free-later-notice';
import {computeWaitUntilFreeMs} from '@app/core/transaction/fee-checks';
import type {FeeEstimateQuery} from '@app/hooks/use-fee-estimate';
import {useServices} from '@app/hooks/use-services';

/** Says when recovered resources would cover the fee, if they would. */
export function FreeLaterHint({
  estimate,
  facts,
}: Pick<FeeEstimateQuery, 'estimate' | 'facts'>) {
  const {clock} = useServices();
  const waitMs =
    estimate && facts && computeWaitUntilFreeMs(estimate, facts.resources);
  return (
    waitMs !== null && (
      <FreeLaterNotice freeTimeMs={clock.getWallTimeMs() + waitMs} />
    )
  );
}
