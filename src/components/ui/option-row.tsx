import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '@app/theme/metrics';

import {Icon} from './icon';
import {Text} from './text';
import {Touchable} from './touchable';

interface OptionRowProps {
  tile?: ReactNode;
  title: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One choice of several, with a check mark on the selected one. */
export function OptionRow({
  tile,
  title,
  description,
  isSelected,
  onPress,
}: OptionRowProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.row}>
      {tile}
      <View style={styles.labels}>
        <Text weight={isSelected ? 'semibold' : 'regular'}>{title}</Text>
        {description ? (
          <Text variant="secondary" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
      {isSelected && (
        <Icon icon={Check} color="accent" size={22} strokeWidth={2.4} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
  },
  labels: {flex: 1, paddingVertical: SPACING.sm},
});
