import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../services';

export interface PersistedStore<State> extends StoreApi<State> {
  /** Resolves when the stored state has been read, also if reading failed. */
  loaded: Promise<void>;
}

/** Creates a store for a small JSON state, saved under `key` with the format version 1. */
export function createPersistedStore<State extends object>(
  { storage, crashReporter }: Services,
  key: string,
  initialState: State,
): PersistedStore<State> {
  const reportingStorage = {
    getItem: (name: string) => storage.getItem(name),
    setItem: (name: string, value: string) =>
      storage.setItem(name, value).catch(crashReporter.reportError),
    removeItem: (name: string) => storage.removeItem(name),
  };
  const store = createStore<State>()(
    persist(() => initialState, {
      name: key,
      version: 1,
      storage: createJSONStorage(() => reportingStorage),
      skipHydration: true,
    }),
  );
  return Object.assign(store, { loaded: Promise.resolve(store.persist.rehydrate()) });
}
