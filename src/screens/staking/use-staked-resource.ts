import {useState} from 'react';

import type {Resource} from '@app/core/chain/account';
import {useAccount} from '@app/hooks/use-account';

/** The resource that a form acts on. It starts at energy, unless only bandwidth has undelegated stake. */
export function useStakedResource(address: string) {
  const stake = useAccount(address, {isCacheOnly: true}).data?.stake;
  const hasOnlyBandwidth =
    stake?.energy.undelegatedSun === 0n && stake.bandwidth.undelegatedSun > 0n;
  return useState<Resource>(hasOnlyBandwidth ? 'bandwidth' : 'energy');
}
