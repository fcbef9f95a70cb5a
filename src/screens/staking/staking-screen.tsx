import {useNavigation} from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import Lock from 'lucide-react-native/icons/lock';
import {observer} from 'mobx-react-lite';

import {PermissionNotice} from '@app/components/checks/permission-notice';
import {StakingSkeleton} from '@app/components/staking/staking-skeleton';
import {EmptyState} from '@app/components/ui/empty-state';
import {ErrorState} from '@app/components/ui/error-state';
import {Header} from '@app/components/ui/header';
import {IconButton} from '@app/components/ui/icon-button';
import {Screen} from '@app/components/ui/screen';
import {hasStakingActivity} from '@app/core/staking/staking-activity';
import {useAccount} from '@app/hooks/use-account';
import {useAddressRefresh} from '@app/hooks/use-address-refresh';
import {useIsOnline} from '@app/hooks/use-is-online';
import {usePermissionCheck} from '@app/hooks/use-permission-check';
import {usePollingOptions} from '@app/hooks/use-polling-options';
import {useReward} from '@app/hooks/use-reward';
import {useSelectedAddress} from '@app/hooks/use-selected-address';
import {describeLoadFailure} from '@app/i18n/chain-error-message';
import {t} from '@app/i18n/i18n';
import {NetworkBadge} from '@app/screens/common/network-badge';
import {StaleDataNotice} from '@app/screens/common/stale-data-notice';

import {StakingIntroduction} from './staking-introduction';
import {StakingOverview} from './staking-overview';

/** The Staking tab. */
export const StakingScreen = observer(() => {
  const navigation = useNavigation();
  const address = useSelectedAddress().base58;
  const isOnline = useIsOnline();
  const refreshAddress = useAddressRefresh(address);
  const queryOptions = usePollingOptions();
  const accountQuery = useAccount(address, queryOptions);
  const permissions = usePermissionCheck(address);
  const rewardQuery = useReward(address, queryOptions);
  const {data: account, error, isFetching} = accountQuery;
  const failure = describeLoadFailure(error, isOnline);

  function renderContent() {
    if (account === undefined) {
      return failure === null ? (
        <StakingSkeleton />
      ) : (
        <ErrorState
          title={t('staking.loadError')}
          text={failure}
          isRetrying={isFetching}
          onRetry={refreshAddress}
        />
      );
    }
    const canTransact = failure === null && permissions.canStake;
    if (account && hasStakingActivity(account, rewardQuery.data)) {
      return (
        <StakingOverview
          account={account}
          rewardQuery={rewardQuery}
          canTransact={canTransact}
        />
      );
    }
    // The introduction invites a TRX deposit, which this wallet could not move.
    if (!permissions.canSend) {
      return (
        <EmptyState
          icon={Lock}
          title={t('checks.permissions.stakingDisabled.title')}
          text={t('checks.permissions.stakingDisabled.text')}
        />
      );
    }
    return (
      <StakingIntroduction
        address={address}
        balanceSun={account?.balanceSun ?? 0n}
        canTransact={canTransact}
      />
    );
  }

  return (
    <Screen
      isTabScreen
      header={
        <Header
          title={t('staking.title')}
          badge={<NetworkBadge />}
          right={
            <IconButton
              icon={History}
              label={t('staking.historyTitle')}
              onPress={() => navigation.navigate('StakingHistory')}
            />
          }
        />
      }
      onRefresh={refreshAddress}>
      <StaleDataNotice query={accountQuery} onRetry={refreshAddress} />
      <PermissionNotice check={permissions} />
      {renderContent()}
    </Screen>
  );
});
