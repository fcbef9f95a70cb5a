import {StyleSheet, View} from 'react-native';

import {SPACING} from '@app/theme/metrics';

import {Text} from './text';

interface PageTitleProps {
  title: string;
  description?: string;
  align?: 'left' | 'center';
}

/** The large title at the top of a step, with one grey line below it. */
export function PageTitle({title, description, align}: PageTitleProps) {
  return (
    <View style={styles.block}>
      <Text role="heading" variant="title" align={align}>
        {title}
      </Text>
      {description ? (
        <Text color="textSecondary" align={align}>
          {description}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({block: {gap: 6, marginBottom: SPACING.xs}});
