import { toHiragana, toKatakana } from 'wanakana';
import {
  type Catalog,
  CREATURE_TYPES,
  getLocalizedText,
  type Language,
  LANGUAGES,
  type LocalizedText,
  type Move,
  WEATHERS,
} from '../../../../domain/src/index.ts';
import { expandPhrases } from '../lexicons/lexicon.ts';
import { SPECIES_NICKNAMES } from '../lexicons/nicknames.ts';
import { listFormWords } from './forms.ts';
import { PhraseIndex } from './phrase-index.ts';
import type { Meaning } from './token.ts';

const MIN_CORRECTION_LENGTH = 5;
const GENDER_SIGN = /\s*[♀♂]/;
const GENDER_WORDS = { '♀': 'female, f, hembra, fêmea, メス', '♂': 'male, m, macho, オス' };

/** The catalog's names in every language. */
export interface NameIndex {
  types: PhraseIndex;
  names: PhraseIndex;
  formWords: PhraseIndex;
}

const indexesByCatalog = new WeakMap<Catalog, NameIndex>();

/** Tells apart the moves that share a name, such as "Weather Ball (Fire)". */
export function getTypedMoveName(catalog: Catalog, move: Move, language: Language): string {
  const typeName = getLocalizedText(catalog.typeNames[move.type], language);
  return `${getLocalizedText(move.name, language)} (${typeName})`;
}

function listSpellings({ ja, ...latinNames }: LocalizedText): string[] {
  const kanaNames = ja
    ? [
        ja,
        toKatakana(ja, { passRomaji: true }),
        toHiragana(ja, { passRomaji: true, convertLongVowelMark: false }),
      ]
    : [];
  const names = Object.values(latinNames).flatMap(name => [name, name.replace(/[ .:-]/g, '')]);
  return [...new Set([...names, ...kanaNames])];
}

function addNames(index: PhraseIndex, names: string[], meaning: Meaning): void {
  names.forEach(name => index.addPhrase(name, meaning));
}

function listGenderedNames(name: string): string[] {
  const sign = GENDER_SIGN.exec(name)?.[0].trim() as '♀' | '♂' | undefined;
  const bareName = name.replace(GENDER_SIGN, '');
  return sign
    ? [bareName, ...expandPhrases(GENDER_WORDS[sign]).map(word => `${bareName} ${word}`)]
    : [];
}

function addSpecies(index: PhraseIndex, catalog: Catalog): void {
  for (const species of catalog.species) {
    if (catalog.listForms(species.id)[0] === species) {
      const spellings = listSpellings(species.name);
      const nicknames = expandPhrases(SPECIES_NICKNAMES[species.id] ?? '');
      const plural = `${species.name.en}s`;
      const names = [...spellings, ...spellings.flatMap(listGenderedNames), ...nicknames, plural];
      addNames(index, names, { tags: ['species'], species: [species] });
    }
    if (species.displayName) {
      const names = Object.values(species.displayName);
      addNames(index, names, { tags: ['species'], species: [species], hasForm: true });
    }
  }
}

function addMoves(index: PhraseIndex, catalog: Catalog): void {
  // Punctuation is ignored, so a "+" move would make its base move ambiguous.
  const moves = catalog.moves.filter(move => !move.name.en.includes('+'));
  for (const move of moves) {
    const isNameShared = moves.some(other => other !== move && other.name.en === move.name.en);
    const typedNames = isNameShared
      ? LANGUAGES.map(language => getTypedMoveName(catalog, move, language))
      : [];
    addNames(index, [...listSpellings(move.name), ...typedNames], {
      tags: ['move'],
      moves: [move],
    });
  }
}

function createNameIndex(catalog: Catalog): NameIndex {
  const types = new PhraseIndex(MIN_CORRECTION_LENGTH + 1);
  for (const type of CREATURE_TYPES) {
    addNames(types, listSpellings(catalog.typeNames[type]), { tags: ['typeName'], type });
  }
  for (const weather of WEATHERS) {
    addNames(types, listSpellings(catalog.weatherNames[weather]), {
      tags: ['weatherName'],
      weather,
    });
  }
  const names = new PhraseIndex(MIN_CORRECTION_LENGTH);
  addSpecies(names, catalog);
  addMoves(names, catalog);
  const formWords = new PhraseIndex();
  addNames(formWords, catalog.species.flatMap(listFormWords), { tags: ['formWord'] });
  return { types, names, formWords };
}

export function getNameIndex(catalog: Catalog): NameIndex {
  if (!indexesByCatalog.has(catalog)) {
    indexesByCatalog.set(catalog, createNameIndex(catalog));
  }
  return indexesByCatalog.get(catalog)!;
}
