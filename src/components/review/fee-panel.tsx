import {View} from 'react-native';

import {formatInteger, formatTrx} from '@app/core/amount-format';
import type {FeeEstimate, ResourceCharge} from '@app/core/transaction/fee';
import {t} from '@app/i18n/i18n';

import {DetailRow} from '../ui/detail-row';
import {Divider} from '../ui/divider';
import {Panel} from '../ui/panel';
import {Skeleton} from '../ui/skeleton';
import {Text} from '../ui/text';

function ResourceRow({label, charge}: {label: string; charge: ResourceCharge}) {
  const isCovered = charge.feeSun === 0n;
  return (
    <DetailRow
      label={label}
      value={
        <>
          {formatInteger(charge.units)}
          {' · '}
          <Text weight="medium" color={isCovered ? 'accent' : 'textPrimary'}>
            {isCovered ? t('review.fee.covered') : formatTrx(charge.feeSun)}
          </Text>
        </>
      }
    />
  );
}

interface FeePanelProps {
  estimate: FeeEstimate;
  /** The value of the total, or `null` without a price. */
  fiatText: string | null;
}

export function FeePanel({estimate, fiatText}: FeePanelProps) {
  const {energy, activationFeeSun, memoFeeSun, totalFeeSun} = estimate;
  return (
    <Panel padding="rows">
      <ResourceRow
        label={t('review.fee.bandwidth')}
        charge={estimate.bandwidth}
      />
      {energy.units > 0n && (
        <ResourceRow label={t('review.fee.energy')} charge={energy} />
      )}
      {activationFeeSun > 0n && (
        <DetailRow
          label={t('review.fee.activation')}
          value={formatTrx(activationFeeSun)}
        />
      )}
      {memoFeeSun > 0n && (
        <DetailRow label={t('review.fee.memo')} value={formatTrx(memoFeeSun)} />
      )}
      <Divider />
      <DetailRow
        label={t('review.fee.burned')}
        isEmphasized
        value={
          <>
            {formatTrx(totalFeeSun)}
            {totalFeeSun > 0n && fiatText !== null && (
              <Text color="textSecondary"> {fiatText}</Text>
            )}
          </>
        }
      />
    </Panel>
  );
}

export function FeePanelSkeleton({hasEnergy}: {hasEnergy: boolean}) {
  const placeholder = <Skeleton width={104} height={16} />;
  return (
    <View accessible role="progressbar" aria-label={t('review.fee.loading')}>
      <Panel padding="rows">
        <DetailRow label={t('review.fee.bandwidth')} trailing={placeholder} />
        {hasEnergy && (
          <DetailRow label={t('review.fee.energy')} trailing={placeholder} />
        )}
        <Divider />
        <DetailRow label={t('review.fee.burned')} trailing={placeholder} />
      </Panel>
    </View>
  );
}
