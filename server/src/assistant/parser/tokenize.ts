import { listCorrections } from './corrections.ts';
import { getLexiconIndex } from './lexicon-index.ts';
import type { PhraseIndex } from './phrase-index.ts';
import { hasAnyTag, type Match, type Meaning, type Token } from './token.ts';
import type { Unit } from './units.ts';
import { listIndexes, type Vocabulary } from './vocabulary.ts';

const UNKNOWN: Meaning = { tags: ['unknown'] };
const NUMBER: Meaning = { tags: ['number'] };
const UNKNOWN_COST = 100;
const CORRECTION_COST = 3;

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

function listMatches(units: Unit[], indexes: PhraseIndex[]): Match[] {
  const matches: Match[] = [];
  for (const index of indexes) {
    units.forEach((_unit, startIndex) => index.collectMatches(units, startIndex, matches));
  }
  return matches;
}

/** Counts the phrases of `units` that `vocabulary` lacks, without correcting their spelling. */
export function countUnknown(units: Unit[], vocabulary: Vocabulary): number {
  return selectMatches(units, listMatches(units, listIndexes(vocabulary))).filter(({ meaning }) =>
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
  const matches = listMatches(units, listIndexes(vocabulary)).concat(options.dateMatches ?? []);
  let selected = selectMatches(units, matches);
  const unknownIndexes = selected
    .filter(match => match.meaning === UNKNOWN)
    .map(match => match.startIndex);
  const corrections = options.correctsSpelling
    ? listCorrections(units, unknownIndexes, vocabulary)
    : [];
  if (corrections.length > 0) {
    selected = selectMatches(units, [...matches, ...corrections]);
  }

  const hintMatches = listMatches(units, [getLexiconIndex(vocabulary.language).hints]);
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
      separator: text.slice(units[startIndex - 1]?.end, start),
      hints: hintMatches
        .filter(match => match.startIndex >= startIndex && match.startIndex < endIndex)
        .flatMap(match => match.meaning.tags),
      homonym: homonym?.meaning,
      ...meaning,
      value,
    };
  });
}
