import { normalizeSearchText, parseSearchTerms } from '../text/normalizeSearchText.ts';
import type { Catalog } from './createCatalog.ts';
import type { Species } from './types.ts';

// `normalizeSearchText` removes spaces, so no term can match across two names.
const SEPARATOR = ' ';
const DEX_NUMBER = /^\d+$/;

const searchTexts = new WeakMap<Species, string>();
const searchIndexes = new WeakMap<Catalog, { species: Species; text: string }[]>();

/**
 * Returns the normalized names of `species` in every language, with and without its form, each
 * between spaces. It contains every term of `parseSearchTerms` that matches the species by name.
 */
export function getSpeciesSearchText(species: Species): string {
  let text = searchTexts.get(species);
  if (text === undefined) {
    const names = new Set([
      // The ID spells out the gender sign of Nidoran, which few keyboards have.
      species.id,
      ...Object.values(species.name),
      ...Object.values(species.displayName ?? {}),
    ]);
    const normalizedNames = new Set([...names].map(normalizeSearchText));
    text = SEPARATOR + [...normalizedNames].join(SEPARATOR) + SEPARATOR;
    searchTexts.set(species, text);
  }
  return text;
}

function getSearchIndex(catalog: Catalog) {
  let index = searchIndexes.get(catalog);
  if (!index) {
    index = catalog.species.map(species => ({ species, text: getSpeciesSearchText(species) }));
    searchIndexes.set(catalog, index);
  }
  return index;
}

/**
 * Returns the forms that match every word of `query` in any language: whole names first, then
 * prefixes, then the rest, each in dex order. A number matches that dex number only, and a blank
 * `query` matches every form. Megas and unreleased forms are included.
 */
export function searchSpecies(catalog: Catalog, query: string): Species[] {
  if (query.trim() === '') {
    return [...catalog.species];
  }
  const terms = parseSearchTerms(query);
  const phrase = terms.join('');
  if (phrase === '') {
    return [];
  }
  if (DEX_NUMBER.test(phrase)) {
    return [...catalog.listFormsByDex(Number(phrase))];
  }

  const prefix = SEPARATOR + phrase;
  const wholeName = prefix + SEPARATOR;
  const exactMatches: Species[] = [];
  const prefixMatches: Species[] = [];
  const otherMatches: Species[] = [];
  for (const { species, text } of getSearchIndex(catalog)) {
    if (text.includes(prefix)) {
      (text.includes(wholeName) ? exactMatches : prefixMatches).push(species);
    } else if (terms.every(term => text.includes(term))) {
      otherMatches.push(species);
    }
  }
  return [...exactMatches, ...prefixMatches, ...otherMatches];
}
