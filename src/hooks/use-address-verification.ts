import {useQuery} from '@tanstack/react-query';

import type {WalletAddress} from '@app/core/keys/wallet';

import {useStores} from './use-stores';

export interface AddressVerification {
  status: 'checking' | 'verified' | 'mismatch' | 'unreadable';
  retry: () => void;
}

/** Checks a stored address against the account public key in the keystore, at each mount. */
export function useAddressVerification(
  address: WalletAddress,
): AddressVerification {
  const {wallets} = useStores();
  const {data, isError, refetch} = useQuery({
    queryKey: ['addressVerification', address.id, address.base58],
    queryFn: async () =>
      (await wallets.verifyAddress(address)) ? 'verified' : 'mismatch',
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  });
  return {
    status: isError ? 'unreadable' : (data ?? 'checking'),
    retry: refetch,
  };
}
