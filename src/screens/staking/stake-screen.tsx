import {observer} from 'mobx-react-lite';
import {useState} from 'react';

import {ResourceSelector} from '@app/components/staking/resource-selector';
import {computeMaxStakeSun} from '@app/core/staking/max-stake';
import {computeStakeEffect} from '@app/core/staking/stake-effects';
import {getBalanceSun} from '@app/core/transaction/facts';
import {useFeeEstimate} from '@app/hooks/use-fee-estimate';
import {useSelectedAddress} from '@app/hooks/use-selected-address';
import {t} from '@app/i18n/i18n';
import {formatDailyUnits, formatVoteCount} from '@app/i18n/staking-text';
import type {StakingScreenProps} from '@app/navigation/staking-routes';

import {StakingAmountForm} from './staking-amount-form';
import {useAmountInput} from './use-amount-input';

export const StakeScreen = observer(({route}: StakingScreenProps<'Stake'>) => {
  const ownerAddress = useSelectedAddress().base58;
  const [resource, setResource] = useState(route.params?.resource ?? 'energy');
  const input = useAmountInput(route.params?.amountText);
  const intent = {
    type: 'stake',
    ownerAddress,
    resource,
    amountSun: input.amount,
  } as const;
  const fee = useFeeEstimate(intent);
  const {facts} = fee;
  const effect = facts && computeStakeEffect(intent, facts);
  const maxSun = facts && computeMaxStakeSun(intent, facts);

  return (
    <StakingAmountForm
      intent={intent}
      fee={fee}
      summary={<ResourceSelector resource={resource} onChange={setResource} />}
      text={input.text}
      onChangeText={input.setText}
      caption={effect && `+${formatDailyUnits(effect.units, resource)}`}
      captionSuffix={effect && `+${formatVoteCount(effect.votePower)}`}
      hint={
        maxSun && maxSun === input.amount
          ? t('staking.stake.reserve')
          : t(`staking.stake.hint.${resource}`)
      }
      availableSun={facts && getBalanceSun(facts)}
      maxSun={maxSun}
      onMax={input.setAmountSun}
    />
  );
});
