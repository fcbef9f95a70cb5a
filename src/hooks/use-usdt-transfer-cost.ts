import {millisecondsInHour} from 'date-fns/constants';
import {useMemo} from 'react';
import * as v from 'valibot';

import type {ResourceCost} from '@app/core/staking/resource-recovery';
import {computeTokenTransferCost} from '@app/core/staking/transfer-cost';
import {fetchUsdtTransferEnergy} from '@app/services/chain/usdt-transfer-energy';

import {type CachedQuery, useCachedQuery} from './use-cached-query';

/** A contract's energy penalty changes only at a maintenance block, every 6 hours. */
const STALE_TIME_MS = 3 * millisecondsInHour;

const energySchema = v.nullable(v.bigint());

/**
 * The resources of a USDT transfer to an address that holds USDT. `data` is
 * `null` on a network with no USDT. `address` makes the dry run, and every
 * address shares the result.
 */
export function useUsdtTransferCost(
  address: string,
): CachedQuery<ResourceCost | null> {
  const {data: energyUnits, ...query} = useCachedQuery({
    key: ['usdtTransferEnergy'],
    schema: energySchema,
    fetchData: chainClient => fetchUsdtTransferEnergy(chainClient, address),
    staleTimeMs: STALE_TIME_MS,
  });
  const data = useMemo(
    () =>
      typeof energyUnits === 'bigint'
        ? computeTokenTransferCost(energyUnits)
        : energyUnits,
    [energyUnits],
  );
  return {...query, data};
}
