import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '@app/theme/metrics';

import {Text} from './text';

interface SectionHeaderProps {
  title: string;
  /** `small` is the grey heading of a day or a group within a list. */
  size?: 'large' | 'small';
  /** A link or an `IconButton` at the right edge. */
  trailing?: ReactNode;
}

export function SectionHeader({
  title,
  size = 'large',
  trailing,
}: SectionHeaderProps) {
  const isLarge = size === 'large';
  return (
    <View style={[styles.row, !isLarge && styles.smallRow]}>
      <Text
        role="heading"
        variant={isLarge ? 'heading' : 'secondary'}
        color={isLarge ? 'textPrimary' : 'textSecondary'}
        weight="semibold"
        style={[styles.title, isLarge && styles.largeTitle]}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  smallRow: {paddingTop: SPACING.md, paddingBottom: SPACING.xs},
  title: {flexGrow: 1, flexShrink: 1},
  largeTitle: {paddingVertical: 6},
});
