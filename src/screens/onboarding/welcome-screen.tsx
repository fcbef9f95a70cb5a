import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {StyleSheet} from 'react-native';

import {Button} from '@app/components/ui/button';
import {Lattice} from '@app/components/ui/lattice';
import {Logo} from '@app/components/ui/logo';
import {Screen} from '@app/components/ui/screen';
import {Text} from '@app/components/ui/text';
import {useIsCompactHeight} from '@app/components/ui/use-is-compact-height';
import {t} from '@app/i18n/i18n';
import type {OnboardingScreenProps} from '@app/navigation/onboarding-routes';
import {SPACING} from '@app/theme/metrics';

import {EMPTY_SETUP_VALUES, useSetup} from './setup-context';

export function WelcomeScreen({navigation}: OnboardingScreenProps<'Welcome'>) {
  const {updateValues} = useSetup();
  const isCompact = useIsCompactHeight();
  // Coming back here leaves the flow.
  useFocusEffect(
    useCallback(() => updateValues(EMPTY_SETUP_VALUES), [updateValues]),
  );

  return (
    <Screen
      background={
        <Lattice size={isCompact ? 260 : 380} cellSize={40} opacity={0.8} />
      }
      contentStyle={styles.content}
      footer={
        <>
          <Button
            label={t('onboarding.welcome.create')}
            onPress={() => navigation.navigate('BackupWarning')}
          />
          <Button
            label={t('onboarding.welcome.restore')}
            variant="text"
            onPress={() => navigation.navigate('Restore')}
          />
          <Text variant="caption" color="textSecondary" align="center">
            {t('onboarding.welcome.disclaimer')}
          </Text>
        </>
      }>
      <Logo size={isCompact ? 88 : 112} />
      <Text role="heading" variant="balance" style={styles.name}>
        {t('common.appName')}
      </Text>
      <Text color="textSecondary" align="center">
        {t('onboarding.welcome.tagline')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: SPACING.xl,
  },
  name: {marginTop: SPACING.lg},
});
