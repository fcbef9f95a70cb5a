import {useQueryClient} from '@tanstack/react-query';
import {when} from 'mobx';
import {useCallback, useEffect, useState} from 'react';

import {type Stores, loadStores} from '@app/models/stores';
import {eraseDeviceData} from '@app/services/security/erase-device-data';
import {Vault} from '@app/services/security/vault';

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

  /** For data that no launch can read. iOS keeps the keystore even when the app is reinstalled. */
  async function eraseUnreadableData() {
    await eraseDeviceData(services.storage, new Vault(services));
    reload();
  }

  return {state, reload, eraseUnreadableData};
}
