import {useNavigation} from '@react-navigation/native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Share2 from 'lucide-react-native/icons/share-2';
import Vote from 'lucide-react-native/icons/vote';
import {observer} from 'mobx-react-lite';

import {LinkRow} from '@app/components/staking/link-row';
import {NonPayingNotice} from '@app/components/staking/non-paying-notice';
import {ActionTile} from '@app/components/ui/action-tile';
import {ButtonRow} from '@app/components/ui/button-row';
import {DeferredContent} from '@app/components/ui/deferred-content';
import {Notice} from '@app/components/ui/notice';
import {Panel} from '@app/components/ui/panel';
import type {Account} from '@app/core/chain/account';
import {
  getDelegationTotals,
  hasUndelegatedStake,
} from '@app/core/staking/staking-activity';
import {getVotePower} from '@app/core/staking/staking-limits';
import {getUnusedVoteCount, sumVotes} from '@app/core/staking/votes';
import type {CachedQuery} from '@app/hooks/use-cached-query';
import {useStores} from '@app/hooks/use-stores';
import {useVoteRewards} from '@app/hooks/use-vote-rewards';
import {t} from '@app/i18n/i18n';
import {
  formatApr,
  formatTrxBalance,
  formatVoteBalance,
} from '@app/i18n/staking-text';
import type {RepresentativeView} from '@app/navigation/staking-routes';

import {AccountMeters} from './account-meters';
import {AccountStakeSummary} from './account-stake-summary';
import {PayoutPanels} from './payout-panels';

interface StakingOverviewProps {
  account: Account;
  rewardQuery: CachedQuery<bigint>;
  canTransact: boolean;
}

function describeVotes(
  account: Account,
  yearlyRewardSun: bigint | null,
  isHidden: boolean,
): string {
  const castCount = sumVotes(account.votes);
  if (castCount === 0n) {
    return t('staking.links.noVotes');
  }
  const number = formatVoteBalance(castCount, isHidden);
  return yearlyRewardSun === null
    ? t('staking.links.votesCast', {number})
    : t('staking.links.votesCastWithApr', {
        number,
        apr: formatApr(yearlyRewardSun, castCount),
      });
}

function describeDelegations(account: Account, isHidden: boolean): string {
  const {outgoingSun, incomingSun} = getDelegationTotals(account);
  return outgoingSun + incomingSun === 0n
    ? t('staking.links.noDelegations')
    : t('staking.links.delegationTotals', {
        outgoing: formatTrxBalance(outgoingSun, isHidden),
        incoming: formatTrxBalance(incomingSun, isHidden),
      });
}

export const StakingOverview = observer(
  ({account, rewardQuery, canTransact}: StakingOverviewProps) => {
    const navigation = useNavigation();
    const {areBalancesHidden} = useStores().settings.values;
    const {nonPayingRepresentatives, yearlyRewardSun} = useVoteRewards(
      account.votes,
    );
    const unusedVoteCount = getUnusedVoteCount(account);
    const canDelegate = hasUndelegatedStake(account);
    // The form explains that delegated stake must be undelegated first.
    const canOpenUnstake =
      canDelegate || getDelegationTotals(account).outgoingSun > 0n;

    const openVote = (view: RepresentativeView) =>
      navigation.navigate('Staking', {screen: 'Vote', params: {view}});
    const createVoteAction = (label: string, view: RepresentativeView) =>
      canTransact ? {label, onPress: () => openVote(view)} : undefined;

    return (
      <>
        <AccountStakeSummary account={account} />
        <ButtonRow>
          <ActionTile
            icon={Plus}
            label={t('staking.actions.stake')}
            isDisabled={!canTransact}
            onPress={() => navigation.navigate('Staking', {screen: 'Stake'})}
          />
          <ActionTile
            icon={Minus}
            label={t('staking.actions.unstake')}
            isDisabled={!canTransact || !canOpenUnstake}
            onPress={() => navigation.navigate('Staking', {screen: 'Unstake'})}
          />
          <ActionTile
            icon={Share2}
            label={t('staking.actions.delegate')}
            isDisabled={!canTransact || !canDelegate}
            onPress={() =>
              navigation.navigate('Staking', {screen: 'DelegateRecipient'})
            }
          />
          <ActionTile
            icon={Vote}
            label={t('staking.actions.vote')}
            isDisabled={!canTransact || getVotePower(account) === 0n}
            onPress={() => openVote('rank')}
          />
        </ButtonRow>
        {unusedVoteCount > 0n && (
          <Notice
            tone="warning"
            title={t('staking.notices.unusedVotes', {
              number: formatVoteBalance(unusedVoteCount, areBalancesHidden),
            })}
            text={t('staking.notices.unusedVotesText')}
            action={createVoteAction(t('staking.notices.voteAction'), 'rank')}
          />
        )}
        <NonPayingNotice
          representatives={nonPayingRepresentatives}
          action={createVoteAction(
            t('staking.notices.changeAction'),
            'selected',
          )}
        />
        <AccountMeters address={account.address} />
        <DeferredContent>
          <PayoutPanels
            account={account}
            rewardQuery={rewardQuery}
            canTransact={canTransact}
          />
          <Panel padding="rows">
            <LinkRow
              title={t('staking.links.votes')}
              subtitle={describeVotes(
                account,
                yearlyRewardSun,
                areBalancesHidden,
              )}
              onPress={() =>
                openVote(account.votes.length > 0 ? 'selected' : 'rank')
              }
            />
            <LinkRow
              title={t('staking.links.delegations')}
              subtitle={describeDelegations(account, areBalancesHidden)}
              onPress={() =>
                navigation.navigate('Staking', {screen: 'Delegations'})
              }
            />
            <LinkRow
              title={t('staking.links.planner')}
              subtitle={t('staking.links.plannerText')}
              onPress={() =>
                navigation.navigate('Staking', {screen: 'StakePlanner'})
              }
            />
          </Panel>
        </DeferredContent>
      </>
    );
  },
);
