import UserRound from 'lucide-react-native/icons/user-round';
import {View} from 'react-native';

import {Avatar} from '@app/components/ui/avatar';
import {Icon} from '@app/components/ui/icon';
import {SIZES, getTileRadius} from '@app/theme/metrics';
import {createThemedStyles} from '@app/theme/themed-styles';

interface AddressAvatarProps {
  address: string;
  label: string | undefined;
  size?: number;
}

/** The monogram of a named address, or a neutral figure for any other. */
export function AddressAvatar({
  address,
  label,
  size = SIZES.rowTile,
}: AddressAvatarProps) {
  const styles = useStyles();
  if (label !== undefined) {
    return <Avatar name={label} colorSeed={address} size={size} />;
  }
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: getTileRadius(size, 'square'),
        },
      ]}>
      <Icon icon={UserRound} size={size / 2} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.track,
  },
}));
