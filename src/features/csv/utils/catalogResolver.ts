import {
  hasCpMismatch,
  LANGUAGES,
  normalizeSearchText,
  type Catalog,
  type Move,
  type Species,
  type StatValues,
} from '../../../../domain/src/index.ts';
import { SkippedRowError } from './csvErrors';
import { memoize } from './memoize';

export interface SpeciesDescription {
  dex: number | null;
  name: string;
  formText: string;
}

/** Maps the names that scanner apps write to catalog entries. */
export interface CatalogResolver {
  /** Separates a label such as `Sandshrew Alolan` into the species name and the form. */
  splitLabel(dex: number | null, label: string): SpeciesDescription;
  /** Returns at least one form. The dex number wins over the name, which may be translated. */
  listForms(description: SpeciesDescription): readonly Species[];
  /** Returns the form that `formText` names; the CP decides among several candidates. */
  selectForm(forms: readonly Species[], formText: string, stats: StatValues): Species;
  findMove(name: string): Move | undefined;
}

/** Keys are normalized spellings in the exports; values are the start of a catalog form id. */
const FORM_ALIASES = new Map([
  ['alolan', 'alola'],
  ['galarian', 'galar'],
  ['hisuian', 'hisui'],
  ['paldean', 'paldea'],
  ['armored', 'a'],
]);

// "+" distinguishes moves such as Aeroblast+, and `normalizeSearchText` would drop it.
const normalizeName = (name: string) => normalizeSearchText(name.replace(/\+/g, 'plus'));

function haveEqualStats(first: Species, second: Species): boolean {
  return (
    first.baseAtk === second.baseAtk &&
    first.baseDef === second.baseDef &&
    first.baseSta === second.baseSta
  );
}

/** Indexes `entries` one language at a time, so that an English file normalizes only English. */
function createNameLookup<Entry extends Move | Species>(entries: readonly Entry[]) {
  const getIndex = memoize(language => {
    const index = new Map<string, Entry>();
    for (const entry of entries) {
      const name = normalizeName((entry.name as Record<string, string>)[language] ?? entry.id);
      index.set(name, index.get(name) ?? entry);
    }
    return index;
  });
  return memoize(name => {
    const key = normalizeName(name);
    const language = LANGUAGES.find(candidate => getIndex(candidate).has(key));
    return language && getIndex(language).get(key);
  });
}

export function createCatalogResolver(catalog: Catalog): CatalogResolver {
  const normalize = memoize(normalizeName);
  const findSpeciesByName = createNameLookup(catalog.species);
  const findMoveByName = createNameLookup(catalog.moves);

  function listNamedForms(forms: readonly Species[], formText: string): Species[] {
    const words = formText.split(/\s+/).map(normalize);
    const key = words.map(word => FORM_ALIASES.get(word) ?? word).join('');
    const listNames = (species: Species) =>
      [species.form, ...Object.values(species.formName ?? {})].map(normalize);
    const exactMatches = forms.filter(species => listNames(species).includes(key));
    return exactMatches.length > 0
      ? exactMatches
      : forms.filter(species => listNames(species).some(name => name.includes(key)));
  }

  return {
    splitLabel(dex, label) {
      const words = label.trim().split(/\s+/);
      const [species] = catalog.listFormsByDex(dex ?? 0);
      const speciesNames = Object.values(species?.name ?? {}).map(normalize);
      for (let start = 0; start < words.length; start++) {
        for (let end = start + 1; end <= words.length; end++) {
          const name = words.slice(start, end).join(' ');
          if (speciesNames.includes(normalize(name))) {
            const formWords = new Set([...words.slice(0, start), ...words.slice(end)]);
            return { dex, name, formText: [...formWords].join(' ') };
          }
        }
      }
      return { dex, name: label.trim(), formText: '' };
    },

    listForms({ dex, name }) {
      const forms = catalog.listFormsByDex(dex ?? findSpeciesByName(name)?.dex ?? 0);
      if (forms.length === 0) {
        throw new SkippedRowError({ code: 'unknown_species', value: name });
      }
      return forms;
    },

    selectForm(forms, formText, stats) {
      const baseForms = forms.filter(species => !species.mega);
      const isDefault = formText === '' || normalize(formText) === 'normal';
      const candidates = isDefault ? baseForms : listNamedForms(forms, formText);
      if (candidates.length === 1) {
        return candidates[0]!;
      }
      if (candidates.length > 1) {
        return candidates.find(species => !hasCpMismatch(species, stats)) ?? candidates[0]!;
      }
      // A costume or colour that the catalog omits has the CP of a listed form.
      const fittingForms = baseForms.filter(species => !hasCpMismatch(species, stats));
      const [fittingForm] = fittingForms;
      if (fittingForm && fittingForms.every(species => haveEqualStats(species, fittingForm))) {
        return fittingForm;
      }
      throw new SkippedRowError({ code: 'unknown_form', value: formText });
    },

    // Both apps may append the type, as in "Hidden Power Ice".
    findMove: name => findMoveByName(name) ?? findMoveByName(name.replace(/\s+\S+$/, '')),
  };
}
