import {useQuery} from '@tanstack/react-query';
import * as v from 'valibot';

import type {Delegation} from '@app/core/chain/delegation';
import {readWithLagCheck} from '@app/services/chain/lag-checked-read';

import {useCachedQuery} from './use-cached-query';
import {useStores} from './use-stores';

const STALE_TIME_MS = 60_000;

const counterpartiesSchema = v.object({
  recipientAddresses: v.array(v.string()),
  ownerAddresses: v.array(v.string()),
});

/** The addresses that `address` delegates to, and those that delegate to it. */
export function useDelegationCounterparties(address: string) {
  return useCachedQuery({
    key: [address, 'delegationCounterparties'],
    schema: counterpartiesSchema,
    fetchData: chainClient =>
      readWithLagCheck(
        chainClient,
        chainClient.getDelegationCounterparties(address),
      ),
    staleTimeMs: STALE_TIME_MS,
  });
}

/**
 * One request for each pair, so call it from a mounted list row only. The
 * request is cancelled if the row scrolls away first. A refresh of `address`,
 * the user's side of the pair, repeats it.
 */
export function useDelegations(
  address: string,
  {
    ownerAddress,
    recipientAddress,
  }: Pick<Delegation, 'ownerAddress' | 'recipientAddress'>,
) {
  const {chainClient} = useStores().network;
  return useQuery({
    queryKey: [
      chainClient.networkId,
      address,
      'delegations',
      ownerAddress,
      recipientAddress,
    ],
    queryFn: ({signal}) =>
      chainClient.getDelegations(ownerAddress, recipientAddress, {
        priority: 'low',
        signal,
      }),
    staleTime: STALE_TIME_MS,
  });
}
