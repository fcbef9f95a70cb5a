import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {TONE_COLORS, type Tone} from '@app/theme/colors';
import {SIZES, type TileShape, getTileRadius} from '@app/theme/metrics';
import {useTheme} from '@app/theme/theme';
import {createThemedStyles} from '@app/theme/themed-styles';

import {Icon} from './icon';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  shape?: TileShape;
  /** About 18 points, over the bottom right corner: a token's logo. */
  badge?: ReactNode;
}

/** An icon on a tinted tile, for list rows and results. */
export function IconTile({
  icon,
  tone = 'neutral',
  size = SIZES.rowTile,
  shape = 'square',
  badge,
}: IconTileProps) {
  const {colors} = useTheme();
  const styles = useStyles();
  const {foreground, background} = TONE_COLORS[tone];
  const frame = {
    width: size,
    height: size,
    borderRadius: getTileRadius(size, shape),
    backgroundColor: colors[background],
  };
  return (
    <View aria-hidden style={[styles.tile, frame]}>
      <Icon
        icon={icon}
        color={tone === 'neutral' ? 'textPrimary' : foreground}
        size={Math.round(size / 2)}
      />
      {badge ? <View style={styles.badge}>{badge}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {alignItems: 'center', justifyContent: 'center'},
  badge: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    padding: 2,
    borderRadius: SIZES.rowTile,
    backgroundColor: colors.background,
  },
}));
