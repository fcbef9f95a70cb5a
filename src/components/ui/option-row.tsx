import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Icon} from './icon';
import {ROW_STYLES} from './row-styles';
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
      style={ROW_STYLES.menuRow}>
      {tile}
      <View style={ROW_STYLES.menuLabels}>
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
