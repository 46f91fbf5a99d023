import type { Catalog } from '../catalog/createCatalog.ts';
import { getSpeciesSearchText } from '../catalog/searchSpecies.ts';
import type { Species } from '../catalog/types.ts';
import { calculateIvPercent } from '../stats/combatStats.ts';
import { normalizeSearchText } from '../text/normalizeSearchText.ts';
import type { Creature } from './creature.ts';
import { getKnownIvs } from './creatureValues.ts';

/** A creature with the values that searching and sorting read, computed once. */
export interface CollectionEntry {
  creature: Creature;
  /** Undefined when the record is newer than the catalog. */
  species: Species | undefined;
  ivPercent: number | null;
  nicknameKey: string | null;
  searchText: string;
}

// A saved creature is replaced, never mutated, so an edit recomputes only its own entry.
const entryCaches = new WeakMap<Catalog, WeakMap<Creature, CollectionEntry>>();

/** Normalizes `text`, but keeps text that normalization would erase, such as emoji or Cyrillic. */
export function getSearchKey(text: string): string {
  return normalizeSearchText(text) || text.toLowerCase();
}

function createEntry(catalog: Catalog, creature: Creature): CollectionEntry {
  const species = catalog.findSpecies(creature);
  const ivs = getKnownIvs(creature);
  const { nickname } = creature;
  const nicknameKey = nickname === null ? null : getSearchKey(nickname);
  const speciesText = species ? getSpeciesSearchText(species) : getSearchKey(creature.speciesId);
  return {
    creature,
    species,
    ivPercent: ivs && calculateIvPercent(ivs),
    nicknameKey,
    searchText:
      nickname === null ? speciesText : `${speciesText} ${nicknameKey} ${nickname.toLowerCase()}`,
  };
}

/** The first of three steps: index when the collection changes, then sort, then filter. */
export function indexCollection(
  catalog: Catalog,
  creatures: readonly Creature[],
): CollectionEntry[] {
  const cache = entryCaches.get(catalog) ?? new WeakMap<Creature, CollectionEntry>();
  entryCaches.set(catalog, cache);
  return creatures.map(creature => {
    let entry = cache.get(creature);
    if (!entry) {
      entry = createEntry(catalog, creature);
      cache.set(creature, entry);
    }
    return entry;
  });
}
