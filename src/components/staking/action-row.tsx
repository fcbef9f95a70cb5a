import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {SIZES, SPACING} from '@app/theme/metrics';

import {Text} from '../ui/text';
import {useIsLargeText} from '../ui/use-is-large-text';

interface ActionRowProps {
  title: string;
  subtitle: string;
  /** Stays at the right edge. */
  icon?: ReactNode;
  /** A small `Button` at the right edge, or below large text. */
  button?: ReactNode;
}

/** A row of a `Panel` whose text wraps, because it holds amounts. */
export function ActionRow({title, subtitle, icon, button}: ActionRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <Text weight="semibold">{title}</Text>
        <Text variant="secondary" color="textSecondary">
          {subtitle}
        </Text>
        {isLargeText && button ? (
          <View style={styles.stackedButton}>{button}</View>
        ) : null}
      </View>
      {!isLargeText && button}
      {icon}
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
  stackedButton: {paddingTop: SPACING.xs},
});
