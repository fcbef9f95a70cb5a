import {skipToken, useQuery} from '@tanstack/react-query';

import {readTokenContract} from '@app/services/chain/token-contract';

import {useStores} from './use-stores';

/** Reads the contract that the user entered. It makes no request while `contractAddress` is `null`. */
export function useTokenLookup(contractAddress: string | null) {
  const {chainClient} = useStores().network;
  return useQuery({
    queryKey: [chainClient.networkId, 'tokenLookup', contractAddress],
    queryFn:
      contractAddress === null
        ? skipToken
        : () => readTokenContract(chainClient, contractAddress),
    // Offline, the form shows a failure instead of waiting.
    networkMode: 'always',
  });
}
