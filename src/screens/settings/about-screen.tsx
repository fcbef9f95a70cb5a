import Eye from 'lucide-react-native/icons/eye';
import KeyRound from 'lucide-react-native/icons/key-round';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Sprout from 'lucide-react-native/icons/sprout';
import {StyleSheet, View} from 'react-native';

import {Header} from '@app/components/ui/header';
import {LeadingIcon} from '@app/components/ui/leading-icon';
import {Logo} from '@app/components/ui/logo';
import {PageTitle} from '@app/components/ui/page-title';
import {Panel} from '@app/components/ui/panel';
import {Screen} from '@app/components/ui/screen';
import {SettingsRow} from '@app/components/ui/settings-row';
import {Text} from '@app/components/ui/text';
import {t} from '@app/i18n/i18n';
import type {RootScreenProps} from '@app/navigation/root-routes';
import {SPACING} from '@app/theme/metrics';

import {version} from '../../../package.json';

const STATEMENTS = [
  {name: 'independence', icon: Sprout},
  {name: 'custody', icon: KeyRound},
  {name: 'privacy', icon: Eye},
] as const;

export function AboutScreen({navigation}: RootScreenProps<'About'>) {
  return (
    <Screen
      header={
        <Header title={t('settings.about.title')} onBack={navigation.goBack} />
      }>
      <View style={styles.identity}>
        <Logo size={72} />
        <PageTitle
          title={t('common.appName')}
          description={t('settings.about.version', {version})}
          align="center"
        />
      </View>
      <Panel style={styles.statements}>
        {STATEMENTS.map(({name, icon}) => (
          <View key={name} style={styles.statement}>
            <LeadingIcon
              icon={icon}
              color="accent"
              size={22}
              textVariant="body"
            />
            <View style={styles.statementTexts}>
              <Text role="heading" weight="semibold">
                {t(`settings.about.${name}.title`)}
              </Text>
              <Text variant="secondary" color="textSecondary">
                {t(`settings.about.${name}.text`)}
              </Text>
            </View>
          </View>
        ))}
      </Panel>
      <Panel padding="rows">
        <SettingsRow
          icon={ScrollText}
          title={t('settings.about.licenses')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </Panel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: {
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  statements: {gap: SPACING.lg},
  statement: {flexDirection: 'row', gap: SPACING.md},
  statementTexts: {flex: 1, gap: SPACING.xs},
});
