import {StyleSheet} from 'react-native';

import {PhraseDisplay} from '@app/components/onboarding/phrase-display';
import {Button} from '@app/components/ui/button';
import {Screen} from '@app/components/ui/screen';
import {useCaptureProtection} from '@app/hooks/use-capture-protection';
import {t} from '@app/i18n/i18n';
import type {OnboardingScreenProps} from '@app/navigation/onboarding-routes';

import {useSetup} from './setup-context';
import {StepHeader} from './step-header';

export function PhraseScreen({navigation}: OnboardingScreenProps<'Phrase'>) {
  const {mnemonic} = useSetup().values;
  const {wasCaptured} = useCaptureProtection();
  return (
    <Screen header={<StepHeader stepNumber={1} />}>
      <PhraseDisplay
        title={t('onboarding.phrase.title')}
        mnemonic={mnemonic}
        wasCaptured={wasCaptured}
      />
      {/* Not in the footer: on a small phone the user must scroll past every word to reach it. */}
      <Button
        label={t('onboarding.phrase.done')}
        onPress={() => navigation.navigate('ConfirmPhrase')}
        style={styles.button}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({button: {marginTop: 'auto'}});
