import {millisecondsInMinute} from 'date-fns/constants';

import {
  type AccountResources,
  getAvailableUnits,
} from '@app/core/chain/resources';
import {
  type ResourceCost,
  computeRecoveryDurationMs,
  countFreeTransactions,
} from '@app/core/staking/resource-recovery';
import {TRX_TRANSFER_COST} from '@app/core/staking/transfer-cost';
import {createCountOptions} from '@app/i18n/count-options';
import {t} from '@app/i18n/i18n';

import {ResourceMeter} from './resource-meter';
import {ButtonRow} from '../ui/button-row';
import {useIsLargeText} from '../ui/use-is-large-text';

interface ResourceMetersProps {
  resources: AccountResources;
  /** `null` while it is unknown, and on a network with no USDT. */
  usdtTransferCost: ResourceCost | null;
  areBalancesHidden: boolean;
}

/** Rounds up, because the text promises "within". */
function formatRecoveryDuration(durationMs: number): string {
  const minutes = Math.ceil(durationMs / millisecondsInMinute);
  return minutes < 60
    ? t('staking.meters.minutes', {count: minutes})
    : t('staking.meters.hours', {count: Math.ceil(minutes / 60)});
}

export function ResourceMeters({
  resources,
  usdtTransferCost,
  areBalancesHidden,
}: ResourceMetersProps) {
  const isLargeText = useIsLargeText();

  function describeFreeTransfers(asset: 'Usdt' | 'Trx', cost: ResourceCost) {
    const freeCount = countFreeTransactions(cost, resources);
    if (freeCount > 0n) {
      const text = t(
        `staking.meters.free${asset}`,
        createCountOptions(freeCount),
      );
      const hasEnergyForMore =
        cost.energyUnits > 0n &&
        getAvailableUnits(resources.energy) / cost.energyUnits > freeCount;
      return hasEnergyForMore
        ? t('staking.meters.limitedByBandwidth', {text})
        : text;
    }
    const durationMs = computeRecoveryDurationMs(cost, resources);
    return durationMs === null
      ? t(`staking.meters.no${asset}`)
      : t(`staking.meters.next${asset}`, {
          duration: formatRecoveryDuration(durationMs),
        });
  }

  return (
    <ButtonRow isStacked={isLargeText}>
      <ResourceMeter
        resource="energy"
        pools={[resources.energy]}
        caption={
          usdtTransferCost && describeFreeTransfers('Usdt', usdtTransferCost)
        }
        areBalancesHidden={areBalancesHidden}
      />
      <ResourceMeter
        resource="bandwidth"
        pools={[resources.stakedBandwidth, resources.freeBandwidth]}
        caption={describeFreeTransfers('Trx', TRX_TRANSFER_COST)}
        areBalancesHidden={areBalancesHidden}
      />
    </ButtonRow>
  );
}
