import {observer} from 'mobx-react-lite';

import {ResourceSelector} from '@app/components/staking/resource-selector';
import {MINUS_SIGN} from '@app/core/amount-format';
import {computeUnstakeEffect} from '@app/core/staking/stake-effects';
import {useFeeEstimate} from '@app/hooks/use-fee-estimate';
import {useSelectedAddress} from '@app/hooks/use-selected-address';
import {t} from '@app/i18n/i18n';
import {formatDailyUnits, formatVoteCount} from '@app/i18n/staking-text';
import {formatDeadline} from '@app/i18n/time-format';

import {StakingAmountForm} from './staking-amount-form';
import {useAmountInput} from './use-amount-input';
import {useStakedResource} from './use-staked-resource';

export const UnstakeScreen = observer(() => {
  const ownerAddress = useSelectedAddress().base58;
  const [resource, setResource] = useStakedResource(ownerAddress);
  const input = useAmountInput();
  const intent = {
    type: 'unstake',
    ownerAddress,
    resource,
    amountSun: input.amount,
  } as const;
  const fee = useFeeEstimate(intent);
  const {facts} = fee;
  const effect = facts && computeUnstakeEffect(intent, facts);
  const stake = facts?.account?.stake[resource];

  function getHint(): string | null {
    if (stake?.undelegatedSun === 0n && stake.delegatedOutSun > 0n) {
      return t('staking.unstake.allDelegated');
    }
    return (
      effect &&
      t('staking.unstake.unlock', {date: formatDeadline(effect.unlockTimeMs)})
    );
  }

  return (
    <StakingAmountForm
      intent={intent}
      fee={fee}
      summary={<ResourceSelector resource={resource} onChange={setResource} />}
      text={input.text}
      onChangeText={input.setText}
      caption={effect && MINUS_SIGN + formatDailyUnits(effect.units, resource)}
      captionSuffix={effect && MINUS_SIGN + formatVoteCount(effect.votePower)}
      hint={getHint()}
      availableSun={facts && (stake?.undelegatedSun ?? 0n)}
      onMax={input.setAmountSun}
    />
  );
});
