import LockOpen from 'lucide-react-native/icons/lock-open';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import {ResourceChangeRow} from '@app/components/review/resource-change-row';
import {StakingHero} from '@app/components/review/staking-hero';
import {RESOURCE_APPEARANCE} from '@app/components/staking/resource-appearance';
import {RevokedVotesNotice} from '@app/components/staking/revoked-votes-notice';
import {DetailRow} from '@app/components/ui/detail-row';
import {Notice} from '@app/components/ui/notice';
import {Panel} from '@app/components/ui/panel';
import {formatTrx} from '@app/core/amount-format';
import {RESOURCES} from '@app/core/chain/account';
import {
  computeCancelEffect,
  computeStakeEffect,
  computeUnstakeEffect,
} from '@app/core/staking/stake-effects';
import {t} from '@app/i18n/i18n';
import {formatDeadline} from '@app/i18n/time-format';

import {OwnerRow} from './owner-row';
import type {SummaryProps} from './summary-props';

function WithdrawnRow({amountSun}: {amountSun: bigint}) {
  return amountSun > 0n ? (
    <DetailRow
      label={t('staking.review.alsoWithdrawn')}
      value={formatTrx(amountSun)}
    />
  ) : null;
}

export function StakeSummary({intent, facts}: SummaryProps<'stake'>) {
  const {resource} = intent;
  const effect = facts && computeStakeEffect(intent, facts);

  return (
    <>
      <StakingHero
        icon={RESOURCE_APPEARANCE[resource].icon}
        amountText={formatTrx(intent.amountSun)}
        description={t('staking.review.stakeSubtitle', {
          resource: t(`staking.resourcesInSentence.${resource}`),
        })}
      />
      <Panel padding="rows">
        <OwnerRow address={intent.ownerAddress} />
        {effect && (
          <>
            <ResourceChangeRow subject={resource} change={effect.units} />
            <ResourceChangeRow subject="votes" change={effect.votePower} />
            <DetailRow
              label={t('staking.review.waitingPeriod')}
              value={t('staking.dayCount', {
                count: facts.parameters.unstakeDelayDays,
              })}
            />
          </>
        )}
      </Panel>
    </>
  );
}

export function UnstakeSummary({intent, facts}: SummaryProps<'unstake'>) {
  const {resource} = intent;
  const effect = facts && computeUnstakeEffect(intent, facts);

  return (
    <>
      <StakingHero
        icon={LockOpen}
        amountText={formatTrx(intent.amountSun)}
        description={t('staking.review.unstakeSubtitle', {
          resource: t(`staking.resourcesInSentence.${resource}`),
        })}
      />
      {effect && facts.account && (
        <RevokedVotesNotice account={facts.account} effect={effect} />
      )}
      <Panel padding="rows">
        <OwnerRow address={intent.ownerAddress} />
        {effect && (
          <>
            <DetailRow
              label={t('staking.review.unlock')}
              value={formatDeadline(effect.unlockTimeMs)}
            />
            <ResourceChangeRow subject={resource} change={-effect.units} />
            <ResourceChangeRow subject="votes" change={-effect.votePower} />
            <WithdrawnRow amountSun={effect.withdrawnSun} />
          </>
        )}
      </Panel>
    </>
  );
}

export function CancelUnstakesSummary({
  intent,
  facts,
}: SummaryProps<'cancelUnstakes'>) {
  const effect = facts && computeCancelEffect(facts);

  return (
    <>
      <StakingHero
        icon={RotateCcw}
        amountText={effect && formatTrx(effect.restakedSun)}
        description={t('staking.review.cancelSubtitle')}
      />
      <Panel padding="rows">
        <OwnerRow address={intent.ownerAddress} />
        {effect && (
          <>
            {RESOURCES.map(
              resource =>
                effect.units[resource] > 0n && (
                  <ResourceChangeRow
                    key={resource}
                    subject={resource}
                    change={effect.units[resource]}
                  />
                ),
            )}
            <ResourceChangeRow subject="votes" change={effect.votePower} />
            <WithdrawnRow amountSun={effect.withdrawnSun} />
          </>
        )}
      </Panel>
      <Notice text={t('staking.review.cancelNote')} />
    </>
  );
}
