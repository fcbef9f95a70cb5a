import {useState} from 'react';

import {EMPTY_RECIPIENT_INPUT} from '@app/core/recipients/recipient-input';
import {t} from '@app/i18n/i18n';
import type {StakingScreenProps} from '@app/navigation/staking-routes';
import {FlowHeader} from '@app/screens/common/flow-header';
import {RecipientForm} from '@app/screens/send/recipient-form';

export function DelegateRecipientScreen({
  navigation,
}: StakingScreenProps<'DelegateRecipient'>) {
  const [input, setInput] = useState(EMPTY_RECIPIENT_INPUT);

  return (
    <RecipientForm
      header={<FlowHeader title={t('staking.actions.delegate')} />}
      input={input}
      onChangeInput={setInput}
      onContinue={({address}) =>
        navigation.navigate('DelegateAmount', {recipientAddress: address})
      }
    />
  );
}
