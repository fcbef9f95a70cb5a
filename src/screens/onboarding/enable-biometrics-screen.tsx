import {useState} from 'react';

import {BIOMETRY_ICONS} from '@app/components/lock/biometry-icons';
import {StepHero} from '@app/components/onboarding/step-hero';
import {Button} from '@app/components/ui/button';
import {Header} from '@app/components/ui/header';
import {Notice} from '@app/components/ui/notice';
import {Screen} from '@app/components/ui/screen';
import {useToast} from '@app/components/ui/use-toast';
import {useStores} from '@app/hooks/use-stores';
import {getBiometryName} from '@app/i18n/biometry-name';
import {t} from '@app/i18n/i18n';
import type {OnboardingScreenProps} from '@app/navigation/onboarding-routes';

import {useSetup} from './setup-context';
import {useWalletSaver} from './use-wallet-saver';

export function EnableBiometricsScreen({
  navigation,
  route,
}: OnboardingScreenProps<'EnableBiometrics'>) {
  const {session} = useStores();
  const {showToast} = useToast();
  const {passcode} = useSetup().values;
  const {isSaving, hasSaveFailed, saveFirstWallet} = useWalletSaver();
  const [wasAccepted, setWasAccepted] = useState(false);
  const {biometryType} = route.params;
  const name = getBiometryName(biometryType);
  const enableLabel = t('lock.biometrics.enable', {name});

  async function finishSetup(shouldEnable: boolean) {
    setWasAccepted(shouldEnable);
    const prompt = {title: enableLabel, cancelLabel: t('common.cancel')};
    const wasSaved = await saveFirstWallet(
      passcode,
      shouldEnable ? prompt : null,
    );
    if (wasSaved && shouldEnable && !session.isBiometricsEnabled) {
      showToast(t('onboarding.biometrics.notEnabled', {name}));
    }
  }

  return (
    <Screen
      header={<Header onBack={() => navigation.goBack()} />}
      footer={
        <>
          {hasSaveFailed && (
            <Notice tone="error" text={t('onboarding.saveFailed')} />
          )}
          <Button
            label={enableLabel}
            isLoading={isSaving && wasAccepted}
            isDisabled={isSaving && !wasAccepted}
            onPress={() => finishSetup(true)}
          />
          <Button
            label={t('onboarding.biometrics.skip')}
            variant="text"
            isLoading={isSaving && !wasAccepted}
            isDisabled={isSaving && wasAccepted}
            onPress={() => finishSetup(false)}
          />
        </>
      }>
      <StepHero
        illustrationName="biometrics"
        icon={BIOMETRY_ICONS[biometryType]}
        title={t('onboarding.biometrics.title', {name})}
        description={t('onboarding.biometrics.description')}
      />
    </Screen>
  );
}
