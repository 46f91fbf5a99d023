import type { Catalog } from '../catalog/createCatalog.ts';
import { getSpeciesSearchText } from '../catalog/index.ts';
import type { SpeciesReference } from '../catalog/types.ts';
import type { LocalizedText } from '../text/language.ts';
import { normalizeSearchText, parseSearchTerms } from '../text/normalizeSearchText.ts';
import type { EggGuide, Encounter, Guide } from './guide.ts';

/** Egg pools are searched by `searchEggPools`. */
type TextGuide = Exclude<Guide, EggGuide>;

/** Returns the creatures that a guide names, in the order that it shows them. */
export function listGuideEncounters(guide: Guide): Encounter[] {
  switch (guide.kind) {
    case 'egg':
      return guide.payload.entries;
    case 'research':
      return guide.payload.encounters;
    case 'rocket':
      return guide.payload.slots.flatMap(slot => slot.options);
    case 'promo':
      return [];
  }
}

function listOwnTexts(guide: TextGuide, catalog: Catalog): (LocalizedText | null)[] {
  switch (guide.kind) {
    case 'research':
      return [guide.payload.task, ...guide.payload.items.map(item => item.name)];
    case 'rocket': {
      const { name, quote, type } = guide.payload;
      return [name, quote, type && catalog.typeNames[type]];
    }
    case 'promo':
      return [{ en: guide.payload.code }, guide.payload.reward];
  }
}

const ownSearchTexts = new WeakMap<TextGuide, string>();

function getOwnSearchText(guide: TextGuide, catalog: Catalog): string {
  let searchText = ownSearchTexts.get(guide);
  if (searchText === undefined) {
    const texts = listOwnTexts(guide, catalog).flatMap(text => Object.values(text ?? {}));
    searchText = texts.map(normalizeSearchText).join(' ');
    ownSearchTexts.set(guide, searchText);
  }
  return searchText;
}

function matchesSpecies(reference: SpeciesReference, term: string, catalog: Catalog): boolean {
  const species = catalog.findSpecies(reference);
  return species !== undefined && getSpeciesSearchText(species).includes(term);
}

/** Keeps the guides whose text or creatures match every term of `query`, in any language. */
export function searchGuides<Match extends TextGuide>(
  guides: readonly Match[],
  query: string,
  catalog: Catalog,
): Match[] {
  const terms = parseSearchTerms(query);
  return guides.filter(guide =>
    terms.every(
      term =>
        getOwnSearchText(guide, catalog).includes(term) ||
        listGuideEncounters(guide).some(entry => matchesSpecies(entry, term, catalog)),
    ),
  );
}

/** The number must be equal, or "2 km" would also find the 12 km pool. */
function matchesDistance({ payload }: EggGuide, term: string): boolean {
  const unit = term.replace(new RegExp(`^${payload.distanceKm}`), '');
  return 'km'.startsWith(unit);
}

/** Keeps the entries of each pool that match every term of `query`, and drops empty pools. */
export function searchEggPools(
  guides: readonly EggGuide[],
  query: string,
  catalog: Catalog,
): EggGuide[] {
  const terms = parseSearchTerms(query);
  return guides.flatMap(guide => {
    const entries = guide.payload.entries.filter(entry =>
      terms.every(term => matchesDistance(guide, term) || matchesSpecies(entry, term, catalog)),
    );
    return entries.length === 0 ? [] : [{ ...guide, payload: { ...guide.payload, entries } }];
  });
}
