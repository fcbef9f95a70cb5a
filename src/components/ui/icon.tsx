import type {LucideIcon} from 'lucide-react-native';
import {memo} from 'react';
import {View} from 'react-native';

import type {ColorToken} from '@app/theme/colors';
import {SIZES} from '@app/theme/metrics';
import {useTheme} from '@app/theme/theme';

interface IconProps {
  /** For example `import Wallet from 'lucide-react-native/icons/wallet'`. */
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
  strokeWidth?: number;
}

/** A decorative glyph. The control or text beside it carries the meaning. */
export const Icon = memo(function IconView({
  icon: Glyph,
  color = 'textPrimary',
  size = SIZES.icon,
  strokeWidth = 1.9,
}: IconProps) {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
});
