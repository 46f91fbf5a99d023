import { useDeferredValue, useMemo } from 'react';
import {
  type Creature,
  filterCollection,
  indexCollection,
  sortCollection,
} from '../../../../domain/src';
import { useCatalog } from '../../../catalog';
import { useLanguage } from '../../../i18n';
import type { ListState } from './useListState';

/** Each step is memoized on its own, so a keystroke only filters. */
export function useVisibleEntries(
  creatures: readonly Creature[] | undefined,
  { sort, filter }: ListState,
) {
  const catalog = useCatalog();
  const language = useLanguage();
  const appliedFilter = useDeferredValue(filter);
  const entries = useMemo(() => indexCollection(catalog, creatures ?? []), [catalog, creatures]);
  const sortedEntries = useMemo(
    () => sortCollection(entries, sort, language),
    [entries, sort, language],
  );
  return useMemo(
    () => filterCollection(sortedEntries, appliedFilter),
    [sortedEntries, appliedFilter],
  );
}
