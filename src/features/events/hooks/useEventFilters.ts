import { createStore, useStore } from 'zustand';
import { memoizeByServices, useServices } from '../../../services';
import { DEFAULT_FILTERS, type EventFilters } from '../utils/eventFilters';

// The list remounts when a phone folds or rotates, so its filters live outside it.
const getFiltersStore = memoizeByServices(() => createStore(() => DEFAULT_FILTERS));

export function useEventFilters(): [EventFilters, (changes: Partial<EventFilters>) => void] {
  const store = getFiltersStore(useServices());
  return [useStore(store), store.setState];
}
