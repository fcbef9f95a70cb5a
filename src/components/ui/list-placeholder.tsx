import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {SPACING} from '@app/theme/metrics';

/** Replaces a `List` that has no rows, and centres an `EmptyState` in its height. */
export function ListPlaceholder({children}: {children: ReactNode}) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingHorizontal: SPACING.gutter},
});
