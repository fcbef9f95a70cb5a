import {groupAddress} from '@app/core/address';
import type {ColorToken} from '@app/theme/colors';

import {Text} from './text';

interface AddressTextProps {
  address: string;
  size?: 'small' | 'large';
  color?: ColorToken;
  align?: 'left' | 'center' | 'right';
}

/** The whole address in groups of four. Every group has equal weight, because forged addresses match the ends. */
export function AddressText({
  address,
  size = 'small',
  color,
  align,
}: AddressTextProps) {
  // A no-break space keeps the last two characters from wrapping alone.
  const text = groupAddress(address).replace(/ (?=\S+$)/, '\u00a0');
  return (
    <Text
      variant={size === 'small' ? 'address' : 'body'}
      weight="medium"
      color={color}
      align={align}>
      {text}
    </Text>
  );
}
