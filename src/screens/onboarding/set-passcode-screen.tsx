import {NewPasscodeForm} from '@app/components/lock/new-passcode-form';
import {useBiometryType} from '@app/hooks/use-biometry-type';
import {t} from '@app/i18n/i18n';
import type {OnboardingScreenProps} from '@app/navigation/onboarding-routes';

import {useSetup} from './setup-context';
import {StepHeader} from './step-header';
import {useWalletSaver} from './use-wallet-saver';

export function SetPasscodeScreen({
  navigation,
}: OnboardingScreenProps<'SetPasscode'>) {
  const biometryType = useBiometryType();
  const {updateValues} = useSetup();
  const {saveFirstWallet} = useWalletSaver();

  async function submitPasscode(passcode: string): Promise<string | null> {
    if (biometryType !== null) {
      updateValues({passcode});
      navigation.navigate('EnableBiometrics', {biometryType});
      return null;
    }
    const wasSaved = await saveFirstWallet(passcode, null);
    return wasSaved ? null : t('onboarding.saveFailed');
  }

  return (
    <NewPasscodeForm
      header={<StepHeader stepNumber={3} />}
      title={t('onboarding.passcode.title')}
      description={t('onboarding.passcode.description')}
      onSubmit={submitPasscode}
    />
  );
}
