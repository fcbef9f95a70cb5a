import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ColorToken} from '@app/theme/colors';
import {SPACING} from '@app/theme/metrics';

import {Text} from './text';
import {useIsLargeText} from './use-is-large-text';

interface DetailRowProps {
  label: string;
  /** A string, or nested `Text` elements. It wraps and is never cut off. */
  value?: ReactNode;
  valueColor?: ColorToken;
  /** For a total. */
  isEmphasized?: boolean;
  /** A view after the value, such as an icon or a `Skeleton`. */
  trailing?: ReactNode;
  /** Full-width content below the row, such as an `AddressText`. */
  children?: ReactNode;
}

/** A label and its value, in a `Panel` with `padding="rows"`. */
export function DetailRow({
  label,
  value,
  valueColor,
  isEmphasized = false,
  trailing,
  children,
}: DetailRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.block}>
      <View style={styles.row}>
        <Text color="textSecondary" style={isLargeText && styles.fullLine}>
          {label}
        </Text>
        <View style={styles.valueLine}>
          {value !== undefined && (
            <Text
              weight={isEmphasized ? 'bold' : 'medium'}
              color={valueColor}
              align="left"
              style={styles.value}>
              {value}
            </Text>
          )}
          {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  block: {gap: 6, paddingVertical: SPACING.sm},
  // A value that does not fit beside the label moves below it before it breaks.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  fullLine: {width: '100%'},
  valueLine: {
    flexDirection: 'row',
    gap: SPACING.sm,
    maxWidth: '100%',
  },
  value: {flexShrink: 1, minWidth: 0},
  trailing: {alignSelf: 'center'},
});
