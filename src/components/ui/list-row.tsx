import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ColorToken} from '@app/theme/colors';
import {SIZES, SPACING} from '@app/theme/metrics';

import {ROW_STYLES} from './row-styles';
import {Text} from './text';
import {Touchable} from './touchable';
import {useIsLargeText} from './use-is-large-text';

/** A longer value is set smaller, so that a 12-digit amount stays on one line. */
const MAX_FULL_SIZE_VALUE_LENGTH = 16;

interface ListRowProps {
  /** 42 points: an `IconTile`, an `Avatar` or a token's logo. */
  tile?: ReactNode;
  title: string;
  /** A `Badge` after the title. */
  titleBadge?: ReactNode;
  /** `subtitle`, `value` and `subvalue` take a string or nested `Text` elements. */
  subtitle?: ReactNode;
  value?: ReactNode;
  valueColor?: ColorToken;
  subvalue?: ReactNode;
  /** An icon at the right edge. Only a row without `onPress` may hold a control here. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Replaces the row's text for screen readers. */
  'aria-label'?: string;
}

/** Title over subtitle at the left, value over subvalue at the right. It has no horizontal padding. */
export function ListRow({
  tile,
  title,
  titleBadge,
  subtitle,
  value,
  valueColor,
  subvalue,
  trailing,
  onPress,
  'aria-label': ariaLabel,
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const lineCount = isLargeText ? 2 : 1;
  const valueAlign = isLargeText ? 'left' : 'right';
  const isValueLong =
    typeof value === 'string' && value.length > MAX_FULL_SIZE_VALUE_LENGTH;
  const content = (
    <>
      {tile ? <View style={styles.tile}>{tile}</View> : null}
      <View style={styles.texts}>
        <View
          style={[
            styles.labels,
            Boolean(titleBadge) && styles.badgedLabels,
            isLargeText && styles.fullLine,
          ]}>
          <View style={[styles.titleLine, isLargeText && styles.wrapped]}>
            <Text
              weight="semibold"
              numberOfLines={lineCount}
              style={styles.title}>
              {title}
            </Text>
            {titleBadge}
          </View>
          {subtitle ? (
            <Text
              variant="secondary"
              color="textSecondary"
              numberOfLines={lineCount}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value || subvalue ? (
          <View style={[styles.values, isLargeText && styles.fullLine]}>
            {value ? (
              <Text
                variant={isValueLong ? 'secondary' : 'body'}
                weight="semibold"
                color={valueColor}
                align={valueAlign}
                isTabular>
                {value}
              </Text>
            ) : null}
            {subvalue ? (
              <Text
                variant={isValueLong ? 'caption' : 'secondary'}
                color="textSecondary"
                align={valueAlign}
                isTabular>
                {subvalue}
              </Text>
            ) : null}
          </View>
        ) : null}
      </View>
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={ariaLabel}
      onPress={() => onPress()}
      style={ROW_STYLES.listRow}>
      {content}
    </Touchable>
  ) : (
    <View style={ROW_STYLES.listRow}>{content}</View>
  );
}

const styles = StyleSheet.create({
  // It stays beside the title when the texts take more than two lines.
  tile: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: SIZES.row - 2 * SPACING.sm,
  },
  // Values that leave the labels less than their basis wrap below them, whole.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
  },
  labels: {flexGrow: 1, flexBasis: 56, gap: 1},
  badgedLabels: {flexBasis: 128},
  fullLine: {flexBasis: '100%'},
  wrapped: {flexWrap: 'wrap'},
  titleLine: {flexDirection: 'row', alignItems: 'center', columnGap: 6},
  title: {flexShrink: 1, textAlign: 'left'},
  values: {gap: 1, maxWidth: '100%'},
});
