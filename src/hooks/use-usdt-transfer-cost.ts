import {useMemo} from 'react';
import * as v from 'valibot';

import {ChainError} from '@app/core/chain-error';
import type {ResourceCost} from '@app/core/staking/resource-recovery';
import {computeTokenTransferCost} from '@app/core/staking/transfer-cost';
import {encodeTransferCall} from '@app/core/trc20';
import {findUsdt} from '@app/core/verified-tokens';
import type {ChainClient} from '@app/services/chain/chain-client';

import {type CachedQuery, useCachedQuery} from './use-cached-query';

/** A contract's energy penalty changes only at a maintenance block, every 6 hours. */
const STALE_TIME_MS = 3 * 60 * 60_000;

const energySchema = v.nullable(v.bigint());

/** A transfer of 0 needs no balance, and makes the same storage writes as one to a holder. */
async function fetchTransferEnergy(
  chainClient: ChainClient,
  ownerAddress: string,
): Promise<bigint | null> {
  const usdt = findUsdt(chainClient.networkId);
  if (usdt === undefined) {
    return null;
  }
  const dryRun = await chainClient.callContract(
    {
      ownerAddress,
      contractAddress: usdt.id,
      dataHex: encodeTransferCall(ownerAddress, 0n),
    },
    {priority: 'low'},
  );
  if (dryRun.status !== 'succeeded') {
    throw new ChainError(
      'nodeError',
      `dry run of ${usdt.id} has status ${dryRun.status}`,
    );
  }
  return dryRun.energyUsed;
}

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
    fetchData: chainClient => fetchTransferEnergy(chainClient, address),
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
