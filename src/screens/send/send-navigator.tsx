import {createNativeStackNavigator} from '@react-navigation/native-stack';

import {parseRecipientInput} from '@app/core/recipients/recipient-input';
import type {SendDraft} from '@app/core/transaction/send-draft';
import type {RootScreenProps} from '@app/navigation/root-routes';
import {STACK_OPTIONS} from '@app/navigation/screen-options';
import type {SendRoutes} from '@app/navigation/send-routes';

import {SendAmountScreen} from './send-amount-screen';
import {SendAssetScreen} from './send-asset-screen';
import {SendDraftProvider} from './send-draft-context';
import {SendRecipientScreen} from './send-recipient-screen';

const Stack = createNativeStackNavigator<SendRoutes>();

export function SendNavigator({route}: RootScreenProps<'Send'>) {
  const {tokenId, recipientAddress = '', shouldScan} = route.params ?? {};
  const createInitialDraft = (): SendDraft => ({
    tokenId: tokenId ?? null,
    recipient: parseRecipientInput(recipientAddress, 'typed'),
    amount: '',
    memo: '',
    appliedRequest: null,
  });
  return (
    <SendDraftProvider createInitialDraft={createInitialDraft}>
      <Stack.Navigator
        initialRouteName={tokenId || shouldScan ? 'SendRecipient' : 'SendAsset'}
        screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="SendAsset" component={SendAssetScreen} />
        <Stack.Screen
          name="SendRecipient"
          component={SendRecipientScreen}
          initialParams={{shouldScan}}
        />
        <Stack.Screen name="SendAmount" component={SendAmountScreen} />
      </Stack.Navigator>
    </SendDraftProvider>
  );
}
