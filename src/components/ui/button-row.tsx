import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '@app/theme/metrics';

interface ButtonRowProps {
  /** Puts the children below each other. */
  isStacked?: boolean;
  children: ReactNode;
}

/** Lays out buttons or action tiles side by side with equal widths. */
export function ButtonRow({isStacked = false, children}: ButtonRowProps) {
  if (isStacked) {
    return <View style={styles.column}>{children}</View>;
  }
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {gap: SPACING.sm},
  row: {flexDirection: 'row', gap: SPACING.sm},
  cell: {flex: 1},
});
