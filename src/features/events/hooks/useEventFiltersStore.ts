import { createStore, type StoreApi } from 'zustand';
import { memoizeByServices, useServices } from '../../../services';
import { DEFAULT_FILTERS, type EventFilters } from '../utils/eventFilters';

// The list remounts when a phone folds or rotates, so its filters live outside it.
const getFiltersStore = memoizeByServices(() => createStore(() => DEFAULT_FILTERS));

/** The query changes with each keystroke, so a component selects only what it shows. */
export function useEventFiltersStore(): StoreApi<EventFilters> {
  return getFiltersStore(useServices());
}
