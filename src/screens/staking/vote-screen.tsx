import Vote from 'lucide-react-native/icons/vote';
import {observer} from 'mobx-react-lite';

import {EmptyState} from '@app/components/ui/empty-state';
import {ErrorState} from '@app/components/ui/error-state';
import {Screen} from '@app/components/ui/screen';
import {Skeleton} from '@app/components/ui/skeleton';
import {SkeletonList} from '@app/components/ui/skeleton-list';
import {getVotePower} from '@app/core/staking/staking-limits';
import {useAccount} from '@app/hooks/use-account';
import {useIsOnline} from '@app/hooks/use-is-online';
import {usePermissionCheck} from '@app/hooks/use-permission-check';
import {useRepresentatives} from '@app/hooks/use-representatives';
import {useSelectedAddress} from '@app/hooks/use-selected-address';
import {describeLoadFailure} from '@app/i18n/chain-error-message';
import {t} from '@app/i18n/i18n';
import type {StakingScreenProps} from '@app/navigation/staking-routes';
import {FlowHeader} from '@app/screens/common/flow-header';
import {StaleDataNotice} from '@app/screens/common/stale-data-notice';

import {VoteForm} from './vote-form';

export const VoteScreen = observer(
  ({navigation, route}: StakingScreenProps<'Vote'>) => {
    const address = useSelectedAddress().base58;
    const accountQuery = useAccount(address);
    const {canStake} = usePermissionCheck(address);
    const listQuery = useRepresentatives();
    const account = accountQuery.data;
    const representatives = listQuery.data;
    const failure = describeLoadFailure(
      accountQuery.error ?? (representatives ? null : listQuery.error),
      useIsOnline(),
    );
    const header = <FlowHeader title={t('staking.actions.vote')} />;
    const retryLoad = () =>
      Promise.all([accountQuery.refetch(), listQuery.refetch()]);

    if (account === undefined || representatives === undefined) {
      return (
        <Screen header={header}>
          {failure === null ? (
            <>
              <Skeleton height={88} />
              <Skeleton height={46} />
              <SkeletonList rowCount={7} />
            </>
          ) : (
            <ErrorState
              title={t('staking.vote.loadError')}
              text={failure}
              onRetry={retryLoad}
            />
          )}
        </Screen>
      );
    }
    if (account === null || getVotePower(account) === 0n) {
      return (
        <Screen header={header}>
          <EmptyState
            icon={Vote}
            title={t('staking.vote.noPowerTitle')}
            text={t('staking.vote.noPowerText')}
            action={
              canStake
                ? {
                    label: t('staking.introduction.stake'),
                    onPress: () => navigation.navigate('Stake'),
                  }
                : undefined
            }
          />
        </Screen>
      );
    }
    return (
      <VoteForm
        header={header}
        notice={<StaleDataNotice query={accountQuery} onRetry={retryLoad} />}
        account={account}
        representatives={representatives}
        initialView={route.params?.view ?? 'rank'}
        canTransact={canStake && failure === null}
      />
    );
  },
);
