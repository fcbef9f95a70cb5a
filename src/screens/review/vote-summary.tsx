import Vote from 'lucide-react-native/icons/vote';
import {observer} from 'mobx-react-lite';
import {Fragment} from 'react';

import {StakingHero} from '@app/components/review/staking-hero';
import {NonPayingNotice} from '@app/components/staking/non-paying-notice';
import {ReviewedVoteRow} from '@app/components/staking/reviewed-vote-row';
import {DetailRow} from '@app/components/ui/detail-row';
import {Divider} from '@app/components/ui/divider';
import {Notice} from '@app/components/ui/notice';
import {Panel} from '@app/components/ui/panel';
import {Skeleton} from '@app/components/ui/skeleton';
import {getUnusedVoteCount, sumVotes} from '@app/core/staking/votes';
import {useVoteRewards} from '@app/hooks/use-vote-rewards';
import {t} from '@app/i18n/i18n';
import {
  formatApr,
  formatShortTrx,
  formatVoteCount,
} from '@app/i18n/staking-text';

import {OwnerRow} from './owner-row';
import type {SummaryProps} from './summary-props';

export const VoteSummary = observer(({intent, facts}: SummaryProps<'vote'>) => {
  const {votes} = intent;
  const {
    representatives,
    nonPayingRepresentatives,
    yearlyRewardSun,
    isLoading,
  } = useVoteRewards(votes);
  const account = facts?.account;
  const totalCount = sumVotes(votes);
  const unusedCount = account ? getUnusedVoteCount({...account, votes}) : 0n;
  const rewardLabel = t('staking.review.yearlyReward');

  return (
    <>
      <StakingHero
        icon={Vote}
        amountText={formatVoteCount(totalCount)}
        description={t('staking.review.voteSubtitle', {count: votes.length})}
      />
      <NonPayingNotice representatives={nonPayingRepresentatives} />
      <Panel padding="rows">
        <OwnerRow address={intent.ownerAddress} />
        {yearlyRewardSun === null ? (
          <DetailRow
            label={rewardLabel}
            value={!isLoading && t('staking.review.yearlyRewardUnknown')}
            trailing={isLoading && <Skeleton width={96} height={16} />}
          />
        ) : (
          <>
            <DetailRow
              label={rewardLabel}
              value={t('staking.review.yearlyRewardValue', {
                amount: formatShortTrx(yearlyRewardSun),
              })}
              valueColor="accent"
            />
            <DetailRow
              label={t('staking.vote.sheet.apr')}
              value={formatApr(yearlyRewardSun, totalCount)}
            />
          </>
        )}
        {unusedCount > 0n && (
          <DetailRow
            label={t('staking.review.unusedVotes')}
            value={formatVoteCount(unusedCount)}
          />
        )}
      </Panel>
      <Panel padding="rows">
        {votes.map((vote, index) => (
          <Fragment key={vote.address}>
            {index > 0 && <Divider />}
            <ReviewedVoteRow
              vote={vote}
              representative={representatives.find(
                ({address}) => address === vote.address,
              )}
            />
          </Fragment>
        ))}
      </Panel>
      {account && account.votes.length > 0 && (
        <Notice text={t('staking.review.replacesVotes')} />
      )}
    </>
  );
});
