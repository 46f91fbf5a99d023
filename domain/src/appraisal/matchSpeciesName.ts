import type { Catalog } from '../catalog/createCatalog.ts';
import { normalizeSearchText } from '../text/normalizeSearchText.ts';

export interface SpeciesMatch {
  speciesIds: string[];
  /** False for a near match or a title, which count only when CP and HP both fit the species. */
  isExact: boolean;
}

const LONG_NAME_LENGTH = 8;
const nameIndexes = new WeakMap<Catalog, Map<string, Set<string>>>();

/** Drops the marks that OCR cannot tell apart: gender signs and the voicing marks of kana. */
function normalizeName(name: string): string {
  return normalizeSearchText(name)
    .normalize('NFD')
    .replace(/[♀♂]|\u3099|\u309a/g, '')
    .replace(/一/g, 'ー');
}

function getNameIndex(catalog: Catalog): Map<string, Set<string>> {
  let index = nameIndexes.get(catalog);
  if (!index) {
    index = new Map();
    for (const species of catalog.species) {
      const names = species.mega ? (species.displayName ?? species.name) : species.name;
      for (const name of new Set(Object.values(names))) {
        const key = normalizeName(name);
        index.set(key, (index.get(key) ?? new Set<string>()).add(species.id));
      }
    }
    nameIndexes.set(catalog, index);
  }
  return index;
}

function isWithinEditDistance(first: string, second: string, maxDistance: number): boolean {
  if (Math.abs(first.length - second.length) > maxDistance) {
    return false;
  }
  if (first === '' || second === '') {
    return true;
  }
  if (first[0] === second[0]) {
    return isWithinEditDistance(first.slice(1), second.slice(1), maxDistance);
  }
  return (
    maxDistance > 0 &&
    (isWithinEditDistance(first.slice(1), second.slice(1), maxDistance - 1) ||
      isWithinEditDistance(first.slice(1), second, maxDistance - 1) ||
      isWithinEditDistance(first, second.slice(1), maxDistance - 1))
  );
}

/** Returns the species that `text` names in any language, or else those with a similar name. */
export function matchSpeciesName(text: string, catalog: Catalog): SpeciesMatch {
  const name = normalizeName(text);
  const index = getNameIndex(catalog);
  const exactIds = index.get(name);
  if (exactIds) {
    return { speciesIds: [...exactIds], isExact: exactIds.size === 1 };
  }
  const maxDistance = name.length >= LONG_NAME_LENGTH ? 2 : 1;
  const nearIds = [...index]
    .filter(([candidate]) => isWithinEditDistance(name, candidate, maxDistance))
    .flatMap(([, speciesIds]) => [...speciesIds]);
  return { speciesIds: [...new Set(nearIds)], isExact: false };
}

/** Combines several readings of one name. They are exact when all exact readings agree. */
export function mergeSpeciesMatches(matches: SpeciesMatch[]): SpeciesMatch {
  const exactMatches = matches.filter(match => match.isExact);
  const bestMatches = exactMatches.length > 0 ? exactMatches : matches;
  const speciesIds = [...new Set(bestMatches.flatMap(match => match.speciesIds))];
  return { speciesIds, isExact: exactMatches.length > 0 && speciesIds.length === 1 };
}
