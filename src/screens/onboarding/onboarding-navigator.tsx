import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useCallback, useMemo, useState} from 'react';

import {useStores} from '@app/hooks/use-stores';
import type {OnboardingRoutes} from '@app/navigation/onboarding-routes';
import {STACK_OPTIONS} from '@app/navigation/screen-options';

import {BackupWarningScreen} from './backup-warning-screen';
import {ConfirmPhraseScreen} from './confirm-phrase-screen';
import {getDefaultWalletName} from './default-wallet-name';
import {EnableBiometricsScreen} from './enable-biometrics-screen';
import {NameWalletScreen} from './name-wallet-screen';
import {PhraseScreen} from './phrase-screen';
import {RestoreScreen} from './restore-screen';
import {SetPasscodeScreen} from './set-passcode-screen';
import {
  EMPTY_SETUP_VALUES,
  SetupContext,
  type SetupValues,
} from './setup-context';
import {WelcomeScreen} from './welcome-screen';

const Stack = createNativeStackNavigator<OnboardingRoutes>();

interface OnboardingNavigatorProps {
  initialRouteName: 'Welcome' | 'BackupWarning' | 'Restore';
  onWalletAdded?: () => void;
}

/** Creates or restores a wallet. The mnemonic is in this component's state, and is discarded when it unmounts. */
export function OnboardingNavigator({
  initialRouteName,
  onWalletAdded,
}: OnboardingNavigatorProps) {
  const {wallets} = useStores();
  const [existingNames] = useState(() => wallets.wallets.map(({name}) => name));
  const [values, setValues] = useState(EMPTY_SETUP_VALUES);
  const updateValues = useCallback(
    (changes: Partial<SetupValues>) =>
      setValues(previousValues => ({...previousValues, ...changes})),
    [],
  );
  const setup = useMemo(
    () => ({
      isFirstWallet: existingNames.length === 0,
      defaultWalletName: getDefaultWalletName(existingNames),
      values,
      updateValues,
      onWalletAdded,
    }),
    [existingNames, onWalletAdded, updateValues, values],
  );

  return (
    <SetupContext value={setup}>
      <Stack.Navigator
        initialRouteName={initialRouteName}
        screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="BackupWarning" component={BackupWarningScreen} />
        <Stack.Screen name="Phrase" component={PhraseScreen} />
        <Stack.Screen name="ConfirmPhrase" component={ConfirmPhraseScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Screen name="NameWallet" component={NameWalletScreen} />
        <Stack.Screen name="SetPasscode" component={SetPasscodeScreen} />
        <Stack.Screen
          name="EnableBiometrics"
          component={EnableBiometricsScreen}
        />
      </Stack.Navigator>
    </SetupContext>
  );
}
