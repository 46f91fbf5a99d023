import { useEffect, useState } from 'react';
import type { PersistedStore } from '../storage/createPersistedStore';

/** Whether `store` has read its stored state. A restored screen can mount before that. */
export function useIsStoreLoaded(store: Pick<PersistedStore<unknown>, 'loaded' | 'isLoaded'>) {
  const [isLoaded, setIsLoaded] = useState(store.isLoaded);
  useEffect(() => {
    if (!isLoaded) {
      void store.loaded.then(() => setIsLoaded(true));
    }
  }, [store, isLoaded]);
  return isLoaded;
}
