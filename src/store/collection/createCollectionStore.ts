import { createStore } from 'zustand/vanilla';
import type { Services } from '../../services/services';
import { CollectionIndex } from './CollectionIndex';
import { readCollection, writeChanges } from './storageFormat';
import type { CollectionChanges } from './types';

export interface CollectionState {
  status: 'loading' | 'loaded' | 'failed';
  /** Undefined unless loaded, so a collection that failed to load never looks empty. */
  index: CollectionIndex | undefined;
}

type PlanChanges = (
  index: CollectionIndex,
) => CollectionChanges | undefined | Promise<CollectionChanges>;

export type CollectionStore = ReturnType<typeof createCollectionStore>;

export function createCollectionStore({
  storage,
  crashReporter,
}: Pick<Services, 'storage' | 'crashReporter'>) {
  const store = createStore<CollectionState>(() => ({ status: 'loading', index: undefined }));
  let loading: Promise<CollectionIndex> | undefined;
  let lastCommit: Promise<unknown> = Promise.resolve();

  async function readIndex(): Promise<CollectionIndex> {
    try {
      const collection = await readCollection(storage);
      const index = new CollectionIndex(collection.corruptIds);
      index.applyChanges(collection);
      store.setState({ status: 'loaded', index });
      return index;
    } catch (error) {
      loading = undefined;
      crashReporter.reportError(error);
      store.setState({ status: 'failed' });
      throw error;
    }
  }

  /** Reads storage once, and again on the next call after a failure. */
  function load(): Promise<CollectionIndex> {
    loading ??= readIndex();
    return loading;
  }

  /** Runs `planChanges` after all earlier commits. Memory changes only once storage has. */
  function commit(planChanges: PlanChanges): Promise<void> {
    const result = lastCommit.then(load).then(async index => {
      const changes = await planChanges(index);
      if (changes) {
        await writeChanges(storage, changes);
        index.applyChanges(changes);
        store.setState({ index });
      }
    });
    lastCommit = result.catch(() => {});
    return result;
  }

  return { ...store, load, commit };
}
