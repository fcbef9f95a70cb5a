import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useState} from 'react';
import {Keyboard} from 'react-native';

import {CaptureNotice} from '@app/components/onboarding/capture-notice';
import {PhraseField} from '@app/components/onboarding/phrase-field';
import {PhraseGrid} from '@app/components/onboarding/phrase-grid';
import {WordSuggestions} from '@app/components/onboarding/word-suggestions';
import {Button} from '@app/components/ui/button';
import {Notice} from '@app/components/ui/notice';
import {PageTitle} from '@app/components/ui/page-title';
import {Screen} from '@app/components/ui/screen';
import {useToast} from '@app/components/ui/use-toast';
import {
  createAddressDeriver,
  deriveAccountPublicKey,
} from '@app/core/keys/derivation';
import {
  MAX_MNEMONIC_TEXT_LENGTH,
  type MnemonicError,
  completeLastWord,
  findTypingError,
  parseMnemonic,
  splitMnemonicWords,
  suggestWords,
} from '@app/core/mnemonic';
import {useCaptureProtection} from '@app/hooks/use-capture-protection';
import {useServices} from '@app/hooks/use-services';
import {t} from '@app/i18n/i18n';
import {getMnemonicErrorMessage} from '@app/i18n/mnemonic-error-message';
import type {OnboardingScreenProps} from '@app/navigation/onboarding-routes';
import {runCryptoSelfTest} from '@app/services/security/crypto-self-test';

import {useSetup} from './setup-context';
import {StepHeader} from './step-header';

export function RestoreScreen({navigation}: OnboardingScreenProps<'Restore'>) {
  const services = useServices();
  const {showToast} = useToast();
  const {updateValues} = useSetup();
  const {wasCaptured} = useCaptureProtection();
  const [text, setText] = useState('');
  const [error, setError] = useState<MnemonicError | null>(null);
  const [status, setStatus] = useState<'idle' | 'testing' | 'failed'>('idle');
  const words = splitMnemonicWords(text);
  const suggestions = suggestWords(text);

  /** Returns false for text that is too long, which leaves the field as it was. */
  function changeText(nextText: string): boolean {
    if (nextText.length > MAX_MNEMONIC_TEXT_LENGTH) {
      setError({code: 'tooLong'});
      return false;
    }
    setText(nextText);
    setError(findTypingError(nextText));
    return true;
  }

  async function pasteText() {
    const clipboardText = await services.clipboard.readText().catch(() => '');
    if (clipboardText === '') {
      showToast(t('onboarding.restore.clipboardEmpty'), 'error');
    } else if (changeText(`${clipboardText.trim()} `)) {
      services.clipboard.writeText('');
      showToast(t('onboarding.restore.pasted'));
    }
  }

  async function submitPhrase() {
    Keyboard.dismiss();
    const result = parseMnemonic(text);
    setError(result.ok ? null : result.error);
    if (!result.ok) {
      return;
    }
    setStatus('testing');
    try {
      await runCryptoSelfTest(services);
      const accountPublicKey = await deriveAccountPublicKey(
        services.crypto,
        result.value,
      );
      const firstAddress = createAddressDeriver(
        services.crypto,
        accountPublicKey,
      )(0);
      updateValues({mnemonic: result.value, isRestored: true});
      setStatus('idle');
      navigation.navigate('NameWallet', {firstAddress});
    } catch {
      setStatus('failed');
    }
  }

  return (
    <Screen
      header={<StepHeader stepNumber={1} />}
      footer={
        <>
          {status === 'failed' && (
            <Notice tone="error" text={t('onboarding.selfTestFailed')} />
          )}
          {suggestions.length > 0 && (
            <WordSuggestions
              words={suggestions}
              onSelect={word => changeText(completeLastWord(text, word))}
            />
          )}
          <Button
            label={t('common.continue')}
            isDisabled={words.length === 0}
            isLoading={status === 'testing'}
            onPress={submitPhrase}
          />
        </>
      }>
      <PageTitle
        title={t('onboarding.restore.title')}
        description={t('onboarding.restore.description')}
      />
      {wasCaptured && <CaptureNotice />}
      <PhraseField
        text={text}
        wordCount={words.length}
        error={error && getMnemonicErrorMessage(error)}
        onChangeText={changeText}
        onPaste={pasteText}
        onSubmit={submitPhrase}
      />
      {error && words.length > 0 ? (
        <PhraseGrid
          words={words}
          invalidWordIndex={
            error.code === 'unknownWord' ? error.wordIndex : undefined
          }
        />
      ) : (
        <Notice icon={ShieldCheck} text={t('onboarding.restore.privacy')} />
      )}
    </Screen>
  );
}
