import type { CreatureType, Move, Species, Weather } from '../../../../domain/src/index.ts';
import type { Concept, Hint } from '../lexicons/lexicon.ts';

export type RecordTag = 'eventName' | 'villainName' | 'taskName';

export type Tag =
  | Concept
  | Hint
  | RecordTag
  | 'species'
  | 'speciesPair'
  | 'move'
  | 'typeName'
  | 'typePair'
  | 'weatherName'
  | 'range'
  | 'number'
  | 'formWord'
  | 'incidental'
  | 'aside'
  | 'unknown';

/** Local days, from the wall clock `firstDayMs`. */
export interface DayRange {
  firstDayMs: number;
  dayCount: number;
}

/** What a phrase stands for. Filler has no tags. Several candidates make a name ambiguous. */
export interface Meaning {
  tags: Tag[];
  species?: Species[];
  /** The phrase names the form as well as the species. */
  hasForm?: boolean;
  moves?: Move[];
  type?: CreatureType;
  weather?: Weather;
  recordIds?: string[];
  days?: DayRange;
  /** The first number in the phrase, or the number of a month. */
  value?: number;
}

/** `start` and `end` are character offsets in the question. */
export interface Span {
  start: number;
  end: number;
}

export interface Token extends Meaning, Span {
  text: string;
  /** The punctuation and spaces before the token. */
  separator: string;
  hints: Tag[];
  /** A name that is spelled the same, such as the move Counter or the species ゴースト. */
  homonym?: Meaning;
}

/** A meaning for the units from `startIndex` up to, but not including, `endIndex`. */
export interface Match {
  startIndex: number;
  endIndex: number;
  meaning: Meaning;
  isCorrection?: boolean;
}

export function hasAnyTag({ tags }: Meaning, ...candidates: Tag[]): boolean {
  return candidates.some(tag => tags.includes(tag));
}

export function startsClause({ separator }: Token): boolean {
  return /[,.;!?¿、。]/.test(separator);
}
