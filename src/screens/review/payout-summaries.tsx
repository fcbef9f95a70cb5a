import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Gift from 'lucide-react-native/icons/gift';

import {StakingHero} from '@app/components/review/staking-hero';
import {DetailRow} from '@app/components/ui/detail-row';
import {Panel} from '@app/components/ui/panel';
import {formatTrx} from '@app/core/amount-format';
import {sumUnstakes} from '@app/core/chain/account';
import {partitionUnstakes} from '@app/core/staking/stake-effects';
import {getFact} from '@app/core/transaction/facts';
import {t} from '@app/i18n/i18n';

import {OwnerRow} from './owner-row';
import type {SummaryProps} from './summary-props';

export function WithdrawSummary({intent, facts}: SummaryProps<'withdraw'>) {
  const unstakes =
    facts &&
    partitionUnstakes(
      facts.account?.unstakes ?? [],
      getFact(facts, 'headTimeMs'),
    );

  return (
    <>
      <StakingHero
        icon={ArrowDownToLine}
        amountText={unstakes && formatTrx(sumUnstakes(unstakes.matured))}
        description={t('staking.review.withdrawSubtitle')}
      />
      <Panel padding="rows">
        <OwnerRow address={intent.ownerAddress} />
        {unstakes && unstakes.pending.length > 0 && (
          <DetailRow
            label={t('staking.review.stillUnfreezing')}
            value={formatTrx(sumUnstakes(unstakes.pending))}
          />
        )}
      </Panel>
    </>
  );
}

export function ClaimSummary({intent, facts}: SummaryProps<'claim'>) {
  return (
    <>
      <StakingHero
        icon={Gift}
        amountText={facts && formatTrx(getFact(facts, 'rewardSun'))}
        description={t('staking.review.claimSubtitle')}
      />
      <Panel padding="rows">
        <OwnerRow address={intent.ownerAddress} />
        <DetailRow
          label={t('staking.review.nextClaim')}
          value={t('staking.review.nextClaimValue')}
        />
      </Panel>
    </>
  );
}
