import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '@app/theme/metrics';

import {IconTile} from '../ui/icon-tile';
import {Text} from '../ui/text';

interface BenefitRowProps {
  icon: LucideIcon;
  title: string;
  text: string;
}

export function BenefitRow({icon, title, text}: BenefitRowProps) {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone="success" />
      <View style={styles.labels}>
        <Text weight="semibold">{title}</Text>
        <Text variant="secondary" color="textSecondary">
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.md, paddingVertical: 2},
  labels: {flex: 1, gap: 1},
});
