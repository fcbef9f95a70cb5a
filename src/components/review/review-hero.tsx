import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '@app/theme/metrics';

import {AmountText} from '../ui/amount-text';
import {Text} from '../ui/text';
import {useIsCompactHeight} from '../ui/use-is-compact-height';

interface ReviewHeroProps {
  renderIcon: (size: number) => ReactNode;
  /** The exact amount, which is never cut off. */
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
      <AmountText variant="title" align="center" style={styles.title}>
        {title}
      </AmountText>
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
