import type {ReactNode} from 'react';

import {Avatar} from '@app/components/ui/avatar';
import {ListRow} from '@app/components/ui/list-row';
import {shortenAddress} from '@app/core/address';

const ADDRESS_EDGE_LENGTH = 8;

interface AddressRowProps {
  address: string;
  label: string;
  trailing?: ReactNode;
  onPress: () => void;
}

export function AddressRow({address, label, ...rowProps}: AddressRowProps) {
  return (
    <ListRow
      {...rowProps}
      tile={<Avatar name={label} colorSeed={address} />}
      title={label}
      subtitle={shortenAddress(address, ADDRESS_EDGE_LENGTH)}
    />
  );
}
