import {useState} from 'react';

import {CaptureNotice} from '@app/components/onboarding/capture-notice';
import {WordQuestion} from '@app/components/onboarding/word-question';
import {Button} from '@app/components/ui/button';
import {useHaptics} from '@app/components/ui/native-ui-context';
import {Notice} from '@app/components/ui/notice';
import {PageTitle} from '@app/components/ui/page-title';
import {Screen} from '@app/components/ui/screen';
import {createBackupQuiz} from '@app/core/keys/backup-quiz';
import {useCaptureProtection} from '@app/hooks/use-capture-protection';
import {useServices} from '@app/hooks/use-services';
import {t} from '@app/i18n/i18n';
import type {OnboardingScreenProps} from '@app/navigation/onboarding-routes';

import {useSetup} from './setup-context';
import {StepHeader} from './step-header';
import {useWalletSaver} from './use-wallet-saver';

export function ConfirmPhraseScreen({
  navigation,
}: OnboardingScreenProps<'ConfirmPhrase'>) {
  const {crypto} = useServices();
  const playHaptic = useHaptics();
  const {isFirstWallet, values} = useSetup();
  const {wasCaptured} = useCaptureProtection();
  const {isSaving, hasSaveFailed, saveAdditionalWallet} = useWalletSaver();
  const [questions] = useState(() =>
    createBackupQuiz(crypto, values.mnemonic.split(' ')),
  );
  const [selectedWords, setSelectedWords] = useState<Record<number, string>>(
    {},
  );
  const [hasMismatch, setHasMismatch] = useState(false);

  function selectWord(wordIndex: number, word: string) {
    setSelectedWords({...selectedWords, [wordIndex]: word});
    setHasMismatch(false);
  }

  function checkAnswers() {
    if (
      questions.some(
        ({wordIndex, answer}) => selectedWords[wordIndex] !== answer,
      )
    ) {
      playHaptic('error');
      setHasMismatch(true);
    } else if (isFirstWallet) {
      navigation.navigate('SetPasscode');
    } else {
      void saveAdditionalWallet(values.name);
    }
  }

  return (
    <Screen
      header={<StepHeader stepNumber={2} />}
      footer={
        <>
          {hasMismatch && (
            <Notice tone="error" text={t('onboarding.confirm.mismatch')} />
          )}
          {hasSaveFailed && (
            <Notice tone="error" text={t('onboarding.saveFailed')} />
          )}
          <Button
            label={t('common.continue')}
            isDisabled={questions.some(
              ({wordIndex}) => !selectedWords[wordIndex],
            )}
            isLoading={isSaving}
            onPress={checkAnswers}
          />
        </>
      }>
      <PageTitle
        title={t('onboarding.confirm.title')}
        description={t('onboarding.confirm.description')}
      />
      {wasCaptured && <CaptureNotice />}
      {questions.map(({wordIndex, options}) => (
        <WordQuestion
          key={wordIndex}
          wordIndex={wordIndex}
          options={options}
          selectedWord={selectedWords[wordIndex]}
          onSelect={word => selectWord(wordIndex, word)}
        />
      ))}
    </Screen>
  );
}
