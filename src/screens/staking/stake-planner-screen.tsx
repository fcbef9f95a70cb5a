import {useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';

import {PlanResult} from '@app/components/staking/plan-result';
import {TransferCountField} from '@app/components/staking/transfer-count-field';
import {Button} from '@app/components/ui/button';
import {EmptyState} from '@app/components/ui/empty-state';
import {ErrorState} from '@app/components/ui/error-state';
import {Screen} from '@app/components/ui/screen';
import {Skeleton} from '@app/components/ui/skeleton';
import {Text} from '@app/components/ui/text';
import {formatPlainAmount} from '@app/core/amount-format';
import {RESOURCES} from '@app/core/chain/account';
import {parseCount} from '@app/core/staking/count-input';
import {
  MAX_DAILY_TRANSFER_COUNT,
  countDailyFreeTransfers,
  planStake,
} from '@app/core/staking/planner';
import {TRX} from '@app/core/tokens/token';
import {useAvailableBalance} from '@app/hooks/use-available-balance';
import {useChainParameters} from '@app/hooks/use-chain-parameters';
import {useFiat} from '@app/hooks/use-fiat';
import {useIsOnline} from '@app/hooks/use-is-online';
import {usePermissionCheck} from '@app/hooks/use-permission-check';
import {usePlanningResources} from '@app/hooks/use-planning-resources';
import {useSelectedAddress} from '@app/hooks/use-selected-address';
import {useStores} from '@app/hooks/use-stores';
import {useUsdtTransferCost} from '@app/hooks/use-usdt-transfer-cost';
import {describeLoadFailure} from '@app/i18n/chain-error-message';
import {createCountOptions} from '@app/i18n/count-options';
import {t} from '@app/i18n/i18n';
import {formatResourceUnits, formatShortTrx} from '@app/i18n/staking-text';
import type {StakingScreenProps} from '@app/navigation/staking-routes';
import {FlowHeader} from '@app/screens/common/flow-header';
import {StaleDataNotice} from '@app/screens/common/stale-data-notice';

export const StakePlannerScreen = observer(
  ({navigation}: StakingScreenProps<'StakePlanner'>) => {
    const rootNavigation = useNavigation();
    const address = useSelectedAddress().base58;
    const {areBalancesHidden} = useStores().settings.values;
    const fiat = useFiat({isCacheOnly: true});
    const availableSun = useAvailableBalance(address, TRX.id);
    const {canStake} = usePermissionCheck(address);
    const resourcesQuery = usePlanningResources(address);
    const parametersQuery = useChainParameters();
    const costQuery = useUsdtTransferCost(address);
    const [countText, setCountText] = useState('1');

    const queries = [resourcesQuery, parametersQuery, costQuery];
    const missingQuery = queries.find(({data}) => data === undefined);
    const failure = describeLoadFailure(
      resourcesQuery.error ?? missingQuery?.error ?? null,
      useIsOnline(),
    );
    const retryLoad = () => Promise.all(queries.map(query => query.refetch()));
    const resources = resourcesQuery.data;
    const parameters = parametersQuery.data;
    const transferCost = costQuery.data;
    const header = <FlowHeader title={t('staking.planner.title')} />;

    function renderPlaceholder() {
      if (transferCost === null) {
        return (
          <EmptyState
            title={t('staking.planner.noUsdtTitle')}
            text={t('staking.planner.noUsdtText')}
          />
        );
      }
      return failure === null ? (
        [80, 104, 140].map(height => <Skeleton key={height} height={height} />)
      ) : (
        <ErrorState
          title={t('staking.planner.loadError')}
          text={failure}
          onRetry={retryLoad}
        />
      );
    }

    if (!resources || !parameters || !transferCost) {
      return <Screen header={header}>{renderPlaceholder()}</Screen>;
    }

    const count = parseCount(countText) ?? 0n;
    const coveredCount = countDailyFreeTransfers(transferCost, resources);
    const plan =
      count > coveredCount
        ? planStake({
            dailyTransferCount: count,
            transferCost,
            resources,
            parameters,
          })
        : null;
    const stakeButtons =
      plan &&
      RESOURCES.filter(resource => plan.stakeSun[resource] > 0n).map(
        (resource, index) => (
          <Button
            key={resource}
            label={t('staking.planner.stakeAction', {
              amount: formatShortTrx(plan.stakeSun[resource]),
              resource: t(`staking.resourcesInSentence.${resource}`),
            })}
            variant={index === 0 ? 'primary' : 'secondary'}
            size={index === 0 ? 'large' : 'medium'}
            isDisabled={!canStake || failure !== null}
            onPress={() =>
              navigation.navigate('Stake', {
                resource,
                amountText: formatPlainAmount(
                  plan.stakeSun[resource],
                  TRX.decimals,
                ),
              })
            }
          />
        ),
      );

    return (
      <Screen header={header} footer={stakeButtons}>
        <StaleDataNotice query={resourcesQuery} onRetry={retryLoad} />
        <TransferCountField text={countText} onChangeText={setCountText} />
        {count > 0n && plan === null && (
          <EmptyState
            icon={Check}
            title={t('staking.planner.covered')}
            text={
              areBalancesHidden
                ? t('staking.planner.coveredTextHidden')
                : t(
                    'staking.planner.coveredText',
                    createCountOptions(coveredCount),
                  )
            }
            action={
              coveredCount < MAX_DAILY_TRANSFER_COUNT
                ? {
                    label: t('staking.planner.planMore'),
                    onPress: () => setCountText((coveredCount + 1n).toString()),
                  }
                : undefined
            }
          />
        )}
        {plan && (
          <PlanResult
            plan={plan}
            savingFiatText={fiat.formatValue(TRX.id, plan.monthlySavingSun)}
            availableSun={canStake ? availableSun : undefined}
            areBalancesHidden={areBalancesHidden}
            onReceive={() => rootNavigation.navigate('Receive')}
          />
        )}
        <Text variant="caption" color="textSecondary">
          {t('staking.planner.basis', {
            energy: formatResourceUnits(transferCost.energyUnits, 'energy'),
          })}
        </Text>
      </Screen>
    );
  },
);
