import { getSearchKey, type CollectionEntry } from './collectionEntry.ts';

export const QUICK_FILTERS = ['perfect', 'shiny', 'shadow', 'lucky', 'needsDetails'] as const;
export type QuickFilter = (typeof QUICK_FILTERS)[number];

export interface CollectionFilter {
  searchText: string;
  quickFilters: readonly QuickFilter[];
}

type EntryPredicate = (entry: CollectionEntry) => boolean;

const QUICK_FILTER_PREDICATES: Record<QuickFilter, EntryPredicate> = {
  perfect: entry => entry.ivPercent === 100,
  shiny: entry => entry.creature.status.includes('shiny'),
  shadow: entry => entry.creature.status.includes('shadow'),
  lucky: entry => entry.creature.status.includes('lucky'),
  needsDetails: entry => entry.creature.needsDetails,
};

/**
 * Keeps, in order, the entries that pass every quick filter and contain every word of `searchText`
 * in their nickname or in their species name in any language.
 */
export function filterCollection(
  entries: readonly CollectionEntry[],
  { searchText, quickFilters }: CollectionFilter,
): readonly CollectionEntry[] {
  const terms = searchText.split(/\s+/).filter(Boolean).map(getSearchKey);
  const predicates = [
    ...quickFilters.map(quickFilter => QUICK_FILTER_PREDICATES[quickFilter]),
    ...terms.map(term => (entry: CollectionEntry) => entry.searchText.includes(term)),
  ];
  return predicates.reduce((matches, predicate) => matches.filter(predicate), entries);
}
