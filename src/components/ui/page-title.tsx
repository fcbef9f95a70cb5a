import {StyleSheet, View} from 'react-native';

import {SPACING} from '@app/theme/metrics';

import {Text} from './text';
import {useIsCompactHeight} from './use-is-compact-height';

interface PageTitleProps {
  title: string;
  description?: string;
  align?: 'left' | 'center';
}

/** The large title at the top of a step, with one grey line below it. */
export function PageTitle({title, description, align}: PageTitleProps) {
  const isCompact = useIsCompactHeight();
  return (
    <View style={styles.block}>
      <Text
        role="heading"
        variant={isCompact ? 'subtitle' : 'title'}
        weight="bold"
        align={align}>
        {title}
      </Text>
      {description ? (
        <Text
          variant={isCompact ? 'secondary' : 'body'}
          color="textSecondary"
          align={align}>
          {description}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({block: {gap: 6, marginBottom: SPACING.xs}});
