import type { Catalog } from '../catalog/createCatalog.ts';
import type { Species } from '../catalog/types.ts';
import { getLocalizedText, type Language } from '../text/language.ts';
import { findBaseSpecies } from './baseSpecies.ts';
import { hasInnateMaxMove } from './engine/ownedCombatant.ts';
import type { RankedCounter } from './raidBoss.ts';

/** The limit of the game's search field. */
export const MAX_SEARCH_STRING_LENGTH = 1024;

const KEYWORDS: Record<Language, Record<'shadow' | 'dynamax' | 'gigantamax', string>> = {
  en: { shadow: 'shadow', dynamax: 'dynamax', gigantamax: 'gigantamax' },
  es: { shadow: 'oscuro', dynamax: 'dinamax', gigantamax: 'gigamax' },
  'pt-BR': { shadow: 'sombroso', dynamax: 'dinamax', gigantamax: 'gigamax' },
  ja: { shadow: 'しゃどう', dynamax: 'だいまっくす', gigantamax: 'きょだいまっくす' },
};

interface SearchTarget {
  counter: RankedCounter;
  /** The form that the game's storage shows, which for a Mega is its base form. */
  species: Species;
}

/** Lists the terms that every copy among `targets`, which share one dex number, matches. */
function listRestrictions(
  catalog: Catalog,
  targets: SearchTarget[],
  dex: number,
  language: Language,
): string[] {
  const { shadow, gigantamax } = KEYWORDS[language];
  const terms: string[] = [];
  if (targets.every(({ counter }) => counter.shadow)) {
    terms.push(shadow);
  }
  if (targets.every(({ counter, species }) => counter.form !== species.form)) {
    terms.push(`!${shadow}`); // A shadow cannot Mega Evolve.
  }
  if (targets.every(({ counter }) => counter.maxBattle?.gigantamax)) {
    terms.push(gigantamax);
  }
  // The game has no keyword for most forms, so a type tells them apart where one does.
  const otherForms = catalog
    .listFormsByDex(dex)
    .filter(form => !form.mega && targets.every(({ species }) => species !== form));
  for (const type of new Set(
    [...targets.map(({ species }) => species), ...otherForms].flatMap(form => form.types),
  )) {
    const typeName = getLocalizedText(catalog.typeNames[type], language).toLowerCase();
    const targetCount = targets.filter(({ species }) => species.types.includes(type)).length;
    if (targetCount === 0) {
      terms.push(`!${typeName}`);
    } else if (
      targetCount === targets.length &&
      otherForms.some(form => !form.types.includes(type))
    ) {
      terms.push(typeName);
    }
  }
  return terms;
}

/** The syntax has no parentheses: `&` joins clauses and `,` joins the alternatives of a clause. */
function formatSearch(catalog: Catalog, targets: SearchTarget[], language: Language): string {
  const dexNumbers = Array.from(new Set(targets.map(({ species }) => species.dex)));
  const clauses = [dexNumbers.join(',')];
  if (targets.some(({ counter }) => counter.maxBattle)) {
    const { dynamax, gigantamax } = KEYWORDS[language];
    const untagged = targets.filter(({ species }) => hasInnateMaxMove(species));
    const untaggedDexNumbers = Array.from(new Set(untagged.map(({ species }) => species.dex)));
    clauses.push([dynamax, gigantamax, ...untaggedDexNumbers].join(','));
  }
  for (const dex of dexNumbers) {
    const dexTargets = targets.filter(({ species }) => species.dex === dex);
    // `!473,shadow` reads "if it is number 473, it is a shadow".
    clauses.push(
      ...listRestrictions(catalog, dexTargets, dex, language).map(term => `!${dex},${term}`),
    );
  }
  return clauses.join('&');
}

/**
 * Returns a search for the game's storage that finds `counters`, or '' when there are none.
 * The lowest-ranked counters are dropped until it fits `MAX_SEARCH_STRING_LENGTH`.
 */
export function buildSearchString(
  catalog: Catalog,
  counters: readonly RankedCounter[],
  language: Language,
): string {
  const targets = counters.flatMap(counter => {
    const species = findBaseSpecies(catalog, counter);
    return species ? [{ counter, species }] : [];
  });
  let search = formatSearch(catalog, targets, language);
  while (search.length > MAX_SEARCH_STRING_LENGTH) {
    targets.pop();
    search = formatSearch(catalog, targets, language);
  }
  return search;
}
