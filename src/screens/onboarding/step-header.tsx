import {useNavigation} from '@react-navigation/native';

import {Header} from '@app/components/ui/header';
import {t} from '@app/i18n/i18n';

import {useSetup} from './setup-context';

export function StepHeader({stepNumber}: {stepNumber: number}) {
  const navigation = useNavigation();
  const total = useSetup().isFirstWallet ? 3 : 2;
  return (
    <Header
      title={t('onboarding.step', {number: stepNumber, total})}
      onBack={() => navigation.goBack()}
    />
  );
}
