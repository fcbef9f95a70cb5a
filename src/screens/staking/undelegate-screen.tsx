import {observer} from 'mobx-react-lite';

import {RecipientSummary} from '@app/components/send/recipient-summary';
import {sumDelegations} from '@app/core/staking/delegations';
import {convertStakeToUnits} from '@app/core/staking/resource-conversion';
import {getFact} from '@app/core/transaction/facts';
import {useAddressLabel} from '@app/hooks/use-address-label';
import {useFeeEstimate} from '@app/hooks/use-fee-estimate';
import {useSelectedAddress} from '@app/hooks/use-selected-address';
import {t} from '@app/i18n/i18n';
import {formatDailyUnits} from '@app/i18n/staking-text';
import type {StakingScreenProps} from '@app/navigation/staking-routes';

import {StakingAmountForm} from './staking-amount-form';
import {useAmountInput} from './use-amount-input';

export const UndelegateScreen = observer(
  ({navigation, route}: StakingScreenProps<'Undelegate'>) => {
    const {recipientAddress, resource} = route.params;
    const ownerAddress = useSelectedAddress().base58;
    const recipientLabel = useAddressLabel(recipientAddress);
    const input = useAmountInput();
    const intent = {
      type: 'undelegate',
      ownerAddress,
      recipientAddress,
      resource,
      amountSun: input.amount,
    } as const;
    const fee = useFeeEstimate(intent);
    const {facts} = fee;
    const units =
      facts &&
      convertStakeToUnits(
        input.amount,
        resource,
        facts.resources.networkSupply,
      );

    return (
      <StakingAmountForm
        intent={intent}
        fee={fee}
        summary={
          <RecipientSummary
            address={recipientAddress}
            label={recipientLabel}
            onChange={navigation.goBack}
          />
        }
        text={input.text}
        onChangeText={input.setText}
        caption={
          units === null ? null : `+${formatDailyUnits(units, resource)}`
        }
        hint={t('staking.undelegate.hint', {
          resource: t(`staking.resourcesInSentence.${resource}`),
        })}
        availableSun={
          facts &&
          sumDelegations(
            getFact(facts, 'delegations'),
            resource,
            getFact(facts, 'headTimeMs'),
          ).unlockedSun
        }
        onMax={input.setAmountSun}
      />
    );
  },
);
