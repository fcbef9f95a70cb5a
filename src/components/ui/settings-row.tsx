import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon} from './icon';
import {ROW_STYLES} from './row-styles';
import {Text} from './text';
import {Touchable} from './touchable';
import {useIsLargeText} from './use-is-large-text';

interface SettingsRowProps {
  icon?: LucideIcon;
  title: string;
  description?: string;
  /** The current choice, in grey. */
  value?: string;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
  /** Replaces the chevron, with a `Switch` for example. */
  trailing?: ReactNode;
  isDestructive?: boolean;
}

/** A row of a settings `Panel` or of a menu in a `Sheet`. */
export function SettingsRow({
  icon,
  title,
  description,
  value,
  onPress,
  trailing,
  isDestructive = false,
}: SettingsRowProps) {
  const color = isDestructive ? 'error' : 'textPrimary';
  const isLargeText = useIsLargeText();
  const valueText = value ? (
    <Text
      color="textSecondary"
      numberOfLines={1}
      style={!isLargeText && styles.value}>
      {value}
    </Text>
  ) : null;
  const content = (
    <>
      {icon && <Icon icon={icon} color={color} size={22} />}
      <View style={ROW_STYLES.menuLabels}>
        <Text color={color}>{title}</Text>
        {description ? (
          <Text variant="secondary" color="textSecondary">
            {description}
          </Text>
        ) : null}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={ROW_STYLES.menuRow}>
      {content}
      {trailing ?? <Icon icon={ChevronRight} color="textDisabled" size={18} />}
    </Touchable>
  ) : (
    <View style={ROW_STYLES.menuRow}>
      {content}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({value: {maxWidth: '45%'}});
