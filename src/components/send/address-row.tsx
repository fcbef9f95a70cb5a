import type {ReactNode} from 'react';

import {Avatar} from '@app/components/ui/avatar';
import {ListRow} from '@app/components/ui/list-row';
import {useIsLargeText} from '@app/components/ui/use-is-large-text';
import {shortenAddress} from '@app/core/address';

const ADDRESS_EDGE_LENGTH = 8;
const LARGE_TEXT_ADDRESS_EDGE_LENGTH = 6;

interface AddressRowProps {
  address: string;
  label: string;
  trailing?: ReactNode;
  onPress: () => void;
}

export function AddressRow({address, label, ...rowProps}: AddressRowProps) {
  const edgeLength = useIsLargeText()
    ? LARGE_TEXT_ADDRESS_EDGE_LENGTH
    : ADDRESS_EDGE_LENGTH;
  return (
    <ListRow
      {...rowProps}
      tile={<Avatar name={label} colorSeed={address} />}
      title={label}
      subtitle={shortenAddress(address, edgeLength)}
    />
  );
}
