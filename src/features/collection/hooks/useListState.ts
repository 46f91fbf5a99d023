import { createStore, useStore } from 'zustand';
import type { CollectionFilter, CollectionSort } from '../../../../domain/src';
import { memoizeByServices, useServices } from '../../../services';

interface ListState {
  filter: CollectionFilter;
  sort: CollectionSort;
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
}

export const NO_FILTER: CollectionFilter = { searchText: '', quickFilters: [] };

// The list remounts when a phone folds or rotates, so its state lives outside it.
const getListStore = memoizeByServices(() =>
  createStore<ListState>(() => ({
    filter: NO_FILTER,
    sort: { field: 'cp', direction: 'descending' },
    selectedIds: null,
  })),
);

export function useListStore() {
  return getListStore(useServices());
}

export function useListState<Value>(select: (state: ListState) => Value): Value {
  return useStore(useListStore(), select);
}
