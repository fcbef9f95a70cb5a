import {useState} from 'react';

import {RESOURCES, type Resource} from '@app/core/chain/account';
import {useAccount} from '@app/hooks/use-account';

/** The resource that a form acts on. It starts at the first with undelegated stake, or else with delegated stake. */
export function useStakedResource(address: string) {
  const stake = useAccount(address, {isCacheOnly: true}).data?.stake;
  return useState<Resource>(
    RESOURCES.find(resource => stake?.[resource].undelegatedSun) ??
      RESOURCES.find(resource => stake?.[resource].delegatedOutSun) ??
      'energy',
  );
}
