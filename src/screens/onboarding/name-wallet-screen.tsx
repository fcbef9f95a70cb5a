import {useState} from 'react';
import {Keyboard} from 'react-native';

import {WalletPreview} from '@app/components/onboarding/wallet-preview';
import {Button} from '@app/components/ui/button';
import {Notice} from '@app/components/ui/notice';
import {PageTitle} from '@app/components/ui/page-title';
import {Screen} from '@app/components/ui/screen';
import {TextField} from '@app/components/ui/text-field';
import {type LabelError, parseLabel} from '@app/core/text/label';
import {useStores} from '@app/hooks/use-stores';
import {t} from '@app/i18n/i18n';
import {getLabelErrorMessage} from '@app/i18n/label-error-message';
import type {OnboardingScreenProps} from '@app/navigation/onboarding-routes';

import {useSetup} from './setup-context';
import {StepHeader} from './step-header';
import {useWalletSaver} from './use-wallet-saver';

export function NameWalletScreen({
  navigation,
  route,
}: OnboardingScreenProps<'NameWallet'>) {
  const {wallets} = useStores();
  const [colorIndex] = useState(() => wallets.nextColorIndex);
  const {isFirstWallet, defaultWalletName, values, updateValues} = useSetup();
  const {isSaving, hasSaveFailed, saveAdditionalWallet} = useWalletSaver();
  const [text, setText] = useState(values.name || defaultWalletName);
  const [error, setError] = useState<LabelError | null>(null);

  function submitName() {
    const result = parseLabel(text);
    if (!result.ok) {
      setError(result.error);
      return;
    }
    Keyboard.dismiss();
    updateValues({name: result.value});
    if (isFirstWallet) {
      navigation.navigate('SetPasscode');
    } else {
      void saveAdditionalWallet(result.value);
    }
  }

  return (
    <Screen
      header={<StepHeader stepNumber={2} />}
      footer={
        <>
          {hasSaveFailed && (
            <Notice tone="error" text={t('onboarding.saveFailed')} />
          )}
          <Button
            label={
              isFirstWallet
                ? t('common.continue')
                : t('onboarding.name.restore')
            }
            isLoading={isSaving}
            onPress={submitName}
          />
        </>
      }>
      <PageTitle
        title={t('onboarding.name.title')}
        description={t('onboarding.name.description')}
      />
      <TextField
        label={t('onboarding.name.label')}
        value={text}
        error={error && getLabelErrorMessage(error)}
        onChangeText={nextText => {
          setText(nextText);
          setError(null);
        }}
        onSubmitEditing={submitName}
        editable={!isSaving}
        selectTextOnFocus
        autoComplete="off"
        enterKeyHint="done"
      />
      <WalletPreview
        name={text}
        address={route.params.firstAddress}
        colorIndex={colorIndex}
      />
    </Screen>
  );
}
