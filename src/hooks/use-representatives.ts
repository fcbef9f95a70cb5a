import {millisecondsInHour} from 'date-fns/constants';
import {useMemo} from 'react';
import * as v from 'valibot';

import {representativeSchema} from '@app/core/chain/representative';
import {
  type RankedRepresentative,
  rankRepresentatives,
} from '@app/core/staking/representative-ranking';

import {type CachedQuery, useCachedQuery} from './use-cached-query';
import {useChainParameters} from './use-chain-parameters';

/** The node counts votes only at a maintenance block, every 6 hours. */
const STALE_TIME_MS = millisecondsInHour;

const representativesSchema = v.array(representativeSchema);

/** Every representative, ordered by rank. */
export function useRepresentatives(): CachedQuery<RankedRepresentative[]> {
  const parameters = useChainParameters();
  const list = useCachedQuery({
    key: ['representatives'],
    schema: representativesSchema,
    fetchData: chainClient => chainClient.getRepresentatives(),
    staleTimeMs: STALE_TIME_MS,
  });
  const data = useMemo(
    () =>
      list.data &&
      parameters.data &&
      rankRepresentatives(list.data, parameters.data),
    [list.data, parameters.data],
  );

  return {
    data,
    updatedTimeMs: list.updatedTimeMs,
    error: list.error ?? parameters.error,
    hasFailedOnce: list.hasFailedOnce || parameters.hasFailedOnce,
    isFetching: list.isFetching || parameters.isFetching,
    refetch: () => Promise.all([list.refetch(), parameters.refetch()]),
  };
}
