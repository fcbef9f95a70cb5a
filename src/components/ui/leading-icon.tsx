import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';

import type {ColorToken} from '@app/theme/colors';
import {TEXT_VARIANTS, type TextVariant} from '@app/theme/typography';

import {Icon} from './icon';
import {useTextScale} from './use-text-scale';

/** A larger icon would take too much width from the text. */
const MAX_ICON_SCALE = 1.25;

interface LeadingIconProps {
  icon: LucideIcon;
  color: ColorToken;
  size: number;
  /** The variant of the text that follows. */
  textVariant: TextVariant;
}

/** An icon before a paragraph, centred on its first line at every text size. */
export function LeadingIcon({
  icon,
  color,
  size,
  textVariant,
}: LeadingIconProps) {
  const {style} = TEXT_VARIANTS[textVariant];
  const fontScale = useTextScale(textVariant);
  return (
    <View style={[styles.line, {height: style.lineHeight * fontScale}]}>
      <Icon
        icon={icon}
        color={color}
        size={size * Math.min(fontScale, MAX_ICON_SCALE)}
      />
    </View>
  );
}

const styles = StyleSheet.create({line: {justifyContent: 'center'}});
