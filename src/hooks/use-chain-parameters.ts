import {millisecondsInMinute} from 'date-fns/constants';

import {chainParametersSchema} from '@app/core/chain/chain-parameters';

import {useCachedQuery} from './use-cached-query';

/** Parameters change only at a maintenance block, every 6 hours. */
const STALE_TIME_MS = 10 * millisecondsInMinute;

export function useChainParameters() {
  return useCachedQuery({
    key: ['chainParameters'],
    schema: chainParametersSchema,
    fetchData: chainClient => chainClient.getChainParameters(),
    staleTimeMs: STALE_TIME_MS,
  });
}
