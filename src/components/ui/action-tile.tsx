import type {LucideIcon} from 'lucide-react-native';

import {RADII, SPACING} from '@app/theme/metrics';
import {createThemedStyles} from '@app/theme/themed-styles';

import {Icon} from './icon';
import {Text} from './text';
import {Touchable} from './touchable';

interface ActionTileProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** Translucent white, for a `WalletCard`. */
  isOnCard?: boolean;
  isDisabled?: boolean;
}

/** An icon over a label. Put several in a `ButtonRow`. */
export function ActionTile({
  icon,
  label,
  onPress,
  isOnCard = false,
  isDisabled = false,
}: ActionTileProps) {
  const styles = useStyles();
  const color = isOnCard ? 'onCard' : 'accent';
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.tile,
        isOnCard && styles.onCard,
        isDisabled && styles.disabled,
      ]}>
      <Icon icon={icon} color={color} size={20} />
      <Text
        variant="tileLabel"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    alignItems: 'center',
    gap: 2,
    minHeight: 56,
    paddingVertical: SPACING.sm,
    paddingHorizontal: 2,
    borderRadius: RADII.tile,
    backgroundColor: colors.accentBackground,
  },
  onCard: {backgroundColor: colors.cardOverlay},
  disabled: {opacity: 0.4},
}));
