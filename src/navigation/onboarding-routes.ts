import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {BiometryType} from '@app/core/lock/biometry-type';

/** The mnemonic and the passcode are never parameters: they stay out of the navigation state. */
export type OnboardingRoutes = {
  Welcome: undefined;
  BackupWarning: undefined;
  Phrase: undefined;
  ConfirmPhrase: undefined;
  Restore: undefined;
  NameWallet: {firstAddress: string};
  SetPasscode: undefined;
  EnableBiometrics: {biometryType: BiometryType};
};

export type OnboardingScreenProps<Name extends keyof OnboardingRoutes> =
  NativeStackScreenProps<OnboardingRoutes, Name>;
