import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '@app/theme/metrics';

/** Lays out buttons or action tiles side by side with equal widths. */
export function ButtonRow({children}: {children: ReactNode}) {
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
  row: {flexDirection: 'row', gap: SPACING.sm},
  cell: {flex: 1},
});
