import EyeOff from 'lucide-react-native/icons/eye-off';
import PenLine from 'lucide-react-native/icons/pen-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {StyleSheet, View} from 'react-native';

import {IconTile} from '@app/components/ui/icon-tile';
import {Panel} from '@app/components/ui/panel';
import {Text} from '@app/components/ui/text';
import {t} from '@app/i18n/i18n';
import {SPACING} from '@app/theme/metrics';

const RULES = [
  {name: 'paper', icon: PenLine},
  {name: 'secret', icon: EyeOff},
  {name: 'loss', icon: ShieldCheck},
] as const;

export function BackupRules() {
  return (
    <Panel style={styles.panel}>
      {RULES.map(({name, icon}) => (
        <View key={name} accessible style={styles.rule}>
          <IconTile icon={icon} tone="warning" size={40} />
          <View style={styles.text}>
            <Text weight="semibold">{t(`onboarding.backup.${name}Title`)}</Text>
            <Text variant="secondary" color="textSecondary">
              {t(`onboarding.backup.${name}Text`)}
            </Text>
          </View>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {gap: SPACING.lg},
  rule: {flexDirection: 'row', gap: SPACING.md},
  text: {flex: 1},
});
