import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet} from 'react-native';

import type {ColorToken} from '@app/theme/colors';

import {Icon} from './icon';
import {Touchable} from './touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorToken;
  /** The size of the glyph. The target is always 44 points. */
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size,
  isDisabled,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}>
      <Icon
        icon={icon}
        color={isDisabled ? 'textDisabled' : color}
        size={size}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({button: {alignItems: 'center'}});
