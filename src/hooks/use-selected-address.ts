import {useState} from 'react';

import type {WalletAddress} from '@app/core/keys/wallet';

import {useStores} from './use-stores';

/**
 * For screens that exist only while there is a wallet. Such a screen may render
 * once more after the last wallet is deleted, and then keeps its previous address.
 */
export function useSelectedAddress(): WalletAddress {
  const {selectedAddress} = useStores().wallets;
  const [previousAddress, setPreviousAddress] = useState(selectedAddress);
  if (selectedAddress !== null && selectedAddress !== previousAddress) {
    setPreviousAddress(selectedAddress);
  }
  const address = selectedAddress ?? previousAddress;
  if (address === null) {
    throw new Error('useSelectedAddress was called with no wallet');
  }
  return address;
}
