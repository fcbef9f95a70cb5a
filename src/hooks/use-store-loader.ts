import {useQueryClient} from '@tanstack/react-query';
import {when} from 'mobx';
import {useCallback, useEffect, useState} from 'react';

import {type Stores, loadStores} from '@app/models/stores';

import {useServices} from './use-services';

type LoadState =
  {status: 'loading'} | {status: 'failed'} | {status: 'loaded'; stores: Stores};

/** Loads the stores at launch, on `reload`, and after the user erases all data. */
export function useStoreLoader() {
  const services = useServices();
  const queryClient = useQueryClient();
  const [state, setState] = useState<LoadState>({status: 'loading'});

  const reload = useCallback(() => {
    loadStores(services).then(
      stores => setState({status: 'loaded', stores}),
      () => setState({status: 'failed'}),
    );
  }, [services]);

  useEffect(reload, [reload]);

  useEffect(() => {
    if (state.status !== 'loaded') {
      return;
    }
    return when(
      () => state.stores.session.wasErased,
      () => {
        setState({status: 'loading'});
        queryClient.clear();
        reload();
      },
    );
  }, [queryClient, reload, state]);

  return {state, reload};
}
