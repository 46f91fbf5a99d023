import { getSpeciesName } from '../catalog/createCatalog.ts';
import type { Species } from '../catalog/types.ts';
import type { Language } from '../text/language.ts';
import { getSearchKey, type CollectionEntry } from './collectionEntry.ts';

export const SORT_FIELDS = ['cp', 'ivPercent', 'caughtDate', 'name'] as const;
export type SortField = (typeof SORT_FIELDS)[number];

export interface CollectionSort {
  field: SortField;
  direction: 'ascending' | 'descending';
}

type SortKey = string | number;
type KeyGetter = (entry: CollectionEntry) => SortKey | null;

/** Sorts by the name that the list shows: the nickname, or else the species name in `language`. */
function createNameKeyGetter(language: Language): KeyGetter {
  const keysBySpecies = new Map<Species, string>();
  return ({ nicknameKey, species }) => {
    if (nicknameKey !== null || !species) {
      return nicknameKey;
    }
    let key = keysBySpecies.get(species);
    if (key === undefined) {
      key = getSearchKey(getSpeciesName(species, language));
      keysBySpecies.set(species, key);
    }
    return key;
  };
}

/**
 * Returns `entries` in a stable order, with unknown values last in both directions.
 * Keys repeat heavily, so it groups by key and sorts only the distinct keys.
 */
export function sortCollection(
  entries: readonly CollectionEntry[],
  { field, direction }: CollectionSort,
  language: Language,
): CollectionEntry[] {
  const keyGetters: Record<SortField, KeyGetter> = {
    cp: entry => entry.creature.cp,
    ivPercent: entry => entry.ivPercent,
    caughtDate: entry => entry.creature.caughtDate,
    name: createNameKeyGetter(language),
  };
  const getKey = keyGetters[field];
  const groups = new Map<SortKey | null, CollectionEntry[]>();
  entries.forEach(entry => {
    const key = getKey(entry);
    const group = groups.get(key);
    if (group) {
      group.push(entry);
    } else {
      groups.set(key, [entry]);
    }
  });

  const sign = direction === 'ascending' ? 1 : -1;
  const knownKeys = [...groups.keys()].filter(key => key !== null);
  knownKeys.sort((first, second) => (first < second ? -sign : sign));
  return [...knownKeys, null].flatMap(key => groups.get(key) ?? []);
}
