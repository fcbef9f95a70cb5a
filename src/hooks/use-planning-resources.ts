import type {AccountResources} from '@app/core/chain/resources';
import {findUsdt} from '@app/core/tokens/verified-tokens';

import {useAccountResources} from './use-account';
import type {CachedQuery} from './use-cached-query';
import {useStores} from './use-stores';

/**
 * The resources of `address`, for estimating a stake. The node reports no
 * network values for an address that was never activated, so they then come
 * from the account of the USDT contract.
 */
export function usePlanningResources(
  address: string,
): CachedQuery<AccountResources> {
  const usdt = findUsdt(useStores().network.networkId);
  const own = useAccountResources(address);
  const needsReference =
    own.data?.networkSupply.energy.limit === 0n && usdt !== undefined;
  const reference = useAccountResources(usdt?.id ?? address, {
    isCacheOnly: !needsReference,
  });

  if (!needsReference) {
    return own;
  }
  const data = own.data &&
    reference.data && {
      ...own.data,
      freeBandwidth: {limit: reference.data.freeBandwidth.limit, used: 0n},
      networkSupply: reference.data.networkSupply,
    };
  return {...reference, data};
}
