import {
  getLocalizedText,
  hasCpMismatch,
  LANGUAGES,
  normalizeSearchText,
  type Catalog,
  type Language,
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
  findForm(forms: readonly Species[], formText: string, stats: StatValues): Species | undefined;
  /** `species` decides among moves that share a name, such as the types of Weather Ball. */
  findMove(name: string, species: Species): Move | undefined;
}

/** Keys are normalized spellings in the exports; values are parts of catalog form ids. */
const FORM_ALIASES = new Map([
  ['alolan', 'alola'],
  ['galarian', 'galar'],
  ['hisuian', 'hisui'],
  ['paldean', 'paldea'],
]);

// "+" distinguishes moves such as Aeroblast+, and `normalizeSearchText` would drop it.
const normalizeName = (name: string) => normalizeSearchText(name.replace(/\+/g, 'plus'));

/** Indexes `entries` one language at a time, so that an English file normalizes only English. */
function createNameLookup<Entry extends Move | Species>(entries: readonly Entry[]) {
  const getIndex = memoize((language: Language) => {
    const index = new Map<string, Entry[]>();
    for (const entry of entries) {
      const name = normalizeName(getLocalizedText(entry.name, language));
      index.set(name, [...(index.get(name) ?? []), entry]);
    }
    return index;
  });
  return memoize((name: string) => {
    const key = normalizeName(name);
    const language = LANGUAGES.find(candidate => getIndex(candidate).has(key));
    return language ? getIndex(language).get(key)! : [];
  });
}

export function createCatalogResolver(catalog: Catalog): CatalogResolver {
  const normalize = memoize(normalizeName);
  const listSpeciesByName = createNameLookup(catalog.species);
  const listMovesByName = createNameLookup(catalog.moves);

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
      const forms = catalog.listFormsByDex(dex ?? listSpeciesByName(name)[0]?.dex ?? 0);
      if (forms.length === 0) {
        throw new SkippedRowError({ code: 'unknown_species', value: name });
      }
      return forms;
    },

    findForm(forms, formText, stats) {
      const isDefault = formText === '' || normalize(formText) === 'normal';
      const candidates = isDefault
        ? forms.filter(species => !species.mega)
        : listNamedForms(forms, formText);
      return candidates.length > 1
        ? (candidates.find(species => !hasCpMismatch(species, stats)) ?? candidates[0])
        : candidates[0];
    },

    findMove(name, species) {
      const namedMoves = listMovesByName(name);
      // A name may end with the move's type, as in "Hidden Power Ice".
      const moves = namedMoves.length > 0 ? namedMoves : listMovesByName(name.replace(/ \S+$/, ''));
      if (moves.length <= 1) {
        return moves[0];
      }
      const ownMoveIds = [...species.fastMoves, ...species.chargedMoves, ...species.eliteMoves];
      const ownMoves = moves.filter(move => ownMoveIds.includes(move.id));
      return ownMoves.length === 1
        ? ownMoves[0]
        : moves.find(move => normalize(move.id) === normalize(name));
    },
  };
}
