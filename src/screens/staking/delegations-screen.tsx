import Share2 from 'lucide-react-native/icons/share-2';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '@app/components/ui/button';
import {EmptyState} from '@app/components/ui/empty-state';
import {ErrorState} from '@app/components/ui/error-state';
import {List} from '@app/components/ui/list';
import {Screen} from '@app/components/ui/screen';
import {SegmentedControl} from '@app/components/ui/segmented-control';
import {SkeletonList} from '@app/components/ui/skeleton-list';
import {useRefreshControl} from '@app/components/ui/use-refresh-control';
import {formatInteger} from '@app/core/amount-format';
import {hasUndelegatedStake} from '@app/core/staking/staking-activity';
import {useAccount, useAccountResources} from '@app/hooks/use-account';
import {useAddressRefresh} from '@app/hooks/use-address-refresh';
import {useBlockTime} from '@app/hooks/use-block-time';
import {useDelegationCounterparties} from '@app/hooks/use-delegations';
import {useIsOnline} from '@app/hooks/use-is-online';
import {usePermissionCheck} from '@app/hooks/use-permission-check';
import {useSelectedAddress} from '@app/hooks/use-selected-address';
import {describeLoadFailure} from '@app/i18n/chain-error-message';
import {t} from '@app/i18n/i18n';
import type {StakingScreenProps} from '@app/navigation/staking-routes';
import {FlowHeader} from '@app/screens/common/flow-header';
import {StaleDataNotice} from '@app/screens/common/stale-data-notice';
import {SPACING} from '@app/theme/metrics';

import {CounterpartyPanel} from './counterparty-panel';

const DIRECTIONS = ['outgoing', 'incoming'] as const;
type Direction = (typeof DIRECTIONS)[number];

export const DelegationsScreen = observer(
  ({navigation}: StakingScreenProps<'Delegations'>) => {
    const address = useSelectedAddress().base58;
    const [direction, setDirection] = useState<Direction>('outgoing');
    const query = useDelegationCounterparties(address);
    const networkSupply = useAccountResources(address).data?.networkSupply;
    const headTimeMs = useBlockTime(address);
    const refreshAddress = useAddressRefresh(address);
    const refreshControl = useRefreshControl(refreshAddress);
    const failure = describeLoadFailure(query.error, useIsOnline());
    const canTransact =
      usePermissionCheck(address).canStake && failure === null;
    const account = useAccount(address, {isCacheOnly: true}).data;
    const needsStake = account && !hasUndelegatedStake(account);
    const addresses = {
      outgoing: query.data?.recipientAddresses,
      incoming: query.data?.ownerAddresses,
    };

    const options = DIRECTIONS.map(value => {
      const label = t(`staking.delegations.${value}`);
      const count = addresses[value]?.length;
      return {
        value,
        label: count
          ? t('staking.delegations.directionWithCount', {
              direction: label,
              number: formatInteger(count),
            })
          : label,
      };
    });

    function renderPlaceholder() {
      if (query.data) {
        return (
          <EmptyState
            icon={Share2}
            title={t(`staking.delegations.empty.${direction}.title`)}
            text={t(`staking.delegations.empty.${direction}.text`)}
          />
        );
      }
      return failure === null ? (
        <SkeletonList />
      ) : (
        <ErrorState
          title={t('staking.delegations.loadError')}
          text={failure}
          isRetrying={query.isFetching}
          onRetry={refreshAddress}
        />
      );
    }

    return (
      <Screen
        layout="list"
        header={<FlowHeader title={t('staking.delegations.title')} />}
        footer={
          needsStake ? (
            <Button
              label={t('staking.introduction.stake')}
              isDisabled={!canTransact}
              onPress={() => navigation.navigate('Stake')}
            />
          ) : (
            <Button
              label={t('staking.actions.delegate')}
              isDisabled={!canTransact}
              onPress={() => navigation.navigate('DelegateRecipient')}
            />
          )
        }>
        <List
          data={addresses[direction]}
          keyExtractor={counterpartyAddress => counterpartyAddress}
          renderItem={({item: counterpartyAddress}) => (
            <CounterpartyPanel
              address={address}
              counterpartyAddress={counterpartyAddress}
              isOutgoing={direction === 'outgoing'}
              networkSupply={networkSupply}
              headTimeMs={headTimeMs}
              canTransact={canTransact}
              onUndelegate={resource =>
                navigation.navigate('Undelegate', {
                  recipientAddress: counterpartyAddress,
                  resource,
                })
              }
            />
          )}
          ListHeaderComponent={
            <View style={styles.header}>
              <StaleDataNotice query={query} onRetry={refreshAddress} />
              <SegmentedControl<Direction>
                label={t('staking.delegations.direction')}
                options={options}
                value={direction}
                onChange={setDirection}
              />
            </View>
          }
          ListEmptyComponent={renderPlaceholder()}
          refreshControl={refreshControl}
          contentContainerStyle={styles.content}
        />
      </Screen>
    );
  },
);

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingHorizontal: SPACING.gutter},
  header: {gap: SPACING.md, paddingBottom: SPACING.md},
});
