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
  'wild', 'community', 'raidHour', 'spotlight', 'raidDay', 'maxMonday', 'season', 'specialResearch',
  // Raids and match-ups. `beats`, `losesTo`, `use`, `versus`, `last` and `agent` depend on word order.
  'raid', 'tier', 'legendary', 'mega', 'primal', 'dynamax', 'gigantamax', 'shadow', 'counter', 'top',
  'beats', 'losesTo', 'use', 'agent', 'weakness', 'resistance', 'offense', 'effective', 'team', 'type',
  'gym', 'versus', 'last',
  // Creatures and moves
  'cp', 'perfect', 'maximum', 'level', 'weather', 'stats', 'attack', 'moves', 'fast', 'charged',
  'elite', 'power', 'learn', 'evolve', 'candy', 'iv', 'league', 'great', 'ultra', 'master', 'compare',
  'powerUp',
  // Guides
  'obtain', 'shiny', 'egg', 'distance', 'adventureSync', 'research',
  'reward', 'villain', 'grunt', 'leader', 'promo',
  ...DATE_CONCEPTS,
] as const;

/** Shades of meaning that decide whether a rule applies. */
export const HINTS = [
  'openQuestion', // "what", "when", "how": not a yes-or-no question
  'indefinite', // "anything", "is there"
  'between', // "between Monday and Friday"
  'span', // "Monday to Friday"
  'superlative', // "best", as opposed to "good"
  'advice', // "should", "recommend"
  'help', // "help with"
  'canWin', // "can I beat"
  'capture', // "catch", as opposed to "get"
  'give', // "what does it give"
  'need', // "how many does it take"
  'boost', // "boosted", as opposed to "weather"
  'generic', // "a good CP", "are you": not about the previous subject
] as const;

export type Hint = (typeof HINTS)[number];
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
  /** Words that can be the point of a question. They are ignored only outside the question. */
  asides: Phrases;
  /** Found anywhere in the text, also inside a longer phrase. A hint accounts for no word. */
  hints: Record<Hint, Phrases>;
  /**
   * Any unlisted word makes an answer unsure. These phrases are listed because they consist of
   * known words, or are a name or a term in another sense.
   */
  unsupported: Phrases;
}

export interface Dictionary {
  /** A Hunspell word list. */
  entries: Uint8Array;
  /** Matches the endings by which the forms of a word differ. */
  endingPattern: RegExp;
}

export interface Lexicon extends CommonWords {
  concepts: Partial<Record<Concept, Phrases>>;
  /** Synonyms of the catalog's names. */
  types: Partial<Record<CreatureType, Phrases>>;
  weathers: Partial<Record<Weather, Phrases>>;
  /** One entry per month, with the spellings that chrono-node does not read on their own. */
  monthNames?: Phrases[];
  /** An unknown word with such an ending is looked up with each of the base endings instead. */
  inflections?: { pattern: RegExp; baseEndings: string[] };
  dictionary?: Dictionary;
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
