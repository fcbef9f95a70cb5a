import {createContext, useContext} from 'react';

import type {Stores} from '@app/models/stores';

export const StoresContext = createContext<Stores | null>(null);

/** A component that reads a store, directly or through a hook, is wrapped in `observer`. */
export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (stores === null) {
    throw new Error('useStores was called outside StoresContext');
  }
  return stores;
}
