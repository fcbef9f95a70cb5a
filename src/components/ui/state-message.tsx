import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '@app/theme/metrics';

import {Button} from './button';
import {Text} from './text';
import {useIsLargeText} from './use-is-large-text';

export interface StateMessageProps {
  illustration: ReactNode;
  title: string;
  text: string;
  action?: {label: string; onPress: () => void; isLoading?: boolean};
}

/** The layout of `EmptyState` and `ErrorState`. It centres itself in the height that is left. */
export function StateMessage({
  illustration,
  title,
  text,
  action,
}: StateMessageProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.frame}>
      {illustration}
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text
        color="textSecondary"
        align="center"
        style={!isLargeText && styles.text}>
        {text}
      </Text>
      {action && (
        <Button
          {...action}
          variant="secondary"
          size="medium"
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
  text: {maxWidth: 300},
  action: {marginTop: SPACING.sm, minWidth: 120},
});
