import { HINTS } from '../lexicons/lexicon.ts';
import type { Question } from '../parser/question.ts';
import type { Tag } from '../parser/token.ts';

/** Tags that fit any topic. */
// prettier-ignore
export const IGNORED_TAGS: Tag[] = [
  'incidental', 'about', 'creature', 'pronoun', 'possessive', 'conjunction', 'alternative', 'now', 'use',
  'what', 'choice', 'duration', 'wholeGame', ...HINTS,
];

export function listContentTags({ tags }: Question): Tag[] {
  return [...tags].filter(tag => !IGNORED_TAGS.includes(tag));
}

export const SUBJECT_TAGS: Tag[] = ['species', 'speciesPair', 'move', 'eventName', 'villainName'];
export const LEAGUE_TAGS: Tag[] = ['league', 'great', 'ultra', 'master'];
export const EVENT_KINDS: Tag[] = [
  'community',
  'raidHour',
  'spotlight',
  'raidDay',
  'maxMonday',
  'season',
  'specialResearch',
];
export const TIME_TAGS: Tag[] = ['when', 'start', 'end', 'until'];
export const TICKET_TAGS: Tag[] = ['ticket', 'price', 'free'];
export const BONUS_TAGS: Tag[] = ['bonus', 'stardust', 'experience'];
export const EVENT_ASPECTS: Tag[] = [
  ...TIME_TAGS,
  ...TICKET_TAGS,
  ...BONUS_TAGS,
  'featured',
  'amount',
];

/** Variants that have the types, stats and moves of the plain species. */
export const VARIANT_TAGS: Tag[] = ['shadow', 'dynamax', 'gigantamax', 'legendary'];
export const BOSS_CATEGORIES: Tag[] = [...VARIANT_TAGS, 'mega', 'primal', 'tier'];
export const VILLAIN_TAGS: Tag[] = ['villain', 'grunt', 'leader', 'villainName'];
export const MATCHUP_TAGS: Tag[] = [
  'counter',
  'beats',
  'weakness',
  'resistance',
  'offense',
  'effective',
];
