import * as v from 'valibot';

import {accountSchema} from '@app/core/chain/account';
import {accountResourcesSchema} from '@app/core/chain/resources';
import {tokenBalanceSchema} from '@app/core/tokens/token';
import {readWithLagCheck} from '@app/services/chain/lag-checked-read';

import {type CachedQueryOptions, useCachedQuery} from './use-cached-query';

export type AccountQueryOptions = Pick<
  CachedQueryOptions<unknown>,
  'isCacheOnly' | 'refetchIntervalMs'
>;

const STALE_TIME_MS = 15_000;

const nullableAccountSchema = v.nullable(accountSchema);
const tokenBalancesSchema = v.array(tokenBalanceSchema);

/** `data` is `null` for an address that was never activated. */
export function useAccount(address: string, options?: AccountQueryOptions) {
  return useCachedQuery({
    key: [address, 'account'],
    schema: nullableAccountSchema,
    fetchData: chainClient =>
      readWithLagCheck(chainClient, chainClient.getAccount(address)),
    staleTimeMs: STALE_TIME_MS,
    ...options,
  });
}

export function useAccountResources(
  address: string,
  options?: AccountQueryOptions,
) {
  return useCachedQuery({
    key: [address, 'resources'],
    schema: accountResourcesSchema,
    fetchData: chainClient =>
      readWithLagCheck(chainClient, chainClient.getAccountResources(address)),
    staleTimeMs: STALE_TIME_MS,
    ...options,
  });
}

export function useTokenBalances(
  address: string,
  options?: AccountQueryOptions,
) {
  return useCachedQuery({
    key: [address, 'tokenBalances'],
    schema: tokenBalancesSchema,
    fetchData: chainClient =>
      readWithLagCheck(chainClient, chainClient.getTokenBalances(address)),
    staleTimeMs: STALE_TIME_MS,
    ...options,
  });
}
