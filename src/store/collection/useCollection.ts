import { useStore } from 'zustand';
import type { Creature } from '../../../domain/src';
import { memoizeByServices, useServices } from '../../services';
import { type CollectionActions, createCollectionActions } from './collectionActions';
import { type CollectionState, createCollectionStore } from './createCollectionStore';

export const getCollectionStore = memoizeByServices(services => {
  const store = createCollectionStore(services);
  // The `failed` status reports a failure.
  store.load().catch(() => {});
  return store;
});

export const getCollectionActions = memoizeByServices(services =>
  createCollectionActions(getCollectionStore(services), services.clock),
);

/** `select` must return a primitive or a stable reference, never the mutable index itself. */
export function useCollectionState<Value>(select: (state: CollectionState) => Value): Value {
  return useStore(getCollectionStore(useServices()), select);
}

/** Returns undefined while loading and after a failure to load; see `useCollectionStatus`. */
export function useCreatures(): Creature[] | undefined {
  return useCollectionState(({ index }) => index?.listCreatures());
}

export function useCreature(id: string | undefined): Creature | undefined {
  return useCollectionState(({ index }) => (id === undefined ? id : index?.findCreature(id)));
}

export function useCollectionStatus() {
  const store = getCollectionStore(useServices());
  return {
    status: useCollectionState(({ status }) => status),
    retry: () => store.load().catch(() => {}),
  };
}

export function useCollectionActions(): CollectionActions {
  return getCollectionActions(useServices());
}
