import {createNativeStackNavigator} from '@react-navigation/native-stack';

import {useTransactionTracking} from '@app/hooks/use-transaction-tracking';
import type {RootRoutes} from '@app/navigation/root-routes';
import {MODAL_OPTIONS, STACK_OPTIONS} from '@app/navigation/screen-options';
import {AssetScreen} from '@app/screens/asset/asset-screen';
import {ContactsNavigator} from '@app/screens/contacts/contacts-navigator';
import {TransactionDetailScreen} from '@app/screens/history/transaction-detail-screen';
import {ChangePasscodeScreen} from '@app/screens/lock/change-passcode-screen';
import {AddWalletScreen} from '@app/screens/onboarding/add-wallet-screen';
import {RevealPhraseScreen} from '@app/screens/onboarding/reveal-phrase-screen';
import {ReceiveScreen} from '@app/screens/receive/receive-screen';
import {ReviewScreen} from '@app/screens/review/review-screen';
import {SendNavigator} from '@app/screens/send/send-navigator';
import {AboutScreen} from '@app/screens/settings/about-screen';
import {CustomNodeScreen} from '@app/screens/settings/custom-node-screen';
import {LicensesScreen} from '@app/screens/settings/licenses-screen';
import {NetworkScreen} from '@app/screens/settings/network-screen';
import {StakingHistoryScreen} from '@app/screens/staking/staking-history-screen';
import {StakingNavigator} from '@app/screens/staking/staking-navigator';
import {TokensScreen} from '@app/screens/tokens/tokens-screen';
import {AddressScanScreen} from '@app/screens/wallets/address-scan-screen';
import {WalletsScreen} from '@app/screens/wallets/wallets-screen';

import {TabsScreen} from './tabs-screen';
import {ThemedNavigationContainer} from './themed-navigation-container';

const Stack = createNativeStackNavigator<RootRoutes>();

/** Every screen that needs a wallet. */
export function MainNavigator() {
  useTransactionTracking();
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabsScreen} />
        <Stack.Screen name="Asset" component={AssetScreen} />
        <Stack.Screen name="Tokens" component={TokensScreen} />
        <Stack.Screen
          name="Receive"
          component={ReceiveScreen}
          options={MODAL_OPTIONS}
        />
        <Stack.Screen
          name="AddWallet"
          component={AddWalletScreen}
          options={MODAL_OPTIONS}
        />
        <Stack.Screen
          name="Wallets"
          component={WalletsScreen}
          options={MODAL_OPTIONS}
        />
        <Stack.Screen name="AddressScan" component={AddressScanScreen} />
        <Stack.Screen name="Network" component={NetworkScreen} />
        <Stack.Screen name="CustomNode" component={CustomNodeScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
        <Stack.Screen name="RevealPhrase" component={RevealPhraseScreen} />
        <Stack.Screen name="ChangePasscode" component={ChangePasscodeScreen} />
        <Stack.Screen
          name="Send"
          component={SendNavigator}
          options={MODAL_OPTIONS}
        />
        <Stack.Screen name="Contacts" component={ContactsNavigator} />
        <Stack.Screen
          name="Staking"
          component={StakingNavigator}
          options={MODAL_OPTIONS}
        />
        <Stack.Screen name="StakingHistory" component={StakingHistoryScreen} />
        <Stack.Screen name="Review" component={ReviewScreen} />
        <Stack.Screen
          name="TransactionDetail"
          component={TransactionDetailScreen}
          options={MODAL_OPTIONS}
        />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
