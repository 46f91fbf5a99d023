import { useMemo } from 'react';
import {
  type CollectionFilter,
  type CollectionSort,
  type Creature,
  filterCollection,
  indexCollection,
  sortCollection,
} from '../../../../domain/src';
import { useCatalog } from '../../../catalog';
import { useLanguage } from '../../../i18n';

/** Each step is memoized on its own, so a keystroke only filters. */
export function useVisibleEntries(
  creatures: readonly Creature[],
  sort: CollectionSort,
  filter: CollectionFilter,
) {
  const catalog = useCatalog();
  const language = useLanguage();
  const entries = useMemo(() => indexCollection(catalog, creatures), [catalog, creatures]);
  const sortedEntries = useMemo(
    () => sortCollection(entries, sort, language),
    [entries, sort, language],
  );
  return useMemo(() => filterCollection(sortedEntries, filter), [sortedEntries, filter]);
}
