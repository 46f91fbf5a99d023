import type { Language } from '../../../../domain/src/index.ts';
import { LEXICONS } from '../lexicons/index.ts';
import { isDictionaryWord, removeEnding } from './dictionary.ts';
import { getLexiconIndex } from './lexicon-index.ts';
import type { Correction } from './phrase-index.ts';
import { hasAnyTag, type Match, type Meaning } from './token.ts';
import { isKatakana, splitUnits, type Unit } from './units.ts';
import { listIndexes, type Vocabulary } from './vocabulary.ts';

/** Bounds the time spent on a long text. With more unknown words, the answer is unsure anyway. */
const MAX_CORRECTION_COUNT = 4;

/** Lists the unit ranges that a misspelled phrase around the unknown unit at `index` can have. */
function listCorrectionRanges(units: Unit[], index: number): [number, number][] {
  if (!isKatakana(units[index]!.key)) {
    const ranges: [number, number][] = [
      [index, index + 1],
      [index, index + 2],
      [index - 1, index + 1],
    ];
    return /^[a-z]/.test(units[index]!.key)
      ? ranges.filter(([start, end]) => start >= 0 && end <= units.length)
      : [];
  }
  let [start, end] = [index, index + 1];
  while (isKatakana(units[start - 1]?.key ?? '')) start--;
  while (isKatakana(units[end]?.key ?? '')) end++;
  return [[start, end]];
}

/** Reads an unlisted inflection, such as "ganamos", as its base form. */
function findBaseForm(word: string, { language }: Vocabulary): Meaning | undefined {
  const { inflections } = LEXICONS[language];
  const { concepts, commonWords } = getLexiconIndex(language);
  const baseForms = inflections?.pattern.test(word)
    ? inflections.baseEndings.map(ending => word.replace(inflections.pattern, ending))
    : [];
  const matches = baseForms.flatMap(baseForm =>
    [concepts, commonWords].flatMap(index => index.collectMatches(splitUnits(baseForm), 0, [])),
  );
  // Filler is left out: "cans" and "wills" are content words.
  return matches.find(({ meaning }) => meaning.tags.length > 0)?.meaning;
}

/**
 * A real word can be another form of a term ("efectivas") or a part of a longer name ("Hydro
 * Canon"). It is not a typo on its own: "phone" is not Phione.
 */
function canReplaceRealWord(
  keys: string[],
  { spelling, meaning }: Correction,
  language: Language,
): boolean {
  if (hasAnyTag(meaning, 'species', 'move', 'eventName', 'villainName', 'taskName')) {
    return keys.length > 1;
  }
  const removeEndings = (words: string[]) => words.map(word => removeEnding(word, language)).join();
  return removeEndings(keys) === removeEndings(spelling.split(' '));
}

function findCorrection(keys: string[], vocabulary: Vocabulary): Meaning | undefined {
  const isRealWord = keys.every(key => isDictionaryWord(key, vocabulary.language));
  // Moves are everyday words, so two edits would turn "transfer" into Transform.
  const corrections = listIndexes(vocabulary)
    .flatMap(index => index.listCorrections(keys, index === vocabulary.names))
    .filter(({ distance, meaning }) => distance < 2 || meaning.species)
    .filter(correction => !isRealWord || canReplaceRealWord(keys, correction, vocabulary.language));
  const minDistance = Math.min(...corrections.map(correction => correction.distance));
  const meanings = corrections
    .filter(({ distance }) => distance === minDistance)
    .map(({ meaning }) => meaning);
  const [first] = meanings;
  // A spelling that is equally close to several species is ambiguous.
  return first?.species
    ? { ...first, species: [...new Set(meanings.flatMap(({ species }) => species ?? []))] }
    : first;
}

/** Lists the phrases that the units at `unknownIndexes` can be inflections or misspellings of. */
export function listCorrections(
  units: Unit[],
  unknownIndexes: number[],
  vocabulary: Vocabulary,
): Match[] {
  const rangesByWord = new Map(
    unknownIndexes
      .map(index => listCorrectionRanges(units, index))
      .map(ranges => [ranges[0]?.[0], ranges]),
  );
  const ranges = rangesByWord.size > MAX_CORRECTION_COUNT ? [] : [...rangesByWord.values()].flat();
  return ranges.flatMap(([startIndex, endIndex]) => {
    const keys = units.slice(startIndex, endIndex).map(unit => unit.key);
    const baseForm = keys.length === 1 ? findBaseForm(keys[0]!, vocabulary) : undefined;
    const meaning = baseForm ?? findCorrection(keys, vocabulary);
    return meaning ? { startIndex, endIndex, meaning, isCorrection: true } : [];
  });
}
