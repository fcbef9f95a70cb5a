import {StyleSheet} from 'react-native';

import {SIZES, SPACING} from '@app/theme/metrics';

const ROW_LAYOUT = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACING.md,
} as const;

export const ROW_STYLES = StyleSheet.create({
  listRow: {...ROW_LAYOUT, minHeight: SIZES.row, paddingVertical: SPACING.sm},
  // The labels have the padding, so that a 44-point switch does not enlarge the row.
  menuRow: {...ROW_LAYOUT, minHeight: 52},
  menuLabels: {flex: 1, paddingVertical: 10},
});
