import {useState} from 'react';

import {BackupRules} from '@app/components/onboarding/backup-rules';
import {StepHero} from '@app/components/onboarding/step-hero';
import {Button} from '@app/components/ui/button';
import {Header} from '@app/components/ui/header';
import {Notice} from '@app/components/ui/notice';
import {Screen} from '@app/components/ui/screen';
import {generateMnemonic} from '@app/core/mnemonic';
import {useServices} from '@app/hooks/use-services';
import {t} from '@app/i18n/i18n';
import type {OnboardingScreenProps} from '@app/navigation/onboarding-routes';
import {runCryptoSelfTest} from '@app/services/security/crypto-self-test';

import {useSetup} from './setup-context';

export function BackupWarningScreen({
  navigation,
}: OnboardingScreenProps<'BackupWarning'>) {
  const services = useServices();
  const {defaultWalletName, values, updateValues} = useSetup();
  const [status, setStatus] = useState<'idle' | 'generating' | 'failed'>(
    'idle',
  );

  async function showPhrase() {
    setStatus('generating');
    try {
      await runCryptoSelfTest(services);
      // The user may have written the words down before stepping back, so they stay the same.
      const mnemonic = values.mnemonic || generateMnemonic(services.crypto);
      updateValues({mnemonic, name: defaultWalletName, isRestored: false});
      setStatus('idle');
      navigation.navigate('Phrase');
    } catch {
      setStatus('failed');
    }
  }

  return (
    <Screen
      header={<Header onBack={() => navigation.goBack()} />}
      footer={
        <>
          {status === 'failed' && (
            <Notice tone="error" text={t('onboarding.selfTestFailed')} />
          )}
          <Button
            label={t('onboarding.backup.show')}
            isLoading={status === 'generating'}
            onPress={showPhrase}
          />
        </>
      }>
      <StepHero
        illustrationName="backup"
        title={t('onboarding.backup.title')}
        description={t('onboarding.backup.description')}
      />
      <BackupRules />
    </Screen>
  );
}
