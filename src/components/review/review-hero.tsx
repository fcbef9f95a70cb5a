import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '@app/theme/metrics';

import {Text} from '../ui/text';
import {useIsCompactHeight} from '../ui/use-is-compact-height';

const MAX_LARGE_TITLE_LENGTH = 22;

interface ReviewHeroProps {
  renderIcon: (size: number) => ReactNode;
  /** It wraps and is never cut off, because it holds the exact amount. */
  title: string;
  subtitle?: string | null;
  /** A `Badge`, for example. */
  children?: ReactNode;
}

/** The head of a review: what the transaction moves or does. */
export function ReviewHero({
  renderIcon,
  title,
  subtitle,
  children,
}: ReviewHeroProps) {
  const iconSize = useIsCompactHeight() ? 44 : 60;
  return (
    <View style={styles.hero}>
      <View style={styles.icon}>{renderIcon(iconSize)}</View>
      <Text
        variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'subtitle' : 'title'}
        weight="bold"
        align="center"
        style={styles.title}>
        {title}
      </Text>
      {subtitle ? (
        <Text color="textSecondary" align="center">
          {subtitle}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    gap: 2,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xs,
  },
  icon: {marginBottom: 6},
  title: {alignSelf: 'stretch'},
});
