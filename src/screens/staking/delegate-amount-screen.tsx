import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {RecipientSummary} from '@app/components/send/recipient-summary';
import {LockSheet, formatLockPeriod} from '@app/components/staking/lock-sheet';
import {ResourceSelector} from '@app/components/staking/resource-selector';
import {Chip} from '@app/components/ui/chip';
import {Icon} from '@app/components/ui/icon';
import {useIsCompactHeight} from '@app/components/ui/use-is-compact-height';
import {formatTrx} from '@app/core/amount-format';
import {
  convertDaysToBlocks,
  listLockOptionDays,
} from '@app/core/staking/delegations';
import {
  convertStakeToUnits,
  convertUnitsToStakeSun,
} from '@app/core/staking/resource-conversion';
import {SUN_PER_TRX, TRX} from '@app/core/tokens/token';
import {useAccountResources} from '@app/hooks/use-account';
import {useAddressLabel} from '@app/hooks/use-address-label';
import {useChainParameters} from '@app/hooks/use-chain-parameters';
import {useFeeEstimate} from '@app/hooks/use-fee-estimate';
import {useSelectedAddress} from '@app/hooks/use-selected-address';
import {t} from '@app/i18n/i18n';
import {
  formatDailyUnits,
  formatResourceUnits,
  formatShortTrx,
} from '@app/i18n/staking-text';
import type {StakingScreenProps} from '@app/navigation/staking-routes';
import {SPACING} from '@app/theme/metrics';

import {StakingAmountForm} from './staking-amount-form';
import {useAmountInput} from './use-amount-input';
import {useStakedResource} from './use-staked-resource';

export const DelegateAmountScreen = observer(
  ({navigation, route}: StakingScreenProps<'DelegateAmount'>) => {
    const {recipientAddress} = route.params;
    const ownerAddress = useSelectedAddress().base58;
    const recipientLabel = useAddressLabel(recipientAddress);
    const networkSupply = useAccountResources(ownerAddress).data?.networkSupply;
    const maxLockPeriodBlocks =
      useChainParameters().data?.maxLockPeriodBlocks ?? 0;
    const isCompact = useIsCompactHeight();
    const [resource, setResource] = useStakedResource(ownerAddress);
    const [lockDays, setLockDays] = useState<number | null>(null);
    const [isLockSheetVisible, setIsLockSheetVisible] = useState(false);
    const [isEnteringUnits, setIsEnteringUnits] = useState(false);

    const unit = isEnteringUnits
      ? {decimals: 0, symbol: t(`staking.resources.${resource}`)}
      : TRX;
    const input = useAmountInput('', unit);
    const stakeForUnitsSun = networkSupply
      ? convertUnitsToStakeSun(input.amount, resource, networkSupply)
      : 0n;
    const amountSun = isEnteringUnits ? stakeForUnitsSun : input.amount;
    const units =
      networkSupply && convertStakeToUnits(amountSun, resource, networkSupply);
    const intent = {
      type: 'delegate',
      ownerAddress,
      recipientAddress,
      resource,
      amountSun,
      lockPeriodBlocks:
        lockDays === null ? null : convertDaysToBlocks(lockDays),
    } as const;
    const fee = useFeeEstimate(intent);

    function enterTrx(nextAmountSun: bigint) {
      setIsEnteringUnits(false);
      input.setAmountSun(nextAmountSun);
    }

    function enterUnits() {
      setIsEnteringUnits(true);
      input.setText(units?.toString() ?? '');
    }

    function getCaption(): string | null {
      if (isEnteringUnits) {
        return t('staking.delegate.stakeNeeded', {
          amount: formatShortTrx(amountSun),
        });
      }
      return units === undefined ? null : formatDailyUnits(units, resource);
    }

    function formatAvailable(availableSun: bigint): string {
      // Entered units round up to whole TRX, so a fraction of one cannot be used.
      const wholeTrxSun = availableSun - (availableSun % SUN_PER_TRX);
      return isEnteringUnits && networkSupply
        ? formatResourceUnits(
            convertStakeToUnits(wholeTrxSun, resource, networkSupply),
            resource,
          )
        : formatTrx(availableSun);
    }

    const summary = (
      <View style={isCompact ? styles.compactSummary : styles.summary}>
        <RecipientSummary
          address={recipientAddress}
          label={recipientLabel}
          onChange={navigation.goBack}
        />
        <View style={styles.options}>
          <View style={styles.selector}>
            <ResourceSelector resource={resource} onChange={setResource} />
          </View>
          <Chip
            label={formatLockPeriod(lockDays)}
            aria-label={t('staking.delegate.lockLabel', {
              period: formatLockPeriod(lockDays),
            })}
            leading={
              <Icon icon={lockDays === null ? LockOpen : Lock} size={16} />
            }
            onPress={() => setIsLockSheetVisible(true)}
          />
        </View>
      </View>
    );

    return (
      <>
        <StakingAmountForm
          intent={intent}
          fee={fee}
          summary={summary}
          chip={
            <Chip
              label={unit.symbol}
              aria-label={t('staking.delegate.switchUnit', {unit: unit.symbol})}
              trailing={<Icon icon={ArrowUpDown} size={14} />}
              isDisabled={networkSupply === undefined}
              onPress={isEnteringUnits ? () => enterTrx(amountSun) : enterUnits}
            />
          }
          unit={unit}
          text={input.text}
          onChangeText={input.setText}
          caption={getCaption()}
          hint={t('staking.delegate.hint')}
          availableSun={fee.facts?.delegatableSun ?? null}
          formatAvailable={formatAvailable}
          onMax={enterTrx}
        />
        <LockSheet
          isVisible={isLockSheetVisible}
          optionDays={listLockOptionDays(maxLockPeriodBlocks)}
          lockDays={lockDays}
          headTimeMs={fee.facts?.headTimeMs}
          onChange={setLockDays}
          onClose={() => setIsLockSheetVisible(false)}
        />
      </>
    );
  },
);

const styles = StyleSheet.create({
  summary: {gap: SPACING.md},
  compactSummary: {gap: SPACING.xs},
  options: {flexDirection: 'row', gap: SPACING.sm},
  selector: {flex: 1},
});
