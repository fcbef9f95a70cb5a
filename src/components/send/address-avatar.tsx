import UserRound from 'lucide-react-native/icons/user-round';

import {Avatar} from '@app/components/ui/avatar';
import {IconTile} from '@app/components/ui/icon-tile';

interface AddressAvatarProps {
  address: string;
  label: string | undefined;
  size?: number;
}

/** The monogram of a named address, or a neutral figure for any other. */
export function AddressAvatar({address, label, size}: AddressAvatarProps) {
  return label === undefined ? (
    <IconTile icon={UserRound} tone="success" size={size} />
  ) : (
    <Avatar name={label} colorSeed={address} size={size} />
  );
}
