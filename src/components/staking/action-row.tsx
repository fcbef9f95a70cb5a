import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {SIZES, SPACING} from '@app/theme/metrics';

import {Text} from '../ui/text';

interface ActionRowProps {
  title: string;
  subtitle: string;
  /** A small `Button` or a chevron. */
  trailing?: ReactNode;
}

/** A row of a `Panel` whose text wraps, because it holds amounts. */
export function ActionRow({title, subtitle, trailing}: ActionRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <Text weight="semibold">{title}</Text>
        <Text variant="secondary" color="textSecondary">
          {subtitle}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.row - SPACING.xs,
    paddingVertical: 6,
  },
  labels: {flex: 1, gap: 1},
});
