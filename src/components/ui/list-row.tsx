import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ColorToken} from '@app/theme/colors';
import {SIZES, SPACING} from '@app/theme/metrics';

import {Text} from './text';
import {Touchable} from './touchable';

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
  const isValueLong =
    typeof value === 'string' && value.length > MAX_FULL_SIZE_VALUE_LENGTH;
  const content = (
    <>
      {tile}
      <View style={styles.labels}>
        <View style={styles.titleLine}>
          <Text weight="semibold" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          {titleBadge}
        </View>
        {subtitle ? (
          <Text variant="secondary" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value || subvalue ? (
        <View style={styles.values}>
          {value ? (
            <Text
              variant={isValueLong ? 'secondary' : 'body'}
              weight="semibold"
              color={valueColor}
              align="right"
              isTabular>
              {value}
            </Text>
          ) : null}
          {subvalue ? (
            <Text
              variant="secondary"
              color="textSecondary"
              align="right"
              isTabular>
              {subvalue}
            </Text>
          ) : null}
        </View>
      ) : null}
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={ariaLabel}
      onPress={() => onPress()}
      style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.row,
    paddingVertical: SPACING.sm,
  },
  labels: {flex: 1, gap: 1},
  titleLine: {flexDirection: 'row', alignItems: 'center', gap: 6},
  title: {flexShrink: 1},
  values: {gap: 1, maxWidth: '55%'},
});
