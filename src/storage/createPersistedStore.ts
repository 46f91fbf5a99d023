import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../services';

export interface PersistedStore<State> extends StoreApi<State> {
  /** Resolves when the stored state has been read, also if reading failed. */
  loaded: Promise<void>;
  isLoaded(): boolean;
  /** Writes `state` to storage without changing the store. `setState` does not wait for its write. */
  writeState(state: State): Promise<void>;
}

const FORMAT_VERSION = 1;

type AllowedValues<State> = { [Name in keyof State]?: readonly State[Name][] };

function getJsonType(value: unknown): string {
  if (value === null) {
    return 'null';
  }
  return Array.isArray(value) ? 'array' : typeof value;
}

/** Returns `initialState` with the fields of `storedState` that this build can use. */
function mergeStoredState<State extends object>(
  initialState: State,
  storedState: Partial<State> | null | undefined,
  allowedValues: AllowedValues<State>,
): State {
  const state = { ...initialState };
  for (const name of Object.keys(initialState) as (keyof State)[]) {
    const value = storedState?.[name] as State[keyof State];
    const hasInitialType =
      initialState[name] === null || getJsonType(value) === getJsonType(initialState[name]);
    if (value !== undefined && hasInitialType && (allowedValues[name]?.includes(value) ?? true)) {
      state[name] = value;
    }
  }
  return state;
}

/**
 * Creates a store for a small JSON state, saved under `key`. A stored field keeps
 * its initial value if it has another type or is not one of its `allowedValues`.
 */
export function createPersistedStore<State extends object>(
  { storage, crashReporter }: Services,
  key: string,
  initialState: State,
  allowedValues: AllowedValues<State> = {},
): PersistedStore<State> {
  const reportingStorage = {
    getItem: (name: string) => storage.getItem(name),
    setItem: (name: string, value: string) =>
      storage.setItem(name, value).catch(crashReporter.reportError),
    removeItem: (name: string) => storage.removeItem(name),
  };
  const jsonStorage = createJSONStorage<State>(() => reportingStorage)!;
  const store = createStore<State>()(
    persist(() => initialState, {
      name: key,
      version: FORMAT_VERSION,
      storage: jsonStorage,
      merge: storedState =>
        mergeStoredState(initialState, storedState as Partial<State>, allowedValues),
      skipHydration: true,
    }),
  );
  const loaded = Promise.resolve(store.persist.rehydrate());
  let isLoaded = false;
  void loaded.then(() => (isLoaded = true));

  /** An earlier update would overwrite the stored state with the initial one, so it is deferred. */
  function setState(update: Parameters<typeof store.setState>[0]): void {
    if (isLoaded) {
      store.setState(update as Partial<State>);
    } else {
      void loaded.then(() => setState(update));
    }
  }

  async function writeState(state: State): Promise<void> {
    await jsonStorage.setItem(key, { state, version: FORMAT_VERSION });
  }

  return { ...store, setState, loaded, isLoaded: () => isLoaded, writeState };
}
