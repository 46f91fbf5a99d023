import type { Language } from '../../../../domain/src/index.ts';
import { LEXICONS } from '../lexicons/index.ts';
import { getLexiconIndex } from './lexicon-index.ts';
import type { NameIndex } from './name-index.ts';
import type { PhraseIndex } from './phrase-index.ts';
import { hasAnyTag, type Match, type Meaning, type Token } from './token.ts';
import { isKatakana, splitUnits, type Unit } from './units.ts';

export interface Vocabulary extends NameIndex {
  language: Language;
  records?: PhraseIndex;
}

const UNKNOWN: Meaning = { tags: ['unknown'] };
const NUMBER: Meaning = { tags: ['number'] };
const UNKNOWN_COST = 100;
const CORRECTION_COST = 3;
/** Bounds the time spent on a long text. With more unknown words, the answer is unsure anyway. */
const MAX_CORRECTION_COUNT = 4;

/** In order of precedence. Players of every language use English terms, but not English filler. */
function listIndexes({ language, records, types, names, formWords }: Vocabulary): PhraseIndex[] {
  const { concepts, commonWords, unsupported } = getLexiconIndex(language);
  const englishTerms = language === 'en' ? undefined : getLexiconIndex('en').concepts;
  return [
    concepts,
    commonWords,
    types,
    records,
    unsupported,
    englishTerms,
    names,
    formWords,
  ].filter(index => index !== undefined);
}

/** Covers every unit with the fewest unknown units, then the fewest phrases, longest first. */
function selectMatches(units: Unit[], matches: Match[]): Match[] {
  const matchesByStart = units.map((): Match[] => []);
  matches.forEach(match => matchesByStart[match.startIndex]!.push(match));
  const paths: { cost: number; match?: Match }[] = [];
  paths[units.length] = { cost: 0 };
  for (let index = units.length - 1; index >= 0; index--) {
    const meaning = units[index]!.isNumber ? NUMBER : UNKNOWN;
    let best = {
      cost: UNKNOWN_COST + paths[index + 1]!.cost,
      match: { startIndex: index, endIndex: index + 1, meaning },
    };
    for (const match of matchesByStart[index]!.sort(
      (first, second) => second.endIndex - first.endIndex,
    )) {
      const cost = (match.isCorrection ? CORRECTION_COST : 1) + paths[match.endIndex]!.cost;
      best = cost < best.cost ? { cost, match } : best;
    }
    paths[index] = best;
  }
  const selected: Match[] = [];
  for (let match = paths[0]!.match; match; match = paths[match.endIndex]!.match) {
    selected.push(match);
  }
  return selected;
}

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

function findCorrection(keys: string[], vocabulary: Vocabulary): Meaning | undefined {
  // Moves are everyday words, so two edits would turn "transfer" into Transform.
  const corrections = listIndexes(vocabulary)
    .flatMap(index => index.listCorrections(keys, index === vocabulary.names))
    .filter(({ distance, meaning }) => distance < 2 || meaning.species);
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

function listCorrections(units: Unit[], selected: Match[], vocabulary: Vocabulary): Match[] {
  const rangesByWord = new Map(
    selected
      .filter(match => match.meaning === UNKNOWN)
      .map(match => listCorrectionRanges(units, match.startIndex))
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

function listMatches(units: Unit[], vocabulary: Vocabulary): Match[] {
  const matches: Match[] = [];
  for (const index of listIndexes(vocabulary)) {
    units.forEach((_unit, startIndex) => index.collectMatches(units, startIndex, matches));
  }
  return matches;
}

/** Counts the phrases of `units` that `vocabulary` lacks, without correcting their spelling. */
export function countUnknown(units: Unit[], vocabulary: Vocabulary): number {
  return selectMatches(units, listMatches(units, vocabulary)).filter(({ meaning }) =>
    hasAnyTag(meaning, 'unknown'),
  ).length;
}

export interface TokenizeOptions {
  dateMatches?: Match[];
  correctsSpelling?: boolean;
}

/** Returns tokens that cover all the `units` of `text`. */
export function tokenize(
  text: string,
  units: Unit[],
  vocabulary: Vocabulary,
  options: TokenizeOptions = {},
): Token[] {
  const matches = listMatches(units, vocabulary).concat(options.dateMatches ?? []);
  let selected = selectMatches(units, matches);
  const corrections = options.correctsSpelling ? listCorrections(units, selected, vocabulary) : [];
  if (corrections.length > 0) {
    selected = selectMatches(units, [...matches, ...corrections]);
  }

  return selected.map(({ startIndex, endIndex, meaning }) => {
    const [start, end] = [units[startIndex]!.start, units[endIndex - 1]!.end];
    const number = units.slice(startIndex, endIndex).find(unit => unit.isNumber);
    const homonym = hasAnyTag(meaning, 'species', 'move')
      ? undefined
      : vocabulary.names
          .collectMatches(units, startIndex, [])
          .find(match => match.endIndex === endIndex);
    const value = number ? Number(number.key) : meaning.value;
    return {
      start,
      end,
      text: text.slice(start, end),
      homonym: homonym?.meaning,
      ...meaning,
      value,
    };
  });
}
