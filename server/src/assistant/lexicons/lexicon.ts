import type { ParsedResult, ParsingReference } from 'chrono-node';
import type { CreatureType, Weather } from '../../../../domain/src/index.ts';

export const WEEKDAYS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
] as const;

// prettier-ignore
export const DATE_CONCEPTS = [
  'today', 'tomorrow', 'dayAfterTomorrow', 'yesterday', 'weekend', 'nextWeekend', 'thisWeek',
  'nextWeek', 'lastWeek', 'thisMonth', 'nextMonth', 'nextDays', 'inDays', 'dayOfMonth',
  'monthOfYear', ...WEEKDAYS,
] as const;

// prettier-ignore
export const CONCEPTS = [
  // Question words and references
  'when', 'start', 'end', 'until', 'where', 'how', 'amount', 'now', 'next', 'past', 'best', 'about',
  'duration', 'what', 'choice', 'release', 'pastTense', 'ordinal', 'wholeGame',
  'definition', 'creature', 'pronoun', 'possessive', 'mine', 'conjunction', 'alternative',
  // Events
  'event', 'bonus', 'stardust', 'experience', 'ticket', 'price', 'free', 'featured', 'change',
  'wild', 'community', 'raidHour', 'spotlight', 'raidDay', 'maxMonday', 'season',
  // Raids and match-ups. `beats`, `losesTo`, `use` and `agent` depend on word order.
  'raid', 'tier', 'legendary', 'mega', 'primal', 'dynamax', 'gigantamax', 'shadow', 'counter', 'top',
  'beats', 'losesTo', 'use', 'agent', 'weakness', 'resistance', 'offense', 'effective', 'team', 'type',
  'gym',
  // Creatures and moves
  'cp', 'perfect', 'maximum', 'level', 'weather', 'stats', 'attack', 'moves', 'fast', 'charged',
  'elite', 'power', 'learn', 'evolve', 'candy', 'iv', 'league', 'great', 'ultra', 'master', 'compare',
  'powerUp',
  // Guides
  'obtain', 'shiny', 'egg', 'distance', 'adventureSync', 'research',
  'reward', 'villain', 'grunt', 'leader', 'promo',
  ...DATE_CONCEPTS,
] as const;

export type Concept = (typeof CONCEPTS)[number];

/**
 * Comma-separated phrases, matched without case, accents or punctuation. `(a|b|)` lists
 * alternatives, and `#` matches a number. A phrase under several concepts has all of them.
 */
export type Phrases = string;

export interface CommonWords {
  /** Grammar and politeness, which never change the answer. */
  filler: Phrases;
  /** Everyday content words. They are ignored only when other words state a topic. */
  incidental: Phrases;
  /**
   * Any unlisted word makes an answer unsure. These phrases are listed because they consist of
   * known words, or are close enough to one to be corrected to it.
   */
  unsupported: Phrases;
}

export interface Lexicon extends CommonWords {
  concepts: Partial<Record<Concept, Phrases>>;
  /** Synonyms of the catalog's names. */
  types: Partial<Record<CreatureType, Phrases>>;
  weathers: Partial<Record<Weather, Phrases>>;
  /** For a language in which chrono-node does not read a month on its own. */
  monthNames?: string[];
  /** An unknown word with such an ending is looked up with each of the base endings instead. */
  inflections?: { pattern: RegExp; baseEndings: string[] };
  /** Matches a question that repeats the previous topic, such as "and Dialga?". */
  followUpPattern: RegExp;
  parseDates(text: string, reference: ParsingReference): ParsedResult[];
}

export function expandPhrases(phrases: Phrases): string[] {
  return phrases.split(',').flatMap(expandAlternatives);
}

function expandAlternatives(phrase: string): string[] {
  const group = /\(([^()]*)\)/.exec(phrase);
  if (!group) {
    return phrase.trim() ? [phrase.trim()] : [];
  }
  return group[1]!.split('|').flatMap(text => expandAlternatives(phrase.replace(group[0], text)));
}
